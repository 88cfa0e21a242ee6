import { evaluateRow } from '@/src/services/expression/evaluateRow';
import type { AngleUnit } from '@/src/services/expression/evaluation';
import { formatValue } from '@/src/services/formatting/formatValue';
import type { DecimalValue } from '@/src/services/math/decimal/decimalValue';

import { parseText } from './parseText';

interface DecimalOptions {
  angleUnit?: AngleUnit;
  /** The value of each letter, with its error. */
  values?: Record<string, DecimalValue>;
  significantDigits?: number;
}

function evaluateWithValues(text: string, { angleUnit = 'rad', values = {} }: DecimalOptions) {
  const variables = Object.entries(values).map(
    ([symbolId, value]) => ({ kind: 'number', symbolId, value }) as const,
  );
  return evaluateRow({ row: parseText(text), variables, angleUnit }, 'final');
}

/** Returns the value of `text` with all its digits. Throws if it has none. */
export function evaluateDecimalValue(text: string, options: DecimalOptions = {}): DecimalValue {
  const evaluation = evaluateWithValues(text, options);
  if (evaluation.status !== 'value') {
    throw new Error(`evaluateRow for "${text}" returned ${JSON.stringify(evaluation)}`);
  }
  return evaluation.value;
}

/** Returns the value or the message that the result line shows for `text`, by default to 10 digits. */
export function getResultText(text: string, options: DecimalOptions = {}): string {
  const evaluation = evaluateWithValues(text, options);
  if (evaluation.status === 'error') return evaluation.error.message;
  return formatValue(evaluateDecimalValue(text, options), options.significantDigits ?? 10);
}
