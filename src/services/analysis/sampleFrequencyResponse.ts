import { computeClosedLoop } from './closedLoop';
import { type ExtremumAccuracy, findExtrema } from './extrema';
import {
  createFrequencyGrid,
  getBaseSampleCount,
  getLogStep,
  type GridOptions,
} from './frequencyGrid';
import type { FrequencyResponse } from './frequencyResponse';
import { evaluateGridSparsely } from './gridEvaluation';
import { refineBends } from './refineBends';
import { insertPoints, isFinitePoint, type ResponsePoint } from './responsePoint';
import { SEARCH_LIMITS } from './searchLimits';
import { estimateProgress } from '../scheduling/progress';
import type { Task } from '../scheduling/task';

/** Parallel arrays, ascending in ω. The magnitude is ±∞ at a pole or a zero, where the phase is NaN. */
export interface BodeSamples {
  readonly omegas: number[];
  readonly magnitudesDb: number[];
  readonly phasesDeg: number[];
}

/** Relative to the distance from a root. A chord of a resonance then errs by under 0.1 dB and 1°. */
const ROOT_STEP = 0.25;

/** The same for a root on the axis, beside which the trace is nearly vertical. */
const AXIS_ROOT_STEP = 3;

/**
 * Base grid steps left empty on each side of a break: far below a pixel, and it keeps the height at
 * a pole from depending on how close a sample happens to fall.
 */
const BREAK_CLEARANCE = 1 / 32;

/** A drawn peak is then within 0.1 dB of its height, as the chords are. */
const EXTREMUM_ACCURACY: ExtremumAccuracy = { tolerance: 0.05, minRippleProminence: 0.8 };

/** Enough for 50 poles on the axis; more than that share pixels. */
const MAX_REFINEMENT_COUNT = 1600;

/** The share of the base grid for the dashed 1/(1 + H). Its sharp features are refined all the same. */
const SENSITIVITY_SAMPLE_SHARE = 1 / 4;
const MIN_SENSITIVITY_SAMPLE_COUNT = 100;

function removeNearBreaks(points: ResponsePoint[], relativeDistance: number): ResponsePoint[] {
  if (points.every(isFinitePoint)) return points;

  const breaks = points.filter((point) => !isFinitePoint(point));
  let breakIndex = 0;
  return points.filter((point) => {
    const distance = relativeDistance * point.omega;
    while (breakIndex < breaks.length - 1 && breaks[breakIndex].omega < point.omega - distance) {
      breakIndex++;
    }
    return Math.abs(breaks[breakIndex].omega - point.omega) > distance || !isFinitePoint(point);
  });
}

function collectSamples(points: readonly ResponsePoint[]): BodeSamples {
  const [omegas, magnitudesDb, phasesDeg] = Array.from({ length: 3 }, () =>
    new Array<number>(points.length).fill(NaN),
  );
  for (let index = 0; index < points.length; index++) {
    const { omega, magnitudeDb, phaseDeg } = points[index];
    omegas[index] = omega;
    magnitudesDb[index] = magnitudeDb;
    if (magnitudeDb > -Infinity && magnitudeDb < Infinity) phasesDeg[index] = phaseDeg;
  }
  return { omegas, magnitudesDb, phasesDeg };
}

function* sampleBodeTraces(
  response: FrequencyResponse,
  request: GridOptions,
  stride = SEARCH_LIMITS[response.kind].sampleStride,
): Task<BodeSamples> {
  const options = { ...request, sampleCount: getBaseSampleCount(response, request.sampleCount) };
  const logStep = getLogStep(options);
  const clearance = BREAK_CLEARANCE * Math.min(1, logStep);
  const resolution = {
    relativeStep: ROOT_STEP,
    axisStep: AXIS_ROOT_STEP,
    axisDistance: clearance / 2,
  };
  const omegas = createFrequencyGrid(response, options, resolution);
  const grid = yield* evaluateGridSparsely(response, omegas, stride);
  const trace = yield* refineBends(response, grid, {
    logStep,
    maxEvaluationCount: MAX_REFINEMENT_COUNT,
  });
  const { maxima, minima } = yield* findExtrema(response, trace, 'magnitudeDb', EXTREMUM_ACCURACY);
  return collectSamples(insertPoints(removeNearBreaks(trace, clearance), [...maxima, ...minima]));
}

/** Samples H for a Bode plot: the base grid, every sharp feature, and true peaks and notches. */
export function sampleFrequencyResponse(
  response: FrequencyResponse,
  options: GridOptions,
): Task<BodeSamples> {
  // One closed form is fast enough to evaluate at every frequency.
  const stride = response.kind === 'closedForm' ? 1 : SEARCH_LIMITS[response.kind].sampleStride;
  return estimateProgress(sampleBodeTraces(response, options, stride), options.sampleCount);
}

/** Samples H/(1 + H) and 1/(1 + H) in the same way. */
export function* sampleClosedLoop(
  openLoop: FrequencyResponse,
  options: GridOptions,
): Task<{ complementary: BodeSamples; sensitivity: BodeSamples }> {
  const { complementary, sensitivity } = yield* computeClosedLoop(openLoop);
  const reducedCount = Math.ceil(SENSITIVITY_SAMPLE_SHARE * options.sampleCount);
  const sampleCount = Math.max(reducedCount, MIN_SENSITIVITY_SAMPLE_COUNT);
  return {
    complementary: yield* estimateProgress(
      sampleBodeTraces(complementary, options),
      options.sampleCount,
    ),
    sensitivity: yield* estimateProgress(
      sampleBodeTraces(sensitivity, { ...options, sampleCount }),
      sampleCount,
    ),
  };
}
