import minBy from 'lodash/minBy';

import { findCrossovers, rankMargin } from './crossovers';
import type { FrequencyResponse } from './frequencyResponse';
import { getCriticalPhaseDeg } from './nyquistCriterion';
import type { ResponsePoint } from './responsePoint';
import { estimateProgress } from '../scheduling/progress';
import type { Task } from '../scheduling/task';

export interface GainCrossover {
  /** rad/s. */
  readonly omega: number;
  readonly phaseMarginDeg: number;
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
  /** Where H is real and negative, ascending. With a delay: the first three and `gainMargin`. */
  readonly phaseCrossovers: readonly PhaseCrossover[];
  /** The margin closest to 0°. With a delay, the lowest one without wrapping. */
  readonly phaseMargin: GainCrossover | null;
  /** The margin closest to 0 dB. With a delay, the lowest one. */
  readonly gainMargin: PhaseCrossover | null;
}

/** A margin below this many dB or degrees is the error of solving for its crossover. */
const RESIDUE_THRESHOLD = 1e-9;

/** Crossovers of each kind that are listed for a response without a closed form. */
const MAX_LISTED_COUNT = 8;

/** Evaluations that the search takes for a typical response without a closed form. */
const EXPECTED_STEP_COUNT = 600;

function removeRoundoff(margin: number): number {
  return Math.abs(margin) < RESIDUE_THRESHOLD ? 0 : margin;
}

function listUnwrappedCrossovers(
  response: FrequencyResponse,
  gainPoints: readonly ResponsePoint[],
): GainCrossover[] {
  const criticalPhaseDeg = response.hasDelay ? getCriticalPhaseDeg(response) : -180;
  return gainPoints.map(({ omega, phaseDeg }) => ({
    omega,
    phaseMarginDeg: removeRoundoff(phaseDeg - criticalPhaseDeg),
  }));
}

function wrapCrossover({ omega, phaseMarginDeg }: GainCrossover): GainCrossover {
  const turnCount = Math.ceil((phaseMarginDeg - 180 - RESIDUE_THRESHOLD) / 360);
  return { omega, phaseMarginDeg: removeRoundoff(phaseMarginDeg - 360 * turnCount) };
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
  if (response.kind === 'closedForm') return crossovers;
  return crossovers.filter(
    ({ omega }, index) => index < MAX_LISTED_COUNT || omega === critical?.omega,
  );
}

/** Finds the crossovers over all frequencies, whatever range is plotted. */
export function* computeMargins(response: FrequencyResponse): Task<Margins> {
  const crossovers = yield* estimateProgress(findCrossovers(response), EXPECTED_STEP_COUNT);
  const unwrappedCrossovers = listUnwrappedCrossovers(response, crossovers.gainPoints);
  const gainCrossovers = unwrappedCrossovers.map(wrapCrossover);
  const phaseCrossovers = crossovers.phasePoints.map(createPhaseCrossover);

  const candidates = response.hasDelay ? unwrappedCrossovers : gainCrossovers;
  const phaseMargin =
    minBy(candidates, ({ phaseMarginDeg }) => rankMargin(response, phaseMarginDeg)) ?? null;
  const gainMargin =
    minBy(phaseCrossovers, ({ gainMarginDb }) => rankMargin(response, gainMarginDb)) ?? null;
  const listedGainCrossovers = shortenList(response, gainCrossovers, phaseMargin);
  return {
    gainCrossovers: listedGainCrossovers,
    hasAllGainCrossovers:
      crossovers.hasAllGainPoints && listedGainCrossovers.length === gainCrossovers.length,
    phaseCrossovers: shortenList(response, phaseCrossovers, gainMargin),
    phaseMargin,
    gainMargin,
  };
}
