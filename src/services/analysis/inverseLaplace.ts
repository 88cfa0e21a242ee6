import memoize from 'lodash/memoize';

import { ceilToPowerOfTwo, expandClusters, expandPartialFractions } from './modalExpansion';
import { type Mode, sumModes, type TimeSample } from './modes';
import type { RationalFunction } from './rationalFunction';
import { getMagnitude } from '../math/complex';

/** The function of time t ≥ 0 that has a given rational Laplace transform. */
export interface InverseTransform {
  readonly partialFractions: readonly Mode[];
  /** The value is accurate relative to the larger of itself and `scale`. */
  readonly takeSample: (time: number, scale: number) => TimeSample;
}

/** The ratio of the terms of a sum to its value that still leaves about 11 digits. */
const MAX_CANCELLATION = 1e5;

/**
 * Distances between poles, times t, below which they are summed as a cluster. The larger ones are
 * for poles of high multiplicity, whose residues cancel from further apart.
 */
const LINK_FACTORS = [1, 4, 16, 64];

/**
 * `transform` is strictly proper with real coefficients. The partial fractions of two poles cancel
 * until t is about the reciprocal of their distance, so which poles form a cluster depends on t.
 */
export function invertTransform(transform: RationalFunction): InverseTransform {
  const partialFractions = expandPartialFractions(transform);
  const maxRate = Math.max(...partialFractions.map(({ pole }) => getMagnitude(pole)));
  const clusterExpanders = LINK_FACTORS.map((linkFactor) =>
    memoize((endTime: number) => expandClusters(transform, linkFactor / endTime, endTime)),
  );

  function takeSample(time: number, scale: number): TimeSample {
    let best = sumModes(partialFractions, time);
    for (let index = 0; index < clusterExpanders.length; index++) {
      if (!(best.termMagnitude > MAX_CANCELLATION * Math.max(Math.abs(best.value), scale))) break;
      const endTime = ceilToPowerOfTwo(Math.max(time, 1 / maxRate));
      const sample = sumModes(clusterExpanders[index](endTime), time);
      if (sample.termMagnitude < best.termMagnitude) best = sample;
    }
    return best;
  }

  return { partialFractions, takeSample };
}
