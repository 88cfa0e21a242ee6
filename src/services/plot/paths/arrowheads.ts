import { getDistance, getPolylineLength, type Polyline } from './polylines';
import type { Point } from '../../drawing/shapes';

/** In points. */
const ARROWHEAD_HALF_LENGTH = 5.5;
const ARROWHEAD_HALF_WIDTH = 4.5;
/** In points. A shorter piece of curve would be hidden by its arrowhead. */
const MIN_POLYLINE_LENGTH = 30;
/** In points. A piece this long gets two arrowheads, because a crossover's marker can hide one. */
const MIN_LENGTH_FOR_TWO_ARROWHEADS = 100;
/** In points of path length. */
const ARROWHEAD_SPACING = 280;
/** Keeps the many turns of a delay's spiral legible. */
const MAX_ARROWHEAD_COUNT = 4;

/** Returns a triangle that points from `start` to `end`, centred `distance` along that segment. */
function createTriangle(start: Point, end: Point, distance: number): Polyline {
  const length = getDistance(start, end);
  const cosine = (end.x - start.x) / length;
  const sine = (end.y - start.y) / length;
  const getVertex = (along: number, across: number): Point => ({
    x: start.x + (distance + along) * cosine - across * sine,
    y: start.y + (distance + along) * sine + across * cosine,
  });
  return [
    getVertex(ARROWHEAD_HALF_LENGTH, 0),
    getVertex(-ARROWHEAD_HALF_LENGTH, ARROWHEAD_HALF_WIDTH),
    getVertex(-ARROWHEAD_HALF_LENGTH, -ARROWHEAD_HALF_WIDTH),
  ];
}

function createPolylineArrowheads(polyline: Polyline): Polyline[] {
  const length = getPolylineLength(polyline);
  if (length < MIN_POLYLINE_LENGTH) return [];
  const minCount = length < MIN_LENGTH_FOR_TWO_ARROWHEADS ? 1 : 2;
  const spacing = length / Math.max(Math.ceil(length / ARROWHEAD_SPACING), minCount);
  const triangles: Polyline[] = [];
  let distanceToNext = spacing / 2;
  for (let index = 1; index < polyline.length; index++) {
    const segmentLength = getDistance(polyline[index - 1], polyline[index]);
    for (; distanceToNext < segmentLength; distanceToNext += spacing) {
      triangles.push(createTriangle(polyline[index - 1], polyline[index], distanceToNext));
    }
    distanceToNext -= segmentLength;
  }
  return triangles;
}

/** Returns triangles, tip first, spread along `polylines` and pointing in their direction. */
export function createArrowheads(polylines: readonly Polyline[]): Polyline[] {
  return polylines.flatMap(createPolylineArrowheads).slice(0, MAX_ARROWHEAD_COUNT);
}
