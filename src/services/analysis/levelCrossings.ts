import sumBy from 'lodash/sumBy';

import type { Quantity } from './extrema';
import { createRationalLogarithm } from './factorization/continuousLogarithm';
import type { FrequencyResponse } from './frequencyResponse';
import { probeResponse } from './gridEvaluation';
import { DECIBELS_PER_NEPER, isFinitePoint, type ResponsePoint } from './responsePoint';
import { createBracket, getSecantPoint, narrowBracket } from '../math/rootBracket';
import type { Task } from '../scheduling/task';

/**
 * An interval over which a quantity is monotonic and takes `count` critical values: 0 dB, or an odd
 * multiple of 180°. Both ends are the same point where the quantity only touches such a value.
 */
export interface CrossingInterval {
  readonly left: ResponsePoint;
  readonly right: ResponsePoint;
  readonly quantity: Quantity;
  /** The critical value nearest to `left`. */
  readonly firstLevel: number;
  readonly count: number;
}

/** dB or degrees of rounding error that one well-damped root contributes. */
const NOISE_PER_ROOT = 3e-12;

/** dB or degrees. A solution that misses its level by more is a jump, not a crossing. */
const MAX_LEVEL_ERROR = 1e-4;

/** Over this relative distance in ω, only a zero or a pole changes the magnitude by so many dB. */
const NEIGHBOR_DISTANCE = 1e-6;
const MAX_NEIGHBOR_CHANGE_DB = 3;

/** Relative width at which an interval holds no further doubles worth trying. */
const MIN_RELATIVE_WIDTH = 4 * Number.EPSILON;

/** The solver converges in about 8 steps, and never at a jump. */
const MAX_SOLVER_STEP_COUNT = 40;

/** Jumps over a critical value after which the search for crossings ends. */
const MAX_JUMP_COUNT = 8;

/** The error of a root's position grows by the ratio of its frequency to its distance from jω. */
function estimateNoise({ factorization }: FrequencyResponse, omega: number): number {
  const rootWeight = sumBy(factorization.rational.factors, ({ root, order }) => {
    const sensitivity = Math.abs(root.im) / Math.hypot(root.re, omega - root.im);
    return Math.abs(order) * Math.max(1, sensitivity);
  });
  return NOISE_PER_ROOT * (1 + rootWeight);
}

/** Returns whether `quantity` has a critical value at `point`, to within rounding error. */
export function isOnLevel(
  response: FrequencyResponse,
  point: ResponsePoint,
  quantity: Quantity,
): boolean {
  const value = point[quantity];
  const error = Math.abs(quantity === 'magnitudeDb' ? value : Math.abs(value % 360) - 180);
  return error < MAX_LEVEL_ERROR && error < estimateNoise(response, point.omega);
}

/** Numbers the bands between critical values: band n lies just above critical value n. */
function getBandIndex(point: ResponsePoint, quantity: Quantity): number {
  if (quantity === 'magnitudeDb') return point.magnitudeDb > 0 ? 0 : -1;
  return Math.floor((point.phaseDeg - 180) / 360);
}

function getLevel(levelIndex: number, quantity: Quantity): number {
  return quantity === 'magnitudeDb' ? 0 : 180 + 360 * levelIndex;
}

/**
 * Finds where `quantity` crosses or touches a critical value. It must leave the value on both
 * sides, so an asymptote or a trace that stays on the value has no crossing.
 */
export function listCrossingIntervals(
  response: FrequencyResponse,
  points: readonly ResponsePoint[],
  quantity: Quantity,
): CrossingInterval[] {
  const intervals: CrossingInterval[] = [];
  let leftIndex = -1;
  let leftBand = 0;
  points.forEach((right, rightIndex) => {
    if (!isFinitePoint(right)) {
      leftIndex = -1;
      return;
    }
    if (isOnLevel(response, right, quantity)) return;

    const rightBand = getBandIndex(right, quantity);
    if (leftIndex >= 0 && rightBand !== leftBand) {
      const firstLevel = getLevel(rightBand > leftBand ? leftBand + 1 : leftBand, quantity);
      const count = Math.abs(rightBand - leftBand);
      intervals.push({ left: points[leftIndex], right, quantity, firstLevel, count });
    } else if (leftIndex >= 0 && rightIndex > leftIndex + 1) {
      const point = points[Math.floor((leftIndex + rightIndex) / 2)];
      intervals.push({
        left: point,
        right: point,
        quantity,
        firstLevel: point[quantity],
        count: 1,
      });
    }
    leftIndex = rightIndex;
    leftBand = rightBand;
  });
  return intervals;
}

/** Tests for a change of magnitude that no sharp resonance of the rational part accounts for. */
function isMagnitudeJump(
  { factorization }: FrequencyResponse,
  left: ResponsePoint,
  right: ResponsePoint,
): boolean {
  const { evaluate } = createRationalLogarithm(factorization.rational, 0);
  const rationalChangeDb =
    (evaluate(right.omega).re - evaluate(left.omega).re) * DECIBELS_PER_NEPER;
  const changeDb = right.magnitudeDb - left.magnitudeDb;
  return (
    Math.min(Math.abs(changeDb), Math.abs(changeDb - rationalChangeDb)) > MAX_NEIGHBOR_CHANGE_DB
  );
}

/** Rejects a solution that is a jump, or a zero or pole at which the phase ends on the level. */
function* isContinuousCrossing(
  response: FrequencyResponse,
  solution: ResponsePoint,
  error: number,
): Task<boolean> {
  if (!isFinitePoint(solution)) return false;
  if (response.kind === 'closedForm') return true;
  const neighbor = yield* probeResponse(response, solution.omega * (1 - NEIGHBOR_DISTANCE));
  return Math.abs(error) < MAX_LEVEL_ERROR && !isMagnitudeJump(response, neighbor, solution);
}

/**
 * Solves for crossing number `crossingIndex` of `interval` by the Illinois method in ln ω. Returns
 * null if the quantity jumps over the value instead.
 */
export function* solveCrossing(
  response: FrequencyResponse,
  { left, right, quantity, firstLevel }: CrossingInterval,
  crossingIndex: number,
): Task<ResponsePoint | null> {
  const level = firstLevel + 360 * crossingIndex * Math.sign(right[quantity] - left[quantity]);
  let latest = right;
  const logWidth = Math.log(right.omega / left.omega);
  let bracket = createBracket(-logWidth, left[quantity] - level, 0, right[quantity] - level);

  for (let stepIndex = 0; stepIndex < MAX_SOLVER_STEP_COUNT; stepIndex++) {
    const logRatio = getSecantPoint(bracket);
    if (!(Math.abs(logRatio - bracket.latest) > MIN_RELATIVE_WIDTH)) break;
    latest = yield* probeResponse(response, right.omega * Math.exp(logRatio));
    bracket = narrowBracket(bracket, logRatio, latest[quantity] - level);
  }
  return (yield* isContinuousCrossing(response, latest, bracket.latestError)) ? latest : null;
}

/** Solves for the first `maxCount` crossings of `intervals`, ascending in ω. */
export function* solveFirstCrossings(
  response: FrequencyResponse,
  intervals: readonly CrossingInterval[],
  maxCount: number,
): Task<ResponsePoint[]> {
  const solutions: ResponsePoint[] = [];
  let jumpCount = 0;
  for (const interval of intervals) {
    for (let index = 0; index < interval.count; index++) {
      if (solutions.length >= maxCount || jumpCount >= MAX_JUMP_COUNT) return solutions;
      const solution = yield* solveCrossing(response, interval, index);
      if (solution) solutions.push(solution);
      else jumpCount++;
    }
  }
  return solutions;
}
