/** Brent's search for an extremum (Algorithms for Minimization without Derivatives, chapter 5). */
import { sampleInStep, type Sampler } from '../scheduling/sampleInStep';
import type { Task } from '../scheduling/task';

export interface HeightSample {
  readonly x: number;
  readonly height: number;
}

/** Three samples in ascending x. `best` is the highest, and may be one of the ends. */
export type PeakBracket = readonly [left: HeightSample, best: HeightSample, right: HeightSample];

/** The width in x below which a bracket is narrow enough, or a test of the whole bracket. */
type PeakTolerance = number | ((bracket: PeakBracket) => boolean);

const GOLDEN_SECTION = (3 - Math.sqrt(5)) / 2;

/** Relative to x. Any search ends at this width, a few ulps. */
const MIN_RELATIVE_WIDTH = 4 * Number.EPSILON;

/** Returns the offset from `best` of the vertex of the parabola through three samples. */
function getVertexOffset(best: HeightSample, second: HeightSample, third: HeightSample): number {
  const secondOffset = second.x - best.x;
  const thirdOffset = third.x - best.x;
  const secondWeight = secondOffset * (best.height - third.height);
  const thirdWeight = thirdOffset * (best.height - second.height);
  return (
    (secondWeight * secondOffset - thirdWeight * thirdOffset) / (2 * (secondWeight - thirdWeight))
  );
}

/**
 * Narrows `bracket` around a local maximum of `getHeight` until it is within `tolerance`, and
 * yields after each evaluation. A NaN height counts as the lowest. For a minimum, negate the heights.
 */
export function* findMaximum(
  getHeight: Sampler,
  bracket: PeakBracket,
  tolerance: PeakTolerance,
): Task<PeakBracket> {
  let [left, best, right] = bracket;
  let [second, third] = left.height > right.height ? [left, right] : [right, left];
  const isWidth = typeof tolerance === 'number';
  const resolution = MIN_RELATIVE_WIDTH * Math.max(-left.x, right.x);
  const maxWidth = Math.max(isWidth ? tolerance : 0, resolution, 4 * Number.MIN_VALUE);
  const minStep = maxWidth / 4;
  let step = right.x - left.x;
  let earlierStep = step;

  while (right.x - left.x > maxWidth && (isWidth || !tolerance([left, best, right]))) {
    const farOffset = (right.x - best.x > best.x - left.x ? right.x : left.x) - best.x;
    const vertexOffset = getVertexOffset(best, second, third);
    const isVertexUsable =
      Math.abs(vertexOffset) < Math.abs(earlierStep) / 2 &&
      Math.abs(earlierStep) > minStep &&
      best.x + vertexOffset > left.x &&
      best.x + vertexOffset < right.x;
    earlierStep = isVertexUsable ? step : farOffset;
    step = isVertexUsable ? vertexOffset : GOLDEN_SECTION * farOffset;
    const clearance = Math.min(Math.abs(step), best.x + step - left.x, right.x - best.x - step);
    if (clearance < minStep) step = Math.sign(farOffset) * minStep;

    const sample = { x: best.x + step, height: yield* sampleInStep(getHeight, best.x + step) };
    const lower = sample.height > best.height ? best : sample;
    if (lower === best) best = sample;
    if (lower.x < best.x) left = lower;
    else right = lower;
    if (lower.height >= second.height) [second, third] = [lower, second];
    else if (lower.height >= third.height) third = lower;
  }
  return [left, best, right];
}
