import type { TimeFeatures } from './timeFeatures';
import { type ComplexFunction, isNanComplex } from '../../math/complex';

export interface TimeSamplingOptions extends TimeFeatures {
  readonly tMin: number;
  readonly tMax: number;
  /** The size of the linear base grid. */
  readonly sampleCount: number;
  /** The width of the plot, in columns of one point. */
  readonly columnCount: number;
}

export type Part = 're' | 'im';

/** Both parts are NaN where the function is not finite. */
export interface Sample {
  readonly t: number;
  readonly re: number;
  readonly im: number;
  readonly isInfinite: boolean;
}

/** Evaluates a function of time while counting the work. */
export interface SampleSource extends TimeSamplingOptions {
  readonly columnWidth: number;
  readonly takeSample: (t: number) => Sample;
  readonly hasBudget: () => boolean;
  /** Tells whether the task should yield after the latest sample. */
  readonly isYieldDue: () => boolean;
  readonly getProgress: () => number;
  /** Returns the next number in (0, 1) of a fixed sequence, so that a plot is reproducible. */
  readonly getRandom: () => number;
}

/** Evaluations beyond the base grid. The envelope of a fast complex waveform takes about 70. */
const EVALUATIONS_PER_COLUMN = 100;
const COSTLY_EVALUATIONS_PER_COLUMN = 8;

/** This many evaluations of a long expression without calculus take about one frame. */
const EVALUATIONS_PER_YIELD = 256;

/** The spacing of a costly base grid, in columns. */
const COSTLY_GRID_SPACING = 4;

/** The share of the progress bar for the base grid. The length of the rest is not known ahead. */
const GRID_PROGRESS = 0.5;

/** The Park–Miller generator. */
const RANDOM_MULTIPLIER = 48271;
const RANDOM_MODULUS = 2 ** 31 - 1;

export function createSampleSource(
  evaluate: ComplexFunction,
  options: TimeSamplingOptions,
): SampleSource {
  const { tMin, tMax, isCostly } = options;
  const columnCount = Math.max(options.columnCount, 1);
  const maxSampleCount = isCostly ? Math.ceil(columnCount / COSTLY_GRID_SPACING) : Infinity;
  const sampleCount = Math.max(Math.min(options.sampleCount, maxSampleCount), 2);
  const budget =
    sampleCount + columnCount * (isCostly ? COSTLY_EVALUATIONS_PER_COLUMN : EVALUATIONS_PER_COLUMN);
  let evaluationCount = 0;
  let randomState = RANDOM_MULTIPLIER;

  return {
    ...options,
    sampleCount,
    columnCount: Math.ceil(columnCount),
    columnWidth: (tMax - tMin) / columnCount,
    takeSample: (t) => {
      evaluationCount++;
      const value = evaluate(t);
      const { re, im } = value;
      return Number.isFinite(re + im)
        ? { t, re, im, isInfinite: false }
        : { t, re: NaN, im: NaN, isInfinite: !isNanComplex(value) };
    },
    hasBudget: () => evaluationCount < budget,
    isYieldDue: () => isCostly || evaluationCount % EVALUATIONS_PER_YIELD === 0,
    getProgress: () =>
      evaluationCount < sampleCount
        ? (GRID_PROGRESS * evaluationCount) / sampleCount
        : 1 - ((1 - GRID_PROGRESS) * sampleCount) / evaluationCount,
    getRandom: () => {
      randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
      return randomState / RANDOM_MODULUS;
    },
  };
}

/** Merges `additions`, in any order, into ascending `samples`, keeping one sample per time. */
export function mergeSamples(samples: readonly Sample[], additions: readonly Sample[]): Sample[] {
  const merged: Sample[] = [];
  let index = 0;
  for (const addition of [...additions].sort((left, right) => left.t - right.t)) {
    while (index < samples.length && samples[index].t <= addition.t) merged.push(samples[index++]);
    if (merged[merged.length - 1]?.t !== addition.t) merged.push(addition);
  }
  return merged.concat(samples.slice(index));
}
