import { getTolerance, type PartScale } from './timeSamplingScale';
import type { Sample, SampleSource } from './timeSamplingSource';
import type { Task } from '../scheduling/task';

/** The maxima (`sign` 1) or minima (`sign` -1) of one part of a curve. */
export interface PeakSearch {
  readonly source: SampleSource;
  readonly scale: PartScale;
  readonly sign: 1 | -1;
}

export interface TimeBounds {
  readonly startTime: number;
  readonly endTime: number;
}

export type Peak =
  /** The curve is flat within `radius` of `sample`. */
  | { readonly type: 'finite'; readonly sample: Sample; readonly radius: number }
  | { readonly type: 'pole'; readonly t: number };

/** Relative to t. A search ends at this radius, a few ulps. */
const MIN_RELATIVE_RADIUS = 4 * Number.EPSILON;

/** Relative to t. Only a pole still rises visibly within this radius; the edge of a step does not. */
const POLE_RELATIVE_RADIUS = 1e-12;

export function getHeight({ scale, sign }: PeakSearch, sample: Sample): number {
  return sign * sample[scale.part];
}

/** Moves to the highest of three points and halves their spacing, until all three are level. */
export function* findPeak(
  { source, scale, sign }: PeakSearch,
  { startTime, endTime }: TimeBounds,
  initialSample: Sample,
  initialRadius: number,
): Task<Peak> {
  const { part } = scale;
  const timeScale = Math.max(Math.abs(startTime), Math.abs(endTime));
  const minRadius = MIN_RELATIVE_RADIUS * timeScale;
  let best = initialSample;
  let coarseBest = best;
  let radius = initialRadius;

  for (; radius > minRadius; radius /= 2) {
    const left = source.takeSample(Math.max(best.t - radius, startTime));
    if (source.isCostly) yield source.getProgress();
    const right = source.takeSample(Math.min(best.t + radius, endTime));
    if (source.isCostly) yield source.getProgress();
    if (left.isInfinite || right.isInfinite)
      return { type: 'pole', t: left.isInfinite ? left.t : right.t };

    const leftRise = sign * (left[part] - best[part]);
    const rightRise = sign * (right[part] - best[part]);
    if (leftRise > 0 || rightRise > 0)
      best = rightRise > 0 && !(leftRise > rightRise) ? right : left;
    // An indeterminate neighbor has a NaN rise, and does not keep the search going.
    const tolerance = getTolerance(scale, best);
    if (!(Math.abs(leftRise) > tolerance || Math.abs(rightRise) > tolerance)) {
      return { type: 'finite', sample: best, radius };
    }
    if (radius > POLE_RELATIVE_RADIUS * timeScale) coarseBest = best;
  }

  const isUnbounded = Math.abs(best[part] - coarseBest[part]) > getTolerance(scale, best);
  return isUnbounded ? { type: 'pole', t: best.t } : { type: 'finite', sample: best, radius };
}
