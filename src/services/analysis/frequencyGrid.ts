import { listRoots, listScaleFrequencies, MIN_OMEGA } from './featureFrequencies';
import type { FrequencyResponse } from './frequencyResponse';
import type { Complex } from '../math/complex';

/** rad/s, with 0 < omegaMin < omegaMax. */
interface FrequencyRange {
  readonly omegaMin: number;
  readonly omegaMax: number;
}

export interface GridOptions extends FrequencyRange {
  /** Size of the logarithmic base grid, at least 2. */
  readonly sampleCount: number;
}

interface RootResolution {
  /** Spacing of the frequencies around a root, relative to their distance from it. */
  readonly relativeStep: number;
  /** Relative distance at which the frequencies around a root on the axis begin. */
  readonly axisDistance: number;
}

/** Relative. Frequencies this close differ by rounding, and so would the values at them. */
const DUPLICATE_DISTANCE = 1e-14;

/** Ratio to the outermost corner beyond which a first-order factor is within 0.06° of its limit. */
const ASYMPTOTE_RATIO = 1e3;

/** rad/s. Where features are searched for when the expression does not reveal all of them. */
const SEARCH_SCALES = { closedForm: [], irrational: [1e-2, 1e4], calculus: [1e-1, 1e2] };

/** One sample in every two points of a phone's width. */
const MAX_CALCULUS_SAMPLE_COUNT = 200;

/** Returns the range outside of which H follows its asymptotes. */
export function getFeatureRange(response: FrequencyResponse): FrequencyRange {
  const scales = [
    ...listScaleFrequencies([response.factorization.rational, ...response.operands]),
    ...SEARCH_SCALES[response.kind],
  ];
  if (scales.length === 0) scales.push(1);
  return {
    omegaMin: Math.min(...scales) / ASYMPTOTE_RATIO,
    omegaMax: Math.max(...scales) * ASYMPTOTE_RATIO,
  };
}

/** Thins the base grid of a response that is slow to evaluate; refinement restores its detail. */
export function getBaseSampleCount({ kind }: FrequencyResponse, sampleCount: number): number {
  return kind === 'calculus' ? Math.min(sampleCount, MAX_CALCULUS_SAMPLE_COUNT) : sampleCount;
}

/** Returns the spacing of the base grid in ln ω. */
export function getLogStep({ omegaMin, omegaMax, sampleCount }: GridOptions): number {
  return Math.log(omegaMax / omegaMin) / (sampleCount - 1);
}

function createBaseGrid(options: GridOptions): number[] {
  const { omegaMin, omegaMax, sampleCount } = options;
  const ratio = Math.exp(getLogStep(options));
  const omegas = new Array<number>(sampleCount).fill(omegaMax);
  for (let index = 0, omega = omegaMin; index < sampleCount - 1; index++, omega *= ratio) {
    omegas[index] = omega;
  }
  return omegas;
}

/** Returns frequencies on both sides of `root`, as far out as they are denser than the base grid. */
function listRootFrequencies(root: Complex, logStep: number, resolution: RootResolution): number[] {
  if (root.im < MIN_OMEGA) return [];
  const { relativeStep, axisDistance } = resolution;
  const maxDistance = root.im * Math.min(1, logStep / relativeStep);
  const omegas = root.re === 0 ? [root.im] : [];
  const firstOffset =
    root.re === 0 ? axisDistance * root.im : (relativeStep * Math.abs(root.re)) / 2;
  let offset = Math.max(firstOffset, Number.EPSILON * root.im);
  let distance = Math.hypot(offset, root.re);
  while (distance < maxDistance) {
    omegas.push(root.im - offset, root.im + offset);
    offset += relativeStep * distance;
    distance = Math.hypot(offset, root.re);
  }
  return omegas;
}

/** Returns the base grid with extra frequencies at every lightly damped root, ascending. */
export function createFrequencyGrid(
  response: FrequencyResponse,
  options: GridOptions,
  resolution: RootResolution,
): number[] {
  const roots = listRoots([response.factorization.rational, ...response.operands]);
  const baseGrid = createBaseGrid(options);
  const rootFrequencies = roots
    .flatMap((root) => listRootFrequencies(root, getLogStep(options), resolution))
    .filter((omega) => omega > options.omegaMin && omega < options.omegaMax);
  if (rootFrequencies.length === 0) return baseGrid;

  return Array.from(new Float64Array(baseGrid.concat(rootFrequencies)).sort()).filter(
    (omega, index, omegas) =>
      index === 0 ||
      omega - omegas[index - 1] > DUPLICATE_DISTANCE * omega ||
      (omega > omegas[index - 1] && roots.some(({ im }) => im === omega)),
  );
}
