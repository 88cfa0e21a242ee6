import sumBy from 'lodash/sumBy';

import { getDistance, type Polyline } from './polylines';
import type { Point, Rectangle } from '../../drawing/shapes';

/** A path with no more points than this for each column of its pane is cheap enough as it is. */
const MAX_POINTS_PER_COLUMN = 2;

/** Segments are dropped this many at a time, so that a mere crossing of two arcs leaves no gap. */
const ARC_SEGMENT_COUNT = 8;

/** The cells of 1 pt × 1 pt that a line has passed over. */
interface CoverageGrid {
  readonly isCovered: (point: Point) => boolean;
  readonly coverSegment: (start: Point, end: Point) => void;
}

function createCoverageGrid(area: Rectangle): CoverageGrid {
  // A border of one cell holds the width of a line along the edge.
  const columnCount = Math.ceil(area.width) + 3;
  const cells = new Uint8Array(columnCount * (Math.ceil(area.height) + 3));
  const getCellIndex = (x: number, y: number): number =>
    Math.floor(y - area.y + 1) * columnCount + Math.floor(x - area.x + 1);
  return {
    isCovered: ({ x, y }) => cells[getCellIndex(x, y)] === 1,
    coverSegment(start, end) {
      const stepCount = Math.ceil(getDistance(start, end));
      for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
        const x = start.x + (stepIndex / stepCount) * (end.x - start.x);
        const y = start.y + (stepIndex / stepCount) * (end.y - start.y);
        const topLeftIndex = getCellIndex(x - 0.5, y - 0.5);
        cells[topLeftIndex] = 1;
        cells[topLeftIndex + 1] = 1;
        cells[topLeftIndex + columnCount] = 1;
        cells[topLeftIndex + columnCount + 1] = 1;
      }
    },
  };
}

/**
 * Removes the arcs that lie under the stroke of an earlier one, such as the endless turns of a delay.
 * `polylines` lie within `area`.
 */
export function dropRetracedArcs(polylines: Polyline[], area: Rectangle): Polyline[] {
  if (sumBy(polylines, 'length') <= MAX_POINTS_PER_COLUMN * area.width) return polylines;
  const { isCovered, coverSegment } = createCoverageGrid(area);
  const keptPolylines: Point[][] = [];
  for (const polyline of polylines) {
    for (let index = 0; index < polyline.length - 1; index += ARC_SEGMENT_COUNT) {
      const arc = polyline.slice(index, index + ARC_SEGMENT_COUNT + 1);
      if (arc.every(isCovered)) continue;
      const [start, ...rest] = arc;
      rest.forEach((end, segmentIndex) => coverSegment(arc[segmentIndex], end));
      const previous = keptPolylines.at(-1);
      if (previous?.at(-1) === start) previous.push(...rest);
      else keptPolylines.push(arc);
    }
  }
  return keptPolylines;
}
