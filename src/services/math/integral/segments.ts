import { createUniformPanels, type Panel, sumPanels } from './simpsonPanels';
import { computeTail } from './tails';
import { createSubstitution, type Substitution } from './tanhSinh';
import {
  type ComplexFunction,
  getMagnitude,
  isFiniteComplex,
  scaleComplex,
  UNDEFINED,
} from '../complex';
import { addEstimates, type Estimate } from '../estimate';
import { sortDistinct } from '../sortDistinct';

/** A part of the range of integration: a tail at each end, and unrefined panels between them. */
export interface Segment {
  readonly f: ComplexFunction;
  readonly lower: number;
  readonly upper: number;
  /** The sum of both tails. */
  readonly tails: Estimate;
  readonly substitution: Substitution;
  readonly panels: readonly Panel[];
  /** A first estimate of ∫|f|, or 0 if a sample is not finite. */
  readonly magnitude: number;
}

/** Segments share the initial panels, down to this many each. */
const MIN_SHARED_PANEL_COUNT = 64;

/** Relative to a split point. A segment narrower than this has too few doubles to fit a tail. */
const MIN_SEGMENT_WIDTH = 1e-9;

function createSegment(
  f: ComplexFunction,
  lower: number,
  upper: number,
  panelCount: number,
  probePoints: readonly number[],
): Segment | null {
  if (lower === -Infinity) {
    const mirroredPoints = probePoints.map((x) => -x);
    return createSegment((x) => f(-x), -upper, Infinity, panelCount, mirroredPoints);
  }
  if (upper === Infinity) {
    // x = 1/v maps [lower, ∞) to (0, 1/lower].
    const evaluateInverted: ComplexFunction = (v) =>
      v === 0 ? UNDEFINED : scaleComplex(f(1 / v), 1 / v / v);
    const invertedPoints = probePoints.map((x) => 1 / x);
    return createSegment(evaluateInverted, 0, 1 / lower, panelCount, invertedPoints);
  }
  const lowerTail = computeTail(f, lower, upper);
  const upperTail = lowerTail && computeTail(f, upper, lower);
  if (!lowerTail || !upperTail) return null;

  const tails = addEstimates(lowerTail, upperTail);
  const substitution = createSubstitution(f, lower, upper, lowerTail.width, upperTail.width);
  const { integrand, uMin, uMax, takeProbe } = substitution;
  const probes = probePoints
    .filter((x) => x > lower && x < upper)
    .map(takeProbe)
    .filter(({ value }) => isFiniteComplex(value));
  const panels = createUniformPanels(integrand, uMin, uMax, panelCount, probes);
  const total = sumPanels(panels).magnitude + getMagnitude(tails.value);
  const magnitude = Number.isFinite(total) ? total : 0;
  return { f, lower, upper, tails, substitution, panels, magnitude };
}

/** Samples `f` between successive `points`. Returns null if the integral diverges at one of them. */
export function createSegments(
  f: ComplexFunction,
  points: readonly number[],
  totalPanelCount: number,
  probePoints: readonly number[],
): Segment[] | null {
  const panelCount = Math.max(
    Math.ceil(totalPanelCount / (points.length - 1)),
    Math.min(totalPanelCount, MIN_SHARED_PANEL_COUNT),
  );
  const segments: Segment[] = [];
  for (let index = 1; index < points.length; index++) {
    const segment = createSegment(f, points[index - 1], points[index], panelCount, probePoints);
    if (!segment) return null;
    segments.push(segment);
  }
  return segments;
}

/**
 * Returns the ends of the segments, ascending. Samples crowd at an end, so 0 and each breakpoint
 * become one. So do ±1 in an infinite range, whose inversion must stay clear of 0.
 */
export function listSplitPoints(
  lower: number,
  upper: number,
  breakpoints: readonly number[],
): number[] {
  const fixedPoints = upper - lower === Infinity ? [-1, 0, 1] : [0];
  const points = [lower];
  for (const point of sortDistinct([...fixedPoints, ...breakpoints])) {
    const distance = Math.min(point - points[points.length - 1], upper - point);
    if (distance > MIN_SEGMENT_WIDTH * Math.abs(point)) points.push(point);
  }
  return [...points, upper];
}
