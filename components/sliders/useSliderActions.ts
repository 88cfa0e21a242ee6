import { useEffect } from 'react';

import { useSliderDrag } from '@/src/context/SliderDragContext';
import { useIsMountedRef } from '@/src/context/useIsMountedRef';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import { getValueAtFraction, type Slider } from '@/src/services/variables/sliders/slider';

/** `fraction` is a thumb position, from 0 at the minimum to 1 at the maximum. */
export interface SliderActions {
  readonly previewFraction: (fraction: number) => void;
  readonly commitFraction: (fraction: number) => void;
  readonly cancelPreview: () => void;
}

/** Unmounting cancels a drag, as when a second finger clears the expression or leaves the screen. */
export function useSliderActions(slider: Slider): SliderActions {
  const { setSlider } = useWorkspaceActions();
  const { updateDrag, endDrag } = useSliderDrag();
  // Calls that the UI thread has queued can arrive after the unmount.
  const isMountedRef = useIsMountedRef();

  useEffect(() => () => endDrag(), [endDrag]);

  function previewFraction(fraction: number): void {
    if (!isMountedRef.current) return;
    updateDrag({ ...slider, value: getValueAtFraction(slider, fraction) });
  }

  function commitFraction(fraction: number): void {
    if (!isMountedRef.current) return;
    setSlider({ ...slider, value: getValueAtFraction(slider, fraction) });
    endDrag();
  }

  return { previewFraction, commitFraction, cancelPreview: endDrag };
}
