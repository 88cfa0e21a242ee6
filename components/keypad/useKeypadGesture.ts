import { useEffect } from 'react';
import {
  GestureStateManager,
  type GestureTouchEvent,
  type ManualGesture,
  useManualGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';
import type { KeypadTouch, TouchTracker } from '@/src/services/keypad/touchTracker';

interface KeypadGesture {
  readonly gesture: ManualGesture;
  /** Set on the UI thread, so the pressed state needs no render and never waits for JavaScript. */
  readonly isPressed: SharedValue<boolean>;
}

function listChangedTouches({ handlerTag, changedTouches }: GestureTouchEvent): KeypadTouch[] {
  'worklet';
  return changedTouches.map(({ id, absoluteX, absoluteY }) => ({
    targetId: handlerTag,
    pointerId: id,
    x: absoluteX,
    y: absoluteY,
  }));
}

/**
 * Reports the touches on one view to `touchTracker`. React Native's responder system serves one
 * view at a time, whereas manual gestures that never activate each receive their own pointers.
 */
export function useKeypadGesture(
  touchTracker: TouchTracker,
  keyId: KeypadKeyId | null,
): KeypadGesture {
  const { beginTouch, moveTouch, endTouch, releaseTarget, cancelTarget } = touchTracker;
  const isPressed = useSharedValue(false);
  const gesture = useManualGesture({
    testID: keyId ? `key-${keyId}` : undefined,
    onTouchesDown: (event) => {
      'worklet';
      isPressed.set(true);
      listChangedTouches(event).forEach((touch) => scheduleOnRN(beginTouch, touch, keyId));
    },
    onTouchesMove: (event) => {
      'worklet';
      listChangedTouches(event).forEach((touch) => scheduleOnRN(moveTouch, touch));
    },
    onTouchesUp: (event) => {
      'worklet';
      listChangedTouches(event).forEach((touch) => scheduleOnRN(endTouch, touch));
      if (event.numberOfTouches === 0) {
        isPressed.set(false);
        // A manual gesture does not finish by itself.
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onTouchesCancel: (event) => {
      'worklet';
      isPressed.set(false);
      scheduleOnRN(cancelTarget, event.handlerTag);
    },
  });

  const { handlerTag } = gesture;
  useEffect(() => () => releaseTarget(handlerTag), [releaseTarget, handlerTag]);

  return { gesture, isPressed };
}
