/** Arithmetic beyond the range of doubles, for sampled values such as the eˣ of eˣ/(1 + eˣ). */
import {
  type Complex,
  divideComplex,
  getLargestPart,
  getMagnitude,
  isInNormalRange,
  isZeroComplex,
  multiplyComplex,
  ONE,
  scaleComplex,
} from './complex';
import { createDecimal } from './decimal/decimal';
import { parseEstimate } from './decimal/decimalEstimate';
import type { DecimalValue } from './decimal/decimalValue';
import { addWithoutRoundoff } from './roundoff';

/** The value mantissa·2^exponent. A mantissa that is zero, infinite or NaN has the exponent 0. */
export interface ScaledComplex {
  readonly mantissa: Complex;
  readonly exponent: number;
}

export interface ExtendedComplex extends Complex {
  /** The true value, present only if `re` and `im` have overflowed or underflowed. */
  readonly scaled?: ScaledComplex;
}

/** A binary exponent that is safely inside the range of doubles. */
export const MAX_DOUBLE_EXPONENT = 1000;

/** Tells whether `z` is zero, infinite or NaN, which no scaling changes. */
export function isSpecialValue(z: Complex): boolean {
  const size = getLargestPart(z);
  return !(size > 0 && size < Infinity);
}

/** Returns z·2^exponent, which is exact. */
export function scaleByPowerOfTwo(z: Complex, exponent: number): Complex {
  if (Math.abs(exponent) <= MAX_DOUBLE_EXPONENT) return scaleComplex(z, 2 ** exponent);
  if (isSpecialValue(z)) return z;
  // 2^exponent can be out of range when the product is not.
  const half = Number.isFinite(exponent) ? Math.trunc(exponent / 2) : 0;
  return scaleComplex(scaleComplex(z, 2 ** half), 2 ** (exponent - half));
}

/** Returns value·2^exponent with a mantissa near 1. */
export function createScaled(value: Complex, exponent = 0): ScaledComplex {
  const shift = Math.round(Math.log2(getLargestPart(value)));
  if (!Number.isFinite(shift)) return { mantissa: value, exponent: 0 };
  return { mantissa: scaleByPowerOfTwo(value, -shift), exponent: exponent + shift };
}

export function parseScaled(text: DecimalValue): ScaledComplex {
  const { value, logMagnitude } = parseEstimate(text);
  const exponent = Number.isFinite(logMagnitude) ? Math.round(logMagnitude * Math.log2(10)) : 0;
  const divisor = createDecimal(2).pow(exponent);
  const mantissa = { re: value.re.div(divisor).toNumber(), im: value.im.div(divisor).toNumber() };
  return { mantissa, exponent };
}

export function convertToScaled(z: ExtendedComplex): ScaledComplex {
  return z.scaled ?? createScaled(z);
}

export function convertFromScaled(scaled: ScaledComplex): ExtendedComplex {
  const z = scaleByPowerOfTwo(scaled.mantissa, scaled.exponent);
  return scaled.exponent === 0 || isInNormalRange(z) ? z : { re: z.re, im: z.im, scaled };
}

export function multiplyScaled(a: ScaledComplex, b: ScaledComplex): ScaledComplex {
  return createScaled(multiplyComplex(a.mantissa, b.mantissa), a.exponent + b.exponent);
}

export function divideScaled(a: ScaledComplex, b: ScaledComplex): ScaledComplex {
  return createScaled(divideComplex(a.mantissa, b.mantissa), a.exponent - b.exponent);
}

export function invertScaled({ mantissa, exponent }: ScaledComplex): ScaledComplex {
  return createScaled(divideComplex(ONE, mantissa), -exponent);
}

export function addScaled(a: ScaledComplex, b: ScaledComplex): ScaledComplex {
  if (a.exponent < b.exponent) return addScaled(b, a);
  if (isZeroComplex(a.mantissa)) return b;
  const shift = a.exponent === b.exponent ? 0 : b.exponent - a.exponent;
  const sum = addWithoutRoundoff(a.mantissa, scaleByPowerOfTwo(b.mantissa, shift));
  return createScaled(sum, a.exponent);
}

export function subtractScaled(a: ScaledComplex, b: ScaledComplex): ScaledComplex {
  return addScaled(a, negateScaled(b));
}

export function negateScaled({ mantissa, exponent }: ScaledComplex): ScaledComplex {
  return { mantissa: scaleComplex(mantissa, -1), exponent };
}

/** `power` is an integer, and positive if `base` is zero. */
export function raiseScaled(base: ScaledComplex, power: number): ScaledComplex {
  if (power === 0) return createScaled(ONE);
  if (power === 1) return base;
  if (power < 0) return invertScaled(raiseScaled(base, -power));
  const evenPower = raiseScaled(multiplyScaled(base, base), Math.floor(power / 2));
  return power % 2 === 0 ? evenPower : multiplyScaled(evenPower, base);
}

export function getLog2Magnitude({ mantissa, exponent }: ScaledComplex): number {
  return Math.log2(getMagnitude(mantissa)) + exponent;
}
