import clamp from 'lodash/clamp';

import type { Point, Rectangle } from '../../drawing/shapes';
import { containsPoint } from '../pane';

/** In points. Caps a projected coordinate so that the difference of two cannot overflow. */
const MAX_COORDINATE = 1e150;

/**
 * Moves `point` towards `other` until it reaches `rectangle`; the result lies outside when the
 * segment misses it. Interpolating from `other` keeps full precision when `point` is far away.
 */
function clipEndpoint(point: Point, other: Point, rectangle: Rectangle): Point {
  const x = clamp(point.x, rectangle.x, rectangle.x + rectangle.width);
  const y = x === point.x ? point.y : interpolateCoordinate(other.x, other.y, point.x, point.y, x);
  const clippedY = clamp(y, rectangle.y, rectangle.y + rectangle.height);
  return {
    x: clippedY === y ? x : interpolateCoordinate(other.y, other.x, y, x, clippedY),
    y: clippedY,
  };
}

/** Returns v at `u` on the segment from (u0, v0) to (u1, v1), or NaN when `u` is beyond its ends. */
function interpolateCoordinate(u0: number, v0: number, u1: number, v1: number, u: number): number {
  const fraction = (u - u0) / (u1 - u0);
  return fraction >= 0 && fraction <= 1 ? v0 + fraction * (v1 - v0) : NaN;
}

function limitPoint({ x, y }: Point): Point {
  return {
    x: clamp(x, -MAX_COORDINATE, MAX_COORDINATE),
    y: clamp(y, -MAX_COORDINATE, MAX_COORDINATE),
  };
}

/** Returns the part of the segment that lies in `rectangle`, or null. */
export function clipSegment(start: Point, end: Point, rectangle: Rectangle): [Point, Point] | null {
  const limitedEnd = limitPoint(end);
  const clippedStart = clipEndpoint(limitPoint(start), limitedEnd, rectangle);
  const clippedEnd = clipEndpoint(limitedEnd, clippedStart, rectangle);
  const isVisible = containsPoint(rectangle, clippedStart) && containsPoint(rectangle, clippedEnd);
  return isVisible ? [clippedStart, clippedEnd] : null;
}
