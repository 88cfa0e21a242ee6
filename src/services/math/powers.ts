import { createFromPolar } from './angles';
import {
  type Complex,
  createComplex,
  divideComplex,
  getArgument,
  getMagnitude,
  isFiniteComplex,
  isNanComplex,
  isZeroComplex,
  multiplyComplex,
  ONE,
  scaleComplex,
  UNDEFINED,
} from './complex';
import { computeExp, computeLn } from './exponentials';

/** Returns the principal square root. The smaller part comes from a quotient, not a difference. */
export function computeSqrt(z: Complex): Complex {
  const { re, im } = z;
  if (im === 0) return re < 0 ? { re: 0, im: Math.sqrt(-re) } : { re: Math.sqrt(re), im: 0 };
  if (!isFiniteComplex(z)) return createFromPolar(getMagnitude(z), getArgument(z) / 2);

  const larger = Math.sqrt((Math.abs(re) + getMagnitude(z)) / 2);
  if (larger === Infinity) return scaleComplex(computeSqrt(scaleComplex(z, 1 / 4)), 2);
  const smaller = Math.abs(im) / (2 * larger);
  const sign = Math.sign(im);
  return re < 0 ? { re: smaller, im: sign * larger } : { re: larger, im: sign * smaller };
}

/** Returns (jy)ⁿ for an integer n > 0, the form of every power of s. */
function computeImaginaryPower(y: number, exponent: number): Complex {
  const power = exponent === 2 ? y * y : y ** exponent;
  const part = exponent % 4 < 2 ? power : -power;
  return exponent % 2 === 0 ? { re: part, im: 0 } : { re: 0, im: part };
}

/** Uses repeated squaring, which is exact while the parts are integers below 2⁵³. */
export function computeIntegerPower(base: Complex, exponent: number): Complex {
  const { re, im } = base;
  if (re === 0 && exponent > 0) return computeImaginaryPower(im, exponent);
  if (exponent === 0) return isNanComplex(base) ? UNDEFINED : ONE;
  if (exponent < 0) return divideComplex(ONE, computeIntegerPower(base, -exponent));
  if (im === 0) return { re: re ** exponent, im: 0 };
  if (exponent === 1) return base;

  const remainder = exponent % 2;
  const evenPower = computeIntegerPower(multiplyComplex(base, base), (exponent - remainder) / 2);
  return remainder === 0 ? evenPower : multiplyComplex(evenPower, base);
}

/** Returns the principal value of base^exponent, with 0⁰ = 1. */
export function computePower(base: Complex, exponent: Complex): Complex {
  if (exponent.im !== 0) {
    if (!isZeroComplex(base)) return computeExp(multiplyComplex(exponent, computeLn(base)));
    return exponent.re === 0 ? UNDEFINED : createComplex(0 ** exponent.re);
  }
  if (Number.isInteger(exponent.re)) return computeIntegerPower(base, exponent.re);
  if (exponent.re === 0.5) return computeSqrt(base);
  if (base.im === 0 && base.re >= 0) return createComplex(base.re ** exponent.re);
  return createFromPolar(getMagnitude(base) ** exponent.re, getArgument(base) * exponent.re);
}

/** Returns x^(1/degree) for x >= 0, exact when the root is an integer. */
function computeRealRoot(x: number, degree: number): number {
  const estimate = x ** (1 / degree);
  if (Math.round(estimate) ** degree === x) return Math.round(estimate);
  // One Newton step removes the error that rounding 1/degree causes.
  const correction = (estimate * (x / estimate ** degree - 1)) / degree;
  return Number.isFinite(correction) ? estimate + correction : estimate;
}

/** Returns the real root of a negative real for an odd `degree`, and otherwise the principal root. */
export function computeRoot(z: Complex, degree: Complex): Complex {
  if (isZeroComplex(degree)) return UNDEFINED;
  if (degree.im !== 0 || !Number.isInteger(degree.re)) {
    return computePower(z, divideComplex(ONE, degree));
  }
  const magnitude = computeRealRoot(getMagnitude(z), degree.re);
  if (z.im === 0 && z.re < 0 && degree.re % 2 !== 0) return createComplex(-magnitude);
  return createFromPolar(magnitude, getArgument(z) / degree.re);
}
