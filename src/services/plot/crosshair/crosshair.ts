import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortedIndex from 'lodash/sortedIndex';

import type { Point } from '../../drawing/shapes';
import { getSpan } from '../../math/interval';
import type { WorkspaceId } from '../../workspace/workspaceId';
import { projectX, projectY, type Pane } from '../pane';
import type { Curve, PlotView, WorkspaceTrace } from '../plotView';

export interface Crosshair {
  readonly workspaceId: WorkspaceId;
  /** ω in rad/s or t in seconds. */
  readonly input: number;
}

interface TouchedPane {
  readonly view: PlotView;
  readonly traces: readonly WorkspaceTrace[];
  readonly pane: Pane;
}

/** A position on a curve, `fraction` of the way from sample `index` to the next. */
interface CurvePosition {
  readonly index: number;
  readonly fraction: number;
  /** How far the crosshair travels between those two samples, in points. */
  readonly segmentLength: number;
}

/** In points. The crosshair moves up to this far to sit on a round input. */
const SNAP_DISTANCE = 0.75;

/** A fraction of the input. Limits snapping where a parametric curve barely moves. */
const MAX_PARAMETRIC_SNAP = 0.05;

/** In points. A tap further than this from every trace hides the crosshair. */
const MAX_TAP_DISTANCE = 32;

/** The number of screen reader steps that cross a curve. */
const STEP_COUNT = 20;

/** The significant digits that a double holds. */
const DOUBLE_PRECISION_DIGITS = 15;

/** Returns the point of `curve` nearest to the canvas point `touch`, or null if it has none. */
function findNearestPosition(
  { xs, ys }: Curve,
  pane: Pane,
  touch: Point,
): (CurvePosition & { distance: number }) | null {
  let nearest = null;
  let minDistance = Infinity;
  for (let index = 0; index < xs.length - 1; index++) {
    const startX = projectX(pane, xs[index]) - touch.x;
    const startY = projectY(pane, ys[index]) - touch.y;
    const deltaX = projectX(pane, xs[index + 1]) - touch.x - startX;
    const deltaY = projectY(pane, ys[index + 1]) - touch.y - startY;
    const segmentLength = Math.hypot(deltaX, deltaY);
    const fraction =
      segmentLength === 0
        ? 0
        : clamp(-(startX * deltaX + startY * deltaY) / segmentLength ** 2, 0, 1);
    const distance = Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
    if (distance < minDistance) {
      minDistance = distance;
      nearest = { index, fraction, segmentLength, distance };
    }
  }
  return nearest;
}

/** Returns the position on a graph that is directly above or below `touch`. */
function findColumnPosition({ xs }: Curve, pane: Pane, touch: Point): CurvePosition {
  const unitsPerPoint = getSpan(pane.xRange) / pane.width;
  const x = pane.xRange.min + clamp(touch.x - pane.x, 0, pane.width) * unitsPerPoint;
  const index = clamp(sortedIndex(xs, x) - 1, 0, xs.length - 2);
  const deltaX = xs[index + 1] - xs[index];
  return {
    index,
    fraction: deltaX === 0 ? 0 : clamp((x - xs[index]) / deltaX, 0, 1),
    segmentLength: deltaX / unitsPerPoint,
  };
}

/** Returns the number with the fewest significant digits within `tolerance` of `value`. */
function roundWithin(value: number, tolerance: number): number {
  const candidates = [
    0,
    ...range(1, DOUBLE_PRECISION_DIGITS).map((digits) => Number(value.toPrecision(digits))),
  ];
  return candidates.find((candidate) => Math.abs(candidate - value) <= tolerance) ?? value;
}

function getRoundInput(
  view: PlotView,
  { inputs }: Curve,
  { index, fraction, segmentLength }: CurvePosition,
): number {
  const deltaInput = inputs[index + 1] - inputs[index];
  const input = inputs[index] + fraction * deltaInput;
  const maxTolerance = view.isParametric ? MAX_PARAMETRIC_SNAP * Math.abs(input) : Infinity;
  const tolerance = Math.min((SNAP_DISTANCE / segmentLength) * deltaInput, maxTolerance);
  return roundWithin(input / view.inputScale, tolerance / view.inputScale) * view.inputScale;
}

/** Returns a crosshair on the trace nearest to `touch`, and that trace's distance in points. */
function locateCrosshair(
  { view, traces, pane }: TouchedPane,
  touch: Point,
): { crosshair: Crosshair; distance: number } | null {
  const candidates = traces.flatMap(({ workspaceId, curves }) =>
    curves.flatMap((curve) => {
      const position = curve.paneIndex === pane.index && findNearestPosition(curve, pane, touch);
      return position ? [{ workspaceId, curve, position }] : [];
    }),
  );
  const nearest = minBy(candidates, ({ position }) => position.distance);
  if (!nearest) return null;
  const { workspaceId, curve } = nearest;
  const position = view.isParametric ? nearest.position : findColumnPosition(curve, pane, touch);
  return {
    crosshair: { workspaceId, input: getRoundInput(view, curve, position) },
    distance: nearest.position.distance,
  };
}

/** Returns the crosshair after a tap. While none is shown, a tap anywhere shows one. */
export function toggleCrosshair(
  target: TouchedPane,
  touch: Point,
  isShown: boolean,
): Crosshair | null {
  const nearest = locateCrosshair(target, touch);
  return !nearest || (isShown && nearest.distance > MAX_TAP_DISTANCE) ? null : nearest.crosshair;
}

/** Moves `crosshair` towards `touch` along its own trace. */
export function dragCrosshair(
  { view, traces, pane }: TouchedPane,
  touch: Point,
  crosshair: Crosshair,
): Crosshair {
  const trace = traces.find(({ workspaceId }) => workspaceId === crosshair.workspaceId);
  if (!trace) return crosshair;
  if (view.isParametric)
    return locateCrosshair({ view, traces: [trace], pane }, touch)?.crosshair ?? crosshair;
  const [curve] = trace.curves;
  return {
    ...crosshair,
    input: getRoundInput(view, curve, findColumnPosition(curve, pane, touch)),
  };
}

/** Moves the crosshair one step along `trace`, from its start when there is none. */
export function stepCrosshair(
  view: PlotView,
  trace: WorkspaceTrace,
  crosshair: Crosshair | null,
  direction: 1 | -1,
): Crosshair {
  const [curve] = trace.curves;
  const { inputs } = curve;
  const stride = Math.ceil(inputs.length / STEP_COUNT);
  const nextIndex = crosshair ? sortedIndex(inputs, crosshair.input) + direction * stride : 0;
  const position = {
    index: clamp(nextIndex, 0, inputs.length - 2),
    fraction: 0.5,
    segmentLength: 2 * SNAP_DISTANCE,
  };
  return { workspaceId: trace.workspaceId, input: getRoundInput(view, curve, position) };
}
