import type { Point, Rectangle, Size } from '../drawing/shapes';
import { getSpan, type Interval } from '../math/interval';
import type { Viewport } from '../workspace/plotState';

/** A plotting area: its rectangle on the canvas and the ranges that it shows. */
export interface Pane extends Rectangle {
  /** 0 for the top pane. */
  readonly index: number;
  readonly xRange: Interval;
  readonly yRange: Interval;
}

/** In points. `top` is above every pane and holds its title; `left` and `bottom` hold tick labels. */
export const PANE_INSETS = { top: 28, left: 46, right: 18, bottom: 36 } as const;

/** In points. Absorbs the rounding error of a value that lies exactly on a pane's edge. */
const EDGE_TOLERANCE = 0.01;

/** Stacks `paneCount` rectangles of equal height on a canvas of `size`. */
export function layoutPanes(size: Size, paneCount: number): Rectangle[] {
  const { top, left, right, bottom } = PANE_INSETS;
  const width = Math.max(Math.floor(size.width - left - right), 1);
  const height = Math.max(Math.floor((size.height - bottom) / paneCount - top), 1);
  return Array.from({ length: paneCount }, (_, index) => ({
    x: left,
    y: top + index * (height + top),
    width,
    height,
  }));
}

export function createPanes(rectangles: readonly Rectangle[], viewport: Viewport): Pane[] {
  return rectangles.map((rectangle, index) => ({
    ...rectangle,
    index,
    xRange: viewport.xRange,
    yRange: viewport.yRanges[index],
  }));
}

export function projectX(pane: Pane, x: number): number {
  return pane.x + ((x - pane.xRange.min) / getSpan(pane.xRange)) * pane.width;
}

export function projectY(pane: Pane, y: number): number {
  return pane.y + ((pane.yRange.max - y) / getSpan(pane.yRange)) * pane.height;
}

/** Converts plot coordinates to canvas coordinates. */
export function projectPoint(pane: Pane, { x, y }: Point): Point {
  return { x: projectX(pane, x), y: projectY(pane, y) };
}

export function containsPoint(rectangle: Rectangle, { x, y }: Point): boolean {
  return (
    x >= rectangle.x - EDGE_TOLERANCE &&
    x <= rectangle.x + rectangle.width + EDGE_TOLERANCE &&
    y >= rectangle.y - EDGE_TOLERANCE &&
    y <= rectangle.y + rectangle.height + EDGE_TOLERANCE
  );
}
