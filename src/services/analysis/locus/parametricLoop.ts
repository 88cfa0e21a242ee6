import sortBy from 'lodash/sortBy';

import { findEquivalentLoop } from './equivalentLoop';
import { createGainFamily } from './gainFamily';
import type { PoleFamily } from './poleFamily';
import { createSweptFamily } from './sweptFamily';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import type { Complex } from '../../math/complex';
import type { Interval } from '../../math/interval';
import { listRootValues, type Root } from '../../math/polynomial/polynomial';
import type { Task } from '../../scheduling/task';
import { solveClosedLoopPoles } from '../closedLoop';
import { computeFrequencyResponse, type FrequencyResponse } from '../frequencyResponse';
import { countPolesAndZeros, hasRealCoefficients } from '../rational/rationalFunction';
import { assessClosedLoop } from '../stability';
import { getTransferFunction } from '../transferFunction';

export interface LoopParameter {
  readonly symbolId: string;
  /** A typical magnitude, above 0. */
  readonly scale: number;
}

/** The closed loop H/(1 + H) as a function of one parameter of H. */
export interface ParametricLoop extends PoleFamily, Pick<LoopParameter, 'scale'> {
  readonly isStable: (value: number) => Task<boolean>;
}

/** Poles and zeros together. With more, the polynomials of the critical gains lose their accuracy. */
const MAX_EXACT_ROOT_COUNT = 30;

/** Times the scale of a parameter: a value that is no integer, as an exponent of s would need. */
const GENERIC_FACTOR = Math.SQRT1_2;

/** Relative. Critical values closer than this are one. */
const EQUALITY_TOLERANCE = 1e-9;

/** Returns the roots of the numerator plus the denominator of H, or null unless H is rational and real. */
export function* findClosedLoopPoles(response: FrequencyResponse): Task<readonly Root[] | null> {
  if (getTransferFunction(response).status !== 'rational') return null;
  const solution = yield* solveClosedLoopPoles(response);
  return solution.status === 'solved' && solution.checkAccuracy() ? solution.roots : null;
}

/** Returns null unless the closed loop has poles to solve for between round values of `parameter`. */
export function* createParametricLoop(
  tree: SyntaxNode,
  { symbolId, scale }: LoopParameter,
  options: EvaluationOptions,
): Task<ParametricLoop | null> {
  const createResponse = (value: number): Task<FrequencyResponse> =>
    computeFrequencyResponse(tree, {
      ...options,
      parameterValues: { ...options.parameterValues, [symbolId]: value },
    });

  function* findPoles(value: number): Task<Complex[] | null> {
    const poles = yield* findClosedLoopPoles(yield* createResponse(value));
    return poles && listRootValues(poles);
  }

  function* isStable(value: number): Task<boolean> {
    const response = yield* createResponse(value);
    if (getTransferFunction(response).status !== 'rational') return false;
    return (yield* assessClosedLoop(response))?.stability === 'stable';
  }

  const loop = yield* findEquivalentLoop(tree, symbolId, options);
  if (!loop || !hasRealCoefficients(loop)) {
    const poleCount = (yield* findPoles(GENERIC_FACTOR * scale))?.length;
    if (poleCount === undefined) return null;
    return { ...createSweptFamily(findPoles, scale, poleCount), scale, isStable };
  }
  const gainFamily = createGainFamily(loop);
  const rootCount = countPolesAndZeros(loop);
  const { findCriticalValues, mayBeStable } =
    rootCount > MAX_EXACT_ROOT_COUNT ? createSweptFamily(gainFamily.solvePoles, scale) : gainFamily;
  return { ...gainFamily, findCriticalValues, mayBeStable, scale, isStable };
}

/** Returns a value inside `interval`, which has 0 at most as an end. */
function selectInteriorValue({ min, max }: Interval, scale: number): number {
  if (max <= 0) return -selectInteriorValue({ min: -max, max: -min }, scale);
  if (max === Infinity) return min === 0 ? GENERIC_FACTOR * scale : min / GENERIC_FACTOR;
  return min === 0 ? GENERIC_FACTOR * max : Math.sqrt(min) * Math.sqrt(max);
}

/**
 * Returns the open intervals of the parameter, ascending, in which `loop` is stable. The stability
 * is constant between two critical values, so one value decides each (D-decomposition).
 */
export function* findStableIntervals(loop: ParametricLoop): Task<Interval[]> {
  const criticalValues = sortBy([0, ...(yield* loop.findCriticalValues())].filter(Number.isFinite));
  const intervals: Interval[] = [];
  let min = -Infinity;
  for (const max of [...criticalValues, Infinity]) {
    if (Number.isFinite(max) && max - min <= EQUALITY_TOLERANCE * Math.abs(max)) continue;
    const value = selectInteriorValue({ min, max }, loop.scale);
    if (loop.mayBeStable(value) && (yield* loop.isStable(value))) {
      const previous = intervals.at(-1);
      const isContinued = previous?.max === 0 && min === 0 && (yield* loop.isStable(0));
      if (isContinued) intervals[intervals.length - 1] = { min: previous.min, max };
      else intervals.push({ min, max });
    }
    min = max;
  }
  return intervals;
}
