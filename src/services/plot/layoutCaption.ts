import sumBy from 'lodash/sumBy';

import type { Size } from '../drawing/shapes';
import { balanceBrackets } from '../editor/brackets';
import type { Row } from '../editor/nodes';
import { parseSymbolId } from '../editor/symbols';
import type { FormulaDefinition } from '../expression/resolve/definitions';
import { fitFontSize } from '../typesetting/frame';
import { layoutRow } from '../typesetting/layoutRow';
import { breakIntoLines, measureRow } from '../typesetting/lineBreaking';

interface CaptionLayout {
  readonly lines: readonly Row[];
  readonly fontSize: number;
  readonly formulaFontSize?: number;
  /** True when a line is wider than the caption, which must then scroll. */
  readonly isOverflowing: boolean;
}

/** In points. At the minimum, the digits of a nested fraction are still readable. */
const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 22;
const MAX_FORMULA_FONT_SIZE = 17;

/** In points. The sizes tried, in turn, for an expression of several lines. */
const WRAPPED_FONT_SIZES = [14, 13, 12, MIN_FONT_SIZE];

/** In em. The space before a formula's letter, and the width of its equals sign. */
export const FORMULA_GAP = 1;
export const EQUALS_WIDTH = 1.1;

/** In points. The legend moves to its own line before it would make the caption smaller. */
const COMFORTABLE_FONT_SIZE = 14;

/** Returns the width in em of `row` followed by `formulas`. */
function measureCaption(row: Row, formulas: readonly FormulaDefinition[]): number {
  const measureFormula = (formula: FormulaDefinition): number =>
    FORMULA_GAP +
    measureRow([parseSymbolId(formula.symbolId)]) +
    EQUALS_WIDTH +
    measureRow(formula.row);
  return measureRow(row) + sumBy(formulas, measureFormula);
}

/** Returns the width in points below which the caption is squeezed. */
export function getComfortableWidth(row: Row, formulas: readonly FormulaDefinition[]): number {
  return COMFORTABLE_FONT_SIZE * measureCaption(row, formulas);
}

function fitToHeight(row: Row, height: number): number {
  return fitFontSize(layoutRow(row), { width: Infinity, height }, MIN_FONT_SIZE, MAX_FONT_SIZE);
}

/** Sizes one line that holds `row` and then, in smaller type, the `formulas` that it uses. */
export function layoutFormulaCaption(
  row: Row,
  formulas: readonly FormulaDefinition[],
  { width, height }: Size,
): CaptionLayout {
  // Each drawing rounds its width up to a whole point.
  const usableWidth = width - 2 * formulas.length - 1;
  const widthInEm = measureCaption(row, formulas);
  const maxSizes = formulas.map((formula) => fitToHeight(formula.row, height));
  const formulaFontSize = Math.max(
    Math.min(usableWidth / widthInEm, MAX_FORMULA_FONT_SIZE, ...maxSizes),
    MIN_FONT_SIZE,
  );
  const freeWidth = Math.max(usableWidth - formulaFontSize * widthInEm, 0);
  return {
    lines: [row],
    fontSize: Math.min(formulaFontSize + freeWidth / measureRow(row), fitToHeight(row, height)),
    formulaFontSize,
    isOverflowing: usableWidth < MIN_FONT_SIZE * widthInEm,
  };
}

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
