import { listAliases, listPeriodicRoots } from './factorization/periodicRoots';
import { type FrequencyRange, listRoots, MIN_OMEGA } from './featureFrequencies';
import { type FrequencyResponse, isSampledSystem } from './frequencyResponse';
import { RADIANS_PER_TURN } from '../math/angles';
import type { Complex } from '../math/complex';

export interface GridOptions extends FrequencyRange {
  /** Size of the logarithmic base grid, at least 2. */
  readonly sampleCount: number;
}

interface RootResolution {
  /** Spacing of the frequencies around a root, relative to their distance from it. */
  readonly relativeStep: number;
  /** The same for a root on the axis, beside which the traces are monotonic. */
  readonly axisStep: number;
  /** Relative distance at which the frequencies around a root on the axis begin. */
  readonly axisDistance: number;
}

/** Relative. Frequencies this close differ by rounding, and so would the values at them. */
const DUPLICATE_DISTANCE = 1e-14;

/** One sample in every two points of a phone's width. */
const MAX_CALCULUS_SAMPLE_COUNT = 200;

/** Periodic roots are resolved until they are this many base grid steps apart, or else this many. */
const MIN_ALIAS_SPACING = 4;
const MIN_ALIAS_COUNT = 8;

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

/** Returns the periodic roots in the range: all up to π/T, and beyond it those that the grid resolves. */
function listResolvedAliases(response: FrequencyResponse, options: GridOptions): Complex[] {
  const { omegaMin, omegaMax, sampleCount } = options;
  const roots = listPeriodicRoots(response.factorization);
  const resolvedCount = 1 / (MIN_ALIAS_SPACING * getLogStep(options));
  const periodCount = Math.max(1, Math.max(resolvedCount, MIN_ALIAS_COUNT) / roots.length);
  const requiredOmega = isSampledSystem(response) ? response.nyquistFrequency : 0;
  return roots.flatMap((root) => {
    const spacing = RADIANS_PER_TURN / root.period;
    const endOmega = Math.min(omegaMax, Math.max(periodCount * spacing, requiredOmega));
    const count = Math.min(Math.ceil((endOmega - omegaMin) / spacing) + 1, sampleCount);
    return endOmega > omegaMin ? listAliases(root, omegaMin, count) : [];
  });
}

/** Returns frequencies on both sides of `root`, as far out as they are denser than the base grid. */
function listRootFrequencies(root: Complex, logStep: number, resolution: RootResolution): number[] {
  if (root.im < MIN_OMEGA) return [];
  const isOnAxis = root.re === 0;
  const relativeStep = isOnAxis ? resolution.axisStep : resolution.relativeStep;
  const maxDistance = root.im * Math.min(1, logStep / Math.min(1, relativeStep));
  const omegas = isOnAxis ? [root.im] : [];
  const firstOffset = isOnAxis
    ? resolution.axisDistance * root.im
    : (relativeStep * Math.abs(root.re)) / 2;
  let offset = Math.max(firstOffset, Number.EPSILON * root.im);
  let distance = Math.hypot(offset, root.re);
  while (distance < maxDistance) {
    omegas.push(root.im - offset, root.im + offset);
    offset += relativeStep * distance;
    distance = Math.hypot(offset, root.re);
  }
  return omegas;
}

/** Returns the base grid, `extraOmegas`, and frequencies at every lightly damped root, ascending. */
export function createFrequencyGrid(
  response: FrequencyResponse,
  options: GridOptions,
  resolution: RootResolution,
  extraOmegas: readonly number[] = [],
): number[] {
  const { omegaMin, omegaMax } = options;
  const roots = [
    ...listRoots([response.factorization.rational, ...response.operands]),
    ...listResolvedAliases(response, options),
  ];
  const baseGrid = createBaseGrid(options);
  const additions = extraOmegas
    .concat(...roots.map((root) => listRootFrequencies(root, getLogStep(options), resolution)))
    .filter((omega) => omega > omegaMin && omega < omegaMax * (1 - 2 * DUPLICATE_DISTANCE));
  if (additions.length === 0) return baseGrid;

  return Array.from(new Float64Array(baseGrid.concat(additions)).sort()).filter(
    (omega, index, omegas) =>
      index === 0 ||
      omega - omegas[index - 1] > DUPLICATE_DISTANCE * omega ||
      (omega > omegas[index - 1] && roots.some(({ im }) => im === omega)),
  );
}
