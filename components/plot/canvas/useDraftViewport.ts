import throttle from 'lodash/throttle';
import { useCallback, useEffect, useState } from 'react';

import { useSetFraming } from '@/src/context/usePlot';
import type { PlotViewId, Viewport } from '@/src/services/workspace/plotState';

/**
 * Android repaints each changed Svg in software on the UI thread, so a gesture redraws only this
 * often. Transforms move the last drawing in the frames between.
 */
const REDRAW_INTERVAL_MS = 120;

interface DraftViewport {
  /** The viewport of a gesture in progress at its latest redraw, or null. */
  readonly draftViewport: Viewport | null;
  readonly previewViewport: (viewport: Viewport) => void;
  readonly commitViewport: (viewport: Viewport) => void;
}

export function useDraftViewport(viewId: PlotViewId): DraftViewport {
  const setFraming = useSetFraming(viewId);
  const [draftViewport, setDraftViewport] = useState<Viewport | null>(null);
  const [previewViewport] = useState(() =>
    throttle((viewport: Viewport) => setDraftViewport(viewport), REDRAW_INTERVAL_MS),
  );
  useEffect(() => previewViewport.cancel, [previewViewport]);
  const commitViewport = useCallback(
    (viewport: Viewport) => {
      previewViewport.cancel();
      setFraming(viewport);
      setDraftViewport(null);
    },
    [previewViewport, setFraming],
  );
  return { draftViewport, previewViewport, commitViewport };
}
