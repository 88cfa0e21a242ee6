import sumBy from 'lodash/sumBy';

import type { Residual, ResidualFunction } from './locateZeros';
import {
  createExactValue,
  type DecimalValue,
  DOUBLE_ERROR_RATIO,
} from '../../math/decimal/decimalValue';
import type { Task } from '../../scheduling/task';

/** Significant digits. A zero that is located to more than these may be this shorter decimal. */
const SHORT_DECIMAL_PRECISION = 9;

/** The ratio of successive trial errors. */
const RADIUS_RATIO = 3;

/** Relative to x. A zero that is less certain than this has no digit. */
const MAX_RELATIVE_RADIUS = 0.05;

/** Over this ratio of distances the residual doubles at a zero, even of ∛x, but not at a jump. */
const CONTINUITY_RADIUS_RATIO = 16;

export function* isExactZero(f: ResidualFunction, x: number): Task<boolean> {
  const { value, error } = yield* f(x);
  return value === 0 && error === 0;
}

/** Returns the residuals at `radius` on each side of `x` that lies in their domain. */
function* sampleSides(f: ResidualFunction, x: number, radius: number): Task<Residual[]> {
  return [yield* f(x - radius), yield* f(x + radius)].filter(({ value }) => !Number.isNaN(value));
}

function sumMagnitudes(residuals: readonly Residual[]): number {
  return sumBy(residuals, ({ value }) => Math.abs(value));
}

/**
 * Returns `x` with its error if the residual tends to 0 there, and otherwise null. The error is the
 * distance at which the residual rises clear of its own error.
 */
export function* confirmZero(f: ResidualFunction, x: number): Task<DecimalValue | null> {
  const shortDecimal = Number(x.toPrecision(SHORT_DECIMAL_PRECISION));
  if (yield* isExactZero(f, shortDecimal)) return createExactValue(shortDecimal);

  const maxRadius = MAX_RELATIVE_RADIUS * Math.abs(x);
  for (let radius = DOUBLE_ERROR_RATIO * Math.abs(x); radius < maxRadius; radius *= RADIUS_RATIO) {
    const sides = yield* sampleSides(f, x, radius);
    if (!sides.every(({ value, error }) => Math.abs(value) > 2 * error)) continue;
    const farSides = yield* sampleSides(f, x, CONTINUITY_RADIUS_RATIO * radius);
    const isContinuous = sumMagnitudes(farSides) > 2 * sumMagnitudes(sides);
    return isContinuous ? { ...createExactValue(x), error: String(radius) } : null;
  }
  return null;
}
