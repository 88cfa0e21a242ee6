/**
 * The method of steps for y = plant · u with u(t) = 1 − y(t − T): the input of each step is known
 * from the output before it. Positions and lengths are in units of the delay T.
 */
import memoize from 'lodash/memoize';
import unzip from 'lodash/unzip';

import { createStepper, listBasisOutputs, type Stepper, type StepResult } from './galerkinStep';
import {
  BASIS,
  boundVariation,
  createProjection,
  evaluateSeries,
  type Series,
  TERM_COUNT,
  ZERO_SERIES,
} from './legendreSeries';
import { createLinearSolver, type Matrix, multiplyMatrixVector } from './linearAlgebra';
import { computeOutput, type StateSpace } from './stateSpace';
import { type Complex, getMagnitude, ZERO } from '../../../math/complex';
import { createIndexFinder } from '../../createIndexFinder';

/** y over one step. `length` is a power of two. */
export interface Piece {
  readonly start: number;
  readonly length: number;
  readonly series: Series;
  /** Encloses the values. */
  readonly min: number;
  readonly max: number;
}

export interface Integrator {
  readonly pieces: readonly Piece[];
  readonly getEnd: () => number;
  /** Returns the index of the last piece that starts at or before `position`. */
  readonly findPieceIndex: (position: number) => number;
  /** Returns null at `MAX_PIECE_COUNT`, and when no step meets the tolerance, as after an overflow. */
  readonly appendPiece: () => Piece | null;
}

/** The error of one step, relative to the larger of |y| and the scale of the response. */
const STEP_TOLERANCE = 1e-7;

/** Relative to the terms of y. No step is asked to be more accurate than their roundoff. */
const ROUNDOFF_TOLERANCE = 1e-13;

/** About 10,000 cycles, in a few megabytes. */
const MAX_PIECE_COUNT = 20_000;

/** The length of a step over that of the one before it, and of the one that supplies its input. */
const MAX_LENGTH_RATIO = 16;

/** Relative to the position. A shorter step has too few distinct times. */
const MIN_RELATIVE_LENGTH = 2 ** -48;

export function evaluatePiece(piece: Piece, position: number): { value: number; slope: number } {
  return evaluateSeries(piece.series, (2 * (position - piece.start)) / piece.length - 1);
}

/** For the first T of a step, whose input comes from earlier steps. */
const getInitialProjection = memoize((length: number) => createProjection(-1, 2 / length));

/** Maps y over a step longer than T to the part of y(t − T) that lies within the step. */
const getDelayMatrix = memoize((length: number): Matrix => {
  const shift = 2 / length;
  const projectInput = createProjection(shift - 1, 2 - shift);
  const columns = BASIS.map((series) =>
    projectInput((fraction) => evaluateSeries(series, fraction * (2 - shift) - 1).value),
  );
  return unzip(columns);
});

/** A step longer than T feeds back into itself, so its input is solved for, as in RADAR5. */
function closeStepper(takeStep: Stepper, zeroState: readonly Complex[], length: number): Stepper {
  const delayMatrix = getDelayMatrix(length);
  const addFeedback = (input: Series, output: Series, sign: number): number[] =>
    multiplyMatrixVector(delayMatrix, output).map((term, degree) => input[degree] + sign * term);
  const outputs = listBasisOutputs(takeStep(zeroState, BASIS[0]).output);
  const solveInput = createLinearSolver(
    unzip(BASIS.map((input, degree) => addFeedback(input, outputs[degree], 1))),
  );
  return (state, knownInput) => {
    const freeInput = addFeedback(knownInput, takeStep(state, ZERO_SERIES).output, -1);
    return takeStep(state, solveInput(freeInput));
  };
}

function floorToPowerOfTwo(value: number): number {
  return 2 ** Math.floor(Math.log2(value));
}

/** `scale` is the size of the values of y that must be accurate. */
export function createIntegrator(system: StateSpace, delay: number, scale: number): Integrator {
  const zeroState = system.sections.map(() => ZERO);
  const getStepper = memoize((length: number) => {
    const takeStep = createStepper(system, length * delay);
    return length > 1 ? closeStepper(takeStep, zeroState, length) : takeStep;
  });
  const pieces: Piece[] = [];
  const starts: number[] = [];
  const findPieceIndex = createIndexFinder(starts);
  let state: readonly Complex[] = zeroState;
  let end = 0;
  const maxRate = Math.max(0, ...system.sections.map(({ pole }) => getMagnitude(pole)));
  let nextLength = Math.min(1, floorToPowerOfTwo(Math.PI / (maxRate * delay)));

  /** Returns y(t − T) at an `offset` below 1 into the next step. */
  function getFeedback(offset: number): number {
    const position = end + offset - 1;
    return position < 0 ? 0 : evaluatePiece(pieces[findPieceIndex(position)], position).value;
  }

  /** The error is estimated from the last term, and from the jump that the method leaves at the start. */
  function tryStep(length: number): StepResult & { readonly errorRatio: number } {
    const projectFeedback = getInitialProjection(Math.max(length, 1));
    const knownInput = projectFeedback((fraction) =>
      getFeedback(fraction * Math.min(length, 1)),
    ).map((term, degree) => BASIS[0][degree] - term);
    const result = getStepper(length)(state, knownInput);
    const { output } = result;
    const { value, termMagnitude } = computeOutput(system, state, 1 - getFeedback(0));
    const jump = evaluateSeries(output, -1).value - value;
    const error = Math.abs(jump) + Math.abs(output[TERM_COUNT - 1]) / TERM_COUNT;
    const magnitude = Math.max(scale, Math.abs(output[0]));
    const tolerance = STEP_TOLERANCE * magnitude + ROUNDOFF_TOLERANCE * termMagnitude;
    return { ...result, errorRatio: error / tolerance };
  }

  /** Shortens `length` until the steps end on each multiple of T, where y or a derivative jumps. */
  function limitLength(length: number): number {
    const inputLength = end < 1 ? Infinity : pieces[findPieceIndex(end - 1)].length;
    let limit = Math.min(length, MAX_LENGTH_RATIO * inputLength);
    while (end % Math.min(limit, 1) !== 0) limit /= 2;
    return limit;
  }

  function appendPiece(): Piece | null {
    if (pieces.length === MAX_PIECE_COUNT) return null;
    const previousLength = pieces.at(-1)?.length ?? Infinity;
    const firstLength = limitLength(nextLength);
    for (
      let length = firstLength;
      length > MIN_RELATIVE_LENGTH * Math.max(end, 1) && length < Infinity;
      length = Math.min(length / 2, previousLength)
    ) {
      const { output: series, state: endState, errorRatio } = tryStep(length);
      if (!(errorRatio <= 1)) continue;
      const variation = boundVariation(series);
      const piece = {
        start: end,
        length,
        series,
        min: series[0] - variation,
        max: series[0] + variation,
      };
      pieces.push(piece);
      starts.push(end);
      end += length;
      state = endState;
      // The error grows as length^TERM_COUNT. A step that follows a rejected one does not grow.
      const maxRatio = length < firstLength ? 1 : MAX_LENGTH_RATIO;
      nextLength = length * floorToPowerOfTwo(Math.min(errorRatio ** (-1 / TERM_COUNT), maxRatio));
      return piece;
    }
    return null;
  }

  return { pieces, getEnd: () => end, findPieceIndex, appendPiece };
}
