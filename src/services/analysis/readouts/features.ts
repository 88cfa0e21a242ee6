import uniqWith from 'lodash/uniqWith';

import { computeMagnitudeProfile } from './magnitudeProfile';
import { computeResponseMetrics } from './responseMetrics';
import { memoizeTask } from '../../scheduling/shareTask';
import type { Task } from '../../scheduling/task';
import { listCorners, listPeriodicCorners, sortFrequencies } from '../featureFrequencies';
import { type FrequencyResponse, isSampledSystem } from '../frequencyResponse';
import { computeMargins } from '../margins';

/** Frequencies in rad/s, each list ascending. For a sampled system they end at π/T. */
interface ResponseFeatures {
  /** The natural frequencies of the roots, 1/T for a delay T, and the half-power cutoffs. */
  readonly corners: readonly number[];
  /** The gain crossovers, and the phase crossover of the gain margin. */
  readonly crossovers: readonly number[];
  readonly peaks: readonly number[];
  readonly notches: readonly number[];
}

/** The peaks, and the notches, that stand for a ripple that may never end. */
const MAX_RIPPLE_COUNT = 3;

/** Relative. A first-order cutoff differs from its corner only by the error of solving for it. */
const FREQUENCY_TOLERANCE = 1e-9;

function isSameFrequency(left: number, right: number): boolean {
  return Math.abs(left / right - 1) < FREQUENCY_TOLERANCE;
}

function listCornerFrequencies(response: FrequencyResponse): number[] {
  const { factorization, operands, samplePeriod } = response;
  const corners = samplePeriod === null ? listCorners(factorization.rational, operands) : [];
  return [...corners, ...listPeriodicCorners(factorization)];
}

/** Returns the frequencies that a plot should show, and to which its crosshair snaps. */
export const findFeatures = memoizeTask(function* (
  response: FrequencyResponse,
): Task<ResponseFeatures> {
  const { peaks, notches } = yield* computeMagnitudeProfile(response);
  const { cutoffs, peak, notch } = yield* computeResponseMetrics(response);
  const { gainCrossovers, gainMargin } = yield* computeMargins(response);
  const hasFiniteFeatures = response.kind === 'closedForm' || isSampledSystem(response);
  const maxCount = hasFiniteFeatures ? Infinity : MAX_RIPPLE_COUNT;
  const listFrequencies = (points: readonly ({ readonly omega: number } | null)[]): number[] =>
    sortFrequencies(
      uniqWith(
        points.flatMap((point) => point?.omega ?? []),
        isSameFrequency,
      ),
    ).filter((omega) => omega <= response.nyquistFrequency);
  const corners = listCornerFrequencies(response).map((omega) => ({ omega }));
  return {
    corners: listFrequencies([...corners, ...cutoffs]),
    crossovers: listFrequencies([...gainCrossovers, gainMargin]),
    peaks: listFrequencies([...peaks.slice(0, maxCount), peak]),
    notches: listFrequencies([...notches.slice(0, maxCount), notch]),
  };
});
