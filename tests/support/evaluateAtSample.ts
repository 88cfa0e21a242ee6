import type { Row } from '@/src/services/editor/nodes';
import { compileExpression } from '@/src/services/expression/compileExpression';
import { listParameters } from '@/src/services/expression/listParameters';
import { parseRow } from '@/src/services/expression/parser/parseRow';

/** Evaluates a complete row with a different value for each parameter and for the plot variable. */
export function evaluateAtSample(row: Row) {
  const parameterValues = Object.fromEntries(
    listParameters(row)
      .sort()
      .map((symbolId, index) => [symbolId, Math.sqrt(index + 2.5)]),
  );
  const options = { angleUnit: 'rad', profile: 'final', parameterValues } as const;
  return compileExpression(parseRow(row).tree, options).evaluate(0.37);
}
