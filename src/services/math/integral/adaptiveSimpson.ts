/** Globally adaptive quadrature as in QUADPACK's QAGP, with Simpson's rule on each panel. */
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { mapInSteps } from '../../scheduling/mapInSteps';
import type { Task } from '../../scheduling/task';
import { addComplex, getMagnitude, scaleComplex, subtractComplex } from '../complex';
import type { Estimate, EstimateFunction } from '../estimate';
import { addTotals, type Total, ZERO_TOTAL } from '../summation';

/** A function with the range over which to integrate it. */
export interface Segment {
  readonly f: EstimateFunction;
  readonly lower: number;
  readonly upper: number;
}

export interface QuadratureOptions {
  /** Relative to ∫|f|. */
  readonly tolerance: number;
  /** Replaces `tolerance` once the panels hold `MAX_STRICT_SAMPLE_COUNT` samples. */
  readonly relaxedTolerance: number;
  /** The number of steps across the whole range before any refinement, a power of two. */
  readonly stepCount: number;
}

interface Panel extends Segment {
  /** At equal steps, both ends included. The number of steps is a multiple of `MIN_STEP_COUNT`. */
  readonly samples: readonly Estimate[];
  /** Its error is the roundoff of the samples. */
  readonly total: Total;
  readonly truncationError: number;
}

/** The weights of a composite rule, which repeat every `MIN_STEP_COUNT` samples. */
const SIMPSON_WEIGHTS = [2 / 3, 4 / 3, 2 / 3, 4 / 3];
const DOUBLE_STEP_SIMPSON_WEIGHTS = [4 / 3, 0, 8 / 3, 0];
const TRAPEZOID_WEIGHTS = [1, 1, 1, 1];

/** The smallest panel, on which Simpson's rule can be compared with that of twice the step. */
const MIN_STEP_COUNT = 4;

const MAX_STRICT_SAMPLE_COUNT = 10_000;

/** Segments share the initial steps, down to this many each. */
const MIN_INITIAL_STEP_COUNT = 16;

/** The errors within a long panel cancel, and could do so by chance up to this factor. */
const CANCELLATION_FACTOR = 16;

/** A panel with fewer steps than this is too coarse to show where its error lies. */
const MIN_DIVISIBLE_STEP_COUNT = 256;

/** Equal steps need far fewer samples, so they pay while this fraction of a panel is rough. */
const MIN_ROUGH_FRACTION = 1 / 50;

/** A part of a panel is rough if its error is at least this fraction of the worst part's. */
const ROUGH_ERROR_RATIO = 1e-3;

/** Each round refines the worst panel, and those whose error is at least this fraction of its error. */
const WORST_ERROR_RATIO = 1 / 4;

/** Relative to ∫|f|. Roundoff excuses a truncation error up to this; that beside a pole is larger. */
const MAX_ROUNDOFF_TOLERANCE = 1e-4;

/** The smallest absolute tolerance. Subnormal samples have too few digits for a relative one. */
const MIN_ABSOLUTE_TOLERANCE = 1e-310;

function applyRule(weights: readonly number[], samples: readonly Estimate[], step: number): Total {
  const lastIndex = samples.length - 1;
  let re = 0;
  let im = 0;
  let error = 0;
  let magnitude = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const sample = samples[index];
    const weight = weights[index % MIN_STEP_COUNT] * (index % lastIndex === 0 ? step / 2 : step);
    re += weight * sample.value.re;
    im += weight * sample.value.im;
    error += weight * sample.error;
    magnitude += weight * getMagnitude(sample.value);
  }
  // The roundoff of the summation grows as a random walk does.
  error += Number.EPSILON * Math.sqrt(lastIndex) * magnitude;
  return { value: { re, im }, error, magnitude };
}

/**
 * Compares Simpson's rule with that of twice the step, and applies Richardson's correction. A long
 * panel is a whole segment, whose integrand vanishes smoothly at both ends. There the trapezoidal
 * rule converges faster, and gives both the error and the correction.
 */
function createPanel({ f, lower, upper }: Segment, samples: readonly Estimate[]): Panel {
  const step = (upper - lower) / (samples.length - 1);
  const isLong = samples.length - 1 > MIN_STEP_COUNT;
  const simpson = applyRule(SIMPSON_WEIGHTS, samples, step);
  const check = applyRule(isLong ? TRAPEZOID_WEIGHTS : DOUBLE_STEP_SIMPSON_WEIGHTS, samples, step);
  const difference = subtractComplex(simpson.value, check.value);
  const value = isLong ? check.value : addComplex(simpson.value, scaleComplex(difference, 1 / 15));
  const truncationError = (isLong ? CANCELLATION_FACTOR : 1) * getMagnitude(difference);
  return { f, lower, upper, samples, total: { ...simpson, value }, truncationError };
}

function getPoint({ lower, upper }: Segment, fraction: number): number {
  return fraction === 1 ? upper : lower + (upper - lower) * fraction;
}

function* sampleSegment(segment: Segment, stepCount: number): Task<Estimate[]> {
  const sampleAt = (index: number): Estimate => segment.f(getPoint(segment, index / stepCount));
  return yield* mapInSteps(range(stepCount + 1), sampleAt);
}

/** Returns the samples of `panel` at half its step. */
function* halveStep(panel: Panel): Task<Estimate[]> {
  const stepCount = panel.samples.length - 1;
  const samples = [panel.samples[0]];
  yield* mapInSteps(range(stepCount), (index) =>
    samples.push(panel.f(getPoint(panel, (index + 0.5) / stepCount)), panel.samples[index + 1]),
  );
  return samples;
}

/** Divides `segment`, across which `samples` lie, into panels of the smallest size. */
function* divideSegment(segment: Segment, samples: readonly Estimate[]): Task<Panel[]> {
  const stepCount = samples.length - 1;
  return yield* mapInSteps(range(0, stepCount, MIN_STEP_COUNT), (start) => {
    const end = start + MIN_STEP_COUNT;
    const lower = getPoint(segment, start / stepCount);
    const upper = getPoint(segment, end / stepCount);
    return createPanel({ f: segment.f, lower, upper }, samples.slice(start, end + 1));
  });
}

function getWorstError(panels: readonly Panel[]): number {
  return panels.reduce((worst, { truncationError }) => Math.max(worst, truncationError), 0);
}

/** A long panel halves its step until its error proves local, and then falls into small panels. */
function* refinePanel(panel: Panel): Task<Panel[]> {
  const stepCount = panel.samples.length - 1;
  if (stepCount === MIN_STEP_COUNT) return yield* divideSegment(panel, yield* halveStep(panel));
  if (stepCount >= MIN_DIVISIBLE_STEP_COUNT) {
    const parts = yield* divideSegment(panel, panel.samples);
    const minError = ROUGH_ERROR_RATIO * getWorstError(parts);
    const roughCount = parts.filter(({ truncationError }) => truncationError >= minError).length;
    if (roughCount < MIN_ROUGH_FRACTION * parts.length) return parts;
  }
  return [createPanel(panel, yield* halveStep(panel))];
}

/** Returns the truncation error that is acceptable for `total`, whose error is roundoff. */
export function getMaxTruncationError({ error, magnitude }: Total, tolerance: number): number {
  const roundoff = Math.min(error, MAX_ROUNDOFF_TOLERANCE * magnitude);
  return Math.max(tolerance * magnitude, roundoff, MIN_ABSOLUTE_TOLERANCE);
}

/**
 * Returns the sum of the integrals over `segments`, or null if a sample is not finite. It has no
 * cap of its own: a function that has been evaluated too often must return NaN.
 */
export function* integrateAdaptively(
  segments: readonly Segment[],
  { tolerance, relaxedTolerance, stepCount }: QuadratureOptions,
): Task<Total | null> {
  const sharedStepCount = stepCount / 2 ** Math.floor(Math.log2(segments.length));
  let panels: Panel[] = [];
  for (const segment of segments) {
    const count = Math.max(sharedStepCount, MIN_INITIAL_STEP_COUNT);
    panels.push(createPanel(segment, yield* sampleSegment(segment, count)));
  }
  for (;;) {
    const total = panels.reduce((sum, panel) => addTotals(sum, panel.total), ZERO_TOTAL);
    const truncationError = sumBy(panels, (panel) => panel.truncationError);
    if (!Number.isFinite(total.error + truncationError)) return null;
    const isStrict = sumBy(panels, ({ samples }) => samples.length) < MAX_STRICT_SAMPLE_COUNT;
    if (truncationError <= getMaxTruncationError(total, isStrict ? tolerance : relaxedTolerance)) {
      return { ...total, error: total.error + truncationError };
    }
    const minError = WORST_ERROR_RATIO * getWorstError(panels);
    const refinements: (Panel | Panel[])[] = [];
    for (const panel of panels) {
      refinements.push(panel.truncationError < minError ? panel : yield* refinePanel(panel));
    }
    panels = refinements.flat();
  }
}
