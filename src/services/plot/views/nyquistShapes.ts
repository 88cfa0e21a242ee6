import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import range from 'lodash/range';

import type { GainCrossover, Margins, PhaseCrossover } from '../../analysis/margins';
import type { Point, Shape } from '../../drawing/shapes';
import { RADIANS_PER_DEGREE, RADIANS_PER_TURN } from '../../math/angles';
import { getCenter, getSpan } from '../../math/interval';
import { containsPoint, projectPoint, type Pane } from '../pane';
import {
  DOTTED_LINE,
  drawComplexAxes,
  drawMarker,
  drawMarkerLabel,
  drawSegment,
  MARGIN_LINE,
  MARKER_LABEL_OFFSET,
} from '../paneShapes';
import { formatGainMarginLabel, formatPhaseMarginLabel } from './frequencyReadouts';
import { formatPath } from '../paths/polylines';
import { projectParametricCurve } from '../paths/projection';

const ARC_SEGMENT_COUNT = 180;

/** In points. */
const CROSS_RADIUS = 5.5;

/** In points. On a smaller unit circle the margins' lines and labels would hide the curve. */
const MIN_ANNOTATED_RADIUS = 56;

/** In degrees. The label of a smaller positive phase margin takes the space under −1. */
const MIN_CLEAR_PHASE_MARGIN = 15;

const CRITICAL_POINT: Point = { x: -1, y: 0 };

/** Returns the path data of an arc of the unit circle. Angles are in radians. */
function formatUnitArc(pane: Pane, startAngle: number, sweepAngle: number): string {
  const angles = range(ARC_SEGMENT_COUNT + 1).map(
    (index) => startAngle + (index / ARC_SEGMENT_COUNT) * sweepAngle,
  );
  const arc = { xs: angles.map(Math.cos), ys: angles.map(Math.sin) };
  return formatPath(projectParametricCurve(arc, pane));
}

/** Samples only the arc near the pane, so that the circle stays round at any zoom. */
function drawUnitCircle(pane: Pane): Shape {
  const centerAngle = Math.atan2(getCenter(pane.yRange), getCenter(pane.xRange));
  const diagonal = Math.hypot(getSpan(pane.xRange), getSpan(pane.yRange));
  const sweepAngle = Math.min(4 * diagonal, RADIANS_PER_TURN);
  const d = formatUnitArc(pane, centerAngle - sweepAngle / 2, sweepAngle);
  return { kind: 'path', id: 'unit-circle', d, ...DOTTED_LINE };
}

function drawCriticalPoint(pane: Pane): Shape[] {
  const { x, y } = projectPoint(pane, CRITICAL_POINT);
  if (!containsPoint(pane, { x, y })) return [];
  const cross = [
    [
      { x: x - CROSS_RADIUS, y },
      { x: x + CROSS_RADIUS, y },
    ],
    [
      { x, y: y - CROSS_RADIUS },
      { x, y: y + CROSS_RADIUS },
    ],
  ];
  return [
    ...drawMarkerLabel(pane, '−1', { x, y: y - MARKER_LABEL_OFFSET }, 'left', 'error'),
    { kind: 'path', id: 'critical-point', d: formatPath(cross), stroke: 'error', strokeWidth: 2.5 },
  ];
}

export function drawNyquistGuides(pane: Pane): Shape[] {
  return [...drawComplexAxes(pane), drawUnitCircle(pane)];
}

function getGainCrossoverPoint({ phaseMarginDeg }: GainCrossover): Point {
  const angle = phaseMarginDeg * RADIANS_PER_DEGREE;
  return { x: -Math.cos(angle), y: -Math.sin(angle) };
}

function getPhaseCrossoverPoint({ gainMarginDb }: PhaseCrossover): Point {
  return { x: -(10 ** (-gainMarginDb / 20)), y: 0 };
}

/** Returns the points of the complex plane at which the tiles' margins are measured. */
export function listMarginPoints({ phaseMargin, gainMargin }: Margins): (Point & { id: string })[] {
  return compact([
    phaseMargin && { id: 'gain-crossover', ...getGainCrossoverPoint(phaseMargin) },
    gainMargin && { id: 'phase-crossover', ...getPhaseCrossoverPoint(gainMargin) },
  ]);
}

/** Draws `text` beside `point` and `yOffset` points below it, if that point is visible. */
function drawPointLabel(
  pane: Pane,
  text: string,
  point: Point,
  side: 'left' | 'right',
  yOffset: number,
): Shape[] {
  const { x, y } = projectPoint(pane, point);
  if (!containsPoint(pane, { x, y })) return [];
  return drawMarkerLabel(pane, text, { x, y: y + yOffset }, side);
}

/** Draws the arc of the unit circle from −1 to the crossover. */
function drawPhaseMargin(pane: Pane, crossover: GainCrossover): Shape[] {
  const { phaseMarginDeg } = crossover;
  const point = getGainCrossoverPoint(crossover);
  const sweepAngle = clamp(phaseMarginDeg, -360, 360) * RADIANS_PER_DEGREE;
  const label = formatPhaseMarginLabel(phaseMarginDeg, crossover.isLead);
  const yOffset = point.y > 0 ? -MARKER_LABEL_OFFSET : MARKER_LABEL_OFFSET;
  const d = formatUnitArc(pane, Math.PI, sweepAngle);
  return [
    { kind: 'path', id: 'phase-margin', d, ...MARGIN_LINE },
    ...drawPointLabel(pane, label, point, point.x < 0 ? 'right' : 'left', yOffset),
  ];
}

/** Draws the part of the real axis from the crossover to −1. */
function drawGainMargin(pane: Pane, crossover: PhaseCrossover, phaseMarginDeg = Infinity): Shape[] {
  const point = getPhaseCrossoverPoint(crossover);
  const label = formatGainMarginLabel(crossover.gainMarginDb);
  const overlapsPhaseLabel = phaseMarginDeg >= 0 && phaseMarginDeg < MIN_CLEAR_PHASE_MARGIN;
  // Above −1 the label must also clear that point's own.
  const yOffset = (overlapsPhaseLabel ? -2.5 : 1) * MARKER_LABEL_OFFSET;
  return [
    ...drawSegment(pane, point, CRITICAL_POINT, { id: 'gain-margin', ...MARGIN_LINE }),
    ...drawPointLabel(pane, label, CRITICAL_POINT, 'left', yOffset),
  ];
}

/** Draws −1 too, so that it lies over the curve and the margins. */
export function drawNyquistMarkers(pane: Pane, margins: Margins): Shape[] {
  const { phaseMargin, gainMargin } = margins;
  const isAnnotated = pane.width / getSpan(pane.xRange) >= MIN_ANNOTATED_RADIUS;
  return [
    ...(isAnnotated && gainMargin
      ? drawGainMargin(pane, gainMargin, phaseMargin?.phaseMarginDeg)
      : []),
    ...(isAnnotated && phaseMargin ? drawPhaseMargin(pane, phaseMargin) : []),
    ...drawCriticalPoint(pane),
    ...listMarginPoints(margins).flatMap((point) => drawMarker(pane, point, point.id)),
  ];
}
