import {
  addComplex,
  type Complex,
  divideComplex,
  getMagnitude,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
  UNDEFINED,
  ZERO,
} from './complex';

/** The result of a numerical method with its absolute error. */
export interface Estimate {
  readonly value: Complex;
  readonly error: number;
}

export type EstimateFunction = (x: number) => Estimate;

export const ZERO_ESTIMATE: Estimate = { value: ZERO, error: 0 };
export const UNDEFINED_ESTIMATE: Estimate = { value: UNDEFINED, error: 0 };

/** Returns the largest error of rounding `z` to doubles. */
export function getRoundingError(z: Complex): number {
  return (Number.EPSILON / 2) * getMagnitude(z);
}

export function hasIntegerParts({ re, im }: Complex): boolean {
  return Number.isSafeInteger(re) && (im === 0 || Number.isSafeInteger(im));
}

/** An integer counts as exact, and any other value as rounded to doubles. */
export function createRoundedEstimate(value: Complex): Estimate {
  return { value, error: hasIntegerParts(value) ? 0 : getRoundingError(value) };
}

export function addEstimates(a: Estimate, b: Estimate): Estimate {
  return { value: addComplex(a.value, b.value), error: a.error + b.error };
}

export function subtractEstimates(a: Estimate, b: Estimate): Estimate {
  return { value: subtractComplex(a.value, b.value), error: a.error + b.error };
}

export function scaleEstimate({ value, error }: Estimate, factor: number): Estimate {
  return { value: scaleComplex(value, factor), error: error * Math.abs(factor) };
}

/** Returns the error that a·b inherits from its factors. */
export function getProductError(a: Estimate, b: Estimate): number {
  return a.error * (getMagnitude(b.value) + b.error) + b.error * getMagnitude(a.value);
}

/** Returns the error that `quotient`, which is a/b, inherits from a and b. */
export function getQuotientError(a: Estimate, b: Estimate, quotient: Complex): number {
  return (a.error + b.error * getMagnitude(quotient)) / getMagnitude(b.value);
}

export function multiplyEstimates(a: Estimate, b: Estimate): Estimate {
  const value = multiplyComplex(a.value, b.value);
  return { value, error: getProductError(a, b) + getRoundingError(value) };
}

export function divideEstimates(a: Estimate, b: Estimate): Estimate {
  const value = divideComplex(a.value, b.value);
  return { value, error: getQuotientError(a, b, value) + getRoundingError(value) };
}
