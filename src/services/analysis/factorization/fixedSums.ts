import { type Factorization, isRational } from './factorization';
import type { SyntaxNode } from '../../expression/syntaxTree';
import { listNodes } from '../../expression/treeQueries';
import type { Task } from '../../scheduling/task';
import type { SumContext } from '../rational/rationalSum';
import type { SolvedSum } from '../rational/solvedSums';

/** A solved sum, with the changes that solving it made to its `SumContext`. */
interface FixedSum {
  readonly factorization: Factorization;
  readonly cost: number;
  readonly solvedSums: readonly SolvedSum[];
}

const FIXED_SUMS = new WeakMap<SyntaxNode, FixedSum>();

function isFixedArithmetic(node: SyntaxNode): boolean {
  if (node.type === 'binary') return node.operator !== 'power' || node.right.type === 'number';
  return node.type === 'number' || node.type === 'variable' || node.type === 'negate';
}

/**
 * Returns the result of `task`, which factorizes `sum`. A rational sum without a slider, such as the
 * denominator of a plant, is solved once for all the frames of a drag.
 */
export function* reuseFixedSum(
  sum: SyntaxNode,
  context: SumContext,
  task: Task<Factorization>,
): Task<Factorization> {
  const fixedSum = FIXED_SUMS.get(sum);
  if (fixedSum) {
    context.remainingCost -= fixedSum.cost;
    context.solvedSums.push(...fixedSum.solvedSums);
    return fixedSum.factorization;
  }
  const { remainingCost } = context;
  const solvedCount = context.solvedSums.length;
  const factorization = yield* task;
  if (isRational(factorization) && listNodes(sum).every(isFixedArithmetic)) {
    const cost = remainingCost - context.remainingCost;
    FIXED_SUMS.set(sum, { factorization, cost, solvedSums: context.solvedSums.slice(solvedCount) });
  }
  return factorization;
}
