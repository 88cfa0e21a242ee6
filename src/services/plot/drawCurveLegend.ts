import sumBy from 'lodash/sumBy';

import { PANE_TITLE_OFFSET } from './axes/drawAxes';
import { DASHED_LINE, STROKE_WIDTHS } from './drawTrace';
import type { Pane } from './pane';
import { drawLabel, estimateLabelWidth, LABEL_BASELINE_OFFSET } from './paneShapes';
import { formatPath } from './paths/polylines';
import type { WorkspaceTrace } from './plotView';
import type { Shape } from '../drawing/shapes';
import { getWorkspaceColorRole } from '../workspace/workspaceId';

/** In points. */
const SWATCH_WIDTH = 15;
const LABEL_INDENT = 20;
const ENTRY_GAP = 10;

/** Draws the key to the labelled curves of `trace`, after the `title` of `pane`. */
export function drawCurveLegend(trace: WorkspaceTrace, pane: Pane, title: string): Shape[] {
  const stroke = getWorkspaceColorRole(trace.workspaceId);
  const baseline = pane.y - PANE_TITLE_OFFSET;
  const y = baseline - LABEL_BASELINE_OFFSET;
  const startX = pane.x + estimateLabelWidth(title) + ENTRY_GAP;
  const entries = trace.curves.flatMap(({ legendLabel: label, isDashed }) =>
    label ? [{ label, isDashed, width: LABEL_INDENT + estimateLabelWidth(label) + ENTRY_GAP }] : [],
  );
  return entries.flatMap(({ label, isDashed }, index): Shape[] => {
    const x = startX + sumBy(entries.slice(0, index), 'width');
    const d = formatPath([[x, x + SWATCH_WIDTH].map((endX) => ({ x: endX, y }))]);
    return [
      { kind: 'path', d, stroke, strokeWidth: STROKE_WIDTHS.active, ...(isDashed && DASHED_LINE) },
      drawLabel(label, { x: x + LABEL_INDENT, y: baseline }, { textAnchor: 'start' }),
    ];
  });
}
