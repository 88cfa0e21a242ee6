import { isBend, type PartScale } from './partScale';
import { mergeSamples, type Sample, type SampleSource } from './sampleSource';
import type { Task } from '../../scheduling/task';

/** In columns. Refinement stops at intervals this narrow, where a step is vertical. */
const MIN_INTERVAL = 1 / 5;

/**
 * In samples. A bend that remains at the finest spacing may belong to a fast waveform whose other
 * samples line up by chance, so the grid is refined this far around it.
 */
const UNRESOLVED_BEND_REACH = 64;

/** In columns. The distance from a 0/0 at which its limit is sampled, clear of cancellation. */
const REMOVABLE_POINT_OFFSET = 1 / 32;

/** The number of halvings from one column towards t = 0, which finds a nanosecond in 10 s. */
const ORIGIN_SAMPLE_COUNT = 28;

/** Samples `times`. An indeterminate point, such as 0 in sin(t)/t, gives way to one beside it. */
function* sampleTimes(source: SampleSource, times: readonly number[]): Task<Sample[]> {
  const samples: Sample[] = [];
  for (let index = 0; index < times.length; index++) {
    const t = times[index];
    let sample = source.takeSample(t);
    if (source.isYieldDue()) yield source.getProgress();
    if (Number.isNaN(sample.re) && !sample.isInfinite && !Number.isNaN(samples.at(-1)?.re)) {
      const spacing = (times[index + 1] ?? times[index - 1] ?? t) - t;
      const offset = Math.min(Math.abs(spacing) / 2, REMOVABLE_POINT_OFFSET * source.columnWidth);
      sample = source.takeSample(t + Math.sign(spacing) * offset);
      if (source.isYieldDue()) yield source.getProgress();
    }
    samples.push(sample);
  }
  return samples;
}

/** Returns times that approach 0 geometrically, where a transient can hide in one column. */
function* listOriginTimes(source: SampleSource): Task<number[]> {
  const { tMin, tMax, columnWidth } = source;
  if (tMin > 0 || tMax < columnWidth) return [];
  const isFiniteAtOrigin = !Number.isNaN(source.takeSample(0).re);
  if (source.isYieldDue()) yield source.getProgress();
  const length = isFiniteAtOrigin ? ORIGIN_SAMPLE_COUNT : 0;
  return Array.from({ length }, (_, index) => columnWidth / 2 ** (length - index));
}

/** Returns the breakpoints in range and the midpoints between them, which hit every pulse. */
function listBreakpointTimes({ tMin, tMax, breakpoints }: SampleSource): number[] {
  const midpoints = breakpoints.slice(1).map((t, index) => (breakpoints[index] + t) / 2);
  return [...breakpoints, ...midpoints].filter((t) => t > tMin && t < tMax);
}

/** Samples the linear grid, and random times between, which no periodic function can match. */
export function* sampleBaseGrid(
  source: SampleSource,
  pulseTimes: readonly number[],
): Task<Sample[]> {
  const { tMin, tMax, sampleCount, columnCount } = source;
  const gridTimes: number[] = [];
  for (let index = 0; index < sampleCount - 1; index++) {
    gridTimes.push(tMin + ((tMax - tMin) * index) / (sampleCount - 1));
  }
  gridTimes.push(tMax);

  const probeTimes = [
    ...(yield* listOriginTimes(source)),
    ...listBreakpointTimes(source),
    ...pulseTimes,
  ];
  const probeCount = Math.ceil(Math.min(columnCount, sampleCount) / 2);
  for (let index = 0; index < probeCount; index++) {
    probeTimes.push(tMin + ((tMax - tMin) * (index + source.getRandom())) / probeCount);
  }
  return mergeSamples(
    yield* sampleTimes(source, gridTimes),
    yield* sampleTimes(source, probeTimes),
  );
}

function listBendIndexes(samples: readonly Sample[], scale: PartScale): number[] {
  const indexes: number[] = [];
  for (let index = 1; index < samples.length - 1; index++) {
    if (isBend(scale, samples[index - 1], samples[index], samples[index + 1])) indexes.push(index);
  }
  return indexes;
}

/** Returns a time near the middle of each wide interval that is within reach of a bend. */
function listRefinementTimes(
  source: SampleSource,
  samples: readonly Sample[],
  scale: PartScale,
): number[] {
  const minInterval = MIN_INTERVAL * source.columnWidth;
  const times: number[] = [];
  let index = 0;
  for (const bendIndex of listBendIndexes(samples, scale)) {
    const isUnresolved = samples[bendIndex + 1].t - samples[bendIndex - 1].t <= 2 * minInterval;
    const reach = isUnresolved && !source.isCostly ? UNRESOLVED_BEND_REACH : 1;
    const endIndex = Math.min(bendIndex + reach, samples.length - 1);
    for (index = Math.max(index, bendIndex - reach); index < endIndex; index++) {
      const interval = samples[index + 1].t - samples[index].t;
      if (interval > minInterval) {
        times.push(samples[index].t + interval * (0.4 + 0.2 * source.getRandom()));
      }
    }
  }
  return times;
}

/** Subdivides the grid until it is straight or finer than a column. */
export function* refineGrid(
  source: SampleSource,
  grid: readonly Sample[],
  scale: PartScale,
): Task<readonly Sample[]> {
  let samples = grid;
  while (source.hasBudget()) {
    const times = listRefinementTimes(source, samples, scale);
    if (times.length === 0) break;
    samples = mergeSamples(samples, yield* sampleTimes(source, times));
  }
  return samples;
}
