import { type BodyScope, createTermFunction } from './bodyScope';
import { addComplex, ZERO } from '../../math/complex';
import { type CompiledNode, type Evaluator, recordFailure } from '../compileContext';
import type { TemplateNode } from '../syntaxTree';

const MAX_TERM_COUNT = 100_000;

export function compileSum(
  { body, path }: TemplateNode,
  limits: readonly CompiledNode[],
  scope: BodyScope,
): Evaluator {
  const { state } = scope.context;
  const evaluateTerm = createTermFunction(body, scope, 1);

  return () => {
    const [lower, upper] = limits.map((limit) => limit.evaluate());
    if (![lower, upper].every(({ re, im }) => Number.isSafeInteger(re) && im === 0)) {
      const message = 'The limits of a sum must be whole numbers';
      return recordFailure(state, { reason: 'outOfRange', message, path });
    }
    if (upper.re - lower.re >= MAX_TERM_COUNT) {
      const message = 'A sum can have up to 100,000 terms';
      return recordFailure(state, { reason: 'outOfRange', message, path });
    }
    let sum = ZERO;
    for (let index = lower.re; index <= upper.re; index++)
      sum = addComplex(sum, evaluateTerm(index));
    return sum;
  };
}
