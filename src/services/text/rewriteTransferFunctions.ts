import { GREEK_LETTERS_BY_NAME } from './greekNames';
import { TextError } from './textError';
import { quoteText } from '../formatting/quoteText';

/** A vector in square brackets, or a scalar. */
const VECTOR = ' *(\\[[^[\\]]*\\]|[\\w.*/^+-]+) *';
const MODULE = '\\b(?:(?:co|ct|ctl|ctrl|control|signal)\\.)?';
const COEFFICIENTS_CALL = new RegExp(
  `${MODULE}(?:tf|lti|TransferFunction)\\(${VECTOR},${VECTOR}\\)`,
  'g',
);
const ROOTS_CALL = new RegExp(`${MODULE}zpk\\(${VECTOR},${VECTOR},${VECTOR}\\)`, 'g');
const ANY_CALL = /\b(tf|lti|TransferFunction|zpk)\(/;
const NUMPY_ARRAY = /\barray\((\[[^[\]]*\])\)/g;

/** An empty element, one that a space cut at an operator, or one that holds two values. */
const MALFORMED_ELEMENT = /^$|^[*/^]|[-+*/^]$|[\w.)] +[-+]?[\w.(]/;

function createVectorError(text: string): TextError {
  return new TextError(
    `Can’t read the coefficients ${quoteText(text)}. List them as in [1, 2, 10].`,
  );
}

function splitVector(text: string): string[] {
  const content = text.replace(/[[\]]/g, '').trim();
  const elements = content.split(content.includes(',') ? / *, */ : / +/);
  // A name such as num is a vector that the text does not define.
  const isVectorName = /^[a-z]{3}/i.test(text) && !GREEK_LETTERS_BY_NAME.has(text);
  if (isVectorName || elements.some((element) => MALFORMED_ELEMENT.test(element))) {
    throw createVectorError(text);
  }
  return elements;
}

function bracketSum(element: string): string {
  const isSum = /[^eE][-+]|[^\d.][eE][-+]/.test(element);
  return isSum ? `(${element})` : element;
}

function formatTerm(coefficient: string, degree: number): string {
  const factor = bracketSum(coefficient);
  if (degree === 0) {
    return factor;
  }
  const power = degree === 1 ? 's' : `s^${degree}`;
  return /^-?1$/.test(factor) ? factor.replace('1', power) : `${factor}*${power}`;
}

function formatPolynomial(coefficientsText: string): string {
  const terms = splitVector(coefficientsText).flatMap((coefficient, index, { length }) =>
    Number(coefficient) === 0 ? [] : formatTerm(coefficient, length - 1 - index),
  );
  return terms.join('+').replace(/\+-/g, '-') || '0';
}

/** In tf(b,a) and zpk(z,p,k) even a one-letter name is a vector that the text does not define. */
function checkDenominator(text: string): void {
  if (/^[A-Za-z]\w?$/.test(text)) {
    throw createVectorError(text);
  }
}

function formatQuotient(numerator: string, denominator: string): string {
  checkDenominator(denominator);
  return `((${formatPolynomial(numerator)})/(${formatPolynomial(denominator)}))`;
}

function formatRootFactor(root: string): string {
  return Number(root) === 0 ? 's' : `(s-${bracketSum(root)})`.replace('s--', 's+');
}

function formatFactoredQuotient(zeros: string, poles: string, gain: string): string {
  checkDenominator(poles);
  const [zeroFactors, poleFactors] = [zeros, poles].map((roots) =>
    /^\[ *\]$/.test(roots) ? [] : splitVector(roots).map(formatRootFactor),
  );
  const numerator = [bracketSum(gain), ...zeroFactors].join('*');
  return `((${numerator})/(${poleFactors.join('*') || '1'}))`;
}

/** Writes out tf([1 2],[1 3 2]), in descending powers of s, and zpk([-2],[-1 -3],5). */
export function rewriteTransferFunctions(text: string): string {
  const result = text
    .replace(NUMPY_ARRAY, '$1')
    .replace(COEFFICIENTS_CALL, (_call, numerator: string, denominator: string) =>
      formatQuotient(numerator, denominator),
    )
    .replace(ROOTS_CALL, (_call, zeros: string, poles: string, gain: string) =>
      formatFactoredQuotient(zeros, poles, gain),
    );
  const unreadName = ANY_CALL.exec(result)?.[1];
  if (unreadName) {
    throw new TextError(
      `Can’t read the arguments of ${quoteText(unreadName)}. Write tf([1 2],[1 3 2]) or zpk([-2],[-1 -3],5).`,
    );
  }
  return result;
}
