/** A cascade of first-order difference equations, each with one zero and one pole in z. */
import maxBy from 'lodash/maxBy';
import zip from 'lodash/zip';

import {
  addComplex,
  type Complex,
  getDistance,
  getMagnitude,
  multiplyComplex,
  subtractComplex,
  ZERO,
} from '../../../math/complex';
import { listRootValues, type Root } from '../../../math/polynomial/polynomial';
import { convertFromScaled } from '../../../math/scaledComplex';
import { listPoles, listZeros, type RationalFunction } from '../../rational/rationalFunction';

/**
 * Leja's order: each root has the largest product of distances to those before it. Roots around the
 * unit circle in order of angle give sections whose gains first grow and then cancel.
 */
function sortByLeja(roots: readonly Root[]): Complex[] {
  const values: Complex[] = [];
  let candidates = listRootValues(roots).map((value) => ({ value, product: getMagnitude(value) }));
  for (let next = maxBy(candidates, 'product'); next; next = maxBy(candidates, 'product')) {
    const { value: nextValue } = next;
    values.push(nextValue);
    candidates = candidates
      .filter((candidate) => candidate !== next)
      .map(({ value, product }) => ({
        value,
        product: product * (getDistance(value, nextValue) || Number.EPSILON),
      }));
  }
  return values;
}

/** Returns a function that gives y[0], y[1], … of the step response of gain · Π(1 − root/z)^order. */
export function createStepSequence(system: RationalFunction): () => number {
  const gain = convertFromScaled(system.gain);
  const sections = zip(sortByLeja(listZeros(system)), sortByLeja(listPoles(system))).map(
    ([zero = ZERO, pole = ZERO]) => ({ zero, pole, state: ZERO }),
  );
  return () => {
    let signal = gain;
    for (const section of sections) {
      const output = addComplex(signal, section.state);
      section.state = subtractComplex(
        multiplyComplex(section.pole, output),
        multiplyComplex(section.zero, signal),
      );
      signal = output;
    }
    return signal.re;
  };
}
