import minBy from 'lodash/minBy';

import { findGainPoints, findPhasePoints, hasEndlessCrossovers } from './crossovers';
import { type FrequencyResponse, isSampledSystem } from './frequencyResponse';
import { findCriticalPhaseDeg } from './nyquistCriterion';
import type { ResponsePoint } from './responsePoint';
import { boundRipple, mayEnterRange } from './rippleBounds';
import { hasUnsolvedRipple } from './scanResponse';
import { assessClosedLoop } from './stability';
import { memoizeTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

export interface GainCrossover {
  /** rad/s. */
  readonly omega: number;
  readonly phaseMarginDeg: number;
  /** Whether the margin is negative in a stable loop, which that much lead would destabilize. */
  readonly isLead: boolean;
}

export interface PhaseCrossover {
  /** rad/s; 0 for a negative DC gain. */
  readonly omega: number;
  readonly gainMarginDb: number;
}

/** Margins under unity negative feedback. */
export interface Margins {
  /** Where |H| = 1, ascending, with margins in (−180°, 180°]. */
  readonly gainCrossovers: readonly GainCrossover[];
  /** False if `gainCrossovers` holds only the first few of many. */
  readonly hasAllGainCrossovers: boolean;
  /** Where H is real and negative, ascending. With dead time: the first three and `gainMargin`. */
  readonly phaseCrossovers: readonly PhaseCrossover[];
  /** Whether the loop has dead time and a last gain crossover, and is unstable or undecided. */
  readonly hasUnwrappedMargin: boolean;
  /** The margin closest to 0° or, with `hasUnwrappedMargin`, the lowest one without wrapping. */
  readonly phaseMargin: GainCrossover | null;
  /** The margin closest to 0 dB or, with `hasUnwrappedMargin`, the lowest one. */
  readonly gainMargin: PhaseCrossover | null;
  /** Whether a margin is null because a ripple may hide a more critical crossover. */
  readonly isUnknown: Readonly<Record<'phaseMargin' | 'gainMargin', boolean>>;
}

/** A margin below this many dB or degrees is the error of solving for its crossover. */
const MAX_ROUNDOFF = 1e-9;

/** The error of the phase where a peak only touches 0 dB, as that of a band-pass filter does at 0°. */
const MAX_TANGENCY_ERROR_DEG = 5e-5;

/** dB or degrees. Margins that differ by less read the same, so the lower frequency is selected. */
const MARGIN_RESOLUTION = 1e-4;

/** Crossovers of each kind that are listed for a response that may have them without end. */
const MAX_LISTED_COUNT = 8;

function removeRoundoff(margin: number): number {
  return Math.abs(margin) < MAX_ROUNDOFF ? 0 : margin;
}

function rankByValue(margin: number): number {
  return Math.round(margin / MARGIN_RESOLUTION);
}

function rankByDistance(margin: number): number {
  return rankByValue(Math.abs(margin));
}

function createWrappedCrossover(point: ResponsePoint, isStable: boolean): GainCrossover {
  const turnCount = Math.ceil((point.phaseDeg - MAX_TANGENCY_ERROR_DEG) / 360);
  const lagDeg = 360 * turnCount - point.phaseDeg;
  const phaseMarginDeg = lagDeg < MAX_TANGENCY_ERROR_DEG ? 180 : removeRoundoff(180 - lagDeg);
  return { omega: point.omega, phaseMarginDeg, isLead: isStable && phaseMarginDeg < 0 };
}

function* listUnwrappedCrossovers(
  response: FrequencyResponse,
  gainPoints: readonly ResponsePoint[],
): Task<GainCrossover[]> {
  const criticalPhaseDeg = yield* findCriticalPhaseDeg(response);
  return gainPoints.map(({ omega, phaseDeg }) => ({
    omega,
    phaseMarginDeg: removeRoundoff(phaseDeg - criticalPhaseDeg),
    isLead: false,
  }));
}

function createPhaseCrossover({ omega, magnitudeDb }: ResponsePoint): PhaseCrossover {
  return { omega, gainMarginDb: removeRoundoff(-magnitudeDb) };
}

/** A factor such as tanh(s) has crossovers without end; keeps the first few and `critical`. */
function shortenList<Crossover extends { readonly omega: number }>(
  response: FrequencyResponse,
  crossovers: readonly Crossover[],
  critical: Crossover | null,
): readonly Crossover[] {
  if (response.kind === 'closedForm' || isSampledSystem(response)) return crossovers;
  return crossovers.filter(
    ({ omega }, index) => index < MAX_LISTED_COUNT || omega === critical?.omega,
  );
}

function* mayHideGainMargin(
  response: FrequencyResponse,
  found: PhaseCrossover,
  isLowest: boolean,
): Task<boolean> {
  const marginDb = isLowest ? found.gainMarginDb : Math.abs(found.gainMarginDb);
  return mayEnterRange(yield* boundRipple(response), -marginDb, isLowest ? Infinity : marginDb);
}

/** Finds the crossovers over all frequencies, or up to π/T, whatever range is plotted. */
export const computeMargins = memoizeTask(function* (response: FrequencyResponse): Task<Margins> {
  const { gainPoints, isComplete } = yield* findGainPoints(response);
  const stability = (yield* assessClosedLoop(response))?.stability;
  const isStable = stability === 'stable';
  const hasUnwrappedMargin =
    hasEndlessCrossovers(response) && isComplete && !isStable && stability !== 'marginal';
  const rankMargin = hasUnwrappedMargin ? rankByValue : rankByDistance;

  const gainCrossovers = gainPoints.map((point) => createWrappedCrossover(point, isStable));
  const phaseCrossovers = (yield* findPhasePoints(response, rankMargin)).map(createPhaseCrossover);
  const candidates = hasUnwrappedMargin
    ? yield* listUnwrappedCrossovers(response, gainPoints)
    : gainCrossovers;
  const phaseMargin = minBy(candidates, ({ phaseMarginDeg }) => rankMargin(phaseMarginDeg)) ?? null;
  const gainMargin = minBy(phaseCrossovers, ({ gainMarginDb }) => rankMargin(gainMarginDb)) ?? null;
  const listedGainCrossovers = shortenList(response, gainCrossovers, phaseMargin);
  const hasHiddenCrossovers = !isComplete && hasUnsolvedRipple(response);
  const isUnknown = {
    phaseMargin: hasHiddenCrossovers,
    gainMargin:
      gainMargin !== null &&
      (hasHiddenCrossovers || (yield* mayHideGainMargin(response, gainMargin, hasUnwrappedMargin))),
  };
  return {
    gainCrossovers: listedGainCrossovers,
    hasAllGainCrossovers: isComplete && listedGainCrossovers.length === gainCrossovers.length,
    phaseCrossovers: shortenList(response, phaseCrossovers, gainMargin),
    hasUnwrappedMargin,
    phaseMargin: isUnknown.phaseMargin ? null : phaseMargin,
    gainMargin: isUnknown.gainMargin ? null : gainMargin,
    isUnknown,
  };
});
