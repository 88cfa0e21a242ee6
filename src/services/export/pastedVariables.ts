import isMatch from 'lodash/isMatch';

import { listFreeSymbols } from '../editor/freeSymbols';
import type { Row } from '../editor/nodes';
import { getFormulas } from '../expression/resolve/definitions';
import { formatExpressionText } from '../text/formatExpressionText';
import type { Assignment } from '../text/script/buildScript';
import type { WrittenRange } from '../text/script/splitStatements';
import type { Destination } from '../text/textScope';
import { assignRow } from '../variables/numberRows';
import { getVariable, type NumberVariable, type Variable } from '../variables/variable';
import { getEditorState, type Workspace } from '../workspace/workspace';

export function getDestination(workspace: Workspace): Destination {
  const formulas = getFormulas(workspace.variables);
  const usedIds = listFreeSymbols(getEditorState(workspace).row, formulas);
  return { formulaIds: [...formulas.keys()], usedIds };
}

/** A written range counts as typed, unless the slider has it already or would get it anyway. */
function applyRange(pasted: NumberVariable, range: WrittenRange, current: Variable): Variable {
  const value = Number(pasted.value.re);
  if (isMatch(pasted, range) || value < range.min || value > range.max) return pasted;
  return current.kind === 'number' && isMatch(current, range)
    ? { ...current, value: pasted.value }
    : { ...pasted, ...range, isRangeTyped: true };
}

function createVariable(
  { symbolId, row, range }: Assignment,
  variables: readonly Variable[],
): Variable {
  const current = getVariable(variables, symbolId);
  // A formula that comes back from Copy may be typeset differently, and replaces nothing.
  const formatRow = (nodes: Row): string => formatExpressionText(nodes, getFormulas(variables));
  if (current.kind === 'formula' && formatRow(current.row) === formatRow(row)) return current;
  const pasted = assignRow(current, row);
  return pasted.kind === 'number' && range ? applyRange(pasted, range, current) : pasted;
}

/** A plain number becomes a slider and anything else a formula, in a workspace with `variables`. */
export function createPastedVariables(
  assignments: readonly Assignment[],
  variables: readonly Variable[],
): Variable[] {
  return assignments.map((assignment) => createVariable(assignment, variables));
}
