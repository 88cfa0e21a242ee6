import { evaluateRow } from '@/src/services/expression/evaluateRow';
import type { Evaluation, EvaluationOptions } from '@/src/services/expression/evaluation';

import { parseText } from './parseText';

/** Evaluates `text` as "=" would. `options` defaults to radians and no parameter values. */
export function evaluateText(text: string, options: Partial<EvaluationOptions> = {}): Evaluation {
  return evaluateRow(parseText(text), {
    angleUnit: 'rad',
    parameterValues: {},
    profile: 'final',
    ...options,
  });
}
