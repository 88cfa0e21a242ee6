import { type Complex, getArgument, scaleComplex, UNDEFINED, ZERO } from './complex';
import { isRoundoff } from './roundoff';

export const RADIANS_PER_TURN = 2 * Math.PI;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/**
 * The largest multiple of π/2 that an angle snaps to. It covers sin(10⁶π). Far beyond it a few
 * ulps span enough of a turn to capture angles that are no multiple.
 */
const MAX_SNAPPED_QUARTER_TURNS = 2 ** 21;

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
export function getUnitPhasor(angle: number): Complex {
  const re = Math.cos(angle);
  const im = Math.sin(angle);
  // Near an axis, sin·cos is the distance to it.
  const isOnAxis =
    isRoundoff(re * im, angle) && Math.abs(angle) <= MAX_SNAPPED_QUARTER_TURNS * (Math.PI / 2);
  return isOnAxis ? { re: Math.round(re), im: Math.round(im) } : { re, im };
}

/** Returns the same direction as an angle within half a turn of 0. */
export function reduceAngle(angle: number): number {
  if (Math.abs(angle) <= Math.PI) return angle;
  return getArgument(getUnitPhasor(angle));
}

export function createFromPolar(magnitude: number, angle: number): Complex {
  if (magnitude > 0) return scaleComplex(getUnitPhasor(angle), magnitude);
  return magnitude === 0 ? ZERO : UNDEFINED;
}
