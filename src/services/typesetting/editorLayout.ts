import clamp from 'lodash/clamp';
import range from 'lodash/range';

import { fitFontSize, getLineExtent, type RowFrame } from './frame';
import { layoutRow } from './layoutRow';
import { UNITS_PER_EM } from './mathStyle';
import type { Point, Rectangle, Size } from '../drawing/shapes';
import type { Row } from '../editor/nodes';
import { SPACING } from '../theme/tokens';

/** Points. At the minimum, a script of a script is still 10 pt. */
const MAX_EDITOR_FONT_SIZE = 32;
const MIN_EDITOR_FONT_SIZE = 20;

/**
 * Points. Android draws each Svg into one bitmap, so a large expression is drawn in tiles. A
 * multiple of 160 is a whole number of pixels at every density, so that tiles meet without a seam.
 */
const TILE_SIZE = 320;

/** Points beyond the viewport that are drawn ahead of a scroll. */
export const OVERSCAN = 200;

const PADDING: Point = { x: SPACING.lg, y: SPACING.xs };

/** Points of context that stay in view around the cursor. */
const SCROLL_MARGIN: Point = { x: 48, y: 20 };

/** Coordinates are in points from the top left corner of the scrollable content. */
export interface EditorLayout {
  readonly frame: RowFrame;
  /** Whole points that contain the expression. */
  readonly bounds: Rectangle;
  readonly viewportSize: Size;
  readonly maxScrollOffset: Point;
}

/** Sets `row` left-aligned and vertically centred, as large as fits within the font size limits. */
export function layoutEditor(row: Row, viewportSize: Size): EditorLayout {
  const box = layoutRow(row);
  const innerSize = {
    width: viewportSize.width - 2 * PADDING.x,
    height: viewportSize.height - 2 * PADDING.y,
  };
  const fontSize = fitFontSize(box, innerSize, MIN_EDITOR_FONT_SIZE, MAX_EDITOR_FONT_SIZE);
  const pointsPerUnit = fontSize / UNITS_PER_EM;

  const extent = getLineExtent(box);
  const width = box.width * pointsPerUnit;
  const height = (extent.height + extent.depth) * pointsPerUnit;
  const top = PADDING.y + Math.max(0, Math.floor((innerSize.height - height) / 2));
  return {
    frame: { box, pointsPerUnit, x: PADDING.x, y: top + extent.height * pointsPerUnit },
    bounds: { x: PADDING.x, y: top, width: Math.ceil(width), height: Math.ceil(height) },
    viewportSize,
    maxScrollOffset: {
      x: Math.max(0, Math.round(width - innerSize.width)),
      y: Math.max(0, Math.round(height - innerSize.height)),
    },
  };
}

function clampScrollOffset({ maxScrollOffset }: EditorLayout, { x, y }: Point): Point {
  return { x: clamp(x, 0, maxScrollOffset.x), y: clamp(y, 0, maxScrollOffset.y) };
}

/** `freeLength` is the viewport's length less the target's. */
function getAxisOffset(
  offset: number,
  targetStart: number,
  freeLength: number,
  maxMargin: number,
): number {
  const margin = Math.min(maxMargin, freeLength / 2);
  return clamp(offset, targetStart + margin - freeLength, targetStart - margin);
}

/** Returns the scroll offset nearest to `scrollOffset` at which `target` is in view. */
export function getOffsetToReveal(
  layout: EditorLayout,
  scrollOffset: Point,
  target: Rectangle,
): Point {
  const { width, height } = layout.viewportSize;
  return clampScrollOffset(layout, {
    x: getAxisOffset(scrollOffset.x, target.x, width - target.width, SCROLL_MARGIN.x),
    y: getAxisOffset(scrollOffset.y, target.y, height - target.height, SCROLL_MARGIN.y),
  });
}

/** Returns the starts of the tiles along one axis, in points from the start of the expression. */
function listTileStarts(viewportStart: number, viewportLength: number, length: number): number[] {
  const firstStart = Math.max(0, Math.floor((viewportStart - OVERSCAN) / TILE_SIZE)) * TILE_SIZE;
  return range(firstStart, Math.min(length, viewportStart + viewportLength + OVERSCAN), TILE_SIZE);
}

/** Lists the tiles of the expression that lie within `OVERSCAN` of the viewport. */
export function listVisibleTiles(layout: EditorLayout, scrollOffset: Point): Rectangle[] {
  const { bounds, viewportSize } = layout;
  const { x, y } = clampScrollOffset(layout, scrollOffset);
  const lefts = listTileStarts(x - bounds.x, viewportSize.width, bounds.width);
  const tops = listTileStarts(y - bounds.y, viewportSize.height, bounds.height);
  return tops.flatMap((top) =>
    lefts.map((left) => ({
      x: bounds.x + left,
      y: bounds.y + top,
      width: Math.min(TILE_SIZE, bounds.width - left),
      height: Math.min(TILE_SIZE, bounds.height - top),
    })),
  );
}
