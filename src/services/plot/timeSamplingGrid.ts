import { isBend, type PartScale } from './timeSamplingScale';
import { mergeSamples, type Sample, type SampleSource } from './timeSamplingSource';
import type { Task } from '../scheduling/task';

/** In columns. Refinement stops at intervals this narrow, where a step is vertical. */
const MIN_INTERVAL = 1 / 5;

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
    if (source.isCostly) yield source.getProgress();
    if (Number.isNaN(sample.re) && !sample.isInfinite && !Number.isNaN(samples.at(-1)?.re)) {
      const spacing = (times[index + 1] ?? times[index - 1] ?? t) - t;
      const offset = Math.min(Math.abs(spacing) / 2, REMOVABLE_POINT_OFFSET * source.columnWidth);
      sample = source.takeSample(t + Math.sign(spacing) * offset);
      if (source.isCostly) yield source.getProgress();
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
  if (source.isCostly) yield source.getProgress();
  const length = isFiniteAtOrigin ? ORIGIN_SAMPLE_COUNT : 0;
  return Array.from({ length }, (_, index) => columnWidth / 2 ** (length - index));
}

/** Samples the linear grid, and random times between, which no periodic function can match. */
export function* sampleBaseGrid(source: SampleSource): Task<Sample[]> {
  const { tMin, tMax, sampleCount, columnCount } = source;
  const gridTimes: number[] = [];
  for (let index = 0; index < sampleCount - 1; index++) {
    gridTimes.push(tMin + ((tMax - tMin) * index) / (sampleCount - 1));
  }
  gridTimes.push(tMax);

  const probeTimes = yield* listOriginTimes(source);
  const probeCount = Math.ceil(Math.min(columnCount, sampleCount) / 2);
  for (let index = 0; index < probeCount; index++) {
    probeTimes.push(tMin + ((tMax - tMin) * (index + source.getRandom())) / probeCount);
  }
  return mergeSamples(
    yield* sampleTimes(source, gridTimes),
    yield* sampleTimes(source, probeTimes),
  );
}

/** Returns a time near the middle of each wide interval that ends at a bend. */
function listRefinementTimes(
  source: SampleSource,
  samples: readonly Sample[],
  scale: PartScale,
): number[] {
  const minInterval = MIN_INTERVAL * source.columnWidth;
  const times: number[] = [];
  let startsAtBend = false;
  for (let index = 1; index < samples.length; index++) {
    const start = samples[index - 1];
    const end = samples[index];
    const endsAtBend = index + 1 < samples.length && isBend(scale, start, end, samples[index + 1]);
    if ((startsAtBend || endsAtBend) && end.t - start.t > minInterval) {
      times.push(start.t + (end.t - start.t) * (0.4 + 0.2 * source.getRandom()));
    }
    startsAtBend = endsAtBend;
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
    yield source.getProgress();
  }
  return samples;
}
