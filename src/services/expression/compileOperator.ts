import type { CompiledNode, Evaluator } from './compileContext';
import type { AngleUnit } from './evaluation';
import type { BinaryOperator } from './syntaxTree';
import { combineInParallel, createPhasor } from '../math/circuitOperators';
import { type Complex, divideComplex, isZeroComplex, multiplyComplex, ZERO } from '../math/complex';
import { computeIntegerPower, computePower } from '../math/powers';
import {
  addReals,
  addWithoutResidue,
  snapCancelledSum,
  snapToAxis,
  subtractWithoutResidue,
} from '../math/residue';

type Operation = (left: Complex, right: Complex, angleUnit: AngleUnit) => Complex;

const OPERATIONS: Readonly<Record<BinaryOperator, Operation>> = {
  add: addWithoutResidue,
  subtract: subtractWithoutResidue,
  multiply: multiplyComplex,
  divide: divideComplex,
  power: computePower,
  parallel: combineInParallel,
  phasor: createPhasor,
};

/** Returns the value of a node that is a finite, non-zero, real constant. */
function findCoefficient({ constant }: CompiledNode): number | null {
  return constant?.im === 0 && constant.re !== 0 && Number.isFinite(constant.re)
    ? constant.re
    : null;
}

/** Most operators of a transfer function have one real coefficient, which halves their work. */
function compileWithCoefficient(
  operator: BinaryOperator,
  evaluateOperand: Evaluator,
  coefficient: number | null,
): Evaluator | null {
  if (coefficient === null) return null;
  switch (operator) {
    case 'add':
      return () => {
        const { re, im } = evaluateOperand();
        return { re: re === 0 ? coefficient : addReals(re, coefficient), im };
      };
    case 'subtract':
      return compileWithCoefficient('add', evaluateOperand, -coefficient);
    case 'multiply':
      return () => {
        const { re, im } = evaluateOperand();
        return { re: re * coefficient, im: im * coefficient };
      };
    case 'divide':
      return () => {
        const { re, im } = evaluateOperand();
        return { re: re / coefficient, im: im / coefficient };
      };
    case 'power':
      if (!Number.isInteger(coefficient)) return null;
      return () => computeIntegerPower(evaluateOperand(), coefficient);
    default:
      return null;
  }
}

/** A step that is 0 cancels an overflow, so that u(t - 1)·e^(-1000(t - 1)) is 0 at t = 0. */
function compileGatedProduct(left: CompiledNode, right: CompiledNode): Evaluator {
  return () => {
    const leftValue = left.evaluate();
    const rightValue = right.evaluate();
    const isGatedOff =
      (left.hasSteps && isZeroComplex(leftValue)) || (right.hasSteps && isZeroComplex(rightValue));
    return isGatedOff ? ZERO : multiplyComplex(leftValue, rightValue);
  };
}

/** Removes residue that shows in a result, but is far below a pixel or a tolerance. */
function foldConstants(
  operator: BinaryOperator,
  left: Complex,
  right: Complex,
  angleUnit: AngleUnit,
): Complex {
  const result = OPERATIONS[operator](left, right, angleUnit);
  const isSum = operator === 'add' || operator === 'subtract';
  return isSum ? snapCancelledSum(result, left) : snapToAxis(result, left);
}

export function compileOperator(
  operator: BinaryOperator,
  left: CompiledNode,
  right: CompiledNode,
  angleUnit: AngleUnit,
): Evaluator {
  const { evaluate: evaluateLeft, constant: leftConstant } = left;
  const { evaluate: evaluateRight, constant: rightConstant } = right;
  if (leftConstant && rightConstant) {
    return () => foldConstants(operator, leftConstant, rightConstant, angleUnit);
  }
  if (operator === 'multiply' && (left.hasSteps || right.hasSteps)) {
    return compileGatedProduct(left, right);
  }
  const operation = OPERATIONS[operator];
  const isCommutative = operator === 'add' || operator === 'multiply';
  return (
    compileWithCoefficient(operator, evaluateLeft, findCoefficient(right)) ??
    compileWithCoefficient(operator, evaluateRight, isCommutative ? findCoefficient(left) : null) ??
    (() => operation(evaluateLeft(), evaluateRight(), angleUnit))
  );
}
