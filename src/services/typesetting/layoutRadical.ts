import {
  type Box,
  createOutlineBox,
  createStructureBox,
  type NodeBox,
  placeBox,
  type RowBox,
  type VerticalExtent,
} from './boxes';
import type { MathStyle } from './mathStyle';
import { createOutline } from './outline';

/** Font units at scale 1, after the proportions of the font's radical sign. */
const RADICAL = {
  gapAbove: 150,
  minDepth: 140,
  gapBelow: 30,
  radicandPadding: 50,
  spaceAfter: 70,
  /** The x of the lowest point, where the thick stroke meets the thin one. */
  vertexX: 340,
  maxHookHeight: 900,
  /** The thin stroke's greatest horizontal run, so that a tall sign gets steeper and not wider. */
  maxStrokeRun: 480,
  degreeMargin: 60,
  degreeRightX: 370,
  degreeGap: 110,
};

/** The hook's height and the thin stroke's run, as fractions of the sign's length. */
const HOOK_RATIO = 0.52;
const STROKE_SLOPE = 0.3;

interface RadicalGeometry extends VerticalExtent {
  /** The y of the top of the hook. */
  readonly hookY: number;
  /** The x at which the thin stroke meets the underside of the bar. */
  readonly barX: number;
}

function measureRadical(radicand: Box, { scale, ruleThickness }: MathStyle): RadicalGeometry {
  const height = radicand.height + RADICAL.gapAbove * scale + ruleThickness;
  const depth = Math.max(radicand.depth + RADICAL.gapBelow * scale, RADICAL.minDepth * scale);
  const length = height + depth;
  return {
    height,
    depth,
    hookY: depth - Math.min(HOOK_RATIO * length, RADICAL.maxHookHeight * scale),
    barX: RADICAL.vertexX * scale + Math.min(STROKE_SLOPE * length, RADICAL.maxStrokeRun * scale),
  };
}

/** The sign and its bar are one contour, so that they join exactly at every size. */
function layoutSign(
  { height, depth, hookY, barX }: RadicalGeometry,
  width: number,
  { scale, ruleThickness }: MathStyle,
): Box {
  const vertexX = RADICAL.vertexX * scale;
  const strokeWidth = 0.85 * ruleThickness;
  const slope = (barX - vertexX) / (height + depth - ruleThickness);
  const notchHeight = 0.27 * (depth - hookY);
  const outline = createOutline([
    ['m', 30 * scale, hookY + 95 * scale],
    ['l', 165 * scale, hookY],
    ['l', vertexX - strokeWidth + slope * notchHeight, depth - notchHeight],
    ['l', barX - strokeWidth + slope * ruleThickness, -height],
    ['l', width, -height],
    ['l', width, ruleThickness - height],
    ['l', barX, ruleThickness - height],
    ['l', vertexX, depth],
    ['l', vertexX - 36 * scale, depth],
    ['l', 110 * scale, hookY + 90 * scale],
    ['l', 46 * scale, hookY + 122 * scale],
  ]);
  return createOutlineBox(outline, width, height, depth);
}

/** `degree` is null for a square root. */
export function layoutRadical(degree: RowBox | null, radicand: RowBox, style: MathStyle): NodeBox {
  const { scale } = style;
  const geometry = measureRadical(radicand, style);
  const padding = RADICAL.radicandPadding * scale;
  const sign = layoutSign(geometry, geometry.barX + radicand.width + 2 * padding, style);

  const degreeX = RADICAL.degreeRightX * scale - (degree?.width ?? 0);
  const signX = Math.max(0, RADICAL.degreeMargin * scale - degreeX);
  const slots = [placeBox(radicand, signX + geometry.barX + padding)];
  if (degree) {
    const degreeY = geometry.hookY - RADICAL.degreeGap * scale - degree.depth;
    slots.unshift(placeBox(degree, signX + degreeX, degreeY));
  }
  return createStructureBox(slots, [placeBox(sign, signX)], RADICAL.spaceAfter * scale);
}
