import { type Measurement, searchSolutions } from './searchSolutions';
import type { SolveOutcome, Unknown } from './solution';
import type { Task } from '../../scheduling/task';

/** Bounds the error of a located margin, frequency or time: relative, or absolute for a target of 0. */
const QUANTITY_ERROR_RATIO = 1e-7;

/** Finds the values of `unknown` for which a quantity of a plot is `target`. NaN means no value. */
export function solveQuantity(
  computeQuantity: (x: number) => Task<number>,
  unknown: Unknown,
  target: number,
): Task<SolveOutcome> {
  const measure: Measurement = function* (x) {
    const quantity = yield* computeQuantity(x);
    const error = quantity === target ? 0 : QUANTITY_ERROR_RATIO * (Math.abs(target) || 1);
    return { value: quantity - target, error };
  };
  return searchSolutions({ measure, isCostly: true }, unknown);
}
