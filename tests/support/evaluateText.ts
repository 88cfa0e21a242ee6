import { evaluateRow } from '@/src/services/expression/evaluateRow';
import type { Evaluation, EvaluationProfile } from '@/src/services/expression/evaluation';

import { parseText } from './parseText';
import { createInput, type InputOptions } from './resolveText';

export interface TextOptions extends InputOptions {
  profile?: EvaluationProfile;
}

/** Evaluates `text` as "=" would. */
export function evaluateText(text: string, options: TextOptions = {}): Evaluation {
  return evaluateRow(createInput(parseText(text), options), options.profile ?? 'final');
}
