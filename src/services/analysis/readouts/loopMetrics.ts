import minBy from 'lodash/minBy';

import { computeMagnitudeProfile } from './magnitudeProfile';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { Task } from '../../scheduling/task';
import { findGainPoints } from '../crossovers';
import { type FrequencyResponse, isSampledSystem } from '../frequencyResponse';
import { findLowFrequencyLaw } from '../powerLaw';
import { convertFromDecibels, type ResponsePoint } from '../responsePoint';
import { assessClosedLoop } from '../stability';

export interface DelayMargin {
  /** Seconds; Infinity without a gain crossover. */
  readonly delay: number;
  /** rad/s. The crossover that this delay moves onto −1, or null if there is none. */
  readonly omega: number | null;
}

export interface SystemType {
  /** The number of integrators. It is fractional for a fractional power of s. */
  readonly integratorCount: number;
  /** The limit of s^integratorCount·H as s → 0, or null unless it is real. */
  readonly errorConstant: number | null;
}

function getCrossoverDelay({ omega, phaseDeg }: ResponsePoint): DelayMargin {
  const lagDeg = phaseDeg + 180 - 360 * Math.floor((phaseDeg + 180) / 360);
  return { delay: (lagDeg * RADIANS_PER_DEGREE) / omega, omega };
}

/** Returns whether |H| ≥ 1 at arbitrarily high frequencies, where any delay is half a turn. */
function* hasUnityGainAtInfinity(response: FrequencyResponse): Task<boolean> {
  if (isSampledSystem(response)) return false;
  const { end, points } = yield* computeMagnitudeProfile(response);
  return (response.samplePeriod === null ? [end] : points).some(
    ({ magnitudeDb }) => magnitudeDb >= 0,
  );
}

/**
 * Returns the least added dead time that destabilizes the loop. Returns null unless the loop is stable
 * and all its gain crossovers are known.
 */
export function* computeDelayMargin(response: FrequencyResponse): Task<DelayMargin | null> {
  if ((yield* assessClosedLoop(response))?.stability !== 'stable') return null;
  if (yield* hasUnityGainAtInfinity(response)) return { delay: 0, omega: null };
  const { gainPoints, isComplete } = yield* findGainPoints(response);
  if (!isComplete) return null;
  return minBy(gainPoints.map(getCrossoverDelay), 'delay') ?? { delay: Infinity, omega: null };
}

/** Returns null unless H is a transfer function that follows a power law as s → 0. */
export function* findSystemType(response: FrequencyResponse): Task<SystemType | null> {
  const law = response.isTransferFunction ? yield* findLowFrequencyLaw(response) : null;
  if (!law) return null;
  const { power, gainDb, gainHalfTurns } = law;
  if (power > 0) return { integratorCount: 0, errorConstant: 0 };
  return {
    integratorCount: 0 - power,
    errorConstant:
      gainHalfTurns === null ? null : (-1) ** gainHalfTurns * convertFromDecibels(gainDb),
  };
}
