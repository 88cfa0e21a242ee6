// These functions run on the UI thread. A worklet captures the worklets that it calls when it is
// defined, so each one comes after those that it uses.
import type { Point } from '../../drawing/shapes';
import {
  clampToInterval,
  createCenteredInterval,
  getCenter,
  getMinResolvableSpan,
  getSpan,
  includeValue,
  type Interval,
} from '../../math/interval';
import type { Viewport } from '../../workspace/plotState';
import type { AxisLimits } from '../axes/axes';
import type { Pane, PaneLayer } from '../pane';
import type { PlotGeometry } from '../viewport';

/** Carries the canvas point `from` to `to`, and magnifies about it. */
interface Motion {
  readonly from: Point;
  readonly to: Point;
  readonly xScale: number;
  readonly yScale: number;
}

type ViewTransform = [
  { translateX: number },
  { translateY: number },
  { scaleX: number },
  { scaleY: number },
];

/** In points. Pointers closer than this along an axis do not scale it, so a level pinch keeps y. */
const MIN_POINTER_SPREAD = 40;

function getSpreadRatio(startSpread: number, endSpread: number): number {
  'worklet';
  return (
    Math.max(Math.abs(endSpread), MIN_POINTER_SPREAD) /
    Math.max(Math.abs(startSpread), MIN_POINTER_SPREAD)
  );
}

/** Returns the midpoint and the separation of the first two pointers; one pointer has no separation. */
export function measurePointers(pointers: readonly Point[]): { focus: Point; spread: Point } {
  'worklet';
  const first = pointers[0];
  const second = pointers[1] ?? first;
  return {
    focus: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: { x: second.x - first.x, y: second.y - first.y },
  };
}

export function getPointerMotion(
  startPointers: readonly Point[],
  endPointers: readonly Point[],
  hasEqualScales: boolean,
): Motion {
  'worklet';
  const { focus: from, spread: start } = measurePointers(startPointers);
  const { focus: to, spread: end } = measurePointers(endPointers);
  if (hasEqualScales) {
    const scale = getSpreadRatio(Math.hypot(start.x, start.y), Math.hypot(end.x, end.y));
    return { from, to, xScale: scale, yScale: scale };
  }
  return {
    from,
    to,
    xScale: getSpreadRatio(start.x, end.x),
    yScale: getSpreadRatio(start.y, end.y),
  };
}

/** A range that is already outside its limits may stay there, so that no gesture starts with a jump. */
function limitScale(scale: number, range: Interval, limits: AxisLimits): number {
  'worklet';
  const span = getSpan(range);
  const minSpan = Math.max(limits.span.min, getMinResolvableSpan(range));
  return clampToInterval(
    scale,
    includeValue({ min: span / limits.span.max, max: span / minSpan }, 1),
  );
}

/** `from` and `to` are offsets from the middle of the pane, as fractions of its length. */
function moveRange(
  range: Interval,
  from: number,
  to: number,
  scale: number,
  limits: AxisLimits,
): Interval {
  'worklet';
  const span = getSpan(range) / scale;
  const center = getCenter(range) + from * getSpan(range) - to * span;
  const allowedCenters = includeValue(limits.center, getCenter(range));
  return createCenteredInterval(clampToInterval(center, allowedCenters), span);
}

/** Moves the shared x range, and the y range of the pane `paneIndex` alone. */
export function moveViewport(
  viewport: Viewport,
  motion: Motion,
  paneIndex: number,
  geometry: PlotGeometry,
): Viewport {
  'worklet';
  const { limits, hasEqualScales } = geometry;
  const pane = geometry.panes[paneIndex];
  const { from, to } = motion;
  const { xRange, yRanges } = viewport;
  const yRange = yRanges[paneIndex];
  const yLimits = limits.y[paneIndex];
  const limitedXScale = limitScale(motion.xScale, xRange, limits.x);
  const yScale = limitScale(hasEqualScales ? limitedXScale : motion.yScale, yRange, yLimits);
  const xScale = hasEqualScales ? yScale : limitedXScale;
  const getXOffset = ({ x }: Point): number => (x - pane.x) / pane.width - 0.5;
  const getYOffset = ({ y }: Point): number => 0.5 - (y - pane.y) / pane.height;
  const movedYRange = moveRange(yRange, getYOffset(from), getYOffset(to), yScale, yLimits);
  return {
    xRange: moveRange(xRange, getXOffset(from), getXOffset(to), xScale, limits.x),
    yRanges: yRanges.map((range, index) => (index === paneIndex ? movedYRange : range)),
  };
}

/**
 * Returns the transform, about the centre of `layer`, that makes its drawing of `pane` show
 * `viewport`.
 */
export function getLayerTransform(
  { region, followsX, followsY }: PaneLayer,
  pane: Pane,
  viewport: Viewport | null,
): ViewTransform {
  'worklet';
  const xRange = viewport && followsX ? viewport.xRange : pane.xRange;
  const yRange = viewport && followsY ? viewport.yRanges[pane.index] : pane.yRange;
  const scaleX = getSpan(pane.xRange) / getSpan(xRange);
  const scaleY = getSpan(pane.yRange) / getSpan(yRange);
  const xShift = ((getCenter(pane.xRange) - getCenter(xRange)) / getSpan(xRange)) * pane.width;
  const yShift = ((getCenter(yRange) - getCenter(pane.yRange)) / getSpan(yRange)) * pane.height;
  const xOffset = region.x - pane.x + (region.width - pane.width) / 2;
  const yOffset = region.y - pane.y + (region.height - pane.height) / 2;
  return [
    { translateX: xShift + (scaleX - 1) * xOffset },
    { translateY: yShift + (scaleY - 1) * yOffset },
    { scaleX },
    { scaleY },
  ];
}
