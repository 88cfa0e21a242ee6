import { createScan, createValueLexeme, type Lexeme, type Scan } from './lexeme';
import type { Row } from '../../editor/nodes';
import { createOperator, createSymbol } from '../../editor/tokens';
import { quoteText } from '../../formatting/quoteText';
import { resolveSeparators } from '../../formatting/resolveSeparators';
import { matchAt, WORD_END } from '../patterns';
import type { Choose } from '../readings';
import { bracketBase, createDigits } from '../rows/rowBuilders';
import { TextError } from '../textError';

const MANTISSA = /\.?\d(?:[\d.]|[ '_](?=\d))*/y;
const MANTISSA_WITH_COMMAS = /\.?\d(?:[\d.]|[ '_,](?=\d))*/y;
const EXPONENT = /[eE]([+-]?)0*(\d+)/y;
const IMAGINARY_SUFFIX = new RegExp(`[ij]${WORD_END}`, 'y');
const POWER_OPERATOR = / *\^/y;

/** 1,000 or 1.000: a whole number in one convention, and a decimal in the other. */
export const ONE_GROUP_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

function createExponent([, sign, digits]: RegExpExecArray): Row {
  const signNodes = sign === '-' ? [createOperator('−')] : [];
  return [{ type: 'exponentMarker' }, ...signNodes, ...createDigits(digits)];
}

/** Returns the digits of a `ONE_GROUP_NUMBER`, with its separator dropped or as a point. */
export function chooseSeparator(text: string, choose: Choose): string {
  const [whole, separator, group] = text.split(/([.,])/);
  const readings = [whole + group, String(Number(`${whole}.${group}`))];
  const message = `${quoteText(text)} could mean ${readings.join(' or ')}.`;
  return choose(`separator ${separator}`, message, readings);
}

function parseMantissa(text: string, choose: Choose): string {
  if (text.includes(',') && ONE_GROUP_NUMBER.test(text)) return chooseSeparator(text, choose);
  const mantissa = resolveSeparators(text);
  if (mantissa.status === 'error') throw new TextError(mantissa.message);
  return mantissa.literal;
}

/** Reads the number at `index` of `text`, with the suffix of 4i or 2j. Returns null if none starts there. */
export function readNumber(
  text: string,
  index: number,
  allowsCommas: boolean,
  choose: Choose,
): Scan | null {
  const mantissaText = matchAt(allowsCommas ? MANTISSA_WITH_COMMAS : MANTISSA, text, index)?.[0];
  if (!mantissaText) return null;
  const exponent = matchAt(EXPONENT, text, index + mantissaText.length);
  const nodes = [
    ...createDigits(parseMantissa(mantissaText, choose)),
    ...(exponent ? createExponent(exponent) : []),
  ];
  const number: Lexeme = { kind: 'number', text: mantissaText + (exponent?.[0] ?? ''), nodes };
  const suffix = matchAt(IMAGINARY_SUFFIX, text, index + number.text.length)?.[0];
  if (!suffix) return createScan(number);

  const literal = number.text + suffix;
  const unit: Lexeme = { ...createValueLexeme(suffix, [createSymbol('j')]), isLiteral: true };
  if (number.text === '1') return createScan({ ...unit, text: literal });
  const scan = createScan(number, unit);
  if (!matchAt(POWER_OPERATOR, text, index + literal.length)) return scan;
  const message = `The power after ${quoteText(literal)} could apply to all of it or only to ${suffix}.`;
  const base = createValueLexeme(literal, bracketBase([...nodes, createSymbol('j')]));
  return choose('imaginary power', message, [createScan(base), scan]);
}
