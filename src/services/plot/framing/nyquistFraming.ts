import type { NyquistSamples } from '../../analysis/sampleNyquistCurve';
import type { Point } from '../../drawing/shapes';
import { getSpan, padInterval, widenInterval } from '../../math/interval';
import { findExtent } from '../extent';
import type { Bounds } from '../plotView';

/** The upper corners of the region around −1 and the origin. */
const CRITICAL_REGION: readonly Point[] = [
  { x: -2, y: 1.5 },
  { x: 1, y: 1.5 },
];
const UNIT_CIRCLE: readonly Point[] = [
  { x: -1, y: 1 },
  { x: 1, y: 1 },
];
const CRITICAL_POINT: Point = { x: -1, y: 0 };

/** In dB per decade. A curve whose magnitude still grows this fast at an end is unbounded. */
const MIN_DIVERGENT_SLOPE = 1;

/** In dB above its smallest magnitude. This much of an unbounded curve is shown. */
const NEAR_PART_DB = 6;

/** In dB. Fit frames a larger curve by its crossovers, which would vanish beside all of it. */
const MAX_WHOLE_CURVE_DB = 46;

/** A fraction of the span, left around the crossovers by Fit. */
const CROSSOVER_PADDING = 0.15;

/** Tests whether the largest magnitude lies beside a break, or at an end towards which it rises. */
export function isUnbounded({ omegas, magnitudesDb }: NyquistSamples): boolean {
  const peakIndex = magnitudesDb.indexOf(findExtent(magnitudesDb)?.max ?? NaN);
  const finiteNeighbors = [peakIndex - 1, peakIndex + 1].filter((index) =>
    Number.isFinite(magnitudesDb[index]),
  );
  if (finiteNeighbors.length !== 1) return false;
  const [neighborIndex] = finiteNeighbors;
  const decadeCount = Math.abs(Math.log10(omegas[peakIndex] / omegas[neighborIndex]));
  return magnitudesDb[peakIndex] - magnitudesDb[neighborIndex] > MIN_DIVERGENT_SLOPE * decadeCount;
}

/** Lists all of a bounded curve, or the part of an unbounded one that is nearest to the origin. */
function listFramedPoints(samples: NyquistSamples): Point[] {
  const { re, im, magnitudesDb } = samples;
  const minDb = findExtent(magnitudesDb)?.min ?? 0;
  const maxDb = isUnbounded(samples) ? minDb + NEAR_PART_DB : Infinity;
  return re.flatMap((x, index) => (magnitudesDb[index] < maxDb ? [{ x, y: im[index] }] : []));
}

/** Returns bounds, symmetric about the real axis, around the origin and `points`. */
function enclosePoints(points: readonly Point[], padding = 0): Bounds {
  const xExtent = findExtent([0, ...points.map(({ x }) => x)]) ?? { min: 0, max: 0 };
  const height = findExtent(points.map(({ y }) => Math.abs(y)))?.max ?? 0;
  // Points on one axis alone would leave the scale to the other's rule for a flat trace.
  const yMax = Math.max(height, getSpan(xExtent) / 4);
  return {
    xExtent: padInterval(widenInterval(xExtent, height), padding),
    yExtents: [padInterval({ min: -yMax, max: yMax }, padding)],
  };
}

/** Frames the curve together with −1. */
export function findNyquistBounds(samples: NyquistSamples): Bounds {
  const surroundings = isUnbounded(samples) ? CRITICAL_REGION : UNIT_CIRCLE;
  return enclosePoints([...surroundings, ...listFramedPoints(samples)]);
}

/** Frames the curve alone or, where it has `crossovers`, with them and −1. */
export function findNyquistFitBounds(
  samples: NyquistSamples,
  crossovers: readonly Point[],
): Bounds {
  const isBounded = !isUnbounded(samples);
  if (crossovers.length === 0) {
    return isBounded ? enclosePoints(listFramedPoints(samples)) : findNyquistBounds(samples);
  }
  const marginPoints = [CRITICAL_POINT, ...crossovers];
  const isWhole = isBounded && !samples.magnitudesDb.some((value) => value > MAX_WHOLE_CURVE_DB);
  return isWhole
    ? enclosePoints([...marginPoints, ...listFramedPoints(samples)])
    : enclosePoints(marginPoints, CROSSOVER_PADDING);
}
