import type { Complex } from '../math/complex';
import type { Difference } from '../math/derivative/differences';
import type { ScaledOperation } from '../math/scaledFunctions';

/** Every trait is optional. Without any, a function is taken to be smooth and analytic. */
export interface FunctionTraits {
  /** True if the function has no meaning for a complex argument. */
  readonly isRealOnly?: boolean;
  /** True if it has no complex derivative, so that applying it to s gives no transfer function. */
  readonly isNonAnalytic?: boolean;
  /** For a piecewise constant function: one step at 0, or steps at multiples of 1/2. */
  readonly steps?: 'single' | 'periodic';
  /** True if its zeros are not those of its argument, so that an integral searches for them. */
  readonly hasOwnZeros?: boolean;
  /** The work of one call in the units of costs.ts, if it is well above that of exp or sin. */
  readonly cost?: number;
  /** Needed unless the function follows a power law beyond the range of doubles. */
  readonly computeScaled?: ScaledOperation;
  /** Keeps the digits of a derivative where the function levels off at a value other than 0. */
  readonly computeDifference?: Difference;
}

interface FunctionDescription extends FunctionTraits {
  /** The name as it is drawn. */
  readonly label: string;
  readonly spokenName: string;
}

export interface UnaryFunction extends FunctionDescription {
  readonly arity: 1;
  readonly compute: (z: Complex) => Complex;
}

/** The arguments are in the order of the text syntax: atan2(y, x), log(x, base), root(x, n). */
interface BinaryFunction extends FunctionDescription {
  readonly arity: 2;
  readonly compute: (first: Complex, second: Complex) => Complex;
}

export type FunctionDefinition = UnaryFunction | BinaryFunction;

export function defineUnary(
  label: string,
  spokenName: string,
  compute: UnaryFunction['compute'],
  traits?: FunctionTraits,
): UnaryFunction {
  return { label, spokenName, arity: 1, compute, ...traits };
}

export function defineBinary(
  label: string,
  spokenName: string,
  compute: BinaryFunction['compute'],
  traits?: FunctionTraits,
): BinaryFunction {
  return { label, spokenName, arity: 2, compute, ...traits };
}
