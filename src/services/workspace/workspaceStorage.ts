import { z } from 'zod';

import { plotStateSchema } from './plotState';
import { EMPTY_WORKSPACE, type Workspace } from './workspace';
import { WORKSPACE_IDS, type WorkspaceId, workspaceIdSchema } from './workspaceId';
import type { EditorState } from '../editor/nodes';
import { isValidCursor } from '../editor/paths';
import { complexSchema, rowSchema } from '../editor/rowSchema';
import { listParameters } from '../expression/listParameters';
import { recoverFields, recoverItems } from '../storage/recovery';
import { getByteLength, takeWithinBytes } from '../storage/sizeLimit';
import type { StorageDefinition } from '../storage/storageDefinition';
import { sliderSchema, syncSliders } from '../variables/sliders/slider';

/** Bytes of JSON: 0.35 MB less the envelope. Android's store holds 6 MB, backups included. */
const MAX_WORKSPACE_BYTES = 349_900;

const snapshotShape = {
  row: rowSchema,
  cursor: z.array(z.int()),
  sliders: z.array(sliderSchema),
};

const cursorCheck = z.refine<EditorState>(({ row, cursor }) => isValidCursor(row, cursor), {
  error: 'cursor must address a position in row',
});

const snapshotSchema = z.object(snapshotShape).check(cursorCheck);

const workspaceShape = {
  ...snapshotShape,
  undoStack: z.array(snapshotSchema),
  redoStack: z.array(snapshotSchema),
  ans: complexSchema.nullable(),
  isFinal: z.boolean(),
  plot: plotStateSchema,
};

/** Like `workspaceShape`, but each array drops its invalid items instead of failing. */
const recoveryShape = {
  ...workspaceShape,
  cursor: workspaceShape.cursor.catch([]),
  sliders: z.transform((data) => recoverItems(sliderSchema, data)),
  undoStack: z.transform((data) => recoverItems(snapshotSchema, data)),
  redoStack: z.transform((data) => recoverItems(snapshotSchema, data)),
};

function recoverWorkspace(data: unknown): Workspace {
  const workspace = recoverFields({ shape: recoveryShape }, data, EMPTY_WORKSPACE);
  const { row, cursor, sliders } = workspace;
  return {
    ...workspace,
    cursor: isValidCursor(row, cursor) ? cursor : [row.length],
    sliders: syncSliders(listParameters(row), sliders),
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
    schema: z.object(workspaceShape).check(cursorCheck),
    defaultValue: EMPTY_WORKSPACE,
    recoverValue: recoverWorkspace,
    limitSize: limitWorkspaceSize,
  };
}

export const ACTIVE_WORKSPACE_STORAGE: StorageDefinition<WorkspaceId> = {
  key: 'activeWorkspace',
  schema: workspaceIdSchema,
  defaultValue: WORKSPACE_IDS[0],
};
