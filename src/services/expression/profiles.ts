import type { EvaluationProfile } from './evaluation';

interface ProfileLimits {
  /**
   * For all the integrals and derivatives of one result or one plotted point, in the units of
   * costs.ts. An interpreter without a JIT spends about 7·10⁶ a second.
   */
  readonly budget: number;
  /** Relative to ∫|f| for an integral, and to the slope for a derivative. */
  readonly tolerance: number;
  /**
   * The initial Simpson panels of a single, a double and any deeper integral. A dense start finds
   * narrow peaks, but its cost is raised to the power of the nesting depth.
   */
  readonly panelCounts: readonly number[];
}

/** Shared by the live and the final result, so that "=" never changes a digit. */
const RESULT_ACCURACY = { tolerance: 1e-10, panelCounts: [256, 32, 16] };

export const PROFILE_LIMITS: Readonly<Record<EvaluationProfile, ProfileLimits>> = {
  live: { ...RESULT_ACCURACY, budget: 1.8e5 },
  final: { ...RESULT_ACCURACY, budget: 2e7 },
  plot: { tolerance: 1e-5, panelCounts: [32], budget: 3e6 },
};
