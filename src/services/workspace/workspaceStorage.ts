import * as v from 'valibot';

import { plotStateSchema } from './plotState';
import { EMPTY_WORKSPACE, type Workspace } from './workspace';
import { WORKSPACE_IDS, type WorkspaceId, workspaceIdSchema } from './workspaceId';
import { isValidCursor } from '../editor/paths';
import { rowSchema } from '../editor/rowSchema';
import { decimalValueSchema } from '../math/decimal/decimalValue';
import { getFields, mapItems, recoverFields, recoverItems } from '../storage/recovery';
import { getByteLength, takeWithinBytes } from '../storage/sizeLimit';
import type { StorageDefinition } from '../storage/storageDefinition';
import { migrateExpression, migrateValue } from '../variables/migrateVersion1';
import { variableSchema } from '../variables/variable';

/** Bytes of JSON: 0.35 MB less the envelope. Android's store holds 6 MB, backups included. */
const MAX_WORKSPACE_BYTES = 349_900;

const CURSOR_MESSAGE = 'cursor must address a position in row';

const snapshotShape = {
  row: rowSchema,
  cursor: v.array(v.number()),
  variables: v.array(variableSchema),
};

const snapshotSchema = v.pipe(
  v.object(snapshotShape),
  v.check(({ row, cursor }) => isValidCursor(row, cursor), CURSOR_MESSAGE),
);

const workspaceShape = {
  ...snapshotShape,
  undoStack: v.array(snapshotSchema),
  redoStack: v.array(snapshotSchema),
  ans: v.nullable(decimalValueSchema),
  isFinal: v.boolean(),
  plot: plotStateSchema,
};

const workspaceSchema = v.pipe(
  v.object(workspaceShape),
  v.check(({ row, cursor }) => isValidCursor(row, cursor), CURSOR_MESSAGE),
);

/** Each array drops its invalid items, and each other invalid field is reset. */
function recoverWorkspace(data: unknown): Workspace {
  const { variables, undoStack, redoStack } = getFields(data);
  const workspace = recoverFields(workspaceShape, data, { ...EMPTY_WORKSPACE, cursor: [] });
  const { row, cursor } = workspace;
  return {
    ...workspace,
    cursor: isValidCursor(row, cursor) ? cursor : [row.length],
    variables: recoverItems(variableSchema, variables),
    undoStack: recoverItems(snapshotSchema, undoStack),
    redoStack: recoverItems(snapshotSchema, redoStack),
  };
}

function migrateWorkspace(data: unknown): unknown {
  const workspace = migrateExpression(data);
  return {
    ...workspace,
    undoStack: mapItems(workspace.undoStack, migrateExpression),
    redoStack: mapItems(workspace.redoStack, migrateExpression),
    ans: migrateValue(workspace.ans),
  };
}

function getFreeByteCount(workspace: Workspace): number {
  return MAX_WORKSPACE_BYTES - getByteLength(JSON.stringify(workspace));
}

/** Leaves out the snapshots furthest from the present. Redo gets at most half of the space. */
function limitWorkspaceSize(workspace: Workspace): Workspace {
  const withoutStacks = { ...workspace, undoStack: [], redoStack: [] };
  const redoStack = takeWithinBytes(workspace.redoStack, getFreeByteCount(withoutStacks) / 2);
  const withRedoStack = { ...withoutStacks, redoStack };
  const undoStack = takeWithinBytes(workspace.undoStack, getFreeByteCount(withRedoStack));
  return { ...withRedoStack, undoStack };
}

export function createWorkspaceStorage(workspaceId: WorkspaceId): StorageDefinition<Workspace> {
  return {
    key: `workspace:${workspaceId}`,
    schema: workspaceSchema,
    defaultValue: EMPTY_WORKSPACE,
    migrateVersion1: migrateWorkspace,
    recoverValue: recoverWorkspace,
    limitSize: limitWorkspaceSize,
  };
}

export const ACTIVE_WORKSPACE_STORAGE: StorageDefinition<WorkspaceId> = {
  key: 'activeWorkspace',
  schema: workspaceIdSchema,
  defaultValue: WORKSPACE_IDS[0],
};
