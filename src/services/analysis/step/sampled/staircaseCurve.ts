import { createStepSequence } from './differenceEquation';
import { getMagnitude, ONE } from '../../../math/complex';
import { getSpan, type Interval } from '../../../math/interval';
import { convertFromScaled } from '../../../math/scaledComplex';
import { UNKNOWN_PROGRESS } from '../../../scheduling/progress';
import { runToCompletion, type Task } from '../../../scheduling/task';
import { countPolesAndZeros } from '../../rational/rationalFunction';
import type { SampledSystem } from '../../sampledSystem';
import { estimateModalDuration } from '../modes';
import { findTimeBesideJump, type TimeCurve, type TimeInterval } from '../timeCurve';

/** Relative to the scale of the response. The roundoff of the cascade is far smaller. */
const RELATIVE_ERROR = 1e-8;

/** A few megabytes, in which a time constant of 20,000 periods decays to `RELATIVE_ERROR`. */
const MAX_VALUE_COUNT = 500_000;

/** About a millisecond of work at a low order without a JIT. */
const VALUES_PER_YIELD = 256;

/** In periods. A value starts this early, so that a time of 0.3 is 3 periods of 0.1. */
const PERIOD_TOLERANCE = 1e-9;

/** Periods that show a response without a time scale of its own, such as an integrator's. */
const MIN_PERIOD_COUNT = 8;

/** With this many values in one step of the drawing grid, the single steps are too narrow to see. */
const MIN_ENVELOPE_VALUE_COUNT = 4;

function countExtrema(values: readonly number[]): number {
  let count = 0;
  let direction = 0;
  for (let index = 1; index < values.length; index++) {
    const difference = values[index] - values[index - 1];
    if (difference * direction < 0) count++;
    direction = Math.sign(difference) || direction;
  }
  return count;
}

/** Returns the step response of `system` without its delay. Each value is held for one period. */
export function createStaircaseCurve(system: SampledSystem): TimeCurve {
  const { rational, period, poles, dcGain } = system;
  const rootCount = countPolesAndZeros(rational);
  const computeNextValue = createStepSequence(rational);
  const values: number[] = [];
  const scale = (Number.isFinite(dcGain) && dcGain) || convertFromScaled(rational.gain).re;

  const getIndex = (time: number): number => Math.floor(time / period + PERIOD_TOLERANCE);

  function* solveUntil(time: number): Task<void> {
    const valueCount = Math.min(getIndex(time) + 1, MAX_VALUE_COUNT);
    while (values.length < valueCount) {
      values.push(computeNextValue());
      if (values.length % VALUES_PER_YIELD === 0) yield UNKNOWN_PROGRESS;
    }
  }

  function boundValues({ start, end }: TimeInterval): Interval {
    let min = end.value;
    let max = end.value;
    const endIndex = getIndex(end.time);
    for (let index = getIndex(start.time); index < endIndex; index++) {
      min = Math.min(min, values[index]);
      max = Math.max(max, values[index]);
    }
    return { min, max };
  }

  function findEnvelope(interval: TimeInterval): Interval | null {
    const { start, end } = interval;
    const intervalValues = values.slice(getIndex(start.time), getIndex(end.time) + 1);
    if (intervalValues.length < MIN_ENVELOPE_VALUE_COUNT) return null;
    const extremumCount = countExtrema(intervalValues);
    if (extremumCount === 0) return { min: end.value, max: end.value };
    return extremumCount > 1 ? boundValues(interval) : null;
  }

  /** A mode may pass through 0, and shows again within half its period. */
  function* findDecayTime(tolerance: number): Task<number | null> {
    const minRate = Math.min(...poles.map(({ value }) => getMagnitude(value)));
    const constantCount = rootCount + Math.PI / (minRate * period);
    let decayIndex = 0;
    for (let index = 0; index < MAX_VALUE_COUNT; index++) {
      if (index === values.length) yield* solveUntil((index + VALUES_PER_YIELD) * period);
      if (!(Math.abs(values[index] - dcGain) <= tolerance)) decayIndex = index + 1;
      if (index - decayIndex >= constantCount) return decayIndex * period;
    }
    return null;
  }

  return {
    maxError: RELATIVE_ERROR * Math.abs(scale),
    solveUntil,
    takeSample(time) {
      const index = getIndex(time);
      if (index >= values.length) runToCompletion(solveUntil(time));
      return { time, value: values[index] ?? NaN, slope: 0 };
    },
    findSplitTime(interval, tolerance) {
      if (getSpan(boundValues(interval)) <= tolerance) return null;
      const index = Math.ceil((getIndex(interval.start.time) + getIndex(interval.end.time)) / 2);
      return findTimeBesideJump(interval, (index - PERIOD_TOLERANCE) * period);
    },
    boundValues,
    findEnvelope,
    findDecayTime,
    *estimateDuration() {
      const modes = poles.map(({ value }) => ({
        pole: value,
        coefficients: [ONE],
        timeUnit: period,
      }));
      const duration =
        rootCount * period + Math.max(estimateModalDuration(modes), MIN_PERIOD_COUNT * period);
      yield* solveUntil(duration);
      return Math.min(duration, (MAX_VALUE_COUNT - 1) * period);
    },
  };
}
