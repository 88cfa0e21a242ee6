import type { CompiledNode, Evaluator } from './compileContext';
import type { BinaryOperator } from './syntaxTree';
import { computeIntegerPower } from '../math/powers';
import { addReals } from '../math/roundoff';

/** Returns the value of a node that is a finite, non-zero, real constant. */
function findCoefficient({ constant }: CompiledNode): number | null {
  return constant?.im === 0 && constant.re !== 0 && Number.isFinite(constant.re)
    ? constant.re
    : null;
}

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

/**
 * Most operators of a transfer function have one real coefficient, which halves their work.
 * Returns null for an operator that has none.
 */
export function compileCoefficientOperator(
  operator: BinaryOperator,
  left: CompiledNode,
  right: CompiledNode,
): Evaluator | null {
  const isCommutative = operator === 'add' || operator === 'multiply';
  return (
    compileWithCoefficient(operator, left.evaluate, findCoefficient(right)) ??
    compileWithCoefficient(operator, right.evaluate, isCommutative ? findCoefficient(left) : null)
  );
}
