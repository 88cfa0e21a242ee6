import { computeMagnitudeProfile, findHighestPoint, type MagnitudePoint } from './magnitudeProfile';
import { computeResponseMetrics, findHalfPowerPoints } from './responseMetrics';
import { memoizeTask } from '../../scheduling/shareTask';
import type { Task } from '../../scheduling/task';
import { computeClosedLoop } from '../closedLoop';
import type { FrequencyResponse } from '../frequencyResponse';
import type { ResponsePoint } from '../responsePoint';

interface ClosedLoopMetrics {
  /** Where |H/(1 + H)| first falls to half the power at DC. */
  readonly bandwidth: ResponsePoint | null;
  /** The maximum of |H/(1 + H)|. */
  readonly peak: MagnitudePoint | null;
  /** The maximum of |1/(1 + H)|. */
  readonly maxSensitivity: MagnitudePoint | null;
}

/** A loop that blocks DC has its bandwidth at the upper edge of its band. */
function* findBandwidth(complementary: FrequencyResponse): Task<ResponsePoint | null> {
  const { start } = yield* computeMagnitudeProfile(complementary);
  if (start.magnitudeDb === -Infinity) {
    return (yield* computeResponseMetrics(complementary)).cutoffs[1] ?? null;
  }
  return (yield* findHalfPowerPoints(complementary, start.magnitudeDb, 0))[0] ?? null;
}

export const computeClosedLoopMetrics = memoizeTask(function* (
  openLoop: FrequencyResponse,
): Task<ClosedLoopMetrics> {
  const { complementary, sensitivity } = yield* computeClosedLoop(openLoop);
  if (complementary.isUndefined) return { bandwidth: null, peak: null, maxSensitivity: null };
  return {
    bandwidth: yield* findBandwidth(complementary),
    peak: findHighestPoint(yield* computeMagnitudeProfile(complementary)),
    maxSensitivity: findHighestPoint(yield* computeMagnitudeProfile(sensitivity)),
  };
});
