import maxBy from 'lodash/maxBy';

import { findSettlingTime, SETTLING_BAND } from './stepMetrics';
import type { StepResponse } from './stepResponse';
import { createTimeCurve } from './timeCurve';
import { type Complex, getMagnitude, isZeroComplex } from '../math/complex';
import type { Task } from '../scheduling/task';

/** Seconds, for a constant or a pure integrator, which has no time scale. */
const DEFAULT_DURATION = 10;

/** Times the settling time, so that the curve is seen to stay in its band. */
const SETTLING_TIME_FACTOR = 1.5;

/** A fraction of the settling band. The time range needs few digits. */
const BAND_TOLERANCE = 1e-3;

/** Time constants over which a mode decays to 2%, or grows 55 times. */
const TIME_CONSTANT_COUNT = 4;

/** Cycles that show a steady oscillation, and the most that stay distinct in a growing one. */
const UNDAMPED_CYCLE_COUNT = 5;
const MAX_GROWING_CYCLE_COUNT = 20;

/** Multiples of a mode's own time scale, at one of which it is near its peak. */
const PROBE_FACTORS = [0, 0.25, 0.5, 1, 2, 4];

function getPeriod(pole: Complex): number {
  return (2 * Math.PI) / Math.abs(pole.im);
}

/** Returns the time that shows the fastest growing mode or, without one, the slowest mode. */
function estimateDuration({ partialFractions }: StepResponse): number {
  const poles = partialFractions.map(({ pole }) => pole).filter((pole) => !isZeroComplex(pole));
  const dominantPole = maxBy(poles, 're');
  if (!dominantPole) return DEFAULT_DURATION;
  if (dominantPole.re > 0) {
    const growthTime = TIME_CONSTANT_COUNT / dominantPole.re;
    return Math.min(growthTime, MAX_GROWING_CYCLE_COUNT * getPeriod(dominantPole));
  }
  return Math.max(
    ...poles.map((pole) =>
      pole.re === 0 ? UNDAMPED_CYCLE_COUNT * getPeriod(pole) : -TIME_CONSTANT_COUNT / pole.re,
    ),
  );
}

/** Returns a lower estimate of the maximum of |y − finalValue|. */
function estimateTransientSize(step: StepResponse, finalValue: number): number {
  const times = step.partialFractions
    .filter(({ pole }) => !isZeroComplex(pole))
    .flatMap(({ pole, coefficients }) =>
      PROBE_FACTORS.map((factor) => (factor * coefficients.length) / getMagnitude(pole)),
    );
  const samples = times.map((time) => step.takeSample(time, Math.abs(finalValue)));
  return Math.max(0, ...samples.map(({ value }) => Math.abs(value - finalValue)));
}

/** Returns the length, in seconds, of the time range from 0 that shows the response. */
export function* findStepDuration(step: StepResponse): Task<number> {
  const { finalValue } = step;
  if (finalValue === null) return estimateDuration(step);

  // The size of the transient sets the band if it decays to 0, or is small beside the final value.
  const size = Math.min(estimateTransientSize(step, finalValue), Math.abs(finalValue) || Infinity);
  const band = SETTLING_BAND * size;
  const settlingTime = yield* findSettlingTime(
    createTimeCurve(step, band, BAND_TOLERANCE),
    finalValue,
    band,
  );
  return settlingTime ? SETTLING_TIME_FACTOR * settlingTime : estimateDuration(step);
}
