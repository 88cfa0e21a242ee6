import { SETTLING_BAND, type StepMetrics } from '../../analysis/step/stepMetrics';
import { evaluateStep, type StepResponse } from '../../analysis/step/stepResponse';
import type { Shape } from '../../drawing/shapes';
import { clampToInterval } from '../../math/interval';
import { formatPreciseValue } from '../formatQuantities';
import { containsPoint, projectPoint, projectY, type Pane } from '../pane';
import {
  drawHorizontalLine,
  drawMarker,
  drawMarkerLabel,
  drawSegment,
  DOTTED_LINE,
  MARKER_LABEL_OFFSET,
  REFERENCE_LINE,
  type LineStyle,
} from '../paneShapes';

export const HIDDEN_POLE_TEXT = 'A zero hides an unstable pole';

const FINAL_VALUE_LINE: LineStyle = {
  ...REFERENCE_LINE,
  id: 'final-value',
  strokeDasharray: '5 4',
};

function drawSettlingBand(pane: Pane, finalValue: number): Shape {
  const [lowerY, upperY] = [-SETTLING_BAND, SETTLING_BAND].map((fraction) =>
    projectY(pane, clampToInterval(finalValue + fraction * Math.abs(finalValue), pane.yRange)),
  );
  const rectangle = { x: pane.x, y: upperY, width: pane.width, height: lowerY - upperY };
  return { kind: 'rectangle', ...rectangle, fill: 'secondaryText', opacity: 0.12 };
}

/** The label is at the right edge, where the curve is flat, and on the side with more room. */
function drawFinalValue(pane: Pane, finalValue: number): Shape[] {
  const end = projectPoint(pane, { x: pane.xRange.max, y: finalValue });
  if (!containsPoint(pane, end)) return [];
  const direction = end.y < pane.y + pane.height / 3 ? 1 : -1;
  const anchor = { x: end.x, y: end.y + direction * 2 * MARKER_LABEL_OFFSET };
  return [
    ...drawHorizontalLine(pane, finalValue, FINAL_VALUE_LINE),
    ...drawMarkerLabel(pane, `Final value: ${formatPreciseValue(finalValue)}`, anchor, 'left'),
  ];
}

function drawMetrics(pane: Pane, step: StepResponse, { peak, settlingTime }: StepMetrics): Shape[] {
  const settlingPoint = { x: settlingTime, y: evaluateStep(step, settlingTime) };
  return [
    ...drawSegment(pane, { x: settlingTime, y: pane.yRange.min }, settlingPoint, DOTTED_LINE),
    ...drawMarker(pane, settlingPoint, 'settling-point'),
    ...(peak ? drawMarker(pane, { x: peak.time, y: peak.value }, 'peak') : []),
  ];
}

function drawHiddenPoleWarning(pane: Pane): Shape[] {
  const anchor = { x: pane.x + pane.width, y: pane.y + pane.height / 2 };
  return drawMarkerLabel(pane, HIDDEN_POLE_TEXT, anchor, 'left', 'error');
}

export function drawStepMarkers(
  pane: Pane,
  step: StepResponse,
  metrics: StepMetrics | null,
): Shape[] {
  const { finalValue, hasHiddenUnstablePole } = step;
  return [
    ...(finalValue ? [drawSettlingBand(pane, finalValue)] : []),
    ...(metrics ? drawMetrics(pane, step, metrics) : []),
    ...(finalValue === null ? [] : drawFinalValue(pane, finalValue)),
    ...(hasHiddenUnstablePole ? drawHiddenPoleWarning(pane) : []),
  ];
}
