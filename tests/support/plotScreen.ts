import { act, screen } from '@testing-library/react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/src/services/drawing/shapes';
import { LABEL_BASELINE_OFFSET } from '@/src/services/plot/paneShapes';

import { createAxisReader, parsePath, type DrawnTick } from './plotPaths';
import { advanceTime, renderApp } from './renderApp';

const FRAME_DURATION_MS = 17;

type AxisName = 'x' | 'y0' | 'y1';

/** The values of the gesture handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

/** Opens the plot screen on the first of `expressions`. */
export function renderPlot(expressions: string[], options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ initialUrl: '/plot', expressions, ...options });
}

function listTicks(axis: AxisName): DrawnTick[] {
  const prefix = `${axis}-tick-`;
  return screen.getAllByTestId(new RegExp(`^${prefix}`)).map(({ props }) => ({
    label: props.testID.slice(prefix.length),
    position: axis === 'x' ? props.x[0] : props.y[0] - LABEL_BASELINE_OFFSET,
  }));
}

export function listTickLabels(axis: AxisName) {
  return listTicks(axis).map(({ label }) => label);
}

/** Returns the canvas point at which the grid lines of two tick labels cross in the top pane. */
export function getGridPoint(xLabel: string, yLabel: string): Point {
  const getPosition = (axis: AxisName, label: string) =>
    listTicks(axis).find((tick) => tick.label === label)!.position;
  return { x: getPosition('x', xLabel), y: getPosition('y0', yLabel) };
}

export function listDrawnTexts(): string[] {
  return screen.container
    .queryAll(({ type }) => type === 'RNSVGTSpan')
    .map(({ props }) => props.content);
}

/** Returns the subpaths of a drawn curve, in the units of the axes' labels. */
export function readCurve(name: string, workspaceId = 1): Point[][] {
  const isBode = name === 'magnitude' || name === 'phase';
  const readX = createAxisReader(listTicks('x'), isBode ? 'log' : 'linear');
  const readY = createAxisReader(listTicks(name === 'phase' ? 'y1' : 'y0'), 'linear');
  return parsePath(screen.getByTestId(`${name}-trace-${workspaceId}`).props.d).map((points) =>
    points.map(({ x, y }) => ({ x: readX(x), y: readY(y) })),
  );
}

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
      await advanceTime(FRAME_DURATION_MS);
    },
    async endTouch() {
      await act(async () => {
        sendTouchEvent('up');
        controller.end();
      });
      await advanceTime(FRAME_DURATION_MS);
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
