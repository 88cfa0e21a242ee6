import type { Point } from '../../drawing/shapes';
import {
  createCenteredInterval,
  getCenter,
  getMinResolvableSpan,
  getSpan,
  includeValue,
  padInterval,
  widenInterval,
  type Interval,
} from '../../math/interval';
import type { Framing, TypedRanges, Viewport } from '../../workspace/plotState';
import { getAxisPosition, getAxisValue, type Axis } from '../axes/axes';
import { listRoundings } from '../formatQuantities';
import type { AxisId } from '../pane';
import type { Plot } from '../plot';
import type { PlotView } from '../plotView';

/** Bounds a typed number, far from where a square of it overflows or underflows. */
const MAX_MAGNITUDE = 1e50;

/** A fraction of the span, shown beyond a typed crosshair that was out of view. */
const REVEAL_PADDING = 0.1;

/** A fraction of the span, about a point. An end of a range is shown rounded by up to this much. */
const END_ROUNDING = 0.003;

export function getAxis(view: PlotView, axisId: AxisId): Axis {
  return axisId === 'x' ? view.xAxis : view.yAxes[axisId];
}

function getAxisRange({ xRange, yRanges }: Viewport, axisId: AxisId): Interval {
  return axisId === 'x' ? xRange : yRanges[axisId];
}

/** Returns the ends of an axis as short numbers in the unit of its labels. */
export function getLabelledRange(view: PlotView, viewport: Viewport, axisId: AxisId): Interval {
  const axis = getAxis(view, axisId);
  const range = getAxisRange(viewport, axisId);
  const roundEnd = (position: number): number => {
    const value = getAxisValue(axis, position);
    const isNear = (rounded: number): boolean =>
      Math.abs(getAxisPosition(axis, rounded) - position) <= END_ROUNDING * getSpan(range);
    return listRoundings(value).find(isNear) ?? value;
  };
  return { min: roundEnd(range.min), max: roundEnd(range.max) };
}

/** Returns the user's message if `axis` cannot show `value`, in the unit of its labels. */
export function findValueError(axis: Axis, value: number): string | null {
  if (axis.logScale && value <= 0) return `A ${axis.name.toLowerCase()} must be greater than 0.`;
  if (axis.logScale && value < 1 / MAX_MAGNITUDE) return 'That is too small to plot.';
  return Math.abs(value) > MAX_MAGNITUDE ? 'That is too large to plot.' : null;
}

/** Converts typed ends to plot coordinates, or returns the user's message. */
export function parseAxisRange(
  axis: Axis,
  min: number,
  max: number,
): { range: Interval } | { error: string } {
  const error = findValueError(axis, min) ?? findValueError(axis, max);
  if (error) return { error };
  if (min >= max) return { error: 'Min must be less than max.' };
  const range = { min: getAxisPosition(axis, min), max: getAxisPosition(axis, max) };
  const isResolvable = getSpan(range) >= getMinResolvableSpan(range);
  return isResolvable ? { range } : { error: 'Min and max are too close together.' };
}

function getTypedYRanges({ view, framing }: Plot): TypedRanges['typedYRanges'] {
  const isTyped = typeof framing === 'object' && 'typedYRanges' in framing;
  return isTyped ? framing.typedYRanges : view.yAxes.map(() => null);
}

/**
 * Returns the framing in which the axis `axisId` shows `range`. A graph scales its untyped y axes to
 * the curves. In the complex plane the other axis zooms alike, about its centre.
 */
export function frameAxisRange(
  plot: Plot,
  viewport: Viewport,
  axisId: AxisId,
  range: Interval,
): Framing {
  if (!plot.view.isParametric) {
    return {
      xRange: axisId === 'x' ? range : viewport.xRange,
      typedYRanges: getTypedYRanges(plot).map((yRange, index) =>
        index === axisId ? range : yRange,
      ),
    };
  }
  const scale = getSpan(range) / getSpan(getAxisRange(viewport, axisId));
  const otherRange = getAxisRange(viewport, axisId === 'x' ? 0 : 'x');
  const scaledRange = createCenteredInterval(getCenter(otherRange), scale * getSpan(otherRange));
  return axisId === 'x'
    ? { xRange: range, yRanges: [widenInterval(scaledRange)] }
    : { xRange: widenInterval(scaledRange), yRanges: [range] };
}

/** Returns `range` itself if it holds `value`. */
function extendRange(range: Interval, value: number): Interval {
  const { min, max } = padInterval(includeValue(range, value), REVEAL_PADDING);
  if (value < range.min) return { ...range, min };
  return value > range.max ? { ...range, max } : range;
}

/** Returns the framing that widens `viewport` to `point`, or null if it is in view or not finite. */
export function framePoint(plot: Plot, viewport: Viewport, { x, y }: Point): Framing | null {
  const xRange = extendRange(viewport.xRange, x);
  if (!plot.view.isParametric) {
    return xRange === viewport.xRange ? null : frameAxisRange(plot, viewport, 'x', xRange);
  }
  const yRange = extendRange(viewport.yRanges[0], y);
  const isInView = xRange === viewport.xRange && yRange === viewport.yRanges[0];
  return isInView || !(Math.hypot(x, y) < MAX_MAGNITUDE) ? null : { xRange, yRanges: [yRange] };
}
