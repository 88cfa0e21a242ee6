import sortBy from 'lodash/sortBy';

import {
  getOrderAt,
  listHiddenPoles,
  listPoles,
  listZeros,
  type RationalFunction,
} from './rational/rationalFunction';
import type { RationalTransferFunction } from './transferFunction';
import { getMagnitude, isZeroComplex, negateComplex, ZERO } from '../math/complex';
import type { Root } from '../math/polynomial/polynomial';
import {
  convertFromScaled,
  createScaled,
  multiplyScaled,
  raiseScaled,
} from '../math/scaledComplex';

export interface RootDescription extends Root {
  /** rad/s. */
  readonly naturalFrequency: number;
  /** Negative in the right half-plane, and null at the origin. */
  readonly dampingRatio: number | null;
}

/** Each list ascends in natural frequency and holds both members of a conjugate pair. */
export interface PolesAndZeros {
  readonly poles: readonly RootDescription[];
  readonly zeros: readonly RootDescription[];
  /** Right-half-plane poles that a zero cancels. They are not among `poles`. */
  readonly cancelledUnstablePoles: readonly RootDescription[];
  readonly dcGain: number;
}

/** Returns `roots` in ascending natural frequency. */
export function describeRoots(roots: readonly Root[]): RootDescription[] {
  const descriptions = roots.map(({ value, multiplicity }) => {
    const naturalFrequency = getMagnitude(value);
    const dampingRatio = naturalFrequency === 0 ? null : negateComplex(value).re / naturalFrequency;
    return { value, multiplicity, naturalFrequency, dampingRatio };
  });
  return sortBy(descriptions, ['naturalFrequency', 'value.re', 'value.im']);
}

/** Returns the limit of H as s → 0 from the right, which is ±Infinity with an integrator. */
export function computeDcGain(rational: RationalFunction): number {
  const originOrder = getOrderAt(rational, ZERO);
  if (originOrder > 0) return 0;
  const gain = rational.factors
    .filter(({ root }) => !isZeroComplex(root))
    .map(({ root, order }) => raiseScaled(createScaled(negateComplex(root)), order))
    .reduce(multiplyScaled, rational.gain);
  return originOrder < 0 ? gain.mantissa.re * Infinity : convertFromScaled(gain).re;
}

export function listPolesAndZeros({ rational }: RationalTransferFunction): PolesAndZeros {
  return {
    poles: describeRoots(listPoles(rational)),
    zeros: describeRoots(listZeros(rational)),
    cancelledUnstablePoles: describeRoots(listHiddenPoles(rational)),
    dcGain: computeDcGain(rational),
  };
}
