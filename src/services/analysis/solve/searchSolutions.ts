import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { confirmZero, isExactZero } from './confirmZero';
import {
  haveOppositeSigns,
  locateZeros,
  type Residual,
  type ResidualFunction,
} from './locateZeros';
import { createSolveGrid } from './searchGrid';
import type { SolveOutcome, Unknown } from './solution';
import { createExactValue, type DecimalValue } from '../../math/decimal/decimalValue';
import { sortDistinct } from '../../math/sortDistinct';
import { mapProgress, UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';

export type Measurement = (x: number) => Task<Omit<Residual, 'x'>>;

export interface SearchProblem {
  /** Returns the quantity minus its target. */
  readonly measure: Measurement;
  /** A faster and less accurate `measure`, with which the grid is scanned. */
  readonly measureRoughly?: Measurement;
  /** True if one measurement is an integral or the analysis of a plot. */
  readonly isCostly: boolean;
  /** Values at which the residual may have a pole or a narrow peak. */
  readonly breakpoints?: readonly number[];
}

/** A periodic function has solutions without end, and this many fit the sheet. */
const MAX_SOLUTION_COUNT = 6;

/** A costly search ends this many times further from the start than its first solution. */
const COSTLY_REACH_FACTOR = 100;

/** Bisections towards the edge of a domain: to an ulp, or to the digits of a tile. */
const EDGE_STEP_COUNT = 52;
const COSTLY_EDGE_STEP_COUNT = 12;

/** The smallest residual before a plateau at 0, as a fraction of the residual at the start. */
const MIN_PLATEAU_STEP = 1e-9;

/** Returns `measure` with a cache. A non-finite value becomes NaN. */
function createResidualFunction(measure: Measurement, { isInteger }: Unknown): ResidualFunction {
  const cache = new Map<number, Omit<Residual, 'x'>>();
  return function* (x) {
    const argument = isInteger ? Math.round(x) : x;
    const isCached = cache.has(argument);
    const { value, error } = cache.get(argument) ?? (yield* measure(argument));
    cache.set(argument, { value, error });
    if (!isCached) yield UNKNOWN_PROGRESS;
    return { x, value: Number.isFinite(value) ? value : NaN, error: isInteger ? 0 : error };
  };
}

function areSameSolution(a: DecimalValue, b: DecimalValue): boolean {
  return Math.abs(Number(a.re) - Number(b.re)) <= Number(a.error) + Number(b.error);
}

/** Scans outwards from the start for the real values at which the residual is 0. */
export function* searchSolutions(problem: SearchProblem, unknown: Unknown): Task<SolveOutcome> {
  const { isCostly, measureRoughly, breakpoints = [] } = problem;
  const { start, min, max, isInteger } = unknown;
  const accurate = createResidualFunction(problem.measure, unknown);
  const rough = measureRoughly ? createResidualFunction(measureRoughly, unknown) : accurate;
  const grid = sortDistinct([...createSolveGrid(unknown, isCostly), ...breakpoints]);
  const edgeStepCount = isCostly ? COSTLY_EDGE_STEP_COUNT : EDGE_STEP_COUNT;
  const locateAround = (f: ResidualFunction, index: number): Task<number[]> =>
    locateZeros(f, grid.slice(index - 1, index + 2), edgeStepCount);

  /** A residual that only fades into roundoff, as that of e^-x = 0 does, has no plateau. */
  function* isPlateauStart(index: number): Task<boolean> {
    const x = grid[index];
    if ((yield* rough(x)).value !== 0) return false;
    if (x === 0) return (yield* accurate(x)).value === 0;
    const previous = yield* rough(grid[index - Math.sign(x - start)]);
    const minStep =
      previous.error + (MIN_PLATEAU_STEP * Math.abs((yield* rough(start)).value) || 0);
    const isFirst = x === start || Math.abs(previous.value) > minStep;
    return isFirst && (yield* isExactZero(accurate, x));
  }

  /** Walks from `index` by `step` past the points at which roundoff gives `rough` the wrong sign. */
  function* skipWrongSigns(index: number, step: number): Task<number> {
    let current = index;
    while (current > 2 && current < grid.length - 3) {
      const x = grid[current];
      if (!haveOppositeSigns(yield* rough(x), yield* accurate(x))) break;
      current += step;
    }
    return current;
  }

  /** Cancellation turns a small residual, such as 1 - (1 - x)¹⁰⁰⁰, into a plateau and a jump. */
  function* isJumpFromPlateau(index: number): Task<boolean> {
    const [left, right] = [yield* rough(grid[index]), yield* rough(grid[index + 1])];
    if (!haveOppositeSigns(left, right)) return false;
    const [before, after] = [yield* rough(grid[index - 1]), yield* rough(grid[index + 2])];
    return before.value === left.value || after.value === right.value;
  }

  function* examinePoint(index: number): Task<(DecimalValue | null)[]> {
    const values = [(yield* isPlateauStart(index)) ? createExactValue(grid[index]) : null];
    const hasRoughZero = (yield* locateAround(rough, index)).length > 0;
    if (!hasRoughZero && !(yield* isJumpFromPlateau(index))) return values;
    const first = yield* skipWrongSigns(index, -1);
    const last = yield* skipWrongSigns(index + 1, 1);
    if (!hasRoughZero && last === first + 1) return values;
    for (const nearIndex of range(first - 1, last + 1)) {
      for (const x of yield* locateAround(accurate, nearIndex)) {
        values.push(yield* confirmZero(accurate, x));
      }
    }
    return values;
  }

  const getDistance = (x: number): number => Math.abs(x - start);
  // A negative gain or capacitance is worth a costly search only if nothing else is found.
  const isDeferred = (x: number): boolean => isCostly && (x < 0 ? min >= 0 : x > 0 && max <= 0);
  const indexes = sortBy(range(2, grid.length - 2), [
    (index) => isDeferred(grid[index]),
    (index) => getDistance(grid[index]),
    (index) => Math.sign(grid[index] - start) * index,
  ]);
  const values: DecimalValue[] = [];
  for (const [position, index] of indexes.entries()) {
    if (values.length > MAX_SOLUTION_COUNT) break;
    if (isCostly && values.length > 0) {
      const reach = COSTLY_REACH_FACTOR * (Math.abs(start) + Math.abs(Number(values[0].re)));
      if (isDeferred(grid[index]) || getDistance(grid[index]) > Math.max(reach, max - min)) break;
    }
    for (const found of yield* mapProgress(examinePoint(index), () => position / indexes.length)) {
      const value = found && isInteger ? createExactValue(Math.round(Number(found.re))) : found;
      if (value && !values.some((other) => areSameSolution(other, value))) values.push(value);
    }
  }
  const nearestValues = sortBy(values, ({ re }) => getDistance(Number(re)));
  const solutions = nearestValues.map((value) => ({ value, multiplicity: 1 }));
  return { solutions: solutions.slice(0, MAX_SOLUTION_COUNT), coverage: 'found' };
}
