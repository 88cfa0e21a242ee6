import { screen } from '@testing-library/react-native';

import type { Point } from '@/src/services/drawing/shapes';
import { LABEL_BASELINE_OFFSET } from '@/src/services/plot/paneShapes';

import { createAxisReader, findCrossing, parsePath, type DrawnTick } from '../plotPaths';

type AxisName = 'x' | 'y0' | 'y1';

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

export function listDrawnTexts(container = screen.container): string[] {
  return container.queryAll(({ type }) => type === 'RNSVGTSpan').map(({ props }) => props.content);
}

function isBodeCurve(name: string): boolean {
  return name === 'magnitude' || name === 'phase';
}

/** Returns the subpaths of a drawn curve, in the units of the axes' labels. */
export function readCurve(name: string, workspaceId = 1): Point[][] {
  const readX = createAxisReader(listTicks('x'), isBodeCurve(name) ? 'log' : 'linear');
  const readY = createAxisReader(listTicks(name === 'phase' ? 'y1' : 'y0'), 'linear');
  return parsePath(screen.getByTestId(`${name}-trace-${workspaceId}`).props.d).map((points) =>
    points.map(({ x, y }) => ({ x: readX(x), y: readY(y) })),
  );
}

/** Returns the y at which the first subpath of a drawn curve passes `x`. */
export function readCurveAt(name: string, x: number, workspaceId = 1): number {
  // A segment is straight on the screen, where a Bode plot has the logarithm of x.
  const scaleX = (value: number) => (isBodeCurve(name) ? Math.log(value) : value);
  const points = readCurve(name, workspaceId)[0].map((point) => ({ ...point, x: scaleX(point.x) }));
  return findCrossing(points, 'x', scaleX(x)).y;
}
