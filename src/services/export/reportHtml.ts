import escape from 'lodash/escape';

import { drawReport } from './drawReport';
import type { Report } from './report';
import { serializeSvg } from '../drawing/serializeSvg';
import type { Size } from '../drawing/shapes';
import { formatExpressionText } from '../text/formatExpressionText';
import { GRAPHITE_LIGHT } from '../theme/palettes';

/** Percent of the page's width: 19 mm on A4. */
const MARGIN_PERCENT = 9;

/**
 * Every length is a percentage of the page's width, because the iOS and Android web views print a
 * CSS pixel at different sizes. A tall report is scaled into `main`, so there is always one page.
 */
function createStyleSheet(pageSize: Size): string {
  const widthPercent = 100 - 2 * MARGIN_PERCENT;
  const heightPercent = Math.floor((100 * pageSize.height) / pageSize.width) - 2 * MARGIN_PERCENT;
  return `
    @page { margin: 0; }
    body { margin: 0; padding-top: ${MARGIN_PERCENT}%; }
    main { position: relative; padding-top: ${heightPercent}%; }
    svg { position: absolute; top: 0; left: ${MARGIN_PERCENT}%; }
    svg { width: ${widthPercent}%; height: 100%; overflow: visible; }
  `;
}

/** Returns a self-contained page of vector shapes, dark on white in every theme. */
export function createReportHtml(report: Report, date: Date, pageSize: Size): string {
  const title = `${report.title}: ${formatExpressionText(report.entries[0].row)}`;
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escape(title)}</title>
<style>${createStyleSheet(pageSize)}</style>
</head>
<body><main>${serializeSvg(drawReport(report, date), GRAPHITE_LIGHT)}</main></body>
</html>`;
}
