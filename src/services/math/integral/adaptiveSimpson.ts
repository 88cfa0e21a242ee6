/**
 * Globally adaptive quadrature as in QUADPACK's QAGP, with Simpson's rule on each panel. A segment
 * starts as one long panel, which halves its step. Once its error proves local, it is divided into
 * short panels of four steps, which are bisected.
 */
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { mapInSteps } from '../../scheduling/mapInSteps';
import type { Task } from '../../scheduling/task';
import { getMagnitude } from '../complex';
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
  /** An error up to this is acceptable too. */
  readonly absoluteTolerance?: number;
  /** The number of steps across the whole range before any refinement, a power of two. */
  readonly stepCount: number;
}

interface Panel extends Segment {
  /** At equal steps, both ends included. The number of steps is a multiple of `SHORT_STEP_COUNT`. */
  readonly samples: readonly Estimate[];
  /** Its error is the roundoff of the samples. */
  readonly total: Total;
  readonly truncationError: number;
}

/** The fewest steps on which Simpson's rule can be compared with that of twice the step. */
const SHORT_STEP_COUNT = 4;

/** Simpson's rule with Richardson's correction, and its difference from that of twice the step. */
const SHORT_PANEL_RULE = {
  weights: [28 / 45, 64 / 45, 24 / 45, 64 / 45],
  errorWeights: [-2 / 3, 4 / 3, -2, 4 / 3],
};

/**
 * The integrand of a long panel vanishes smoothly at both ends, so the trapezoidal rule corrects
 * Simpson's. Their difference counts 16 times, since errors within the panel can cancel by chance.
 */
const LONG_PANEL_RULE = {
  weights: [1, 1, 1, 1],
  errorWeights: [-16 / 3, 16 / 3, -16 / 3, 16 / 3],
};

/** Beyond this many samples the tolerance is `RELAXATION_FACTOR` times as wide. */
const MAX_STRICT_SAMPLE_COUNT = 10_000;
const RELAXATION_FACTOR = 10;

/** Segments share the initial steps, down to this many each. */
const MIN_INITIAL_STEP_COUNT = 16;

/** A panel with fewer steps than this is too coarse to show where its error lies. */
const MIN_DIVISIBLE_STEP_COUNT = 256;

/** Equal steps need fewer samples than bisection while this fraction of a panel is unresolved. */
const MIN_UNRESOLVED_FRACTION = 1 / 50;

/** A part of a panel is unresolved if its error is at least this fraction of the worst part's. */
const UNRESOLVED_ERROR_RATIO = 1e-3;

/** Each round refines the panels whose error is at least this fraction of the worst one's. */
const REFINED_ERROR_RATIO = 1 / 4;

/** Relative to ∫|f|. Roundoff widens the tolerance up to this; the roundoff beside a pole is larger. */
const MAX_ROUNDOFF_TOLERANCE = 1e-4;

/** The smallest absolute tolerance. Subnormal samples have too few digits for a relative one. */
const MIN_ABSOLUTE_TOLERANCE = 1e-310;

/** The weights of a rule repeat along the panel, and are halved at its ends. */
function createPanel({ f, lower, upper }: Segment, samples: readonly Estimate[]): Panel {
  const stepCount = samples.length - 1;
  const step = (upper - lower) / stepCount;
  const { weights, errorWeights } =
    stepCount === SHORT_STEP_COUNT ? SHORT_PANEL_RULE : LONG_PANEL_RULE;
  const value = { re: 0, im: 0 };
  const difference = { re: 0, im: 0 };
  let error = 0;
  let magnitude = 0;
  for (let index = 0; index <= stepCount; index++) {
    const { value: z, error: sampleError } = samples[index];
    const width = index === 0 || index === stepCount ? step / 2 : step;
    const weight = width * weights[index % SHORT_STEP_COUNT];
    const errorWeight = width * errorWeights[index % SHORT_STEP_COUNT];
    value.re += weight * z.re;
    value.im += weight * z.im;
    difference.re += errorWeight * z.re;
    difference.im += errorWeight * z.im;
    error += weight * sampleError;
    magnitude += weight * getMagnitude(z);
  }
  // The roundoff of the summation grows as a random walk does.
  error += Number.EPSILON * Math.sqrt(stepCount) * magnitude;
  const total = { value, error, magnitude };
  return { f, lower, upper, samples, total, truncationError: getMagnitude(difference) };
}

function getPoint({ lower, upper }: Segment, fraction: number): number {
  return fraction === 1 ? upper : lower + (upper - lower) * fraction;
}

function* sampleSegment(segment: Segment, stepCount: number): Task<Estimate[]> {
  const sampleAt = (index: number): Estimate => segment.f(getPoint(segment, index / stepCount));
  return yield* mapInSteps(range(stepCount + 1), sampleAt);
}

/** Returns `samples`, which lie across `segment`, with a new one between each two. */
function* halveStep(segment: Segment, samples: readonly Estimate[]): Task<Estimate[]> {
  const stepCount = samples.length - 1;
  const finerSamples = [samples[0]];
  yield* mapInSteps(range(stepCount), (index) =>
    finerSamples.push(segment.f(getPoint(segment, (index + 0.5) / stepCount)), samples[index + 1]),
  );
  return finerSamples;
}

/** Divides `segment`, across which `samples` lie, into short panels. */
function* divideSegment(segment: Segment, samples: readonly Estimate[]): Task<Panel[]> {
  const stepCount = samples.length - 1;
  return yield* mapInSteps(range(0, stepCount, SHORT_STEP_COUNT), (start) => {
    const end = start + SHORT_STEP_COUNT;
    const lower = getPoint(segment, start / stepCount);
    const upper = getPoint(segment, end / stepCount);
    return createPanel({ f: segment.f, lower, upper }, samples.slice(start, end + 1));
  });
}

function getWorstError(panels: readonly Panel[]): number {
  return panels.reduce((worst, { truncationError }) => Math.max(worst, truncationError), 0);
}

function hasLocalError(parts: readonly Panel[]): boolean {
  const minError = UNRESOLVED_ERROR_RATIO * getWorstError(parts);
  const unresolvedParts = parts.filter(({ truncationError }) => truncationError >= minError);
  return unresolvedParts.length < MIN_UNRESOLVED_FRACTION * parts.length;
}

/** Returns `panel` without those of its `parts` at either end that add less than roundoff. */
function trimPanel(panel: Panel, parts: readonly Panel[]): Segment & Pick<Panel, 'samples'> {
  const minMagnitude = (Number.EPSILON * panel.total.magnitude) / parts.length;
  const significance = parts.map(({ total }) => total.magnitude >= minMagnitude);
  const first = significance.indexOf(true);
  const last = significance.lastIndexOf(true);
  const samples = panel.samples.slice(SHORT_STEP_COUNT * first, SHORT_STEP_COUNT * (last + 1) + 1);
  return { f: panel.f, lower: parts[first].lower, upper: parts[last].upper, samples };
}

function* refinePanel(panel: Panel): Task<Panel[]> {
  const stepCount = panel.samples.length - 1;
  if (stepCount >= MIN_DIVISIBLE_STEP_COUNT) {
    const parts = yield* divideSegment(panel, panel.samples);
    if (hasLocalError(parts)) return parts;
    const trimmed = trimPanel(panel, parts);
    return [createPanel(trimmed, yield* halveStep(trimmed, trimmed.samples))];
  }
  const samples = yield* halveStep(panel, panel.samples);
  if (stepCount === SHORT_STEP_COUNT) return yield* divideSegment(panel, samples);
  return [createPanel(panel, samples)];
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
  { tolerance, absoluteTolerance = 0, stepCount }: QuadratureOptions,
): Task<Total | null> {
  const sharedStepCount = stepCount / 2 ** Math.floor(Math.log2(segments.length));
  const initialStepCount = Math.max(sharedStepCount, MIN_INITIAL_STEP_COUNT);
  let panels: Panel[] = [];
  for (const segment of segments) {
    panels.push(createPanel(segment, yield* sampleSegment(segment, initialStepCount)));
  }
  for (;;) {
    const total = panels.reduce((sum, panel) => addTotals(sum, panel.total), ZERO_TOTAL);
    const truncationError = sumBy(panels, (panel) => panel.truncationError);
    if (!Number.isFinite(total.error + truncationError)) return null;
    const sampleCount = sumBy(panels, ({ samples }) => samples.length);
    const factor = sampleCount < MAX_STRICT_SAMPLE_COUNT ? 1 : RELAXATION_FACTOR;
    if (truncationError <= getMaxTruncationError(total, factor * tolerance) + absoluteTolerance) {
      return { ...total, error: total.error + truncationError };
    }
    const minError = REFINED_ERROR_RATIO * getWorstError(panels);
    const refinements: (Panel | Panel[])[] = [];
    for (const panel of panels) {
      refinements.push(panel.truncationError < minError ? panel : yield* refinePanel(panel));
    }
    panels = refinements.flat();
  }
}
