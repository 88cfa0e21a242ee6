import minBy from 'lodash/minBy';

import { listPolesAndZeros } from '@/src/services/analysis/polesAndZeros';
import { getDistance } from '@/src/services/math/complex';

import reference from './cases/roots.json';
import { createTransferFunction } from '../support/createStep';
import { expectCloseTo } from '../support/expectCloseTo';

/** Matches by distance, since rounding can reorder roots that share a real part. */
function expectRoots(actual, expected, tolerance) {
  expect(actual).toHaveLength(expected.length);
  for (const root of expected) {
    const nearest = minBy(actual, ({ value }) => getDistance(value, root));
    expectCloseTo(nearest.value, root, tolerance);
    expect(nearest.multiplicity).toBe(root.multiplicity);
  }
}

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, { expression, expected, tolerance }) => {
    const { poles, zeros } = listPolesAndZeros(createTransferFunction(expression));

    expectRoots(poles, expected.poles, tolerance);
    expectRoots(zeros, expected.zeros, tolerance);
  },
);
