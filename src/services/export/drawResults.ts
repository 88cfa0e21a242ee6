import compact from 'lodash/compact';

import {
  alignBaselines,
  arrangeInColumns,
  drawParagraph,
  drawText,
  type LineDrawing,
  stackDrawings,
  stackLines,
  type TextStyle,
} from './composeDrawings';
import { drawTraceKey } from './drawLegend';
import { HORIZONTAL_RULE, REPORT_WIDTH, TEXT_STYLES } from './reportStyle';
import type { Drawing } from '../drawing/shapes';
import type { FigureEntry } from '../plot/plotFigure';
import type { Readout } from '../plot/plotView';
import { SPACING } from '../theme/tokens';

function drawReadout(
  { label, value, detail }: Readout,
  valueStyle: TextStyle,
  maxWidth: number,
): LineDrawing {
  const lines = compact([
    drawText(label, TEXT_STYLES.caption, maxWidth),
    drawText(value, valueStyle, maxWidth),
    detail && drawText(detail, TEXT_STYLES.body, maxWidth),
  ]);
  return stackLines(lines, 0);
}

function drawEntryResults(
  { readouts, statement }: FigureEntry,
  valueStyle: TextStyle,
  width: number,
): LineDrawing {
  const columnWidth = width / readouts.length;
  const columns = readouts.map((readout) => drawReadout(readout, valueStyle, columnWidth));
  const lines = compact([
    columns.length > 0 && arrangeInColumns(columns, columnWidth),
    statement && drawParagraph(statement, TEXT_STYLES.label, width),
  ]);
  return stackLines(lines, SPACING.xs);
}

function drawOverlayResults(entry: FigureEntry): Drawing {
  const key = drawTraceKey(entry.workspaceId);
  const width = REPORT_WIDTH - key.width - SPACING.md;
  return alignBaselines(key, drawEntryResults(entry, TEXT_STYLES.overlayValue, width), SPACING.md);
}

/** Draws a ruled row for each entry that has results, in aligned columns for comparison. */
export function drawResults(entries: readonly FigureEntry[]): Drawing {
  const rows = entries
    .filter(({ readouts, statement }) => readouts.length > 0 || statement !== null)
    .map((entry) =>
      entries.length === 1
        ? drawEntryResults(entry, TEXT_STYLES.value, REPORT_WIDTH)
        : drawOverlayResults(entry),
    );
  return stackDrawings(
    rows.flatMap((row) => [HORIZONTAL_RULE, row]),
    SPACING.sm,
  );
}
