import range from 'lodash/range';

import { evaluateResponse, type FrequencyResponse } from '../../analysis/frequencyResponse';
import type { Margins } from '../../analysis/margins';
import type { Point, Shape } from '../../drawing/shapes';
import { getCenter, getSpan } from '../interval';
import { containsPoint, projectPoint, type Pane } from '../pane';
import {
  DOTTED_LINE,
  drawHorizontalLine,
  drawLabel,
  drawMarker,
  drawVerticalLine,
  REFERENCE_LINE,
} from '../paneShapes';
import { formatPath, projectParametricCurve } from '../polylines';

const CIRCLE_SEGMENT_COUNT = 180;

/** In points. */
const CROSS_RADIUS = 5.5;

/** Samples only the arc near the pane, so that the circle stays round at any zoom. */
function drawUnitCircle(pane: Pane): Shape {
  const centerAngle = Math.atan2(getCenter(pane.yRange), getCenter(pane.xRange));
  const arcAngle = Math.min(
    4 * Math.hypot(getSpan(pane.xRange), getSpan(pane.yRange)),
    2 * Math.PI,
  );
  const angles = range(CIRCLE_SEGMENT_COUNT + 1).map(
    (index) => centerAngle + (index / CIRCLE_SEGMENT_COUNT - 0.5) * arcAngle,
  );
  const polylines = projectParametricCurve(
    { xs: angles.map(Math.cos), ys: angles.map(Math.sin) },
    pane,
  );
  return { kind: 'path', id: 'unit-circle', d: formatPath(polylines), ...DOTTED_LINE };
}

function drawCriticalPoint(pane: Pane): Shape[] {
  const { x, y } = projectPoint(pane, { x: -1, y: 0 });
  if (!containsPoint(pane, { x, y })) return [];
  const cross = [
    [
      { x: x - CROSS_RADIUS, y },
      { x: x + CROSS_RADIUS, y },
    ],
    [
      { x, y: y - CROSS_RADIUS },
      { x, y: y + CROSS_RADIUS },
    ],
  ];
  return [
    { kind: 'path', id: 'critical-point', d: formatPath(cross), stroke: 'error', strokeWidth: 2.5 },
    drawLabel(
      '−1',
      { x: x - CROSS_RADIUS, y: y - CROSS_RADIUS - 1 },
      { textAnchor: 'end', fill: 'error', fontWeight: 'medium' },
    ),
  ];
}

export function drawNyquistGuides(pane: Pane): Shape[] {
  return [
    ...drawHorizontalLine(pane, 0, REFERENCE_LINE),
    ...drawVerticalLine(pane, 0, REFERENCE_LINE),
    drawUnitCircle(pane),
    ...drawCriticalPoint(pane),
  ];
}

/** Returns the points of the complex plane at which the tiles' margins are measured. */
export function listMarginPoints(
  { phaseMargin, gainMargin }: Margins,
  response: FrequencyResponse,
): (Point & { readonly id: string })[] {
  const points = [];
  if (phaseMargin) {
    const { re, im } = evaluateResponse(response, phaseMargin.omega).value;
    points.push({ id: 'gain-crossover', x: re, y: im });
  }
  if (gainMargin) {
    points.push({ id: 'phase-crossover', x: -(10 ** (-gainMargin.gainMarginDb / 20)), y: 0 });
  }
  return points;
}

export function drawNyquistMarkers(
  pane: Pane,
  margins: Margins,
  response: FrequencyResponse,
): Shape[] {
  return listMarginPoints(margins, response).flatMap((point) => drawMarker(pane, point, point.id));
}
