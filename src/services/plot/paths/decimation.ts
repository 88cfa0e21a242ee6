import { getSpan } from '../../math/interval';
import type { Pane } from '../pane';
import type { CurveCoordinates } from '../plotView';

/** In points. A simplified parametric curve stays this close to its samples. */
const MAX_DEVIATION = 0.3;

/** In points. A longer arc is not simplified, since far off the pane its length loses precision. */
const MAX_SIMPLIFIED_LENGTH = 32;

/** Marks a gap in a list of sample indices. */
export const BREAK_INDEX = -1;

/** Returns, in order, the indices of the lowest and highest sample of each one-point column. */
export function selectColumnExtremes({ xs, ys }: CurveCoordinates, pane: Pane): number[] {
  const xMin = pane.xRange.min;
  const columnWidth = getSpan(pane.xRange) / pane.width;
  const { isFinite } = Number;
  const indices: number[] = [];
  let index = 0;
  while (index < xs.length) {
    if (!isFinite(ys[index])) {
      indices.push(Number.isNaN(ys[index]) ? BREAK_INDEX : index);
      index++;
      continue;
    }
    const columnEnd = xMin + (Math.floor((xs[index] - xMin) / columnWidth) + 1) * columnWidth;
    let minIndex = index;
    let maxIndex = index;
    for (index++; index < xs.length && xs[index] < columnEnd && isFinite(ys[index]); index++) {
      if (ys[index] < ys[minIndex]) minIndex = index;
      else if (ys[index] > ys[maxIndex]) maxIndex = index;
    }
    if (minIndex === maxIndex) indices.push(minIndex);
    else if (minIndex < maxIndex) indices.push(minIndex, maxIndex);
    else indices.push(maxIndex, minIndex);
  }
  return indices;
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
