import sortBy from 'lodash/sortBy';

import {
  alignBaselines,
  drawText,
  type LineDrawing,
  stackLines,
  wrapDrawings,
} from './composeDrawings';
import { drawWrappedExpression } from './drawWrappedExpression';
import type { ReportExpression } from './report';
import { REPORT_WIDTH, TEXT_STYLES } from './reportStyle';
import { listSymbolValues, type SymbolValue } from './symbolValues';
import type { Drawing } from '../drawing/shapes';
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

function drawSymbolValue({ token, valueText }: SymbolValue): LineDrawing {
  const symbol = drawExpression([token], { fontSize: SYMBOL_FONT_SIZE });
  return alignBaselines(symbol, drawText(`= ${valueText}`, TEXT_STYLES.body), SPACING.xs);
}

/** Draws the expression above the values of its symbols. */
function drawDefinition(
  { row, sliders }: ReportExpression,
  fontSize: number,
  maxWidth: number,
): LineDrawing {
  const expression = drawWrappedExpression(row, fontSize, maxWidth);
  const symbolValues = listSymbolValues(row, sliders).map(drawSymbolValue);
  return stackLines([expression, ...wrapDrawings(symbolValues, SPACING.sm, maxWidth)], SPACING.sm);
}

/** Draws a line in the trace's colour, followed by the workspace's number. */
function drawTraceKey(workspaceId: WorkspaceId): LineDrawing {
  const fill = getWorkspaceColorRole(workspaceId);
  const swatch: LineDrawing = {
    ...SWATCH_SIZE,
    baseline: SWATCH_BASELINE,
    shapes: [{ kind: 'rectangle', x: 0, y: 0, ...SWATCH_SIZE, fill }],
  };
  return alignBaselines(swatch, drawText(String(workspaceId), TEXT_STYLES.label), SPACING.sm);
}

function drawOverlayEntry(expression: ReportExpression): LineDrawing {
  const key = drawTraceKey(expression.workspaceId);
  const maxWidth = REPORT_WIDTH - key.width - SPACING.md;
  const definition = drawDefinition(expression, OVERLAID_EXPRESSION_FONT_SIZE, maxWidth);
  return alignBaselines(key, definition, SPACING.md);
}

/** Several `expressions` get the keys of their traces. */
export function drawLegend(expressions: readonly ReportExpression[]): Drawing {
  if (expressions.length === 1) {
    return drawDefinition(expressions[0], SINGLE_EXPRESSION_FONT_SIZE, REPORT_WIDTH);
  }
  const entries = sortBy(expressions, 'workspaceId').map(drawOverlayEntry);
  return stackLines(wrapDrawings(entries, OVERLAY_ENTRY_GAP, REPORT_WIDTH), SPACING.lg);
}
