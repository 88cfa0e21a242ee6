import type { NodePath } from '../../editor/nodes';
import type {
  BinaryNode,
  BinaryOperator,
  CallNode,
  NegateNode,
  NumberNode,
  TemplateNode,
} from '../syntaxTree';

export interface SymbolNode {
  readonly type: 'symbol';
  readonly symbolId: string;
  readonly path: NodePath;
}

export interface PhasorNode {
  readonly type: 'phasor';
  readonly magnitude: ParsedNode;
  readonly angle: ParsedNode;
  readonly path: NodePath;
}

/** A row's structure as typed. `resolveExpression` gives its letters and angles their meaning. */
export type ParsedNode =
  | NumberNode
  | SymbolNode
  | PhasorNode
  | { readonly type: 'degrees'; readonly operand: ParsedNode }
  | NegateNode<ParsedNode>
  | BinaryNode<ParsedNode>
  | CallNode<ParsedNode>
  | TemplateNode<ParsedNode>;

export function joinOperands(
  operator: BinaryOperator,
  left: ParsedNode,
  right: ParsedNode,
): ParsedNode {
  return { type: 'binary', operator, left, right };
}
