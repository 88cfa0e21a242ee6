import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';

import { findColumnPosition, listNearPositions, type NearPosition } from './curvePositions';
import { ROUND_SNAP_DISTANCE, snapInput } from './snapInput';
import type { Point } from '../../drawing/shapes';
import type { WorkspaceId } from '../../workspace/workspaceId';
import type { Axis } from '../axes/axes';
import type { Pane } from '../pane';
import type { PlotView, WorkspaceTrace } from '../plotView';

export interface Crosshair {
  readonly workspaceId: WorkspaceId;
  /** Into the curves of that workspace's trace. */
  readonly curveIndex: number;
  /** ω in rad/s, t in seconds or a slider's value. */
  readonly input: number;
}

interface TouchedPane {
  readonly view: PlotView;
  /** The active trace first. */
  readonly traces: readonly WorkspaceTrace[];
  readonly pane: Pane;
}

interface Candidate extends NearPosition {
  readonly trace: WorkspaceTrace;
  readonly curveIndex: number;
}

/** In points. Curves whose distances from a touch differ by less are equally near. */
const OVERLAP_DISTANCE = 2;

/** In points. A tap further than this from every trace hides the crosshair. */
const MAX_TAP_DISTANCE = 32;

/** The number of screen reader steps that cross a curve. */
const STEP_COUNT = 20;

/** Returns the quantity that a tap on the crosshair's readout types. */
export function getInputAxis(view: PlotView): Axis | undefined {
  return view.isParametric ? view.inputAxis : view.xAxis;
}

/** Lists the nearest position to `touch` and those that overlap it, in the order of the curves. */
function listNearestCandidates({ traces, pane }: TouchedPane, touch: Point): Candidate[] {
  const candidates = traces.flatMap((trace) =>
    trace.curves.flatMap((curve, curveIndex) => {
      if (curve.paneIndex !== pane.index) return [];
      return listNearPositions(curve, pane, touch).map((near) => ({ ...near, trace, curveIndex }));
    }),
  );
  const minDistance = Math.min(...candidates.map(({ distance }) => distance));
  return candidates.filter(({ distance }) => distance <= minDistance + OVERLAP_DISTANCE);
}

function createGraphCrosshair(
  { view, pane }: TouchedPane,
  { trace, curveIndex }: Pick<Candidate, 'trace' | 'curveIndex'>,
  touch: Point,
): Crosshair {
  const position = findColumnPosition(trace.curves[curveIndex], pane, touch);
  const input = snapInput({ view, pane, trace, curveIndex }, position);
  return { workspaceId: trace.workspaceId, curveIndex, input };
}

function createParametricCrosshair({ view, pane }: TouchedPane, candidate: Candidate): Crosshair {
  const { trace, curveIndex } = candidate;
  const input = snapInput({ view, pane, trace, curveIndex }, candidate);
  return { workspaceId: trace.workspaceId, curveIndex, input };
}

/** Returns the trace of `crosshair`, unless it or its curve is no longer plotted. */
export function findCrosshairTrace(
  traces: readonly WorkspaceTrace[],
  { workspaceId, curveIndex }: Crosshair,
): WorkspaceTrace | undefined {
  return traces.find((trace) => trace.workspaceId === workspaceId && curveIndex in trace.curves);
}

/** Returns the crosshair after a tap. While none is shown, a tap anywhere shows one. */
export function toggleCrosshair(
  target: TouchedPane,
  touch: Point,
  isShown: boolean,
): Crosshair | null {
  const nearest = listNearestCandidates(target, touch).at(0);
  if (!nearest || (isShown && nearest.distance > MAX_TAP_DISTANCE)) return null;
  return target.view.isParametric
    ? createParametricCrosshair(target, nearest)
    : createGraphCrosshair(target, nearest, touch);
}

/** Moves `crosshair` towards `touch` along its own trace. Where curves overlap, it stays on its own. */
export function dragCrosshair(target: TouchedPane, touch: Point, crosshair: Crosshair): Crosshair {
  const { curveIndex, input } = crosshair;
  const trace = findCrosshairTrace(target.traces, crosshair);
  if (!trace) return crosshair;
  if (!target.view.isParametric) return createGraphCrosshair(target, { trace, curveIndex }, touch);
  const index = sortedIndex(trace.curves[curveIndex].inputs, input);
  const nearest = sortBy(listNearestCandidates({ ...target, traces: [trace] }, touch), [
    (candidate) => candidate.curveIndex !== curveIndex,
    (candidate) => Math.abs(candidate.index - index),
  ]).at(0);
  return nearest ? createParametricCrosshair(target, nearest) : crosshair;
}

/** Moves the crosshair one step along the active trace, from its start when there is none. */
export function stepCrosshair(
  { view, pane, traces: [trace] }: TouchedPane,
  crosshair: Crosshair | null,
  direction: 1 | -1,
): Crosshair | null {
  const curveIndex = trace.curves.findIndex(({ inputs }) => inputs.length > 0);
  if (curveIndex === -1) return null;
  const { inputs, drawPoints } = trace.curves[curveIndex];
  const stride = Math.ceil(inputs.length / STEP_COUNT);
  const nextIndex = crosshair ? sortedIndex(inputs, crosshair.input) + direction * stride : 0;
  const position = {
    index: clamp(nextIndex, 0, inputs.length - (drawPoints ? 1 : 2)),
    fraction: 0.5,
    segmentLength: 2 * ROUND_SNAP_DISTANCE,
  };
  const input = snapInput({ view, pane, trace, curveIndex }, position);
  return { workspaceId: trace.workspaceId, curveIndex, input };
}
