import {
  type Complex,
  createComplex,
  divideComplex,
  getMagnitude,
  multiplyComplex,
  ONE,
  scaleComplex,
} from '../math/complex';

/** mantissa · 2^exponent. The gain of (1e4·s + 1)^100 is beyond the range of a double. */
export interface ScaledComplex {
  readonly mantissa: Complex;
  readonly exponent: number;
}

/** Returns value · 2^exponent, which is exact. */
export function shiftComplex(value: Complex, exponent: number): Complex {
  return scaleComplex(value, 2 ** exponent);
}

export function createScaledComplex(value: Complex, exponent = 0): ScaledComplex {
  const magnitude = getMagnitude(value);
  if (magnitude === 0) return { mantissa: value, exponent: 0 };
  const shift = Math.floor(Math.log2(magnitude));
  const scale = 2 ** shift;
  return { mantissa: { re: value.re / scale, im: value.im / scale }, exponent: exponent + shift };
}

export function multiplyScaled(left: ScaledComplex, right: ScaledComplex): ScaledComplex {
  const mantissa = multiplyComplex(left.mantissa, right.mantissa);
  return createScaledComplex(mantissa, left.exponent + right.exponent);
}

/** `power` is an integer, and positive if `base` is zero. */
export function raiseScaled(base: ScaledComplex, power: number): ScaledComplex {
  if (power === 0) return createScaledComplex(ONE);
  if (power === 1) return base;
  if (power < 0) {
    const { mantissa, exponent } = raiseScaled(base, -power);
    return createScaledComplex(divideComplex(ONE, mantissa), -exponent);
  }
  const evenPower = raiseScaled(multiplyScaled(base, base), Math.floor(power / 2));
  return power % 2 === 0 ? evenPower : multiplyScaled(evenPower, base);
}

export function getLog2Magnitude({ mantissa, exponent }: ScaledComplex): number {
  return Math.log2(getMagnitude(mantissa)) + exponent;
}

/** Returns e^logarithm. */
export function createScaledExponential({ re, im }: Complex): ScaledComplex {
  const exponent = Math.floor(re / Math.LN2);
  const magnitude = Math.exp(re - exponent * Math.LN2);
  return { mantissa: createComplex(magnitude * Math.cos(im), magnitude * Math.sin(im)), exponent };
}
