import {
  addComplex,
  type Complex,
  type ComplexFunction,
  getMagnitude,
  negateComplex,
  scaleComplex,
  UNDEFINED,
  ZERO,
} from './complex';
import { type Estimate, snapToShortDecimal } from './estimate';
import { findMissedPeak, findSingularity } from './integralPeaks';
import { computeTail } from './integralTail';
import { bisectPanels, createUniformPanels, type Panel, sumPanels } from './simpsonPanels';
import { createSubstitution, type Substitution } from './tanhSinh';

interface IntegralOptions {
  /** Relative to ∫|f|. */
  readonly tolerance: number;
  /** The number of Simpson panels before any refinement. */
  readonly panelCount: number;
}

type Refinement =
  | (Estimate & { readonly status: 'converged'; readonly magnitude: number })
  /** f is singular or sharply peaked at `point`, which must become a limit. */
  | { readonly status: 'singular'; readonly point: number }
  | { readonly status: 'overflow' };

const MAX_EVALUATION_COUNT = 1e5;

/** The share of the tolerance that the error of one panel may take. */
const PANEL_TOLERANCE_SHARE = 0.05;

/**
 * On equal panels the errors of a smooth integrand cancel almost exactly. A net error below this
 * share of the tolerance is too small to be a coincidence.
 */
const NET_TOLERANCE_SHARE = 1e-3;

/** Panels stay equal while more than this fraction of them needs refinement. */
const UNIFORM_REFINEMENT_FRACTION = 0.2;

/** The number of bisections spent on looking for a pulse when every sample is zero. */
const ZERO_SEARCH_DEPTH = 2;

/** The worst panel is searched for a singularity after every this many bisections. */
const PEAK_SEARCH_PERIOD = 8;

/** The smallest absolute tolerance. Subnormal samples have too few digits for a relative one. */
const MIN_ABSOLUTE_TOLERANCE = 1e-310;

/** The error of a tail compares two fits and overstates that of the better one by about this factor. */
const TAIL_ERROR_FACTOR = 10;

/** The rounding error of a sum of panels, relative to ∫|f|. */
const SUMMATION_ERROR = 16 * Number.EPSILON;

function getMaxError(tolerance: number, magnitude: number): number {
  return Math.max(tolerance * magnitude, MIN_ABSOLUTE_TOLERANCE);
}

/** Adaptive Simpson, breadth first, so that the tolerance follows the best estimate of ∫|f|. */
function refinePanels(
  f: ComplexFunction,
  substitution: Substitution,
  { tolerance, panelCount }: IntegralOptions,
): Refinement {
  const { integrand, uMin, uMax } = substitution;
  let panels = createUniformPanels(integrand, uMin, uMax, panelCount);
  let isUniform = true;

  for (let depth = 0; ; depth++) {
    const singularPoint = substitution.getSingularPoint();
    if (singularPoint !== null) return { status: 'singular', point: singularPoint };
    const { value, magnitude, netError, worstPanel } = sumPanels(panels);
    if (!Number.isFinite(magnitude)) return { status: 'overflow' };

    const maxError = getMaxError(tolerance, magnitude);
    const maxPanelError = PANEL_TOLERANCE_SHARE * maxError;
    if (depth === 0) {
      const point = findMissedPeak(f, substitution, panels, maxPanelError);
      if (point !== null) return { status: 'singular', point };
    }
    if (magnitude > 0 || depth >= ZERO_SEARCH_DEPTH) {
      if (isUniform && netError <= NET_TOLERANCE_SHARE * maxError) {
        return { status: 'converged', value, magnitude, error: netError };
      }
      if (worstPanel.error <= maxPanelError) {
        return { status: 'converged', value, magnitude, error: maxError };
      }
    }
    if (depth > 0 && depth % PEAK_SEARCH_PERIOD === 0) {
      const point = findSingularity(f, substitution, worstPanel);
      if (point !== null) return { status: 'singular', point };
    }

    isUniform &&=
      panels.filter(({ error }) => error >= maxPanelError).length >
      UNIFORM_REFINEMENT_FRACTION * panels.length;
    panels = bisectPanels(integrand, panels, isUniform ? 0 : maxPanelError);
  }
}

function integrateFiniteInterval(
  f: ComplexFunction,
  lower: number,
  upper: number,
  options: IntegralOptions,
): Estimate | null {
  const lowerTail = computeTail(f, lower, upper);
  const upperTail = lowerTail && computeTail(f, upper, lower);
  if (!lowerTail || !upperTail) return null;

  const substitution = createSubstitution(f, lower, upper, lowerTail.width, upperTail.width);
  const interior = refinePanels(f, substitution, options);
  if (interior.status === 'overflow') return null;
  if (interior.status === 'singular')
    return integrateBothSides(f, lower, interior.point, upper, options);

  const tailError = lowerTail.error + upperTail.error;
  const tailMagnitude = getMagnitude(lowerTail.value) + getMagnitude(upperTail.value);
  const magnitude = interior.magnitude + tailMagnitude;
  if (tailError > TAIL_ERROR_FACTOR * getMaxError(options.tolerance, magnitude)) return null;

  // A limit such as 100π is itself rounded, which moves the integral by about f·ulp(limit).
  const limitError = Number.EPSILON * (Math.max(-lower, upper) / (upper - lower));
  return {
    value: addComplex(interior.value, addComplex(lowerTail.value, upperTail.value)),
    error:
      interior.error +
      tailError +
      (SUMMATION_ERROR + Math.min(limitError, options.tolerance)) * magnitude,
  };
}

function integrateBothSides(
  f: ComplexFunction,
  lower: number,
  point: number,
  upper: number,
  options: IntegralOptions,
): Estimate | null {
  if (point <= lower || point >= upper) return null;
  const left = integrateInterval(f, lower, point, options);
  const right = left && integrateInterval(f, point, upper, options);
  return (
    left && right && { value: addComplex(left.value, right.value), error: left.error + right.error }
  );
}

/** Requires lower < upper. */
function integrateInterval(
  f: ComplexFunction,
  lower: number,
  upper: number,
  options: IntegralOptions,
): Estimate | null {
  // Peaks, steps and poles lie at 0 more often than anywhere else, and samples crowd at a limit.
  if (lower < 0 && upper > 0) return integrateBothSides(f, lower, 0, upper, options);
  if (lower === -Infinity) return integrateInterval((x) => f(-x), -upper, Infinity, options);
  if (upper < Infinity) return integrateFiniteInterval(f, lower, upper, options);
  if (lower < 1) return integrateBothSides(f, lower, 1, upper, options);

  // x = 1/v maps [lower, ∞) to (0, 1/lower].
  const inverted: ComplexFunction = (v) =>
    v === 0 ? UNDEFINED : scaleComplex(f(1 / v), 1 / v / v);
  return integrateFiniteInterval(inverted, 0, 1 / lower, options);
}

/**
 * Returns the integral of `f` between two limits, which may be infinite. Returns null if it
 * diverges, a principal value included, or needs more than 10⁵ evaluations.
 */
export function computeIntegral(
  f: ComplexFunction,
  lower: number,
  upper: number,
  options: IntegralOptions,
): Complex | null {
  if (lower === upper) return ZERO;
  let evaluationCount = 0;
  const limited: ComplexFunction = (x) =>
    ++evaluationCount > MAX_EVALUATION_COUNT ? UNDEFINED : f(x);

  const estimate = integrateInterval(
    limited,
    Math.min(lower, upper),
    Math.max(lower, upper),
    options,
  );
  if (!estimate) return null;
  const value = snapToShortDecimal(estimate);
  return lower < upper ? value : negateComplex(value);
}
