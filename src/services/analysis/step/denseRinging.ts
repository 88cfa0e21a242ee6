import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { MAX_HARMONIC, roundToMultiple } from './harmonicBounds';
import type { Mode } from './modes';
import type { Band } from './valueBounds';
import { RADIANS_PER_TURN } from '../../math/angles';

/** Modes that fill their envelope within every column of a plot. */
interface DenseRinging {
  readonly bands: readonly Band[];
  /** Until this time the modes may not have crested together, so the envelope can exceed the peak. */
  readonly startTime: number;
}

const NO_RINGING: DenseRinging = { bands: [], startTime: Infinity };

/** Recurrence times from t = 0 within which the crests of several modes have nearly coincided. */
const START_RECURRENCE_COUNT = 4;

/**
 * Returns the time within which two modes crest together, which is Infinity for exact harmonics.
 * The beat of a high harmonic is shallow, so its period counts for less.
 */
function getRecurrenceTime(slowOmega: number, fastOmega: number): number {
  const rates = range(1, MAX_HARMONIC + 1).map((harmonic) => {
    const omega = harmonic * slowOmega;
    return harmonic * Math.abs(omega - roundToMultiple(omega, fastOmega));
  });
  return RADIANS_PER_TURN / Math.min(...rates);
}

/** Finds such modes, provided that all the other `modes` change little over `columnWidth`. */
export function findDenseRinging(modes: readonly Mode[], columnWidth: number): DenseRinging {
  const bands = modes
    .filter(({ pole }) => pole.im * columnWidth > 1)
    .map((mode) => ({ carrier: mode.pole.im, modes: [mode] }));
  const omegas = sortBy(bands.map(({ carrier }) => carrier));
  if (omegas.length === 0) return NO_RINGING;
  const longestPeriod = RADIANS_PER_TURN / omegas[0];
  const hasFastDecay = modes.some(({ pole }) => Math.abs(pole.re) * columnWidth > 1);
  if (longestPeriod > columnWidth || hasFastDecay) return NO_RINGING;

  const pairTimes = omegas.flatMap((fastOmega, index) =>
    omegas.slice(0, index).map((slowOmega) => getRecurrenceTime(slowOmega, fastOmega)),
  );
  const recurrenceTime = Math.max(longestPeriod, ...pairTimes);
  if (recurrenceTime > columnWidth) return NO_RINGING;
  return { bands, startTime: START_RECURRENCE_COUNT * recurrenceTime };
}
