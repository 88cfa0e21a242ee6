import type { evaluateResponse, FrequencyResponse } from '../../analysis/frequencyResponse';
import { computeMargins, type Margins } from '../../analysis/margins';
import { assessClosedLoop } from '../../analysis/stability';
import type { Shape } from '../../drawing/shapes';
import { formatComplex } from '../../formatting/formatComplex';
import { INFINITY_TEXT } from '../../formatting/formatNumber';
import type { Task } from '../../scheduling/task';
import {
  PRECISE_DIGITS,
  formatDecibels,
  formatDegrees,
  formatExactQuantity,
  formatFrequency,
} from '../formatQuantities';
import type { FrequencyUnit } from '../frequencyUnit';
import type { Pane } from '../pane';
import type { PlotAnalysis, Readout, Verdict } from '../plotView';

export const MARGIN_NOTE = 'Margins assume unity negative feedback.';

const NO_CROSSOVER = { value: INFINITY_TEXT, detail: 'no crossover' };

const VERDICTS = {
  stable: { severity: 'success', text: 'Closed loop is stable' },
  marginal: { severity: 'warning', text: 'Closed loop is marginally stable' },
  unstable: { severity: 'error', text: 'Closed loop is unstable' },
} as const satisfies Record<string, Verdict>;

/** Returns the crosshair's lines: the frequency, H, and its magnitude and phase where they exist. */
export function formatResponseLines(
  omega: number,
  { value, magnitudeDb, phaseDeg }: ReturnType<typeof evaluateResponse>,
  unit: FrequencyUnit,
): string[] {
  const frequencyLine = `${unit.variable} = ${formatExactQuantity(omega / unit.radiansPerSecond, unit.symbol)}`;
  const valueLine = formatComplex(value, PRECISE_DIGITS);
  if (!Number.isFinite(magnitudeDb)) return [frequencyLine, valueLine];
  const magnitude = formatDecibels(magnitudeDb, PRECISE_DIGITS);
  const phase = formatDegrees(phaseDeg, PRECISE_DIGITS);
  return [frequencyLine, `${magnitude}, ${phase}`, valueLine];
}

export function formatPhaseMarginLabel(phaseMarginDeg: number): string {
  return `PM ${formatDegrees(phaseMarginDeg)}`;
}

export function formatGainMarginLabel(gainMarginDb: number): string {
  return `GM ${formatDecibels(gainMarginDb)}`;
}

export function createPhaseMarginReadout(
  crossover: Margins['phaseMargin'],
  unit: FrequencyUnit,
): Readout {
  const label = 'Phase margin';
  if (!crossover) return { label, ...NO_CROSSOVER };
  return {
    label,
    value: formatDegrees(crossover.phaseMarginDeg),
    detail: `at ${formatFrequency(crossover.omega, unit)}`,
  };
}

export function createGainMarginReadout(
  crossover: Margins['gainMargin'],
  unit: FrequencyUnit,
): Readout {
  const label = 'Gain margin';
  if (!crossover) return { label, ...NO_CROSSOVER };
  return {
    label,
    value: formatDecibels(crossover.gainMarginDb),
    detail: `at ${formatFrequency(crossover.omega, unit)}`,
  };
}

/** Computes the margins and the stability of the loop; `drawMarkers` marks them in one view. */
export function* analyzeLoop(
  response: FrequencyResponse,
  unit: FrequencyUnit,
  drawMarkers: (pane: Pane, margins: Margins, response: FrequencyResponse) => Shape[],
): Task<PlotAnalysis> {
  const margins = yield* computeMargins(response);
  const closedLoop = assessClosedLoop(response, margins);
  return {
    readouts: [
      createPhaseMarginReadout(margins.phaseMargin, unit),
      createGainMarginReadout(margins.gainMargin, unit),
    ],
    verdict: closedLoop && VERDICTS[closedLoop.stability],
    drawMarkers: (pane) => drawMarkers(pane, margins, response),
  };
}
