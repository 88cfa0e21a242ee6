import type { Size } from '../drawing/shapes';
import { balanceBrackets } from '../editor/brackets';
import type { Row } from '../editor/nodes';
import { breakIntoLines, measureRow } from '../export/lineBreaking';
import { fitFontSize } from '../typesetting/frame';
import { layoutRow } from '../typesetting/layoutRow';

interface CaptionLayout {
  readonly lines: readonly Row[];
  readonly fontSize: number;
  /** True when a line is wider than the caption, which must then scroll. */
  readonly isOverflowing: boolean;
}

/** In points. At the minimum, the digits of a nested fraction are still readable. */
const MIN_FONT_SIZE = 12;
const MAX_FONT_SIZE = 22;

/** Shrinks `row` towards `preferredSize`, and then breaks it if `maxLineCount` lines hold all of it. */
export function layoutCaption(row: Row, preferredSize: Size, maxLineCount: number): CaptionLayout {
  const fontSize = fitFontSize(layoutRow(row), preferredSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
  const maxWidthInEms = preferredSize.width / MIN_FONT_SIZE;
  const isWithinWidth = (line: Row): boolean => measureRow(line) <= maxWidthInEms;
  if (isWithinWidth(row)) return { lines: [row], fontSize, isOverflowing: false };
  const lines = breakIntoLines(balanceBrackets(row), maxWidthInEms);
  return lines.length <= maxLineCount && lines.every(isWithinWidth)
    ? { lines, fontSize, isOverflowing: false }
    : { lines: [row], fontSize, isOverflowing: true };
}
