import { boundPolynomial, type Mode, type TimeSample } from './modes';
import type { TimeInterval } from './timeCurve';
import {
  addComplex,
  type Complex,
  getMagnitude,
  multiplyComplex,
  scaleComplex,
  ZERO,
} from '../../math/complex';

export interface ValueBounds {
  readonly min: number;
  readonly max: number;
}

/** Modes that stay within a radian of e^(j·carrier·t) over an interval. */
export interface Band {
  /** rad/s. */
  readonly carrier: number;
  readonly modes: Mode[];
}

/** The first band holds the modes that turn by at most a radian over `duration`. */
export function listBands(modes: readonly Mode[], duration: number): Band[] {
  const bands: Band[] = [{ carrier: 0, modes: [] }];
  for (const mode of modes) {
    const band = bands.find(({ carrier }) => Math.abs(mode.pole.im - carrier) * duration <= 1);
    if (band) band.modes.push(mode);
    else bands.push({ carrier: mode.pole.im, modes: [mode] });
  }
  return bands;
}

/** Returns the complex sum of `modes`, whose real part is the value and whose modulus the envelope. */
function evaluatePhasor(modes: readonly Mode[], time: number): Complex {
  let sum = ZERO;
  for (const { pole, coefficients, timeUnit } of modes) {
    const decay = Math.exp(pole.re * time);
    if (decay === 0) continue;
    const polynomial = coefficients.reduceRight((value, coefficient) =>
      addComplex(scaleComplex(value, time / timeUnit), coefficient),
    );
    const exponential = {
      re: decay * Math.cos(pole.im * time),
      im: decay * Math.sin(pole.im * time),
    };
    sum = addComplex(sum, multiplyComplex(polynomial, exponential));
  }
  return sum;
}

/** Returns the values that `sample` would have with all of `bands` at a trough, or at a crest. */
export function getEnvelope({ time, value }: TimeSample, bands: readonly Band[]): ValueBounds {
  let center = value;
  let amplitude = 0;
  for (const { modes } of bands) {
    const phasor = evaluatePhasor(modes, time);
    center -= phasor.re;
    amplitude += getMagnitude(phasor);
  }
  return { min: center - amplitude, max: center + amplitude };
}

/** Bounds the distance of f = mode·e^(−j·carrier·t) from its chord by max|f″|·duration²/8. */
export function boundChordError(mode: Mode, carrier: number, { start, end }: TimeInterval): number {
  const decay = Math.exp(mode.pole.re * start.time);
  if (decay === 0) return 0;
  const rate = Math.hypot(mode.pole.re, mode.pole.im - carrier);
  const curvature =
    rate * rate * boundPolynomial(mode, end.time) +
    2 * rate * boundPolynomial(mode, end.time, 1) +
    boundPolynomial(mode, end.time, 2);
  return (decay * curvature * (end.time - start.time) ** 2) / 8;
}

/**
 * Encloses the values of a stable response over an interval of any number of cycles. Slow modes
 * count with their sign and each faster band with its envelope, so the bounds follow a beat.
 */
export function boundValues(interval: TimeInterval): ValueBounds {
  const { start, end } = interval;
  const bands = listBands(end.modes, end.time - start.time);
  let chordError = 0;
  for (const { carrier, modes } of bands) {
    for (const mode of modes) chordError += boundChordError(mode, carrier, interval);
  }

  const fastBands = bands.slice(1);
  const startEnvelope = getEnvelope(start, fastBands);
  const endEnvelope = getEnvelope(end, fastBands);
  const min = Math.min(startEnvelope.min, endEnvelope.min) - chordError;
  const max = Math.max(startEnvelope.max, endEnvelope.max) + chordError;
  return Number.isNaN(max) ? { min: -Infinity, max: Infinity } : { min, max };
}
