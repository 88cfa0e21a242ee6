import range from 'lodash/range';

import { findTransient } from './searchCurve';
import { findPeak, findSettlingTime, SETTLING_BAND } from './stepMetrics';
import type { StepResponse } from './stepResponse';
import type { TimeCurve } from './timeCurve';
import type { Task } from '../../scheduling/task';

/** A constant or an integrator has no time scale, and is shown for this many delays or seconds. */
const DELAY_COUNT = 3;
const DEFAULT_DURATION = 10;

/** Times the settling time, or a later peak, so that the curve is seen to stay in its band. */
const DURATION_FACTOR = 1.5;

/** A fraction of the final value: about two points on a phone. */
const MIN_VISIBLE_OVERSHOOT = 0.005;

/** A fraction of the size of the transient. The time range needs few digits. */
const VALUE_TOLERANCE = 1e-4;

/** The size of the transient is sampled once an octave, over 15 decades of time. */
const PROBE_OCTAVE_COUNT = 50;

/** Returns the settling time or that of a later visible peak, and 0 if there is neither. */
function* findTransientEnd(curve: TimeCurve, finalValue: number, duration: number): Task<number> {
  const deviations = range(PROBE_OCTAVE_COUNT).map((octave) => {
    const sample = curve.takeSample(duration / 2 ** octave, VALUE_TOLERANCE * Math.abs(finalValue));
    return Math.abs(sample.value - finalValue);
  });
  // The size of the transient sets the band if it decays to 0, or is small beside the final value.
  const size = Math.min(Math.max(...deviations), Math.abs(finalValue) || Infinity);
  const transient = yield* findTransient(curve, VALUE_TOLERANCE * size);
  const settlingTime =
    transient && (yield* findSettlingTime(transient, finalValue, SETTLING_BAND * size));
  if (!settlingTime) return 0;
  if (finalValue === 0) return settlingTime;

  const peak = yield* findPeak(transient, finalValue, MIN_VISIBLE_OVERSHOOT);
  return Math.max(settlingTime, peak?.sample?.time ?? 0);
}

/** Returns the length, in seconds, of the time range from 0 that shows the response. */
export function* findStepDuration({ curve, delay, finalValue }: StepResponse): Task<number> {
  const duration = yield* curve.estimateDuration();
  const endTime = finalValue === null ? 0 : yield* findTransientEnd(curve, finalValue, duration);
  if (endTime > 0) return DURATION_FACTOR * (delay + endTime);
  return delay + (duration || DELAY_COUNT * delay || DEFAULT_DURATION);
}
