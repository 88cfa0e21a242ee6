import type { FunctionName } from '../editor/functionNames';
import type { NodePath } from '../editor/nodes';
import type { PlotVariable } from '../editor/symbols';
import { type Complex, createComplex } from '../math/complex';

export type BinaryOperator =
  'add' | 'subtract' | 'multiply' | 'divide' | 'power' | 'parallel' | 'phasor';

export type SyntaxNode =
  /** A literal, j, e, π, a physical constant or a recalled value. */
  | { readonly type: 'number'; readonly value: Complex }
  | { readonly type: 'variable'; readonly name: PlotVariable }
  | { readonly type: 'parameter'; readonly symbolId: string }
  | { readonly type: 'boundVariable'; readonly symbolId: string }
  | { readonly type: 'negate'; readonly operand: SyntaxNode }
  /** `operand`°. Inside an exponent one degree is π/180 in either angle unit. */
  | { readonly type: 'degrees'; readonly operand: SyntaxNode }
  | {
      readonly type: 'binary';
      readonly operator: BinaryOperator;
      readonly left: SyntaxNode;
      readonly right: SyntaxNode;
    }
  /** A power of e is a call to `exp`. */
  | {
      readonly type: 'call';
      readonly name: FunctionName;
      readonly args: readonly SyntaxNode[];
      readonly path: NodePath;
    }
  | {
      readonly type: 'integral';
      readonly symbolId: string;
      readonly body: SyntaxNode;
      readonly lower: SyntaxNode;
      readonly upper: SyntaxNode;
      readonly path: NodePath;
    }
  | {
      readonly type: 'derivative';
      readonly symbolId: string;
      readonly body: SyntaxNode;
      readonly point: SyntaxNode;
      readonly path: NodePath;
    };

export type CallNode = Extract<SyntaxNode, { type: 'call' }>;
export type BinaryNode = Extract<SyntaxNode, { type: 'binary' }>;

export type CalculusNode = Extract<SyntaxNode, { type: 'integral' | 'derivative' }>;

export type OperationNode = Extract<SyntaxNode, { type: 'negate' | 'degrees' | 'binary' | 'call' }>;

export type OperationName = BinaryOperator | FunctionName | 'negate' | 'degrees';

export function isOperationNode(node: SyntaxNode): node is OperationNode {
  const { type } = node;
  return type === 'binary' || type === 'call' || type === 'negate' || type === 'degrees';
}

export function getOperationName(node: OperationNode): OperationName {
  if (node.type === 'binary') return node.operator;
  return node.type === 'call' ? node.name : node.type;
}

export function createNumberNode(re: number, im = 0): SyntaxNode {
  return { type: 'number', value: createComplex(re, im) };
}

export function createBinaryNode(
  operator: BinaryOperator,
  left: SyntaxNode,
  right: SyntaxNode,
): SyntaxNode {
  return { type: 'binary', operator, left, right };
}
