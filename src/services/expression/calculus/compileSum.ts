import {
  type BodyScope,
  createEstimateFunction,
  createTermFunction,
  type TemplateMethod,
} from './bodyScope';
import { hasImaginaryPart } from '../../math/complex';
import type { Estimate } from '../../math/estimate';
import { isRoundoff } from '../../math/roundoff';
import { computeSum } from '../../math/summation';
import { SAMPLE_COSTS } from '../costs';
import type { SyntaxNode } from '../syntaxTree';

const MAX_TERM_COUNT = 100_000;

/** Returns the integer that `limit` equals up to its error, or null. */
function findIntegerLimit({ value, error }: Estimate): number | null {
  const integer = Math.round(value.re);
  const distance = Math.abs(value.re - integer);
  const isInteger = distance <= error || isRoundoff(distance, value.re);
  return isInteger && Number.isSafeInteger(integer) && !hasImaginaryPart(value) ? integer : null;
}

/** A sum whose upper limit is below its lower one is empty. */
export function compileSum(body: SyntaxNode, scope: BodyScope): TemplateMethod {
  const estimateTerm = createEstimateFunction(body, scope, SAMPLE_COSTS.sum);
  const evaluateTerm = createTermFunction(body, scope, SAMPLE_COSTS.sum);
  const getExactTerm = (index: number): Estimate => ({ value: evaluateTerm(index), error: 0 });

  return function* (limits, needsError) {
    if (limits[1].value.re - limits[0].value.re > MAX_TERM_COUNT - 0.5) {
      return { reason: 'outOfRange', message: 'A sum can have up to 100,000 terms' };
    }
    const [first, last] = limits.map(findIntegerLimit);
    if (first === null || last === null) {
      return { reason: 'outOfRange', message: 'The limits of a sum must be whole numbers' };
    }
    return yield* computeSum(needsError ? estimateTerm : getExactTerm, first, last);
  };
}
