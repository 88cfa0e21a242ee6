import compact from 'lodash/compact';

import {
  createCutoffReadout,
  createExtremumReadout,
  createFrequencyReadout,
  createSlopeReadout,
  formatMagnitude,
} from './frequencyReadouts/magnitudeTiles';
import { createGainMarginReadout, createPhaseMarginReadout } from './frequencyReadouts/marginTiles';
import type { evaluateResponse, FrequencyResponse } from '../../analysis/frequencyResponse';
import { computeMargins } from '../../analysis/margins';
import { computeClosedLoopMetrics } from '../../analysis/readouts/closedLoopMetrics';
import { computeResponseMetrics } from '../../analysis/readouts/responseMetrics';
import { assessClosedLoop } from '../../analysis/stability';
import { formatComplex } from '../../formatting/formatComplex';
import type { Task } from '../../scheduling/task';
import {
  formatDecibels,
  formatDegrees,
  formatExactQuantity,
  PRECISE_DIGITS,
} from '../formatQuantities';
import type { FrequencyUnit } from '../frequencyUnit';
import type { PlotAnalysis, Readout, Verdict } from '../plotView';
import { describeCause } from '../unavailableCauses';

type Description = Pick<PlotAnalysis, 'readouts' | 'verdict'>;

export const RESPONSE_NOTE = 'A cutoff is at half the power of the passband.';
export const MARGIN_NOTE = 'Margins assume unity negative feedback.';
export const CLOSED_LOOP_NOTE = 'The solid curve is H/(1 + H), and the dashed one 1/(1 + H).';

const VERDICTS = {
  stable: { severity: 'success', text: 'Closed loop is stable' },
  marginal: { severity: 'warning', text: 'Closed loop is marginally stable' },
  unstable: { severity: 'error', text: 'Closed loop is unstable' },
  undecided: { severity: 'info', text: 'Stability cannot be decided' },
} as const satisfies Record<string, Verdict>;

const NO_FEATURES: Verdict = { severity: 'info', text: 'No cutoff, peak or final slope' };
const UNDEFINED_LOOP: Verdict = { severity: 'info', text: 'The closed loop is undefined' };
const EXTREME_DELAY: Description = {
  readouts: [],
  verdict: { severity: 'info', text: `${describeCause('extremeDelay', false)} to analyze` },
};

function createUnknownReadout(label: string): Readout {
  return { label, value: 'Unknown', detail: 'dense ripple' };
}

/** Returns the crosshair's lines: the frequency, H, and its magnitude and phase where they exist. */
export function formatResponseLines(
  omega: number,
  { value, magnitudeDb, phaseDeg }: ReturnType<typeof evaluateResponse>,
  unit: FrequencyUnit,
  isAbsolute = false,
): string[] {
  const frequencyLine = `${unit.variable} = ${formatExactQuantity(omega / unit.radiansPerSecond, unit.symbol)}`;
  const valueLine = formatComplex(value, PRECISE_DIGITS);
  if (!Number.isFinite(magnitudeDb)) return [frequencyLine, valueLine];
  const magnitude = formatMagnitude(magnitudeDb, isAbsolute, PRECISE_DIGITS);
  const phase = formatDegrees(phaseDeg, PRECISE_DIGITS);
  return [frequencyLine, `${magnitude}, ${phase}`, valueLine];
}

export function formatPhaseMarginLabel(phaseMarginDeg: number, isLead = false): string {
  return isLead
    ? `PM ${formatDegrees(-phaseMarginDeg)} lead`
    : `PM ${formatDegrees(phaseMarginDeg)}`;
}

export function formatGainMarginLabel(gainMarginDb: number): string {
  return `GM ${formatDecibels(gainMarginDb)}`;
}

function* describeStability(response: FrequencyResponse): Task<Verdict | null> {
  const assessment = yield* assessClosedLoop(response);
  return assessment && VERDICTS[assessment.stability];
}

/** Describes H as a filter or an impedance. */
export function* describeResponse(
  response: FrequencyResponse,
  unit: FrequencyUnit,
  isAbsolute: boolean,
): Task<Description> {
  if (response.hasExtremeDelay) return EXTREME_DELAY;
  const metrics = yield* computeResponseMetrics(response);
  const { peak, notch, finalSlopeDb, isUnknown } = metrics;
  const format = { unit, isAbsolute };
  const readouts = compact([
    isUnknown.cutoffs ? createUnknownReadout('Cutoff') : createCutoffReadout(metrics, format),
    isUnknown.peak && createUnknownReadout('Peak'),
    peak && createExtremumReadout('Peak', peak, format),
    isUnknown.notch && createUnknownReadout('Notch'),
    notch && createExtremumReadout('Notch', notch, format),
    finalSlopeDb !== null && createSlopeReadout(finalSlopeDb),
  ]);
  return { readouts, verdict: readouts.length > 0 ? null : NO_FEATURES };
}

/** Describes H as a loop gain. */
export function* describeLoop(response: FrequencyResponse, unit: FrequencyUnit): Task<Description> {
  if (response.hasExtremeDelay) return EXTREME_DELAY;
  const { phaseMargin, gainMargin, isUnknown } = yield* computeMargins(response);
  return {
    readouts: [
      isUnknown.phaseMargin
        ? createUnknownReadout('Phase margin')
        : createPhaseMarginReadout(phaseMargin, unit),
      isUnknown.gainMargin
        ? createUnknownReadout('Gain margin')
        : createGainMarginReadout(gainMargin, unit),
    ],
    verdict: yield* describeStability(response),
  };
}

/** Describes H/(1 + H). By convention the maximum sensitivity is a ratio on either scale. */
export function* describeClosedLoop(
  openLoop: FrequencyResponse,
  unit: FrequencyUnit,
  isAbsolute: boolean,
): Task<Description> {
  if (openLoop.hasExtremeDelay) return EXTREME_DELAY;
  const { bandwidth, peak, maxSensitivity, isUnknown } = yield* computeClosedLoopMetrics(openLoop);
  const readouts = compact([
    isUnknown.bandwidth && createUnknownReadout('Bandwidth'),
    bandwidth && createFrequencyReadout('Bandwidth', bandwidth, { unit, isAbsolute }),
    isUnknown.peak && createUnknownReadout('Peak'),
    peak && createExtremumReadout('Peak', peak, { unit, isAbsolute }),
    isUnknown.maxSensitivity && createUnknownReadout('Max sensitivity'),
    maxSensitivity &&
      createExtremumReadout('Max sensitivity', maxSensitivity, { unit, isAbsolute: true }),
  ]);
  const verdict = yield* describeStability(openLoop);
  return { readouts, verdict: verdict ?? (readouts.length > 0 ? null : UNDEFINED_LOOP) };
}
