import type { ParameterValues } from '../../expression/evaluation';
import { createBinaryNode, createNumberNode, type SyntaxNode } from '../../expression/syntaxTree';

/** The expression cofactor · parameter^power. */
interface ParameterPower {
  readonly cofactor: SyntaxNode;
  readonly power: number;
}

function multiplyByPower(node: SyntaxNode, symbolId: string, power: number): SyntaxNode {
  if (power === 0) return node;
  const factor = createBinaryNode(
    'power',
    { type: 'parameter', symbolId },
    createNumberNode(power),
  );
  return createBinaryNode('multiply', node, factor);
}

function extractPower(node: SyntaxNode, symbolId: string): ParameterPower {
  if (node.type === 'parameter' && node.symbolId === symbolId) {
    return { cofactor: createNumberNode(1), power: 1 };
  }
  if (node.type === 'negate') {
    const { cofactor, power } = extractPower(node.operand, symbolId);
    return { cofactor: { type: 'negate', operand: cofactor }, power };
  }
  if (node.type !== 'binary') return { cofactor: node, power: 0 };

  const { operator } = node;
  const left = extractPower(node.left, symbolId);
  if (operator === 'power') {
    const exponent = node.right.type === 'number' ? node.right.value : null;
    if (exponent?.im !== 0 || !Number.isInteger(exponent.re)) return { cofactor: node, power: 0 };
    return { cofactor: { ...node, left: left.cofactor }, power: left.power * exponent.re };
  }

  const right = extractPower(node.right, symbolId);
  if (operator === 'multiply' || operator === 'divide') {
    const power = operator === 'multiply' ? left.power + right.power : left.power - right.power;
    return { cofactor: createBinaryNode(operator, left.cofactor, right.cofactor), power };
  }

  // Near 0 the lowest power dominates a sum, and the highest a parallel connection.
  const power = (operator === 'parallel' ? Math.max : Math.min)(left.power, right.power);
  const cofactor = createBinaryNode(
    operator,
    multiplyByPower(left.cofactor, symbolId, left.power - power),
    multiplyByPower(right.cofactor, symbolId, right.power - power),
  );
  return { cofactor, power };
}

/**
 * Cancels the powers of each parameter that is 0, so that 0/0 or ∞/∞ becomes its limit:
 * (1/(sC))/(R + 1/(sC)) turns into (1/s)/(RC + 1/s).
 */
export function cancelZeroParameters(tree: SyntaxNode, values: ParameterValues): SyntaxNode {
  return Object.keys(values)
    .filter((symbolId) => values[symbolId] === 0)
    .reduce((node, symbolId) => {
      const { cofactor, power } = extractPower(node, symbolId);
      return multiplyByPower(cofactor, symbolId, power);
    }, tree);
}
