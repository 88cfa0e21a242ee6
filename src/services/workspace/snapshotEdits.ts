/** The parts of an edit. `commitEdit` records any combination of them as one undo step. */
import difference from 'lodash/difference';

import type { WorkspaceSnapshot } from './workspace';
import { deriveMarks } from '../editor/deriveMarks';
import { isSameRow } from '../editor/isSameRow';
import type { EditorState, Formulas, Row } from '../editor/nodes';
import { getFormulas } from '../expression/resolve/definitions';
import {
  createFormula,
  hasSameFormulas,
  updateVariables,
  type Variable,
} from '../variables/variable';

/** Closes the open formula if `changes` replace it. */
export function assignVariables(
  snapshot: WorkspaceSnapshot,
  changes: readonly Variable[],
): WorkspaceSnapshot {
  const { variables, supersededIds, openFormula } = snapshot;
  const symbolIds = changes.map(({ symbolId }) => symbolId);
  return {
    ...snapshot,
    variables: updateVariables(variables, changes),
    supersededIds: difference(supersededIds, symbolIds),
    openFormula: openFormula && symbolIds.includes(openFormula.symbolId) ? null : openFormula,
  };
}

/** Makes the letters count as never set. Closes the open formula if it is among them. */
export function removeVariables(
  snapshot: WorkspaceSnapshot,
  symbolIds: readonly string[],
): WorkspaceSnapshot {
  const { variables, openFormula } = snapshot;
  const keptVariables = variables.filter(({ symbolId }) => !symbolIds.includes(symbolId));
  return {
    ...snapshot,
    variables: keptVariables.length === variables.length ? variables : keptVariables,
    openFormula: openFormula && symbolIds.includes(openFormula.symbolId) ? null : openFormula,
  };
}

/** Writes to the open formula and its variable, or else to the expression. */
export function setEditorState(
  snapshot: WorkspaceSnapshot,
  { row, cursor }: EditorState,
): WorkspaceSnapshot {
  const { openFormula } = snapshot;
  if (!openFormula) return { ...snapshot, row, cursor };
  if (isSameRow(row, openFormula.row)) {
    return { ...snapshot, openFormula: { ...openFormula, cursor } };
  }
  const { symbolId, previousNumber } = openFormula;
  const variable =
    row.length === 0 && previousNumber ? previousNumber : createFormula(symbolId, row);
  return { ...assignVariables(snapshot, [variable]), openFormula: { ...openFormula, row, cursor } };
}

/** Shows `row` as the expression, with the cursor at its end. */
export function setExpression(snapshot: WorkspaceSnapshot, row: Row): WorkspaceSnapshot {
  return { ...snapshot, row, cursor: [row.length], openFormula: null };
}

function deriveFormulaMarks(variables: readonly Variable[], formulas: Formulas): Variable[] {
  return variables.map((variable) => {
    if (variable.kind === 'number') return variable;
    const { row } = deriveMarks({ row: variable.row, cursor: [0] }, formulas);
    return row === variable.row ? variable : { ...variable, row };
  });
}

/** Derives the marks of each row in `edit` that the changes since `previous` can affect. */
export function deriveAllMarks(
  edit: WorkspaceSnapshot,
  previous: WorkspaceSnapshot,
): WorkspaceSnapshot {
  const { variables, supersededIds, openFormula } = edit;
  const formulas = getFormulas(variables);
  const { row, cursor } = deriveMarks(edit, formulas);
  return {
    row,
    cursor,
    variables: hasSameFormulas(variables, previous.variables)
      ? variables
      : deriveFormulaMarks(variables, formulas),
    supersededIds,
    openFormula: openFormula && { ...openFormula, ...deriveMarks(openFormula, formulas) },
  };
}
