import type { FunctionName } from '../editor/functionNames';
import type { NodePath } from '../editor/nodes';
import type { PlotVariable } from '../editor/symbols';
import type { TemplateName } from '../editor/templates';
import { type Complex, createComplex } from '../math/complex';
import { convertToDoubles, type DecimalValue } from '../math/decimal/decimalValue';

export type BinaryOperator = 'add' | 'subtract' | 'multiply' | 'divide' | 'power' | 'parallel';

/** A literal, j, e, π, ∞, a physical constant, a recalled value or a complex variable. */
export interface NumberNode {
  readonly type: 'number';
  readonly value: Complex;
  /** All the digits. Absent where `value` is exact, or the tree is only evaluated in doubles. */
  readonly decimal?: DecimalValue;
}

export interface NegateNode<Child = SyntaxNode> {
  readonly type: 'negate';
  readonly operand: Child;
}

export interface BinaryNode<Child = SyntaxNode> {
  readonly type: 'binary';
  readonly operator: BinaryOperator;
  readonly left: Child;
  readonly right: Child;
}

export interface CallNode<Child = SyntaxNode> {
  readonly type: 'call';
  readonly name: FunctionName;
  readonly args: readonly Child[];
  readonly path: NodePath;
}

/** An integral, a derivative or a sum. It binds `symbolId` in `body`. */
export interface TemplateNode<Child = SyntaxNode> {
  readonly type: 'template';
  readonly name: TemplateName;
  readonly symbolId: string;
  readonly body: Child;
  /** One for each of `TEMPLATES[name].operandNames`. */
  readonly operands: readonly Child[];
  readonly path: NodePath;
}

/** A node of a resolved tree. Every angle is in radians, and a power of e is a call to `exp`. */
export type SyntaxNode =
  | NumberNode
  | { readonly type: 'variable'; readonly name: PlotVariable }
  | { readonly type: 'parameter'; readonly symbolId: string }
  | { readonly type: 'boundVariable'; readonly symbolId: string }
  | NegateNode<SyntaxNode>
  | BinaryNode<SyntaxNode>
  | CallNode<SyntaxNode>
  | TemplateNode<SyntaxNode>;

export type OperationNode = NegateNode | BinaryNode | CallNode;

export type OperationName = BinaryOperator | FunctionName | 'negate';

export function isOperationNode(node: SyntaxNode): node is OperationNode {
  const { type } = node;
  return type === 'binary' || type === 'call' || type === 'negate';
}

export function getOperationName(node: OperationNode): OperationName {
  if (node.type === 'binary') return node.operator;
  return node.type === 'call' ? node.name : node.type;
}

export function createNumberNode(re: number, im = 0): NumberNode {
  return { type: 'number', value: createComplex(re, im) };
}

export function createDecimalNode(decimal: DecimalValue): NumberNode {
  return { type: 'number', value: convertToDoubles(decimal), decimal };
}

export function createBinaryNode(
  operator: BinaryOperator,
  left: SyntaxNode,
  right: SyntaxNode,
): SyntaxNode {
  return { type: 'binary', operator, left, right };
}

export function createCallNode(name: FunctionName, argument: SyntaxNode): SyntaxNode {
  return { type: 'call', name, args: [argument], path: [] };
}
