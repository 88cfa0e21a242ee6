import { getTolerance, type PartScale } from './partScale';
import type { Sample, SampleSource } from './sampleSource';
import type { Task } from '../../scheduling/task';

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

type Peak =
  /** The curve is flat within `radius` of `sample`. */
  | { readonly type: 'finite'; readonly sample: Sample; readonly radius: number }
  | { readonly type: 'pole'; readonly t: number };

/** Relative to t. A search ends at this radius, a few ulps. */
const MIN_RELATIVE_RADIUS = 4 * Number.EPSILON;

/** Relative to t. Beside a pole the curve still changes visibly within this distance, on both sides. */
const POLE_RELATIVE_RADIUS = 1e-12;

export function getHeight({ scale, sign }: PeakSearch, sample: Sample): number {
  return sign * sample[scale.part];
}

/** Tells a pole from the edge of a step, which is level on one side. */
function* isPole({ source, scale }: PeakSearch, peak: Sample, distance: number): Task<boolean> {
  for (const t of [peak.t - distance, peak.t + distance]) {
    const difference = source.takeSample(t)[scale.part] - peak[scale.part];
    if (source.isYieldDue()) yield source.getProgress();
    if (Math.abs(difference) <= getTolerance(scale, peak)) return false;
  }
  return true;
}

/**
 * Moves to the highest of three points and halves their spacing. It ends when all three are level,
 * or, at a step or a bound, when one side is level twice: one level pair may straddle a pole.
 */
export function* findPeak(
  search: PeakSearch,
  { startTime, endTime }: TimeBounds,
  initialSample: Sample,
  initialRadius: number,
): Task<Peak> {
  const { source, scale, sign } = search;
  const { part } = scale;
  const timeScale = Math.max(Math.abs(startTime), Math.abs(endTime));
  let best = initialSample;
  let radius = initialRadius;
  let hadLevelSide = false;

  for (; radius > MIN_RELATIVE_RADIUS * timeScale; radius /= 2) {
    const left = source.takeSample(Math.max(best.t - radius, startTime));
    if (source.isYieldDue()) yield source.getProgress();
    const right = source.takeSample(Math.min(best.t + radius, endTime));
    if (source.isYieldDue()) yield source.getProgress();
    if (left.isInfinite) return { type: 'pole', t: left.t };
    if (right.isInfinite) return { type: 'pole', t: right.t };

    const leftRise = sign * (left[part] - best[part]);
    const rightRise = sign * (right[part] - best[part]);
    if (leftRise > 0) best = left;
    if (sign * (right[part] - best[part]) > 0) best = right;

    // An indeterminate neighbor has a NaN rise, and counts as level.
    const tolerance = getTolerance(scale, best);
    const isLeftLevel = !(Math.abs(leftRise) > tolerance);
    const isRightLevel = !(Math.abs(rightRise) > tolerance);
    const isFlat = isLeftLevel && isRightLevel;
    const isLeftInside = left.t > startTime;
    const isRightInside = right.t < endTime;
    const hasLevelSide =
      isFlat ||
      (isLeftLevel && isLeftInside && rightRise < 0) ||
      (isRightLevel && isRightInside && leftRise < 0);
    if ((isFlat && isLeftInside && isRightInside) || (hasLevelSide && hadLevelSide)) {
      return { type: 'finite', sample: best, radius };
    }
    hadLevelSide = hasLevelSide;
  }

  const isUnbounded = yield* isPole(search, best, POLE_RELATIVE_RADIUS * timeScale);
  return isUnbounded ? { type: 'pole', t: best.t } : { type: 'finite', sample: best, radius };
}
