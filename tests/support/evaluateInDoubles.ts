import { compileExpression } from '@/src/services/expression/compileExpression';
import type { Complex } from '@/src/services/math/complex';

import { evaluateValue } from './evaluateValue';
import { type InputOptions, resolveText } from './resolveText';

/** Evaluates `text` as a plot or the body of a template would. */
export function evaluateInDoubles(text: string, options?: InputOptions): Complex {
  const tree = resolveText(text, options);
  const { re, im } = compileExpression(tree, { parameterValues: {}, profile: 'plot' }).evaluate(0);
  // Adding 0 turns -0 into 0.
  return { re: re + 0, im: im + 0 };
}

/** For `describe.each`, where both columns of the function table must give the same values. */
export const EVALUATORS = [
  ['decimals', evaluateValue],
  ['doubles', evaluateInDoubles],
] as const;
