import type { Part, Sample } from './sampleSource';
import { NEGLIGIBLE_PART_RATIO } from '../../math/complex';

/** The vertical scale on which one part of a curve is judged. */
export interface PartScale {
  readonly part: Part;
  readonly median: number;
  /** The visible difference for values in the typical range. */
  readonly minTolerance: number;
}

/** A fraction of the y range that is less than one point on a phone. */
const VISIBLE_FRACTION = 1 / 500;

/** The fraction of the values, at each end, that may belong to a pole and so sets no scale. */
const OUTLIER_FRACTION = 0.05;

/** About this many samples are sorted to find the typical range. */
const QUANTILE_SAMPLE_COUNT = 100;

function measurePart(samples: readonly Sample[], part: Part): PartScale {
  const values = samples.map((sample) => sample[part]).sort((left, right) => left - right);
  const getQuantile = (fraction: number): number =>
    values[Math.floor(fraction * values.length)] ?? 0;
  const span = getQuantile(1 - OUTLIER_FRACTION) - getQuantile(OUTLIER_FRACTION);
  return { part, median: getQuantile(0.5), minTolerance: VISIBLE_FRACTION * span };
}

/** Returns a scale for the real part, and one for the imaginary part if the curve is complex. */
export function measureScales(samples: readonly Sample[]): PartScale[] {
  const stride = Math.ceil(samples.length / QUANTILE_SAMPLE_COUNT);
  const subset = samples.filter(({ re }, index) => index % stride === 0 && !Number.isNaN(re));
  const realScale = measurePart(subset, 're');
  const typicalMagnitude = Math.abs(realScale.median) + realScale.minTolerance / VISIBLE_FRACTION;
  const isComplex = samples.some(
    ({ re, im }) =>
      im !== 0 && Math.abs(im) > NEGLIGIBLE_PART_RATIO * Math.max(Math.abs(re), typicalMagnitude),
  );
  return isComplex ? [realScale, measurePart(subset, 'im')] : [realScale];
}

/** Returns the smallest difference from `sample` that shows in a view that contains it. */
export function getTolerance({ part, median, minTolerance }: PartScale, sample: Sample): number {
  return Math.max(
    minTolerance,
    VISIBLE_FRACTION * Math.abs(sample[part] - median),
    NEGLIGIBLE_PART_RATIO * (Math.abs(sample.re) + Math.abs(sample.im)),
  );
}

/** Tells whether `sample` lies visibly off the chord between its neighbors, or beside a gap. */
export function isBend(scale: PartScale, previous: Sample, sample: Sample, next: Sample): boolean {
  const { part, minTolerance } = scale;
  const fraction = (sample.t - previous.t) / (next.t - previous.t);
  const deviation = sample[part] - previous[part] - fraction * (next[part] - previous[part]);
  if (deviation <= minTolerance && deviation >= -minTolerance) return false;
  return Number.isNaN(deviation)
    ? !Number.isNaN(sample.re)
    : Math.abs(deviation) > getTolerance(scale, sample);
}
