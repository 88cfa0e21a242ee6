import { nice } from 'd3-array';
import clamp from 'lodash/clamp';

import { listTimeFrequencies } from './timeFrequencies';
import { measureGrowthTime, measureTransient, sweepCurve, type Transient } from './transient';
import { findTimeFeatures } from '../../analysis/timeSampling/timeFeatures';
import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import { findFunction, listNodes } from '../../expression/treeQueries';
import { widenInterval, type Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import { findExtent } from '../extent';

/** What sets the time scale of a curve. */
interface TimeScales {
  /** In Hz. Null without a periodic function. */
  readonly frequencies: Interval | null;
  readonly transient: Transient | null;
  /** In seconds, for a curve without a transient: how long its exponential growth stays readable. */
  readonly growthTime: number | null;
  /** In seconds, for a curve without a transient: the time of its last unit step. */
  readonly stepTime: number | null;
}

/** In seconds. Well before a femtosecond pulse. */
const MIN_SWEEP_DURATION = 1e-18;

/** A sweep ends before a phase loses its digits or, with a template, a sample takes long. */
const SWEEP_LIMITS = {
  plain: { duration: 1e12, cycleCount: 1e6 },
  costly: { duration: 1e6, cycleCount: 100 },
};

/** Fractions of the largest excursion that define the settling time and the rise time. */
const SETTLING_BAND = 0.02;
const RISE_FRACTION = 0.63;

/** Both give about 6.5 time constants of an exponential, so that it is seen to level off. */
const SETTLING_TIME_FACTOR = 1.6;
const RISE_TIME_FACTOR = 6;

/** Fit shows as much of an unbounded curve after its last step as before it. */
const STEP_TIME_FACTOR = 2;

/** Fit shows between these many cycles of the lowest frequency. */
const MIN_CYCLE_COUNT = 2;
const STEADY_CYCLE_COUNT = 5;

/** Fit stays within this many cycles of the highest frequency where it can. */
const READABLE_CYCLE_COUNT = 20;

/** Fit ends on a round number: about this many round steps. */
const ROUND_STEP_COUNT = 8;

/** A range hides a curve of which it holds more cycles, or whose transient is a smaller fraction. */
const MAX_VISIBLE_CYCLE_COUNT = 50;
const MIN_TRANSIENT_FRACTION = 0.02;

/** A range also hides a transient if it ends with this fraction of the excursion still to come. */
const MAX_REMAINING_FRACTION = 0.45;

export function* measureTimeScales(
  tree: SyntaxNode,
  options: EvaluationOptions,
  startTime: number,
): Task<TimeScales> {
  const frequencies = listTimeFrequencies(tree, options, startTime);
  const frequencyExtent = findExtent(frequencies);
  const features = findTimeFeatures(tree, options);
  const { duration, cycleCount } = SWEEP_LIMITS[features.isCostly ? 'costly' : 'plain'];
  const maxDuration = frequencyExtent ? cycleCount / frequencyExtent.min : duration;
  const samples = yield* sweepCurve(compileExpression(tree, options).evaluate, {
    ...features,
    startTime,
    frequencies,
    durations: { min: MIN_SWEEP_DURATION, max: maxDuration },
  });
  const transient = measureTransient(samples);
  const hasStep = listNodes(tree).some((node) => findFunction(node)?.steps === 'single');
  const stepTime = (features.breakpoints.at(-1) ?? startTime) - startTime;
  return {
    frequencies: frequencyExtent,
    transient,
    growthTime: transient ? null : measureGrowthTime(samples),
    stepTime: !transient && hasStep && stepTime > 0 ? stepTime : null,
  };
}

/** Tests whether the first `duration` seconds are too long or too short to read the curve. */
export function isHiddenInDuration(
  { frequencies, transient, growthTime, stepTime }: TimeScales,
  duration: number,
): boolean {
  const settlingTime = transient?.findSettlingTime(SETTLING_BAND) ?? Infinity;
  const cycleCount = (frequencies?.max ?? 0) * Math.min(duration, settlingTime);
  if (Math.round(cycleCount) > MAX_VISIBLE_CYCLE_COUNT) return true;
  const minDuration = MIN_TRANSIENT_FRACTION * duration;
  if (stepTime !== null) return stepTime < minDuration || stepTime >= duration;
  if (!transient) return growthTime !== null && growthTime < minDuration;
  if (settlingTime === Infinity) {
    return transient.findRiseTime(1 - MAX_REMAINING_FRACTION) > duration;
  }
  return (
    settlingTime < minDuration || transient.findSettlingTime(MAX_REMAINING_FRACTION) > duration
  );
}

/** Returns the time until the curve settles or, if sooner, has risen and shown its waveform. */
function getFitDuration({ frequencies, transient, growthTime, stepTime }: TimeScales): number {
  const settlingTime = transient?.findSettlingTime(SETTLING_BAND) ?? Infinity;
  const settlingDuration = SETTLING_TIME_FACTOR * settlingTime;
  const stepDuration = stepTime && STEP_TIME_FACTOR * stepTime;
  if (!frequencies) return stepDuration ?? growthTime ?? settlingDuration;
  const maxCycleCount = settlingTime === Infinity ? STEADY_CYCLE_COUNT : READABLE_CYCLE_COUNT;
  const waveformDuration = clamp(
    READABLE_CYCLE_COUNT / frequencies.max,
    MIN_CYCLE_COUNT / frequencies.min,
    maxCycleCount / frequencies.min,
  );
  const riseDuration =
    stepDuration ?? RISE_TIME_FACTOR * (transient?.findRiseTime(RISE_FRACTION) ?? 0);
  return Math.min(growthTime ?? settlingDuration, Math.max(riseDuration, waveformDuration));
}

/** Returns null for a curve without a time scale, such as t². */
export function getTimeFitRange(scales: TimeScales, startTime: number): Interval | null {
  const duration = getFitDuration(scales);
  if (duration === Infinity) return null;
  const [, roundDuration] = nice(0, Number(duration.toPrecision(3)), ROUND_STEP_COUNT);
  return widenInterval({ min: startTime, max: startTime + roundDuration });
}
