import map from 'lodash/map';

import { abbreviateRow, type Abbreviation, generateUnusedSymbols } from './abbreviateRow';
import { alignBaselines, drawText, type LineDrawing, stackLines } from './composeDrawings';
import { TEXT_STYLES } from './reportStyle';
import { balanceBrackets } from '../editor/brackets';
import { isStructure, type Row, type SymbolToken } from '../editor/nodes';
import { SPACING } from '../theme/tokens';
import { drawExpression } from '../typesetting/drawExpression';
import { breakIntoLines, measureRow } from '../typesetting/lineBreaking';

/** Points. An expression shrinks to this size before it is broken into lines. */
const WRAPPED_FONT_SIZE = 14;
/** Points. A part that cannot be broken shrinks to this size before it is abbreviated. */
const MIN_FONT_SIZE = 11;

/** The editor draws an implied bracket faintly, which in print would look like a defect. */
function addImpliedBrackets(row: Row): Row {
  // Hermes limits nested calls through built-ins, which lodash's `map` is not.
  return map(balanceBrackets(row), (node) =>
    isStructure(node) ? { ...node, slots: node.slots.map(addImpliedBrackets) } : node,
  );
}

function drawFittedLine(row: Row, maxFontSize: number, maxWidth: number): LineDrawing {
  const fontSize = Math.min(maxFontSize, Math.floor(maxWidth) / measureRow(row));
  return drawExpression(row, { fontSize });
}

function drawLines(row: Row, maxWidth: number): LineDrawing {
  const lines = breakIntoLines(row, maxWidth / WRAPPED_FONT_SIZE);
  return stackLines(
    lines.map((line) => drawFittedLine(line, WRAPPED_FONT_SIZE, maxWidth)),
    SPACING.sm,
  );
}

/** Draws "`symbol` =", and beside it what `drawValue` draws in the width that is left. */
function drawEquation(
  symbol: SymbolToken,
  fontSize: number,
  maxWidth: number,
  drawValue: (width: number) => LineDrawing,
): LineDrawing {
  const name = drawExpression([symbol], { fontSize, maxWidth: maxWidth / 2 });
  const label = alignBaselines(name, drawText('=', TEXT_STYLES.body), SPACING.xs);
  return alignBaselines(label, drawValue(maxWidth - label.width - SPACING.xs), SPACING.xs);
}

function drawAbbreviation({ symbol, definition }: Abbreviation, maxWidth: number): LineDrawing {
  return drawEquation(symbol, WRAPPED_FONT_SIZE, maxWidth, (width) => drawLines(definition, width));
}

/** Draws all of `row` within `maxWidth`, and names the parts that are too wide with `unusedSymbols`. */
export function drawWrappedExpression(
  row: Row,
  maxFontSize: number,
  maxWidth: number,
  unusedSymbols = generateUnusedSymbols([row]),
): LineDrawing {
  const { mainRow, abbreviations } = abbreviateRow(
    addImpliedBrackets(row),
    maxWidth / MIN_FONT_SIZE,
    unusedSymbols,
  );
  const fitsOneLine = measureRow(mainRow) * WRAPPED_FONT_SIZE <= maxWidth;
  return stackLines(
    [
      fitsOneLine ? drawFittedLine(mainRow, maxFontSize, maxWidth) : drawLines(mainRow, maxWidth),
      ...abbreviations.map((abbreviation) => drawAbbreviation(abbreviation, maxWidth)),
    ],
    SPACING.md,
  );
}

export function drawFormula(
  symbol: SymbolToken,
  row: Row,
  maxFontSize: number,
  maxWidth: number,
  unusedSymbols = generateUnusedSymbols([[symbol], row]),
): LineDrawing {
  return drawEquation(symbol, maxFontSize, maxWidth, (width) =>
    drawWrappedExpression(row, maxFontSize, width, unusedSymbols),
  );
}
