import { type Complex, getArgument, scaleComplex, UNDEFINED, ZERO } from './complex';
import { addReals, isRoundoff } from './roundoff';

export type AngleUnit = 'rad' | 'deg';

export const RADIANS_PER_TURN = 2 * Math.PI;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/**
 * The largest multiple of π/2 that an angle snaps to. It covers sin(10⁶π). Far beyond it a few
 * ulps span enough of a turn to capture angles that are no multiple.
 */
const MAX_SNAPPED_QUARTER_TURNS = 2 ** 21;

export function convertToRadians(angle: number, unit: AngleUnit): number {
  return unit === 'rad' ? angle : angle * RADIANS_PER_DEGREE;
}

export function convertFromRadians(angle: Complex, unit: AngleUnit): Complex {
  return unit === 'rad' ? angle : scaleComplex(angle, DEGREES_PER_RADIAN);
}

/** Returns z·jⁿ exactly, where n is the integer `quarterTurns`. */
export function rotateByQuarterTurns(z: Complex, quarterTurns: number): Complex {
  switch (((quarterTurns % 4) + 4) % 4) {
    case 1:
      return { re: 0 - z.im, im: z.re };
    case 2:
      return { re: 0 - z.re, im: 0 - z.im };
    case 3:
      return { re: z.im, im: 0 - z.re };
    default:
      return z;
  }
}

/** Returns cos(angle) + j·sin(angle), exact within a few ulps of a multiple of a quarter turn. */
export function getUnitPhasor(angle: number, unit: AngleUnit): Complex {
  if (unit === 'deg') return getUnitPhasorOfDegrees(angle);
  const re = Math.cos(angle);
  const im = Math.sin(angle);
  // Near an axis, sin·cos is the distance to it.
  const isOnAxis =
    isRoundoff(re * im, angle) && Math.abs(angle) <= MAX_SNAPPED_QUARTER_TURNS * (Math.PI / 2);
  return isOnAxis ? { re: Math.round(re), im: Math.round(im) } : { re, im };
}

/** Reduces the angle to ±45° before converting it, since the reduction is exact in degrees. */
function getUnitPhasorOfDegrees(degrees: number): Complex {
  const angle = Math.abs(degrees) > 90 * MAX_SNAPPED_QUARTER_TURNS ? degrees % 360 : degrees;
  const quarterTurns = Math.round(angle / 90);
  const remainder = addReals(angle, -90 * quarterTurns) * RADIANS_PER_DEGREE;
  return rotateByQuarterTurns({ re: Math.cos(remainder), im: Math.sin(remainder) }, quarterTurns);
}

/** Returns the same direction as an angle within half a turn of 0. */
export function reduceAngle(angle: number, unit: AngleUnit): number {
  if (Math.abs(convertToRadians(angle, unit)) <= Math.PI) return angle;
  return getArgument(getUnitPhasor(angle, unit)) / convertToRadians(1, unit);
}

export function createFromPolar(magnitude: number, angle: number, unit: AngleUnit): Complex {
  if (magnitude > 0) return scaleComplex(getUnitPhasor(angle, unit), magnitude);
  return magnitude === 0 ? ZERO : UNDEFINED;
}
