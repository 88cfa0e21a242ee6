import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import takeRightWhile from 'lodash/takeRightWhile';

import { findFundamental, MAX_HARMONIC, roundToMultiple } from './harmonicBounds';
import type { Mode, TimeSample } from './modes';
import { type Band, listBands } from './valueBounds';
import { RADIANS_PER_TURN } from '../../math/angles';

/** How the modes that ring within one column of a plot can be drawn without following each cycle. */
type DenseRinging =
  | { readonly type: 'none' }
  /** They crest together in every column. Before `startTime` they may not have done so yet. */
  | {
      readonly type: 'envelope';
      readonly bands: readonly Band[];
      readonly startTime: number;
      readonly maxStep: number;
    }
  /** They are harmonics, so the extremes of their sum recur after `period`. */
  | { readonly type: 'periodic'; readonly period: number };

const NO_RINGING: DenseRinging = { type: 'none' };

/** Columns over which the extremes of one period are followed before they are located again. */
const REPEAT_COUNT = 16;

/** Radians by which a harmonic may drift over those columns, which costs 0.5% of its amplitude. */
const MAX_PHASE_DRIFT = 0.1;

/** Recurrence times from t = 0 within which the crests of several modes have nearly coincided. */
const START_RECURRENCE_COUNT = 4;

/** Radians of a beat between samples of its envelope, which miss its top by 0.2% at most. */
const BEAT_STEP_ANGLE = 0.25;

function getBandwidth({ modes }: Band): number {
  const omegas = modes.map(({ pole }) => pole.im);
  return Math.max(...omegas) - Math.min(...omegas);
}

/**
 * Returns the time within which waves at the ascending `omegas` crest together. The beat of a high
 * harmonic is shallow, so its period counts for less. Returns Infinity for exact harmonics, and for
 * more than two waves, which a relation such as ω₁ + ω₂ = ω₃ can keep apart.
 */
function getRecurrenceTime(omegas: readonly number[]): number {
  if (omegas.length === 1) return 0;
  if (omegas.length > 2) return Infinity;
  const [slowOmega, fastOmega] = omegas;
  const rates = range(1, MAX_HARMONIC + 1).map((harmonic) => {
    const omega = harmonic * slowOmega;
    return harmonic * Math.abs(omega - roundToMultiple(omega, fastOmega));
  });
  return RADIANS_PER_TURN / Math.min(...rates);
}

/** The result is 'none' unless each of `modes` either rings or changes little over `columnWidth`. */
export function findDenseRinging(modes: readonly Mode[], columnWidth: number): DenseRinging {
  const bands = listBands(modes, columnWidth).slice(1);
  const omegas = sortBy(bands.map(({ carrier }) => carrier));
  if (omegas.length === 0) return NO_RINGING;
  const longestPeriod = RADIANS_PER_TURN / omegas[0];
  const hasFastDecay = modes.some(({ pole }) => Math.abs(pole.re) * columnWidth > 1);
  if (longestPeriod > columnWidth || hasFastDecay) return NO_RINGING;

  const recurrenceTime = Math.max(longestPeriod, getRecurrenceTime(omegas));
  if (recurrenceTime <= columnWidth) {
    const startTime = START_RECURRENCE_COUNT * recurrenceTime;
    const maxStep = Math.min(columnWidth, BEAT_STEP_ANGLE / Math.max(...bands.map(getBandwidth)));
    return { type: 'envelope', bands, startTime, maxStep };
  }
  const fundamental = findFundamental(omegas, (REPEAT_COUNT * columnWidth) / MAX_PHASE_DRIFT);
  const period = fundamental ? RADIANS_PER_TURN / fundamental : Infinity;
  return period <= columnWidth ? { type: 'periodic', period } : NO_RINGING;
}

/** Returns the times, ascending, at which the extremes of the last `period` of `samples` recur. */
export function listRecurringExtremeTimes(
  samples: readonly TimeSample[],
  period: number,
  columnWidth: number,
): number[] {
  const endTime = samples[samples.length - 1].time;
  const periodSamples = takeRightWhile(samples, ({ time }) => endTime - time < period);
  const byValue = sortBy(periodSamples, 'value');
  const times = sortBy([byValue[0].time, byValue[byValue.length - 1].time]);
  const shift = period * Math.floor(columnWidth / period);
  return range(1, REPEAT_COUNT + 1).flatMap((count) => times.map((time) => time + count * shift));
}
