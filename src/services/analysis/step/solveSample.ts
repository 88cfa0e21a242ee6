import clamp from 'lodash/clamp';

import type { TimeSample } from './modes';
import type { TimeCurve, TimeInterval } from './timeCurve';
import { createBracket, getSecantPoint, narrowBracket } from '../../math/rootBracket';

/** The error of a solved time, relative to that time or to its interval, whichever is shorter. */
const TIME_TOLERANCE = 1e-9;

/** The solver takes about 7 steps at a simple root, and more at a tangency. */
const MAX_STEP_COUNT = 60;

/** Returns the sample in `interval` at which `getError` is 0, or an end if it keeps its sign. */
export function solveSample(
  curve: TimeCurve,
  { start, end }: TimeInterval,
  getError: (sample: TimeSample) => number,
): TimeSample {
  let latest = end;
  let bracket = createBracket(start.time, getError(start), end.time, getError(end));
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    const time = clamp(getSecantPoint(bracket), start.time, end.time);
    const tolerance = TIME_TOLERANCE * Math.min(time, end.time - start.time);
    if (!(Math.abs(time - latest.time) > tolerance)) break;
    latest = curve.takeSample(time);
    bracket = narrowBracket(bracket, time, getError(latest));
  }
  return latest;
}

export function hasExtremum(start: TimeSample, end: TimeSample): boolean {
  return (start.slope > 0 && end.slope < 0) || (start.slope < 0 && end.slope > 0);
}

/** The slope of the result is exactly 0, so that neither side of it has the extremum again. */
export function solveExtremum(curve: TimeCurve, interval: TimeInterval): TimeSample {
  return { ...solveSample(curve, interval, ({ slope }) => slope), slope: 0 };
}
