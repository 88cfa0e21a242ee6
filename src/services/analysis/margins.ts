import minBy from 'lodash/minBy';

import { findCrossovers, MARGIN_RESOLUTION_DB, rankGainMargin } from './crossovers';
import type { FrequencyResponse } from './frequencyResponse';
import type { ResponsePoint } from './responsePoint';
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
  /** Where H is real and negative, ascending. With a delay: the first three and `gainMargin`. */
  readonly phaseCrossovers: readonly PhaseCrossover[];
  /** The margin closest to 0°. With a delay, the lowest one without wrapping. */
  readonly phaseMargin: GainCrossover | null;
  /** The margin closest to 0 dB. With a delay, the lowest one. */
  readonly gainMargin: PhaseCrossover | null;
}

/** A margin below this many dB or degrees is the error of solving for its crossover. */
const RESIDUE_THRESHOLD = 1e-9;

function removeResidue(margin: number): number {
  return Math.abs(margin) < RESIDUE_THRESHOLD ? 0 : margin;
}

function createUnwrappedCrossover({ omega, phaseDeg }: ResponsePoint): GainCrossover {
  return { omega, phaseMarginDeg: removeResidue(phaseDeg + 180) };
}

function wrapCrossover({ omega, phaseMarginDeg }: GainCrossover): GainCrossover {
  const turnCount = Math.ceil((phaseMarginDeg - 180 - RESIDUE_THRESHOLD) / 360);
  return { omega, phaseMarginDeg: removeResidue(phaseMarginDeg - 360 * turnCount) };
}

function createPhaseCrossover({ omega, magnitudeDb }: ResponsePoint): PhaseCrossover {
  return { omega, gainMarginDb: removeResidue(-magnitudeDb) };
}

/** Finds the crossovers over all frequencies, whatever range is plotted. */
export function* computeMargins(response: FrequencyResponse): Task<Margins> {
  const { gainPoints, phasePoints } = yield* findCrossovers(response);
  const unwrappedCrossovers = gainPoints.map(createUnwrappedCrossover);
  const gainCrossovers = unwrappedCrossovers.map(wrapCrossover);
  const phaseMargin = response.hasDelay
    ? minBy(unwrappedCrossovers, ({ phaseMarginDeg }) => phaseMarginDeg)
    : minBy(gainCrossovers, ({ phaseMarginDeg }) => Math.abs(phaseMarginDeg));
  const criticalPoint = minBy(phasePoints, (point) =>
    Math.round(rankGainMargin(response, point) / MARGIN_RESOLUTION_DB),
  );
  return {
    gainCrossovers,
    phaseCrossovers: phasePoints.map(createPhaseCrossover),
    phaseMargin: phaseMargin ?? null,
    gainMargin: criticalPoint ? createPhaseCrossover(criticalPoint) : null,
  };
}
