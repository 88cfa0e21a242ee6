import { type Definition, getFormulas } from './definitions';
import { type ResolveState, resolveTree } from './resolveTree';
import type { Row } from '../../editor/nodes';
import type { DecimalValue } from '../../math/decimal/decimalValue';
import type { AngleUnit, ExpressionError, PlotMode } from '../evaluation';
import { ParseFailure } from '../parser/parseFailure';
import { parseRow } from '../parser/parseRow';
import type { SyntaxNode } from '../syntaxTree';

export interface ResolvedExpression {
  readonly status: 'resolved';
  readonly tree: SyntaxNode;
  /** The value of each parameter node in `tree`, by symbol id. */
  readonly parameters: Readonly<Record<string, DecimalValue>>;
  /** Null when `tree` has no plot variable. */
  readonly mode: PlotMode | null;
  /** Whether the other angle unit could give another value. */
  readonly dependsOnAngleUnit: boolean;
}

type Resolution =
  | ResolvedExpression
  | { readonly status: 'empty' }
  /** Unfinished input such as `1+`, reported only after "=". */
  | { readonly status: 'incomplete'; readonly error: ExpressionError }
  | { readonly status: 'error'; readonly error: ExpressionError };

/**
 * The only route from a row to a tree that can be evaluated. It substitutes the formulas among
 * `variables`, and rewrites °, ∠ and `angleUnit` so that every angle is in radians.
 */
export function resolveExpression(
  row: Row,
  variables: readonly Definition[],
  angleUnit: AngleUnit,
): Resolution {
  if (row.length === 0) return { status: 'empty' };
  const state: ResolveState = {
    variables,
    angleUnit,
    parameters: {},
    mode: null,
    dependsOnAngleUnit: false,
    nodeCount: 0,
    depth: 0,
  };
  try {
    const tree = resolveTree(parseRow(row, getFormulas(variables)), state);
    const { parameters, mode, dependsOnAngleUnit } = state;
    return { status: 'resolved', tree, parameters, mode, dependsOnAngleUnit };
  } catch (failure) {
    if (!(failure instanceof ParseFailure)) throw failure;
    return { status: failure.status, error: { message: failure.message, path: failure.path } };
  }
}
