import clamp from 'lodash/clamp';

import { containsPoint, projectPoint, type Pane } from './pane';
import { formatPath } from './paths/polylines';
import type { CircleShape, PathShape, Point, Shape, TextShape } from '../drawing/shapes';
import type { ColorRole } from '../theme/palettes';
import { clipSegment } from './paths/clipSegment';

export type LineStyle = Omit<PathShape, 'kind' | 'd'>;

/** In points. */
export const LABEL_FONT_SIZE = 11;

/** In points. The distance from the middle of a label's digits down to its baseline. */
export const LABEL_BASELINE_OFFSET = 4;

/** In em. The width of Inter's wider digits, so that estimates err on the wide side. */
const CHARACTER_WIDTH = 0.6;

/** In points. */
const MARKER_RADIUS = 4;
const MARKER_STROKE_WIDTH = 1.75;
const MARKER_LABEL_GAP = 6;
const MARKER_LABEL_HEIGHT = 16;

/** In points. A marker's label this far above or below a line is clear of it. */
export const MARKER_LABEL_OFFSET = 11;

export const REFERENCE_LINE: LineStyle = { stroke: 'secondaryText', strokeWidth: 1, opacity: 0.8 };
export const DOTTED_LINE: LineStyle = { ...REFERENCE_LINE, strokeDasharray: '1.5 4' };
export const MARGIN_LINE: LineStyle = { stroke: 'text', strokeWidth: 2 };

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH * LABEL_FONT_SIZE;
}

/** Draws `text` with its baseline at `position`, in canvas coordinates. */
export function drawLabel(
  text: string,
  position: Point,
  style: Partial<TextShape> = {},
): TextShape {
  return {
    kind: 'text',
    text,
    ...position,
    fontSize: LABEL_FONT_SIZE,
    fontWeight: 'regular',
    textAnchor: 'middle',
    fill: 'secondaryText',
    ...style,
  };
}

/** Draws the visible part of a segment between two points in plot coordinates. */
export function drawSegment(pane: Pane, start: Point, end: Point, style: LineStyle): Shape[] {
  const segment = clipSegment(projectPoint(pane, start), projectPoint(pane, end), pane);
  return segment ? [{ kind: 'path', d: formatPath([segment]), ...style }] : [];
}

export function drawHorizontalLine(pane: Pane, y: number, style: LineStyle): Shape[] {
  return drawSegment(pane, { x: pane.xRange.min, y }, { x: pane.xRange.max, y }, style);
}

export function drawZeroLine(pane: Pane): Shape[] {
  return drawHorizontalLine(pane, 0, REFERENCE_LINE);
}

/** Draws the real and imaginary axes. */
export function drawComplexAxes(pane: Pane): Shape[] {
  const { min, max } = pane.yRange;
  return [
    ...drawZeroLine(pane),
    ...drawSegment(pane, { x: 0, y: max }, { x: 0, y: min }, REFERENCE_LINE),
  ];
}

/** Draws an open circle around `point`, in plot coordinates. At a side of the pane it stays whole. */
export function drawMarker(pane: Pane, point: Point, id: string): CircleShape[] {
  const center = projectPoint(pane, point);
  if (!containsPoint(pane, center)) return [];
  const outerRadius = MARKER_RADIUS + MARKER_STROKE_WIDTH / 2;
  return [
    {
      kind: 'circle',
      id,
      x: clamp(center.x, pane.x + outerRadius, pane.x + pane.width - outerRadius),
      y: center.y,
      radius: MARKER_RADIUS,
      fill: 'surface',
      stroke: 'text',
      strokeWidth: MARKER_STROKE_WIDTH,
    },
  ];
}

/**
 * Draws `text` on a backdrop, level with the canvas point `anchor` and on `preferredSide` of it, or
 * on the other side where it would leave the pane.
 */
export function drawMarkerLabel(
  pane: Pane,
  text: string,
  anchor: Point,
  preferredSide: 'left' | 'right',
  color: ColorRole = 'text',
): Shape[] {
  const width = estimateLabelWidth(text);
  const height = MARKER_LABEL_HEIGHT;
  const leftX = anchor.x - MARKER_LABEL_GAP - width;
  const rightX = anchor.x + MARKER_LABEL_GAP;
  const isOnLeft =
    preferredSide === 'left' ? leftX >= pane.x : rightX + width > pane.x + pane.width;
  const x = isOnLeft ? leftX : rightX;
  const y = clamp(anchor.y - height / 2, pane.y, pane.y + pane.height - height);
  const baseline = { x: x + width / 2, y: y + height / 2 + LABEL_BASELINE_OFFSET };
  return [
    { kind: 'rectangle', x, y, width, height, cornerRadius: 4, fill: 'surface', opacity: 0.85 },
    drawLabel(text, baseline, { fill: color, fontWeight: 'semibold' }),
  ];
}
