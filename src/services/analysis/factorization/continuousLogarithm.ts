import { RADIANS_PER_TURN } from '../../math/angles';
import type { ComplexFunction } from '../../math/complex';
import type { Task } from '../../scheduling/task';

/** Radians. Rounding must not carry the phase of a negative gain from −π to just below +π. */
const BRANCH_TOLERANCE = 1e-2;

/** ln H(jω) = ln|H| + j·phase, with the phase continuous from the asymptote K·sⁿ at ω → 0. */
export interface ContinuousLogarithm {
  readonly evaluate: ComplexFunction;
  /** Does in slices the work that `evaluate` would otherwise do at once for ω ≤ `omegaMax`. */
  readonly unwrapPhase?: (omegaMax: number) => Task<void>;
  /** Returns the frequency up to which the phase is unwrapped so far. */
  readonly getUnwrappedOmega?: () => number;
  /** Returns arg K as included in the phase. */
  readonly getGainPhase?: () => number;
}

/** Returns the multiple of 2π that brings `phase` closest to `target`. */
export function getBranchOffset(phase: number, target: number): number {
  return RADIANS_PER_TURN * Math.round((target - phase) / RADIANS_PER_TURN);
}

/** Wraps into [−π, π), so that a negative gain lags. */
export function wrapGainPhase(phase: number): number {
  return phase + getBranchOffset(phase, -BRANCH_TOLERANCE);
}
