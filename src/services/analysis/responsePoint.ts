import sortedIndexBy from 'lodash/sortedIndexBy';

import { DEGREES_PER_RADIAN } from '../math/angles';
import type { Complex } from '../math/complex';

/** H at one frequency. The magnitude is −∞ at a zero, +∞ at a pole and NaN at any other break. */
export interface ResponsePoint {
  /** rad/s. */
  readonly omega: number;
  readonly magnitudeDb: number;
  /** Continuous from the low-frequency asymptote. */
  readonly phaseDeg: number;
}

/** Parallel arrays, ascending in ω. A NaN breaks the line. */
export interface FrequencySamples {
  readonly omegas: number[];
  readonly re: number[];
  readonly im: number[];
  readonly magnitudesDb: number[];
  readonly phasesDeg: number[];
}

export const DECIBELS_PER_NEPER = 20 / Math.LN10;

export function createBreak(omega: number): ResponsePoint {
  return { omega, magnitudeDb: NaN, phaseDeg: NaN };
}

export function isFinitePoint({ magnitudeDb, phaseDeg }: ResponsePoint): boolean {
  return Number.isFinite(magnitudeDb + phaseDeg);
}

/** Merges a few `additions` into `points`, which stay strictly ascending in ω. */
export function insertPoints(
  points: readonly ResponsePoint[],
  additions: readonly ResponsePoint[],
): ResponsePoint[] {
  const merged = points.slice();
  for (const point of additions) {
    const index = sortedIndexBy(merged, point, ({ omega }) => omega);
    if (merged[index]?.omega !== point.omega) merged.splice(index, 0, point);
  }
  return merged;
}

export function getPointValue({ magnitudeDb, phaseDeg }: ResponsePoint): Complex {
  const magnitude = Math.exp(magnitudeDb / DECIBELS_PER_NEPER);
  if (magnitude === 0 || magnitude === Infinity) return { re: magnitude, im: 0 };
  const phase = phaseDeg / DEGREES_PER_RADIAN;
  return { re: magnitude * Math.cos(phase), im: magnitude * Math.sin(phase) };
}

/** A zero of H breaks the Bode traces but not the Nyquist curve, and an overflow the reverse. */
export function collectSamples(points: readonly ResponsePoint[]): FrequencySamples {
  const [omegas, re, im, magnitudesDb, phasesDeg] = Array.from({ length: 5 }, () =>
    new Array<number>(points.length).fill(NaN),
  );
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const value = getPointValue(point);
    omegas[index] = point.omega;
    if (value.re !== Infinity) {
      re[index] = value.re;
      im[index] = value.im;
    }
    if (isFinitePoint(point)) {
      magnitudesDb[index] = point.magnitudeDb;
      phasesDeg[index] = point.phaseDeg;
    }
  }
  return { omegas, re, im, magnitudesDb, phasesDeg };
}
