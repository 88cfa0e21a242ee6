import * as v from 'valibot';

import { migrateWorkspace } from './migrateWorkspace';
import { plotStateSchema } from './plotState';
import { decodeStack, encodeStack, type StoredSnapshot } from './storedStacks';
import { EMPTY_WORKSPACE, type Workspace } from './workspace';
import { WORKSPACE_IDS, type WorkspaceId, workspaceIdSchema } from './workspaceId';
import { isValidCursor } from '../editor/paths';
import { rowSchema } from '../editor/rowSchema';
import { decimalValueSchema } from '../math/decimal/decimalValue';
import { getFields, recoverFields, recoverItems } from '../storage/recovery';
import {
  countJsonBytes,
  type StorageDefinition,
  takeWithinBytes,
} from '../storage/storageDefinition';
import { numberVariableSchema, symbolIdSchema, variableSchema } from '../variables/variable';

interface StoredWorkspace extends Omit<Workspace, 'undoStack' | 'redoStack'> {
  readonly undoStack: readonly StoredSnapshot[];
  readonly redoStack: readonly StoredSnapshot[];
}

/** Bytes of JSON. Four workspaces and the history must fit in the 6 MB of Android's store. */
const MAX_WORKSPACE_BYTES = 800_000;

/** Of those, for both stacks. It bounds the time of a write, and holds those of version 1 whole. */
const MAX_STACK_BYTES = 400_000;

const CURSOR_MESSAGE = 'cursor must address a position in row';

const editorStateShape = { row: rowSchema, cursor: v.array(v.number()) };

const openFormulaSchema = v.pipe(
  v.object({
    ...editorStateShape,
    symbolId: symbolIdSchema,
    previousNumber: v.nullable(numberVariableSchema),
  }),
  v.check(({ row, cursor }) => isValidCursor(row, cursor), CURSOR_MESSAGE),
);

const snapshotShape = {
  ...editorStateShape,
  supersededIds: v.array(symbolIdSchema),
  openFormula: v.nullable(openFormulaSchema),
};

const snapshotSchema = v.pipe(
  v.object({
    ...snapshotShape,
    variables: v.optional(v.array(v.union([symbolIdSchema, variableSchema]))),
  }),
  v.check(({ row, cursor }) => isValidCursor(row, cursor), CURSOR_MESSAGE),
);

const workspaceShape = {
  ...snapshotShape,
  variables: v.array(variableSchema),
  undoStack: v.array(snapshotSchema),
  redoStack: v.array(snapshotSchema),
  ans: v.nullable(decimalValueSchema),
  ansAngleUnit: v.nullable(v.picklist(['rad', 'deg'])),
  isFinal: v.boolean(),
  plot: plotStateSchema,
};

/** Leaves out the snapshots furthest from the present. Redo gets at most half of the space. */
function encodeWorkspace(workspace: Workspace): StoredWorkspace {
  const { undoStack, redoStack, ...fields } = workspace;
  const { variables } = fields;
  const stackByteCount = Math.min(MAX_STACK_BYTES, MAX_WORKSPACE_BYTES - countJsonBytes(fields));
  const storedRedoStack = takeWithinBytes(encodeStack(redoStack, variables), stackByteCount / 2);
  const freeByteCount = stackByteCount - countJsonBytes(storedRedoStack);
  return {
    ...workspace,
    undoStack: takeWithinBytes(encodeStack(undoStack, variables), freeByteCount),
    redoStack: storedRedoStack,
  };
}

function decodeWorkspace(workspace: StoredWorkspace): Workspace {
  const { variables, undoStack, redoStack } = workspace;
  return {
    ...workspace,
    undoStack: decodeStack(undoStack, variables),
    redoStack: decodeStack(redoStack, variables),
  };
}

const workspaceSchema = v.pipe(
  v.object(workspaceShape),
  v.check(({ row, cursor }) => isValidCursor(row, cursor), CURSOR_MESSAGE),
  v.transform((workspace) => decodeWorkspace(workspace)),
);

/** Each array drops its invalid items, and each other invalid field is reset. */
function recoverWorkspace(data: unknown): Workspace {
  const { variables, undoStack, redoStack } = getFields(data);
  const workspace = recoverFields(workspaceShape, data, { ...EMPTY_WORKSPACE, cursor: [] });
  const { row, cursor } = workspace;
  return decodeWorkspace({
    ...workspace,
    cursor: isValidCursor(row, cursor) ? cursor : [row.length],
    variables: recoverItems(variableSchema, variables),
    undoStack: recoverItems(snapshotSchema, undoStack),
    redoStack: recoverItems(snapshotSchema, redoStack),
    // A lost field may have changed the value of the expression.
    ansAngleUnit: null,
  });
}

export function createWorkspaceStorage(workspaceId: WorkspaceId): StorageDefinition<Workspace> {
  return {
    key: `workspace:${workspaceId}`,
    schema: workspaceSchema,
    defaultValue: EMPTY_WORKSPACE,
    migrateVersion1: migrateWorkspace,
    recoverValue: recoverWorkspace,
    encodeData: encodeWorkspace,
  };
}

export const ACTIVE_WORKSPACE_STORAGE: StorageDefinition<WorkspaceId> = {
  key: 'activeWorkspace',
  schema: workspaceIdSchema,
  defaultValue: WORKSPACE_IDS[0],
};
