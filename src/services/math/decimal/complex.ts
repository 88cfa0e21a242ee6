/** Decimals neither overflow nor underflow here, so each operation is its textbook formula. */
import { addLogs, addReals, createDecimal, type Decimal, DECIMAL_ZERO, getLog10 } from './decimal';
import { computeRealSqrt, divideAsIntegers } from './integerArithmetic';

export interface DecimalComplex {
  readonly re: Decimal;
  readonly im: Decimal;
}

export function createReal(re: Decimal | string | number): DecimalComplex {
  return { re: createDecimal(re), im: DECIMAL_ZERO };
}

export const ZERO = createReal(0);
export const ONE = createReal(1);
export const INFINITY = createReal(Infinity);
export const UNDEFINED: DecimalComplex = { re: createDecimal(NaN), im: createDecimal(NaN) };

export function isZeroComplex(z: DecimalComplex): boolean {
  return z.re.isZero() && z.im.isZero();
}

export function isFiniteComplex(z: DecimalComplex): boolean {
  return z.re.isFinite() && z.im.isFinite();
}

export function isNanComplex(z: DecimalComplex): boolean {
  return z.re.isNaN() || z.im.isNaN();
}

/** Returns log₁₀|z| to seven decimals. */
export function getLog10Magnitude(z: DecimalComplex): number {
  return z.im.isZero() ? getLog10(z.re) : addLogs(2 * getLog10(z.re), 2 * getLog10(z.im)) / 2;
}

/** Returns |z|². */
export function getNorm({ re, im }: DecimalComplex): Decimal {
  return re.times(re).plus(im.times(im));
}

export function getMagnitude(z: DecimalComplex): Decimal {
  return z.im.isZero() ? z.re.abs() : computeRealSqrt(getNorm(z));
}

/** Applies `transform` to each part other than 0, so that ∞·j has no NaN part. */
export function mapNonzeroParts(
  { re, im }: DecimalComplex,
  transform: (part: Decimal) => Decimal,
): DecimalComplex {
  return { re: re.isZero() ? re : transform(re), im: im.isZero() ? im : transform(im) };
}

export function negateComplex(z: DecimalComplex): DecimalComplex {
  return mapNonzeroParts(z, (part) => part.neg());
}

export function conjugateComplex(z: DecimalComplex): DecimalComplex {
  return { re: z.re, im: z.im.neg() };
}

export function multiplyByJ(z: DecimalComplex): DecimalComplex {
  return { re: z.im.neg(), im: z.re };
}

export function divideByJ(z: DecimalComplex): DecimalComplex {
  return { re: z.im, im: z.re.neg() };
}

export function scaleComplex(z: DecimalComplex, factor: Decimal): DecimalComplex {
  return mapNonzeroParts(z, (part) => part.times(factor));
}

export function addComplex(a: DecimalComplex, b: DecimalComplex): DecimalComplex {
  return { re: addReals(a.re, b.re), im: addReals(a.im, b.im) };
}

export function subtractComplex(a: DecimalComplex, b: DecimalComplex): DecimalComplex {
  return addComplex(a, negateComplex(b));
}

export function multiplyComplex(a: DecimalComplex, b: DecimalComplex): DecimalComplex {
  if (a.im.isZero() && b.im.isZero()) return { re: a.re.times(b.re), im: DECIMAL_ZERO };
  return {
    re: addReals(a.re.times(b.re), a.im.times(b.im).neg()),
    im: addReals(a.re.times(b.im), a.im.times(b.re)),
  };
}

/** A quotient by 0 is infinite in the direction of `a`, since the sign of a zero has no meaning. */
export function divideComplex(a: DecimalComplex, b: DecimalComplex): DecimalComplex {
  if (isZeroComplex(b)) return isZeroComplex(a) ? UNDEFINED : scaleComplex(a, INFINITY.re);
  if (b.im.isZero() || isZeroComplex(a)) return mapNonzeroParts(a, (part) => part.div(b.re));
  return isFiniteComplex(a) && isFiniteComplex(b) ? divideAsIntegers(a, b) : UNDEFINED;
}

/** Returns a∥b = ab/(a + b). Zero is a short circuit and infinity an open circuit. */
export function combineInParallel(a: DecimalComplex, b: DecimalComplex): DecimalComplex {
  if (isZeroComplex(a) || isZeroComplex(b)) return ZERO;
  if (!isFiniteComplex(a)) return b;
  if (!isFiniteComplex(b)) return a;
  const sum = addComplex(a, b);
  return isZeroComplex(sum) ? INFINITY : divideComplex(multiplyComplex(a, b), sum);
}
