import type { AngleUnit } from './evaluation';
import type { OperationName } from './syntaxTree';
import { convertFromRadians, convertToRadians } from '../math/angles';
import { createPhasor } from '../math/circuitOperators';
import { createComplex, getArgument, ONE } from '../math/complex';
import {
  addScaled,
  convertFromScaled,
  createScaled,
  divideScaled,
  invertScaled,
  isSpecialValue,
  multiplyScaled,
  type ScaledComplex,
  subtractScaled,
} from '../math/scaledComplex';
import {
  computeScaledCosh,
  computeScaledExp,
  computeScaledFactorial,
  computeScaledLn,
  computeScaledPower,
  computeScaledRoot,
  computeScaledSinh,
  MAX_ACCURATE_EXPONENT,
} from '../math/scaledFunctions';

/** Returns null if the result cannot be known. */
type ScaledOperation = (
  first: ScaledComplex,
  second: ScaledComplex,
  unit: AngleUnit,
) => ScaledComplex | null;

/** A product whose exponent is this many times smaller than an operand's has cancelled it. */
const CANCELLED_EXPONENT_RATIO = 1000;

const IMAGINARY_UNIT = createScaled(createComplex(0, 1));

/** Refuses a product or quotient that would show the digits of an operand that has none. */
function requireDigits(combine: typeof multiplyScaled): ScaledOperation {
  return (a, b) => {
    const result = combine(a, b);
    const maxExponent = Math.max(Math.abs(a.exponent), Math.abs(b.exponent));
    if (maxExponent <= MAX_ACCURATE_EXPONENT || isSpecialValue(result.mantissa)) return result;
    return CANCELLED_EXPONENT_RATIO * Math.abs(result.exponent) >= maxExponent ? result : null;
  };
}

function computeLogarithm(z: ScaledComplex, base: ScaledComplex): ScaledComplex | null {
  if (!Number.isFinite(z.exponent + base.exponent)) return null;
  return divideScaled(computeScaledLn(z), computeScaledLn(base));
}

function createLogarithm(base: number): ScaledOperation {
  const scaledBase = createScaled(createComplex(base));
  return (z) => computeLogarithm(z, scaledBase);
}

/** Returns j·angle in radians, which turns a circular function into a hyperbolic one. */
function rotateAngle(angle: ScaledComplex, unit: AngleUnit): ScaledComplex {
  return multiplyScaled(angle, createScaled(createComplex(0, convertToRadians(1, unit))));
}

function computeScaledSin(angle: ScaledComplex, unit: AngleUnit): ScaledComplex {
  return divideScaled(computeScaledSinh(rotateAngle(angle, unit)), IMAGINARY_UNIT);
}

function computeScaledCos(angle: ScaledComplex, unit: AngleUnit): ScaledComplex {
  return computeScaledCosh(rotateAngle(angle, unit));
}

function computeScaledAtan2(y: ScaledComplex, x: ScaledComplex, unit: AngleUnit): ScaledComplex {
  const { mantissa } = addScaled(x, multiplyScaled(y, IMAGINARY_UNIT));
  return createScaled(convertFromRadians(createComplex(getArgument(mantissa)), unit));
}

/** Every binary operation, and each function that is no power law beyond the range of doubles. */
export const SCALED_OPERATIONS: Partial<Record<OperationName, ScaledOperation>> = {
  add: addScaled,
  subtract: subtractScaled,
  multiply: requireDigits(multiplyScaled),
  divide: requireDigits(divideScaled),
  power: computeScaledPower,
  parallel: (a, b) => invertScaled(addScaled(invertScaled(a), invertScaled(b))),
  phasor: (magnitude, angle, unit) =>
    multiplyScaled(magnitude, createScaled(createPhasor(ONE, convertFromScaled(angle), unit))),
  atan2: computeScaledAtan2,
  root: computeScaledRoot,
  logBase: computeLogarithm,
  ln: createLogarithm(Math.E),
  log10: createLogarithm(10),
  log2: createLogarithm(2),
  exp: computeScaledExp,
  sinh: computeScaledSinh,
  cosh: computeScaledCosh,
  sin: (angle, _second, unit) => computeScaledSin(angle, unit),
  cos: (angle, _second, unit) => computeScaledCos(angle, unit),
  csc: (angle, _second, unit) => invertScaled(computeScaledSin(angle, unit)),
  sec: (angle, _second, unit) => invertScaled(computeScaledCos(angle, unit)),
  factorial: computeScaledFactorial,
};
