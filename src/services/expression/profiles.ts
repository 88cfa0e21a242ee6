import type { EvaluationProfile } from './evaluation';
import type { QuadratureOptions } from '../math/integral/adaptiveSimpson';

/** Budgets are in the units of costs.ts. An interpreter without a JIT spends about 4·10⁶ a second. */
interface ProfileLimits extends QuadratureOptions {
  /** For the work that cannot yield: one plotted point, or one sample of an outermost template. */
  readonly budget: number;
  /** For all the samples of an outermost template. */
  readonly totalBudget: number;
}

/**
 * Shared by the live and the final result, so that "=" never changes a digit. `tolerance` secures
 * the ten digits that are shown by default.
 */
const RESULT_ACCURACY = { tolerance: 1e-11, stepCount: 64 };

export const PROFILE_LIMITS: Readonly<Record<EvaluationProfile, ProfileLimits>> = {
  live: { ...RESULT_ACCURACY, budget: 5e4, totalBudget: 3e5 },
  final: { ...RESULT_ACCURACY, budget: 5e5, totalBudget: 2e8 },
  plot: { tolerance: 1e-5, stepCount: 32, budget: 5e5, totalBudget: 5e5 },
};
