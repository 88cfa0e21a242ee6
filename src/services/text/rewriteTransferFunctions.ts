import { GREEK_LETTERS_BY_NAME } from './greekNames';
import { TextError } from './textError';
import { quoteText } from '../formatting/quoteText';

/** A vector in square brackets, or a scalar. */
const COEFFICIENTS = ' *(\\[[^[\\]]*\\]|[\\w.*/^+-]+) *';
const TRANSFER_FUNCTION_CALL = new RegExp(
  `\\b(?:(?:ct|ctrl|control|signal)\\.)?(?:tf|TransferFunction)\\(${COEFFICIENTS},${COEFFICIENTS}\\)`,
  'g',
);

/** An empty element, one that a space cut at an operator, or one that holds two values. */
const MALFORMED_ELEMENT = /^$|^[*/^]|[-+*/^]$|[\w.)] +[-+]?[\w.(]/;

function splitCoefficients(text: string): string[] {
  const content = text.replace(/[[\]]/g, '').trim();
  const elements = content.split(content.includes(',') ? / *, */ : / +/);
  // A name such as num is a vector that the text does not define.
  const isVectorName = /^[a-z]{3}/i.test(text) && !GREEK_LETTERS_BY_NAME.has(text);
  if (isVectorName || elements.some((element) => MALFORMED_ELEMENT.test(element))) {
    throw new TextError(
      `Can’t read the coefficients ${quoteText(text)}. List them as in [1, 2, 10].`,
    );
  }
  return elements;
}

function formatTerm(coefficient: string, degree: number): string {
  const isSum = /[^eE][-+]|[^\d.][eE][-+]/.test(coefficient);
  const factor = isSum ? `(${coefficient})` : coefficient;
  if (degree === 0) {
    return factor;
  }
  const power = degree === 1 ? 's' : `s^${degree}`;
  return /^-?1$/.test(factor) ? factor.replace('1', power) : `${factor}*${power}`;
}

function formatPolynomial(coefficientsText: string): string {
  const terms = splitCoefficients(coefficientsText).flatMap((coefficient, index, { length }) =>
    Number(coefficient) === 0 ? [] : formatTerm(coefficient, length - 1 - index),
  );
  return terms.join('+').replace(/\+-/g, '-') || '0';
}

/** Writes out tf([1 2],[1 3 2]), whose coefficients are in descending powers of s. */
export function rewriteTransferFunctions(text: string): string {
  return text.replace(
    TRANSFER_FUNCTION_CALL,
    (_call, numerator: string, denominator: string) =>
      `((${formatPolynomial(numerator)})/(${formatPolynomial(denominator)}))`,
  );
}
