import sortBy from 'lodash/sortBy';

import { findExtrema } from './extrema';
import { MIN_OMEGA } from './featureFrequencies';
import { createFrequencyGrid, getFeatureRange } from './frequencyGrid';
import type { FrequencyResponse } from './frequencyResponse';
import { probeResponse } from './gridEvaluation';
import {
  type CrossingInterval,
  isOnLevel,
  listCrossingIntervals,
  solveCrossing,
  solveFirstCrossings,
} from './levelCrossings';
import { insertPoints, isFinitePoint, type ResponsePoint } from './responsePoint';
import { traceResponse } from './traceResponse';
import type { Task } from '../scheduling/task';

/** Both lists ascend in ω. Of endless crossovers they hold the first ones and the critical one. */
export interface Crossovers {
  /** Where |H| = 1. */
  readonly gainPoints: readonly ResponsePoint[];
  readonly hasAllGainPoints: boolean;
  /** Where H is real and negative. */
  readonly phasePoints: readonly ResponsePoint[];
}

/** A real root bends the traces over about a decade; unknown features need a closer look. */
const SAMPLES_PER_DECADE = { closedForm: 10, irrational: 30, calculus: 12 };

/** A pole on the axis is approached until it has raised the magnitude by 240 dB. */
const ROOT_RESOLUTION = { relativeStep: 0.25, axisDistance: 1e-12 };

/** Ratios beyond the feature range, for a gain that only just passes 1 or falls very slowly. */
const TAIL_RATIOS = { closedForm: [1e1, 1e2, 1e4], irrational: [1e1, 1e2, 1e4], calculus: [] };

/** Crossovers of each kind that are solved for in order. */
const MAX_CROSSOVER_COUNTS = { closedForm: 64, irrational: 32, calculus: 6 };

/** The phase crossovers of a delay never end, and all after the first few look alike. */
const DELAY_CROSSOVER_COUNT = 3;

/** Intervals searched for the critical phase crossover, most promising first. */
const MAX_CANDIDATE_COUNT = 8;

/** dB or degrees. Margins that differ by less read the same, so the lower frequency wins. */
const MARGIN_RESOLUTION = 1e-4;

/** Ratio of frequencies over which a crossing or a tangency leaves −180°, and a band does not. */
const MIN_BAND_RATIO = 1.001;

/** Enough for the first 20 zeros or poles on the axis. */
const MAX_REFINEMENT_COUNT = 640;

/** Traces H over all frequencies, densely enough to bracket every extremum. */
function scanResponse(response: FrequencyResponse): Task<ResponsePoint[]> {
  const { omegaMin, omegaMax } = getFeatureRange(response);
  const decadeCount = Math.log10(omegaMax / omegaMin);
  const sampleCount = Math.ceil(SAMPLES_PER_DECADE[response.kind] * decadeCount);
  const tailRatios = TAIL_RATIOS[response.kind];
  const omegas = [
    ...tailRatios.map((ratio) => omegaMin / ratio).reverse(),
    ...createFrequencyGrid(response, { omegaMin, omegaMax, sampleCount }, ROOT_RESOLUTION),
    ...tailRatios.map((ratio) => omegaMax * ratio),
  ];
  return traceResponse(response, omegas, MAX_REFINEMENT_COUNT);
}

/** Returns the point at ω = 0 if H tends to a finite negative number there. */
function listDcCrossovers(response: FrequencyResponse): ResponsePoint[] {
  const limit = response.evaluatePoint(MIN_OMEGA ** 2);
  const drift = limit.magnitudeDb - response.evaluatePoint(MIN_OMEGA).magnitudeDb;
  const isFinite = Math.abs(drift) < MARGIN_RESOLUTION;
  return isFinite && isOnLevel(response, limit, 'phaseDeg') ? [{ ...limit, omega: 0 }] : [];
}

/** Orders margins, most critical first: the lowest with a delay, else the one closest to 0. */
export function rankMargin({ hasDelay }: FrequencyResponse, margin: number): number {
  return Math.round((hasDelay ? margin : Math.abs(margin)) / MARGIN_RESOLUTION);
}

/** Searches `intervals`, over which the rank is monotonic, for a crossover that outranks `known`. */
function* listCriticalCrossover(
  response: FrequencyResponse,
  intervals: readonly CrossingInterval[],
  known: readonly ResponsePoint[],
): Task<ResponsePoint[]> {
  const getRank = (point: ResponsePoint): number => rankMargin(response, -point.magnitudeDb);
  const getBound = ({ left, right }: CrossingInterval): number =>
    Math.min(getRank(left), getRank(right));

  let bestRank = Math.min(...known.map(getRank));
  let best: ResponsePoint[] = [];
  for (const interval of sortBy(intervals, getBound).slice(0, MAX_CANDIDATE_COUNT)) {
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

function* findPhasePoints(
  response: FrequencyResponse,
  points: readonly ResponsePoint[],
): Task<ResponsePoint[]> {
  const intervals = listCrossingIntervals(response, points, 'phaseDeg');
  const maxCount = response.hasDelay ? DELAY_CROSSOVER_COUNT : MAX_CROSSOVER_COUNTS[response.kind];
  const first = listDcCrossovers(response);
  first.push(...(yield* solveFirstCrossings(response, intervals, maxCount - first.length)));
  const critical = yield* listCriticalCrossover(response, intervals, first);
  return [...first, ...critical];
}

/** Where H is negative over a whole band, as 1/s² is, its critical points stand for the band. */
function* listBandCrossovers(
  response: FrequencyResponse,
  criticalPoints: readonly ResponsePoint[],
): Task<ResponsePoint[]> {
  const isNegative = (point: ResponsePoint): boolean =>
    isFinitePoint(point) && isOnLevel(response, point, 'phaseDeg');
  const bandPoints: ResponsePoint[] = [];
  for (const point of criticalPoints.filter(isNegative)) {
    const below = yield* probeResponse(response, point.omega / MIN_BAND_RATIO);
    const above = yield* probeResponse(response, point.omega * MIN_BAND_RATIO);
    if (isNegative(below) || isNegative(above)) bandPoints.push(point);
  }
  return bandPoints;
}

/** An all-pass has |H| = 1 throughout, so its gain crossovers are where it passes through −1. */
function listAllPassCrossovers(
  { hasDelay }: FrequencyResponse,
  phasePoints: readonly ResponsePoint[],
): ResponsePoint[] {
  const crossovers = phasePoints.filter(({ omega }) => omega > 0);
  return hasDelay ? crossovers.slice(0, 1) : crossovers;
}

export function* findCrossovers(response: FrequencyResponse): Task<Crossovers> {
  const trace = yield* scanResponse(response);
  const peaks = yield* findExtrema(response, trace, 'magnitudeDb');
  const phaseExtrema = yield* findExtrema(response, trace, 'phaseDeg');
  const points = insertPoints(trace, [...peaks, ...phaseExtrema]);

  const maxCount = MAX_CROSSOVER_COUNTS[response.kind];
  const gainIntervals = listCrossingIntervals(response, points, 'magnitudeDb');
  const gainPoints = yield* solveFirstCrossings(response, gainIntervals, maxCount);
  const phasePoints = yield* findPhasePoints(response, insertPoints(points, gainPoints));
  const bandPoints = yield* listBandCrossovers(response, [...gainPoints, ...peaks]);
  const isAllPass = points.every((point) => isOnLevel(response, point, 'magnitudeDb'));
  return {
    gainPoints: isAllPass ? listAllPassCrossovers(response, phasePoints) : gainPoints,
    hasAllGainPoints: gainIntervals.length <= maxCount,
    phasePoints: insertPoints(phasePoints, bandPoints),
  };
}
