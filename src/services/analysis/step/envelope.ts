import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { boundPolynomial, type Mode } from './modes';
import type { TimeInterval, TimeSample } from './timeCurve';
import { RADIANS_PER_TURN } from '../../math/angles';
import { type Complex, getMagnitude } from '../../math/complex';
import type { Interval } from '../../math/interval';

/** Modes that differ from `carrier`, in rad/s, by less than one cycle over an interval. */
interface Band {
  readonly carrier: number;
  readonly modes: Mode[];
}

/** The complex sum of a band at one time. */
interface Phasor extends Complex {
  readonly carrier: number;
}

/** Two sinusoids in a ratio of larger whole numbers come within about 3% of their summed amplitudes. */
const MAX_HARMONIC_NUMERATOR = 8;
const HARMONIC_DENOMINATORS = [1, 2, 3, 4];

/** Radians of the strongest harmonic. A prime count over 12 cycles samples any such period evenly. */
const PERIOD_ANGLES = range(97).map((index) => (12 * RADIANS_PER_TURN * index) / 97);

function sumBand({ carrier, modes }: Band, time: number): Phasor {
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
  return { re, im, carrier };
}

/** Returns whether two carriers keep a ratio of small whole numbers to one radian over `duration`. */
function isHarmonic(carrier: number, reference: number, duration: number): boolean {
  return HARMONIC_DENOMINATORS.some((denominator) => {
    const numerator = Math.round((denominator * carrier) / reference);
    const slip = Math.abs(denominator * carrier - numerator * reference) * duration;
    return numerator <= MAX_HARMONIC_NUMERATOR && slip < 1;
  });
}

/** Each group starts with its strongest member. */
function groupHarmonics(phasors: Phasor[], duration: number): Phasor[][] {
  const groups: Phasor[][] = [];
  for (const phasor of phasors.sort((left, right) => getMagnitude(right) - getMagnitude(left))) {
    const group = groups.find(([{ carrier }]) => isHarmonic(phasor.carrier, carrier, duration));
    if (group) group.push(phasor);
    else groups.push([phasor]);
  }
  return groups;
}

/** Returns the range of the sum of `harmonics` over its period. */
function measureWaveform(harmonics: readonly Phasor[]): Interval {
  const amplitude = getMagnitude(harmonics[0]);
  if (harmonics.length === 1) return { min: -amplitude, max: amplitude };
  const values = PERIOD_ANGLES.map((angle) => {
    const time = angle / harmonics[0].carrier;
    return sumBy(
      harmonics,
      ({ re, im, carrier }) => re * Math.cos(carrier * time) - im * Math.sin(carrier * time),
    );
  });
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Returns the values that a sample has with all `bands` at their minimum, and at their maximum. */
function boundSample({ time, value }: TimeSample, bands: readonly Band[]): Interval {
  let center = value;
  let amplitude = 0;
  for (let index = 0; index < bands.length; index++) {
    const { re, im } = sumBand(bands[index], time);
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
 * Returns the bands that complete a cycle over `interval`, and how far the envelope of all `modes` may
 * lie from its chord.
 */
function groupBands(
  modes: readonly Mode[],
  interval: TimeInterval,
): { bands: Band[]; chordError: number } {
  const bandwidth = RADIANS_PER_TURN / (interval.end.time - interval.start.time);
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
  return { bands: bands.slice(1), chordError };
}

/**
 * Encloses the sum of `modes` over an interval of any number of cycles. The modes that complete no
 * cycle count with their value, and each band of the others with the modulus of its complex sum.
 */
export function boundModes(modes: readonly Mode[], interval: TimeInterval): Interval {
  const { bands, chordError } = groupBands(modes, interval);
  const start = boundSample(interval.start, bands);
  const end = boundSample(interval.end, bands);
  const min = Math.min(start.min, end.min) - chordError;
  const max = Math.max(start.max, end.max) + chordError;
  return Number.isNaN(max) ? { min: -Infinity, max: Infinity } : { min, max };
}

/** Implements `TimeCurve.findEnvelope` for the sum of `modes`. */
export function findModalEnvelope(
  modes: readonly Mode[],
  interval: TimeInterval,
  tolerance: number,
): Interval | null {
  const { bands, chordError } = groupBands(modes, interval);
  if (!(chordError <= tolerance)) return null;
  if (bands.length < 2) return boundSample(interval.end, bands);

  const { time, value } = interval.end;
  const phasors = bands.map((band) => sumBand(band, time));
  const center = value - sumBy(phasors, 're');
  const waveforms = groupHarmonics(phasors, time - interval.start.time).map(measureWaveform);
  return { min: center + sumBy(waveforms, 'min'), max: center + sumBy(waveforms, 'max') };
}
