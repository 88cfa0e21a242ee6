import maxBy from 'lodash/maxBy';

import type { TimeSample } from './timeCurve';
import { RADIANS_PER_TURN } from '../../math/angles';
import { type Complex, getMagnitude, isZeroComplex } from '../../math/complex';

/** The term Re(e^(pole·t) · Σ coefficients[k]·(t/timeUnit)^k) of a function of time. */
export interface Mode {
  /** In the closed upper half-plane: one mode stands for both members of a conjugate pair. */
  readonly pole: Complex;
  readonly coefficients: readonly Complex[];
  /** Seconds. Keeps the coefficients within the range of a double. */
  readonly timeUnit: number;
}

export interface ModalSample extends TimeSample {
  /** The summed magnitudes of the terms of `value`, which scale its roundoff. */
  readonly termMagnitude: number;
}

/** Relative to its terms. A smaller sum is roundoff, as at t = 0 without feedthrough. */
const ROUNDOFF_RATIO = 16 * Number.EPSILON;

/** Time constants over which a mode decays to 2%, or grows 55 times. */
const TIME_CONSTANT_COUNT = 4;

/** Cycles that show a steady oscillation, and the most that stay distinct in a growing one. */
const UNDAMPED_CYCLE_COUNT = 5;
const MAX_GROWING_CYCLE_COUNT = 20;

/** The innermost loop of a plot, so it allocates no complex numbers. */
export function sumModes(modes: readonly Mode[], time: number): ModalSample {
  const { abs, cos, exp, sin } = Math;
  let value = 0;
  let slope = 0;
  let termMagnitude = 0;
  for (let index = 0; index < modes.length; index++) {
    const { pole, coefficients, timeUnit } = modes[index];
    const decay = exp(pole.re * time);
    if (decay === 0) continue;

    const x = time / timeUnit;
    let { re, im } = coefficients[coefficients.length - 1];
    let magnitude = abs(re) + abs(im);
    let slopeRe = 0;
    let slopeIm = 0;
    for (let power = coefficients.length - 2; power >= 0; power--) {
      const coefficient = coefficients[power];
      slopeRe = slopeRe * x + re / timeUnit;
      slopeIm = slopeIm * x + im / timeUnit;
      re = re * x + coefficient.re;
      im = im * x + coefficient.im;
      magnitude = magnitude * x + abs(coefficient.re) + abs(coefficient.im);
    }
    slopeRe += pole.re * re - pole.im * im;
    slopeIm += pole.re * im + pole.im * re;

    const exponentialRe = pole.im === 0 ? decay : decay * cos(pole.im * time);
    const exponentialIm = pole.im === 0 ? 0 : decay * sin(pole.im * time);
    value += re * exponentialRe - im * exponentialIm;
    slope += slopeRe * exponentialRe - slopeIm * exponentialIm;
    termMagnitude += magnitude * decay;
  }
  if (abs(value) < ROUNDOFF_RATIO * termMagnitude) value = 0;
  return { time, value, slope, termMagnitude };
}

/** Bounds a derivative of the polynomial of `mode`, in magnitude, for all times up to `time`. */
export function boundPolynomial(mode: Mode, time: number, derivativeOrder = 0): number {
  const { coefficients, timeUnit } = mode;
  let bound = 0;
  for (let power = coefficients.length - 1; power >= derivativeOrder; power--) {
    let magnitude = getMagnitude(coefficients[power]);
    for (let order = 0; order < derivativeOrder; order++) magnitude *= (power - order) / timeUnit;
    bound = (bound * time) / timeUnit + magnitude;
  }
  return bound;
}

/** Returns a time after which `mode` stays below `tolerance`, or Infinity if there is none. */
export function findModeDecayTime(mode: Mode, tolerance: number): number {
  if (mode.pole.re >= 0) return Infinity;
  const timeConstant = -1 / mode.pole.re;
  const getDecayTime = (time: number): number =>
    timeConstant * Math.log(boundPolynomial(mode, time) / tolerance);
  // Every term tᵏ·e^(−t/timeConstant) decreases from here on.
  let time = (mode.coefficients.length - 1) * timeConstant;
  while (getDecayTime(time) > time) time = Math.max(getDecayTime(time), time + timeConstant);
  return time;
}

/** Returns the period in seconds, which is Infinity for a real `pole`. */
function getPeriod(pole: Complex): number {
  return RADIANS_PER_TURN / Math.abs(pole.im);
}

/** Returns the time that shows the fastest growing of `modes` or, without one, the slowest. */
export function estimateModalDuration(modes: readonly Mode[]): number {
  const dominantMode = maxBy(modes, ({ pole }) => pole.re);
  if (dominantMode && dominantMode.pole.re > 0) {
    // A growing mode with a small residue needs longer to exceed the others.
    const timeConstant = 1 / dominantMode.pole.re;
    const fraction = boundPolynomial(dominantMode, timeConstant) / sumModes(modes, 0).termMagnitude;
    const growthTime = timeConstant * Math.max(TIME_CONSTANT_COUNT, -Math.log(fraction || 1));
    return Math.min(growthTime, MAX_GROWING_CYCLE_COUNT * getPeriod(dominantMode.pole));
  }
  const durations = modes
    .filter(({ pole }) => !isZeroComplex(pole))
    .map(({ pole }) =>
      pole.re === 0 ? UNDAMPED_CYCLE_COUNT * getPeriod(pole) : -TIME_CONSTANT_COUNT / pole.re,
    );
  return Math.max(0, ...durations);
}
