import { assignVariables, setEditorState, setExpression } from './snapshotEdits';
import { adoptStoredNumbers } from './storedNumbers';
import { getEditorState, type Workspace, type WorkspaceSnapshot } from './workspace';
import { commitEdit, markResultFinal } from './workspaceEdits';
import { applyKey } from '../editor/applyKey';
import { ARROW_KEYS, type KeyId, PREFIX_KEYS } from '../editor/keys';
import { findLimitError } from '../editor/limits';
import { OPERATORS, type Row } from '../editor/nodes';
import { insertRow } from '../editor/rowInsertion';
import { createDigit, createOperator } from '../editor/tokens';
import type { AngleUnit } from '../expression/evaluation';
import type { DecimalValue } from '../math/decimal/decimalValue';
import { runToCompletion } from '../scheduling/task';
import { isPlainNumber } from '../text/rows/rowBuilders';
import { computeLiveValue } from '../variables/liveValue';
import type { StoredNumber, Variable } from '../variables/variable';
import { findVariableLimitError } from '../variables/variableLimits';

export type WorkspaceKeyId = KeyId | 'Ans';

export type InputResult =
  | { readonly status: 'applied'; readonly workspace: Workspace }
  | { readonly status: 'refused'; readonly message: string };

/** After "=", these keys continue from the result. */
const LEFT_OPERAND_KEYS: readonly KeyId[] = [...OPERATORS, 'a/b', 'x²', 'xʸ', 'x⁻¹', 'n!', '°'];

/** After "=", these keys edit the submitted expression at its cursor. */
const EDITING_KEYS: readonly KeyId[] = [...ARROW_KEYS, '⌫', 'xₙ'];

function createAnsRow(value: DecimalValue): Row {
  return [{ type: 'recalled', label: 'Ans', value }];
}

/** Returns the finite value of the expression, if it is known without a long calculation. */
export function findShownValue(workspace: Workspace, angleUnit: AngleUnit): DecimalValue | null {
  const { row, variables, ans, ansAngleUnit } = workspace;
  return ansAngleUnit === angleUnit
    ? ans
    : runToCompletion(computeLiveValue(row, variables, angleUnit));
}

/** Makes Ans the final result on screen, which a change of angle unit may have replaced. */
export function refreshAns(workspace: Workspace, angleUnit: AngleUnit): Workspace {
  if (!workspace.isFinal) return workspace;
  return markResultFinal(workspace, findShownValue(workspace, angleUnit), angleUnit);
}

/** Returns the row that stands for a final result. A lone letter stays, so that it remains live. */
function getResultRow({ row, ans, ansAngleUnit }: Workspace): Row {
  const isLoneLetter = row.length === 1 && row[0].type === 'symbol';
  return ans && ansAngleUnit && !isLoneLetter ? createAnsRow(ans) : row;
}

/** A prefix must follow digits, so any result other than a typed number gets the factor 1k. */
function getRowToPrefix(workspace: Workspace): Row {
  const { row, ansAngleUnit } = workspace;
  const acceptsPrefix = isPlainNumber(row) && row.every(({ type }) => type !== 'prefix');
  if (acceptsPrefix || !ansAngleUnit) return row;
  return [...getResultRow(workspace), createOperator('×'), createDigit('1')];
}

/** Returns the state to which `keyId` applies. */
function getStartState(workspace: Workspace, keyId: KeyId): WorkspaceSnapshot {
  if (!workspace.isFinal || EDITING_KEYS.includes(keyId)) return workspace;
  if (keyId === ')') return setExpression(workspace, workspace.row);
  if (keyId in PREFIX_KEYS) return setExpression(workspace, getRowToPrefix(workspace));
  return setExpression(workspace, LEFT_OPERAND_KEYS.includes(keyId) ? getResultRow(workspace) : []);
}

/** Refuses `next` if it has grown past a limit since `previous`. Derived marks count too. */
export function checkLimits(previous: Workspace, next: Workspace): InputResult {
  const message =
    findLimitError(next.row) ?? findVariableLimitError(previous.variables, next.variables);
  return message === null ? { status: 'applied', workspace: next } : { status: 'refused', message };
}

function commitInput(
  workspace: Workspace,
  startState: WorkspaceSnapshot,
  edit: WorkspaceSnapshot,
  storedNumbers: readonly StoredNumber[],
): InputResult {
  const edited = commitEdit(workspace, adoptStoredNumbers(edit, startState, storedNumbers));
  return checkLimits(workspace, edited);
}

/** Inserts `row` and assigns `variables` in one undo step. After "=" it starts a new expression. */
export function insertNodes(
  workspace: Workspace,
  row: Row,
  variables: readonly Variable[] = [],
  storedNumbers: readonly StoredNumber[] = [],
): InputResult {
  const startState = workspace.isFinal ? setExpression(workspace, []) : workspace;
  const assigned = assignVariables(startState, variables);
  const edit = setEditorState(assigned, insertRow(getEditorState(assigned), row));
  return commitInput(workspace, startState, edit, storedNumbers);
}

export function pressKey(
  workspace: Workspace,
  keyId: WorkspaceKeyId,
  storedNumbers: readonly StoredNumber[] = [],
): InputResult {
  if (keyId === 'Ans') {
    return workspace.ans
      ? insertNodes(workspace, createAnsRow(workspace.ans))
      : { status: 'applied', workspace };
  }
  const startState = getStartState(workspace, keyId);
  const edit = setEditorState(startState, applyKey(getEditorState(startState), keyId));
  return commitInput(workspace, startState, edit, storedNumbers);
}
