import { computeMagnitudeProfile, findHighestPoint, type MagnitudePoint } from './magnitudeProfile';
import { computeResponseMetrics, findHalfPowerPoints } from './responseMetrics';
import { memoizeTask } from '../../scheduling/shareTask';
import type { Task } from '../../scheduling/task';
import { computeClosedLoop } from '../closedLoop';
import type { FrequencyResponse } from '../frequencyResponse';
import type { ResponsePoint } from '../responsePoint';
import { boundClosedLoopRipple, mayEnterRange, type RippleBound } from '../rippleBounds';

interface ClosedLoopMetrics {
  /** Where |H/(1 + H)| first falls to half the power at DC. */
  readonly bandwidth: ResponsePoint | null;
  /** The maximum of |H/(1 + H)|. */
  readonly peak: MagnitudePoint | null;
  /** The maximum of |1/(1 + H)|. */
  readonly maxSensitivity: MagnitudePoint | null;
  /** Whether a result is null because a ripple may hide the true one. */
  readonly isUnknown: Readonly<Record<'bandwidth' | 'peak' | 'maxSensitivity', boolean>>;
}

/** Returns no point without a bandwidth, and null if `ripple` may hide it. */
function* findBandwidth(
  complementary: FrequencyResponse,
  ripple: readonly RippleBound[],
): Task<ResponsePoint[] | null> {
  const { start } = yield* computeMagnitudeProfile(complementary);
  if (start.magnitudeDb !== -Infinity) {
    return yield* findHalfPowerPoints(complementary, start.magnitudeDb, 0, ripple);
  }
  // A loop that blocks DC has its bandwidth at the upper edge of its band.
  const { cutoffs, isUnknown } = yield* computeResponseMetrics(complementary);
  return isUnknown.cutoffs ? null : cutoffs.slice(1);
}

function* findPeak(
  response: FrequencyResponse,
  ripple: readonly RippleBound[],
): Task<{ point: MagnitudePoint | null; isUnknown: boolean }> {
  const profile = yield* computeMagnitudeProfile(response);
  const point = response.isUndefined ? null : findHighestPoint(profile);
  const isUnknown = point !== null && mayEnterRange(ripple, point.magnitudeDb, Infinity);
  return { point: isUnknown ? null : point, isUnknown };
}

export const computeClosedLoopMetrics = memoizeTask(function* (
  openLoop: FrequencyResponse,
): Task<ClosedLoopMetrics> {
  const { complementary, sensitivity } = yield* computeClosedLoop(openLoop);
  const ripple = yield* boundClosedLoopRipple(complementary, openLoop, 1);
  const sensitivityRipple = yield* boundClosedLoopRipple(sensitivity, openLoop, 0);
  const bandwidths = complementary.isUndefined ? [] : yield* findBandwidth(complementary, ripple);
  const peak = yield* findPeak(complementary, ripple);
  const sensitivityPeak = yield* findPeak(sensitivity, sensitivityRipple);
  return {
    bandwidth: bandwidths?.at(0) ?? null,
    peak: peak.point,
    maxSensitivity: sensitivityPeak.point,
    isUnknown: {
      bandwidth: bandwidths === null,
      peak: peak.isUnknown,
      maxSensitivity: sensitivityPeak.isUnknown,
    },
  };
});
