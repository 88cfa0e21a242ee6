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

/** The x axis, or the y axis of the pane with this index. */
export type AxisId = 'x' | number;

/** A part of the canvas that follows a gesture on a pane, along one axis or both. */
export interface PaneLayer {
  readonly region: Rectangle;
  readonly followsX: boolean;
  readonly followsY: boolean;
}

/**
 * In points. `top` holds the first title and the card's buttons, `gap` the next title, and `left`
 * and `bottom` the tick labels. All but `gap` and `right` are touch targets.
 */
export const PANE_INSETS = { top: 44, gap: 26, left: 46, right: 18, bottom: 44 } as const;

/** In points. The canvas reaches this far above and below its card, which keeps the insets slim. */
export const CANVAS_OVERHANG = 8;

/** In points. One line of tick labels with its clearance. */
const LABEL_STRIP_HEIGHT = 20;

/** In points. Absorbs the rounding error of a value that lies exactly on a pane's edge. */
const EDGE_TOLERANCE = 0.01;

/** Stacks `paneCount` rectangles of equal height on a canvas of `size`. */
export function layoutPanes(size: Size, paneCount: number): Rectangle[] {
  const { top, gap, left, right, bottom } = PANE_INSETS;
  const width = Math.max(Math.floor(size.width - left - right), 1);
  const height = Math.max(Math.floor((size.height - top - bottom + gap) / paneCount - gap), 1);
  return Array.from({ length: paneCount }, (_, index) => ({
    x: left,
    y: top + index * (height + gap),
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

export function layoutLayers(pane: Pane): Record<'curves' | 'xLabels' | 'yLabels', PaneLayer> {
  const { x, y, width, height } = pane;
  const xStrip = { x: 0, y: y + height, width: x + width + PANE_INSETS.right };
  const yStrip = { x: 0, y: y - LABEL_STRIP_HEIGHT / 2, width: x };
  return {
    curves: { region: { x, y, width, height }, followsX: true, followsY: true },
    xLabels: { region: { ...xStrip, height: LABEL_STRIP_HEIGHT }, followsX: true, followsY: false },
    yLabels: {
      region: { ...yStrip, height: height + LABEL_STRIP_HEIGHT },
      followsX: false,
      followsY: true,
    },
  };
}

/** Returns the part of the canvas that holds the labels of each axis. */
export function layoutAxisRegions(panes: readonly Pane[]): { axisId: AxisId; region: Rectangle }[] {
  const { x, y, width, height } = panes[panes.length - 1];
  return [
    ...panes.map((pane) => ({
      axisId: pane.index,
      region: { x: 0, y: pane.y, width: pane.x, height: pane.height },
    })),
    { axisId: 'x', region: { x, y: y + height, width, height: PANE_INSETS.bottom } },
  ];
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
