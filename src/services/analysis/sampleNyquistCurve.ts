import clamp from 'lodash/clamp';
import findLastIndex from 'lodash/findLastIndex';

import { createFrequencyGrid, getBaseSampleCount } from './frequencyGrid';
import type { FrequencyResponse } from './frequencyResponse';
import { evaluateGrid } from './gridEvaluation';
import { getPointValue, isFinitePoint, type ResponsePoint } from './responsePoint';
import { subdivideIntervals } from './subdivision';
import { type Complex, createComplex, getDistance, UNDEFINED } from '../math/complex';
import { estimateProgress } from '../scheduling/progress';
import type { Task } from '../scheduling/task';

/** Parallel arrays, ascending in ω. A NaN breaks the line; a zero of H has one only in dB. */
export interface NyquistSamples {
  readonly omegas: number[];
  readonly re: number[];
  readonly im: number[];
  readonly magnitudesDb: number[];
}

/** A rectangle in the complex plane. */
interface Region {
  readonly reMin: number;
  readonly reMax: number;
  readonly imMin: number;
  readonly imMax: number;
}

interface NyquistOptions {
  readonly sampleCount: number;
  /** The visible region, in which the curve stays smooth at any zoom. */
  readonly region?: Region;
}

/** A resonance is a circle traced in steps of 0.1 rad, and a pole on the axis is left at 120 dB. */
const ROOT_RESOLUTION = { relativeStep: 0.05, axisStep: 0.2, axisDistance: 1e-6 };

/** Degrees between points. A chord of 5° misses a circle of radius 200 pt by 0.2 pt. */
const PHASE_STEP_DEG = 5;

/** About 30 turns at that step, after which an endless curve is cut off. */
const MAX_REFINEMENT_COUNT = 3000;

/** The part outside the unit circle gets this many steps, each of at most this many degrees. */
const OUTER_STEP_COUNT = 1500;
const MAX_PHASE_STEP_DEG = 40;

/** The same below `SMALL_LOOP_DB`, relative to the size of the curve. */
const SMALL_LOOP_STEP_DEG = 15;
const SMALL_LOOP_DB = -20;

/** Relative to the size of the curve. The spiral of a delay ends here, within a pixel of the origin. */
const SPIRAL_END_DB = -48;

/** The longest chord in the visible region, relative to its diagonal. */
const MAX_CHORD_RATIO = 1 / 30;

/** Returns the radius in dB that the view is scaled to: 1, or less for a curve that stays inside it. */
function getCurveSizeDb(points: readonly ResponsePoint[]): number {
  const peakDb = points
    .filter(isFinitePoint)
    .reduce((maximum, { magnitudeDb }) => Math.max(maximum, magnitudeDb), -Infinity);
  return Math.min(0, peakDb);
}

function dropSpiralEnd(points: ResponsePoint[], endDb: number): ResponsePoint[] {
  const lastVisibleIndex = findLastIndex(points, ({ magnitudeDb }) => magnitudeDb > endDb);
  return points.slice(0, lastVisibleIndex + 2);
}

function isLongChordNear(region: Region, start: Complex, end: Complex): boolean {
  const { reMin, reMax, imMin, imMax } = region;
  const diagonal = Math.hypot(reMax - reMin, imMax - imMin);
  const chordLength = getDistance(start, end);
  const centerDistance = getDistance(
    start,
    createComplex((reMin + reMax) / 2, (imMin + imMax) / 2),
  );
  return chordLength > MAX_CHORD_RATIO * diagonal && centerDistance < diagonal / 2 + chordLength;
}

/** Widens the step if the curve takes so many turns to the unit circle that it would not arrive. */
function choosePhaseStepDeg(grid: readonly ResponsePoint[]): number {
  const outerPoints = grid.filter((point) => point.magnitudeDb > 0 && isFinitePoint(point));
  const endsInside = grid[grid.length - 1].magnitudeDb < SMALL_LOOP_DB;
  if (outerPoints.length === 0 || !endsInside) return PHASE_STEP_DEG;
  const sweepDeg = Math.abs(outerPoints[outerPoints.length - 1].phaseDeg - outerPoints[0].phaseDeg);
  return clamp(sweepDeg / OUTER_STEP_COUNT, PHASE_STEP_DEG, MAX_PHASE_STEP_DEG);
}

function collectSamples(points: readonly ResponsePoint[]): NyquistSamples {
  const values = points
    .map(getPointValue)
    .map((value) => (value.re === Infinity ? UNDEFINED : value));
  return {
    omegas: points.map(({ omega }) => omega),
    re: values.map(({ re }) => re),
    im: values.map(({ im }) => im),
    magnitudesDb: points.map((point) => (isFinitePoint(point) ? point.magnitudeDb : NaN)),
  };
}

function* sampleCurve(
  response: FrequencyResponse,
  { sampleCount, region }: NyquistOptions,
): Task<NyquistSamples> {
  const options = { ...response.featureRange, sampleCount };
  const omegas = createFrequencyGrid(response, options, ROOT_RESOLUTION);
  const grid = yield* evaluateGrid(response, omegas);
  const sizeDb = getCurveSizeDb(grid);
  const phaseStepDeg = choosePhaseStepDeg(grid);

  function isStepTooWide(left: ResponsePoint, right: ResponsePoint): boolean {
    const stepDeg = Math.abs(right.phaseDeg - left.phaseDeg);
    if (!(stepDeg > phaseStepDeg && isFinitePoint(left) && isFinitePoint(right))) return false;
    const isSmallLoop = Math.max(left.magnitudeDb, right.magnitudeDb) < sizeDb + SMALL_LOOP_DB;
    return !isSmallLoop || stepDeg > SMALL_LOOP_STEP_DEG;
  }

  const visibleGrid = response.hasDelay ? dropSpiralEnd(grid, sizeDb + SPIRAL_END_DB) : grid;
  const { points, refinedCount } = yield* subdivideIntervals(
    response,
    visibleGrid,
    MAX_REFINEMENT_COUNT,
    isStepTooWide,
  );
  const curve = points.slice(0, refinedCount);
  if (!region) return collectSamples(curve);

  const zoomed = yield* subdivideIntervals(response, curve, MAX_REFINEMENT_COUNT, (left, right) =>
    isLongChordNear(region, getPointValue(left), getPointValue(right)),
  );
  return collectSamples(zoomed.points);
}

/**
 * Samples H over every positive frequency that shapes its Nyquist curve, densely enough to be
 * smooth. A curve that circles without end stops where it can no longer be drawn smoothly.
 */
export function sampleNyquistCurve(
  response: FrequencyResponse,
  options: NyquistOptions,
): Task<NyquistSamples> {
  const sampleCount = getBaseSampleCount(response, options.sampleCount);
  return estimateProgress(sampleCurve(response, { ...options, sampleCount }), options.sampleCount);
}
