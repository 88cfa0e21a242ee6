import dayjs from 'dayjs';
import compact from 'lodash/compact';

import { drawParagraph, drawText, stackDrawings } from './composeDrawings';
import { drawLegend } from './drawLegend';
import { drawResults } from './drawResults';
import type { Report } from './report';
import { HORIZONTAL_RULE, REPORT_WIDTH, TEXT_STYLES } from './reportStyle';
import type { Drawing, TextShape } from '../drawing/shapes';
import { SPACING } from '../theme/tokens';

function drawHeader(title: string, date: Date): Drawing {
  const heading = drawText(title, TEXT_STYLES.title);
  const dateLabel: TextShape = {
    ...TEXT_STYLES.caption,
    kind: 'text',
    text: `Rolloff · ${dayjs(date).format('D MMMM YYYY')}`,
    textAnchor: 'end',
    x: REPORT_WIDTH,
    y: heading.baseline,
  };
  const line = { ...heading, shapes: [...heading.shapes, dateLabel] };
  return stackDrawings([line, HORIZONTAL_RULE], SPACING.sm);
}

/** Lays out `report` without margins. The PNG and the PDF both show this drawing. */
export function drawReport(report: Report, date: Date): Drawing {
  const { title, entries, plot, notes } = report;
  const noteLines = notes.map((note) => drawParagraph(note, TEXT_STYLES.caption, REPORT_WIDTH));
  const sections = compact([
    drawHeader(title, date),
    drawLegend(entries),
    plot,
    drawResults(entries),
    stackDrawings(noteLines, SPACING.xs),
  ]);
  return stackDrawings(sections, SPACING.lg);
}
