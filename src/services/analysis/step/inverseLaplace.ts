import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import { ceilToPowerOfTwo, expandClusters, expandPartialFractions } from './modalExpansion';
import { type Mode, sumModes, type TimeSample } from './modes';
import { getMagnitude } from '../../math/complex';
import { listPoles, type RationalFunction } from '../rational/rationalFunction';

/** The function of time t ≥ 0 that has a given rational Laplace transform. */
export interface InverseTransform {
  readonly partialFractions: readonly Mode[];
  /** The value is accurate relative to the larger of itself and `scale`. */
  readonly takeSample: (time: number, scale: number) => TimeSample;
}

/** The ratio of the terms of a sum to its value that still leaves about 11 digits. */
const MAX_CANCELLATION = 1e5;

/** The same ratio for 5 digits, more than a plot or a tile shows. */
const MAX_USABLE_CANCELLATION = 1e10;

/** The terms tᵏ/k! of a repeated pole leave the range of a double at about k = 170. */
const MAX_ORDER = 128;

/** rad/s. Bounding a curvature squares both the magnitude of a pole and its time constant. */
const MAX_RATE = 1e120;

/** Leaves room below overflow for a slope, and for the growth of a repeated pole. */
const MAX_COEFFICIENT = 1e200;

/**
 * Distances between poles, times t, below which they are summed as a cluster. The larger ones are
 * for poles of high multiplicity, whose residues cancel from further apart.
 */
const LINK_FACTORS = [1, 4, 16, 64, 256];

function getCancellation({ termMagnitude, value }: TimeSample, scale: number): number {
  return termMagnitude / Math.max(Math.abs(value), scale);
}

/** Probes each octave of time, since the terms of a high-order all-pass cancel in every expansion. */
function isAccurate({ takeSample }: InverseTransform, minTime: number, maxTime: number): boolean {
  let scale = 0;
  for (let time = maxTime; time > minTime; time /= 2) {
    const sample = takeSample(time, scale);
    if (getCancellation(sample, scale) > MAX_USABLE_CANCELLATION) return false;
    scale = Math.max(scale, Math.abs(sample.value) || 0);
  }
  return true;
}

/**
 * `transform` is strictly proper with real coefficients. The partial fractions of two poles cancel
 * until t is about the reciprocal of their distance, so which poles form a cluster depends on t.
 * Returns null if the result is beyond the range or the precision of a double.
 */
export function invertTransform(transform: RationalFunction): InverseTransform | null {
  const order = sumBy(listPoles(transform), 'multiplicity');
  if (order > MAX_ORDER) return null;
  const partialFractions = expandPartialFractions(transform);
  const coefficients = partialFractions.flatMap((mode) => mode.coefficients);
  if (!coefficients.every((value) => getMagnitude(value) < MAX_COEFFICIENT)) return null;

  const rates = partialFractions.map(({ pole }) => getMagnitude(pole)).filter((rate) => rate > 0);
  if (rates.some((rate) => rate > MAX_RATE || rate < 1 / MAX_RATE)) return null;

  const minTime = 1 / Math.max(0, ...rates);
  const clusterExpanders = LINK_FACTORS.map((linkFactor) =>
    memoize((endTime: number) => expandClusters(transform, linkFactor / endTime, endTime)),
  );

  function takeSample(time: number, scale: number): TimeSample {
    let best = sumModes(partialFractions, time);
    for (let index = 0; index < clusterExpanders.length; index++) {
      if (!(getCancellation(best, scale) > MAX_CANCELLATION)) break;
      const modes = clusterExpanders[index](ceilToPowerOfTwo(Math.max(time, minTime)));
      const sample = modes && sumModes(modes, time);
      if (sample && sample.termMagnitude < best.termMagnitude) best = sample;
    }
    return best;
  }

  const inverse = { partialFractions, takeSample };
  return isAccurate(inverse, minTime, order / Math.min(...rates)) ? inverse : null;
}
