import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SCROLL_DISTANCE, type ScrollableGestureConfig } from '@/components/ui/scrollableGesture';

import { useListLayout } from './useListLayout';

interface SwipeToDelete {
  readonly gesture: PanGesture;
  /** The row's horizontal offset in points: 0 at rest, otherwise negative. */
  readonly offset: SharedValue<number>;
}

/** In points. A swipe to the right activates too, which cancels the row's press. */
const ACTIVATION_DISTANCE = 10;

/** In points. Longer than the sideways drift of a scroll, and within one stroke of a thumb. */
const DELETE_DISTANCE = 80;

/** The release velocity is extrapolated over this duration, so that a short, fast swipe deletes. */
const EXTRAPOLATION_SECONDS = 0.05;

/** In points. With the screen margin, this leaves the leftmost 32 pt to the iOS back gesture. */
const BACK_GESTURE_INSET = 20;

const ANIMATION_OPTIONS = { duration: 180 };

/** Tracks a swipe on the UI thread, and calls `onDelete` once the row has left its card. */
export function useSwipeToDelete(onDelete: () => void): SwipeToDelete {
  const { columnWidth } = useListLayout();
  const offset = useSharedValue(0);

  const config: ScrollableGestureConfig<PanGestureConfig> = {
    touchAction: 'pan-y',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    hitSlop: { left: -BACK_GESTURE_INSET },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = -(translationX + velocityX * EXTRAPOLATION_SECONDS);
      // Android's back gesture from the right edge arrives as a cancelled swipe to the left.
      if (canceled || distance < DELETE_DISTANCE) {
        offset.set(withTiming(0, ANIMATION_OPTIONS));
        return;
      }
      offset.set(
        withTiming(-columnWidth, ANIMATION_OPTIONS, (isFinished) => {
          if (isFinished) scheduleOnRN(onDelete);
        }),
      );
    },
  };

  return { gesture: usePanGesture(config), offset };
}
