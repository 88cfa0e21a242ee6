import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { EditorState } from '@/src/services/editor/nodes';
import {
  createWorkspaceActions,
  type WorkspaceActions,
} from '@/src/services/stores/workspaceActions';
import type { Slider } from '@/src/services/variables/sliders/slider';
import { listUsedVariables } from '@/src/services/variables/usedVariables';
import { listDisplayedSliders, type Variable } from '@/src/services/variables/variable';
import { listShownVariables } from '@/src/services/workspace/shownVariables';
import { getEditorState, type Workspace } from '@/src/services/workspace/workspace';
import type { WorkspaceId } from '@/src/services/workspace/workspaceId';

import { useStores } from './StoresContext';
import { useShowToast } from './ToastContext';

/** Must return a primitive or a part of the workspace, never a newly created object. */
type WorkspaceSelector<Value> = (workspace: Workspace) => Value;

export function useActiveWorkspaceId(): WorkspaceId {
  return useStore(useStores().activeWorkspaceId);
}

export function useWorkspace<Value>(
  workspaceId: WorkspaceId,
  selector: WorkspaceSelector<Value>,
): Value {
  return useStore(useStores().workspaces[workspaceId], selector);
}

export function useActiveWorkspace<Value>(selector: WorkspaceSelector<Value>): Value {
  return useWorkspace(useActiveWorkspaceId(), selector);
}

/** Returns the variables that a workspace's expression uses, directly or through a formula. */
export function useUsedVariables(workspaceId: WorkspaceId): readonly Variable[] {
  return useWorkspace(
    workspaceId,
    useShallow(({ row, variables }) => listUsedVariables(row, variables)),
  );
}

/** Selects from what the editor shows: the open formula, or else the expression. */
export function useEditorState<Value>(selector: (editorState: EditorState) => Value): Value {
  return useActiveWorkspace((workspace) => selector(getEditorState(workspace)));
}

/** Returns the letter whose formula is in the editor, or null while the expression is. */
export function useOpenFormulaId(): string | null {
  return useActiveWorkspace(({ openFormula }) => openFormula?.symbolId ?? null);
}

/** Returns the variables that the active expression or its open formula uses. */
export function useShownVariables(): readonly Variable[] {
  return useActiveWorkspace(useShallow(listShownVariables));
}

export function useActiveSliders(): readonly Slider[] {
  const variables = useActiveWorkspace(
    useShallow((workspace) =>
      listShownVariables(workspace).filter(({ kind }) => kind === 'number'),
    ),
  );
  return useMemo(() => listDisplayedSliders(variables), [variables]);
}

export function useWorkspaceActions(): WorkspaceActions {
  const stores = useStores();
  const showToast = useShowToast();
  return useMemo(() => createWorkspaceActions(stores, showToast), [stores, showToast]);
}
