import { clampNumber } from './clampNumber';
import { fitFontSize, getLineExtent, type RowFrame } from './frame';
import { layoutRow } from './layoutRow';
import { LINE_DEPTH, UNITS_PER_EM } from './mathStyle';
import type { Point, Rectangle, Size } from '../drawing/shapes';
import type { Row } from '../editor/nodes';
import { SPACING } from '../theme/tokens';

/** Points, for a short expression. The size grows with the editor's width between these two. */
const PHONE_FONT_SIZE = 32;
const TABLET_FONT_SIZE = 48;
const EMS_PER_LINE = 12;

/** At half size on a phone an exponent is 11 pt, and a digit is still wide enough to tap beside. */
const MIN_FONT_SCALE = 0.5;

/**
 * Points. Android draws each Svg into one bitmap, so a large expression is drawn in tiles. A
 * multiple of 160 is a whole number of pixels at every density, so that tiles meet without a seam.
 */
const TILE_SIZE = 320;

/** Points beyond the viewport that are drawn ahead of a scroll. */
export const OVERSCAN = 200;

const HORIZONTAL_PADDING = SPACING.lg;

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
  const maxFontSize = clampNumber(
    viewportSize.width / EMS_PER_LINE,
    PHONE_FONT_SIZE,
    TABLET_FONT_SIZE,
  );
  // A cursor in the lowest row reaches this far below the glyphs.
  const verticalPadding = Math.ceil((LINE_DEPTH / UNITS_PER_EM) * maxFontSize);
  const innerSize = {
    width: viewportSize.width - 2 * HORIZONTAL_PADDING,
    height: viewportSize.height - 2 * verticalPadding,
  };
  const fontSize = fitFontSize(box, innerSize, MIN_FONT_SCALE * maxFontSize, maxFontSize);
  const pointsPerUnit = fontSize / UNITS_PER_EM;

  const extent = getLineExtent(box);
  const width = box.width * pointsPerUnit;
  const height = (extent.height + extent.depth) * pointsPerUnit;
  const top = verticalPadding + Math.max(0, Math.floor((innerSize.height - height) / 2));
  return {
    frame: { box, pointsPerUnit, x: HORIZONTAL_PADDING, y: top + extent.height * pointsPerUnit },
    bounds: { x: HORIZONTAL_PADDING, y: top, width: Math.ceil(width), height: Math.ceil(height) },
    viewportSize,
    maxScrollOffset: {
      x: Math.max(0, Math.round(width - innerSize.width)),
      y: Math.max(0, Math.round(height - innerSize.height)),
    },
  };
}

function clampScrollOffset({ maxScrollOffset }: EditorLayout, { x, y }: Point): Point {
  return { x: clampNumber(x, 0, maxScrollOffset.x), y: clampNumber(y, 0, maxScrollOffset.y) };
}

/** `freeLength` is the viewport's length less the target's. */
function getAxisOffset(
  offset: number,
  targetStart: number,
  freeLength: number,
  maxMargin: number,
): number {
  const margin = Math.min(maxMargin, freeLength / 2);
  return clampNumber(offset, targetStart + margin - freeLength, targetStart - margin);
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

/** Returns the start of the first tile to draw, in points from the start of the expression. */
function getFirstTileStart(viewportStart: number): number {
  return Math.max(0, Math.floor((viewportStart - OVERSCAN) / TILE_SIZE)) * TILE_SIZE;
}

/** Lists the tiles of the expression that lie within `OVERSCAN` of the viewport. */
export function listVisibleTiles(layout: EditorLayout, scrollOffset: Point): Rectangle[] {
  const { bounds, viewportSize } = layout;
  const { x, y } = clampScrollOffset(layout, scrollOffset);
  const right = Math.min(bounds.width, x - bounds.x + viewportSize.width + OVERSCAN);
  const bottom = Math.min(bounds.height, y - bounds.y + viewportSize.height + OVERSCAN);
  const tiles: Rectangle[] = [];
  for (let top = getFirstTileStart(y - bounds.y); top < bottom; top += TILE_SIZE) {
    for (let left = getFirstTileStart(x - bounds.x); left < right; left += TILE_SIZE) {
      tiles.push({
        x: bounds.x + left,
        y: bounds.y + top,
        width: Math.min(TILE_SIZE, bounds.width - left),
        height: Math.min(TILE_SIZE, bounds.height - top),
      });
    }
  }
  return tiles;
}
