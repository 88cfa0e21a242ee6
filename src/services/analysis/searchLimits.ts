/**
 * 'closedForm': a rational function times a delay. 'quasiRational': any other combination of rational
 * terms and delays. 'fractional': one of rational terms and fractional powers. 'irrational': any other
 * formula. 'calculus': one with a numerical integral, derivative or sum.
 */
export type ResponseKind =
  'closedForm' | 'quasiRational' | 'fractional' | 'irrational' | 'calculus';

interface SearchLimits {
  /** rad/s. Where features are searched for when the expression does not reveal all of them. */
  readonly assumedScales: readonly number[];
  /** Of the scan. A real root bends the traces over about a decade; unknown features need more. */
  readonly samplesPerDecade: number;
  /** Ratios beyond the feature range, for a gain that only just passes 1 or falls very slowly. */
  readonly tailRatios: readonly number[];
  /** Ratios beyond the feature range at which, in turn, H is compared with a power law. */
  readonly powerLawRatios: readonly number[];
  /** Where a Bode curve is straight, one sample in this many is enough. */
  readonly sampleStride: number;
  /** The share that H gets of the evaluations that refine a curve. */
  readonly refinementShare: number;
  /** Of each quantity. A comb filter has extrema without end. */
  readonly maxExtremumCount: number;
  /** Of each kind. */
  readonly maxCrossoverCount: number;
}

const CLOSED_FORM_LIMITS: SearchLimits = {
  assumedScales: [],
  samplesPerDecade: 10,
  tailRatios: [1e1, 1e2, 1e4],
  powerLawRatios: [1e7],
  sampleStride: 4,
  refinementShare: 1,
  maxExtremumCount: 512,
  maxCrossoverCount: 64,
};

const IRRATIONAL_LIMITS: SearchLimits = {
  ...CLOSED_FORM_LIMITS,
  assumedScales: [1e-2, 1e4],
  samplesPerDecade: 30,
  powerLawRatios: [1, 1e2, 1e5, 1e10, 1e20, 1e50],
  sampleStride: 1,
  maxExtremumCount: 24,
  maxCrossoverCount: 32,
};

export const SEARCH_LIMITS: Readonly<Record<ResponseKind, SearchLimits>> = {
  closedForm: CLOSED_FORM_LIMITS,
  quasiRational: { ...CLOSED_FORM_LIMITS, powerLawRatios: [1, 1e2, 1e5] },
  fractional: { ...IRRATIONAL_LIMITS, samplesPerDecade: 10, sampleStride: 4 },
  irrational: IRRATIONAL_LIMITS,
  calculus: {
    assumedScales: [1e-1, 1e2],
    samplesPerDecade: 12,
    tailRatios: [],
    powerLawRatios: [1],
    sampleStride: 1,
    refinementShare: 1 / 8,
    maxExtremumCount: 4,
    maxCrossoverCount: 6,
  },
};
