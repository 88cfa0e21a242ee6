import { useEffect } from 'react';
import {
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SCROLL_DISTANCE, type ScrollableGestureConfig } from '@/components/ui/scrollableGesture';
import { MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';
import { getDragGain } from '@/src/services/variables/sliders/dragGain';
import { getTrackFraction, type Slider } from '@/src/services/variables/sliders/slider';

import type { SliderActions } from './useSliderActions';

interface SliderGesture {
  readonly gesture: ComposedGesture;
  readonly thumbFraction: SharedValue<number>;
}

export const THUMB_SIZE = 20;

/** In points. Exceeds the sideways drift of a scroll within `SCROLL_DISTANCE`. */
const ACTIVATION_DISTANCE = 6;

/** `offset` is the finger's distance in points from the thumb's left edge. */
function isOnThumb(offset: number): boolean {
  'worklet';
  return Math.abs(offset - THUMB_SIZE / 2) <= MIN_TOUCH_SIZE / 2;
}

/** Moves a thumb over `travelDistance` points on the UI thread, more slowly away from the track. */
export function useSliderGesture(
  slider: Slider,
  travelDistance: number,
  { previewFraction, commitFraction, cancelPreview }: SliderActions,
): SliderGesture {
  const storedFraction = getTrackFraction(slider, slider.value);
  const thumbFraction = useSharedValue(storedFraction);
  /** The finger's last position, and the thumb's left edge before it is clamped to the track. */
  const drag = useSharedValue({ fingerX: 0, thumbX: 0 });

  useEffect(() => {
    thumbFraction.set(storedFraction);
  }, [storedFraction, thumbFraction]);

  /** The effect above misses a release that rounds back to the stored value. */
  function releaseThumb(fraction: number): void {
    thumbFraction.set(commitFraction(fraction));
  }

  const panConfig: ScrollableGestureConfig<PanGestureConfig> = {
    testID: `slider-${slider.symbolId}`,
    touchAction: 'pan-y',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onBegin: ({ x }) => {
      'worklet';
      const thumbX = thumbFraction.get() * travelDistance;
      drag.set({ fingerX: x, thumbX: isOnThumb(x - thumbX) ? thumbX : x - THUMB_SIZE / 2 });
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      const previous = drag.get();
      const thumbX = previous.thumbX + (x - previous.fingerX) * getDragGain(y - MIN_TOUCH_SIZE / 2);
      const fraction = clamp(thumbX / travelDistance, 0, 1);
      drag.set({ fingerX: x, thumbX });
      thumbFraction.set(fraction);
      scheduleOnRN(previewFraction, fraction);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      // A system gesture that starts on the track, such as switching apps, arrives as a cancelled drag.
      if (canceled) {
        thumbFraction.set(storedFraction);
        scheduleOnRN(cancelPreview);
      } else {
        scheduleOnRN(releaseThumb, thumbFraction.get());
      }
    },
  };

  const tapConfig: ScrollableGestureConfig<TapGestureConfig> = {
    touchAction: 'pan-y',
    maxDistance: SCROLL_DISTANCE,
    onActivate: ({ x }) => {
      'worklet';
      if (isOnThumb(x - thumbFraction.get() * travelDistance)) return;
      scheduleOnRN(commitFraction, (x - THUMB_SIZE / 2) / travelDistance);
    },
  };

  const gesture = useCompetingGestures(usePanGesture(panConfig), useTapGesture(tapConfig));
  return { gesture, thumbFraction };
}
