import sumBy from 'lodash/sumBy';

import type { Root } from '../../math/polynomial/polynomial';

export type Stability = 'stable' | 'marginal' | 'unstable';

export function countUnstableRoots(roots: readonly Root[]): number {
  return sumBy(roots, ({ value, multiplicity }) => (value.re > 0 ? multiplicity : 0));
}

export function classifyPoles(poles: readonly Root[]): Stability {
  const axisPoles = poles.filter(({ value }) => value.re === 0);
  const hasRepeatedAxisPole = axisPoles.some(({ multiplicity }) => multiplicity > 1);
  if (countUnstableRoots(poles) > 0 || hasRepeatedAxisPole) return 'unstable';
  return axisPoles.length > 0 ? 'marginal' : 'stable';
}
