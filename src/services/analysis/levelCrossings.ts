import sumBy from 'lodash/sumBy';

import type { Quantity } from './extrema';
import { createRationalLogarithm } from './factorization/rationalLogarithm';
import type { FrequencyResponse } from './frequencyResponse';
import { runSearch } from './gridEvaluation';
import { DECIBELS_PER_NEPER, isFinitePoint, type ResponsePoint } from './responsePoint';
import { createBracket, findSignChange } from '../math/rootBracket';
import type { Task } from '../scheduling/task';

/** A value of the magnitude, or a value of the phase together with all that differ by 360°. */
export interface Level {
  readonly quantity: Quantity;
  readonly value: number;
}

/**
 * An interval over which a quantity is monotonic and takes `count` values of a level. Both ends are
 * the same point where the quantity only touches such a value.
 */
export interface CrossingInterval {
  readonly left: ResponsePoint;
  readonly right: ResponsePoint;
  readonly quantity: Quantity;
  /** The value nearest to `left`. */
  readonly firstValue: number;
  readonly count: number;
}

/** dB or degrees of roundoff that one well-damped root contributes. */
const ROUNDOFF_PER_ROOT = 3e-12;

/** dB or degrees. A solution that misses its level by more is a jump, not a crossing. */
const MAX_LEVEL_ERROR = 1e-4;

/** Over this relative distance in ω, only a zero or a pole changes the magnitude by so many dB. */
const NEIGHBOR_DISTANCE = 1e-6;
const MAX_NEIGHBOR_CHANGE_DB = 3;

/** Jumps over a level after which the search for crossings ends. */
const MAX_JUMP_COUNT = 8;

/** The error of a root's position grows by the ratio of its frequency to its distance from jω. */
function estimateRoundoff({ factorization }: FrequencyResponse, omega: number): number {
  const rootWeight = sumBy(factorization.rational.factors, ({ root, order }) => {
    const sensitivity = Math.abs(root.im) / Math.hypot(root.re, omega - root.im);
    return Math.abs(order) * Math.max(1, sensitivity);
  });
  return ROUNDOFF_PER_ROOT * (1 + rootWeight + factorization.irrationalFactors.length);
}

/** Returns whether `point` is on `level`, to within roundoff. */
export function isOnLevel(
  response: FrequencyResponse,
  point: ResponsePoint,
  level: Level,
): boolean {
  const { abs } = Math;
  const error =
    level.quantity === 'magnitudeDb'
      ? abs(point.magnitudeDb - level.value)
      : 180 - abs(abs((point.phaseDeg - level.value) % 360) - 180);
  return error < MAX_LEVEL_ERROR && error < estimateRoundoff(response, point.omega);
}

/** Numbers the bands between the values of `level`: band n lies just above value + 360·n. */
function getBandIndex(point: ResponsePoint, { quantity, value }: Level): number {
  if (quantity === 'magnitudeDb') return point.magnitudeDb > value ? 0 : -1;
  return Math.floor((point.phaseDeg - value) / 360);
}

/**
 * Finds where `points` cross or touch `level`. They must leave it on both sides, so an asymptote or
 * a trace that stays on the level has no crossing.
 */
export function listCrossingIntervals(
  response: FrequencyResponse,
  points: readonly ResponsePoint[],
  level: Level,
): CrossingInterval[] {
  const { quantity } = level;
  const intervals: CrossingInterval[] = [];
  let leftIndex = -1;
  let leftBand = 0;
  points.forEach((right, rightIndex) => {
    if (!isFinitePoint(right)) {
      leftIndex = -1;
      return;
    }
    if (isOnLevel(response, right, level)) return;

    const rightBand = getBandIndex(right, level);
    if (leftIndex >= 0 && rightBand !== leftBand) {
      const firstValue = level.value + 360 * (rightBand > leftBand ? leftBand + 1 : leftBand);
      const count = Math.abs(rightBand - leftBand);
      intervals.push({ left: points[leftIndex], right, quantity, firstValue, count });
    } else if (leftIndex >= 0 && rightIndex > leftIndex + 1) {
      const point = points[Math.floor((leftIndex + rightIndex) / 2)];
      intervals.push({
        left: point,
        right: point,
        quantity,
        firstValue: point[quantity],
        count: 1,
      });
    }
    leftIndex = rightIndex;
    leftBand = rightBand;
  });
  return intervals;
}

/** Tests for a change of magnitude that no sharp resonance of the rational part accounts for. */
function isBesideAxisRoot(response: FrequencyResponse, point: ResponsePoint): boolean {
  const neighbor = response.evaluatePoint(point.omega * (1 - NEIGHBOR_DISTANCE));
  const changeDb = point.magnitudeDb - neighbor.magnitudeDb;
  if (!(Math.abs(changeDb) > MAX_NEIGHBOR_CHANGE_DB)) return false;
  const { evaluate } = createRationalLogarithm(response.factorization.rational, 0);
  const rationalChange = evaluate(point.omega).re - evaluate(neighbor.omega).re;
  return Math.abs(changeDb - rationalChange * DECIBELS_PER_NEPER) > MAX_NEIGHBOR_CHANGE_DB;
}

/**
 * Solves for crossing number `crossingIndex` of `interval` by the Illinois method. Returns null
 * if the quantity jumps over the value, or ends on it at a zero or a pole.
 */
export function* solveCrossing(
  response: FrequencyResponse,
  { left, right, quantity, firstValue }: CrossingInterval,
  crossingIndex: number,
): Task<ResponsePoint | null> {
  const value = firstValue + 360 * crossingIndex * Math.sign(right[quantity] - left[quantity]);
  const search = findSignChange(
    (omega) => response.evaluatePoint(omega)[quantity] - value,
    createBracket(left.omega, left[quantity] - value, right.omega, right[quantity] - value),
  );
  const bracket = yield* runSearch(response, search);
  const latest = response.evaluatePoint(bracket.latest);
  if (!isFinitePoint(latest)) return null;
  if (response.kind === 'closedForm') return latest;
  const isJump = !(Math.abs(bracket.latestError) < MAX_LEVEL_ERROR);
  return isJump || isBesideAxisRoot(response, latest) ? null : latest;
}

/** Solves for the first `maxCount` crossings of `intervals`, in their order. */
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
