import { getSpan } from '../../math/interval';
import type { Pane } from '../pane';
import type { CurveCoordinates } from '../plotView';

/** In points. A simplified parametric curve stays this close to its samples. */
const MAX_DEVIATION = 0.3;

/** In points. A longer arc is not simplified, since far off the pane its length loses precision. */
const MAX_SIMPLIFIED_LENGTH = 32;

/** In points. A chord of a graph misses its samples by less than the rounding of a path does. */
const MAX_CHORD_ERROR = 0.04;

/** In points. Wider chords would shorten a path by little. */
const MAX_CHORD_WIDTH = 4;

/** Marks a gap in a list of sample indices. */
export const BREAK_INDEX = -1;

/**
 * Returns the last sample after `startIndex` whose chord passes within `maxError` of all between, by
 * the swinging door algorithm: each sample narrows the range of slopes that the chord may have.
 */
function findChordEnd(
  { xs, ys }: CurveCoordinates,
  startIndex: number,
  maxWidth: number,
  maxError: number,
): number {
  const startX = xs[startIndex];
  const startY = ys[startIndex];
  const { length } = xs;
  let minSlope = -Number.MAX_VALUE;
  let maxSlope = Number.MAX_VALUE;
  let index = startIndex + 1;
  for (; index < length; index++) {
    const width = xs[index] - startX;
    const slope = (ys[index] - startY) / width;
    if (!(slope >= minSlope && slope <= maxSlope && width <= maxWidth)) break;
    const slopeError = maxError / width;
    const lowerSlope = slope - slopeError;
    const upperSlope = slope + slopeError;
    if (lowerSlope > minSlope) minSlope = lowerSlope;
    if (upperSlope < maxSlope) maxSlope = upperSlope;
  }
  return Math.max(index - 1, startIndex + 1);
}

/** Returns the indices of the samples of a graph without those that lie on a straight line. */
export function selectChordEnds(curve: CurveCoordinates, pane: Pane): number[] {
  const maxWidth = (MAX_CHORD_WIDTH * getSpan(pane.xRange)) / pane.width;
  const maxError = (MAX_CHORD_ERROR * getSpan(pane.yRange)) / pane.height;
  const indices: number[] = [];
  for (
    let index = 0;
    index < curve.xs.length;
    index = findChordEnd(curve, index, maxWidth, maxError)
  ) {
    indices.push(index);
  }
  return indices;
}

/** Returns, in order, the lowest and the highest of `indices` in each one-point column. */
export function selectColumnExtremes(
  { xs, ys }: CurveCoordinates,
  indices: readonly number[],
  pane: Pane,
): number[] {
  const xMin = pane.xRange.min;
  const columnWidth = getSpan(pane.xRange) / pane.width;
  const { isFinite } = Number;
  const extremes: number[] = [];
  let position = 0;
  while (position < indices.length) {
    let minIndex = indices[position++];
    let maxIndex = minIndex;
    if (!isFinite(ys[minIndex])) {
      extremes.push(Number.isNaN(ys[minIndex]) ? BREAK_INDEX : minIndex);
      continue;
    }
    const columnEnd = xMin + (Math.floor((xs[minIndex] - xMin) / columnWidth) + 1) * columnWidth;
    for (; position < indices.length; position++) {
      const index = indices[position];
      if (!(xs[index] < columnEnd && isFinite(ys[index]))) break;
      if (ys[index] < ys[minIndex]) minIndex = index;
      else if (ys[index] > ys[maxIndex]) maxIndex = index;
    }
    if (minIndex === maxIndex) extremes.push(minIndex);
    else if (minIndex < maxIndex) extremes.push(minIndex, maxIndex);
    else extremes.push(maxIndex, minIndex);
  }
  return extremes;
}

/** Returns the indices of the samples that a chord between their neighbours would visibly miss. */
export function selectSignificantPoints({ xs, ys }: CurveCoordinates, pane: Pane): number[] {
  const xScale = pane.width / getSpan(pane.xRange);
  const yScale = pane.height / getSpan(pane.yRange);
  const measureChord = (start: number, end: number): number =>
    Math.hypot((xs[end] - xs[start]) * xScale, (ys[end] - ys[start]) * yScale);
  const indices: number[] = [];
  let lastIndex = BREAK_INDEX;
  let arcLength = 0;
  for (let index = 0; index < xs.length; index++) {
    const stepLength = measureChord(index, index + 1);
    arcLength += stepLength;
    // An arc of length L lies within √(L² − c²)/2 of its chord of length c.
    const isRedundant =
      lastIndex !== BREAK_INDEX &&
      arcLength < MAX_SIMPLIFIED_LENGTH &&
      arcLength ** 2 - measureChord(lastIndex, index + 1) ** 2 < (2 * MAX_DEVIATION) ** 2;
    if (isRedundant) continue;
    lastIndex = Number.isFinite(xs[index]) && Number.isFinite(ys[index]) ? index : BREAK_INDEX;
    indices.push(lastIndex);
    arcLength = stepLength;
  }
  return indices;
}
