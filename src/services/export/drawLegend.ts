import chunk from 'lodash/chunk';

import { arrangeInColumns, combineDrawings, drawText, stackDrawings } from './composeDrawings';
import { drawWrappedExpression } from './drawWrappedExpression';
import { formatParameterValue, type ReportExpression } from './report';
import { REPORT_WIDTH, TEXT_STYLES } from './reportStyle';
import type { Drawing } from '../drawing/shapes';
import { parseSymbolId } from '../editor/symbols';
import type { Slider } from '../sliders/slider';
import { SPACING } from '../theme/tokens';
import { drawExpression } from '../typesetting/drawExpression';
import { getWorkspaceColorRole, type WorkspaceId } from '../workspace/workspaceId';

const SINGLE_EXPRESSION_FONT_SIZE = 24;
const OVERLAID_EXPRESSION_FONT_SIZE = 17;
const SYMBOL_FONT_SIZE = 15;
const SWATCH_SIZE = { width: 24, height: 3 };
const TRACE_KEY_WIDTH = 56;

function drawParameter({ symbolId, value }: Slider): Drawing {
  const symbol = drawExpression([parseSymbolId(symbolId)], { fontSize: SYMBOL_FONT_SIZE });
  const text = drawText(`= ${formatParameterValue(value)}`, TEXT_STYLES.body);
  return combineDrawings([
    { drawing: symbol, x: 0, y: 0 },
    { drawing: text, x: symbol.width + SPACING.xs, y: symbol.baseline - text.baseline },
  ]);
}

function drawParameterGrid(sliders: readonly Slider[], maxWidth: number): Drawing {
  const cells = sliders.map(drawParameter);
  const columnWidth = Math.max(0, ...cells.map((cell) => cell.width)) + SPACING.xs;
  const rows = chunk(cells, Math.floor(maxWidth / columnWidth));
  return stackDrawings(
    rows.map((rowCells) => arrangeInColumns(rowCells, columnWidth)),
    SPACING.xs,
  );
}

/** Draws a line in the trace's colour, followed by the workspace's number. */
function drawTraceKey(workspaceId: WorkspaceId): Drawing {
  const label = drawText(String(workspaceId), TEXT_STYLES.label);
  const fill = getWorkspaceColorRole(workspaceId);
  const swatch: Drawing = {
    ...SWATCH_SIZE,
    shapes: [{ kind: 'rectangle', x: 0, y: 0, ...SWATCH_SIZE, fill }],
  };
  return combineDrawings([
    { drawing: swatch, x: 0, y: (label.height - swatch.height) / 2 },
    { drawing: label, x: swatch.width + SPACING.sm, y: 0 },
  ]);
}

function drawOverlayEntry({ workspaceId, row, sliders }: ReportExpression): Drawing {
  const maxWidth = REPORT_WIDTH - TRACE_KEY_WIDTH;
  const key = drawTraceKey(workspaceId);
  const expression = drawWrappedExpression(row, OVERLAID_EXPRESSION_FONT_SIZE, maxWidth);
  const definition = stackDrawings([expression, drawParameterGrid(sliders, maxWidth)], SPACING.sm);
  return combineDrawings([
    { drawing: key, x: 0, y: Math.max(0, (expression.height - key.height) / 2) },
    { drawing: definition, x: TRACE_KEY_WIDTH, y: 0 },
  ]);
}

/** Draws each expression above its parameter values. Several get the keys of their traces. */
export function drawLegend(expressions: readonly ReportExpression[]): Drawing {
  if (expressions.length > 1) return stackDrawings(expressions.map(drawOverlayEntry), SPACING.lg);

  const [{ row, sliders }] = expressions;
  const expression = drawWrappedExpression(row, SINGLE_EXPRESSION_FONT_SIZE, REPORT_WIDTH);
  return stackDrawings([expression, drawParameterGrid(sliders, REPORT_WIDTH)], SPACING.md);
}
