/** Functions whose argument or result lies beyond the range of doubles. */
import {
  addComplex,
  type Complex,
  createComplex,
  divideComplex,
  getArgument,
  getDistance,
  getMagnitude,
  isFiniteComplex,
  negateComplex,
  ONE,
  scaleComplex,
} from './complex';
import { computeExp, computeLn } from './exponentials';
import {
  computeFactorial,
  computeReflectionProduct,
  computeStirlingFactor,
  MIN_STIRLING_ARGUMENT,
} from './factorial';
import { computePower, computeRoot } from './powers';
import { isRoundoff } from './roundoff';
import {
  addScaled,
  convertFromScaled,
  createScaled,
  divideScaled,
  invertScaled,
  isSpecialValue,
  MAX_DOUBLE_EXPONENT,
  multiplyScaled,
  negateScaled,
  type ScaledComplex,
  subtractScaled,
} from './scaledComplex';

/** Returns null if the result cannot be known. */
export type ScaledOperation = (first: ScaledComplex, second: ScaledComplex) => ScaledComplex | null;

/** Up to this binary exponent, about 10^(10⁷), a power keeps 11 digits. Beyond it only its size is known. */
const MAX_ACCURATE_EXPONENT = 2 ** 25;

/** At 2^±500 a function has reached its asymptote, and the square of its argument is in range. */
const ASYMPTOTIC_EXPONENT = 500;

const TWO = createScaled(createComplex(2));

const IMAGINARY_UNIT = createScaled(createComplex(0, 1));

/** A product whose exponent is this many times smaller than an operand's has cancelled it. */
const CANCELLED_EXPONENT_RATIO = 1000;

/** Rejects a product or quotient that cancels an exponent above `MAX_ACCURATE_EXPONENT`. */
export function requirePrecision(combine: typeof multiplyScaled): ScaledOperation {
  return (a, b) => {
    const result = combine(a, b);
    const maxExponent = Math.max(Math.abs(a.exponent), Math.abs(b.exponent));
    if (maxExponent <= MAX_ACCURATE_EXPONENT || isSpecialValue(result.mantissa)) return result;
    return CANCELLED_EXPONENT_RATIO * Math.abs(result.exponent) >= maxExponent ? result : null;
  };
}

/**
 * Returns the positive power whose base-2 logarithm is `log2Power`, by squaring a root of it.
 * `computePartialPower(fraction)` is the power with its exponent multiplied by `fraction`.
 */
function computeBySquaring(
  log2Power: number,
  computePartialPower: (fraction: number) => number,
): ScaledComplex {
  const size = Math.abs(log2Power);
  if (size > MAX_ACCURATE_EXPONENT) return { mantissa: ONE, exponent: log2Power };
  const squaringCount = Math.max(Math.ceil(Math.log2(size / MAX_DOUBLE_EXPONENT)), 0);
  let power = createScaled(createComplex(computePartialPower(2 ** -squaringCount)));
  for (let count = 0; count < squaringCount; count++) power = multiplyScaled(power, power);
  return power;
}

export function computeScaledExp(z: ScaledComplex): ScaledComplex {
  if (isSpecialValue(z.mantissa)) return createScaled(computeExp(z.mantissa));
  const { re, im } = convertFromScaled(z);
  const magnitude = computeBySquaring(re * Math.LOG2E, (fraction) => Math.exp(re * fraction));
  return im === 0 ? magnitude : multiplyScaled(magnitude, createScaled(computeExp({ re: 0, im })));
}

export function computeScaledSinh(z: ScaledComplex): ScaledComplex {
  if (z.exponent < -ASYMPTOTIC_EXPONENT) return z;
  return divideScaled(subtractScaled(computeScaledExp(z), computeScaledExp(negateScaled(z))), TWO);
}

export function computeScaledCosh(z: ScaledComplex): ScaledComplex {
  return divideScaled(addScaled(computeScaledExp(z), computeScaledExp(negateScaled(z))), TWO);
}

export function computeScaledSin(angle: ScaledComplex): ScaledComplex {
  return divideScaled(computeScaledSinh(multiplyScaled(angle, IMAGINARY_UNIT)), IMAGINARY_UNIT);
}

export function computeScaledCos(angle: ScaledComplex): ScaledComplex {
  return computeScaledCosh(multiplyScaled(angle, IMAGINARY_UNIT));
}

export function computeScaledAtan2(y: ScaledComplex, x: ScaledComplex): ScaledComplex {
  const { mantissa } = addScaled(x, multiplyScaled(y, IMAGINARY_UNIT));
  return createScaled(createComplex(getArgument(mantissa)));
}

function computeScaledLn({ mantissa, exponent }: ScaledComplex): ScaledComplex {
  return createScaled(addComplex(computeLn(mantissa), createComplex(exponent * Math.LN2)));
}

export function computeScaledLogBase(z: ScaledComplex, base: ScaledComplex): ScaledComplex | null {
  if (!Number.isFinite(z.exponent + base.exponent)) return null;
  return divideScaled(computeScaledLn(z), computeScaledLn(base));
}

export function createScaledLogarithm(base: number): ScaledOperation {
  const scaledBase = createScaled(createComplex(base));
  return (z) => computeScaledLogBase(z, scaledBase);
}

/** Returns z/|z|. */
function getPhaseFactor({ mantissa }: ScaledComplex): Complex {
  return divideComplex(mantissa, createComplex(getMagnitude(mantissa)));
}

/** Returns |base|^power. */
function raiseMagnitude({ mantissa, exponent }: ScaledComplex, power: number): ScaledComplex {
  const magnitude = getMagnitude(mantissa);
  const mantissaPower = computeBySquaring(
    power * Math.log2(magnitude),
    (fraction) => magnitude ** (power * fraction),
  );
  return createScaled(mantissaPower.mantissa, mantissaPower.exponent + exponent * power);
}

export function computeScaledPower(base: ScaledComplex, exponent: ScaledComplex): ScaledComplex {
  const power = convertFromScaled(exponent);
  if (isSpecialValue(base.mantissa)) {
    return createScaled(computePower(base.mantissa, exponent.mantissa));
  }
  if (power.im !== 0 || !Number.isFinite(power.re)) {
    return computeScaledExp(multiplyScaled(exponent, computeScaledLn(base)));
  }
  const phaseFactor = computePower(getPhaseFactor(base), power);
  return multiplyScaled(createScaled(phaseFactor), raiseMagnitude(base, power.re));
}

export function computeScaledRoot(z: ScaledComplex, degree: ScaledComplex): ScaledComplex {
  const { re, im } = convertFromScaled(degree);
  if (im !== 0) return computeScaledPower(z, invertScaled(degree));
  const phaseFactor = computeRoot(getPhaseFactor(z), createComplex(re));
  return multiplyScaled(createScaled(phaseFactor), raiseMagnitude(z, 1 / re));
}

export function computeScaledFactorial(scaled: ScaledComplex): ScaledComplex {
  const z = convertFromScaled(scaled);
  if (Math.abs(z.re) < MIN_STIRLING_ARGUMENT || !isFiniteComplex(z)) {
    return createScaled(computeFactorial(z));
  }
  const negated = createScaled(negateComplex(z));
  if (z.re < 0) {
    const product = computeReflectionProduct(z);
    if (!isFiniteComplex(product)) return createScaled(computeFactorial(z));
    return divideScaled(createScaled(product), computeScaledFactorial(negated));
  }
  const power = multiplyScaled(computeScaledPower(scaled, scaled), computeScaledExp(negated));
  return multiplyScaled(power, createScaled(computeStirlingFactor(z)));
}

/**
 * Returns f(z) for a `z` that is out of range, if f(z) ~ c·|z|^(n/2) there for an integer n, as
 * holds for abs, √ and atan, and for sin near 0. Returns null for any other f.
 */
export function extrapolatePowerLaw(
  f: (z: Complex) => Complex,
  { mantissa, exponent }: ScaledComplex,
): ScaledComplex | null {
  const sampleExponent = Math.sign(exponent) * ASYMPTOTIC_EXPONENT;
  const value = f(scaleComplex(mantissa, 2 ** sampleExponent));
  const valueAtQuadruple = f(scaleComplex(mantissa, 4 * 2 ** sampleExponent));
  if (getDistance(value, valueAtQuadruple) === 0) return createScaled(value);

  const order = Math.round(Math.log2(getMagnitude(valueAtQuadruple) / getMagnitude(value))) / 2;
  const fitError = getDistance(scaleComplex(value, 4 ** order), valueAtQuadruple);
  if (!isRoundoff(fitError, getMagnitude(valueAtQuadruple))) return null;
  return createScaled(value, order * (exponent - sampleExponent));
}
