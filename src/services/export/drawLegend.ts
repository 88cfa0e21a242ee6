import { generateUnusedSymbols } from './abbreviateRow';
import {
  alignBaselines,
  drawText,
  type LineDrawing,
  stackLines,
  wrapDrawings,
} from './composeDrawings';
import { drawFormula, drawWrappedExpression } from './drawWrappedExpression';
import { REPORT_WIDTH, TEXT_STYLES } from './reportStyle';
import { listSymbolValues, type SymbolValue } from './symbolValues';
import type { Drawing } from '../drawing/shapes';
import { parseSymbolId } from '../editor/symbols';
import { getFormulas } from '../expression/resolve/definitions';
import type { FigureEntry } from '../plot/plotFigure';
import { SPACING } from '../theme/tokens';
import { drawExpression } from '../typesetting/drawExpression';
import { getWorkspaceColorRole, type WorkspaceId } from '../workspace/workspaceId';

const SINGLE_EXPRESSION_FONT_SIZE = 24;
const OVERLAID_EXPRESSION_FONT_SIZE = 17;
const SYMBOL_FONT_SIZE = 15;
const OVERLAY_ENTRY_GAP = 32;

const SWATCH_SIZE = { width: 24, height: 3 };
/** Points from the top of the swatch to the baseline, which centres it on a digit. */
const SWATCH_BASELINE = 6;

function drawSymbolValue({ token, valueText }: SymbolValue, maxWidth: number): LineDrawing {
  const symbol = drawExpression([token], { fontSize: SYMBOL_FONT_SIZE, maxWidth: maxWidth / 2 });
  const value = drawText(`= ${valueText}`, TEXT_STYLES.body, maxWidth - symbol.width - SPACING.xs);
  return alignBaselines(symbol, value, SPACING.xs);
}

/** Draws the expression above its formulas and the values of its symbols. */
function drawDefinition(
  { row, variables }: FigureEntry,
  fontSize: number,
  maxWidth: number,
): LineDrawing {
  const formulas = getFormulas(variables);
  const unusedSymbols = generateUnusedSymbols([row, ...formulas.values()]);
  const expression = drawWrappedExpression(row, fontSize, maxWidth, unusedSymbols);
  const equations = [...formulas].map(([symbolId, formula]) =>
    drawFormula(parseSymbolId(symbolId), formula, SYMBOL_FONT_SIZE, maxWidth, unusedSymbols),
  );
  const values = listSymbolValues(row, variables).map((value) => drawSymbolValue(value, maxWidth));
  return stackLines(
    [
      expression,
      ...wrapDrawings(equations, SPACING.xl, maxWidth),
      ...wrapDrawings(values, SPACING.sm, maxWidth),
    ],
    SPACING.sm,
  );
}

/** Draws a line in the trace's colour, followed by the workspace's number. */
export function drawTraceKey(workspaceId: WorkspaceId): LineDrawing {
  const fill = getWorkspaceColorRole(workspaceId);
  const swatch: LineDrawing = {
    ...SWATCH_SIZE,
    baseline: SWATCH_BASELINE,
    shapes: [{ kind: 'rectangle', x: 0, y: 0, ...SWATCH_SIZE, fill }],
  };
  return alignBaselines(swatch, drawText(String(workspaceId), TEXT_STYLES.label), SPACING.sm);
}

function drawOverlayEntry(entry: FigureEntry): LineDrawing {
  const key = drawTraceKey(entry.workspaceId);
  const maxWidth = REPORT_WIDTH - key.width - SPACING.md;
  const definition = drawDefinition(entry, OVERLAID_EXPRESSION_FONT_SIZE, maxWidth);
  return alignBaselines(key, definition, SPACING.md);
}

/** Several `entries` get the keys of their traces. */
export function drawLegend(entries: readonly FigureEntry[]): Drawing {
  if (entries.length === 1) {
    return drawDefinition(entries[0], SINGLE_EXPRESSION_FONT_SIZE, REPORT_WIDTH);
  }
  const lines = wrapDrawings(entries.map(drawOverlayEntry), OVERLAY_ENTRY_GAP, REPORT_WIDTH);
  return stackLines(lines, SPACING.lg);
}
