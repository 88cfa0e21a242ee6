/** Steps, corners, poles and narrow peaks lie at breakpoints, where sampling alone could miss them. */
import { findLinearZero } from './linearTerms';
import type { ComplexFunction } from '../../math/complex';
import type { Breakpoints } from '../../math/integral/computeIntegral';
import {
  createSearchGrid,
  findZeros,
  type Phase,
  resolvePhase,
} from '../../math/integral/zeroSearch';
import { sortDistinct } from '../../math/sortDistinct';
import type { Task } from '../../scheduling/task';

/** The terms of an integrand whose zeros are its breakpoints. */
export interface CriticalTerms {
  readonly linearTerms: readonly ComplexFunction[];
  /** Innermost first. */
  readonly nonlinearTerms: readonly {
    readonly evaluate: ComplexFunction;
    readonly phases: readonly Phase[];
  }[];
  /** False if there were too many terms to list. */
  readonly isComplete: boolean;
}

/** Relative to a breakpoint. An enclosing term may jump there, so it is sampled on both sides. */
const SIDE_OFFSET = 1e-10;

/** Returns the breakpoints between `lower` and `upper`, searching from `stepCount` even steps. */
export function* findBreakpoints(
  terms: CriticalTerms,
  lower: number,
  upper: number,
  stepCount: number,
): Task<Breakpoints> {
  if (!terms.isComplete) return { points: [], isComplete: false };
  let points = terms.linearTerms.map(findLinearZero);
  let isComplete = true;
  for (const { evaluate, phases } of terms.nonlinearTerms) {
    const sides = points.flatMap((x) => [x * (1 - SIDE_OFFSET), x * (1 + SIDE_OFFSET)]);
    let grid: readonly number[] | null = createSearchGrid(lower, upper, stepCount, sides);
    for (const phase of phases) grid = grid && (yield* resolvePhase(grid, phase));
    if (grid) points = points.concat(yield* findZeros(evaluate, grid));
    else isComplete = false;
  }
  return { points: sortDistinct(points.filter((x) => x > lower && x < upper)), isComplete };
}
