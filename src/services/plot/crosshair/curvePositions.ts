import clamp from 'lodash/clamp';
import sortedIndex from 'lodash/sortedIndex';

import type { Point } from '../../drawing/shapes';
import { getSpan } from '../../math/interval';
import { containsPoint, projectPoint, type Pane } from '../pane';
import { getDistance } from '../paths/polylines';
import type { Curve } from '../plotView';

/** A position on a curve, `fraction` of the way from sample `index` to the next. */
export interface CurvePosition {
  readonly index: number;
  readonly fraction: number;
  /** How far the crosshair travels between those two samples, in points. */
  readonly segmentLength: number;
}

export interface NearPosition extends CurvePosition {
  /** From the touch, in points. Infinity for a position out of view. */
  readonly distance: number;
}

/** In points. The distance to a separate point counts from the edge of its symbol. */
const SYMBOL_RADIUS = 8;

function projectOntoSegment(
  index: number,
  start: Point,
  end: Point,
  pane: Pane,
  touch: Point,
): NearPosition {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const segmentLength = Math.hypot(deltaX, deltaY);
  const dotProduct = (touch.x - start.x) * deltaX + (touch.y - start.y) * deltaY;
  const fraction = segmentLength === 0 ? 0 : clamp(dotProduct / segmentLength ** 2, 0, 1);
  const point = { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
  const distance = containsPoint(pane, point) ? getDistance(point, touch) : Infinity;
  return { index, fraction, segmentLength, distance };
}

/** Lists the visible positions at which `curve` passes the canvas point `touch` most closely. */
export function listNearPositions(curve: Curve, pane: Pane, touch: Point): NearPosition[] {
  const points = curve.xs.map((x, index) => projectPoint(pane, { x, y: curve.ys[index] }));
  if (curve.drawPoints) {
    return points
      .map((point, index) => projectOntoSegment(index, point, point, pane, touch))
      .filter(({ distance }) => distance < Infinity)
      .map((position) => ({ ...position, distance: position.distance - SYMBOL_RADIUS }));
  }
  const positions = points
    .slice(1)
    .map((end, index) => projectOntoSegment(index, points[index], end, pane, touch));
  const getDistanceAt = (index: number): number => positions[index]?.distance ?? Infinity;
  return positions.filter(
    ({ index, distance }) =>
      distance < getDistanceAt(index - 1) && distance <= getDistanceAt(index + 1),
  );
}

/** Returns the position on a graph that is directly above or below `touch`. */
export function findColumnPosition({ xs }: Curve, pane: Pane, touch: Point): CurvePosition {
  const unitsPerPoint = getSpan(pane.xRange) / pane.width;
  const x = pane.xRange.min + clamp(touch.x - pane.x, 0, pane.width) * unitsPerPoint;
  const index = clamp(sortedIndex(xs, x) - 1, 0, xs.length - 2);
  const deltaX = xs[index + 1] - xs[index];
  return {
    index,
    fraction: deltaX === 0 ? 0 : clamp((x - xs[index]) / deltaX, 0, 1),
    segmentLength: deltaX / unitsPerPoint,
  };
}
