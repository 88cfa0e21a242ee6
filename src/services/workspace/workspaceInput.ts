import type { Workspace } from './workspace';
import { commitEdit } from './workspaceEdits';
import { applyKey } from '../editor/applyKey';
import { ARROW_KEYS, type KeyId } from '../editor/keys';
import { findLimitError } from '../editor/limits';
import { type EditorState, EMPTY_EDITOR_STATE, OPERATORS, type Row } from '../editor/nodes';
import { insertRow } from '../editor/rowInsertion';
import type { DecimalValue } from '../math/decimal/decimalValue';

export type WorkspaceKeyId = KeyId | 'Ans';

export type InputResult =
  | { readonly status: 'applied'; readonly workspace: Workspace }
  | { readonly status: 'refused'; readonly message: string };

/** After "=", these keys continue from Ans. */
const LEFT_OPERAND_KEYS: readonly KeyId[] = [...OPERATORS, 'a/b', 'x²', 'xʸ', 'x⁻¹', 'n!', '°'];

/** After "=", these keys edit the submitted expression. */
const EDITING_KEYS: readonly KeyId[] = [...ARROW_KEYS, '⌫'];

function createAnsRow(value: DecimalValue): Row {
  return [{ type: 'recalled', label: 'Ans', value }];
}

/** Returns the editor state to which `keyId` applies. */
function getStartState(workspace: Workspace, keyId: KeyId): EditorState {
  if (!workspace.isFinal || EDITING_KEYS.includes(keyId)) {
    return workspace;
  }
  if (LEFT_OPERAND_KEYS.includes(keyId)) {
    return workspace.ans ? { row: createAnsRow(workspace.ans), cursor: [1] } : workspace;
  }
  return EMPTY_EDITOR_STATE;
}

function commitWithinLimits(workspace: Workspace, { row, cursor }: EditorState): InputResult {
  const message = findLimitError(row);
  if (message !== null) {
    return { status: 'refused', message };
  }
  const { variables } = workspace;
  return { status: 'applied', workspace: commitEdit(workspace, { row, cursor, variables }) };
}

/** Inserts a constant, a recalled value or a pasted row. After "=" it starts a new expression. */
export function insertNodes(workspace: Workspace, row: Row): InputResult {
  const startState = workspace.isFinal ? EMPTY_EDITOR_STATE : workspace;
  return commitWithinLimits(workspace, insertRow(startState, row));
}

export function pressKey(workspace: Workspace, keyId: WorkspaceKeyId): InputResult {
  if (keyId === 'Ans') {
    return workspace.ans
      ? insertNodes(workspace, createAnsRow(workspace.ans))
      : { status: 'applied', workspace };
  }
  return commitWithinLimits(workspace, applyKey(getStartState(workspace, keyId), keyId));
}
