import {
  type Complex,
  type ComplexFunction,
  divideComplex,
  getDistance,
  getMagnitude,
  isFiniteComplex,
  isNanComplex,
  scaleComplex,
  UNDEFINED,
  ZERO,
} from './complex';
import type { Estimate } from './estimate';
import { computeLn } from './exponentials';

/** The integral over the `width` next to a limit, where f cannot be sampled accurately. */
export interface Tail extends Estimate {
  readonly width: number;
}

/** The narrowest tail as a fraction of min(interval, 1), well below any physical scale. */
const MIN_RELATIVE_WIDTH = 1e-40;

/**
 * The widest tails as fractions of min(interval, 1). They differ so that the samples are never
 * symmetric, which would let two opposite poles cancel.
 */
const MAX_RELATIVE_WIDTHS = { lower: 4e-3, upper: 3e-3 };

/** The narrowest tail at a singular limit, relative to the limit: 64 ulps, outside its residue. */
const MIN_SINGULAR_WIDTH = 64 * Number.EPSILON;

/** The ratio of successive trial widths. */
const WIDTH_RATIO = 4;

/** A power law describes f once two successive fits agree to this relative error. */
const FIT_TOLERANCE = 1e-4;

/** An infinite limit value needs |f| to grow by this factor per trial; ln x does down to 10⁻⁴⁰. */
const MIN_SINGULAR_GROWTH = 1.01;

interface TailSample {
  readonly width: number;
  /** width·f(limit ± width). */
  readonly area: Complex;
}

/**
 * Fits area = c·width^q to two samples and returns q. The integral up to a width is then area/q,
 * and diverges unless Re q > 0.
 */
function fitExponent(outer: TailSample, inner: TailSample): Complex {
  const logRatio = computeLn(divideComplex(outer.area, inner.area));
  const exponent = scaleComplex(logRatio, 1 / Math.log(outer.width / inner.width));
  return exponent.re > FIT_TOLERANCE && isFiniteComplex(exponent) ? exponent : UNDEFINED;
}

/** Extrapolates three samples, outermost first, or returns null if no power law fits them. */
function extrapolateTail([outer, middle, inner]: readonly TailSample[]): Tail | null {
  const value = divideComplex(inner.area, fitExponent(middle, inner));
  const error = getDistance(value, divideComplex(inner.area, fitExponent(outer, middle)));
  return error < FIT_TOLERANCE * getMagnitude(value) ? { width: inner.width, value, error } : null;
}

function isGrowing([, middle, inner]: readonly TailSample[]): boolean {
  return (
    getMagnitude(inner.area) / inner.width >
    (MIN_SINGULAR_GROWTH * getMagnitude(middle.area)) / middle.width
  );
}

/** Yields every three successive samples on the way from the inside of the interval to `limit`. */
function* generateSampleWindows(
  f: ComplexFunction,
  limit: number,
  otherLimit: number,
): Generator<readonly TailSample[], void, void> {
  const direction = Math.sign(otherLimit - limit);
  const scale = Math.min(Math.abs(otherLimit - limit), Math.max(Math.abs(limit), 1));
  const maxWidth = scale * MAX_RELATIVE_WIDTHS[direction > 0 ? 'lower' : 'upper'];
  const minWidth = Math.max(scale * MIN_RELATIVE_WIDTH, Math.abs(limit) * MIN_SINGULAR_WIDTH);
  const samples: TailSample[] = [];
  for (let nominalWidth = maxWidth; nominalWidth > minWidth; nominalWidth /= WIDTH_RATIO) {
    const x = limit + direction * nominalWidth;
    const width = Math.abs(x - limit);
    samples.push({ width, area: scaleComplex(f(x), width) });
    if (samples.length >= 3) yield samples.slice(-3);
  }
}

/**
 * Narrows the tail until it is negligible, or until rounding in f stops the fit from improving, as
 * it does for 1/√(1 - x²) at 1 and for (1 - cos x)/x² at 0.
 */
function findSingularTail(
  windows: Iterable<readonly TailSample[]>,
  isUnbounded: boolean,
): Tail | null {
  let best: Tail | null = null;
  let zeroTail: Tail | null = null;
  let maxArea = 0;
  for (const samples of windows) {
    const tail = isUnbounded && !isGrowing(samples) ? null : extrapolateTail(samples);
    if (best && !(tail && tail.error < best.error)) return best;
    best = tail;

    const area = Math.max(...samples.map((sample) => getMagnitude(sample.area)));
    if (!Number.isFinite(area)) return null;
    maxArea = Math.max(maxArea, area);
    zeroTail = { width: samples[2].width, value: ZERO, error: area };
    if (area < Number.EPSILON * maxArea && !isUnbounded) return best ?? zeroTail;
  }
  return maxArea === 0 ? zeroTail : best;
}

/** Returns the tail of the integral of `f` at `limit`, or null if it diverges there. */
export function computeTail(f: ComplexFunction, limit: number, otherLimit: number): Tail | null {
  const limitValue = f(limit);
  if (!isFiniteComplex(limitValue)) {
    return findSingularTail(generateSampleWindows(f, limit, otherLimit), !isNanComplex(limitValue));
  }
  const interval = Math.abs(otherLimit - limit);
  const width = Math.max(
    Math.min(interval, 1) * MIN_RELATIVE_WIDTH,
    Math.min(interval, Math.abs(limit)) * Number.EPSILON,
    Number.MIN_VALUE,
  );
  return { width, value: scaleComplex(limitValue, width), error: 0 };
}
