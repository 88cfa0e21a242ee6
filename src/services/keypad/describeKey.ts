import mapValues from 'lodash/mapValues';
import upperFirst from 'lodash/upperFirst';

import type { KeypadKeyId } from './keypadLayout';
import { createRecord } from '../editor/createRecord';
import { FUNCTION_KEYS, PREFIX_KEYS } from '../editor/keys';
import { OPERATORS, type Token } from '../editor/nodes';
import { createOperator } from '../editor/tokens';
import { FUNCTION_TABLE } from '../expression/functionTable';
import { describeRow } from '../typesetting/describeRow';

function describeToken(token: Token): string {
  return upperFirst(describeRow([token]));
}

/** A digit or a letter has no entry, because screen readers pronounce it. */
const SPOKEN_LABELS: Partial<Record<KeypadKeyId, string>> = {
  ...createRecord(OPERATORS, (operator) => describeToken(createOperator(operator))),
  ...mapValues(PREFIX_KEYS, (value) => describeToken({ type: 'prefix', value })),
  ...mapValues(FUNCTION_KEYS, (name) => upperFirst(FUNCTION_TABLE[name].spokenName)),
  '.': 'Decimal point',
  '(': 'Open bracket',
  ')': 'Close bracket',
  '°': 'Degree sign',
  'n!': 'Factorial',
  EXP: 'Times ten to the power',
  xₙ: 'Subscript',
  'x²': 'Square',
  'x⁻¹': 'Reciprocal',
  xʸ: 'Power',
  eˣ: 'e to the power',
  '10ˣ': 'Ten to the power',
  'a/b': 'Fraction',
  '√': 'Square root',
  'ⁿ√': 'Nth root',
  atan2: upperFirst(FUNCTION_TABLE.atan2.spokenName),
  log_b: 'Logarithm to a base',
  '∫': 'Integral',
  'd/dx': 'Derivative',
  Σ: 'Sum',
  '∞': 'Infinity',
  '⌫': 'Backspace',
  AC: 'All clear',
  '←': 'Move left',
  '→': 'Move right',
  Ans: 'Last answer',
  '=': 'Equals',
  All: 'All variables',
  shift: 'Shift',
  capsLock: 'Caps lock',
  greek: 'Greek letters',
  latin: 'Latin letters',
};

/** Returns the accessibility label of a key. */
export function describeKey(keyId: KeypadKeyId): string {
  return SPOKEN_LABELS[keyId] ?? (/^[A-Z]$/.test(keyId) ? `Capital ${keyId}` : keyId);
}
