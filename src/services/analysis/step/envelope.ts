import { boundPolynomial, type Mode } from './modes';
import type { TimeInterval, TimeSample } from './timeCurve';
import { RADIANS_PER_TURN } from '../../math/angles';
import type { Interval } from '../../math/interval';

/** The curve stays within `chordError` of the region between the ranges `start` and `end`. */
interface Envelope {
  readonly start: Interval;
  readonly end: Interval;
  readonly chordError: number;
}

/** Modes that differ from `carrier`, in rad/s, by less than one cycle over an interval. */
interface Band {
  readonly carrier: number;
  readonly modes: Mode[];
}

/** Returns the values that `sample` has with all of `bands` at their minimum, and at their maximum. */
function getRange({ time, value }: TimeSample, bands: readonly Band[]): Interval {
  let center = value;
  let amplitude = 0;
  for (let bandIndex = 0; bandIndex < bands.length; bandIndex++) {
    const { modes } = bands[bandIndex];
    let re = 0;
    let im = 0;
    for (let index = 0; index < modes.length; index++) {
      const { pole, coefficients, timeUnit } = modes[index];
      const cosine = Math.cos(pole.im * time);
      const sine = Math.sin(pole.im * time);
      let weight = Math.exp(pole.re * time);
      for (let power = 0; power < coefficients.length; power++) {
        const coefficient = coefficients[power];
        re += weight * (coefficient.re * cosine - coefficient.im * sine);
        im += weight * (coefficient.re * sine + coefficient.im * cosine);
        weight *= time / timeUnit;
      }
    }
    center -= re;
    amplitude += Math.hypot(re, im);
  }
  return { min: center - amplitude, max: center + amplitude };
}

/** Bounds the distance of f = mode·e^(−j·carrier·t) from its chord by max|f″|·duration²/8. */
function boundChordError(mode: Mode, carrier: number, { start, end }: TimeInterval): number {
  const { re, im } = mode.pole;
  const growth = Math.exp(re * (re > 0 ? end.time : start.time));
  if (growth === 0) return 0;
  const rate = Math.hypot(re, im - carrier);
  const curvature =
    rate * rate * boundPolynomial(mode, end.time) +
    2 * rate * boundPolynomial(mode, end.time, 1) +
    boundPolynomial(mode, end.time, 2);
  return (growth * curvature * (end.time - start.time) ** 2) / 8;
}

/**
 * Encloses the sum of `modes` over an interval of any number of cycles. The modes that complete no
 * cycle count with their value, and each band of the others with the modulus of its complex sum.
 */
export function computeEnvelope(modes: readonly Mode[], interval: TimeInterval): Envelope {
  const { start, end } = interval;
  const bandwidth = RADIANS_PER_TURN / (end.time - start.time);
  const bands: Band[] = [{ carrier: 0, modes: [] }];
  let chordError = 0;
  for (let index = 0; index < modes.length; index++) {
    const mode = modes[index];
    const omega = mode.pole.im;
    const band = bands.find(({ carrier }) => Math.abs(omega - carrier) < bandwidth);
    if (band) band.modes.push(mode);
    else bands.push({ carrier: omega, modes: [mode] });
    chordError += boundChordError(mode, band?.carrier ?? omega, interval);
  }
  const cyclingBands = bands.slice(1);
  return { start: getRange(start, cyclingBands), end: getRange(end, cyclingBands), chordError };
}
