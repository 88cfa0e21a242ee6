/** An integral over endless oscillations as a series over half periods, as in QUADPACK's QAWF. */
import range from 'lodash/range';

import { getMaxTruncationError } from './adaptiveSimpson';
import { extrapolateSeries } from './epsilonAlgorithm';
import type { Phase } from './zeroSearch';
import { mapInSteps } from '../../scheduling/mapInSteps';
import { runToCompletion, type Task } from '../../scheduling/task';
import { getDistance, getMagnitude } from '../complex';
import { extrapolateToZero } from '../derivative/richardson';
import type { EstimateFunction } from '../estimate';
import { createBracket, findSignChange } from '../rootBracket';
import { addTotals, type Total } from '../summation';

interface Tail {
  readonly origin: number;
  /** Returns the point that lies a number of half periods of the fastest phase from `origin`. */
  readonly findPoint: (halfPeriodCount: number) => number;
}

/** Distances from the origin are sought between this and its reciprocal. */
const MAX_DISTANCE = 1e100;

/** The area of a half period must fall by `MIN_DECAY_FACTOR` between these counts, as x^-0.2 does. */
const NEAR_HALF_PERIOD_COUNT = 1e9;
const FAR_HALF_PERIOD_COUNT = 1e15;
const MIN_DECAY_FACTOR = 15;

/** The number of samples, across one octave of half periods, whose maximum is the envelope of f. */
const ENVELOPE_SAMPLE_COUNT = 16;

/** Bulirsch's sequence in half periods, on which Richardson extrapolation is stable. */
const RICHARDSON_TERM_COUNTS = [2, 4, 6, 8, 12, 16, 24, 32, 48, 64, 96];

/** An amplitude that grows more slowly than this, as that of x·e^-x does at first, is summed right. */
const SERIES_LIMITS = { maxTermCount: Math.max(...RICHARDSON_TERM_COUNTS), maxTermRatio: 1.2 };

/** Returns null if none of `phases` grows without bound towards `end`, which is ±∞ or 0. */
export function findOscillatingTail(
  phases: readonly Phase[],
  origin: number,
  end: number,
): Tail | null {
  // An infinite distance reaches `end`.
  const getPoint = (distance: number): number =>
    end === 0 ? origin / (1 + distance) : origin + Math.sign(end) * distance;
  const counters = phases
    .filter((phase) => Number.isFinite(phase(origin)))
    .map((phase) => {
      const initialPhase = phase(origin);
      return (distance: number) => Math.abs(phase(getPoint(distance)) - initialPhase) / Math.PI;
    })
    .filter((countHalfPeriods) => countHalfPeriods(MAX_DISTANCE) > FAR_HALF_PERIOD_COUNT);
  if (counters.length === 0) return null;

  // On logarithmic axes a power of x is a straight line, which one secant step solves.
  function findPoint(halfPeriodCount: number): number {
    const getError = (logDistance: number): number => {
      const counts = counters.map((countHalfPeriods) => countHalfPeriods(Math.exp(logDistance)));
      return Math.log(Math.max(...counts) / halfPeriodCount);
    };
    const bound = Math.log(MAX_DISTANCE);
    const bracket = createBracket(-bound, getError(-bound), bound, getError(bound));
    return getPoint(Math.exp(runToCompletion(findSignChange(getError, bracket)).latest));
  }
  return { origin, findPoint };
}

/** Returns about the largest area of a half period after `halfPeriodCount` of them. */
function* measureArea(f: EstimateFunction, tail: Tail, halfPeriodCount: number): Task<number> {
  const start = tail.findPoint(halfPeriodCount);
  const length = tail.findPoint(2 * halfPeriodCount) - start;
  const heights = yield* mapInSteps(range(ENVELOPE_SAMPLE_COUNT), (index) => {
    // Equal steps would meet every period at the same phase.
    const fraction = 2 ** (index / ENVELOPE_SAMPLE_COUNT) - 1;
    return getMagnitude(f(start + fraction * length).value);
  });
  return (Math.max(...heights) * Math.abs(length)) / halfPeriodCount;
}

/** The term test. Extrapolation alone would give the divergent ∫sin x a value. */
export function* hasVanishingTerms(f: EstimateFunction, tail: Tail): Task<boolean> {
  const nearArea = yield* measureArea(f, tail, NEAR_HALF_PERIOD_COUNT);
  const farArea = yield* measureArea(f, tail, FAR_HALF_PERIOD_COUNT);
  return farArea < Infinity && MIN_DECAY_FACTOR * farArea <= nearArea;
}

/**
 * The epsilon algorithm cannot sum terms of one sign that fall as a power, such as those of
 * sin²x/x². Their sum over whole periods is a series in 1/count, which is extrapolated to 0.
 */
function extrapolateWholePeriods(terms: readonly Total[], tolerance: number): Total | null {
  const sums = RICHARDSON_TERM_COUNTS.map((count) => terms.slice(0, count).reduce(addTotals));
  const nodes = RICHARDSON_TERM_COUNTS.map((count) => 1 / count);
  const { value } = extrapolateToZero(nodes, sums);
  const change = getDistance(value, extrapolateToZero(nodes.slice(0, -1), sums).value);
  const total = sums[sums.length - 1];
  if (change > getMaxTruncationError(total, tolerance)) return null;
  return { ...total, value, error: total.error + change };
}

/** `integrateBetween` takes its limits in either order. Returns null if no limit emerges. */
export function* sumHalfPeriods(
  { origin, findPoint }: Tail,
  integrateBetween: (start: number, end: number) => Task<Total | null>,
  tolerance: number,
): Task<Total | null> {
  const terms: Total[] = [];
  let start = origin;
  function* integrateHalfPeriod(index: number): Task<Total | null> {
    const end = findPoint(index + 1);
    const term = yield* integrateBetween(start, end);
    if (term) terms.push(term);
    start = end;
    return term;
  }
  const total = yield* extrapolateSeries(integrateHalfPeriod, { tolerance, ...SERIES_LIMITS });
  if (total || terms.length < SERIES_LIMITS.maxTermCount) return total;
  return extrapolateWholePeriods(terms, tolerance);
}
