/** Exponentials, logarithms, powers and roots, on their principal branches. */
import once from 'lodash/once';

import {
  createReal,
  type DecimalComplex,
  divideComplex,
  getMagnitude,
  getNorm,
  INFINITY,
  isZeroComplex,
  multiplyByJ,
  multiplyComplex,
  negateComplex,
  ONE,
  scaleComplex,
  UNDEFINED,
  ZERO,
} from './complex';
import { addReals, createDecimal, type Decimal, PRECISION } from './decimal';
import { computeRealSqrt } from './integerArithmetic';
import { computeLog1p, computeRealExp, getArgument, getUnitPhasor } from './primitives';

/** The largest power of ten that a power may reach, within the ±9·10¹⁵ of decimal.js. */
const MAX_POWER_EXPONENT = 8e15;

/** Repeated squaring multiplies the rounding error by the exponent, so up to here it costs a digit. */
const MAX_COMPLEX_INTEGER_EXPONENT = 16;

const getLn2 = once(() => createReal(createDecimal(2).ln()));
const getLn10 = once(() => createReal(createDecimal(10).ln()));

export function computeExp(z: DecimalComplex): DecimalComplex {
  return scaleComplex(getUnitPhasor(z.im), computeRealExp(z.re));
}

/** Returns ln|z|. Near z = 1, |z|² - 1 = (x - 1)(x + 1) + y² keeps the digits of a small y. */
function computeLnOfMagnitude(z: DecimalComplex): Decimal {
  const { re, im } = z;
  if (im.isZero()) return re.abs().ln();
  if (re.lt(0.5)) return getNorm(z).ln().div(2);
  return computeLog1p(addReals(re.minus(1).times(re.plus(1)), im.times(im))).div(2);
}

export function computeLn(z: DecimalComplex): DecimalComplex {
  return { re: computeLnOfMagnitude(z), im: getArgument(z) };
}

export function computeLog10(z: DecimalComplex): DecimalComplex {
  return divideComplex(computeLn(z), getLn10());
}

export function computeLog2(z: DecimalComplex): DecimalComplex {
  return divideComplex(computeLn(z), getLn2());
}

export function computeLogBase(z: DecimalComplex, base: DecimalComplex): DecimalComplex {
  return isZeroComplex(base) ? UNDEFINED : divideComplex(computeLn(z), computeLn(base));
}

/** The smaller part of the root comes from a quotient, not a difference. */
export function computeSqrt(z: DecimalComplex): DecimalComplex {
  const { re, im } = z;
  if (im.isZero()) {
    const root = createReal(computeRealSqrt(re.abs()));
    return re.lt(0) ? multiplyByJ(root) : root;
  }
  const larger = computeRealSqrt(getMagnitude(z).plus(re.abs()).div(2));
  const smaller = im.abs().div(larger).div(2);
  return re.lt(0)
    ? { re: smaller, im: larger.times(im.s) }
    : { re: larger, im: smaller.times(im.s) };
}

/** Uses repeated squaring. `exponent` is an integer other than 0. */
function computeIntegerPower(base: DecimalComplex, exponent: number): DecimalComplex {
  if (exponent === 2) return multiplyComplex(base, base);
  if (base.im.isZero()) return createReal(base.re.pow(exponent));
  if (exponent < 0) return divideComplex(ONE, computeIntegerPower(base, -exponent));
  if (exponent === 1) return base;
  const evenPower = computeIntegerPower(multiplyComplex(base, base), Math.floor(exponent / 2));
  return exponent % 2 === 0 ? evenPower : multiplyComplex(evenPower, base);
}

/** Tells whether `computePower` uses only products, which are faster and round less than exp(b·ln a). */
export function isSmallIntegerPower(base: DecimalComplex, { re, im }: DecimalComplex): boolean {
  const maxExponent = base.im.isZero()
    ? MAX_POWER_EXPONENT / (Math.abs(base.re.e) + 1)
    : MAX_COMPLEX_INTEGER_EXPONENT;
  return im.isZero() && re.isInteger() && Math.abs(re.toNumber()) <= maxExponent;
}

/** Returns the principal value of base^exponent, with 0⁰ = 1. */
export function computePower(base: DecimalComplex, exponent: DecimalComplex): DecimalComplex {
  if (isZeroComplex(exponent)) return ONE;
  if (isZeroComplex(base)) {
    if (exponent.re.isZero()) return UNDEFINED;
    return exponent.re.gt(0) ? ZERO : INFINITY;
  }
  if (isSmallIntegerPower(base, exponent)) return computeIntegerPower(base, exponent.re.toNumber());
  return computeExp(multiplyComplex(exponent, computeLn(base)));
}

export function isOddInteger(x: Decimal): boolean {
  // `mod` writes out the whole quotient, so it hangs on a huge number, which is even.
  return x.e < PRECISION && x.isInteger() && !x.mod(2).isZero();
}

/** Returns the real root of a negative real for an odd `degree`, and otherwise the principal root. */
export function computeRoot(z: DecimalComplex, degree: DecimalComplex): DecimalComplex {
  if (isZeroComplex(degree)) return UNDEFINED;
  const exponent = divideComplex(ONE, degree);
  const isNegativeRoot =
    z.im.isZero() && z.re.lt(0) && degree.im.isZero() && isOddInteger(degree.re);
  return isNegativeRoot
    ? negateComplex(computePower(negateComplex(z), exponent))
    : computePower(z, exponent);
}
