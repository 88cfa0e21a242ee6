import sumBy from 'lodash/sumBy';

import { getMagnitude, isZeroComplex, ZERO } from '../../math/complex';
import { getLog2Magnitude } from '../../math/scaledComplex';
import { sortDistinct } from '../../math/sortDistinct';
import { isNonZero, isRational } from '../factorization/factorization';
import type { FrequencyRange } from '../featureFrequencies';
import type { FrequencyResponse } from '../frequencyResponse';
import { getOrderAt, hasRealCoefficients, type LinearFactor } from '../rational/rationalFunction';

/** A polyline against log ω. A frequency occurs twice at a vertical step. */
interface Vertices {
  readonly omegas: readonly number[];
  readonly values: readonly number[];
}

export interface Asymptotes {
  /** dB. */
  readonly magnitude: Vertices;
  /** Degrees, on the branch of the phase of H. */
  readonly phase: Vertices;
}

/** The phase of one root, which changes by `changeDeg` linearly in log ω from `start` to `end`. */
interface PhaseRamp {
  readonly start: number;
  readonly end: number;
  readonly changeDeg: number;
}

const DECIBELS_PER_OCTAVE = 20 * Math.log10(2);

/** The ramp spans ζ decades on each side of the corner, which is one decade for a real root. */
function createPhaseRamp({ root, order }: LinearFactor): PhaseRamp {
  const corner = getMagnitude(root);
  const ratio = 10 ** (Math.abs(root.re) / corner);
  return {
    start: corner / ratio,
    end: corner * ratio,
    changeDeg: (root.re > 0 ? -90 : 90) * order,
  };
}

function getRampPhaseDeg({ start, end, changeDeg }: PhaseRamp, omega: number): number {
  if (omega <= start) return 0;
  return omega >= end ? changeDeg : (changeDeg * Math.log(omega / start)) / Math.log(end / start);
}

function listVertexFrequencies(omegas: readonly number[], range: FrequencyRange): number[] {
  const { omegaMin, omegaMax } = range;
  const innerOmegas = omegas.filter((omega) => omega > omegaMin && omega < omegaMax);
  return sortDistinct([omegaMin, ...innerOmegas, omegaMax]);
}

function computeMagnitudeAsymptote(response: FrequencyResponse, range: FrequencyRange): Vertices {
  const { gain, factors } = response.factorization.rational;
  const corners = factors.map(({ root, order }) => ({ corner: getMagnitude(root), order }));
  const omegas = listVertexFrequencies(
    corners.map(({ corner }) => corner),
    range,
  );
  const getMagnitudeDb = (omega: number): number =>
    DECIBELS_PER_OCTAVE * getLog2Magnitude(gain) +
    sumBy(corners, ({ corner, order }) => 20 * order * Math.log10(Math.max(omega, corner)));
  return { omegas, values: omegas.map(getMagnitudeDb) };
}

function computePhaseAsymptote(response: FrequencyResponse, range: FrequencyRange): Vertices {
  const { rational } = response.factorization;
  const originPhaseDeg = 90 * getOrderAt(rational, ZERO);
  const { phaseDeg } = response.evaluatePoint(response.featureRange.omegaMin);
  const startDeg = originPhaseDeg + 180 * Math.round((phaseDeg - originPhaseDeg) / 180);
  const ramps = rational.factors.filter(({ root }) => !isZeroComplex(root)).map(createPhaseRamp);

  const omegas: number[] = [];
  const values: number[] = [];
  for (const omega of listVertexFrequencies(
    ramps.flatMap(({ start, end }) => [start, end]),
    range,
  )) {
    const valueDeg = startDeg + sumBy(ramps, (ramp) => getRampPhaseDeg(ramp, omega));
    const steps = ramps.filter(({ start, end }) => start === omega && end === omega);
    omegas.push(omega);
    values.push(valueDeg);
    if (steps.length > 0) {
      omegas.push(omega);
      values.push(valueDeg + sumBy(steps, 'changeDeg'));
    }
  }
  return { omegas, values };
}

/** Returns the straight-line approximation of H, or null unless H is rational with real coefficients. */
export function computeAsymptotes(
  response: FrequencyResponse,
  range: FrequencyRange,
): Asymptotes | null {
  const { factorization } = response;
  if (!isRational(factorization) || !isNonZero(factorization)) return null;
  if (!hasRealCoefficients(factorization.rational)) return null;
  return {
    magnitude: computeMagnitudeAsymptote(response, range),
    phase: computePhaseAsymptote(response, range),
  };
}
