import escape from 'lodash/escape';

import { drawReport } from './drawReport';
import type { Report } from './report';
import { serializeSvg } from '../drawing/serializeSvg';
import { formatExpressionText } from '../text/formatExpressionText';
import { GRAPHITE_LIGHT } from '../theme/palettes';

/**
 * Every length is a fraction of the page's width, because the iOS and Android web views print a
 * CSS pixel at different sizes. The content box ends 1.22 widths down a page that is 1.29 (Letter)
 * or 1.41 (A4) widths tall, and a taller report is scaled into it, so there is always one page.
 */
const STYLE_SHEET = `
  @page { margin: 0; }
  body { margin: 0; padding: 8% 9% 0; }
  main { position: relative; padding-top: 139%; }
  svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; overflow: visible; }
`;

/** Returns a self-contained page of vector shapes, dark on white in every theme. */
export function createReportHtml(report: Report, date: Date): string {
  const title = `${report.title}: ${formatExpressionText(report.expressions[0].row)}`;
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escape(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body><main>${serializeSvg(drawReport(report, date), GRAPHITE_LIGHT)}</main></body>
</html>`;
}
