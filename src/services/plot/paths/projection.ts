import { clipSegment } from './clipSegment';
import {
  BREAK_INDEX,
  selectChordEnds,
  selectColumnExtremes,
  selectSignificantPoints,
} from './decimation';
import { getSpan } from '../../math/interval';
import type { Pane } from '../pane';
import type { CurveCoordinates } from '../plotView';
import type { Polyline } from './polylines';
import type { Point } from '../../drawing/shapes';

function projectSamples(
  { xs, ys }: CurveCoordinates,
  indices: readonly number[],
  pane: Pane,
): Polyline[] {
  const { x: left, y: top, xRange, yRange } = pane;
  const right = left + pane.width;
  const bottom = top + pane.height;
  const xScale = pane.width / getSpan(xRange);
  const yScale = pane.height / getSpan(yRange);
  const polylines: Point[][] = [];
  let previous: Point | null = null;
  let previousOutcode = 0;
  for (const index of indices) {
    if (index === BREAK_INDEX) {
      previous = null;
      continue;
    }
    const x = left + (xs[index] - xRange.min) * xScale;
    const y = top + (yRange.max - ys[index]) * yScale;
    const point = { x, y };
    // Cohen–Sutherland: one bit for each edge that the point lies beyond.
    const outcode = (x < left ? 1 : x > right ? 2 : 0) | (y < top ? 4 : y > bottom ? 8 : 0);
    if (previous === null) {
      if (outcode === 0) polylines.push([point]);
    } else if ((outcode | previousOutcode) === 0) {
      polylines[polylines.length - 1].push(point);
    } else if ((outcode & previousOutcode) === 0) {
      const segment = clipSegment(previous, point, pane);
      if (segment && previousOutcode === 0) polylines[polylines.length - 1].push(segment[1]);
      else if (segment) polylines.push(segment);
    }
    previous = point;
    previousOutcode = outcode;
  }
  return polylines;
}

/**
 * Returns the visible parts of a curve with ascending `xs`, at two points a column at most. The line
 * leaves the pane towards an infinite y.
 */
export function projectGraph(curve: CurveCoordinates, pane: Pane): Polyline[] {
  const indices = selectColumnExtremes(curve, selectChordEnds(curve, pane), pane);
  return projectSamples(curve, indices, pane);
}

/** Returns the visible parts of a curve that may turn back on itself. */
export function projectParametricCurve(curve: CurveCoordinates, pane: Pane): Polyline[] {
  return projectSamples(curve, selectSignificantPoints(curve, pane), pane);
}
