import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import sortedIndexBy from 'lodash/sortedIndexBy';

import { memoizeTask } from '../../scheduling/shareTask';
import type { Task } from '../../scheduling/task';
import type { FrequencyResponse } from '../frequencyResponse';
import { findHighFrequencyLaw, findLowFrequencyLaw } from '../powerLaw';
import type { ResponsePoint } from '../responsePoint';
import { type ResponseScan, scanResponse } from '../scanResponse';

export interface MagnitudePoint {
  /** rad/s; 0 at DC, and Infinity for the limit at high frequencies. */
  readonly omega: number;
  /** −∞ at a zero and +∞ at a pole. */
  readonly magnitudeDb: number;
}

/** |H| from DC to infinity, or to π/T for a function of z, with its prominent peaks and notches. */
export interface MagnitudeProfile extends ResponseScan {
  readonly start: MagnitudePoint;
  readonly end: MagnitudePoint;
}

/** dB. Rounding the coefficients of a maximally flat filter leaves a smaller peak than this. */
export const MIN_PROMINENCE_DB = 0.005;

/** dB. A magnitude that grows by more beyond its last feature grows without limit. */
const MIN_DIVERGENT_GROWTH_DB = 20;

function getHighestDb(points: readonly MagnitudePoint[]): number {
  return maxBy(points, 'magnitudeDb')?.magnitudeDb ?? -Infinity;
}

/** `direction` is −1 towards ω = 0 and 1 towards infinity. */
function* findLimitDb(response: FrequencyResponse, direction: -1 | 1): Task<number> {
  const law = yield* (direction < 0 ? findLowFrequencyLaw : findHighFrequencyLaw)(response);
  if (law) return law.power === 0 ? law.gainDb : direction * law.power * Infinity;

  // Without a power law, an end that does not diverge counts as a gain of 0: it is no passband.
  const { omegaMin, omegaMax } = response.featureRange;
  const [tailDb, bodyDb] = partition((yield* scanResponse(response)).points, ({ omega }) =>
    direction < 0 ? omega < omegaMin : omega > omegaMax,
  ).map(getHighestDb);
  return tailDb === Infinity || tailDb > bodyDb + MIN_DIVERGENT_GROWTH_DB ? Infinity : -Infinity;
}

/**
 * Returns whether the magnitude moves `MIN_PROMINENCE_DB` away from `extremum` on both sides before
 * it passes it. `sign` is 1 for a peak and −1 for a notch.
 */
function isProminent(
  points: readonly ResponsePoint[],
  extremum: ResponsePoint,
  sign: number,
): boolean {
  const centerIndex = sortedIndexBy(points, extremum, ({ omega }) => omega);
  return [-1, 1].every((step) => {
    for (let index = centerIndex + step; index >= 0 && index < points.length; index += step) {
      const depthDb = sign * (extremum.magnitudeDb - points[index].magnitudeDb);
      if (!(depthDb >= 0 && depthDb < MIN_PROMINENCE_DB)) return depthDb > 0;
    }
    return false;
  });
}

export const computeMagnitudeProfile = memoizeTask(function* (
  response: FrequencyResponse,
): Task<MagnitudeProfile> {
  const scan = yield* scanResponse(response);
  const { samplePeriod } = response;
  const lastPoint = samplePeriod === null ? null : response.evaluatePoint(Math.PI / samplePeriod);
  const points = lastPoint
    ? [...scan.points.filter(({ omega }) => omega < lastPoint.omega), lastPoint]
    : scan.points;
  // Far below its corners, the only extrema of a sum that cancels at ω = 0 are roundoff.
  const innerPoints = points.filter(({ omega }) => omega >= response.featureRange.omegaMin);
  return {
    points,
    peaks: scan.peaks.filter((peak) => isProminent(innerPoints, peak, 1)),
    notches: scan.notches.filter((notch) => isProminent(innerPoints, notch, -1)),
    start: { omega: 0, magnitudeDb: yield* findLimitDb(response, -1) },
    end: lastPoint ?? { omega: Infinity, magnitudeDb: yield* findLimitDb(response, 1) },
  };
});

/** Returns the first of `points` that no other exceeds noticeably. `sign` −1 selects the lowest. */
export function selectExtreme(
  points: readonly MagnitudePoint[],
  sign: 1 | -1,
): MagnitudePoint | null {
  const extremeDb = Math.max(...points.map(({ magnitudeDb }) => sign * magnitudeDb));
  return (
    points.find(({ magnitudeDb }) => sign * magnitudeDb >= extremeDb - MIN_PROMINENCE_DB) ?? null
  );
}

/** Returns the largest magnitude at any frequency, or null if H is 0 or undefined throughout. */
export function findHighestPoint({ start, end, peaks }: MagnitudeProfile): MagnitudePoint | null {
  const highest = selectExtreme([start, end, ...peaks], 1);
  return highest && highest.magnitudeDb > -Infinity ? highest : null;
}
