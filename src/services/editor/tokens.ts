import { createRecord } from './createRecord';
import {
  type Digit,
  DIGITS,
  type EditorNode,
  type Operator,
  type Row,
  type Structure,
  type SymbolToken,
  type Token,
} from './nodes';

export const OPEN_BRACKET: Token = { type: 'openBracket' };
export const CLOSE_BRACKET: Token = { type: 'closeBracket' };
export const DEGREE_SIGN: Token = { type: 'postfix', value: '°' };
export const SUPPLIED_DEGREE_SIGN: Token = { type: 'postfix', value: '°', isSupplied: true };
export const FACTORIAL_SIGN: Token = { type: 'postfix', value: '!' };

/** Layout is cached by node identity, so each digit is typeset once however often it is typed. */
const DIGIT_TOKENS = createRecord(DIGITS, (value): Token => ({ type: 'digit', value }));

export function createDigit(value: Digit): Token {
  return DIGIT_TOKENS[value];
}

export function createOperator(value: Operator): Token {
  return { type: 'operator', value };
}

export function createSymbol(name: string, subscript?: string): SymbolToken {
  return subscript ? { type: 'symbol', name, subscript } : { type: 'symbol', name };
}

export function createPower(exponent: Row): Structure {
  return { type: 'power', slots: [exponent] };
}

export function isOperator(node: EditorNode | undefined, value: Operator): boolean {
  return node?.type === 'operator' && node.value === value;
}

export function isSign(node: EditorNode | undefined): boolean {
  return isOperator(node, '+') || isOperator(node, '−');
}

export function isDegreeSign(node: EditorNode | undefined): boolean {
  return node?.type === 'postfix' && node.value === '°';
}

export function isSuppliedDegreeSign(node: EditorNode | undefined): boolean {
  return node?.type === 'postfix' && node.isSupplied === true;
}

/** Tells whether `node` is a symbol without a subscript whose letter occurs in `letters`. */
export function isPlainSymbol(node: EditorNode | undefined, letters: string): boolean {
  return node?.type === 'symbol' && node.subscript === undefined && letters.includes(node.name);
}
