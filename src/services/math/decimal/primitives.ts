/**
 * The functions from which all others derive. exp and ln are those of decimal.js. Its sin and
 * atan take 4 and 9 times as long as the series here, and its hyperbolic functions hang on a large
 * argument.
 */
import {
  conjugateComplex,
  type DecimalComplex,
  multiplyByJ,
  multiplyComplex,
  ONE,
  UNDEFINED,
} from './complex';
import { addReals, createDecimal, type Decimal, DECIMAL_ONE, getLog10, HALF_PI } from './decimal';
import { computeRealSqrt } from './integerArithmetic';

/** The largest power of ten of a value that has digits. Its logarithm keeps four decimals. */
export const MAX_EXPONENT = 1e12;

/** The power of ten that stands for every magnitude beyond `MAX_EXPONENT`. */
export const OVERFLOW_EXPONENT = 4 * MAX_EXPONENT;

/** In radians. Reducing a larger angle to one turn leaves fewer digits than a result shows. */
const MAX_ANGLE = createDecimal('1e45');

/** Below this magnitude, a formula that adds or subtracts 1 would lose a digit. */
const SMALL_ARGUMENT = createDecimal(0.25);

export class AngleRangeError extends Error {}

/** Sums a Taylor series in odd powers whose first term is `x`. Its terms are finite and decrease. */
function sumOddSeries(
  x: Decimal,
  getTerm: (previousTerm: Decimal, degree: number) => Decimal,
): Decimal {
  let sum = x;
  let term = x;
  for (let degree = 3; ; degree += 2) {
    term = getTerm(term, degree);
    const nextSum = sum.plus(term);
    if (nextSum.eq(sum)) return sum;
    sum = nextSum;
  }
}

/** Returns x ± x³/3! + x⁵/5! ± …, which is sin x for `sign` -1 and sinh x for 1. */
function sumSineSeries(x: Decimal, sign: 1 | -1): Decimal {
  const square = x.times(x).times(sign);
  return sumOddSeries(x, (term, degree) => term.times(square).div(degree * (degree - 1)));
}

/** Returns x ± x³/3 + x⁵/5 ± …, which is atan x for `sign` -1 and atanh x for 1. */
function sumArctangentSeries(x: Decimal, sign: 1 | -1): Decimal {
  const square = x.times(x).times(sign);
  return sumOddSeries(x, (term, degree) => term.times(square.times(degree - 2)).div(degree));
}

/** Only an infinite `x` gives 0 or ∞. An overflow stays finite, so that it differs from a pole. */
export function computeRealExp(x: Decimal): Decimal {
  const isOutOfRange = x.isFinite() && x.abs().gt(OVERFLOW_EXPONENT);
  return isOutOfRange ? createDecimal(`1e${x.s * OVERFLOW_EXPONENT}`) : x.exp();
}

/** Returns ln(1 + x), which is 2·atanh(x/(2 + x)). */
export function computeLog1p(x: Decimal): Decimal {
  return x.abs().lt(SMALL_ARGUMENT)
    ? sumArctangentSeries(x.div(x.plus(2)), 1).times(2)
    : x.plus(1).ln();
}

export function computeSinhAndCosh(x: Decimal): { sinh: Decimal; cosh: Decimal } {
  if (x.isZero()) return { sinh: x, cosh: DECIMAL_ONE };
  if (x.abs().lt(SMALL_ARGUMENT)) {
    const sinh = sumSineSeries(x, 1);
    return { sinh, cosh: computeRealSqrt(sinh.times(sinh).plus(1)) };
  }
  const power = computeRealExp(x);
  const reciprocal = DECIMAL_ONE.div(power);
  return { sinh: power.minus(reciprocal).div(2), cosh: power.plus(reciprocal).div(2) };
}

/**
 * Returns cos(angle) + j·sin(angle), exactly if `angle` is within roundoff of a multiple of π/2.
 * Throws an AngleRangeError for a finite angle above `MAX_ANGLE`.
 */
export function getUnitPhasor(angle: Decimal): DecimalComplex {
  if (angle.isZero()) return ONE;
  if (!angle.isFinite()) return UNDEFINED;
  if (angle.abs().gt(MAX_ANGLE)) {
    throw new AngleRangeError(`|angle| must be <= ${MAX_ANGLE}, got ${angle}`);
  }
  const quarterTurns = angle.div(HALF_PI).round();
  const sine = sumSineSeries(addReals(angle, quarterTurns.times(HALF_PI).neg()), -1);
  let phasor = { re: computeRealSqrt(DECIMAL_ONE.minus(sine.times(sine))), im: sine };
  const rotationCount = (quarterTurns.mod(4).toNumber() + 4) % 4;
  for (let count = 0; count < rotationCount; count++) phasor = multiplyByJ(phasor);
  return phasor;
}

/** Returns the principal argument to seven digits, and as an exact multiple of Math.PI on an axis. */
export function estimateArgument({ re, im }: DecimalComplex): number {
  const slope = 10 ** (getLog10(im) - getLog10(re));
  // The slope is NaN if both parts are zero or infinite, where their signs alone give the angle.
  return Math.atan2(im.cmp(0) * (Number.isNaN(slope) ? 1 : slope), re.cmp(0));
}

/** Returns the principal argument in (-π, π]: an estimate θ, plus the small argument of z·e^(-jθ). */
export function getArgument(z: DecimalComplex): Decimal {
  const estimate = estimateArgument(z);
  const isExact = [z.re, z.im].some((part) => part.isZero() || !part.isFinite());
  if (isExact) return HALF_PI.times(estimate / (Math.PI / 2));
  const remainder = multiplyComplex(z, conjugateComplex(getUnitPhasor(createDecimal(estimate))));
  return sumArctangentSeries(remainder.im.div(remainder.re), -1).plus(estimate);
}
