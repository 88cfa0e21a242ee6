import type { AngleUnit } from '../math/angles';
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

export type FunctionName =
  | 'sin'
  | 'cos'
  | 'tan'
  | 'sec'
  | 'csc'
  | 'cot'
  | 'asin'
  | 'acos'
  | 'atan'
  | 'atan2'
  | 'sinh'
  | 'cosh'
  | 'tanh'
  | 'asinh'
  | 'acosh'
  | 'atanh'
  | 'exp'
  | 'ln'
  | 'log10'
  | 'log2'
  | 'logBase'
  | 'sqrt'
  | 'root'
  | 'factorial'
  | 'abs'
  | 'arg'
  | 're'
  | 'im'
  | 'conj'
  | 'floor'
  | 'ceil'
  | 'round'
  | 'u';

interface FunctionTraits {
  /** Which of the two is an angle in the current angle unit. */
  readonly angleRole?: 'argument' | 'result';
  /** True if the function has no meaning for a complex argument. */
  readonly isRealOnly?: boolean;
  readonly isPiecewiseConstant?: boolean;
}

interface FunctionDescription extends FunctionTraits {
  /** The name as it is drawn. */
  readonly label: string;
  readonly spokenName: string;
}

interface UnaryFunction extends FunctionDescription {
  readonly arity: 1;
  readonly compute: (z: Complex, angleUnit: AngleUnit) => Complex;
}

/** The arguments are in the order of the text syntax: atan2(y, x), log(x, base), root(x, n). */
interface BinaryFunction extends FunctionDescription {
  readonly arity: 2;
  readonly compute: (first: Complex, second: Complex) => Complex;
}

function defineUnary(
  label: string,
  spokenName: string,
  compute: UnaryFunction['compute'],
  traits?: FunctionTraits,
): UnaryFunction {
  return { label, spokenName, arity: 1, compute, ...traits };
}

function defineBinary(
  label: string,
  spokenName: string,
  compute: BinaryFunction['compute'],
  traits?: FunctionTraits,
): BinaryFunction {
  return { label, spokenName, arity: 2, compute, ...traits };
}

function wrapRealResult(getResult: (z: Complex) => number): UnaryFunction['compute'] {
  return (z) => (isNanComplex(z) ? UNDEFINED : createComplex(getResult(z)));
}

function computeAtan2(y: Complex, x: Complex): Complex {
  return createComplex(getArgument({ re: x.re, im: y.re }));
}

const getRealPart = wrapRealResult((z) => z.re);
const getImaginaryPart = wrapRealResult((z) => z.im);

const TAKES_ANGLE: FunctionTraits = { angleRole: 'argument' };
const RETURNS_ANGLE: FunctionTraits = { angleRole: 'result' };
const STEP_FUNCTION: FunctionTraits = { isRealOnly: true, isPiecewiseConstant: true };

export const FUNCTION_TABLE: Readonly<Record<FunctionName, UnaryFunction | BinaryFunction>> = {
  sin: defineUnary('sin', 'sine', computeSin, TAKES_ANGLE),
  cos: defineUnary('cos', 'cosine', computeCos, TAKES_ANGLE),
  tan: defineUnary('tan', 'tangent', computeTan, TAKES_ANGLE),
  sec: defineUnary('sec', 'secant', computeSec, TAKES_ANGLE),
  csc: defineUnary('csc', 'cosecant', computeCsc, TAKES_ANGLE),
  cot: defineUnary('cot', 'cotangent', computeCot, TAKES_ANGLE),
  asin: defineUnary('sin⁻¹', 'inverse sine', computeAsin, RETURNS_ANGLE),
  acos: defineUnary('cos⁻¹', 'inverse cosine', computeAcos, RETURNS_ANGLE),
  atan: defineUnary('tan⁻¹', 'inverse tangent', computeAtan, RETURNS_ANGLE),
  atan2: defineBinary('atan2', 'two-argument arctangent', computeAtan2, {
    ...RETURNS_ANGLE,
    isRealOnly: true,
  }),
  sinh: defineUnary('sinh', 'hyperbolic sine', computeSinh),
  cosh: defineUnary('cosh', 'hyperbolic cosine', computeCosh),
  tanh: defineUnary('tanh', 'hyperbolic tangent', computeTanh),
  asinh: defineUnary('sinh⁻¹', 'inverse hyperbolic sine', computeAsinh),
  acosh: defineUnary('cosh⁻¹', 'inverse hyperbolic cosine', computeAcosh),
  atanh: defineUnary('tanh⁻¹', 'inverse hyperbolic tangent', computeAtanh),
  exp: defineUnary('exp', 'exponential', computeExp),
  ln: defineUnary('ln', 'natural logarithm', computeLn),
  log10: defineUnary('log₁₀', 'logarithm base 10', computeLog10),
  log2: defineUnary('log₂', 'logarithm base 2', computeLog2),
  logBase: defineBinary('log', 'logarithm', computeLogBase),
  sqrt: defineUnary('√', 'square root', computeSqrt),
  root: defineBinary('ⁿ√', 'root', computeRoot),
  factorial: defineUnary('factorial', 'factorial', computeFactorial),
  abs: defineUnary('abs', 'absolute value', wrapRealResult(getMagnitude)),
  arg: defineUnary('arg', 'argument', wrapRealResult(getArgument), RETURNS_ANGLE),
  re: defineUnary('Re', 'real part', getRealPart),
  im: defineUnary('Im', 'imaginary part', getImaginaryPart),
  conj: defineUnary('conj', 'conjugate', conjugateComplex),
  floor: defineUnary('floor', 'floor', computeFloor, STEP_FUNCTION),
  ceil: defineUnary('ceil', 'ceiling', computeCeil, STEP_FUNCTION),
  round: defineUnary('round', 'round', computeRound, STEP_FUNCTION),
  u: defineUnary('u', 'unit step', computeUnitStep, STEP_FUNCTION),
};

export const FUNCTION_NAMES = Object.keys(FUNCTION_TABLE) as readonly FunctionName[];
