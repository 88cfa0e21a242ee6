import type { Complex } from '../math/complex';
import type { DecimalComplex } from '../math/decimal/complex';
import type { ErrorBound } from '../math/decimal/errorBounds';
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

/** One operation in both number types. A unary one ignores its second operand. */
export interface OperationDefinition extends FunctionTraits {
  /** In doubles, for whatever is sampled. */
  readonly compute: (first: Complex, second: Complex) => Complex;
  /** In decimals, for results. */
  readonly computeDecimal: (first: DecimalComplex, second: DecimalComplex) => DecimalComplex;
  readonly boundError: ErrorBound;
}

export interface FunctionDefinition extends OperationDefinition {
  /** The name as it is drawn. */
  readonly label: string;
  readonly spokenName: string;
  /** 1 if absent. Two arguments are in the order of their text: atan2(y, x), log(x, base), root(x, n). */
  readonly arity?: 2;
}

export function defineOperation(
  compute: OperationDefinition['compute'],
  computeDecimal: OperationDefinition['computeDecimal'],
  boundError: ErrorBound,
): OperationDefinition {
  return { compute, computeDecimal, boundError };
}
