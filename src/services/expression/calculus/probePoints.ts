/** The narrow peaks of a periodic integrand, such as sin(x)¹⁰⁰⁰ or a pulse train, lie at these points. */
import type { ComplexFunction } from '../../math/complex';
import { sortDistinct } from '../../math/sortDistinct';
import { invertLinearTerm } from '../breakpoints';
import type { SyntaxNode } from '../syntaxTree';
import { findFunction, isCircularFunction } from '../treeQueries';

/** The arguments n·spacing + offset of a function, for every integer n. */
interface ProbeGrid {
  readonly spacing: number;
  readonly offsets: readonly number[];
}

/** The linear argument of a periodic function. */
interface PeriodicTerm {
  readonly evaluate: ComplexFunction;
  readonly probeGrid: ProbeGrid;
}

/** Both sides of every step of floor, ceil and round. */
const STEP_GRID: ProbeGrid = { spacing: 1 / 2, offsets: [-1e-9, 1e-9] };

/** More grid points than this would use up the evaluations that the integral itself needs. */
const MAX_GRID_POINT_COUNT = 5000;

/** Returns the arguments at which `node` has an extreme, a zero or a step, if it is periodic. */
export function findProbeGrid(node: SyntaxNode): ProbeGrid | null {
  if (findFunction(node)?.steps === 'periodic') return STEP_GRID;
  return isCircularFunction(node) ? { spacing: Math.PI / 2, offsets: [0] } : null;
}

function listGridPoints(
  { evaluate, probeGrid: { spacing, offsets } }: PeriodicTerm,
  limits: readonly number[],
  maxCount: number,
): number[] {
  const limitIndexes = limits.map((limit) => evaluate(limit).re / spacing);
  const firstIndex = Math.ceil(Math.min(...limitIndexes));
  const length = Math.floor(Math.max(...limitIndexes)) - firstIndex + 1;
  if (length > maxCount) return [];
  const findPoint = invertLinearTerm(evaluate);
  return offsets.flatMap((offset) =>
    Array.from({ length }, (_, index) => findPoint((firstIndex + index) * spacing + offset)),
  );
}

/** Lists, ascending, each x between `limits` at which one of `terms` lies on its grid. */
export function listProbePoints(
  terms: readonly PeriodicTerm[],
  limits: readonly number[],
): number[] {
  const maxCount = MAX_GRID_POINT_COUNT / terms.length;
  return sortDistinct(terms.flatMap((term) => listGridPoints(term, limits, maxCount)));
}
