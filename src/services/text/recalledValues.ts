import { matchAt } from './patterns';
import type { Token } from '../editor/nodes';
import { createDecimal } from '../math/decimal/decimal';
import { parseEstimate } from '../math/decimal/decimalEstimate';
import type { DecimalValue } from '../math/decimal/decimalValue';

/** A relative error below 10 to this power is roundoff of the decimal arithmetic, and is not written. */
const LOG_NEGLIGIBLE_ERROR = -45;

/** More digits than a double has, which marks a computed value. */
const COMPUTED_DIGITS = /[\d.]{25}/;

const NUMBER = '\\d{1,80}(?:\\.\\d{1,80})?(?:e[-+]?\\d{1,15})?';

const VALUE = new RegExp(
  `\\((-?${NUMBER}(?![\\d.ej]))?(?:\\+?(-?${NUMBER})j)?(?:±(${NUMBER}))?\\)`,
  'y',
);

/** Writes every digit of `value`, and its error estimate if that limits a result: "0.54±1e-13". */
export function formatExactValue(value: DecimalValue): string {
  const [re, im] = [value.re, value.im].map((part) => createDecimal(part).toString());
  const realPart = re === '0' && im !== '0' ? '' : re;
  const imaginaryPart = im === '0' ? '' : `${realPart && !im.startsWith('-') ? '+' : ''}${im}j`;
  const { logMagnitude, logError } = parseEstimate(value);
  const isEstimate = logError > logMagnitude + LOG_NEGLIGIBLE_ERROR;
  const error = createDecimal(value.error).toSignificantDigits(2).toString();
  return realPart + imaginaryPart + (isEstimate ? `±${error}` : '');
}

/** Tells whether `im` is so far in size from `re`, or from 1, that a typed sum could lose a part. */
function hasExtremeImaginaryPart(re: string, im: string): boolean {
  const exponentGap = Math.abs(createDecimal(re).e - createDecimal(im).e);
  return im !== '0' && exponentGap > -LOG_NEGLIGIBLE_ERROR;
}

/** Reads a value in brackets as one token if it was computed, or is all that a script assigns. */
export function readRecalledValue(
  text: string,
  index: number,
  isInScript: boolean,
): { source: string; token: Token } | null {
  const [source, re = '0', im = '0', error = '0'] = matchAt(VALUE, text, index) ?? [];
  if (!source) return null;
  return source.includes('±') ||
    COMPUTED_DIGITS.test(source) ||
    hasExtremeImaginaryPart(re, im) ||
    (isInScript && source === text && im !== '0')
    ? { source, token: { type: 'recalled', label: 'Ans', value: { re, im, error } } }
    : null;
}
