import type { Plot } from './plot';
import { getParameterValues } from '../variables/sliders/slider';

/** Returns a sentence on the overlaid workspaces that are not drawn, or null when all of them are. */
export function describeMissingOverlays({ view, overlaySources }: Plot): string | null {
  const workspaceIds = overlaySources
    .filter(
      ({ tree, sliders }) => view.createModel(tree, getParameterValues(sliders)).unavailableText,
    )
    .map(({ workspaceId }) => workspaceId);
  if (workspaceIds.length === 0) return null;
  const noun = workspaceIds.length === 1 ? 'workspace' : 'workspaces';
  return `No step response for ${noun} ${workspaceIds.join(', ')}`;
}
