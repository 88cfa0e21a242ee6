/** Models of an integrand beside a singular limit, fitted to samples and integrated exactly. */
import {
  addComplex,
  type Complex,
  divideComplex,
  getDistance,
  getMagnitude,
  isFiniteComplex,
  multiplyComplex,
  ONE,
  scaleComplex,
  subtractComplex,
  UNDEFINED,
} from '../complex';
import { type Estimate, getRoundingError } from '../estimate';
import { computeExp, computeLn } from '../exponentials';
import { computeSqrt } from '../powers';

/** The integral over the `width` next to a limit, where f cannot be sampled accurately. */
export interface Tail extends Estimate {
  readonly width: number;
}

export interface TailSample {
  readonly width: number;
  /** width·f(limit ± width). */
  readonly area: Complex;
}

/** A power law describes f once two successive fits agree to this relative error. */
export const FIT_TOLERANCE = 1e-4;

/** Relative to the limit: the rounding of x beside the tail, of which averaging leaves about 5%. */
const SAMPLE_ROUNDING = 0.05 * Number.EPSILON;

/** Returns q for an area that falls as width^q, or UNDEFINED if Re q <= 0, which diverges. */
function findExponent(areaRatio: Complex, widthRatio: number): Complex {
  const exponent = scaleComplex(computeLn(areaRatio), 1 / Math.log(widthRatio));
  return exponent.re > FIT_TOLERANCE && isFiniteComplex(exponent) ? exponent : UNDEFINED;
}

/** Fits area = c·width^q. The integral up to the inner sample is then area/q. */
function integratePowerLaw([outer, inner]: readonly TailSample[]): Complex {
  const areaRatio = divideComplex(outer.area, inner.area);
  return divideComplex(inner.area, findExponent(areaRatio, outer.width / inner.width));
}

/**
 * Fits area = width^q·(a + b·ln width) to three samples with the width ratio R. The area n samples
 * inside the middle one is then middle.area·(1 + n·d)/R^(n·q). Returns the integral up to
 * n = `offset`.
 */
function integrateLogarithmicLaw(
  [outer, middle, inner]: readonly TailSample[],
  offset: number,
): Complex {
  const outerRatio = divideComplex(outer.area, middle.area);
  const innerRatio = divideComplex(inner.area, middle.area);
  const squaredDrift = subtractComplex(ONE, multiplyComplex(outerRatio, innerRatio));
  if (squaredDrift.re <= 0) return UNDEFINED;

  const drift = computeSqrt(squaredDrift);
  const widthRatio = outer.width / middle.width;
  const exponent = findExponent(divideComplex(outerRatio, subtractComplex(ONE, drift)), widthRatio);
  const decayRate = scaleComplex(exponent, Math.log(widthRatio));
  const powerPart = multiplyComplex(middle.area, computeExp(scaleComplex(decayRate, -offset)));
  const logarithmicPart = addComplex(
    addComplex(ONE, scaleComplex(drift, offset)),
    divideComplex(drift, decayRate),
  );
  return divideComplex(multiplyComplex(powerPart, logarithmicPart), exponent);
}

/** Returns null if the two fits of a tail, `value` and `checkValue`, diverge. */
function createTail(
  { width, area }: TailSample,
  value: Complex,
  checkValue: Complex,
  limit: number,
): Tail | null {
  const sampleError = (getMagnitude(area) * SAMPLE_ROUNDING * Math.abs(limit)) / width;
  const error = getDistance(value, checkValue) + sampleError + getRoundingError(value);
  return Number.isNaN(error) ? null : { width, value, error };
}

/** Extrapolates three samples, outermost first, or returns null if they diverge. */
export function fitPowerTail(samples: readonly TailSample[], limit: number): Tail | null {
  const [, middle, inner] = samples;
  const checkValue = multiplyComplex(
    integratePowerLaw(samples),
    divideComplex(inner.area, middle.area),
  );
  return createTail(inner, integratePowerLaw([middle, inner]), checkValue, limit);
}

/** Extrapolates four samples, outermost first, or returns null if they show no logarithm. */
export function fitLogarithmicTail(samples: readonly TailSample[], limit: number): Tail | null {
  const value = integrateLogarithmicLaw(samples.slice(1), 1);
  return createTail(samples[3], value, integrateLogarithmicLaw(samples, 2), limit);
}
