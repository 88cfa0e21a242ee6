/**
 * Running error analysis. The error of w = f(z) is |f′(z)| times that of z, plus the rounding of f
 * itself. Every size is a base-10 logarithm, so + is a product and `addLogs` is a sum.
 */
import {
  addComplex,
  type DecimalComplex,
  divideComplex,
  getLog10Magnitude,
  multiplyComplex,
  ONE,
  subtractComplex,
} from './complex';
import { addLogs, type Decimal, getLog10, LOG_TWO, PRECISION } from './decimal';
import {
  createEstimate,
  type DecimalEstimate,
  LOG_MAX_SNAP_TOLERANCE,
  LOG_ROUNDING_RATIO,
  LOG_ZERO,
} from './decimalEstimate';
import { isSmallIntegerPower } from './exponentials';
import { isExactFactorial, MIN_STIRLING_ARGUMENT } from './factorial';
import { estimateArgument } from './primitives';

/** Returns the error of the finite result `w` of finite operands. A unary operand is passed twice. */
export type ErrorBound = (w: DecimalEstimate, a: DecimalEstimate, b: DecimalEstimate) => number;

/** An exact operand adds no error, even where the slope is infinite. */
function scaleError(logError: number, logSlope: number): number {
  return logError === LOG_ZERO ? LOG_ZERO : logError + logSlope;
}

function addRounding(logError: number, { logMagnitude }: DecimalEstimate): number {
  return addLogs(logError, logMagnitude + LOG_ROUNDING_RATIO);
}

/** Returns |z| less its error, or |z| itself for a value that is out of range. */
function getMinMagnitude({ logMagnitude, logError }: DecimalEstimate): number {
  if (logError >= logMagnitude) return logMagnitude;
  return logMagnitude + Math.log10(1 - 10 ** (logError - logMagnitude));
}

/** Returns the error of ln z, which is the relative error of z. That of arg(0) is 0. */
function getRelativeError(z: DecimalEstimate): number {
  return z.logMagnitude === LOG_ZERO ? LOG_ZERO : z.logError - getMinMagnitude(z);
}

/** Bounds eˣ - 1 by x·eˣ, where x is the error of an exponent. */
function getGrowth(logError: number): number {
  return logError + 10 ** logError * Math.LOG10E;
}

/** Returns |1 ± z²|, of which the slope of each trigonometric function is a power. */
function getSquareSum(z: DecimalComplex, sign: 1 | -1): number {
  const combine = sign > 0 ? addComplex : subtractComplex;
  return getLog10Magnitude(combine(ONE, multiplyComplex(z, z)));
}

/** Returns |ln z|, which is |z - 1| near 1. */
function getLnMagnitude({ value, logMagnitude }: DecimalEstimate): number {
  const logDistance = getLog10Magnitude(subtractComplex(value, ONE));
  if (logDistance < -2) return logDistance;
  return Math.log10(Math.hypot(logMagnitude * Math.LN10, estimateArgument(value)));
}

/** For negation and conjugation, which do not round. */
export const boundSignChange: ErrorBound = (_w, z) => z.logError;

/** A value on an axis has its error along that axis, so its other part is exactly 0. */
export const boundPart: ErrorBound = (w, z) =>
  w.logMagnitude === LOG_ZERO && z.logMagnitude !== LOG_ZERO ? LOG_ZERO : z.logError;

export const boundMagnitude: ErrorBound = (w, z) => addRounding(z.logError, w);

/** Steps lie at multiples of 1/2. An argument within a small error of one has been snapped onto it. */
export const boundInteger: ErrorBound = (_w, { value, logError }) => {
  const halfCount = value.re.times(2);
  const logStepDistance = getLog10(halfCount.minus(halfCount.round())) - LOG_TWO;
  const isCertain = logError <= Math.max(logStepDistance, LOG_MAX_SNAP_TOLERANCE);
  return isCertain ? LOG_ZERO : addLogs(logError, 0);
};

/** The sign of every operand is certain. */
export const boundUnitStep: ErrorBound = () => LOG_ZERO;

/** A part that only one term has is not rounded, so -4 - 10⁻⁹⁹j stays below the real axis. */
function getSumRounding(sum: Decimal, a: Decimal, b: Decimal): number {
  return a.isZero() || b.isZero() || sum.isZero() ? LOG_ZERO : sum.e + 1 - PRECISION;
}

export const boundSum: ErrorBound = ({ value }, a, b) => {
  const realRounding = getSumRounding(value.re, a.value.re, b.value.re);
  const imaginaryRounding = getSumRounding(value.im, a.value.im, b.value.im);
  return addLogs(addLogs(a.logError, b.logError), Math.max(realRounding, imaginaryRounding));
};

export const boundProduct: ErrorBound = (w, a, b) => {
  const logMaxB = addLogs(b.logMagnitude, b.logError);
  return addRounding(addLogs(a.logError + logMaxB, b.logError + a.logMagnitude), w);
};

export const boundQuotient: ErrorBound = (w, a, b) =>
  addRounding(addLogs(a.logError, b.logError + w.logMagnitude) - getMinMagnitude(b), w);

/** ∂w/∂a = (w/a)², which is 1 at a = 0. */
export const boundParallel: ErrorBound = (w, a, b) => {
  const getShare = ({ logMagnitude, logError }: DecimalEstimate): number =>
    logMagnitude === LOG_ZERO ? logError : logError + 2 * (w.logMagnitude - logMagnitude);
  return addRounding(addLogs(getShare(a), getShare(b)), w);
};

/** Reducing an angle to one turn is as inexact as rounding it, here and for sin and tan. */
export const boundExp: ErrorBound = (w, z) => {
  const logExponentError = addLogs(z.logError, getLog10(z.value.im) + LOG_ROUNDING_RATIO);
  return addRounding(w.logMagnitude + getGrowth(logExponentError), w);
};

/** |w′|² = |1 ± w²|. The squared error in the slope covers an extremum. */
function createSineBound(sign: 1 | -1): ErrorBound {
  return (w, z) => {
    const logError = getGrowth(addRounding(z.logError, z));
    return addRounding(logError + addLogs(getSquareSum(w.value, sign), 2 * logError) / 2, w);
  };
}

/** For sin, cos and cosh. */
export const boundSin = createSineBound(-1);
export const boundSinh = createSineBound(1);

/** |w′| = |w|·√|1 - w²|, for sec and csc. */
export const boundSec: ErrorBound = (w, z) => addRounding(w.logMagnitude + boundSin(w, z, z), w);

/** |w′| = |1 ± w²|. */
function createTangentBound(sign: 1 | -1): ErrorBound {
  return (w, z) => addRounding(addRounding(z.logError, z) + getSquareSum(w.value, sign), w);
}

/** For tan and cot. */
export const boundTan = createTangentBound(1);
export const boundTanh = createTangentBound(-1);

/** |w′| = 1/√|1 ± z²|. At a branch point the error is a square root, which the sum with it covers. */
function createInverseSineBound(sign: 1 | -1): ErrorBound {
  return (w, z) => {
    const logSlope = LOG_TWO - addLogs(getSquareSum(z.value, sign), z.logError) / 2;
    return addRounding(scaleError(z.logError, logSlope), w);
  };
}

/** For asin, acos and acosh. */
export const boundAsin = createInverseSineBound(-1);
export const boundAsinh = createInverseSineBound(1);

/** |w′| = 1/|1 ± z²|. */
function createInverseTangentBound(sign: 1 | -1): ErrorBound {
  return (w, z) => addRounding(scaleError(z.logError, -getSquareSum(z.value, sign)), w);
}

export const boundAtan = createInverseTangentBound(1);
export const boundAtanh = createInverseTangentBound(-1);

/** dw = (x·dy - y·dx)/(x² + y²). */
export const boundAtan2: ErrorBound = (w, y, x) => {
  const logNumerator = addLogs(y.logError + x.logMagnitude, x.logError + y.logMagnitude);
  return addRounding(scaleError(logNumerator, -addLogs(2 * x.logMagnitude, 2 * y.logMagnitude)), w);
};

/** |w′| = 1/(|z|·ln base). */
function createLogarithmBound(base: number): ErrorBound {
  return (w, z) => addRounding(getRelativeError(z) - Math.log10(Math.log(base)), w);
}

export const boundLn = createLogarithmBound(Math.E);
export const boundLog10 = createLogarithmBound(10);
export const boundLog2 = createLogarithmBound(2);

/** arg z is the imaginary part of ln z. */
export const boundArg: ErrorBound = (w, z) =>
  w.logMagnitude === LOG_ZERO ? LOG_ZERO : boundLn(w, z, z);

export const boundLogBase: ErrorBound = (w, z, base) => {
  const logNumerator = addLogs(getRelativeError(z), w.logMagnitude + getRelativeError(base));
  return addRounding(scaleError(logNumerator, -getLnMagnitude(base)), w);
};

export const boundSqrt: ErrorBound = (w, z) =>
  addRounding(scaleError(z.logError, -Math.max(z.logMagnitude, z.logError) / 2), w);

/** w = exp(b·ln a), so its exponent has the error |b|·da/|a| + |ln a|·db. */
export const boundPower: ErrorBound = (w, a, b) => {
  if (b.logMagnitude === LOG_ZERO && a.logMagnitude === LOG_ZERO) return LOG_ZERO;
  if (a.logMagnitude === LOG_ZERO) return b.value.re.times(a.logError).toNumber();
  const logErrorOfB = isSmallIntegerPower(a.value, b.value)
    ? b.logError
    : addRounding(b.logError, b);
  const logExponentError = addLogs(
    b.logMagnitude + getRelativeError(a),
    logErrorOfB === LOG_ZERO ? LOG_ZERO : getLnMagnitude(a) + logErrorOfB,
  );
  return addRounding(w.logMagnitude + getGrowth(logExponentError), w);
};

export const boundRoot: ErrorBound = (w, z, degree) => {
  const logError = getRelativeError(degree) - degree.logMagnitude;
  return boundPower(w, z, createEstimate(divideComplex(ONE, degree.value), logError));
};

/** Bounds the digamma function ψ(z + 1), which is near ln z, plus π·cot(πz) among the poles. */
function getMaxDigamma({ value: { re, im }, logMagnitude }: DecimalEstimate): number {
  const smoothPart = Math.hypot(addLogs(logMagnitude, LOG_TWO) * Math.LN10, 2);
  if (re.gte(-0.5)) return Math.log10(smoothPart);
  const logPoleDistance = getLog10Magnitude({ re: re.minus(re.round()), im });
  return addLogs(Math.log10(smoothPart + Math.PI), -logPoleDistance);
}

/** w′/w = ψ(z + 1). Stirling's series also rounds its exponent, which is about z·ln z. */
export const boundFactorial: ErrorBound = (w, z) => {
  const logShifted = addLogs(z.logMagnitude, Math.log10(MIN_STIRLING_ARGUMENT));
  const logExponent = isExactFactorial(z.value)
    ? 0
    : logShifted + Math.log10(logShifted * Math.LN10);
  const logExponentError = addLogs(z.logError + getMaxDigamma(z), logExponent + LOG_ROUNDING_RATIO);
  return w.logMagnitude + getGrowth(logExponentError);
};
