import round from 'lodash/round';

import type { FrequencyResponse } from './frequencyResponse';
import { evaluateGrid } from './gridEvaluation';
import type { ResponsePoint } from './responsePoint';
import { SEARCH_LIMITS } from './searchLimits';
import { memoizeTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

/** The asymptote K·s^power of H at one end of the frequency axis. */
interface PowerLaw {
  readonly power: number;
  /** |K|. */
  readonly gainDb: number;
  /** arg K on the branch of the phase of H, in units of 180°. Null unless K is real. */
  readonly gainHalfTurns: number | null;
}

/** Decades between the three frequencies that are compared. */
const DECADE_STEP = 0.5;

/** dB. The largest second difference of a power law, and the error of its gain. */
const MAGNITUDE_TOLERANCE_DB = 1e-6;

/** Decimals to which that tolerance determines the power. */
const POWER_DECIMAL_COUNT = 4;

/** In units of 180°. The phase approaches its limit more slowly than the magnitude does. */
const PHASE_TOLERANCE = 0.01;

function fitPowerLaw(outer: ResponsePoint, inner: ResponsePoint): PowerLaw {
  const slopeDb = (outer.magnitudeDb - inner.magnitudeDb) / Math.log10(outer.omega / inner.omega);
  const roundedPower = round(slopeDb / 20, POWER_DECIMAL_COUNT) + 0;
  const power = Number.isInteger(roundedPower) ? roundedPower : slopeDb / 20;
  const gainDb = outer.magnitudeDb - 20 * power * Math.log10(outer.omega);
  const halfTurns = (outer.phaseDeg - 90 * power) / 180;
  const isReal = Math.abs(halfTurns - Math.round(halfTurns)) < PHASE_TOLERANCE;
  return {
    power: roundedPower,
    gainDb: Math.abs(gainDb) < MAGNITUDE_TOLERANCE_DB ? 0 : gainDb,
    gainHalfTurns: isReal ? Math.round(halfTurns) : null,
  };
}

/** `direction` is −1 towards ω = 0 and 1 towards infinity. */
function* findPowerLaw(response: FrequencyResponse, direction: -1 | 1): Task<PowerLaw | null> {
  const { omegaMin, omegaMax } = response.featureRange;
  // A sum that cancels at ω = 0 is roundoff far from its corners, so the nearest fit is taken.
  for (const ratio of SEARCH_LIMITS[response.kind].powerLawRatios) {
    const center = (direction < 0 ? omegaMin : omegaMax) * (ratio * 10 ** DECADE_STEP) ** direction;
    const omegas = [-DECADE_STEP, 0, DECADE_STEP].map((offset) => center * 10 ** offset);
    const [low, middle, high] = yield* evaluateGrid(response, omegas);
    const bendDb = low.magnitudeDb - 2 * middle.magnitudeDb + high.magnitudeDb;
    if (Math.abs(bendDb) < MAGNITUDE_TOLERANCE_DB) {
      return fitPowerLaw(direction < 0 ? low : high, middle);
    }
  }
  return null;
}

/** Returns the asymptote of H as ω → 0, or null if it is no power law. */
export const findLowFrequencyLaw = memoizeTask((response: FrequencyResponse) =>
  findPowerLaw(response, -1),
);

/** Returns the asymptote of |H| as ω → ∞, or null. With a delay, `gainHalfTurns` has no meaning. */
export const findHighFrequencyLaw = memoizeTask((response: FrequencyResponse) =>
  findPowerLaw(response, 1),
);
