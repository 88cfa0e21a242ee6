import sortBy from 'lodash/sortBy';

import { findExtrema } from './extrema';
import { type FrequencyResponse, isSampledSystem } from './frequencyResponse';
import {
  type CrossingInterval,
  isOnLevel,
  type Level,
  listCrossingIntervals,
  solveCrossing,
  solveFirstCrossings,
} from './levelCrossings';
import { findLowFrequencyLaw } from './powerLaw';
import { insertPoints, isFinitePoint, type ResponsePoint } from './responsePoint';
import { boundRipple, mayEnterRange } from './rippleBounds';
import { scanResponse } from './scanResponse';
import { SEARCH_LIMITS } from './searchLimits';
import { memoizeTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

interface GainPoints {
  /** Where |H| = 1, ascending in ω. */
  readonly gainPoints: readonly ResponsePoint[];
  /** False if they are only the first ones of many. */
  readonly isComplete: boolean;
}

/** Orders margins, most critical first. */
type MarginRanking = (margin: number) => number;

const UNITY_GAIN: Level = { quantity: 'magnitudeDb', value: 0 };
const NEGATIVE_REAL_AXIS: Level = { quantity: 'phaseDeg', value: 180 };

/** The phase crossovers of a delay never end, and all after the first few look alike. */
const DELAY_CROSSOVER_COUNT = 3;

/** Intervals searched for the critical phase crossover, in the order of their bounds. */
const MAX_CANDIDATE_COUNT = 8;

/** Ratio of frequencies over which a crossing or a tangency leaves −180°, and a band does not. */
const MIN_BAND_RATIO = 1.001;

export function hasEndlessCrossovers(response: FrequencyResponse): boolean {
  return response.hasDelay && !isSampledSystem(response);
}

/** Returns the point at ω = 0 if H tends to a finite negative number there. */
function* listDcCrossovers(response: FrequencyResponse): Task<ResponsePoint[]> {
  const law = yield* findLowFrequencyLaw(response);
  if (law?.power !== 0 || law.gainHalfTurns === null || law.gainHalfTurns % 2 === 0) return [];
  return [{ omega: 0, magnitudeDb: law.gainDb, phaseDeg: 180 * law.gainHalfTurns }];
}

/** Returns the point at π/T if H is a sampled system that is on `level` there. */
function listNyquistCrossovers(response: FrequencyResponse, level: Level): ResponsePoint[] {
  if (!isSampledSystem(response)) return [];
  const point = response.evaluatePoint(response.nyquistFrequency);
  return isFinitePoint(point) && isOnLevel(response, point, level) ? [point] : [];
}

/** Where H is negative over a whole band, as 1/s² is, its critical points stand for the band. */
function listBandCrossovers(
  response: FrequencyResponse,
  criticalPoints: readonly ResponsePoint[],
): ResponsePoint[] {
  const isNegative = (point: ResponsePoint): boolean =>
    isFinitePoint(point) && isOnLevel(response, point, NEGATIVE_REAL_AXIS);
  return criticalPoints
    .filter(isNegative)
    .filter(({ omega }) =>
      [omega / MIN_BAND_RATIO, omega * MIN_BAND_RATIO].map(response.evaluatePoint).some(isNegative),
    );
}

/** Searches `intervals`, over which the rank is monotonic, for a crossover that outranks `known`. */
function* listCriticalCrossover(
  response: FrequencyResponse,
  intervals: readonly CrossingInterval[],
  known: readonly ResponsePoint[],
  rankMargin: MarginRanking,
): Task<ResponsePoint[]> {
  const getRank = (point: ResponsePoint): number => rankMargin(-point.magnitudeDb);
  const getBound = ({ left, right }: CrossingInterval): number =>
    Math.min(getRank(left), getRank(right));

  let bestRank = Math.min(...known.map(getRank));
  let best: ResponsePoint[] = [];
  const candidates = intervals.filter((interval) => getBound(interval) < bestRank);
  for (const interval of sortBy(candidates, getBound).slice(0, MAX_CANDIDATE_COUNT)) {
    if (getBound(interval) >= bestRank) break;
    const index = getRank(interval.left) <= getRank(interval.right) ? 0 : interval.count - 1;
    const point = yield* solveCrossing(response, interval, index);
    if (point && getRank(point) < bestRank) {
      bestRank = getRank(point);
      best = [point];
    }
  }
  return best;
}

const findUnityCrossings = memoizeTask(function* (response: FrequencyResponse): Task<GainPoints> {
  const { points } = yield* scanResponse(response);
  const { maxCrossoverCount } = SEARCH_LIMITS[response.kind];
  // Beyond π/T the magnitude of a function of z only repeats.
  const omegaMax = response.samplePeriod === null ? Infinity : Math.PI / response.samplePeriod;
  const intervals = listCrossingIntervals(response, points, UNITY_GAIN).filter(
    ({ left }) => left.omega <= omegaMax,
  );
  const crossings = yield* solveFirstCrossings(response, intervals, maxCrossoverCount);
  return {
    gainPoints: [...crossings, ...listNyquistCrossovers(response, UNITY_GAIN)],
    isComplete:
      intervals.length <= maxCrossoverCount && !mayEnterRange(yield* boundRipple(response), 0, 0),
  };
});

/**
 * Finds where H is real and negative, ascending in ω. Of endless crossovers it returns the first ones
 * and the one whose gain margin `rankMargin` puts first.
 */
export function* findPhasePoints(
  response: FrequencyResponse,
  rankMargin: MarginRanking,
): Task<ResponsePoint[]> {
  const scan = yield* scanResponse(response);
  const { gainPoints } = yield* findUnityCrossings(response);
  const { maxima, minima } = yield* findExtrema(response, scan.points, 'phaseDeg');
  const points = insertPoints(scan.points, [...maxima, ...minima, ...gainPoints]);
  const intervals = listCrossingIntervals(response, points, NEGATIVE_REAL_AXIS);

  const maxCount = hasEndlessCrossovers(response)
    ? DELAY_CROSSOVER_COUNT
    : SEARCH_LIMITS[response.kind].maxCrossoverCount;
  const known = yield* listDcCrossovers(response);
  known.push(...(yield* solveFirstCrossings(response, intervals, maxCount - known.length)));
  return insertPoints(known, [
    ...(yield* listCriticalCrossover(response, intervals, known, rankMargin)),
    ...listBandCrossovers(response, [...gainPoints, ...scan.peaks]),
    ...listNyquistCrossovers(response, NEGATIVE_REAL_AXIS),
  ]);
}

/** An all-pass has |H| = 1 throughout, so its gain crossovers are where it passes through −1. */
export function* findGainPoints(response: FrequencyResponse): Task<GainPoints> {
  const { points } = yield* scanResponse(response);
  const isAllPass = points.every((point) => isOnLevel(response, point, UNITY_GAIN));
  if (!isAllPass) return yield* findUnityCrossings(response);
  const phasePoints = yield* findPhasePoints(response, () => 0);
  const gainPoints = phasePoints.filter(({ omega }) => omega > 0);
  const isComplete = !hasEndlessCrossovers(response);
  return { gainPoints: isComplete ? gainPoints : gainPoints.slice(0, 1), isComplete };
}
