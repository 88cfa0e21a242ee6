import type { SolveOutcome, Unknown } from './solution';
import { solveQuantity } from './solveQuantity';
import {
  containsImaginaryNumber,
  roundParameters,
  type ResultPart,
  solveResult,
} from './solveResult';
import { compileExpression } from '../../expression/compileExpression';
import type { ExpressionInput } from '../../expression/evaluateRow';
import type { ParameterValues } from '../../expression/evaluation';
import {
  type ResolvedExpression,
  resolveExpression,
} from '../../expression/resolve/resolveExpression';
import type { SyntaxNode } from '../../expression/syntaxTree';
import { hasImaginaryPart } from '../../math/complex';
import { createExactValue } from '../../math/decimal/decimalValue';
import type { Task } from '../../scheduling/task';

interface NamedQuantity {
  readonly id: string;
  /** Shown to the user. */
  readonly name: string;
  /** Empty for a plain number. */
  readonly unit: string;
}

/** A number on screen that can be given a target. */
export interface Goal extends NamedQuantity {
  readonly solveFor: (target: number) => Task<SolveOutcome>;
}

export type GoalList =
  /** The first goal is the default. */
  | { readonly status: 'available'; readonly goals: readonly Goal[] }
  | { readonly status: 'unavailable'; readonly message: string };

/** Returns the numbers in the tiles of the plot on screen. */
export type TileReader = (
  tree: SyntaxNode,
  parameterValues: ParameterValues,
) => Task<readonly (NamedQuantity & { readonly value: number })[]>;

const PART_NAMES: Readonly<Record<ResultPart, string>> = {
  value: 'Result',
  magnitude: 'Magnitude',
  angle: 'Angle',
  re: 'Real part',
  im: 'Imaginary part',
};

const COMPLEX_PARTS: readonly ResultPart[] = ['magnitude', 'angle', 're', 'im'];

/** Without j a result is complex only by accident, as √(x − 2) is at 1, and so it stays the default. */
function listResultParts(expression: ResolvedExpression): readonly ResultPart[] {
  const options = { parameterValues: roundParameters(expression), profile: 'plot' } as const;
  const isComplex = hasImaginaryPart(compileExpression(expression.tree, options).evaluate(0));
  const hasJ = containsImaginaryNumber(expression.tree);
  if (isComplex && hasJ) return [...COMPLEX_PARTS, 'value'];
  return isComplex || hasJ ? ['value', ...COMPLEX_PARTS] : ['value'];
}

function listResultGoals(expression: ResolvedExpression, unknown: Unknown): Goal[] {
  return listResultParts(expression).map((part) => ({
    id: part,
    name: PART_NAMES[part],
    unit: part === 'angle' ? '°' : '',
    solveFor: (target) => solveResult(expression, unknown, part, target),
  }));
}

function* listTileGoals(
  expression: ResolvedExpression,
  unknown: Unknown,
  readTiles: TileReader,
): Task<Goal[]> {
  const values = roundParameters(expression);
  return (yield* readTiles(expression.tree, values)).map(({ id, name, unit }) => {
    function* computeQuantity(x: number): Task<number> {
      const quantities = yield* readTiles(expression.tree, { ...values, [unknown.symbolId]: x });
      return quantities.find((quantity) => quantity.id === id)?.value ?? NaN;
    }
    return {
      id,
      name,
      unit,
      solveFor: (target) => solveQuantity(computeQuantity, unknown, target),
    };
  });
}

/** Lists what `unknown` can be solved for: the parts of the result, or the numbers in the tiles. */
export function* listGoals(
  { row, variables, angleUnit }: ExpressionInput,
  unknown: Unknown,
  readTiles: TileReader,
): Task<GoalList> {
  // Only a real variable resolves to a parameter, and the unknown may hold a complex root.
  const { symbolId, start } = unknown;
  const definitions = variables.map((variable) =>
    variable.symbolId === symbolId
      ? ({ kind: 'number', symbolId, value: createExactValue(start) } as const)
      : variable,
  );
  const expression = resolveExpression(row, definitions, angleUnit);
  if (expression.status !== 'resolved') {
    const cause = expression.status === 'empty' ? '' : `${expression.error.message}. `;
    return { status: 'unavailable', message: `${cause}Finish the expression, then solve it.` };
  }
  const goals = expression.mode
    ? yield* listTileGoals(expression, unknown, readTiles)
    : listResultGoals(expression, unknown);
  if (goals.length > 0) return { status: 'available', goals };
  const message =
    expression.mode === 'time'
      ? 'A time plot has no number to solve for. To find a time, write x in place of t.'
      : 'This view shows no number to solve for. Choose another view, or move a slider until its tiles appear.';
  return { status: 'unavailable', message };
}
