import sortBy from 'lodash/sortBy';

import { insertExtrema, type Quantity } from './extrema';
import { createFrequencyGrid, getFeatureRange } from './frequencyGrid';
import type { FrequencyResponse } from './frequencyResponse';
import { MIN_OMEGA } from './landmarks';
import {
  type CrossingInterval,
  isOnLevel,
  listCrossingIntervals,
  solveCrossing,
  solveFirstCrossings,
} from './levelCrossings';
import { insertPoints, type ResponsePoint } from './responsePoint';
import { traceResponse } from './subdivision';
import type { Task } from '../scheduling/task';

/** Both lists ascend in ω. Of endless crossovers they hold the first ones and the critical one. */
export interface Crossovers {
  /** Where |H| = 1. */
  readonly gainPoints: readonly ResponsePoint[];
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

/** Two gain margins that differ by less read the same, and the lower frequency is preferred. */
export const MARGIN_RESOLUTION_DB = 1e-4;

/** Relative. The accuracy to which a tangency is located. */
const SAME_CROSSOVER_DISTANCE = 1e-6;

/** Returns points, over all frequencies, between which magnitude and phase are both monotonic. */
function* scanResponse(response: FrequencyResponse): Task<ResponsePoint[]> {
  const { omegaMin, omegaMax } = getFeatureRange(response);
  const sampleCount = Math.ceil(
    SAMPLES_PER_DECADE[response.kind] * Math.log10(omegaMax / omegaMin),
  );
  const tailRatios = TAIL_RATIOS[response.kind];
  const points = yield* traceResponse(response, [
    ...tailRatios.map((ratio) => omegaMin / ratio).reverse(),
    ...createFrequencyGrid(response, { omegaMin, omegaMax, sampleCount }, ROOT_RESOLUTION),
    ...tailRatios.map((ratio) => omegaMax * ratio),
  ]);
  const pointsWithPeaks = yield* insertExtrema(response, points, 'magnitudeDb');
  return yield* insertExtrema(response, pointsWithPeaks, 'phaseDeg');
}

/** Returns the point at ω = 0 if H tends to a finite negative number there. */
function listDcCrossovers(response: FrequencyResponse): ResponsePoint[] {
  const limit = response.evaluatePoint(MIN_OMEGA ** 2);
  const drift = limit.magnitudeDb - response.evaluatePoint(MIN_OMEGA).magnitudeDb;
  const isFinite = Math.abs(drift) < MARGIN_RESOLUTION_DB;
  return isFinite && isOnLevel(response, limit, 'phaseDeg') ? [{ ...limit, omega: 0 }] : [];
}

/** Orders phase crossovers: the lowest gain margin with a delay, else the one closest to 0 dB. */
export function rankGainMargin({ hasDelay }: FrequencyResponse, point: ResponsePoint): number {
  return hasDelay ? -point.magnitudeDb : Math.abs(point.magnitudeDb);
}

/** Searches `intervals`, over which the rank is monotonic, for a crossover that outranks `known`. */
function* listCriticalCrossover(
  response: FrequencyResponse,
  intervals: readonly CrossingInterval[],
  known: readonly ResponsePoint[],
): Task<ResponsePoint[]> {
  const getRank = (point: ResponsePoint): number => rankGainMargin(response, point);
  const getBound = ({ left, right }: CrossingInterval): number =>
    Math.min(getRank(left), getRank(right));

  let bestRank = Math.min(...known.map(getRank));
  let best: ResponsePoint[] = [];
  for (const interval of sortBy(intervals, getBound).slice(0, MAX_CANDIDATE_COUNT)) {
    if (getBound(interval) > bestRank - MARGIN_RESOLUTION_DB) break;
    const index = getRank(interval.left) <= getRank(interval.right) ? 0 : interval.count - 1;
    const point = yield* solveCrossing(response, interval, index);
    if (point && getRank(point) < bestRank - MARGIN_RESOLUTION_DB) {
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

/** Adds to `crossovers` those `candidates` at which `quantity` has a critical value as well. */
function addPointsOnLevel(
  response: FrequencyResponse,
  crossovers: readonly ResponsePoint[],
  candidates: readonly ResponsePoint[],
  quantity: Quantity,
): ResponsePoint[] {
  const isListed = (omega: number): boolean =>
    crossovers.some((point) => Math.abs(point.omega - omega) <= SAME_CROSSOVER_DISTANCE * omega);
  const additions = candidates.filter(
    (point) => point.omega > 0 && isOnLevel(response, point, quantity) && !isListed(point.omega),
  );
  return insertPoints(crossovers, additions);
}

export function* findCrossovers(response: FrequencyResponse): Task<Crossovers> {
  const points = yield* scanResponse(response);
  const gainPoints = yield* solveFirstCrossings(
    response,
    listCrossingIntervals(response, points, 'magnitudeDb'),
    MAX_CROSSOVER_COUNTS[response.kind],
  );
  const phasePoints = yield* findPhasePoints(response, insertPoints(points, gainPoints));

  // An all-pass has |H| = 1 and 1/s² is negative over a whole band, in which only −1 is critical.
  return {
    gainPoints: addPointsOnLevel(response, gainPoints, phasePoints, 'magnitudeDb'),
    phasePoints: addPointsOnLevel(response, phasePoints, gainPoints, 'phaseDeg'),
  };
}
