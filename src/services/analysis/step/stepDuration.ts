import maxBy from 'lodash/maxBy';

import { boundPolynomial, getPeriod, type Mode, sumModes } from './modes';
import { createSearchableCurve } from './monotonicIntervals';
import { findPeak, findSettlingTime, SETTLING_BAND } from './stepMetrics';
import type { StepResponse } from './stepResponse';
import { createTimeCurve } from './timeCurve';
import { getMagnitude, isZeroComplex } from '../../math/complex';
import type { Task } from '../../scheduling/task';

/** Seconds, for a constant or a pure integrator, which has no time scale. */
const DEFAULT_DURATION = 10;

/** Times the settling time, or a later peak, so that the curve is seen to stay in its band. */
const DURATION_FACTOR = 1.5;

/** A fraction of the final value: about two points on a phone. */
const MIN_VISIBLE_OVERSHOOT = 0.005;

/** A fraction of the size of the transient. The time range needs few digits. */
const VALUE_TOLERANCE = 1e-4;

/** Time constants over which a mode decays to 2%, or grows 55 times. */
const TIME_CONSTANT_COUNT = 4;

/** Cycles that show a steady oscillation, and the most that stay distinct in a growing one. */
const UNDAMPED_CYCLE_COUNT = 5;
const MAX_GROWING_CYCLE_COUNT = 20;

/** Multiples of a mode's own time scale, at one of which it is near its peak. */
const PROBE_FACTORS = [0, 0.25, 0.5, 1, 2, 4];

/** A growing mode with a small residue needs longer to overtake the others. */
function estimateGrowthDuration(step: StepResponse, mode: Mode): number {
  const timeConstant = 1 / mode.pole.re;
  const share =
    boundPolynomial(mode, timeConstant) / sumModes(step.partialFractions, 0).termMagnitude;
  const growthTime = timeConstant * Math.max(TIME_CONSTANT_COUNT, -Math.log(share || 1));
  return Math.min(growthTime, MAX_GROWING_CYCLE_COUNT * getPeriod(mode.pole));
}

/** Returns the time that shows the fastest growing mode or, without one, the slowest mode. */
function estimateDuration(step: StepResponse): number {
  const dominantMode = maxBy(step.partialFractions, ({ pole }) => pole.re);
  if (dominantMode && dominantMode.pole.re > 0) return estimateGrowthDuration(step, dominantMode);
  const poles = step.partialFractions
    .map(({ pole }) => pole)
    .filter((pole) => !isZeroComplex(pole));
  if (poles.length === 0) return DEFAULT_DURATION;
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
  const curve = createSearchableCurve(createTimeCurve(step, size, VALUE_TOLERANCE));
  const settlingTime = yield* findSettlingTime(curve, finalValue, SETTLING_BAND * size);
  if (!settlingTime) return estimateDuration(step);

  const peak = finalValue === 0 ? null : yield* findPeak(curve, finalValue, MIN_VISIBLE_OVERSHOOT);
  return DURATION_FACTOR * Math.max(settlingTime, peak?.sample?.time ?? 0);
}
