import compact from 'lodash/compact';

import {
  computeMagnitudeProfile,
  findHighestPoint,
  type MagnitudePoint,
  type MagnitudeProfile,
  MIN_PROMINENCE_DB,
  selectExtreme,
} from './magnitudeProfile';
import { memoizeTask } from '../../scheduling/shareTask';
import type { Task } from '../../scheduling/task';
import type { FrequencyResponse } from '../frequencyResponse';
import { listCrossingIntervals, solveFirstCrossings } from '../levelCrossings';
import { findHighFrequencyLaw } from '../powerLaw';
import type { ResponsePoint } from '../responsePoint';
import { boundRipple, mayEnterRange, type RippleBound } from '../rippleBounds';

interface HalfPowerBand {
  /** No point, the cutoff, or the two edges of a band, ascending in ω. */
  readonly cutoffs: readonly ResponsePoint[];
  /** Whether the magnitude is below half power between the two edges. */
  readonly isStopBand: boolean;
}

/** H as a filter or an impedance. At most one of `peak` and `notch` is given. */
export interface ResponseMetrics extends HalfPowerBand {
  readonly peak: MagnitudePoint | null;
  readonly notch: MagnitudePoint | null;
  /** dB per decade as ω → ∞. Null unless the magnitude tends to a straight line. */
  readonly finalSlopeDb: number | null;
  /** Whether a result is left out because a ripple may hide the true one. */
  readonly isUnknown: Readonly<Record<'cutoffs' | 'peak' | 'notch', boolean>>;
}

const HALF_POWER_DB = 10 * Math.log10(2);

/** dB. A peak this far above the gains at DC and at infinity is the passband. */
const MIN_PASSBAND_PEAK_DB = 20;

const NO_BAND: HalfPowerBand = { cutoffs: [], isStopBand: false };

/**
 * Returns the nearest point on each side of `omega` with half the power of `passbandDb`, or null if
 * `ripple` may hide a nearer one.
 */
export function* findHalfPowerPoints(
  response: FrequencyResponse,
  passbandDb: number,
  omega: number,
  ripple: readonly RippleBound[],
): Task<ResponsePoint[] | null> {
  if (!Number.isFinite(passbandDb)) return [];
  const { points } = yield* computeMagnitudeProfile(response);
  const level = { quantity: 'magnitudeDb', value: passbandDb - HALF_POWER_DB } as const;
  const intervals = listCrossingIntervals(response, points, level).filter(
    ({ left, right }) => left !== right,
  );
  const below = intervals.filter(({ right }) => right.omega <= omega).reverse();
  const above = intervals.filter(({ left }) => left.omega >= omega);
  const lower = (yield* solveFirstCrossings(response, below, 1)).at(0);
  const upper = (yield* solveFirstCrossings(response, above, 1)).at(0);
  const innerRipple = ripple.filter(
    ({ omegaMin, omegaMax }) =>
      omegaMax > (lower?.omega ?? 0) && omegaMin < (upper?.omega ?? Infinity),
  );
  return mayEnterRange(innerRipple, level.value, level.value) ? null : compact([lower, upper]);
}

function* findBand(
  response: FrequencyResponse,
  profile: MagnitudeProfile,
): Task<HalfPowerBand | null> {
  const { start, end, peaks, notches } = profile;
  const [lowerEnd, higherEnd] = end.magnitudeDb > start.magnitudeDb ? [start, end] : [end, start];
  const peak = selectExtreme(peaks, 1);
  const isBandPass = peak && peak.magnitudeDb > higherEnd.magnitudeDb + MIN_PASSBAND_PEAK_DB;
  const passband = isBandPass ? peak : higherEnd;
  const isStopBand = !isBandPass && lowerEnd.magnitudeDb > passband.magnitudeDb - HALF_POWER_DB;
  const center = isStopBand ? selectExtreme(notches, -1) : passband;
  if (!center) return NO_BAND;
  const ripple = yield* boundRipple(response);
  const cutoffs = yield* findHalfPowerPoints(response, passband.magnitudeDb, center.omega, ripple);
  return cutoffs && { cutoffs, isStopBand: isStopBand && cutoffs.length === 2 };
}

/** Returns whether the magnitude is back within half power of `passbandDb` on both sides of `notch`. */
function isInsidePassband(
  { start, end, peaks }: MagnitudeProfile,
  notch: MagnitudePoint,
  passbandDb: number,
): boolean {
  const omegas = [start, end, ...peaks]
    .filter(({ magnitudeDb }) => magnitudeDb >= passbandDb - HALF_POWER_DB)
    .map(({ omega }) => omega);
  const isBetween = Math.min(...omegas) < notch.omega && notch.omega < Math.max(...omegas);
  return isBetween && notch.magnitudeDb < passbandDb - HALF_POWER_DB;
}

/** Selects the peak above both ends or the notch below them, whichever stands out more. */
function selectPeakOrNotch(profile: MagnitudeProfile): Pick<ResponseMetrics, 'peak' | 'notch'> {
  const { start, end, peaks, notches } = profile;
  const higherEndDb = Math.max(start.magnitudeDb, end.magnitudeDb);
  const lowerEndDb = Math.min(start.magnitudeDb, end.magnitudeDb);
  const peak = higherEndDb < Infinity ? findHighestPoint(profile) : selectExtreme(peaks, 1);
  const notch = selectExtreme(notches, -1);
  const peakHeightDb = (peak?.magnitudeDb ?? -Infinity) - higherEndDb;
  if (!notch || peakHeightDb > MIN_PASSBAND_PEAK_DB) return { peak, notch: null };

  const referenceDb = isInsidePassband(profile, notch, higherEndDb) ? higherEndDb : lowerEndDb;
  const isDeeper = referenceDb - notch.magnitudeDb > Math.max(peakHeightDb, MIN_PROMINENCE_DB);
  return isDeeper ? { peak: null, notch } : { peak, notch: null };
}

function* findFinalSlopeDb(response: FrequencyResponse): Task<number | null> {
  const law = response.samplePeriod === null ? yield* findHighFrequencyLaw(response) : null;
  return law && 20 * law.power;
}

export const computeResponseMetrics = memoizeTask(function* (
  response: FrequencyResponse,
): Task<ResponseMetrics> {
  const profile = yield* computeMagnitudeProfile(response);
  const ripple = yield* boundRipple(response);
  const band = yield* findBand(response, profile);
  const { peak, notch } = selectPeakOrNotch(profile);
  const isUnknown = {
    cutoffs: band === null,
    peak: peak !== null && mayEnterRange(ripple, peak.magnitudeDb, Infinity),
    notch: notch !== null && mayEnterRange(ripple, -Infinity, notch.magnitudeDb),
  };
  return {
    ...(band ?? NO_BAND),
    peak: isUnknown.peak ? null : peak,
    notch: isUnknown.notch ? null : notch,
    isUnknown,
    finalSlopeDb: yield* findFinalSlopeDb(response),
  };
});
