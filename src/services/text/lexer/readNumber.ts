import { createValueLexeme, type Lexeme } from './lexeme';
import type { Row } from '../../editor/nodes';
import { createOperator, createSymbol } from '../../editor/tokens';
import { resolveSeparators } from '../../formatting/resolveSeparators';
import { matchAt, WORD_END } from '../patterns';
import type { Choose } from '../readings';
import { createDigits } from '../rows/rowBuilders';
import { TextError } from '../textError';

const MANTISSA = /\.?\d(?:[\d.]|[ '_](?=\d))*/y;
const MANTISSA_WITH_COMMAS = /\.?\d(?:[\d.]|[ '_,](?=\d))*/y;
const EXPONENT = /[eE]([+-]?)0*(\d+)/y;
const IMAGINARY_UNIT = new RegExp(`(?:1|(?<=[\\d.]))[ij]${WORD_END}`, 'y');

/** 1,000 or 1.000: a whole number in one convention, and a decimal in the other. */
const ONE_GROUP_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_COMMA = /^\d[^,]*,(?!\d{3}$)[^,.]*$/;

function createExponent([, sign, digits]: RegExpExecArray): Row {
  const signNodes = sign === '-' ? [createOperator('−')] : [];
  return [{ type: 'exponentMarker' }, ...signNodes, ...createDigits(digits)];
}

function parseMantissa(text: string, choose: Choose): string {
  if (text.includes(',') && ONE_GROUP_NUMBER.test(text)) {
    const readings = [text.replace(',', ''), String(Number(text.replace(',', '.')))];
    return choose('comma', `“${text}” could mean ${readings.join(' or ')}.`, readings);
  }
  const mantissa = resolveSeparators(text);
  if (mantissa.status === 'error') throw new TextError(mantissa.message);
  return mantissa.literal;
}

/** Reads the number at `index` of `text`. Returns null if none starts there. */
export function readNumber(
  text: string,
  index: number,
  allowsCommas: boolean,
  choose: Choose,
): Lexeme | null {
  const mantissa = matchAt(allowsCommas ? MANTISSA_WITH_COMMAS : MANTISSA, text, index)?.[0];
  if (!mantissa) return null;
  const digits = createDigits(parseMantissa(mantissa, choose));
  const exponent = matchAt(EXPONENT, text, index + mantissa.length);
  const nodes = exponent ? [...digits, ...createExponent(exponent)] : digits;
  return { kind: 'number', text: mantissa + (exponent?.[0] ?? ''), nodes };
}

/** Reads all of 1j, or the suffix of 4i unless that is the index of sum(4i,i,1,9). */
export function readImaginaryUnit(text: string, index: number, previous?: Lexeme): Lexeme | null {
  const source = matchAt(IMAGINARY_UNIT, text, index)?.[0];
  if (!source) return null;
  const isSuffix = previous?.kind === 'number' && !(source === 'i' && /, ?i ?,/.test(text));
  return isSuffix || source.length > 1 ? createValueLexeme(source, [createSymbol('j')]) : null;
}

/** Refuses 1,5 + 2.000, since a text with decimal commas may group thousands with points. */
export function checkSeparators(lexemes: readonly Lexeme[]): void {
  const numbers = lexemes.filter(({ kind }) => kind === 'number').map(({ text }) => text);
  const number = numbers.find((text) => text.includes('.') && ONE_GROUP_NUMBER.test(text));
  if (number && numbers.some((text) => DECIMAL_COMMA.test(text))) {
    throw new TextError(
      `“${number}” is unclear beside a decimal comma. Write it without the point.`,
    );
  }
}
