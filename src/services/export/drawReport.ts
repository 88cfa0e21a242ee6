import { format } from 'date-fns/format';
import compact from 'lodash/compact';

import { arrangeInColumns, drawText, stackDrawings } from './composeDrawings';
import { drawLegend } from './drawLegend';
import type { Report } from './report';
import { REPORT_WIDTH, TEXT_STYLES } from './reportStyle';
import type { Drawing, TextShape } from '../drawing/shapes';
import type { Readout } from '../plot/plotView';
import { SPACING } from '../theme/tokens';

const HORIZONTAL_RULE: Drawing = {
  width: REPORT_WIDTH,
  height: 1,
  shapes: [{ kind: 'rectangle', x: 0, y: 0, width: REPORT_WIDTH, height: 1, fill: 'border' }],
};

function drawHeader(title: string, date: Date): Drawing {
  const heading = drawText(title, TEXT_STYLES.title);
  const dateLabel: TextShape = {
    ...TEXT_STYLES.caption,
    kind: 'text',
    text: `Rolloff · ${format(date, 'd MMMM yyyy')}`,
    textAnchor: 'end',
    x: REPORT_WIDTH,
    y: heading.baseline,
  };
  const line = { ...heading, shapes: [...heading.shapes, dateLabel] };
  return stackDrawings([line, HORIZONTAL_RULE], SPACING.sm);
}

function drawReadout({ label, value, detail }: Readout, maxWidth: number): Drawing {
  const lines = compact([
    drawText(label, TEXT_STYLES.caption, maxWidth),
    drawText(value, TEXT_STYLES.value, maxWidth),
    detail && drawText(detail, TEXT_STYLES.body, maxWidth),
  ]);
  return stackDrawings(lines, 0);
}

function drawReadouts(readouts: readonly Readout[]): Drawing {
  const columnWidth = REPORT_WIDTH / readouts.length;
  const columns = readouts.map((readout) => drawReadout(readout, columnWidth));
  return stackDrawings([HORIZONTAL_RULE, arrangeInColumns(columns, columnWidth)], SPACING.md);
}

/** Lays out `report` without margins. The PNG and the PDF both show this drawing. */
export function drawReport(report: Report, date: Date): Drawing {
  const { title, expressions, plot, readouts, stabilityText, notes } = report;
  const noteLines = notes.map((note) => drawText(note, TEXT_STYLES.caption, REPORT_WIDTH));
  const sections = compact([
    drawHeader(title, date),
    drawLegend(expressions),
    plot,
    readouts.length > 0 && drawReadouts(readouts),
    stackDrawings(
      compact([
        stabilityText && drawText(stabilityText, TEXT_STYLES.label, REPORT_WIDTH),
        ...noteLines,
      ]),
      SPACING.xs,
    ),
  ]);
  return stackDrawings(sections, SPACING.lg);
}
