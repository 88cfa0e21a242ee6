import { KEY_IDS } from '@/src/services/editor/keys';
import { EMPTY_WORKSPACE, type Workspace } from '@/src/services/workspace/workspace';
import { pressKey, type WorkspaceKeyId } from '@/src/services/workspace/workspaceInput';

import { parseKeys } from './typeKeys';

/** Applies space-separated key ids to a workspace, and throws if one is refused. */
export function pressWorkspaceKeys(keys: string, initialWorkspace = EMPTY_WORKSPACE): Workspace {
  return parseKeys<WorkspaceKeyId>(keys, [...KEY_IDS, 'Ans']).reduce((workspace, keyId) => {
    const result = pressKey(workspace, keyId);
    if (result.status === 'refused') {
      throw new Error(`key "${keyId}" was refused: ${result.message}`);
    }
    return result.workspace;
  }, initialWorkspace);
}
