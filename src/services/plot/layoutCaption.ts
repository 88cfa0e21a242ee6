import type { Size } from '../drawing/shapes';
import { balanceBrackets } from '../editor/brackets';
import type { Row } from '../editor/nodes';
import { fitFontSize } from '../typesetting/frame';
import { layoutRow } from '../typesetting/layoutRow';
import { breakIntoLines, measureRow } from '../typesetting/lineBreaking';

interface CaptionLayout {
  readonly lines: readonly Row[];
  readonly fontSize: number;
  /** True when a line is wider than the caption, which must then scroll. */
  readonly isOverflowing: boolean;
}

/** In points. At the minimum, the digits of a nested fraction are still readable. */
const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 22;

/** In points. The sizes tried, in turn, for an expression of several lines. */
const WRAPPED_FONT_SIZES = [14, 13, 12, MIN_FONT_SIZE];

/** Shrinks `row` towards `preferredSize`, and then breaks it if `maxLineCount` lines hold all of it. */
export function layoutCaption(row: Row, preferredSize: Size, maxLineCount: number): CaptionLayout {
  const fontSize = fitFontSize(layoutRow(row), preferredSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
  const { width } = preferredSize;
  if (measureRow(row) * MIN_FONT_SIZE <= width)
    return { lines: [row], fontSize, isOverflowing: false };
  for (const wrappedFontSize of WRAPPED_FONT_SIZES) {
    const lines = breakIntoLines(balanceBrackets(row), width / wrappedFontSize);
    const isWithinWidth = lines.every((line) => measureRow(line) * wrappedFontSize <= width);
    if (isWithinWidth && lines.length <= maxLineCount) {
      return { lines, fontSize: wrappedFontSize, isOverflowing: false };
    }
  }
  return { lines: [row], fontSize, isOverflowing: true };
}
