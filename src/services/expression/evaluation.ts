import type { SyntaxNode } from './syntaxTree';
import type { NodePath } from '../editor/nodes';
import type { DecimalValue } from '../math/decimal/decimalValue';

export type AngleUnit = 'rad' | 'deg';
export type PlotMode = 'time' | 'frequency';

/** Slider values by symbol id. */
export type ParameterValues = Readonly<Record<string, number>>;

/** Selects the budget of an evaluation, and the tolerance of its templates. */
export type EvaluationProfile = 'live' | 'final' | 'plot';

export interface EvaluationOptions {
  readonly parameterValues: ParameterValues;
  readonly profile: EvaluationProfile;
}

export interface ExpressionError {
  /** Shown to the user. */
  readonly message: string;
  /** The node to highlight. */
  readonly path: NodePath;
}

/** Why an expression has no value, other than an indeterminate form such as 0/0. */
export interface EvaluationFailure extends ExpressionError {
  readonly reason: 'complexArgument' | 'noConvergence' | 'outOfRange' | 'overBudget';
}

export type Evaluation =
  | { readonly status: 'empty' }
  /** Unfinished input such as `1+`, reported only after "=". */
  | { readonly status: 'incomplete'; readonly error: ExpressionError }
  | { readonly status: 'error'; readonly error: ExpressionError }
  /** The live budget ran out; the final budget may suffice. */
  | { readonly status: 'overBudget' }
  /** `value` has an infinite part for "∞", and otherwise a NaN part for "undefined". */
  | { readonly status: 'value'; readonly value: DecimalValue }
  | { readonly status: 'plot'; readonly mode: PlotMode; readonly tree: SyntaxNode };
