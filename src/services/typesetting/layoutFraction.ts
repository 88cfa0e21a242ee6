import {
  type Box,
  createStructureBox,
  type NodeBox,
  placeBox,
  type PlacedBox,
  type RowBox,
} from './boxes';
import { AXIS_HEIGHT, getScriptStyle, type MathStyle } from './mathStyle';
import { layoutRule } from './rectangleBoxes';

/** Font units at scale 1. */
const FRACTION = {
  margin: 90,
  barOverhang: 70,
  gap: 100,
  /** Space reserved next to the bar, so that typing a bracket or a square moves no baseline. */
  minNumeratorDepth: 200,
  minDenominatorHeight: 860,
};

interface FractionParts<Content extends Box> {
  readonly numerator: PlacedBox<Content>;
  readonly denominator: PlacedBox<Content>;
  readonly bar: PlacedBox;
}

/** Fractions on the main line keep their size however deeply they nest, so they stay tappable. */
export function getFractionPartStyle(style: MathStyle): MathStyle {
  return style.level === 0 ? style : getScriptStyle(style);
}

export function placeFractionParts<Content extends Box>(
  numerator: Content,
  denominator: Content,
  style: MathStyle,
): FractionParts<Content> {
  const { scale, ruleThickness } = style;
  const isScript = style.level > 0;
  const margin = FRACTION.margin * scale;
  const barWidth = Math.max(numerator.width, denominator.width) + 2 * FRACTION.barOverhang * scale;
  const centerX = margin + barWidth / 2;
  const axisY = -AXIS_HEIGHT * scale;
  const gap = FRACTION.gap * scale + ruleThickness / 2;
  const numeratorDepth = Math.max(numerator.depth, isScript ? 0 : FRACTION.minNumeratorDepth);
  const denominatorHeight = Math.max(
    denominator.height,
    isScript ? 0 : FRACTION.minDenominatorHeight,
  );
  return {
    numerator: placeBox(numerator, centerX - numerator.width / 2, axisY - gap - numeratorDepth),
    denominator: placeBox(
      denominator,
      centerX - denominator.width / 2,
      axisY + gap + denominatorHeight,
    ),
    bar: placeBox(layoutRule(barWidth, ruleThickness / 2, ruleThickness / 2), margin, axisY),
  };
}

export function layoutFraction(numerator: RowBox, denominator: RowBox, style: MathStyle): NodeBox {
  const parts = placeFractionParts(numerator, denominator, style);
  const slots = [parts.numerator, parts.denominator];
  const box = createStructureBox(slots, [parts.bar], FRACTION.margin * style.scale);
  return Object.assign(box, { hasStackedSlots: true });
}
