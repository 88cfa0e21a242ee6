import { type Complex, divideComplex, multiplyComplex, ONE, ZERO } from '../complex';
import type { FactoredPolynomial, Polynomial } from './polynomial';

/** All three fields share an unspecified non-zero scale, so only their ratios have a meaning. */
interface PolynomialValue {
  readonly value: Complex;
  readonly derivative: Complex;
  /** Scales the rounding error of `value`. For a list of coefficients it is Σ|aₖ||z|ᵏ. */
  readonly bound: number;
}

export type PolynomialEvaluator = (point: Complex) => PolynomialValue;

type HornerScheme = (polynomial: Polynomial, point: Complex) => PolynomialValue;

const ZERO_VALUE: PolynomialValue = { value: ZERO, derivative: ZERO, bound: 0 };

/** 2²⁷ + 1, which splits a double into two halves whose products are exact (Dekker). */
const SPLIT_FACTOR = 134217729;

function applyHorner(polynomial: Polynomial, { re: x, im: y }: Complex): PolynomialValue {
  const { abs } = Math;
  const radius = Math.hypot(x, y);
  let re = 0;
  let im = 0;
  let derivativeRe = 0;
  let derivativeIm = 0;
  let bound = 0;
  for (let power = polynomial.length - 1; power >= 0; power--) {
    const coefficient = polynomial[power];
    const nextDerivativeRe = derivativeRe * x - derivativeIm * y + re;
    derivativeIm = derivativeRe * y + derivativeIm * x + im;
    derivativeRe = nextDerivativeRe;
    const nextRe = re * x - im * y + coefficient.re;
    im = re * y + im * x + coefficient.im;
    re = nextRe;
    bound = bound * radius + abs(coefficient.re) + abs(coefficient.im);
  }
  return { value: { re, im }, derivative: { re: derivativeRe, im: derivativeIm }, bound };
}

function getProductError(left: number, right: number): number {
  const leftHigh = SPLIT_FACTOR * left - (SPLIT_FACTOR * left - left);
  const rightHigh = SPLIT_FACTOR * right - (SPLIT_FACTOR * right - right);
  const leftLow = left - leftHigh;
  const rightLow = right - rightHigh;
  const highError = leftHigh * rightHigh - left * right;
  return highError + leftHigh * rightLow + leftLow * rightHigh + leftLow * rightLow;
}

function getSumError(left: number, right: number): number {
  const sum = left + right;
  const roundedRight = sum - left;
  return left - (sum - roundedRight) + (right - roundedRight);
}

/** Returns the rounding error of a·x + b·y + c. */
function getLinearFormError(a: number, x: number, b: number, y: number, c: number): number {
  const productError = getProductError(a, x) + getProductError(b, y);
  return productError + getSumError(a * x, b * y) + getSumError(a * x + b * y, c);
}

/** A complex number with the rounding error that each part has accumulated. */
interface CompensatedComplex extends Complex {
  readonly reError: number;
  readonly imError: number;
}

function multiplyAndAdd(
  { re, im, reError, imError }: CompensatedComplex,
  { re: x, im: y }: Complex,
  addend: CompensatedComplex,
): CompensatedComplex {
  const carriedReError = reError * x - imError * y + addend.reError;
  const carriedImError = reError * y + imError * x + addend.imError;
  return {
    re: re * x - im * y + addend.re,
    im: re * y + im * x + addend.im,
    reError: carriedReError + getLinearFormError(re, x, -im, y, addend.re),
    imError: carriedImError + getLinearFormError(re, y, im, x, addend.im),
  };
}

function applyCompensatedHorner(polynomial: Polynomial, point: Complex): PolynomialValue {
  let value: CompensatedComplex = { re: 0, im: 0, reError: 0, imError: 0 };
  let derivative = value;
  for (let power = polynomial.length - 1; power >= 0; power--) {
    const { re, im } = polynomial[power];
    derivative = multiplyAndAdd(derivative, point, value);
    value = multiplyAndAdd(value, point, { re, im, reError: 0, imError: 0 });
  }
  return {
    value: { re: value.re + value.reError, im: value.im + value.imError },
    derivative: { re: derivative.re + derivative.reError, im: derivative.im + derivative.imError },
    bound: Number.EPSILON * applyHorner(polynomial, point).bound,
  };
}

/** Outside the unit circle the evaluator uses p(z) = zⁿ·q(1/z) and omits zⁿ, which may overflow. */
function createScaledEvaluator(polynomial: Polynomial, scheme: HornerScheme): PolynomialEvaluator {
  const degree = polynomial.length - 1;
  const reversed = [...polynomial].reverse();
  return (point) => {
    if (point.re * point.re + point.im * point.im <= 1) return scheme(polynomial, point);
    const reciprocal = divideComplex(ONE, point);
    const { value, derivative, bound } = scheme(reversed, reciprocal);
    const chainTerm = multiplyComplex(reciprocal, derivative);
    const sum = { re: degree * value.re - chainTerm.re, im: degree * value.im - chainTerm.im };
    return { value, derivative: multiplyComplex(reciprocal, sum), bound };
  };
}

export function createPolynomialEvaluator(polynomial: Polynomial): PolynomialEvaluator {
  return createScaledEvaluator(polynomial, applyHorner);
}

/** The evaluator is as accurate as twice the working precision, at about ten times the cost. */
export function createCompensatedEvaluator(polynomial: Polynomial): PolynomialEvaluator {
  return createScaledEvaluator(polynomial, applyCompensatedHorner);
}

/** Returns `sum` plus the value of a term at `point`, whose derivative is by the product rule. */
function addFactoredTerm(
  sum: PolynomialValue,
  { leadingCoefficient, roots }: FactoredPolynomial,
  { re: pointRe, im: pointIm }: Complex,
): PolynomialValue {
  const { abs, sqrt } = Math;
  const radius = abs(pointRe) + abs(pointIm);
  let { re, im } = leadingCoefficient;
  let magnitude = abs(re) + abs(im);
  let derivativeRe = 0;
  let derivativeIm = 0;
  let bound = magnitude;
  for (let index = 0; index < roots.length; index++) {
    const { value, multiplicity } = roots[index];
    const x = pointRe - value.re;
    const y = pointIm - value.im;
    const distance = sqrt(x * x + y * y);
    for (let repeatIndex = 0; repeatIndex < multiplicity; repeatIndex++) {
      const nextDerivativeRe = derivativeRe * x - derivativeIm * y + re;
      derivativeIm = derivativeRe * y + derivativeIm * x + im;
      derivativeRe = nextDerivativeRe;
      const nextRe = re * x - im * y;
      im = re * y + im * x;
      re = nextRe;
      bound = bound * distance + magnitude * (radius + distance);
      magnitude *= distance;
    }
  }
  return {
    value: { re: sum.value.re + re, im: sum.value.im + im },
    derivative: { re: sum.derivative.re + derivativeRe, im: sum.derivative.im + derivativeIm },
    bound: sum.bound + bound,
  };
}

/**
 * Evaluates the sum of `terms` without multiplying them out. The roots of (z + 1)…(z + 40) + K are
 * well conditioned in this form, and ill conditioned with respect to its coefficients.
 */
export function createFactoredEvaluator(terms: readonly FactoredPolynomial[]): PolynomialEvaluator {
  return (point) => {
    let sum = ZERO_VALUE;
    for (let index = 0; index < terms.length; index++) {
      sum = addFactoredTerm(sum, terms[index], point);
    }
    return sum;
  };
}
