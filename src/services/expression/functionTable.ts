import {
  defineBinary,
  defineUnary,
  type FunctionDefinition,
  type FunctionTraits,
  type UnaryFunction,
} from './functionDefinition';
import type { FunctionName } from '../editor/functionNames';
import {
  type Complex,
  conjugateComplex,
  createComplex,
  getArgument,
  getMagnitude,
  isNanComplex,
  UNDEFINED,
} from '../math/complex';
import {
  subtractArctangents,
  subtractCosines,
  subtractHyperbolicCosines,
  subtractHyperbolicTangents,
  subtractMagnitudes,
  subtractSecants,
} from '../math/derivative/differences';
import {
  computeExp,
  computeLn,
  computeLog10,
  computeLog2,
  computeLogBase,
} from '../math/exponentials';
import { computeFactorial } from '../math/factorial';
import {
  computeAcos,
  computeAcosh,
  computeAsin,
  computeAsinh,
  computeAtan,
  computeAtanh,
} from '../math/inverseTrigonometry';
import { computeRoot, computeSqrt } from '../math/powers';
import { invertScaled } from '../math/scaledComplex';
import {
  computeScaledAtan2,
  computeScaledCos,
  computeScaledCosh,
  computeScaledExp,
  computeScaledFactorial,
  computeScaledLogBase,
  computeScaledRoot,
  computeScaledSin,
  computeScaledSinh,
  createScaledLogarithm,
} from '../math/scaledFunctions';
import { computeCeil, computeFloor, computeRound, computeUnitStep } from '../math/stepFunctions';
import {
  computeCos,
  computeCosh,
  computeCot,
  computeCsc,
  computeSec,
  computeSin,
  computeSinh,
  computeTan,
  computeTanh,
} from '../math/trigonometry';

function wrapRealResult(getResult: (z: Complex) => number): UnaryFunction['compute'] {
  return (z) => (isNanComplex(z) ? UNDEFINED : createComplex(getResult(z)));
}

function computeAtan2(y: Complex, x: Complex): Complex {
  return createComplex(getArgument({ re: x.re, im: y.re }));
}

const getRealPart = wrapRealResult((z) => z.re);
const getImaginaryPart = wrapRealResult((z) => z.im);

const ROUNDING_TRAITS: FunctionTraits = {
  isRealOnly: true,
  isNonAnalytic: true,
  steps: 'periodic',
};

function createLogarithmTraits(base: number): FunctionTraits {
  return { hasOwnZeros: true, computeScaled: createScaledLogarithm(base) };
}

export const FUNCTION_TABLE: Readonly<Record<FunctionName, FunctionDefinition>> = {
  sin: defineUnary('sin', 'sine', computeSin, {
    computeScaled: computeScaledSin,
  }),
  cos: defineUnary('cos', 'cosine', computeCos, {
    computeScaled: computeScaledCos,
    computeDifference: subtractCosines,
  }),
  tan: defineUnary('tan', 'tangent', computeTan),
  sec: defineUnary('sec', 'secant', computeSec, {
    computeScaled: (angle) => invertScaled(computeScaledCos(angle)),
    computeDifference: subtractSecants,
  }),
  csc: defineUnary('csc', 'cosecant', computeCsc, {
    computeScaled: (angle) => invertScaled(computeScaledSin(angle)),
  }),
  cot: defineUnary('cot', 'cotangent', computeCot),
  asin: defineUnary('sin⁻¹', 'inverse sine', computeAsin, { cost: 20 }),
  acos: defineUnary('cos⁻¹', 'inverse cosine', computeAcos, { cost: 20 }),
  atan: defineUnary('tan⁻¹', 'inverse tangent', computeAtan, {
    computeDifference: subtractArctangents,
  }),
  atan2: defineBinary('atan2', 'two-argument arctangent', computeAtan2, {
    isRealOnly: true,
    isNonAnalytic: true,
    computeScaled: computeScaledAtan2,
  }),
  sinh: defineUnary('sinh', 'hyperbolic sine', computeSinh, { computeScaled: computeScaledSinh }),
  cosh: defineUnary('cosh', 'hyperbolic cosine', computeCosh, {
    computeScaled: computeScaledCosh,
    computeDifference: subtractHyperbolicCosines,
  }),
  tanh: defineUnary('tanh', 'hyperbolic tangent', computeTanh, {
    computeDifference: subtractHyperbolicTangents,
  }),
  asinh: defineUnary('sinh⁻¹', 'inverse hyperbolic sine', computeAsinh, { cost: 20 }),
  acosh: defineUnary('cosh⁻¹', 'inverse hyperbolic cosine', computeAcosh, { cost: 20 }),
  atanh: defineUnary('tanh⁻¹', 'inverse hyperbolic tangent', computeAtanh, { cost: 20 }),
  exp: defineUnary('exp', 'exponential', computeExp, { computeScaled: computeScaledExp }),
  ln: defineUnary('ln', 'natural logarithm', computeLn, createLogarithmTraits(Math.E)),
  log10: defineUnary('log₁₀', 'logarithm base 10', computeLog10, createLogarithmTraits(10)),
  log2: defineUnary('log₂', 'logarithm base 2', computeLog2, createLogarithmTraits(2)),
  logBase: defineBinary('log', 'logarithm', computeLogBase, {
    hasOwnZeros: true,
    computeScaled: computeScaledLogBase,
  }),
  sqrt: defineUnary('√', 'square root', computeSqrt),
  root: defineBinary('ⁿ√', 'root', computeRoot, { cost: 8, computeScaled: computeScaledRoot }),
  factorial: defineUnary('factorial', 'factorial', computeFactorial, {
    cost: 100,
    computeScaled: computeScaledFactorial,
  }),
  abs: defineUnary('abs', 'absolute value', wrapRealResult(getMagnitude), {
    isNonAnalytic: true,
    computeDifference: subtractMagnitudes,
  }),
  arg: defineUnary('arg', 'argument', wrapRealResult(getArgument), {
    isNonAnalytic: true,
    hasOwnZeros: true,
  }),
  re: defineUnary('Re', 'real part', getRealPart, { isNonAnalytic: true, hasOwnZeros: true }),
  im: defineUnary('Im', 'imaginary part', getImaginaryPart, {
    isNonAnalytic: true,
    hasOwnZeros: true,
  }),
  conj: defineUnary('conj', 'conjugate', conjugateComplex, { isNonAnalytic: true }),
  floor: defineUnary('floor', 'floor', computeFloor, ROUNDING_TRAITS),
  ceil: defineUnary('ceil', 'ceiling', computeCeil, ROUNDING_TRAITS),
  round: defineUnary('round', 'round', computeRound, ROUNDING_TRAITS),
  u: defineUnary('u', 'unit step', computeUnitStep, {
    isRealOnly: true,
    isNonAnalytic: true,
    steps: 'single',
  }),
};
