import range from 'lodash/range';

import { hasExtremum, solveExtremum } from './solveSample';
import type { TimeCurve, TimeInterval } from './timeCurve';
import { boundChordError, type ValueBounds } from './valueBounds';
import { RADIANS_PER_TURN } from '../../math/angles';

/** Above this harmonic number, the crests of two modes come close enough for their envelopes to add. */
export const MAX_HARMONIC = 32;

/** Beats of the fastest mode against the slowest. Fewer are quicker to search than to bound. */
const MIN_BEAT_COUNT = 4 * MAX_HARMONIC;

/** The highest harmonic takes 201. More are needed only until a fast real pole has decayed. */
const MAX_STEPS_PER_PERIOD = 256;

export function roundToMultiple(omega: number, fundamental: number): number {
  return fundamental * Math.round(omega / fundamental);
}

/** Returns a frequency whose multiples stay within a radian of all `omegas` over `duration`. */
export function findFundamental(omegas: readonly number[], duration: number): number | undefined {
  const maxOmega = Math.max(...omegas);
  return range(2, MAX_HARMONIC + 1)
    .map((harmonic) => maxOmega / harmonic)
    .find((fundamental) =>
      omegas.every(
        (omega) => Math.abs(omega - roundToMultiple(omega, fundamental)) * duration <= 1,
      ),
    );
}

/** Returns values of `curve` that include its extremes between the two times. */
function listValues(curve: TimeCurve, startTime: number, endTime: number): number[] {
  const times = [...range(startTime, endTime, curve.getStage(startTime).maxStep), endTime];
  const samples = times.map(curve.takeSample);
  const extrema = samples
    .slice(1)
    .map((end, index) => ({ start: samples[index], end }))
    .filter(({ start, end }) => hasExtremum(start, end))
    .map((interval) => solveExtremum(curve, interval));
  return [...samples, ...extrema].map(({ value }) => value);
}

/**
 * Modes at 1 and 3 rad/s may never crest together, so the sum of their envelopes is no tight bound.
 * Seen once every common period they are slow, and the first and last period bound the rest.
 * Returns null unless the modes in `interval` are such harmonics.
 */
export function boundHarmonicValues(curve: TimeCurve, interval: TimeInterval): ValueBounds | null {
  const { start, end } = interval;
  const { modes, maxStep } = curve.getStage(start.time);
  const omegas = modes.map(({ pole }) => pole.im).filter((omega) => omega > 0);
  const duration = end.time - start.time;
  const beatCount = ((Math.max(...omegas) - Math.min(...omegas)) * duration) / RADIANS_PER_TURN;
  if (omegas.length === 0 || beatCount < MIN_BEAT_COUNT) return null;
  const fundamental = findFundamental(omegas, duration);
  if (!fundamental) return null;

  const period = RADIANS_PER_TURN / fundamental;
  if (period > MAX_STEPS_PER_PERIOD * maxStep) return null;
  const values = [
    ...listValues(curve, start.time, start.time + period),
    ...listValues(curve, end.time - period, end.time),
  ];
  let chordError = 0;
  for (const mode of modes) {
    chordError += boundChordError(mode, roundToMultiple(mode.pole.im, fundamental), interval);
  }
  return { min: Math.min(...values) - chordError, max: Math.max(...values) + chordError };
}
