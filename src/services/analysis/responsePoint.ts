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

export const DECIBELS_PER_NEPER = 20 / Math.LN10;

export function convertFromDecibels(magnitudeDb: number): number {
  return Math.exp(magnitudeDb / DECIBELS_PER_NEPER);
}

export function createBreak(omega: number, magnitudeDb = NaN): ResponsePoint {
  return { omega, magnitudeDb, phaseDeg: NaN };
}

export function isFinitePoint({ magnitudeDb, phaseDeg }: ResponsePoint): boolean {
  return Number.isFinite(magnitudeDb + phaseDeg);
}

/** Returns the phase, or NaN at a zero or a pole. */
export function getDefinedPhaseDeg({ magnitudeDb, phaseDeg }: ResponsePoint): number {
  return Number.isFinite(magnitudeDb) ? phaseDeg : NaN;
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
  const magnitude = convertFromDecibels(magnitudeDb);
  if (magnitude === 0 || magnitude === Infinity) return { re: magnitude, im: 0 };
  const phase = phaseDeg / DEGREES_PER_RADIAN;
  return { re: magnitude * Math.cos(phase), im: magnitude * Math.sin(phase) };
}
