import { addComplex } from '../complex';
import type { Estimate } from '../estimate';
import { findMissedPeak, findSingularity } from './peaks';
import type { Segment } from './segments';
import { bisectPanels, sumPanels } from './simpsonPanels';

type Refinement =
  | (Estimate & { readonly status: 'converged'; readonly magnitude: number })
  /** f is singular or sharply peaked at `point`, where the segment must be split. */
  | { readonly status: 'singular'; readonly point: number }
  | { readonly status: 'overflow' };

/** The share of the tolerance that the error of one panel may take. */
const PANEL_TOLERANCE_SHARE = 0.05;

/**
 * On equal panels the errors of a smooth integrand cancel almost exactly. A net error below this
 * share of the tolerance is too small to be a coincidence.
 */
const NET_TOLERANCE_SHARE = 1e-2;

/** Panels stay equal while more than this fraction of them needs refinement. */
const UNIFORM_REFINEMENT_FRACTION = 0.2;

/** The worst panel is searched for a singularity after every this many bisections. */
const PEAK_SEARCH_PERIOD = 10;

/** One bisection divides the error of a smooth panel by 32, and that of a singular one by 2 at most. */
const MIN_SMOOTH_ERROR_RATIO = 4;

/**
 * Adaptive Simpson on the panels of `segment`. It runs breadth first, so that `getMaxError` always
 * receives the best estimate of ∫|f|.
 */
export function refineSegment(
  segment: Segment,
  getMaxError: (magnitude: number) => number,
): Refinement {
  const { f, substitution } = segment;
  let { panels } = segment;
  let isUniform = true;
  let previousError = Infinity;

  for (let depth = 0; ; depth++) {
    const singularPoint = substitution.getSingularPoint();
    if (singularPoint !== null) return { status: 'singular', point: singularPoint };
    const { value, correction, magnitude, netError, worstPanel } = sumPanels(panels);
    if (!Number.isFinite(magnitude)) return { status: 'overflow' };

    const maxError = getMaxError(magnitude);
    const maxPanelError = PANEL_TOLERANCE_SHARE * maxError;
    if (depth === 0) {
      const point = findMissedPeak(f, substitution, panels, maxPanelError);
      if (point !== null) return { status: 'singular', point };
    }
    const maxNetError = NET_TOLERANCE_SHARE * maxError;
    if (isUniform && netError <= maxNetError) {
      return { status: 'converged', value, magnitude, error: netError + maxNetError };
    }
    if (worstPanel.error <= maxPanelError) {
      const corrected = addComplex(value, correction);
      return { status: 'converged', value: corrected, magnitude, error: maxError };
    }
    const isStalled = previousError < MIN_SMOOTH_ERROR_RATIO * worstPanel.error;
    previousError = worstPanel.error;
    if (isStalled && depth % PEAK_SEARCH_PERIOD === 0) {
      const point = findSingularity(f, substitution, worstPanel);
      if (point !== null) return { status: 'singular', point };
    }

    isUniform &&=
      panels.filter(({ error }) => error >= maxPanelError).length >
      UNIFORM_REFINEMENT_FRACTION * panels.length;
    panels = bisectPanels(substitution.integrand, panels, isUniform ? 0 : maxPanelError);
  }
}
