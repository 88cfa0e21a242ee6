import type { CurvePosition } from './curvePositions';
import type { Point } from '../../drawing/shapes';
import { createCenteredInterval } from '../../math/interval';
import { runTimeSlice } from '../../scheduling/task';
import { listRoundings } from '../formatQuantities';
import { containsPoint, projectPoint, type Pane } from '../pane';
import { getDistance } from '../paths/polylines';
import type { PlotView, Trace } from '../plotView';

interface SnapTarget {
  readonly view: PlotView;
  readonly pane: Pane;
  readonly trace: Trace;
  readonly curveIndex: number;
}

/** In points. The crosshair moves up to this far to sit on a feature, or else on a round input. */
const FEATURE_SNAP_DISTANCE = 6;
export const ROUND_SNAP_DISTANCE = 0.75;

/** In points. A finger cannot choose between features this close, so the first one listed wins. */
const FEATURE_TIE_DISTANCE = 2;

/** A fraction of the input. Limits rounding where a parametric curve barely moves. */
const MAX_PARAMETRIC_ROUNDING = 0.05;

/** The crosshair ignores features that take longer to find, so that it keeps up with the finger. */
const FEATURE_SEARCH_TIMEOUT_MS = 40;

/** Returns the canvas point of the crosshair at `input`. On a graph only its column counts. */
function projectInput({ view, pane, trace, curveIndex }: SnapTarget, input: number): Point {
  const [point = { x: NaN, y: NaN }] = trace.evaluateAt(input, curveIndex).points;
  const { x, y } = projectPoint(pane, point);
  return { x, y: view.isParametric ? y : pane.y };
}

function findNearFeature(target: SnapTarget, input: number, inputsPerPoint: number): number | null {
  const { pane, trace, curveIndex } = target;
  if (!trace.listSnapInputs) return null;
  const inputRange = createCenteredInterval(input, 2 * FEATURE_SNAP_DISTANCE * inputsPerPoint);
  const step = runTimeSlice(
    trace.listSnapInputs(inputRange, curveIndex),
    FEATURE_SEARCH_TIMEOUT_MS,
  );
  if (!step.done) return null;
  const origin = projectInput(target, input);
  const features = step.value.flatMap((featureInput) => {
    const point = projectInput(target, featureInput);
    const distance = getDistance(origin, point);
    const isNear = distance <= FEATURE_SNAP_DISTANCE && containsPoint(pane, point);
    return isNear ? [{ featureInput, distance }] : [];
  });
  const maxDistance = Math.min(...features.map(({ distance }) => distance)) + FEATURE_TIE_DISTANCE;
  return features.find(({ distance }) => distance <= maxDistance)?.featureInput ?? null;
}

/** Returns the visible input with the fewest significant digits near `input`. */
function roundInput(target: SnapTarget, input: number, inputsPerPoint: number): number {
  const { inputScale, isParametric } = target.view;
  const maxTolerance = isParametric ? MAX_PARAMETRIC_ROUNDING * Math.abs(input) : Infinity;
  const tolerance = Math.min(ROUND_SNAP_DISTANCE * inputsPerPoint, maxTolerance);
  const roundedInputs = listRoundings(input / inputScale).map((value) => value * inputScale);
  const isUsable = (candidate: number): boolean =>
    Math.abs(candidate - input) <= tolerance &&
    containsPoint(target.pane, projectInput(target, candidate));
  return roundedInputs.find(isUsable) ?? input;
}

/** Returns the input at `position`, moved onto a nearby feature or round number. */
export function snapInput(
  target: SnapTarget,
  { index, fraction, segmentLength }: CurvePosition,
): number {
  const { inputs, drawPoints } = target.trace.curves[target.curveIndex];
  if (drawPoints) return inputs[index];
  const deltaInput = inputs[index + 1] - inputs[index];
  const input = inputs[index] + fraction * deltaInput;
  const inputsPerPoint = deltaInput / segmentLength;
  return (
    findNearFeature(target, input, inputsPerPoint) ?? roundInput(target, input, inputsPerPoint)
  );
}
