import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WorkspaceDot } from '@/components/ui/WorkspaceDot';
import {
  useActiveWorkspaceId,
  useWorkspace,
  useWorkspaceActions,
} from '@/src/context/useWorkspace';
import { WORKSPACE_IDS, type WorkspaceId } from '@/src/services/workspace/workspaceId';

function InUseIndicator({ workspaceId }: { readonly workspaceId: WorkspaceId }): ReactNode {
  const isInUse = useWorkspace(workspaceId, (workspace) => workspace.row.length > 0);
  return isInUse && <WorkspaceDot workspaceId={workspaceId} />;
}

const OPTIONS = WORKSPACE_IDS.map((workspaceId) => ({
  value: workspaceId,
  label: String(workspaceId),
  accessibilityLabel: `Workspace ${workspaceId}`,
  trailing: <InUseIndicator workspaceId={workspaceId} />,
}));

export function WorkspaceTabs(): ReactNode {
  const activeWorkspaceId = useActiveWorkspaceId();
  const { selectWorkspace } = useWorkspaceActions();
  return (
    <SegmentedControl
      isDense
      label="Workspaces"
      options={OPTIONS}
      value={activeWorkspaceId}
      onChange={selectWorkspace}
    />
  );
}
