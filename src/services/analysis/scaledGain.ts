/** The gain of (1e4·s + 1)^100 is beyond the range of a double, so gains carry their own exponent. */
import { type Complex, getMagnitude, ONE, scaleComplex } from '../math/complex';
import {
  createScaled,
  invertScaled,
  multiplyScaled,
  type ScaledComplex,
} from '../math/scaledComplex';

/** Returns value · 2^exponent, which is exact. */
export function shiftComplex(value: Complex, exponent: number): Complex {
  return scaleComplex(value, 2 ** exponent);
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
