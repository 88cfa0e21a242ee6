import type { Row } from '@/src/services/editor/nodes';
import { compileExpression } from '@/src/services/expression/compileExpression';

import { createInput, resolveRow } from './resolveText';

/** Evaluates a complete row with a different value for each parameter and for the plot variable. */
export function evaluateAtSample(row: Row) {
  const parameterValues = Object.fromEntries(
    createInput(row)
      .variables.map(({ symbolId }) => symbolId)
      .sort()
      .map((symbolId, index) => [symbolId, Math.sqrt(index + 2.5)]),
  );
  const options = { profile: 'final', parameterValues } as const;
  return compileExpression(resolveRow(row).tree, options).evaluate(0.37);
}
