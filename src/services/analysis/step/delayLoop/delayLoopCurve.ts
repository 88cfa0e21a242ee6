import sum from 'lodash/sum';

import { createIntegrator, evaluatePiece, type Integrator, type Piece } from './methodOfSteps';
import { createStateSpace, type StateSpace } from './stateSpace';
import { getMagnitude, isFiniteComplex, isZeroComplex } from '../../../math/complex';
import { UNKNOWN_PROGRESS } from '../../../scheduling/progress';
import { runToCompletion, type Task } from '../../../scheduling/task';
import { createRationalLogarithm } from '../../factorization/rationalLogarithm';
import { countPoles, type RationalFunction } from '../../rational/rationalFunction';
import {
  findMidpointTime,
  findTimeBesideJump,
  JUMP_HALF_WIDTH,
  type TimeCurve,
  type TimeInterval,
} from '../timeCurve';

/** Relative to the scale of the response: ten times the tolerance of one step. */
const RELATIVE_ERROR = 1e-6;

/** The delay times the magnitude of a pole. Beyond this, a double cannot hold both time scales. */
const MAX_STIFFNESS = 1e10;

/** The step size follows the error of y, which lags that of the states by more at a higher order. */
const MAX_ORDER = 64;

/** A piece spans one cycle at most, so this fraction of it holds one extremum at most. */
const RESOLVED_FRACTION = 0.3;

/** The fraction of the elapsed time, and at least one delay, for which a decayed y has been constant. */
const CONSTANT_FRACTION = 0.15;

/** A curve that does not settle is shown for a few delays, and then to an extremum or a magnitude. */
const MIN_DELAY_COUNT = 3;
const MAX_EXTREMUM_COUNT = 16;
const MAX_MAGNITUDE = 20;

/** Returns the largest |plant(jω)| at `omegas`. */
function findMaxGain(plant: RationalFunction, omegas: readonly number[]): number {
  const { evaluate } = createRationalLogarithm(plant, 0);
  return Math.exp(Math.max(...omegas.map((omega) => evaluate(omega).re)));
}

/** The states are about as large as the input, so large weights mean that the terms of y cancel. */
function isWithinPrecision(system: StateSpace, delay: number, maxError: number): boolean {
  const { sections, stateWeights, feedthrough } = system;
  const termMagnitude = sum(
    sections.map(({ pole }, index) => (isZeroComplex(pole) ? 0 : Math.abs(stateWeights[index].re))),
  );
  return (
    Number.isFinite(delay + feedthrough) &&
    stateWeights.every(isFiniteComplex) &&
    sections.every(({ pole }) => getMagnitude(pole) * delay < MAX_STIFFNESS) &&
    Number.EPSILON * termMagnitude < maxError / sections.length
  );
}

/** Visits the pieces in order, solving for further ones. Returns the end of the first that `isLast`. */
function* findEndPosition(
  { pieces, appendPiece }: Integrator,
  isLast: (piece: Piece, end: number) => boolean,
): Task<number | null> {
  for (let index = 0; ; index++) {
    if (index >= pieces.length) yield UNKNOWN_PROGRESS;
    const piece = index < pieces.length ? pieces[index] : appendPiece();
    if (!piece) return null;
    const end = piece.start + piece.length;
    if (isLast(piece, end)) return end;
  }
}

/** Returns a test, for successive pieces, of whether y has stayed within `tolerance` of `level`. */
function createDecayTest(level: number, tolerance: number, minPosition: number) {
  let transientEnd = 0;
  return ({ min, max }: Piece, end: number): boolean => {
    if (!(Math.max(max - level, level - min) <= tolerance)) transientEnd = end;
    return end >= minPosition && end - transientEnd >= Math.max(1, CONSTANT_FRACTION * end);
  };
}

/** Returns a test, for successive pieces, of whether y has shown that it grows or oscillates. */
function createGrowthTest() {
  let previousMean = 0;
  let direction = 0;
  let extremumCount = 0;
  return ({ series: [mean] }: Piece, end: number): boolean => {
    if ((mean - previousMean) * direction < 0) extremumCount++;
    direction = Math.sign(mean - previousMean) || direction;
    previousMean = mean;
    const isEvident = extremumCount >= MAX_EXTREMUM_COUNT || Math.abs(mean) > MAX_MAGNITUDE;
    return end >= MIN_DELAY_COUNT && isEvident;
  };
}

/**
 * Returns the step response of the loop plant · e^(−delay·s), closed, from t = `delay` on. `dcGain`
 * is that of the closed loop. Returns null if it is beyond the range or the precision of a double.
 */
export function createDelayLoopCurve(
  plant: RationalFunction,
  delay: number,
  dcGain: number,
): TimeCurve | null {
  if (countPoles(plant) > MAX_ORDER) return null;
  const system = createStateSpace(plant);
  const corners = plant.factors.map(({ root }) => getMagnitude(root)).filter((omega) => omega > 0);
  const scale = Math.min(1, Math.abs(dcGain) || findMaxGain(plant, corners));
  const maxError = RELATIVE_ERROR * scale;
  if (!isWithinPrecision(system, delay, maxError)) return null;

  const integrator = createIntegrator(system, delay, scale);
  const { pieces, getEnd } = integrator;
  // A mode near a slow root of the plant may start at 0, and shows within half its period.
  const minDecayPosition = Math.PI / (Math.min(...corners) * delay);

  const findPieceIndices = ({ start, end }: TimeInterval): number[] => [
    integrator.findPieceIndex(start.time / delay),
    integrator.findPieceIndex(end.time / delay),
  ];

  function* solveUntil(time: number): Task<void> {
    while (getEnd() <= time / delay && integrator.appendPiece()) yield UNKNOWN_PROGRESS;
  }

  return {
    maxError,
    solveUntil,
    takeSample(time) {
      const position = time / delay;
      if (position >= getEnd()) runToCompletion(solveUntil(time));
      if (position >= getEnd()) return { time, value: NaN, slope: NaN };
      const piece = pieces[integrator.findPieceIndex(position)];
      const { value, slope } = evaluatePiece(piece, position);
      return { time, value, slope: (2 * slope) / (piece.length * delay) };
    },
    findSplitTime(interval) {
      const { start, end } = interval;
      const [firstIndex, lastIndex] = findPieceIndices(interval);
      if (firstIndex === lastIndex) {
        const maxDuration = RESOLVED_FRACTION * pieces[firstIndex].length * delay;
        return end.time - start.time > maxDuration ? findMidpointTime(interval) : null;
      }
      const boundary = pieces[Math.ceil((firstIndex + lastIndex) / 2)].start * delay;
      return findTimeBesideJump(interval, boundary);
    },
    boundValues(interval) {
      const [firstIndex, lastIndex] = findPieceIndices(interval);
      let { min, max } = pieces[firstIndex];
      for (let index = firstIndex + 1; index <= lastIndex; index++) {
        min = Math.min(min, pieces[index].min);
        max = Math.max(max, pieces[index].max);
      }
      return { min, max };
    },
    *findDecayTime(tolerance) {
      const hasDecayed = createDecayTest(dcGain, tolerance, minDecayPosition);
      const position = yield* findEndPosition(integrator, hasDecayed);
      return position === null ? null : position * delay * (1 - JUMP_HALF_WIDTH);
    },
    *estimateDuration() {
      const hasDecayed = createDecayTest(dcGain, maxError, minDecayPosition);
      const hasGrown = createGrowthTest();
      const position = yield* findEndPosition(
        integrator,
        (piece, end) => hasDecayed(piece, end) || hasGrown(piece, end),
      );
      return (position ?? getEnd()) * delay;
    },
  };
}
