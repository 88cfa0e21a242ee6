/** The series realization of a rational function: one section for each real pole or conjugate pair. */
import sortBy from 'lodash/sortBy';

import {
  addComplex,
  type Complex,
  createComplex,
  getMagnitude,
  multiplyComplex,
  ONE,
  scaleComplex,
  ZERO,
} from '../../../math/complex';
import { listRootValues, type Root } from '../../../math/polynomial/polynomial';
import {
  getLowFrequencyLog2Gain,
  listPoles,
  listZeros,
  type RationalFunction,
} from '../../rational/rationalFunction';

/**
 * x′ = pole·x + inputGain·v, where v is the output Re(outputWeight·x) of the previous section. Its
 * gain at s = 0 has a magnitude of 1, so that the states of a high order do not overflow.
 */
export interface Section {
  readonly pole: Complex;
  readonly inputGain: number;
  readonly outputWeight: Complex;
}

/** y = feedthrough·u + Σ Re(stateWeights[i]·xᵢ), where the input u drives the first section. */
export interface StateSpace {
  readonly sections: readonly Section[];
  readonly stateWeights: readonly Complex[];
  readonly feedthrough: number;
}

/** Lists each real root and each conjugate pair as often as its multiplicity, the fastest first. */
function listUpperRoots(roots: readonly Root[]): Complex[] {
  const values = listRootValues(roots).filter(({ im }) => im >= 0);
  return sortBy(values, (value) => -getMagnitude(value));
}

function getScale(root: Complex): number {
  return getMagnitude(root) || 1;
}

/** For a real input, Im x/Im pole is the response of the pole and its conjugate. */
function createSection(pole: Complex): Section {
  const inputGain = getScale(pole);
  const outputWeight = pole.im === 0 ? ONE : createComplex(0, -inputGain / pole.im);
  return { pole, inputGain, outputWeight };
}

/** Returns the strictly proper `system` times (s − zero)/scale, whose output is (y′ − zero·y)/scale. */
function applyRealZero(system: StateSpace, zero: number, scale: number): StateSpace {
  const { sections, stateWeights } = system;
  const getInputWeight = (index: number): number =>
    index < sections.length ? (stateWeights[index].re * sections[index].inputGain) / scale : 0;
  return {
    sections,
    stateWeights: sections.map(({ pole, outputWeight }, index) =>
      addComplex(
        multiplyComplex(
          stateWeights[index],
          createComplex((pole.re - zero) / scale, pole.im / scale),
        ),
        scaleComplex(outputWeight, getInputWeight(index + 1)),
      ),
    ),
    feedthrough: getInputWeight(0),
  };
}

/** A conjugate pair is the factor (s − Re zero)² + (Im zero)². */
function applyZero(system: StateSpace, zero: Complex): StateSpace {
  const scale = getScale(zero);
  const product = applyRealZero(system, zero.re, scale);
  if (zero.im === 0) return product;
  const square = applyRealZero(product, zero.re, scale);
  const stateWeights = square.stateWeights.map((weight, index) =>
    addComplex(weight, scaleComplex(system.stateWeights[index], (zero.im / scale) ** 2)),
  );
  return { ...square, stateWeights };
}

/**
 * `rational` is proper, with real coefficients. The zeros differentiate the last sections, which are
 * the slowest, so that the terms of y do not cancel in a stiff system.
 */
export function createStateSpace(rational: RationalFunction): StateSpace {
  const gain = Math.sign(rational.gain.mantissa.re) * 2 ** getLowFrequencyLog2Gain(rational);
  const sections = listUpperRoots(listPoles(rational)).map(createSection);
  const allPoleSystem = {
    sections,
    stateWeights: sections.map(({ outputWeight }, index) =>
      index === sections.length - 1 ? scaleComplex(outputWeight, gain) : ZERO,
    ),
    feedthrough: sections.length === 0 ? gain : 0,
  };
  return listUpperRoots(listZeros(rational)).reduce(applyZero, allPoleSystem);
}

/** Returns y, and the summed magnitudes of its terms, which scale its roundoff. */
export function computeOutput(
  { stateWeights, feedthrough }: StateSpace,
  state: readonly Complex[],
  input: number,
): { value: number; termMagnitude: number } {
  let value = feedthrough * input;
  let termMagnitude = Math.abs(value);
  stateWeights.forEach(({ re, im }, index) => {
    const term = re * state[index].re - im * state[index].im;
    value += term;
    termMagnitude += Math.abs(term);
  });
  return { value, termMagnitude };
}
