/**
 * The stages of an integral, outermost first: an oscillating tail becomes a series of finite
 * integrals (oscillatingTail.ts); the range is split at its breakpoints, and an infinite segment is
 * made finite (infiniteRange.ts); the ends of each segment are extrapolated (endpoints.ts); and its
 * interior is substituted (tanhSinh.ts) and integrated (adaptiveSimpson.ts).
 */
import type { QuadratureOptions, Segment } from './adaptiveSimpson';
import { integrateOpenSegments } from './endpoints';
import { splitInfiniteRange } from './infiniteRange';
import { findOscillatingTail, hasVanishingTerms, sumHalfPeriods } from './oscillatingTail';
import type { Phase } from './zeroSearch';
import type { Task } from '../../scheduling/task';
import { negateComplex } from '../complex';
import { type EstimateFunction, UNDEFINED_ESTIMATE } from '../estimate';
import { addTotals, type Total, ZERO_TOTAL } from '../summation';

export interface Breakpoints {
  /** Ascending points at which f may have a step, a corner, a pole or a narrow peak. */
  readonly points: readonly number[];
  /** False if there are more than the search may list. */
  readonly isComplete: boolean;
}

export interface Integrand {
  readonly f: EstimateFunction;
  /** Returns the breakpoints strictly between two ascending limits. */
  readonly findBreakpoints: (lower: number, upper: number) => Task<Breakpoints>;
  /** The arguments of the periodic functions in f. */
  readonly phases: readonly Phase[];
}

/** An integral that needs more evaluations of f than this does not converge. */
const MAX_EVALUATION_COUNT = 1e5;

/** Relative to a breakpoint. Two that are closer than this are one, found with different roundoff. */
const MIN_SEGMENT_LENGTH = 1e-12;

/** Returns the limits of the segments, ascending. */
function listSegmentLimits(lower: number, upper: number, points: readonly number[]): number[] {
  const limits = [lower];
  for (const point of points) {
    const distance = Math.min(point - limits[limits.length - 1], upper - point);
    if (distance > MIN_SEGMENT_LENGTH * Math.abs(point)) limits.push(point);
  }
  return [...limits, upper];
}

/** Integrates in ascending x between two limits, of which one may be infinite. */
function* integrateBetween(
  { f, findBreakpoints }: Integrand,
  start: number,
  end: number,
  options: QuadratureOptions,
): Task<Total | null> {
  if (start === end) return ZERO_TOTAL;
  const range = [Math.min(start, end), Math.max(start, end)] as const;
  const { points, isComplete } = yield* findBreakpoints(...range);
  if (!isComplete) return null;
  const limits = listSegmentLimits(...range, points);
  const segments: Segment[] = [];
  for (let index = 1; index < limits.length; index++) {
    const [lower, upper] = limits.slice(index - 1, index + 1);
    if (lower === -Infinity) segments.push(...(yield* splitInfiniteRange(f, upper, -1)));
    else if (upper === Infinity) segments.push(...(yield* splitInfiniteRange(f, lower, 1)));
    else segments.push({ f, lower, upper });
  }
  return yield* integrateOpenSegments(segments, options);
}

/** Integrates in ascending x between the proper limit `start` and the improper limit `end`. */
function* integrateToImproperLimit(
  integrand: Integrand,
  start: number,
  end: number,
  options: QuadratureOptions,
): Task<Total | null> {
  const { f, phases, findBreakpoints } = integrand;
  const integrate = (from: number, to: number): Task<Total | null> =>
    integrateBetween(integrand, from, to, options);
  if (phases.length === 0) return yield* integrate(start, end);

  // The periodic breakpoints, which this search leaves out, are found in each half period.
  const { points } = yield* findBreakpoints(Math.min(start, end), Math.max(start, end));
  const origin = points.at(end > start ? -1 : 0) ?? start;
  const tail = findOscillatingTail(phases, origin, end);
  if (!tail) return yield* integrate(start, end);
  if (!(yield* hasVanishingTerms(f, tail))) return null;

  const headTotal = yield* integrate(start, origin);
  if (!headTotal) return null;
  // An envelope that decays only after hundreds of periods, but then fast, needs no extrapolation.
  const tailTotal =
    (yield* sumHalfPeriods(tail, integrate, options.tolerance)) ?? (yield* integrate(origin, end));
  return tailTotal && addTotals(headTotal, tailTotal);
}

/** The integrand can oscillate without end towards ±∞, and towards 0 as sin(1/x) does. */
function isImproperLimit({ phases }: Integrand, x: number): boolean {
  if (x !== 0) return !Number.isFinite(x);
  return phases.some((phase) => Math.abs(phase(0)) === Infinity);
}

/** Returns a point at which to split a range that holds more than one improper limit, or null. */
function findSplitPoint(integrand: Integrand, lower: number, upper: number): number | null {
  const areBothImproper = isImproperLimit(integrand, lower) && isImproperLimit(integrand, upper);
  if (lower < 0 && upper > 0) return areBothImproper || isImproperLimit(integrand, 0) ? 0 : null;
  return areBothImproper ? Math.sign(lower + upper) : null;
}

function* integrateAscending(
  integrand: Integrand,
  lower: number,
  upper: number,
  options: QuadratureOptions,
): Task<Total | null> {
  const splitPoint = findSplitPoint(integrand, lower, upper);
  if (splitPoint !== null) {
    const left = yield* integrateAscending(integrand, lower, splitPoint, options);
    const right = left && (yield* integrateAscending(integrand, splitPoint, upper, options));
    return left && right && addTotals(left, right);
  }
  const [start, end] = isImproperLimit(integrand, lower) ? [upper, lower] : [lower, upper];
  const integrate = isImproperLimit(integrand, end) ? integrateToImproperLimit : integrateBetween;
  return yield* integrate(integrand, start, end, options);
}

/**
 * Returns the integral from `start` to `end`, which may be infinite. Returns null if it diverges, a
 * principal value included, has too many breakpoints, or needs more than 10⁵ evaluations.
 */
export function* computeIntegral(
  integrand: Integrand,
  start: number,
  end: number,
  options: QuadratureOptions,
): Task<Total | null> {
  if (start === end) return ZERO_TOTAL;
  let evaluationCount = 0;
  const f: EstimateFunction = (x) =>
    ++evaluationCount > MAX_EVALUATION_COUNT ? UNDEFINED_ESTIMATE : integrand.f(x);
  const range = [Math.min(start, end), Math.max(start, end)] as const;
  const total = yield* integrateAscending({ ...integrand, f }, ...range, options);
  return total && start > end ? { ...total, value: negateComplex(total.value) } : total;
}
