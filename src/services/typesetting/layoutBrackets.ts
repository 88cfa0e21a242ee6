import { type Box, createOutlineBox, groupBoxes, placeBox, type VerticalExtent } from './boxes';
import { layoutGlyph } from './layoutText';
import { AXIS_HEIGHT, type MathStyle } from './mathStyle';
import { createOutline, type PathSegment } from './outline';
import { layoutRule } from './rectangleBoxes';

interface BracketBoxes {
  readonly open: Box;
  readonly close: Box;
}

/** Font units at scale 1. */
const BRACKET = {
  plainHeight: 736,
  plainDepth: 196,
  /** Content may exceed plain brackets by this much, so that (s²) and (R₁) match (s). */
  maxOverflow: 190,
  padding: 50,
  /** The most that is added to centre brackets on the axis. Unbounded, nesting doubles their size. */
  maxCenteringGrowth: 300,
};

/** Font units at scale 1, fitted to the size variants of the font's parenthesis. */
const PARENTHESIS = {
  width: { base: 295, perLength: 0.095, max: 650 },
  thickness: { base: 72, perLength: 0.011, max: 112 },
  outerMargin: 95,
  innerMargin: 35,
  tipSize: 24,
  /** Past twice this length the middle is straight. */
  maxCurveLength: 1800,
};

/** Font units at scale 1 on each side of a vertical bar. */
const BAR_MARGIN = 130;

function isPlainSize(content: VerticalExtent, { scale }: MathStyle): boolean {
  return (
    content.height <= (BRACKET.plainHeight + BRACKET.maxOverflow) * scale &&
    content.depth <= (BRACKET.plainDepth + BRACKET.maxOverflow) * scale
  );
}

function getBracketExtent(content: VerticalExtent, style: MathStyle): VerticalExtent {
  const { scale } = style;
  if (isPlainSize(content, style)) {
    return { height: BRACKET.plainHeight * scale, depth: BRACKET.plainDepth * scale };
  }
  const axis = AXIS_HEIGHT * scale;
  const padding = BRACKET.padding * scale;
  const excessHeight = content.height - axis - (content.depth + axis);
  const growth = Math.min(Math.abs(excessHeight), BRACKET.maxCenteringGrowth * scale);
  return {
    height: content.height + padding + (excessHeight < 0 ? growth : 0),
    depth: content.depth + padding + (excessHeight > 0 ? growth : 0),
  };
}

function getGrownSize(growth: typeof PARENTHESIS.width, length: number, scale: number): number {
  return Math.min(growth.base * scale + growth.perLength * length, growth.max * scale);
}

/** Continues from (tipX, startY) to (tipX, endY), bowing out to `middleX`. */
function createArc(
  tipX: number,
  middleX: number,
  startY: number,
  endY: number,
  scale: number,
): PathSegment[] {
  const halfLength = Math.min(Math.abs(endY - startY) / 2, PARENTHESIS.maxCurveLength * scale);
  const curveY = halfLength * Math.sign(endY - startY);
  const controlX = tipX + 0.6 * (middleX - tipX);
  return [
    [
      'c',
      controlX,
      startY + 0.19 * curveY,
      middleX,
      startY + 0.55 * curveY,
      middleX,
      startY + curveY,
    ],
    ['l', middleX, endY - curveY],
    ['c', middleX, endY - 0.55 * curveY, controlX, endY - 0.19 * curveY, tipX, endY],
  ];
}

function layoutGrownParenthesis(
  side: keyof BracketBoxes,
  { height, depth }: VerticalExtent,
  { scale }: MathStyle,
): Box {
  const width = getGrownSize(PARENTHESIS.width, height + depth, scale);
  const thickness = getGrownSize(PARENTHESIS.thickness, height + depth, scale);
  const tipSize = PARENTHESIS.tipSize * scale;
  const tipX = width - PARENTHESIS.innerMargin * scale;
  const middleX = PARENTHESIS.outerMargin * scale;
  const mapX = (x: number): number => (side === 'open' ? x : width - x);
  const outline = createOutline([
    ['m', mapX(tipX - tipSize), depth],
    ...createArc(mapX(tipX - tipSize), mapX(middleX), depth, -height, scale),
    ['l', mapX(tipX), tipSize - height],
    ...createArc(mapX(tipX), mapX(middleX + thickness), tipSize - height, depth - tipSize, scale),
  ]);
  return createOutlineBox(outline, width, height, depth);
}

export function layoutParentheses(content: VerticalExtent, style: MathStyle): BracketBoxes {
  if (isPlainSize(content, style)) {
    return { open: layoutGlyph('(', 'upright', style), close: layoutGlyph(')', 'upright', style) };
  }
  const extent = getBracketExtent(content, style);
  return {
    open: layoutGrownParenthesis('open', extent, style),
    close: layoutGrownParenthesis('close', extent, style),
  };
}

export function layoutVerticalBar({ height, depth }: VerticalExtent, style: MathStyle): Box {
  const margin = BAR_MARGIN * style.scale;
  return groupBoxes([placeBox(layoutRule(style.ruleThickness, height, depth), margin)], margin);
}

export function layoutAbsoluteValueBars(content: VerticalExtent, style: MathStyle): BracketBoxes {
  const bar = layoutVerticalBar(getBracketExtent(content, style), style);
  return { open: bar, close: bar };
}
