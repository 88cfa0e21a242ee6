import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { WorkspaceId } from '@/src/services/workspace/workspaceId';

import { createRequiredContext } from './createRequiredContext';

interface PlotOwner {
  /** The workspace whose plot state is shown and changed. Null for the active one. */
  readonly ownerId: WorkspaceId | null;
  readonly setOwnerId: (ownerId: WorkspaceId | null) => void;
}

const [PlotOwnerContext, usePlotOwner] = createRequiredContext<PlotOwner>('PlotOwnerContext');
export { usePlotOwner };

/**
 * The legend activates another workspace within the open plot. The view, the zoom and the overlay
 * then stay those of the workspace that opened it, so the other one keeps its own.
 */
export function PlotOwnerProvider({ children }: PropsWithChildren): ReactNode {
  const [ownerId, setOwnerId] = useState<WorkspaceId | null>(null);
  const owner = useMemo(() => ({ ownerId, setOwnerId }), [ownerId]);
  return <PlotOwnerContext value={owner}>{children}</PlotOwnerContext>;
}
