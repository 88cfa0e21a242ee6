import { createModels, mapModels, type Plot } from './plot';
import { isModelAvailable } from './unavailableCauses';
import type { Task } from '../scheduling/task';

/** Returns a sentence on the overlaid workspaces that are not drawn, or null when all of them are. */
export function* describeMissingOverlays({ view, overlaySources }: Plot): Task<string | null> {
  const isAvailable = yield* mapModels(createModels(view, overlaySources), isModelAvailable);
  const workspaceIds = overlaySources
    .filter((_, index) => !isAvailable[index])
    .map(({ workspaceId }) => workspaceId);
  if (workspaceIds.length === 0) return null;
  const noun = workspaceIds.length === 1 ? 'workspace' : 'workspaces';
  return `No ${view.title.toLowerCase()} for ${noun} ${workspaceIds.join(', ')}`;
}
