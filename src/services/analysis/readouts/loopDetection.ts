import { computeMagnitudeProfile } from './magnitudeProfile';
import type { Task } from '../../scheduling/task';
import type { FrequencyResponse } from '../frequencyResponse';
import { computeMargins } from '../margins';
import { assessClosedLoop } from '../stability';

/** Returns whether H is bounded as s → ∞ or, for a function of z, as z → ∞. */
function* isProper(response: FrequencyResponse): Task<boolean> {
  if (response.samplePeriod !== null) return response.factorization.delay >= 0;
  return (yield* computeMagnitudeProfile(response)).end.magnitudeDb < Infinity;
}

/** Returns whether H is proper, and has a finite margin or an unstable closed loop. */
export function* isLoopGain(response: FrequencyResponse): Task<boolean> {
  if (!response.isTransferFunction || !(yield* isProper(response))) return false;
  const { phaseMargin, gainMargin, isUnknown } = yield* computeMargins(response);
  if (isUnknown.phaseMargin || isUnknown.gainMargin) return true;
  // A margin of 180° is H = +1, where a filter's passband touches unity gain.
  if (gainMargin || (phaseMargin && phaseMargin.phaseMarginDeg !== 180)) return true;
  return (yield* assessClosedLoop(response))?.stability === 'unstable';
}
