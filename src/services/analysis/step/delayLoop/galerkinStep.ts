/**
 * One time step of the discontinuous Galerkin method, which for a linear system is the Radau IIA
 * method. It is L-stable, so a step may be far longer than the time constant of a decayed mode.
 */
import { DEGREES, type Series, TERM_COUNT } from './legendreSeries';
import type { Section, StateSpace } from './stateSpace';
import {
  type Complex,
  divideComplex,
  multiplyComplex,
  ONE,
  scaleComplex,
  ZERO,
} from '../../../math/complex';

export interface StepResult {
  readonly output: Series;
  /** At the end of the step. */
  readonly state: readonly Complex[];
}

export type Stepper = (state: readonly Complex[], input: Series) => StepResult;

/** Row k of the solution of a section: xₖ = gₖ + lower·xₖ₋₁, with gₖ = input·(J·v)ₖ + upper·gₖ₊₁. */
interface EliminatedRow {
  readonly input: Complex;
  readonly upper: Complex;
  readonly lower: Complex;
}

const LAST_DEGREE = TERM_COUNT - 1;

/**
 * The tridiagonal matrix J that integrates a series from x = −1, by ∫Pₖ = (Pₖ₊₁ − Pₖ₋₁)/(2k + 1).
 * The term beyond the last is added to the last, which keeps the value at x = 1 exact.
 */
const INTEGRATION_ROWS = DEGREES.map((degree) => ({
  lower: degree === 0 ? 0 : 1 / (2 * degree - 1),
  diagonal: degree === 0 || degree === LAST_DEGREE ? 1 / (2 * degree + 1) : 0,
  upper: degree === LAST_DEGREE ? 0 : -1 / (2 * degree + 3),
}));

/**
 * Eliminates the system x = initialState + halfDuration·J·(pole·x + inputGain·v) from its last row
 * up (the Thomas algorithm). In row 0 the initial state stands for xₖ₋₁.
 */
function eliminateRows({ pole, inputGain }: Section, halfDuration: number): EliminatedRow[] {
  const rate = scaleComplex(pole, halfDuration);
  const rows: EliminatedRow[] = [];
  for (let degree = LAST_DEGREE; degree >= 0; degree--) {
    const { lower, diagonal, upper } = INTEGRATION_ROWS[degree];
    const coupling = multiplyComplex(rate, rows[0]?.lower ?? ZERO);
    const inversePivot = divideComplex(ONE, {
      re: 1 - diagonal * rate.re - upper * coupling.re,
      im: -diagonal * rate.im - upper * coupling.im,
    });
    const ratio = multiplyComplex(rate, inversePivot);
    rows.unshift({
      input: scaleComplex(inversePivot, halfDuration * inputGain),
      upper: scaleComplex(ratio, upper),
      lower: degree === 0 ? inversePivot : scaleComplex(ratio, lower),
    });
  }
  return rows;
}

/**
 * Returns the outputs, from rest, for the inputs P₀, P₁, …, given the first. A linear system commutes
 * with integration, so they obey the recurrence by which J generates the Pₖ.
 */
export function listBasisOutputs(stepOutput: Series): Series[] {
  const outputs = [stepOutput];
  for (let column = 0; column < LAST_DEGREE; column++) {
    const output = outputs[column];
    const previousOutput = outputs[Math.max(column - 1, 0)];
    const sign = column === 0 ? -1 : 1;
    // P₁ = J·P₀ − P₀, and Pₖ₊₁ = (2k + 1)·J·Pₖ + Pₖ₋₁.
    outputs.push(
      INTEGRATION_ROWS.map(({ lower, diagonal, upper }, degree) => {
        const integral =
          lower * (output[degree - 1] ?? 0) +
          diagonal * output[degree] +
          upper * (output[degree + 1] ?? 0);
        return (2 * column + 1) * integral + sign * previousOutput[degree];
      }),
    );
  }
  return outputs;
}

/** The innermost loop of the method of steps, so it allocates no complex number for a term. */
export function createStepper(system: StateSpace, duration: number): Stepper {
  const { sections, stateWeights, feedthrough } = system;
  const sectionRows = sections.map((section) => eliminateRows(section, duration / 2));
  const forcedRe = DEGREES.map(() => 0);
  const forcedIm = DEGREES.map(() => 0);

  /** Fills `forcedRe` and `forcedIm` with g. */
  function sweepBackward(rows: readonly EliminatedRow[], signal: Series): void {
    let re = 0;
    let im = 0;
    let nextTerm = 0;
    let term = signal[LAST_DEGREE];
    for (let degree = LAST_DEGREE; degree >= 0; degree--) {
      const previousTerm = degree === 0 ? 0 : signal[degree - 1];
      const weights = INTEGRATION_ROWS[degree];
      const integral =
        weights.lower * previousTerm + weights.diagonal * term + weights.upper * nextTerm;
      const { input, upper } = rows[degree];
      const nextRe = input.re * integral + upper.re * re - upper.im * im;
      forcedIm[degree] = im = input.im * integral + upper.re * im + upper.im * re;
      forcedRe[degree] = re = nextRe;
      nextTerm = term;
      term = previousTerm;
    }
  }

  return (initialState, input) => {
    const signal = input.slice();
    const output = input.map((term) => feedthrough * term);
    const state = sectionRows.map((rows, index) => {
      sweepBackward(rows, signal);
      const { re: signalWeightRe, im: signalWeightIm } = sections[index].outputWeight;
      const { re: outputWeightRe, im: outputWeightIm } = stateWeights[index];
      let { re, im } = initialState[index];
      let endRe = 0;
      let endIm = 0;
      for (let degree = 0; degree < TERM_COUNT; degree++) {
        const { lower } = rows[degree];
        const nextRe = forcedRe[degree] + lower.re * re - lower.im * im;
        im = forcedIm[degree] + lower.re * im + lower.im * re;
        re = nextRe;
        signal[degree] = signalWeightRe * re - signalWeightIm * im;
        output[degree] += outputWeightRe * re - outputWeightIm * im;
        endRe += re;
        endIm += im;
      }
      return { re: endRe, im: endIm };
    });
    return { output, state };
  };
}
