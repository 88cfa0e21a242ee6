import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

const TOUCH_START_X = 150;

/** A pan reports `translationX` from where it activated, and not from the first touch. */
const ACTIVATION_DISTANCE = 16;

/** Swipes over the result through each of `distances`, in points from the first touch. */
export async function swipeResult(...distances: number[]) {
  const controller = createGestureController('result-swipe');
  const activationOffset = Math.sign(distances[0]) * ACTIVATION_DISTANCE;
  await act(async () => controller.begin({ absoluteX: TOUCH_START_X }));
  await act(async () => controller.activate({ absoluteX: TOUCH_START_X + activationOffset }));
  for (const distance of distances) {
    const event = {
      absoluteX: TOUCH_START_X + distance,
      translationX: distance - activationOffset,
    };
    await act(async () => controller.update(event));
  }
  await act(async () => controller.end());
}
