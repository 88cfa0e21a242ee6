/**
 * Ridders' method (Advances in Engineering Software 4, 1982): central differences at shrinking
 * steps, extrapolated to a step of 0.
 */
import { extrapolateToZero } from './richardson';
import { mapInSteps } from '../../scheduling/mapInSteps';
import type { Task } from '../../scheduling/task';
import { getDistance, getMagnitude, isFiniteComplex } from '../complex';
import {
  addEstimates,
  type Estimate,
  type EstimateFunction,
  scaleEstimate,
  subtractEstimates,
} from '../estimate';

type Run =
  | (Estimate & { readonly status: 'converging' })
  /** The step is too large for f, or f has a corner, a jump or a pole. */
  | { readonly status: 'stalled'; readonly discrepancy: number };

/** The ratio of successive steps. It is irrational, so that no period divides several steps. */
const STEP_RATIO = (1 + Math.sqrt(5)) / 2;
const MAX_STEP_COUNT = 10;

/** The ratio of the initial steps of successive runs, which is about the range of one run. */
const RUN_RATIO = 100;

/** The largest step as a fraction of max(|x|, 1). It is no round number, to miss round periods. */
const MAX_RELATIVE_STEP = 0.3927;

/** Relative to |x|. A run that starts below this step would end within a few ulps of x. */
const MIN_RELATIVE_STEP = 1e-11;

/** Stands in for |x| at x = 0, so that the steps fall below the scale of any physical quantity. */
const SCALE_AT_ZERO = 1e-14;

/** A run has stalled if its discrepancy did not halve within this many steps. */
const STALL_STEP_COUNT = 4;

/** The factor by which an error estimate may be too low where convergence is slow. */
const SAFETY_FACTOR = 10;

/**
 * Extrapolates the first and the second difference in the square of the step, until the change of
 * both is within roundoff. At a corner the first converges, but the second does not.
 */
function* runRidders(
  f: EstimateFunction,
  point: Estimate,
  center: Estimate,
  initialStep: number,
): Task<Run> {
  const x = point.value.re;
  const nodes: number[] = [];
  const slopes: Estimate[] = [];
  const bends: Estimate[] = [];
  const discrepancies: number[] = [];
  let previous: { slope: Estimate; bend: Estimate } | null = null;

  for (let stepCount = 1; ; stepCount++) {
    // Rounding the step makes x + step and x - step exact.
    const step = Math.abs(x) + initialStep / STEP_RATIO ** (stepCount - 1) - Math.abs(x);
    const [left, right] = yield* mapInSteps([x - step, x + step], f);
    const node = (step / initialStep) ** 2;
    const secondDifference = addEstimates(addEstimates(left, right), scaleEstimate(center, -2));
    if (!isFiniteComplex(secondDifference.value)) {
      return { status: 'stalled', discrepancy: Infinity };
    }
    nodes.push(node);
    slopes.push(scaleEstimate(subtractEstimates(right, left), 1 / (2 * step)));
    // f″·initialStep, which stays in range where f″ would not.
    bends.push(scaleEstimate(secondDifference, 1 / (node * initialStep)));
    const slope = extrapolateToZero(nodes, slopes);
    const bend = extrapolateToZero(nodes, bends);

    if (previous) {
      const bendChange = Math.max(getDistance(bend.value, previous.bend.value) - bend.error, 0);
      const discrepancy =
        getDistance(slope.value, previous.slope.value) + bendChange * (step / initialStep);
      discrepancies.unshift(discrepancy);
      const maxBend = getMagnitude(bend.value) + bend.error;
      const error = slope.error + maxBend * (point.error / initialStep);
      const { value } = slope;
      if (discrepancy <= slope.error) return { status: 'converging', value, error };
      if (stepCount === MAX_STEP_COUNT) {
        const limit = Math.max(discrepancies[STALL_STEP_COUNT] / 2, SAFETY_FACTOR * slope.error);
        return discrepancy <= limit
          ? { status: 'converging', value, error: error + SAFETY_FACTOR * discrepancy }
          : { status: 'stalled', discrepancy };
      }
    }
    previous = { slope, bend };
  }
}

/** The scale of f is unknown, so the steps descend through every scale, with 1 and |x| among them. */
function listInitialSteps(x: number): number[] {
  const scale = Math.abs(x) || SCALE_AT_ZERO;
  const steps = scale < 1 ? [MAX_RELATIVE_STEP] : [];
  let factor = 1;
  while (factor * RUN_RATIO * scale < MAX_RELATIVE_STEP) factor *= RUN_RATIO;
  for (; factor > MIN_RELATIVE_STEP; factor /= RUN_RATIO) {
    steps.push(MAX_RELATIVE_STEP * factor * scale);
  }
  return steps;
}

/** A run at smaller steps that contradicts `best` has resolved a feature that `best` stepped over. */
function isImprovement(run: Estimate, best: Estimate): boolean {
  const maxDistance = SAFETY_FACTOR * (run.error + best.error);
  return run.error < best.error || getDistance(run.value, best.value) > maxDistance;
}

/**
 * Returns f′ at the real `point`, or null where it does not exist. The errors of `f` must bound its
 * roundoff. The search ends at the first result within the relative `tolerance`.
 */
export function* estimateDerivative(
  f: EstimateFunction,
  point: Estimate,
  tolerance: number,
): Task<Estimate | null> {
  const x = point.value.re;
  const [center] = yield* mapInSteps([x], f);
  if (!Number.isFinite(x) || !isFiniteComplex(center.value)) return null;

  let best: Estimate | null = null;
  let maxError = Infinity;
  for (const initialStep of listInitialSteps(x)) {
    const run = yield* runRidders(f, point, center, initialStep);
    if (run.status === 'stalled') {
      best = null;
      // Roundoff grows as the step shrinks, and would eventually hide the same corner.
      maxError = run.discrepancy / SAFETY_FACTOR;
    } else if (run.error < maxError && (!best || isImprovement(run, best))) {
      best = { value: run.value, error: run.error };
      if (best.error < tolerance * getMagnitude(best.value)) break;
    }
  }
  return best;
}
