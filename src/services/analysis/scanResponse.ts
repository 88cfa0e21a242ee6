import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import { findExtrema } from './extrema';
import { hasKnownRoots } from './factorization/factorization';
import { ASYMPTOTE_RATIO } from './featureFrequencies';
import { createFrequencyGrid } from './frequencyGrid';
import { type FrequencyResponse, isSampledSystem } from './frequencyResponse';
import { evaluateGrid } from './gridEvaluation';
import { refineBends } from './refineBends';
import { insertPoints, isFinitePoint, type ResponsePoint } from './responsePoint';
import { SEARCH_LIMITS } from './searchLimits';
import { RADIANS_PER_TURN } from '../math/angles';
import { estimateProgress } from '../scheduling/progress';
import { memoizeTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

/** H over all frequencies, or up to π/T. Each list ascends in ω. */
export interface ResponseScan {
  /** The magnitude is monotonic between neighboring points. */
  readonly points: readonly ResponsePoint[];
  /** The local maxima of the magnitude, with the poles on the axis. */
  readonly peaks: readonly ResponsePoint[];
  /** The local minima, with the zeros on the axis. */
  readonly notches: readonly ResponsePoint[];
}

/** A pole on the axis is approached until it has raised the magnitude by 240 dB. */
const ROOT_RESOLUTION = { relativeStep: 0.25, axisStep: 7, axisDistance: 1e-12 };

/** Enough for the first 20 zeros or poles on the axis. */
const MAX_REFINEMENT_COUNT = 640;

/** Samples of one period of a ripple, and of all its periods. */
const RIPPLE_SAMPLE_COUNT = 8;
const MAX_RIPPLE_SAMPLE_COUNT = 1024;

/**
 * Ratio to the highest corner up to which every period is sampled. Beyond it the envelope is
 * monotonic, and two periods at the end of the range give its limit.
 */
const RIPPLE_END_RATIO = 4;

/** Steps that the scan takes for a typical response with an integral. */
const EXPECTED_STEP_COUNT = 400;

/** Returns whether H holds a sum of delays whose roots are unknown. */
export function hasUnsolvedRipple({ rippleDelay, factorization }: FrequencyResponse): boolean {
  return rippleDelay > 0 && !hasKnownRoots(factorization);
}

/** Returns evenly spaced frequencies for the ripple of such a sum. */
function listRippleFrequencies(response: FrequencyResponse, omegaMax: number): number[] {
  if (!hasUnsolvedRipple(response)) return [];
  const step = RADIANS_PER_TURN / RIPPLE_SAMPLE_COUNT / response.rippleDelay;
  const listSamples = (start: number, count: number): number[] =>
    times(Math.min(count, MAX_RIPPLE_SAMPLE_COUNT), (index) => start + (index + 1) * step);
  if (isSampledSystem(response)) return listSamples(0, omegaMax / step);
  const highestCorner = omegaMax / ASYMPTOTE_RATIO;
  return [
    ...listSamples(0, (RIPPLE_END_RATIO * highestCorner) / step),
    ...listSamples(omegaMax / 2, 2 * RIPPLE_SAMPLE_COUNT),
  ];
}

function listScanFrequencies(response: FrequencyResponse): number[] {
  const { omegaMin, omegaMax } = response.featureRange;
  const { samplesPerDecade, tailRatios } = SEARCH_LIMITS[response.kind];
  const sampleCount = Math.ceil(samplesPerDecade * Math.log10(omegaMax / omegaMin));
  const options = { omegaMin, omegaMax, sampleCount };
  const rippleOmegas = listRippleFrequencies(response, omegaMax);
  return [
    ...tailRatios.map((ratio) => omegaMin / ratio).reverse(),
    ...createFrequencyGrid(response, options, ROOT_RESOLUTION, rippleOmegas),
    ...(isSampledSystem(response) ? [] : tailRatios.map((ratio) => omegaMax * ratio)),
  ];
}

function* traceResponse(response: FrequencyResponse): Task<ResponsePoint[]> {
  const grid = yield* evaluateGrid(response, listScanFrequencies(response));
  return yield* refineBends(response, grid, {
    logStep: Math.LN10 / SEARCH_LIMITS[response.kind].samplesPerDecade,
    maxEvaluationCount: MAX_REFINEMENT_COUNT,
  });
}

/** Returns `extrema` and the isolated points of `trace` at which the magnitude is `limitDb`. */
function addAxisRoots(
  extrema: readonly ResponsePoint[],
  trace: readonly ResponsePoint[],
  limitDb: number,
): ResponsePoint[] {
  const roots = trace.filter(
    ({ magnitudeDb }, index) =>
      magnitudeDb === limitDb &&
      [index - 1, index + 1].every(
        (neighbor) => neighbor in trace && isFinitePoint(trace[neighbor]),
      ),
  );
  return sortBy([...extrema, ...roots], ({ omega }) => omega);
}

/** Traces H densely enough to bracket every extremum of its magnitude, and locates those. */
export const scanResponse = memoizeTask(function* (
  response: FrequencyResponse,
): Task<ResponseScan> {
  if (response.hasExtremeDelay) return { points: [], peaks: [], notches: [] };
  const trace = yield* estimateProgress(traceResponse(response), EXPECTED_STEP_COUNT);
  const { maxima, minima } = yield* findExtrema(response, trace, 'magnitudeDb');
  return {
    points: insertPoints(trace, [...maxima, ...minima]),
    peaks: addAxisRoots(maxima, trace, Infinity),
    notches: addAxisRoots(minima, trace, -Infinity),
  };
});
