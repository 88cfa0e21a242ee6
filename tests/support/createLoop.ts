import { createParametricLoop } from '@/src/services/analysis/locus/parametricLoop';
import { runToCompletion } from '@/src/services/scheduling/task';

import { resolveText } from './resolveText';

/** Returns the closed loop of an expression in the plain text syntax, as a function of its letter a. */
export function createLoop(text: string) {
  const options = { parameterValues: { a: 1 }, profile: 'plot' } as const;
  return runToCompletion(
    createParametricLoop(resolveText(text), { symbolId: 'a', scale: 1 }, options),
  );
}
