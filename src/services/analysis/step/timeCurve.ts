import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { InverseTransform } from './inverseLaplace';
import { findDecayTime, type Mode, type TimeSample } from './modes';

/** A span of time that ends when one of its modes has decayed. */
interface Stage {
  readonly endTime: number;
  readonly modes: readonly Mode[];
  /** One radian of the fastest mode, over which none can turn twice. */
  readonly maxStep: number;
}

/** A function of time, with the accuracy at which it is examined. */
export interface TimeCurve {
  readonly takeSample: (time: number) => TimeSample;
  /** Differences of value below this are ignored. */
  readonly tolerance: number;
  /** The time after which every decaying mode is below `tolerance`. */
  readonly decayTime: number;
  readonly getStage: (time: number) => Stage;
}

export interface TimeInterval {
  readonly start: TimeSample;
  readonly end: TimeSample;
}

const EMPTY_STAGE: Stage = { endTime: Infinity, modes: [], maxStep: Infinity };

/**
 * Returns an upper estimate, in rad/s, of how fast a sum of `modes` oscillates. Real poles count
 * together, since n of them make an all-pass swing n times within its first time constants.
 */
function estimateBandwidth(modes: readonly Mode[]): number {
  return (
    Math.max(...modes.map(({ pole }) => pole.im)) +
    sumBy(modes, ({ pole, coefficients }) => coefficients.length * Math.abs(pole.re))
  );
}

/** `scale` is the size of the values of interest, and `relativeTolerance` is a fraction of it. */
export function createTimeCurve(
  { partialFractions, takeSample }: InverseTransform,
  scale: number,
  relativeTolerance: number,
): TimeCurve {
  const tolerance = relativeTolerance * scale;
  const decayTimes = partialFractions.map((mode) => findDecayTime(mode, tolerance));
  const stages = sortBy(decayTimes).map((endTime): Stage => {
    const modes = partialFractions.filter((_, index) => decayTimes[index] >= endTime);
    return { endTime, modes, maxStep: 1 / estimateBandwidth(modes) };
  });
  return {
    takeSample: (time) => takeSample(time, scale),
    tolerance,
    decayTime: Math.max(0, ...decayTimes.filter(Number.isFinite)),
    getStage: (time) => stages.find(({ endTime }) => time < endTime) ?? EMPTY_STAGE,
  };
}
