import { type CompileContext, type Operation, recordFailure } from './compileContext';
import { getExtendedRangeCost } from './costs';
import { RANGE_FAILURE } from './failures';
import { getOperation } from './operatorTable';
import type { OperationNode } from './syntaxTree';
import { isCircularFunction } from './treeQueries';
import { isInNormalRange, isNanComplex } from '../math/complex';
import {
  convertFromScaled,
  convertToScaled,
  type ExtendedComplex,
  isSpecialValue,
} from '../math/scaledComplex';
import { extrapolatePowerLaw } from '../math/scaledFunctions';

/** Tells whether `result`, which was computed in doubles, may be an overflow or an underflow. */
function mayBeOutOfRange(
  node: OperationNode,
  first: ExtendedComplex,
  second: ExtendedComplex,
  result: ExtendedComplex,
): boolean {
  if (isNanComplex(first) || isNanComplex(second)) return false;
  if (first.scaled || second.scaled) return true;
  // The zero or infinity of 0·x, x/0, floor(0.5) or sin(π) is exact.
  const isExact =
    isSpecialValue(first) ||
    isSpecialValue(second) ||
    !getOperation(node).computeScaled ||
    (isCircularFunction(node) && first.im === 0);
  return !isExact && !isInNormalRange(result);
}

function repeatInExtendedRange(
  node: OperationNode,
  operation: Operation,
  [first, second]: readonly ExtendedComplex[],
  { state }: CompileContext,
): ExtendedComplex {
  state.remainingBudget -= getExtendedRangeCost(node);
  const scaledOperation = getOperation(node).computeScaled;
  const scaled = scaledOperation
    ? scaledOperation(convertToScaled(first), convertToScaled(second))
    : extrapolatePowerLaw((z) => operation(z, z), convertToScaled(first));
  // This NaN is no indeterminate form, but the unknown phase of sin(171!) or (-1)^171!.
  const isUnknown = !scaled || (isNanComplex(scaled.mantissa) && second.scaled !== undefined);
  return isUnknown ? recordFailure(state, RANGE_FAILURE) : convertFromScaled(scaled);
}

/** Returns the `operation` of `node` for operands and results beyond the range of doubles too. */
export function extendRange(
  node: OperationNode,
  operation: Operation,
  context: CompileContext,
): Operation {
  return (first, second) => {
    const result = operation(first, second);
    // The usual case is decided without a call, which would cost as much as the operation.
    const norm = result.re * result.re + result.im * result.im;
    if (norm > 0 && norm < Infinity && !first.scaled && !second.scaled) return result;
    return mayBeOutOfRange(node, first, second, result)
      ? repeatInExtendedRange(node, operation, [first, second], context)
      : result;
  };
}
