import { act } from '@testing-library/react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/src/services/drawing/shapes';

import { advanceFrame } from './timers';

/** The values of the gesture handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

/** Puts one finger on each of `startPoints` of the plot's canvas. */
export async function startPlotTouch(...startPoints: Point[]) {
  const controller = createGestureController('plot');
  let currentPoints = startPoints;

  // The controller sends state changes only, so touch events go to the handler that it uses.
  function sendTouchEvent(type: keyof typeof TOUCH_EVENT_TYPES) {
    const { handlerTag, detectorCallbacks } = getByGestureTestId('plot');
    const touches = currentPoints.map((point, id) => ({ ...point, id }));
    detectorCallbacks.jsEventHandler({
      handlerTag,
      eventType: TOUCH_EVENT_TYPES[type],
      allTouches: touches,
      changedTouches: touches,
    });
  }

  await act(async () => {
    sendTouchEvent('down');
    controller.begin();
  });
  return {
    async moveTo(...points: Point[]) {
      currentPoints = points;
      await act(async () => sendTouchEvent('move'));
      await advanceFrame();
    },
    async endTouch() {
      await act(async () => {
        sendTouchEvent('up');
        controller.end();
      });
      await advanceFrame();
    },
  };
}

export async function tapPlot(point: Point) {
  await (await startPlotTouch(point)).endTouch();
}

export async function dragPlot(start: Point, end: Point) {
  const touch = await startPlotTouch(start);
  await touch.moveTo(end);
  await touch.endTouch();
}
