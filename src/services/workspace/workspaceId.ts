import * as v from 'valibot';

import type { ColorRole } from '../theme/palettes';

export const WORKSPACE_IDS = [1, 2, 3, 4] as const;
export type WorkspaceId = (typeof WORKSPACE_IDS)[number];
export const workspaceIdSchema = v.picklist(WORKSPACE_IDS);

export function getWorkspaceColorRole(workspaceId: WorkspaceId): ColorRole {
  return `trace${workspaceId}`;
}
