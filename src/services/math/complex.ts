/**
 * A value with an infinite part is infinite, and its other part is never NaN: 1/0 is (Infinity, 0).
 * The sign of a zero part has no meaning.
 */
export interface Complex {
  readonly re: number;
  readonly im: number;
}

export type ComplexFunction = (x: number) => Complex;

export const ZERO = createComplex(0);
export const ONE = createComplex(1);
export const INFINITY = createComplex(Infinity);
export const UNDEFINED = createComplex(NaN, NaN);

/** A part below this fraction of the other part counts as rounding error. */
export const NEGLIGIBLE_PART_RATIO = 1e-12;

/** The smallest double with full precision. */
const MIN_NORMAL_DOUBLE = 2 ** -1022;

export function createComplex(re: number, im = 0): Complex {
  return { re, im };
}

export function isFiniteComplex(z: Complex): boolean {
  return Number.isFinite(z.re) && Number.isFinite(z.im);
}

export function isNanComplex(z: Complex): boolean {
  return Number.isNaN(z.re) || Number.isNaN(z.im);
}

export function isZeroComplex(z: Complex): boolean {
  return z.re === 0 && z.im === 0;
}

/** Tells whether `z` is finite and large enough to have full precision. */
export function isInNormalRange(z: Complex): boolean {
  const largestPart = getLargestPart(z);
  return largestPart >= MIN_NORMAL_DOUBLE && largestPart < Infinity;
}

/** Tells whether `z` has an imaginary part beyond rounding error. */
export function hasImaginaryPart(z: Complex): boolean {
  return Math.abs(z.im) > NEGLIGIBLE_PART_RATIO * Math.abs(z.re);
}

export function getMagnitude(z: Complex): number {
  return z.im === 0 ? Math.abs(z.re) : Math.hypot(z.re, z.im);
}

/** Returns |a - b|. */
export function getDistance(a: Complex, b: Complex): number {
  return getMagnitude(subtractComplex(a, b));
}

/** Returns the principal argument in radians, in (-π, π]. */
export function getArgument(z: Complex): number {
  // Adding 0 turns -0 into +0, so the sign of a zero never selects a branch.
  return Math.atan2(z.im + 0, z.re + 0);
}

export function negateComplex(z: Complex): Complex {
  return { re: 0 - z.re, im: 0 - z.im };
}

export function conjugateComplex(z: Complex): Complex {
  return { re: z.re, im: 0 - z.im };
}

export function addComplex(a: Complex, b: Complex): Complex {
  return { re: a.re + b.re, im: a.im + b.im };
}

export function subtractComplex(a: Complex, b: Complex): Complex {
  return { re: a.re - b.re, im: a.im - b.im };
}

/** Multiplies by a real `factor`. A zero part stays zero even if `factor` is infinite. */
export function scaleComplex(z: Complex, factor: number): Complex {
  return { re: z.re === 0 ? 0 : z.re * factor, im: z.im === 0 ? 0 : z.im * factor };
}

export function multiplyComplex(a: Complex, b: Complex): Complex {
  const { re: aRe, im: aIm } = a;
  const { re: bRe, im: bIm } = b;
  const re = aRe * bRe - aIm * bIm;
  const im = aRe * bIm + aIm * bRe;
  // Only NaN differs from itself. Without a JIT, Number.isNaN costs as much as the product.
  return re === re && im === im ? { re, im } : getInfiniteProduct(a, b);
}

/** Uses Smith's algorithm, which squares no part and so avoids intermediate overflow. */
export function divideComplex(a: Complex, b: Complex): Complex {
  const { re: aRe, im: aIm } = a;
  const { re: bRe, im: bIm } = b;
  const slope = bIm / bRe;
  const isRealDominant = slope <= 1 && slope >= -1;
  const ratio = isRealDominant ? slope : bRe / bIm;
  const divisor = isRealDominant ? bRe + bIm * ratio : bRe * ratio + bIm;
  const re = (isRealDominant ? aRe + aIm * ratio : aRe * ratio + aIm) / divisor;
  const im = (isRealDominant ? aIm - aRe * ratio : aIm * ratio - aRe) / divisor;
  return Number.isFinite(re + im + divisor) ? { re, im } : divideExtremeValues(a, b);
}

export function getLargestPart(z: Complex): number {
  return Math.max(Math.abs(z.re), Math.abs(z.im));
}

/** Scales `z` so that its larger part is ±1. Zero has no direction and gives NaN parts. */
function getDirection(z: Complex): Complex {
  const largestPart = getLargestPart(z);
  const normalizePart = (part: number): number =>
    Math.abs(part) === Infinity ? Math.sign(part) : part / largestPart;
  return { re: normalizePart(z.re), im: normalizePart(z.im) };
}

/** Returns infinity in the direction of a·b, or UNDEFINED if an operand is zero or NaN. */
function getInfiniteProduct(a: Complex, b: Complex): Complex {
  const aDirection = getDirection(a);
  const bDirection = getDirection(b);
  if (isNanComplex(aDirection) || isNanComplex(bDirection)) return UNDEFINED;
  return scaleComplex(multiplyComplex(aDirection, bDirection), Infinity);
}

function divideExtremeValues(a: Complex, b: Complex): Complex {
  const scale = getLargestPart(a) / getLargestPart(b);
  if (Number.isNaN(scale)) return UNDEFINED;
  if (scale === 0) return ZERO;
  const bDirection = isZeroComplex(b) ? ONE : getDirection(b);
  return scaleComplex(divideComplex(getDirection(a), bDirection), scale);
}
