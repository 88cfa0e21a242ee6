import clamp from 'lodash/clamp';

import { getSpan } from './interval';
import { containsPoint, type Pane } from './pane';
import type { Curve } from './plotView';
import type { Point, Rectangle } from '../drawing/shapes';

/** Connected points in canvas coordinates. */
export type Polyline = readonly Point[];

type Coordinates = Pick<Curve, 'xs' | 'ys'>;

/** In points. Caps a projected coordinate so that the difference of two cannot overflow. */
const MAX_COORDINATE = 1e150;

/** In points. A simplified parametric curve stays this close to its samples. */
const MAX_DEVIATION = 0.3;

/** In points. A longer arc is not simplified, since far off the pane its length loses precision. */
const MAX_SIMPLIFIED_LENGTH = 32;

/** Marks a gap in a list of sample indices. */
const BREAK_INDEX = -1;

/** Returns, in order, the indices of the lowest and highest sample of each one-point column. */
function selectColumnExtremes({ xs, ys }: Coordinates, pane: Pane): number[] {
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
function selectSignificantPoints({ xs, ys }: Coordinates, pane: Pane): number[] {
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

/**
 * Moves `point` towards `other` until it reaches `rectangle`; the result lies outside when the
 * segment misses it. Interpolating from `other` keeps full precision when `point` is far away.
 */
function clipEndpoint(point: Point, other: Point, rectangle: Rectangle): Point {
  const x = clamp(point.x, rectangle.x, rectangle.x + rectangle.width);
  const y = x === point.x ? point.y : interpolate(other.x, other.y, point.x, point.y, x);
  const clippedY = clamp(y, rectangle.y, rectangle.y + rectangle.height);
  return { x: clippedY === y ? x : interpolate(other.y, other.x, y, x, clippedY), y: clippedY };
}

/** Returns v at `u` on the segment from (u0, v0) to (u1, v1), or NaN when `u` is beyond its ends. */
function interpolate(u0: number, v0: number, u1: number, v1: number, u: number): number {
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

function projectSamples(
  { xs, ys }: Coordinates,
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
export function projectGraph(curve: Coordinates, pane: Pane): Polyline[] {
  return projectSamples(curve, selectColumnExtremes(curve, pane), pane);
}

/** Returns the visible parts of a curve that may turn back on itself. */
export function projectParametricCurve(curve: Coordinates, pane: Pane): Polyline[] {
  return projectSamples(curve, selectSignificantPoints(curve, pane), pane);
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getPolylineLength(polyline: Polyline): number {
  let length = 0;
  for (let index = 1; index < polyline.length; index++) {
    length += getDistance(polyline[index - 1], polyline[index]);
  }
  return length;
}

/** Returns SVG path data with coordinates rounded to 0.1 pt. */
export function formatPath(polylines: readonly Polyline[]): string {
  let path = '';
  for (const polyline of polylines) {
    let command = 'M';
    for (const { x, y } of polyline) {
      path += `${command}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      command = 'L';
    }
  }
  return path;
}
