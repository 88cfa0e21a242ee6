import minBy from 'lodash/minBy';

import {
  type Complex,
  type ComplexFunction,
  getMagnitude,
  isFiniteComplex,
  isNanComplex,
  scaleComplex,
  ZERO,
} from '../complex';
import { getRoundingError } from '../estimate';
import {
  FIT_TOLERANCE,
  fitLogarithmicTail,
  fitPowerTail,
  type Tail,
  type TailSample,
} from './tailFits';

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

/** An infinite limit value needs |f| to grow by this factor per trial; ln x does down to 10⁻⁴⁰. */
const MIN_SINGULAR_GROWTH = 1.01;

/** f has levelled off once it changes by less than this factor per trial. */
const MAX_LEVEL_GROWTH = 1 + 1e-6;

function isGrowing([, middle, inner]: readonly TailSample[]): boolean {
  return (
    getMagnitude(inner.area) / inner.width >
    (MIN_SINGULAR_GROWTH * getMagnitude(middle.area)) / middle.width
  );
}

/** Yields each `windowSize` successive samples on the way from the inside of the interval to `limit`. */
function* generateSampleWindows(
  f: ComplexFunction,
  limit: number,
  otherLimit: number,
  windowSize: number,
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
    if (samples.length >= windowSize) yield samples.slice(-windowSize);
  }
}

/**
 * Narrows the tail until it is negligible, or until rounding in f stops the fit from improving, as
 * it does for 1/√(1 - x²) at 1 and for (1 - cos x)/x² at 0.
 */
function findPowerTail(
  windows: Iterable<readonly TailSample[]>,
  limit: number,
  isUnbounded: boolean,
): Tail | null {
  let previous: Tail | null = null;
  let isPreviousReliable = false;
  let area = 0;
  let maxArea = 0;
  for (const samples of windows) {
    area = Math.max(...samples.map((sample) => getMagnitude(sample.area)));
    if (!Number.isFinite(area)) return maxArea > 0 ? previous : null;
    maxArea = Math.max(maxArea, area);

    const emptyTail = { width: samples[2].width, value: ZERO, error: area };
    const tail = area === 0 ? emptyTail : fitPowerTail(samples, limit);
    if (previous && isPreviousReliable && !(tail && tail.error < previous.error)) return previous;
    if (area < Number.EPSILON * maxArea && !isUnbounded) return tail ?? emptyTail;

    previous = tail;
    const hasGoodFit = tail !== null && tail.error < FIT_TOLERANCE * getMagnitude(tail.value);
    isPreviousReliable = hasGoodFit && (!isUnbounded || isGrowing(samples));
  }
  // Beside a simple pole the area is constant, and only rounding makes a fit seem to converge.
  return isPreviousReliable || area <= maxArea / 2 ? previous : null;
}

/** Returns a tail one ulp wide or, at 0, narrow enough for f to have levelled off within it. */
function findRegularTail(f: ComplexFunction, limit: number, otherLimit: number): Tail {
  const interval = Math.abs(otherLimit - limit);
  const sampleAt = (distance: number): Complex =>
    f(limit + Math.sign(otherLimit - limit) * distance);
  let width = Math.min(interval, Math.abs(limit)) * Number.EPSILON;
  if (limit === 0) {
    width = Math.min(interval, 1) * MIN_RELATIVE_WIDTH;
    const hasSteepRise = (distance: number): boolean =>
      getMagnitude(sampleAt(distance)) >
      MAX_LEVEL_GROWTH * getMagnitude(sampleAt(distance * WIDTH_RATIO));
    while (hasSteepRise(width)) width /= WIDTH_RATIO;
  }
  width = Math.max(width, Number.MIN_VALUE);
  const value = scaleComplex(sampleAt(width), width);
  return { width, value: isFiniteComplex(value) ? value : ZERO, error: 0 };
}

/** Returns the tail of the integral of `f` at `limit`, or null if it diverges there. */
export function computeTail(f: ComplexFunction, limit: number, otherLimit: number): Tail | null {
  const limitValue = f(limit);
  if (isFiniteComplex(limitValue)) return findRegularTail(f, limit, otherLimit);
  const isUnbounded = !isNanComplex(limitValue);
  const tail = findPowerTail(generateSampleWindows(f, limit, otherLimit, 3), limit, isUnbounded);
  if (!tail || !isUnbounded) return tail;

  // Where rounding stops the samples early, as for ln(1 - cos x), a power law is too coarse.
  const tails = [tail];
  for (const samples of generateSampleWindows(f, limit, otherLimit, 4)) {
    if (samples[3].width < tail.width || tail.error < getRoundingError(samples[0].area)) break;
    tails.push(fitLogarithmicTail(samples, limit) ?? tail);
  }
  return minBy(tails, 'error') ?? tail;
}
