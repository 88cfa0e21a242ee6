import {
  defineOperation,
  type FunctionDefinition,
  type FunctionTraits,
} from './functionDefinition';
import type { FunctionName } from '../editor/functionNames';
import * as errors from '../math/decimal/errorBounds';
import * as decimal from '../math/decimal/functions';
import * as differences from '../math/derivative/differences';
import * as double from '../math/functions';
import { invertScaled } from '../math/scaledComplex';
import * as scaled from '../math/scaledFunctions';

const ROUNDING_TRAITS: FunctionTraits = {
  isRealOnly: true,
  isNonAnalytic: true,
  steps: 'periodic',
};

function createLogarithmTraits(base: number): FunctionTraits {
  return { hasOwnZeros: true, computeScaled: scaled.createScaledLogarithm(base) };
}

export const FUNCTION_TABLE: Readonly<Record<FunctionName, FunctionDefinition>> = {
  sin: {
    label: 'sin',
    spokenName: 'sine',
    ...defineOperation(double.computeSin, decimal.computeSin, errors.boundSin),
    computeScaled: scaled.computeScaledSin,
  },
  cos: {
    label: 'cos',
    spokenName: 'cosine',
    ...defineOperation(double.computeCos, decimal.computeCos, errors.boundSin),
    computeScaled: scaled.computeScaledCos,
    computeDifference: differences.subtractCosines,
  },
  tan: {
    label: 'tan',
    spokenName: 'tangent',
    ...defineOperation(double.computeTan, decimal.computeTan, errors.boundTan),
  },
  sec: {
    label: 'sec',
    spokenName: 'secant',
    ...defineOperation(double.computeSec, decimal.computeSec, errors.boundSec),
    computeScaled: (angle) => invertScaled(scaled.computeScaledCos(angle)),
    computeDifference: differences.subtractSecants,
  },
  csc: {
    label: 'csc',
    spokenName: 'cosecant',
    ...defineOperation(double.computeCsc, decimal.computeCsc, errors.boundSec),
    computeScaled: (angle) => invertScaled(scaled.computeScaledSin(angle)),
  },
  cot: {
    label: 'cot',
    spokenName: 'cotangent',
    ...defineOperation(double.computeCot, decimal.computeCot, errors.boundTan),
  },
  asin: {
    label: 'sin⁻¹',
    spokenName: 'inverse sine',
    ...defineOperation(double.computeAsin, decimal.computeAsin, errors.boundAsin),
    cost: 20,
  },
  acos: {
    label: 'cos⁻¹',
    spokenName: 'inverse cosine',
    ...defineOperation(double.computeAcos, decimal.computeAcos, errors.boundAsin),
    cost: 20,
  },
  atan: {
    label: 'tan⁻¹',
    spokenName: 'inverse tangent',
    ...defineOperation(double.computeAtan, decimal.computeAtan, errors.boundAtan),
    computeDifference: differences.subtractArctangents,
  },
  atan2: {
    label: 'atan2',
    spokenName: 'two-argument arctangent',
    arity: 2,
    ...defineOperation(double.computeAtan2, decimal.computeAtan2, errors.boundAtan2),
    isRealOnly: true,
    isNonAnalytic: true,
    computeScaled: scaled.computeScaledAtan2,
  },
  sinh: {
    label: 'sinh',
    spokenName: 'hyperbolic sine',
    ...defineOperation(double.computeSinh, decimal.computeSinh, errors.boundSinh),
    computeScaled: scaled.computeScaledSinh,
  },
  cosh: {
    label: 'cosh',
    spokenName: 'hyperbolic cosine',
    ...defineOperation(double.computeCosh, decimal.computeCosh, errors.boundSin),
    computeScaled: scaled.computeScaledCosh,
    computeDifference: differences.subtractHyperbolicCosines,
  },
  tanh: {
    label: 'tanh',
    spokenName: 'hyperbolic tangent',
    ...defineOperation(double.computeTanh, decimal.computeTanh, errors.boundTanh),
    computeDifference: differences.subtractHyperbolicTangents,
  },
  asinh: {
    label: 'sinh⁻¹',
    spokenName: 'inverse hyperbolic sine',
    ...defineOperation(double.computeAsinh, decimal.computeAsinh, errors.boundAsinh),
    cost: 20,
  },
  acosh: {
    label: 'cosh⁻¹',
    spokenName: 'inverse hyperbolic cosine',
    ...defineOperation(double.computeAcosh, decimal.computeAcosh, errors.boundAsin),
    cost: 20,
  },
  atanh: {
    label: 'tanh⁻¹',
    spokenName: 'inverse hyperbolic tangent',
    ...defineOperation(double.computeAtanh, decimal.computeAtanh, errors.boundAtanh),
    cost: 20,
  },
  exp: {
    label: 'exp',
    spokenName: 'exponential',
    ...defineOperation(double.computeExp, decimal.computeExp, errors.boundExp),
    computeScaled: scaled.computeScaledExp,
  },
  ln: {
    label: 'ln',
    spokenName: 'natural logarithm',
    ...defineOperation(double.computeLn, decimal.computeLn, errors.boundLn),
    ...createLogarithmTraits(Math.E),
  },
  log10: {
    label: 'log₁₀',
    spokenName: 'logarithm base 10',
    ...defineOperation(double.computeLog10, decimal.computeLog10, errors.boundLog10),
    ...createLogarithmTraits(10),
  },
  log2: {
    label: 'log₂',
    spokenName: 'logarithm base 2',
    ...defineOperation(double.computeLog2, decimal.computeLog2, errors.boundLog2),
    ...createLogarithmTraits(2),
  },
  logBase: {
    label: 'log',
    spokenName: 'logarithm',
    arity: 2,
    ...defineOperation(double.computeLogBase, decimal.computeLogBase, errors.boundLogBase),
    hasOwnZeros: true,
    computeScaled: scaled.computeScaledLogBase,
  },
  sqrt: {
    label: '√',
    spokenName: 'square root',
    ...defineOperation(double.computeSqrt, decimal.computeSqrt, errors.boundSqrt),
  },
  root: {
    label: 'ⁿ√',
    spokenName: 'root',
    arity: 2,
    ...defineOperation(double.computeRoot, decimal.computeRoot, errors.boundRoot),
    cost: 8,
    computeScaled: scaled.computeScaledRoot,
  },
  factorial: {
    label: 'factorial',
    spokenName: 'factorial',
    ...defineOperation(double.computeFactorial, decimal.computeFactorial, errors.boundFactorial),
    cost: 100,
    computeScaled: scaled.computeScaledFactorial,
  },
  abs: {
    label: 'abs',
    spokenName: 'absolute value',
    ...defineOperation(double.computeAbs, decimal.computeAbs, errors.boundMagnitude),
    isNonAnalytic: true,
    computeDifference: differences.subtractMagnitudes,
  },
  arg: {
    label: 'arg',
    spokenName: 'argument',
    ...defineOperation(double.computeArg, decimal.computeArg, errors.boundArg),
    isNonAnalytic: true,
    hasOwnZeros: true,
  },
  re: {
    label: 'Re',
    spokenName: 'real part',
    ...defineOperation(double.getRealPart, decimal.getRealPart, errors.boundPart),
    isNonAnalytic: true,
    hasOwnZeros: true,
  },
  im: {
    label: 'Im',
    spokenName: 'imaginary part',
    ...defineOperation(double.getImaginaryPart, decimal.getImaginaryPart, errors.boundPart),
    isNonAnalytic: true,
    hasOwnZeros: true,
  },
  conj: {
    label: 'conj',
    spokenName: 'conjugate',
    ...defineOperation(double.conjugateComplex, decimal.conjugateComplex, errors.boundSignChange),
    isNonAnalytic: true,
  },
  floor: {
    label: 'floor',
    spokenName: 'floor',
    ...defineOperation(double.computeFloor, decimal.computeFloor, errors.boundInteger),
    ...ROUNDING_TRAITS,
  },
  ceil: {
    label: 'ceil',
    spokenName: 'ceiling',
    ...defineOperation(double.computeCeil, decimal.computeCeil, errors.boundInteger),
    ...ROUNDING_TRAITS,
  },
  round: {
    label: 'round',
    spokenName: 'round',
    ...defineOperation(double.computeRound, decimal.computeRound, errors.boundInteger),
    ...ROUNDING_TRAITS,
  },
  u: {
    label: 'u',
    spokenName: 'unit step',
    ...defineOperation(double.computeUnitStep, decimal.computeUnitStep, errors.boundUnitStep),
    isRealOnly: true,
    isNonAnalytic: true,
    steps: 'single',
  },
};
