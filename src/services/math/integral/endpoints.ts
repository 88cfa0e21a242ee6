/** An integrand may be infinite, indeterminate or all roundoff at a limit, so it is not sampled there. */
import sumBy from 'lodash/sumBy';

import { integrateAdaptively, type QuadratureOptions, type Segment } from './adaptiveSimpson';
import { extrapolateSeries } from './epsilonAlgorithm';
import { substituteTanhSinh } from './tanhSinh';
import { mapInSteps } from '../../scheduling/mapInSteps';
import type { Task } from '../../scheduling/task';
import { getDistance, getMagnitude } from '../complex';
import { type Estimate, type EstimateFunction, scaleEstimate } from '../estimate';
import { addTotals, type Total, ZERO_TOTAL } from '../summation';

/** The integral between a limit and `edge`, taken in ascending x. */
interface EndPart {
  readonly edge: number;
  readonly total: Total;
}

/** Relative to a limit. The roundoff rules can move a step at the limit by this much. */
const STEP_UNCERTAINTY = 4 * Number.EPSILON;
const MIN_RELATIVE_WIDTH = 4 * STEP_UNCERTAINTY;

/** The narrowest end part at the limit 0, as a fraction of min(length, 1): below any physical scale. */
const MIN_WIDTH_AT_ZERO = 1e-40;

/** The widest end part as a fraction of its segment. */
const MAX_RELATIVE_WIDTH = 1 / 4;

/** The ratio of successive trial widths. */
const WIDTH_RATIO = 8;

/** f counts as bounded if it grows by less than this factor per trial width, as ln x does. */
const MAX_BOUNDED_GROWTH = 1.3;

/** The relative roundoff of f up to which an extrapolation can start from it. */
const MAX_SAMPLE_ERROR = 1e-12;

/** The second difference of ln|f| between trial widths, up to which f follows a power law. */
const MAX_POWER_LAW_DEVIATION = 0.1;

/** The terms beside a simple pole are equal, and those of x^-0.999 fall by 7·10⁻⁴. */
const SERIES_LIMITS = { maxTermCount: 20, maxTermRatio: 1 - 1e-4 };

function getUpperBound({ value, error }: Estimate): number {
  return getMagnitude(value) + error;
}

/** `samples` recede from the limit. A step between two of them is no growth. */
function isBounded(samples: readonly Estimate[]): boolean {
  const [inner, middle, outer] = samples.map(getUpperBound);
  const isGrowing = inner > MAX_BOUNDED_GROWTH * middle && middle > MAX_BOUNDED_GROWTH * outer;
  return inner < Infinity && !isGrowing;
}

function getRelativeError({ value, error }: Estimate): number {
  return error / (getMagnitude(value) + Number.MIN_VALUE);
}

function deviatesFromPowerLaw(samples: readonly Estimate[]): boolean {
  const [inner, middle, outer] = samples.map(({ value }) => Math.log(getMagnitude(value)));
  const roundoff = 2 * sumBy(samples, getRelativeError);
  return roundoff < 1 && Math.abs(inner - 2 * middle + outer) > MAX_POWER_LAW_DEVIATION + roundoff;
}

/**
 * Where f is bounded, the end part is a few ulps wide. Otherwise it is the limit of a series over
 * intervals that halve towards `limit`, starting as near to it as the roundoff of f allows.
 */
function* integrateEnd(
  f: EstimateFunction,
  limit: number,
  otherLimit: number,
  options: QuadratureOptions,
): Task<EndPart | null> {
  const length = Math.abs(otherLimit - limit);
  const getPoint = (distance: number): number => limit + Math.sign(otherLimit - limit) * distance;
  const maxWidth = MAX_RELATIVE_WIDTH * length;
  const minWidth = Math.min(
    MIN_RELATIVE_WIDTH * Math.abs(limit) || MIN_WIDTH_AT_ZERO * Math.min(length, 1),
    maxWidth / WIDTH_RATIO ** 2,
  );
  const widths = [1, WIDTH_RATIO, WIDTH_RATIO ** 2].map((factor) => factor * minWidth);
  const samples = yield* mapInSteps(widths.map(getPoint), f);
  if (isBounded(samples)) {
    const edge = getPoint(minWidth);
    const { value } = scaleEstimate(samples[0], Math.abs(edge - limit));
    const stepError = STEP_UNCERTAINTY * Math.abs(limit) * getUpperBound(samples[0]);
    const error = minWidth * getDistance(samples[0].value, samples[1].value) + stepError;
    return { edge, total: { value, error, magnitude: getMagnitude(value) } };
  }

  let width = Math.max(...widths, Number.MIN_VALUE);
  const isAccurate = (): boolean =>
    getRelativeError(samples[samples.length - 1]) <= MAX_SAMPLE_ERROR;
  while (WIDTH_RATIO * width <= maxWidth && !isAccurate()) {
    samples.push(...(yield* mapInSteps([getPoint(WIDTH_RATIO * width)], f)));
    if (deviatesFromPowerLaw(samples.slice(-3))) break;
    width *= WIDTH_RATIO;
  }
  function integrateInterval(index: number): Task<Total | null> {
    const ends = [getPoint(width / 2 ** index), getPoint(width / 2 ** (index + 1))];
    const interval = { f, lower: Math.min(...ends), upper: Math.max(...ends) };
    return integrateAdaptively([substituteTanhSinh(interval)], options);
  }
  const total = yield* extrapolateSeries(integrateInterval, { ...options, ...SERIES_LIMITS });
  return total && { edge: getPoint(width), total };
}

/** Returns the sum of the integrals over `segments`, which may be singular at their limits. */
export function* integrateOpenSegments(
  segments: readonly Segment[],
  options: QuadratureOptions,
): Task<Total | null> {
  let endTotal = ZERO_TOTAL;
  const interiors: Segment[] = [];
  for (const { f, lower, upper } of segments) {
    const lowerEnd = yield* integrateEnd(f, lower, upper, options);
    const upperEnd = lowerEnd && (yield* integrateEnd(f, upper, lower, options));
    if (!lowerEnd || !upperEnd) return null;
    endTotal = addTotals(endTotal, addTotals(lowerEnd.total, upperEnd.total));
    interiors.push(substituteTanhSinh({ f, lower: lowerEnd.edge, upper: upperEnd.edge }));
  }
  const interiorTotal = yield* integrateAdaptively(interiors, options);
  return interiorTotal && addTotals(interiorTotal, endTotal);
}
