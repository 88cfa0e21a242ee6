/** The inverse Laplace transform of a rational function, by partial fractions. */
import memoize from 'lodash/memoize';

import { boundModes, findModalEnvelope } from './envelope';
import { ceilToPowerOfTwo, expandClusters, expandPartialFractions } from './modalExpansion';
import {
  estimateModalDuration,
  findModeDecayTime,
  type ModalSample,
  type Mode,
  sumModes,
} from './modes';
import { findMidpointTime, type TimeCurve } from './timeCurve';
import { getMagnitude } from '../../math/complex';
import { countPoles, type RationalFunction } from '../rational/rationalFunction';

type Sampler = (time: number, tolerance: number) => ModalSample;

/** The roundoff that a sample may have, relative to its value or to the caller's tolerance. */
const RELATIVE_ROUNDOFF = 2e-11;
const TOLERANCE_ROUNDOFF = 1e-3;

/** Relative to the largest value. It leaves 5 digits, more than a plot or a tile shows. */
const MAX_USABLE_ROUNDOFF = 2e-6;

/** The terms tᵏ/k! of a repeated pole leave the range of a double at about k = 170. */
const MAX_ORDER = 128;

/** rad/s. Bounding a curvature squares both the magnitude of a pole and its time constant. */
const MAX_RATE = 1e120;

/** Keeps a slope, and the growth of a repeated pole, below overflow. */
const MAX_COEFFICIENT = 1e200;

/**
 * Distances between poles, times t, below which they are summed as a cluster. The larger ones are
 * for poles of high multiplicity, whose residues cancel from further apart.
 */
const LINK_FACTORS = [1, 4, 16, 64, 256];

/**
 * The partial fractions of two poles cancel until t is about the reciprocal of their distance, so
 * which poles form a cluster depends on t.
 */
function createSampler(transform: RationalFunction, modes: Mode[], minTime: number): Sampler {
  const clusterExpanders = LINK_FACTORS.map((linkFactor) =>
    memoize((endTime: number) => expandClusters(transform, linkFactor / endTime, endTime)),
  );
  return (time, tolerance) => {
    let best = sumModes(modes, time);
    for (let index = 0; index < clusterExpanders.length; index++) {
      const maxRoundoff = RELATIVE_ROUNDOFF * Math.abs(best.value) + TOLERANCE_ROUNDOFF * tolerance;
      if (!(Number.EPSILON * best.termMagnitude > maxRoundoff)) break;
      const clusters = clusterExpanders[index](ceilToPowerOfTwo(Math.max(time, minTime)));
      const sample = clusters && sumModes(clusters, time);
      if (sample && sample.termMagnitude < best.termMagnitude) best = sample;
    }
    return best;
  };
}

/** Tests each octave of time, since the terms of a high-order all-pass cancel in every expansion. */
function isAccurate(takeSample: Sampler, minTime: number, maxTime: number): boolean {
  let maxRoundoff = 0;
  for (let time = maxTime; time > minTime; time /= 2) {
    const { value, termMagnitude } = takeSample(time, maxRoundoff);
    maxRoundoff = Math.max(maxRoundoff, MAX_USABLE_ROUNDOFF * Math.abs(value) || 0);
    if (Number.EPSILON * termMagnitude > maxRoundoff) return false;
  }
  return true;
}

function createCurve(modes: readonly Mode[], takeSample: Sampler): TimeCurve {
  const getDecayTimes = memoize((tolerance: number) =>
    modes.map((mode) => findModeDecayTime(mode, tolerance)),
  );

  /**
   * Returns an upper estimate, in rad/s, of how fast the modes above `tolerance` oscillate. The
   * decay rates add up, since an all-pass with n real poles has n extrema in its first time constants.
   */
  function estimateBandwidth(time: number, tolerance: number): number {
    const decayTimes = getDecayTimes(tolerance);
    let maxOmega = 0;
    let decayRate = 0;
    for (let index = 0; index < modes.length; index++) {
      if (time >= decayTimes[index]) continue;
      const { pole, coefficients } = modes[index];
      maxOmega = Math.max(maxOmega, pole.im);
      decayRate += coefficients.length * Math.abs(pole.re);
    }
    return maxOmega + decayRate;
  }

  return {
    maxError: 0,
    takeSample,
    findSplitTime(interval, tolerance) {
      const { start, end } = interval;
      const angle = (end.time - start.time) * estimateBandwidth(start.time, tolerance);
      return angle > 1 ? findMidpointTime(interval) : null;
    },
    boundValues: (interval) => boundModes(modes, interval),
    findEnvelope: (interval, tolerance) => findModalEnvelope(modes, interval, tolerance),
    *findDecayTime(tolerance) {
      return Math.max(0, ...getDecayTimes(tolerance).filter(Number.isFinite));
    },
    *estimateDuration() {
      return estimateModalDuration(modes);
    },
  };
}

/**
 * Inverts a strictly proper `transform` with real coefficients. Returns null if the result is
 * beyond the range or the precision of a double.
 */
export function createModalCurve(transform: RationalFunction): TimeCurve | null {
  const order = countPoles(transform);
  if (order > MAX_ORDER) return null;
  const modes = expandPartialFractions(transform);
  const coefficients = modes.flatMap((mode) => mode.coefficients);
  if (!coefficients.every((value) => getMagnitude(value) < MAX_COEFFICIENT)) return null;
  const rates = modes.map(({ pole }) => getMagnitude(pole)).filter((rate) => rate > 0);
  if (rates.some((rate) => rate > MAX_RATE || rate < 1 / MAX_RATE)) return null;

  const minTime = 1 / Math.max(0, ...rates);
  const takeSample = createSampler(transform, modes, minTime);
  const maxTime = order / Math.min(...rates);
  return isAccurate(takeSample, minTime, maxTime) ? createCurve(modes, takeSample) : null;
}
