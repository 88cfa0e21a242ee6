import { type RefObject, useRef, useState } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/** In points: the swipe distance that moves the decimal point by one digit. */
const STEP_DISTANCE = 20;

/** In points. Touches land on whole pixels, so a 40 pt swipe can measure slightly less. */
const PIXEL_TOLERANCE = 0.5;

/** In points: where a tap or long press ends and a swipe starts. */
const ACTIVATION_DISTANCE = 10;

export interface ResultCommands {
  readonly cycleNotation: () => void;
  readonly copyResult: () => void;
  /** Moves the decimal point `digitCount` digits to the right. */
  readonly moveDecimalPoint: (digitCount: number) => void;
}

interface ResultGesture {
  readonly gesture: ComposedGesture;
  readonly isPressed: boolean;
}

/**
 * `commandsRef` is null while no value is shown. Every command sets React state, so the gestures run
 * on the JS thread.
 */
export function useResultGesture(commandsRef: RefObject<ResultCommands | null>): ResultGesture {
  const [isPressed, setIsPressed] = useState(false);
  const swipeRef = useRef({ startX: 0, stepCount: 0 });

  // `translationX` omits the activation distance, so the swipe is measured from the first touch.
  const updateSwipe = ({ absoluteX }: { absoluteX: number }): void => {
    const { startX, stepCount: previousStepCount } = swipeRef.current;
    const distance = absoluteX - startX;
    const stepCount = Math.trunc(
      (distance + Math.sign(distance) * PIXEL_TOLERANCE) / STEP_DISTANCE,
    );
    if (stepCount !== previousStepCount) {
      swipeRef.current = { startX, stepCount };
      commandsRef.current?.moveDecimalPoint(stepCount - previousStepCount);
    }
  };

  const panGesture = usePanGesture({
    testID: 'result-swipe',
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: ({ absoluteX }) => {
      swipeRef.current = { startX: absoluteX, stepCount: 0 };
      setIsPressed(commandsRef.current !== null);
    },
    onActivate: (event) => {
      setIsPressed(false);
      updateSwipe(event);
    },
    onUpdate: updateSwipe,
    onFinalize: () => setIsPressed(false),
  });
  const longPressGesture = useLongPressGesture({
    testID: 'result-long-press',
    runOnJS: true,
    maxDistance: ACTIVATION_DISTANCE,
    onActivate: () => commandsRef.current?.copyResult(),
  });
  const tapGesture = useTapGesture({
    testID: 'result-tap',
    runOnJS: true,
    maxDistance: ACTIVATION_DISTANCE,
    onActivate: () => commandsRef.current?.cycleNotation(),
  });

  return { gesture: useCompetingGestures(panGesture, longPressGesture, tapGesture), isPressed };
}
