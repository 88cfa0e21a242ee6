import type { Complex } from '../../math/complex';
import type { Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';

/** The part of the s-plane that a plot shows, in rad/s. */
export interface Region {
  readonly center: Complex;
  /** Encloses everything that is visible. */
  readonly radius: number;
  /** The length of one point on the screen. */
  readonly resolution: number;
}

/** Estimates of all poles, of which those at `indices` need a correction to the distance `tolerance`. */
export interface Prediction {
  readonly poles: readonly Complex[];
  readonly indices: readonly number[];
  readonly tolerance: number;
}

/** The closed-loop poles as a function of one parameter. */
export interface PoleFamily {
  /**
   * Returns each pole that moves as often as its multiplicity, or null if there is no solution at
   * `value`. A `prediction` allows a faster iteration.
   */
  readonly solvePoles: (value: number, prediction?: Prediction) => Task<Complex[] | null>;
  /** Returns the range of |value| outside which no pole moves visibly in `region`. */
  readonly findMagnitudeRange: (region: Region) => Interval;
  /** Lists values that include every non-zero one at which the stability changes. */
  readonly findCriticalValues: () => Task<number[]>;
  /** A quick test that is false only where the loop is not stable. */
  readonly mayBeStable: (value: number) => boolean;
}
