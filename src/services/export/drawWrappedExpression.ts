import map from 'lodash/map';

import { abbreviateRow, type Abbreviation } from './abbreviateRow';
import { alignBaselines, drawText, type LineDrawing, stackLines } from './composeDrawings';
import { TEXT_STYLES } from './reportStyle';
import { balanceBrackets } from '../editor/brackets';
import { isStructure, type Row } from '../editor/nodes';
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

function drawAbbreviation({ symbol, definition }: Abbreviation, maxWidth: number): LineDrawing {
  const name = drawExpression([symbol], { fontSize: WRAPPED_FONT_SIZE });
  const label = alignBaselines(name, drawText('=', TEXT_STYLES.body), SPACING.xs);
  const lines = drawLines(definition, maxWidth - label.width - SPACING.xs);
  return alignBaselines(label, lines, SPACING.xs);
}

/** Draws all of `row` within `maxWidth`. Unlike a list on screen, an export never crops it. */
export function drawWrappedExpression(
  row: Row,
  maxFontSize: number,
  maxWidth: number,
): LineDrawing {
  const { mainRow, abbreviations } = abbreviateRow(
    addImpliedBrackets(row),
    maxWidth / MIN_FONT_SIZE,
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
