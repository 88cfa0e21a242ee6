import type { RowBox, VerticalExtent } from './boxes';
import { clampNumber } from './clampNumber';
import { DISPLAY_STYLE, LINE_DEPTH, LINE_HEIGHT, UNITS_PER_EM } from './mathStyle';
import type { Point, Size } from '../drawing/shapes';

/** Locates a row in a view: `x` and `y` are its origin in points. */
export interface RowFrame extends Point {
  readonly box: RowBox;
  readonly pointsPerUnit: number;
}

/** Extends `box` to a full line, so that rows with and without descenders share a baseline. */
export function getLineExtent(
  { height, depth }: VerticalExtent,
  style = DISPLAY_STYLE,
): VerticalExtent {
  return {
    height: Math.max(height, LINE_HEIGHT * style.scale),
    depth: Math.max(depth, LINE_DEPTH * style.scale),
  };
}

/** Returns the largest font size in the given range at which `box` fits, or else the smallest. */
export function fitFontSize(
  box: RowBox,
  size: Size,
  minFontSize: number,
  maxFontSize: number,
): number {
  const { height, depth } = getLineExtent(box);
  const pointsPerUnit = Math.min(
    size.width / Math.max(box.width, 1),
    size.height / (height + depth),
  );
  return clampNumber(pointsPerUnit * UNITS_PER_EM, minFontSize, maxFontSize);
}
