import {
  addComplex,
  type Complex,
  type ComplexFunction,
  getDistance,
  getMagnitude,
  isFiniteComplex,
  scaleComplex,
  subtractComplex,
} from '../complex';
import type { Estimate } from '../estimate';

/** The derivative as extrapolated from one step and the larger steps before it. */
export interface SlopeEstimate extends Estimate {
  readonly step: number;
  /** The part of `error` that rounding the function values causes. */
  readonly roundingError: number;
  /** The magnitude of the steeper one-sided difference quotient. */
  readonly secantSlope: number;
  /** The larger change of f over one step, as a fraction of f(x). */
  readonly relativeVariation: number;
  /** An estimate of |f″|. */
  readonly curvature: number;
  /** How far the extrapolation moved the central difference. */
  readonly correction: number;
  /** The right derivative minus the left one, which is 0 where the derivative exists. */
  readonly slopeJump: Estimate;
}

/** The ratio of successive steps. It is irrational, so that no period divides several steps. */
const STEP_RATIO = Math.sqrt(5);

/** Extrapolation uses this many earlier steps; more would amplify rounding error for no gain. */
const MAX_ORDER = 6;

/** The smallest step relative to the point: 32 ulps, beyond the reach of the residue rules. */
const MIN_RELATIVE_STEP = 32 * Number.EPSILON;

/** The smallest step at the point 0, well below the scale of any physical constant. */
const MIN_STEP_AT_ZERO = 1e-45;

/** A Neville tableau that extrapolates samples of a function of the step h to h = 0. */
interface Tableau {
  /** Newest first. */
  readonly steps: readonly number[];
  /** Entry n is the extrapolation of order n from the newest n + 1 samples. */
  readonly row: readonly Complex[];
  /** The entry of `row` that differs least from the previous row. */
  readonly limit: Estimate;
}

/** Adds a sample whose error is a series in h² (`firstPower` 2) or in odd powers of h (1). */
function extendTableau(
  tableau: Tableau | null,
  step: number,
  sample: Complex,
  firstPower: 1 | 2,
): Tableau {
  const row = [sample];
  let limit = { value: sample, error: Infinity };
  if (!tableau) return { steps: [step], row, limit };

  const steps = tableau.steps.slice(0, MAX_ORDER);
  for (let order = 0; order < steps.length; order++) {
    const errorRatio =
      firstPower === 2 ? (steps[order] / step) ** 2 : (steps[0] / step) ** (2 * order + 1);
    const change = subtractComplex(row[order], tableau.row[order]);
    const value = addComplex(row[order], scaleComplex(change, 1 / (errorRatio - 1)));
    const error = getMagnitude(change);
    if (error < limit.error) limit = { value, error };
    row.push(value);
  }
  return { steps: [step, ...steps], row, limit };
}

/** Yields Richardson extrapolations of the central difference at ever smaller steps. */
export function* generateSlopeEstimates(
  f: ComplexFunction,
  x: number,
  centerValue: Complex,
  initialStep: number,
): Generator<SlopeEstimate, void, void> {
  const distance = Math.abs(x);
  const minStep = x === 0 ? MIN_STEP_AT_ZERO : distance * MIN_RELATIVE_STEP;
  let slopes: Tableau | null = null;
  let jumps: Tableau | null = null;

  for (let nominalStep = initialStep; nominalStep > minStep; nominalStep /= STEP_RATIO) {
    // Rounding the step makes x + step and x - step exact.
    const step = distance + nominalStep - distance;
    const rightSlope = scaleComplex(subtractComplex(f(x + step), centerValue), 1 / step);
    const leftSlope = scaleComplex(subtractComplex(centerValue, f(x - step)), 1 / step);
    const centralSlope = scaleComplex(addComplex(rightSlope, leftSlope), 1 / 2);
    if (!isFiniteComplex(centralSlope)) {
      slopes = jumps = null;
      continue;
    }
    slopes = extendTableau(slopes, step, centralSlope, 2);
    jumps = extendTableau(jumps, step, subtractComplex(rightSlope, leftSlope), 1);
    if (slopes.steps.length === 1) continue;

    const secantSlope = Math.max(getMagnitude(rightSlope), getMagnitude(leftSlope));
    const roundingError =
      (2 * Number.EPSILON * (getMagnitude(centerValue) + secantSlope * step)) / step;
    yield {
      value: slopes.limit.value,
      error: Math.max(slopes.limit.error, roundingError),
      step,
      roundingError,
      secantSlope,
      relativeVariation: (secantSlope * step) / getMagnitude(centerValue),
      curvature: getDistance(rightSlope, leftSlope) / step,
      correction: getDistance(slopes.limit.value, centralSlope),
      slopeJump: jumps.limit,
    };
  }
}
