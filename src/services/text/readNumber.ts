import { matchAt, WORD_END, type Lexeme } from './lexeme';
import { createDigits } from './rowBuilders';
import { TextError } from './textError';
import { SI_PREFIXES, type Row } from '../editor/nodes';
import { createOperator, createSymbol } from '../editor/tokens';
import { quoteText } from '../formatting/quoteText';
import { resolveSeparators } from '../formatting/resolveSeparators';

const MANTISSA = /\.?\d(?:[\d.]|[ '_](?=\d))*/y;
const MANTISSA_WITH_COMMAS = /\.?\d(?:[\d.]|[ '_,](?=\d))*/y;
const EXPONENT = /[eE]([+-]?)0*(\d+)/y;
/** An SI prefix, and the digits after it in the resistor code 4k7. u( is the unit step. */
const PREFIX = new RegExp(`([pnμmkMG]|u(?!\\())(\\d*)${WORD_END}`, 'y');
const IMAGINARY_SUFFIX = new RegExp(`[ij]${WORD_END}`, 'y');
const POWER_OPERATOR = / *\^/y;

function createExponent([, sign, digits]: RegExpExecArray): Row {
  const signNodes = sign === '-' ? [createOperator('−')] : [];
  return [{ type: 'exponentMarker' }, ...signNodes, ...createDigits(digits)];
}

function createPrefix([, letter, fractionDigits]: RegExpExecArray): Row {
  // The letters that are not prefixes themselves, u and Greek mu, stand for the micro sign.
  const value = SI_PREFIXES.find((prefix) => prefix === letter) ?? 'µ';
  return [...createDigits(fractionDigits && `.${fractionDigits}`), { type: 'prefix', value }];
}

/** Appends the suffix of 4i or 2j, and reads the 1j of MATLAB and Python as j. */
function readImaginarySuffix(number: Lexeme, text: string, index: number): Lexeme[] {
  const suffix = matchAt(IMAGINARY_SUFFIX, text, index)?.[0];
  if (!suffix) {
    return [number];
  }
  const literal = number.text + suffix;
  const nodes = [createSymbol('j')];
  if (number.text === '1') {
    return [{ kind: 'symbol', text: literal, nodes }];
  }
  if (matchAt(POWER_OPERATOR, text, index + 1)) {
    throw new TextError(
      `The power after ${quoteText(literal)} could apply to all of it or only to ${suffix}. Add brackets.`,
    );
  }
  return [number, { kind: 'symbol', text: suffix, nodes }];
}

/** Reads the number at `index` of `text`, or returns null if none starts there. */
export function readNumber(text: string, index: number, allowsCommas: boolean): Lexeme[] | null {
  const mantissaText = matchAt(allowsCommas ? MANTISSA_WITH_COMMAS : MANTISSA, text, index)?.[0];
  if (!mantissaText) {
    return null;
  }
  const mantissa = resolveSeparators(mantissaText);
  if (mantissa.status === 'error') {
    throw new TextError(mantissa.message);
  }
  let endIndex = index + mantissaText.length;
  const exponent = matchAt(EXPONENT, text, endIndex);
  endIndex += exponent?.[0].length ?? 0;
  const prefix = matchAt(PREFIX, text, endIndex);
  endIndex += prefix?.[0].length ?? 0;

  const numberText = text.slice(index, endIndex);
  if (prefix?.[2] && (exponent || mantissa.literal.includes('.'))) {
    throw new TextError(`${quoteText(numberText)} is not a number. Put * before a parameter.`);
  }
  const nodes = [
    ...createDigits(mantissa.literal),
    ...(exponent ? createExponent(exponent) : []),
    ...(prefix ? createPrefix(prefix) : []),
  ];
  return readImaginarySuffix({ kind: 'number', text: numberText, nodes }, text, endIndex);
}
