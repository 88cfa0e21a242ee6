import type { Complex } from '@/src/services/math/complex';
import { convertToDoubles } from '@/src/services/math/decimal/decimalValue';

import { evaluateText, type TextOptions } from './evaluateText';

/** Returns the value of `text`. Throws if it has none. */
export function evaluateValue(text: string, options?: TextOptions): Complex {
  const evaluation = evaluateText(text, options);
  if (evaluation.status !== 'value') {
    throw new Error(`evaluateText("${text}") returned ${JSON.stringify(evaluation)}`);
  }
  return convertToDoubles(evaluation.value);
}
