import { getTolerance, type PartScale } from './partScale';
import type { Sample, SampleSource } from './sampleSource';
import { findMaximum, type HeightSample } from '../../math/extremum';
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
  /** `width` is about that of the peak's flat top. A maximum at a bound has that of the bounds. */
  | { readonly type: 'finite'; readonly sample: Sample; readonly width: number }
  | { readonly type: 'pole'; readonly t: number };

/** A search ends after this many samples that equal the highest to a pixel. One may straddle a pole. */
const MATCHING_SAMPLE_COUNT = 2;

/** Relative to t. Beside a pole the curve still changes visibly within this distance, on both sides. */
const POLE_RELATIVE_RADIUS = 1e-12;

export function getHeight({ scale, sign }: PeakSearch, sample: Sample): number {
  return sign * sample[scale.part];
}

/** An indeterminate sample counts as equal. */
function areVisiblyEqual({ scale }: PeakSearch, a: Sample, b: Sample): boolean {
  return !(Math.abs(a[scale.part] - b[scale.part]) > getTolerance(scale, a));
}

/** Tells a pole from the edge of a step, which is constant on one side. */
function* isPole(search: PeakSearch, peak: Sample, distance: number): Task<boolean> {
  const { source } = search;
  for (const t of [peak.t - distance, peak.t + distance]) {
    const sample = source.takeSample(t);
    if (source.isYieldDue()) yield source.getProgress();
    if (areVisiblyEqual(search, peak, sample)) return false;
  }
  return true;
}

/** Returns the pole or a local maximum that lies within the bounds and is as high as `start`. */
export function* findPeak(
  search: PeakSearch,
  { startTime, endTime }: TimeBounds,
  start: Sample,
): Task<Peak> {
  const { source } = search;
  let best = start;
  let latest = start;
  /** The distances from `best` of the samples that equal it. */
  let matchDistances: number[] = [];

  function takeHeight(t: number): number {
    latest = source.takeSample(t);
    const height = getHeight(search, latest);
    const isHigher = height > getHeight(search, best);
    if (areVisiblyEqual(search, best, latest)) matchDistances.push(Math.abs(t - best.t));
    else if (isHigher) matchDistances = [];
    if (isHigher) best = latest;
    return height;
  }
  const isFlat = (): boolean => matchDistances.length >= MATCHING_SAMPLE_COUNT;

  const ends: HeightSample[] = [];
  for (const x of [startTime, endTime]) {
    ends.push({ x, height: takeHeight(x) });
    if (latest.isInfinite) return { type: 'pole', t: x };
    if (source.isYieldDue()) yield source.getProgress();
  }
  matchDistances = [];
  const bracket = [ends[0], { x: best.t, height: getHeight(search, best) }, ends[1]] as const;
  const task = findMaximum(takeHeight, bracket, () => latest.isInfinite || isFlat());
  while (!task.next().done) if (source.isYieldDue()) yield source.getProgress();

  if (latest.isInfinite) return { type: 'pole', t: latest.t };
  const distance = POLE_RELATIVE_RADIUS * Math.max(-startTime, endTime);
  if (!isFlat() && (yield* isPole(search, best, distance))) return { type: 'pole', t: best.t };
  const isAtBound = best.t === startTime || best.t === endTime;
  const width = isAtBound ? endTime - startTime : Math.max(distance, ...matchDistances);
  return { type: 'finite', sample: best, width };
}
