import findLastIndex from 'lodash/findLastIndex';
import mean from 'lodash/mean';

import { getMinResolvableSpan, getSpan, widenInterval, type Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import { findExtent } from '../extent';
import type { Bounds, Curve, Trace } from '../plotView';

/** A fraction of a curve's extent. Within this distance of its last value it is drawn as flat. */
const FLAT_TOLERANCE = 0.005;

/** The half cycles of a fast waveform that show its shape. */
const HALF_CYCLE_COUNT = 10;

/** Shows a quarter more time than a transient takes, so that the curve is seen to settle. */
const DURATION_FACTOR = 1.25;

/** A fraction of the time range. Detail that fills more of it is already readable. */
const MAX_DETAIL_FRACTION = 0.4;

/** A pass narrows the range 50 times or more, so these reach from seconds to nanoseconds. */
const MAX_PASS_COUNT = 6;

/** Returns the time by which `curve` has settled or shown its first cycles. */
function findDetailEnd({ xs, ys }: Curve): number {
  const extent = findExtent(ys);
  if (!extent || getSpan(extent) < getMinResolvableSpan(extent)) return xs[0];
  // The values beside a pole would make the rest of the curve count as flat.
  if (!ys.every(Number.isFinite)) return Infinity;

  const tolerance = FLAT_TOLERANCE * getSpan(extent);
  const settlingTime =
    xs[findLastIndex(ys, (y) => Math.abs(y - ys[ys.length - 1]) > tolerance) + 1];
  const meanValue = mean(ys);
  const crossingTimes = xs.filter(
    (_, index) => Math.sign(ys[index] - meanValue) * Math.sign(ys[index + 1] - meanValue) < 0,
  );
  return Math.min(settlingTime, crossingTimes[HALF_CYCLE_COUNT] ?? Infinity);
}

/** Frames the curve over `startRange`, or zooms in on a short transient or a fast waveform. */
export function* findTimeFitBounds(
  sampleRange: (xRange: Interval) => Task<Trace>,
  startRange: Interval,
): Task<Bounds> {
  let xRange = startRange;
  let trace = yield* sampleRange(xRange);
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const duration = DURATION_FACTOR * (Math.max(...trace.curves.map(findDetailEnd)) - xRange.min);
    if (duration === 0 || duration > MAX_DETAIL_FRACTION * getSpan(xRange)) break;
    xRange = widenInterval({ min: xRange.min, max: xRange.min + duration });
    trace = yield* sampleRange(xRange);
  }
  return trace.findBounds();
}
