import type { EvaluationOptions } from '@/src/services/expression/evaluation';
import type { Complex } from '@/src/services/math/complex';

import { evaluateText } from './evaluateText';

/** Returns the value of `text`. Throws if it has none. */
export function evaluateValue(text: string, options?: Partial<EvaluationOptions>): Complex {
  const evaluation = evaluateText(text, options);
  if (evaluation.status !== 'value') {
    throw new Error(`evaluateText("${text}") returned ${JSON.stringify(evaluation)}`);
  }
  return evaluation.value;
}
