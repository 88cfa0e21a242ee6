import mapValues from 'lodash/mapValues';

import type { IconName } from '@/components/ui/Icon';
import { createRecord } from '@/src/services/editor/createRecord';
import { LETTERS, PREFIX_KEYS } from '@/src/services/editor/keys';
import { DIGITS, type Row } from '@/src/services/editor/nodes';
import {
  createDigit,
  createOperator,
  createPower,
  createSymbol,
  DEGREE_SIGN,
  FACTORIAL_SIGN,
} from '@/src/services/editor/tokens';
import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';

type KeyLabelContent =
  | { readonly kind: 'text'; readonly text: string; readonly subscript?: string }
  | { readonly kind: 'largeText'; readonly text: string }
  | { readonly kind: 'math'; readonly row: Row }
  | { readonly kind: 'icon'; readonly name: IconName };

const X = createSymbol('x');
const N = createSymbol('n');

function createTextLabel(text: string): KeyLabelContent {
  return { kind: 'text', text };
}

function createLargeLabel(text: string): KeyLabelContent {
  return { kind: 'largeText', text };
}

function createMathLabel(...row: Row): KeyLabelContent {
  return { kind: 'math', row };
}

const KEY_LABELS: Partial<Record<KeypadKeyId, KeyLabelContent>> = {
  ...createRecord([...DIGITS, '+', '−', '×', '÷', '='], createLargeLabel),
  ...createRecord([...LETTERS, '(', ')', '∠', '∥', '∫'], (name) =>
    createMathLabel(createSymbol(name)),
  ),
  ...mapValues(PREFIX_KEYS, createTextLabel),
  'a/b': createMathLabel({ type: 'fraction', slots: [[createSymbol('a')], [createSymbol('b')]] }),
  'x²': createMathLabel(X, createPower([createDigit('2')])),
  xʸ: createMathLabel(X, createPower([createSymbol('y')])),
  'x⁻¹': createMathLabel(X, createPower([createOperator('−'), createDigit('1')])),
  eˣ: createMathLabel(createSymbol('e'), createPower([X])),
  '10ˣ': createMathLabel(createDigit('1'), createDigit('0'), createPower([X])),
  '√': createMathLabel({ type: 'sqrt', slots: [[X]] }),
  'ⁿ√': createMathLabel({ type: 'root', slots: [[N], [X]] }),
  Σ: createMathLabel(createSymbol('∑')),
  '∞': createMathLabel({ type: 'infinity' }),
  'n!': createMathLabel(N, FACTORIAL_SIGN),
  '°': createMathLabel(X, DEGREE_SIGN),
  xₙ: createMathLabel(createSymbol('x', 'n')),
  greek: createMathLabel(createSymbol('ζ'), createSymbol('τ')),
  latin: createTextLabel('abc'),
  abs: createTextLabel('|z|'),
  log_b: { kind: 'text', text: 'log', subscript: 'b' },
  '⌫': { kind: 'icon', name: 'backspace-outline' },
  '←': { kind: 'icon', name: 'chevron-left' },
  '→': { kind: 'icon', name: 'chevron-right' },
  shift: { kind: 'icon', name: 'apple-keyboard-shift' },
  capsLock: { kind: 'icon', name: 'apple-keyboard-caps' },
};

export function getKeyLabel(keyId: KeypadKeyId): KeyLabelContent {
  return KEY_LABELS[keyId] ?? createTextLabel(keyId);
}
