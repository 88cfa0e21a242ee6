import { createModels, type Plot } from './plot';

/** Returns a sentence on the overlaid workspaces that are not drawn, or null when all of them are. */
export function describeMissingOverlays({ view, overlaySources }: Plot): string | null {
  const models = createModels(view, overlaySources);
  const workspaceIds = overlaySources
    .filter((_, index) => models[index].unavailableText)
    .map(({ workspaceId }) => workspaceId);
  if (workspaceIds.length === 0) return null;
  const noun = workspaceIds.length === 1 ? 'workspace' : 'workspaces';
  return `No ${view.title.toLowerCase()} for ${noun} ${workspaceIds.join(', ')}`;
}
