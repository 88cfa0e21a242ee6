import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';

import { formatGainMarginLabel, formatPhaseMarginLabel } from './frequencyReadouts';
import { evaluateResponse, type FrequencyResponse } from '../../analysis/frequencyResponse';
import type { Margins } from '../../analysis/margins';
import { computeAsymptotes } from '../../analysis/readouts/asymptotes';
import type { MagnitudePoint } from '../../analysis/readouts/magnitudeProfile';
import type { ResponsePoint } from '../../analysis/responsePoint';
import type { CircleShape, Shape } from '../../drawing/shapes';
import { containsPoint, projectPoint, type Pane } from '../pane';
import {
  DOTTED_LINE,
  drawHorizontalLine,
  drawMarker,
  drawMarkerLabel,
  drawSegment,
  MARGIN_LINE,
  MARKER_LABEL_OFFSET,
  REFERENCE_LINE,
  type LineStyle,
} from '../paneShapes';
import { clipSegment } from '../paths/clipSegment';
import { formatPath, getDistance } from '../paths/polylines';
import { projectParametricCurve } from '../paths/projection';

export const MAGNITUDE_PANE_INDEX = 0;
export const PHASE_PANE_INDEX = 1;

/** In points. A shorter bar has its label beyond the reference line, clear of the trace. */
const MIN_BAR_LENGTH_FOR_SIDE_LABEL = 34;

const ASYMPTOTE_LINE: LineStyle = {
  stroke: 'secondaryText',
  strokeWidth: 1.25,
  strokeDasharray: '5 4',
};

/** A margin as a vertical bar from the trace to the reference level, in plot coordinates. */
interface MarginBar {
  readonly id: string;
  readonly x: number;
  readonly traceY: number;
  readonly referenceY: number;
  readonly label: string;
}

function drawMarginBar(pane: Pane, { id, x, traceY, referenceY, label }: MarginBar): Shape[] {
  const bar = clipSegment(
    projectPoint(pane, { x, y: traceY }),
    projectPoint(pane, { x, y: referenceY }),
    pane,
  );
  if (!bar) return [];
  const [traceEnd, referenceEnd] = bar;
  const isTraceAbove = traceY > referenceY;
  const isLong = Math.abs(referenceEnd.y - traceEnd.y) >= MIN_BAR_LENGTH_FOR_SIDE_LABEL;
  const outwardOffset = isTraceAbove ? MARKER_LABEL_OFFSET : -MARKER_LABEL_OFFSET;
  const fitsBeyondReference = containsPoint(pane, {
    ...referenceEnd,
    y: referenceEnd.y + 2 * outwardOffset,
  });
  const y = referenceEnd.y + (isLong || !fitsBeyondReference ? -outwardOffset : outwardOffset);
  // Traces mostly fall with frequency, so this is the side on which they leave the reference line.
  const side = isTraceAbove ? 'left' : 'right';
  return [
    { kind: 'path', id, d: formatPath([bar]), ...MARGIN_LINE },
    ...drawMarkerLabel(pane, label, { x: referenceEnd.x, y }, side),
  ];
}

/** Draws this pane's half of the dotted line that links the two traces at `omega`. */
function drawCrossoverLine(pane: Pane, omega: number, response: FrequencyResponse): Shape[] {
  const { magnitudeDb, phaseDeg } = evaluateResponse(response, omega);
  const x = Math.log10(omega);
  const [y, edgeY] =
    pane.index === MAGNITUDE_PANE_INDEX
      ? [magnitudeDb, pane.yRange.min]
      : [phaseDeg, pane.yRange.max];
  return drawSegment(pane, { x, y: edgeY }, { x, y }, DOTTED_LINE);
}

function drawPhaseMargin(
  pane: Pane,
  margin: Margins['phaseMargin'],
  response: FrequencyResponse,
): Shape[] {
  if (!margin) return [];
  const { omega, phaseMarginDeg } = margin;
  const x = Math.log10(omega);
  if (pane.index === MAGNITUDE_PANE_INDEX) return drawMarker(pane, { x, y: 0 }, 'gain-crossover');
  const { phaseDeg } = evaluateResponse(response, omega);
  const label = formatPhaseMarginLabel(phaseMarginDeg, margin.isLead);
  return drawMarginBar(pane, {
    id: 'phase-margin',
    x,
    traceY: phaseDeg,
    referenceY: phaseDeg - phaseMarginDeg,
    label,
  });
}

function drawGainMargin(
  pane: Pane,
  margin: Margins['gainMargin'],
  response: FrequencyResponse,
): Shape[] {
  if (!margin) return [];
  const { omega, gainMarginDb } = margin;
  const x = Math.log10(omega);
  if (pane.index === PHASE_PANE_INDEX) {
    return drawMarker(
      pane,
      { x, y: evaluateResponse(response, omega).phaseDeg },
      'phase-crossover',
    );
  }
  const label = formatGainMarginLabel(gainMarginDb);
  return drawMarginBar(pane, { id: 'gain-margin', x, traceY: -gainMarginDb, referenceY: 0, label });
}

/** Draws the odd multiples of 180° from which the margins are measured, or −180° without any. */
function drawCriticalPhases(
  pane: Pane,
  { phaseMargin, gainMargin }: Margins,
  response: FrequencyResponse,
): Shape[] {
  if (pane.index !== PHASE_PANE_INDEX) return [];
  const getPhaseDeg = (omega: number): number => evaluateResponse(response, omega).phaseDeg;
  const phasesDeg = [
    phaseMargin ? getPhaseDeg(phaseMargin.omega) - phaseMargin.phaseMarginDeg : NaN,
    gainMargin ? getPhaseDeg(gainMargin.omega) : NaN,
  ]
    .filter(Number.isFinite)
    .map((phaseDeg) => 360 * Math.floor(phaseDeg / 360) + 180);
  return (phasesDeg.length > 0 ? uniq(phasesDeg) : [-180]).flatMap((phaseDeg) =>
    drawHorizontalLine(pane, phaseDeg, { id: 'critical-phase', ...REFERENCE_LINE }),
  );
}

/** Returns the frequencies of the margins that the tiles show, without ω = 0, which a log axis lacks. */
function listMarginFrequencies({ phaseMargin, gainMargin }: Margins): number[] {
  return [phaseMargin?.omega ?? 0, gainMargin?.omega ?? 0].filter((omega) => omega > 0);
}

export function drawMarginMarkers(
  pane: Pane,
  margins: Margins,
  response: FrequencyResponse,
): Shape[] {
  return [
    ...drawCriticalPhases(pane, margins, response),
    ...listMarginFrequencies(margins).flatMap((omega) => drawCrossoverLine(pane, omega, response)),
    ...drawPhaseMargin(pane, margins.phaseMargin, response),
    ...drawGainMargin(pane, margins.gainMargin, response),
  ];
}

/** Marks `extrema` in magnitude and `cutoffs` in both panes, but none that overlaps an earlier one. */
export function drawResponseMarkers(
  pane: Pane,
  extrema: readonly (MagnitudePoint | null)[],
  cutoffs: readonly (ResponsePoint | null)[],
): Shape[] {
  const drawAt = (omega: number, y: number, id: string): CircleShape[] =>
    drawMarker(pane, { x: Math.log10(omega), y }, id);
  const isMagnitude = pane.index === MAGNITUDE_PANE_INDEX;
  const markers = [
    ...compact(isMagnitude ? extrema : []).flatMap(({ omega, magnitudeDb }) =>
      drawAt(omega, magnitudeDb, 'extremum'),
    ),
    ...compact(cutoffs).flatMap(({ omega, magnitudeDb, phaseDeg }) =>
      drawAt(omega, isMagnitude ? magnitudeDb : phaseDeg, 'cutoff'),
    ),
  ];
  return uniqWith(markers, (first, second) => getDistance(first, second) < 2 * first.radius);
}

export function drawAsymptotes(pane: Pane, response: FrequencyResponse): Shape[] {
  const { min, max } = pane.xRange;
  const asymptotes = computeAsymptotes(response, { omegaMin: 10 ** min, omegaMax: 10 ** max });
  if (!asymptotes) return [];
  const name = pane.index === MAGNITUDE_PANE_INDEX ? 'magnitude' : 'phase';
  const { omegas, values } = asymptotes[name];
  const d = formatPath(projectParametricCurve({ xs: omegas.map(Math.log10), ys: values }, pane));
  return [{ kind: 'path', id: `${name}-asymptote`, d, ...ASYMPTOTE_LINE }];
}
