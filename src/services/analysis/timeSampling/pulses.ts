import { getTolerance, measureScales, type PartScale } from './partScale';
import { findPeak } from './peakSearch';
import type { Sample, SampleSource } from './sampleSource';
import type { Task } from '../../scheduling/task';

/** Judges a value against its distance from 0, so that a search settles its sign. */
const SIGN_SCALE: PartScale = { part: 're', median: 0, minTolerance: 0 };

/** In visible differences. A sampled extreme this close to 0 may cross it between the samples. */
const MAX_ZERO_DISTANCE = 4;

/** Returns the times of the extremes of g, from its `samples`. Every pulse of u(g(t)) contains one. */
export function* findPulseTimes(source: SampleSource, samples: readonly Sample[]): Task<number[]> {
  const [scale] = measureScales(samples);
  const times: number[] = [];
  for (let index = 1; index < samples.length - 1; index++) {
    const [previous, sample, next] = samples.slice(index - 1, index + 2);
    const rise = sample.re - previous.re;
    const isExtreme = rise !== 0 && rise * (next.re - sample.re) <= 0;
    if (!isExtreme) continue;
    times.push(sample.t);

    const isNearZero = Math.abs(sample.re) < MAX_ZERO_DISTANCE * getTolerance(scale, sample);
    if (!isNearZero || !source.hasBudget()) continue;
    const peak = yield* findPeak(
      { source, scale: SIGN_SCALE, sign: sample.re > previous.re ? 1 : -1 },
      { startTime: previous.t, endTime: next.t },
      sample,
    );
    if (peak.type === 'finite') times.push(peak.sample.t);
  }
  return times;
}
