import { useEffect } from 'react';

import { useSliderDrag } from '@/src/context/SliderDragContext';
import { useIsMountedRef } from '@/src/context/useIsMountedRef';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import { clampToInterval } from '@/src/services/math/interval';
import {
  getTrackFraction,
  getValueAtFraction,
  type Slider,
} from '@/src/services/variables/sliders/slider';
import {
  findNextValue,
  getIntegerAtFraction,
  type StepDirection,
} from '@/src/services/variables/sliders/sliderSteps';
import { createSliderVariable } from '@/src/services/variables/variable';

import { useIsSumLimit } from './useIsSumLimit';

/** `fraction` is a thumb position, from 0 at the minimum to 1 at the maximum. */
export interface SliderActions {
  readonly previewFraction: (fraction: number) => void;
  /** Returns the position of the value that the slider then has. */
  readonly commitFraction: (fraction: number) => number;
  readonly cancelPreview: () => void;
  /** One adjustment by a screen reader. */
  readonly adjustValue: (direction: StepDirection) => void;
}

/** The fraction of the track that one screen reader adjustment moves. */
const ADJUSTMENT_FRACTION = 0.05;

/** Unmounting cancels a drag, as when a second finger clears the expression or leaves the screen. */
export function useSliderActions(slider: Slider): SliderActions {
  const { symbolId } = slider;
  const { setVariables } = useWorkspaceActions();
  const { updateDrag, endDrag } = useSliderDrag();
  const isInteger = useIsSumLimit(symbolId);
  const getValue = isInteger ? getIntegerAtFraction : getValueAtFraction;
  // Calls that the UI thread has queued can arrive after the unmount.
  const isMountedRef = useIsMountedRef();

  useEffect(() => () => endDrag(symbolId), [endDrag, symbolId]);

  function previewFraction(fraction: number): void {
    if (isMountedRef.current) updateDrag(symbolId, getValue(slider, fraction));
  }

  function commitValue(value: number): boolean {
    return isMountedRef.current && setVariables([createSliderVariable({ ...slider, value })]);
  }

  function commitFraction(fraction: number): number {
    const value = getValue(slider, fraction);
    const isCommitted = commitValue(value);
    endDrag(symbolId);
    return getTrackFraction(slider, isCommitted ? value : slider.value);
  }

  function adjustValue(direction: StepDirection): void {
    if (isInteger) {
      commitValue(clampToInterval(findNextValue(slider, 1, direction) ?? slider.value, slider));
    } else {
      commitFraction(getTrackFraction(slider, slider.value) + direction * ADJUSTMENT_FRACTION);
    }
  }

  return { previewFraction, commitFraction, cancelPreview: () => endDrag(symbolId), adjustValue };
}
