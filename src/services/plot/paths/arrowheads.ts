import { getDistance, getPolylineLength, type Polyline } from './polylines';
import type { Point } from '../../drawing/shapes';
import { projectPoint, projectX, type Pane } from '../pane';

interface Arrowhead {
  readonly center: Point;
  readonly triangle: Polyline;
}

/** In points. */
const ARROWHEAD_HALF_LENGTH = 5.5;
const ARROWHEAD_HALF_WIDTH = 4.5;
/** In points. A shorter piece of curve would be hidden by its arrowhead. */
const MIN_POLYLINE_LENGTH = 30;
/** In points. A piece this long gets two arrowheads, so that one is clear of the markers. */
const MIN_LENGTH_FOR_TWO_ARROWHEADS = 100;
/** In points of path length. */
const ARROWHEAD_SPACING = 280;
/** Keeps the many turns of a delay's spiral legible. */
const MAX_ARROWHEAD_COUNT = 4;
/** In points. An arrowhead whose centre is this far from a marker's does not touch it. */
const MARKER_CLEARANCE = 13;

/** Returns an arrowhead that points from `start` to `end`, centred `distance` along that segment. */
function createArrowhead(start: Point, end: Point, distance: number): Arrowhead {
  const length = getDistance(start, end);
  const cosine = (end.x - start.x) / length;
  const sine = (end.y - start.y) / length;
  const getVertex = (along: number, across: number): Point => ({
    x: start.x + (distance + along) * cosine - across * sine,
    y: start.y + (distance + along) * sine + across * cosine,
  });
  const triangle = [
    getVertex(ARROWHEAD_HALF_LENGTH, 0),
    getVertex(-ARROWHEAD_HALF_LENGTH, ARROWHEAD_HALF_WIDTH),
    getVertex(-ARROWHEAD_HALF_LENGTH, -ARROWHEAD_HALF_WIDTH),
  ];
  return { center: getVertex(0, 0), triangle };
}

function createPolylineArrowheads(polyline: Polyline): Arrowhead[] {
  const length = getPolylineLength(polyline);
  if (length < MIN_POLYLINE_LENGTH) return [];
  const minCount = length < MIN_LENGTH_FOR_TWO_ARROWHEADS ? 1 : 2;
  const spacing = length / Math.max(Math.ceil(length / ARROWHEAD_SPACING), minCount);
  const arrowheads: Arrowhead[] = [];
  let distanceToNext = spacing / 2;
  for (let index = 1; index < polyline.length; index++) {
    const segmentLength = getDistance(polyline[index - 1], polyline[index]);
    for (; distanceToNext < segmentLength; distanceToNext += spacing) {
      arrowheads.push(createArrowhead(polyline[index - 1], polyline[index], distanceToNext));
    }
    distanceToNext -= segmentLength;
  }
  return arrowheads;
}

/** Crossovers are marked on the unit circle and on the real axis. */
function isClearOfMarkers(point: Point, pane: Pane): boolean {
  const origin = projectPoint(pane, { x: 0, y: 0 });
  const unitRadius = projectX(pane, 1) - origin.x;
  return (
    Math.abs(point.y - origin.y) > MARKER_CLEARANCE &&
    Math.abs(getDistance(origin, point) - unitRadius) > MARKER_CLEARANCE
  );
}

/**
 * Returns triangles, tip first, spread along `polylines` and pointing in their direction. Those that
 * a marker could cover are left out, unless there are no others.
 */
export function createArrowheads(polylines: readonly Polyline[], pane: Pane): Polyline[] {
  const arrowheads = polylines.flatMap(createPolylineArrowheads);
  const clearArrowheads = arrowheads.filter(({ center }) => isClearOfMarkers(center, pane));
  return (clearArrowheads.length > 0 ? clearArrowheads : arrowheads)
    .slice(0, MAX_ARROWHEAD_COUNT)
    .map(({ triangle }) => triangle);
}
