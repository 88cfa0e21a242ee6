/**
 * A sum of delays ripples without end, and the scan resolves only its first periods. Beyond those the
 * triangle inequality bounds the magnitude, which tells whether the scan may have missed a result.
 */
import clamp from 'lodash/clamp';
import partition from 'lodash/partition';

import { evaluateTerms } from './factorization/phaseSteps';
import { createProductLogarithm } from './factorization/productLogarithm';
import { createRationalLogarithm } from './factorization/rationalLogarithm';
import type { FrequencyResponse } from './frequencyResponse';
import { MAX_RIPPLE_ANGLE } from './refineBends';
import { convertFromDecibels, DECIBELS_PER_NEPER } from './responsePoint';
import { hasUnsolvedRipple, scanResponse } from './scanResponse';
import { getSpan, type Interval } from '../math/interval';
import { memoizeTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

/** Encloses the magnitude, in dB, between two neighboring points of the scan. */
export interface RippleBound extends Interval {
  readonly omegaMin: number;
  readonly omegaMax: number;
}

/** Encloses the magnitude at one frequency, in dB, for any phases of the delays. */
type Envelope = (omega: number) => Interval;

/** dB. A smaller difference does not change the three digits of a tile. */
const TOLERANCE_DB = 0.005;

function createEnvelope({ factorization }: FrequencyResponse): Envelope {
  const [sums, irrationalFactors] = partition(
    factorization.irrationalFactors,
    ({ terms, periodicRoot }) => terms && !periodicRoot,
  );
  const cofactor = createProductLogarithm({ ...factorization, irrationalFactors });
  const termLogarithms = sums.map(({ terms = [] }) =>
    terms.map(({ rational }) => createRationalLogarithm(rational, 0)),
  );
  return (omega) => {
    let min = cofactor.evaluate(omega).re;
    let max = min;
    sums.forEach(({ order }, index) => {
      const { logarithms, largestIndex, remainder } = evaluateTerms(termLogarithms[index], omega);
      const limits = [Math.max(1 - remainder, 0), 1 + remainder].map(
        (ratio) => order * (logarithms[largestIndex]?.re + Math.log(ratio)),
      );
      min += Math.min(...limits);
      max += Math.max(...limits);
    });
    return { min: min * DECIBELS_PER_NEPER, max: max * DECIBELS_PER_NEPER };
  };
}

function* listBounds(response: FrequencyResponse, getEnvelope: Envelope): Task<RippleBound[]> {
  const { points } = yield* scanResponse(response);
  const { rippleDelay, samplePeriod } = response;
  const bounds: RippleBound[] = [];
  for (let index = 1; index < points.length; index++) {
    const omegaMin = points[index - 1].omega;
    const omegaMax = points[index].omega;
    if (samplePeriod !== null && omegaMin > Math.PI / samplePeriod) break;
    if ((omegaMax - omegaMin) * rippleDelay <= MAX_RIPPLE_ANGLE) continue;
    const [left, right] = [omegaMin, omegaMax].map(getEnvelope);
    if (getSpan(left) > TOLERANCE_DB || getSpan(right) > TOLERANCE_DB) {
      const min = Math.min(left.min, right.min);
      bounds.push({ omegaMin, omegaMax, min, max: Math.max(left.max, right.max) });
    }
  }
  return bounds;
}

/** Bounds |H| wherever its scan does not resolve a ripple. */
export const boundRipple = memoizeTask(function* (
  response: FrequencyResponse,
): Task<RippleBound[]> {
  return hasUnsolvedRipple(response) ? yield* listBounds(response, createEnvelope(response)) : [];
});

/** The same for `closedLoop` = H^`numeratorPower`/(1 + H), from the envelope of H at any phase. */
export function* boundClosedLoopRipple(
  closedLoop: FrequencyResponse,
  openLoop: FrequencyResponse,
  numeratorPower: 0 | 1,
): Task<RippleBound[]> {
  if (!hasUnsolvedRipple(closedLoop)) return [];
  const getEnvelope = createEnvelope(openLoop);
  return yield* listBounds(closedLoop, (omega) => {
    // H/(1 + H) = 1/(1 + G) with G = 1/H.
    const { min, max } = getEnvelope(omega);
    const limitsDb = numeratorPower === 0 ? [min, max] : [-max, -min];
    const [minGain, maxGain] = limitsDb.map(convertFromDecibels);
    return {
      min: -20 * Math.log10(1 + maxGain),
      max: -20 * Math.log10(Math.abs(1 - clamp(1, minGain, maxGain))),
    };
  });
}

/** Returns whether the magnitude may come between `minDb` and `maxDb`, by more than the tolerance. */
export function mayEnterRange(
  bounds: readonly RippleBound[],
  minDb: number,
  maxDb: number,
): boolean {
  return bounds.some(({ min, max }) => max > minDb + TOLERANCE_DB && min < maxDb - TOLERANCE_DB);
}
