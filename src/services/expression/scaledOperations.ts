import type { BinaryOperator, OperationNode } from './syntaxTree';
import { findFunction } from './treeQueries';
import {
  addScaled,
  divideScaled,
  invertScaled,
  isSpecialValue,
  multiplyScaled,
  subtractScaled,
} from '../math/scaledComplex';
import {
  computeScaledPower,
  MAX_ACCURATE_EXPONENT,
  type ScaledOperation,
} from '../math/scaledFunctions';

/** A product whose exponent is this many times smaller than an operand's has cancelled it. */
const CANCELLED_EXPONENT_RATIO = 1000;

/** Refuses a product or quotient that would show the digits of an operand that has none. */
function requireDigits(combine: typeof multiplyScaled): ScaledOperation {
  return (a, b) => {
    const result = combine(a, b);
    const maxExponent = Math.max(Math.abs(a.exponent), Math.abs(b.exponent));
    if (maxExponent <= MAX_ACCURATE_EXPONENT || isSpecialValue(result.mantissa)) return result;
    return CANCELLED_EXPONENT_RATIO * Math.abs(result.exponent) >= maxExponent ? result : null;
  };
}

const SCALED_OPERATORS: Readonly<Record<BinaryOperator, ScaledOperation>> = {
  add: addScaled,
  subtract: subtractScaled,
  multiply: requireDigits(multiplyScaled),
  divide: requireDigits(divideScaled),
  power: computeScaledPower,
  parallel: (a, b) => invertScaled(addScaled(invertScaled(a), invertScaled(b))),
};

/** Returns null for an operation that follows a power law beyond the range of doubles. */
export function findScaledOperation(node: OperationNode): ScaledOperation | null {
  if (node.type === 'binary') return SCALED_OPERATORS[node.operator];
  return findFunction(node)?.computeScaled ?? null;
}
