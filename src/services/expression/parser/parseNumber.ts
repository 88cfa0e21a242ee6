import { ParseFailure } from './parseFailure';
import type { NodePath, Row } from '../../editor/nodes';
import { formatSubscript, formatSuperscript } from '../../formatting/scriptDigits';
import { SI_PREFIX_EXPONENTS } from '../../formatting/siPrefix';
import { createExactValue } from '../../math/decimal/decimalValue';
import { createDecimalNode, type NumberNode } from '../syntaxTree';

interface Scan<Value> {
  readonly value: Value;
  /** The index of the first node after the scanned ones. */
  readonly endIndex: number;
}

/** A power of ten that a decimal can hold, and that prints without an exponent. */
const MAX_EXPONENT = 1e15;

/** Letters that neither take digits as a subscript nor multiply them. */
const AMBIGUOUS_LETTERS: ReadonlySet<string> = new Set(['s', 't', 'f', 'ω', 'e']);

function scanDigits(row: Row, startIndex: number): Scan<string> {
  let value = '';
  for (let node = row[startIndex]; node?.type === 'digit'; node = row[startIndex + value.length]) {
    value += node.value;
  }
  return { value, endIndex: startIndex + value.length };
}

function describeAmbiguousDigits(letter: string, digits: string, isAfterNumber: boolean): string {
  if (letter === 'e' && isAfterNumber) return 'For a power of ten, use the EXP key instead of e';
  if (digits.includes('.')) return `Put × between ${letter} and the number`;
  return `Did you mean ${letter}${formatSuperscript(digits)} or ${letter}${formatSubscript(digits)}?`;
}

function scanMantissa(row: Row, startIndex: number, rowPath: NodePath): Scan<string> {
  const mantissa = scanDigits(row, startIndex);
  const previous = startIndex > 0 ? row[startIndex - 1] : null;
  if (previous?.type === 'symbol' && !previous.subscript && AMBIGUOUS_LETTERS.has(previous.name)) {
    const isAfterNumber = row[startIndex - 2]?.type === 'digit';
    const message = describeAmbiguousDigits(previous.name, mantissa.value, isAfterNumber);
    throw new ParseFailure('error', message, [...rowPath, startIndex]);
  }
  const secondPointOffset = mantissa.value.indexOf('.', mantissa.value.indexOf('.') + 1);
  if (secondPointOffset >= 0) {
    const path = [...rowPath, startIndex + secondPointOffset];
    throw new ParseFailure('error', 'A number can have only one decimal point', path);
  }
  if (mantissa.value === '.') {
    const path = [...rowPath, startIndex];
    throw new ParseFailure('incomplete', 'Enter a digit after the decimal point', path);
  }
  return mantissa;
}

/** Scans the optional E, sign and digits of 3E−2. */
function scanExponent(row: Row, startIndex: number, rowPath: NodePath): Scan<number> {
  if (row[startIndex]?.type !== 'exponentMarker') return { value: 0, endIndex: startIndex };
  const next = row[startIndex + 1];
  const operator = next?.type === 'operator' ? next.value : null;
  const digits = scanDigits(row, startIndex + (operator === '−' || operator === '+' ? 2 : 1));
  const path = [...rowPath, startIndex];
  if (digits.value === '') {
    throw new ParseFailure('incomplete', 'Enter the power of ten after E', path);
  }
  if (digits.value.includes('.')) {
    throw new ParseFailure('error', 'The power of ten after E must be a whole number', path);
  }
  const magnitude = Math.min(Number(digits.value), MAX_EXPONENT);
  return { value: operator === '−' ? -magnitude : magnitude, endIndex: digits.endIndex };
}

function createLiteralNode(digits: string, exponent: number): NumberNode {
  return createDecimalNode(createExactValue(`${digits}e${exponent}`));
}

/** Parses the number at `startIndex`, with its exponent and SI prefix. 4k7 is 4.7k. */
export function parseNumber(row: Row, startIndex: number, rowPath: NodePath): Scan<NumberNode> {
  const mantissa = scanMantissa(row, startIndex, rowPath);
  const nextType = row[mantissa.endIndex]?.type;
  if (nextType !== 'exponentMarker' && nextType !== 'prefix') {
    return {
      value: createDecimalNode(createExactValue(mantissa.value)),
      endIndex: mantissa.endIndex,
    };
  }
  const exponent = scanExponent(row, mantissa.endIndex, rowPath);
  const prefix = row[exponent.endIndex];
  if (prefix?.type !== 'prefix') {
    return {
      value: createLiteralNode(mantissa.value, exponent.value),
      endIndex: exponent.endIndex,
    };
  }

  const decimals = scanDigits(row, exponent.endIndex + 1);
  const digits = decimals.value === '' ? mantissa.value : `${mantissa.value}.${decimals.value}`;
  const hasExponent = exponent.endIndex > mantissa.endIndex;
  if (Number.isNaN(Number(digits)) || (hasExponent && decimals.value !== '')) {
    const message = `Put an operator between ${prefix.value} and the next number`;
    throw new ParseFailure('error', message, [...rowPath, exponent.endIndex + 1]);
  }
  const value = createLiteralNode(digits, exponent.value + SI_PREFIX_EXPONENTS[prefix.value]);
  return { value, endIndex: decimals.endIndex };
}
