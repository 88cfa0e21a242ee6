import {
  type Box,
  concatenateBoxes,
  createStructureBox,
  groupBoxes,
  type NodeBox,
  placeAfter,
  placeBox,
  type RowBox,
} from './boxes';
import { layoutParentheses, layoutVerticalBar } from './layoutBrackets';
import { getFractionPartStyle, placeFractionParts } from './layoutFraction';
import { layoutGlyph } from './layoutText';
import { layoutToken } from './layoutToken';
import { getScriptStyle, type MathStyle } from './mathStyle';
import { getSlot, type Row, type Structure } from '../editor/nodes';
import type { TemplateName } from '../editor/templates';

interface TemplateLayout {
  readonly getVariableStyle: (style: MathStyle) => MathStyle;
  readonly layoutSlots: (
    slots: readonly RowBox[],
    style: MathStyle,
    structure: Structure,
  ) => NodeBox;
}

/** Font units at scale 1. */
const INTEGRAL = {
  upperLimitGap: 40,
  /** How far each limit reaches from the sign's end towards the axis. */
  limitInset: 330,
  bodyGap: 130,
  differentialGap: 190,
  spaceAfter: 90,
};

/** The fraction of the slanted sign's width at which the lower limit starts. */
const LOWER_LIMIT_RATIO = 0.62;

/** Font units at scale 1. */
const DERIVATIVE = { bodyGap: 90, pointInset: 430, spaceAfter: 80 };

/** Font units at scale 1. */
const SUM = { limitGap: 110, sideMargin: 50 };

/** Sets ∫ with its limits, the body, and d with the variable. */
function layoutIntegral(
  [lowerBox, upperBox, bodyBox, variableBox]: readonly RowBox[],
  style: MathStyle,
): NodeBox {
  const { scale } = style;
  const sign = placeBox(layoutGlyph('∫', 'upright', style));
  const inset = INTEGRAL.limitInset * scale;
  const lowerY = sign.box.depth - inset + lowerBox.height;
  const upperY = inset - sign.box.height - upperBox.depth;
  const lower = placeBox(lowerBox, LOWER_LIMIT_RATIO * sign.box.width, lowerY);
  const upper = placeAfter(sign, upperBox, INTEGRAL.upperLimitGap * scale, upperY);
  const body = placeBox(bodyBox, groupBoxes([lower, upper]).width + INTEGRAL.bodyGap * scale);
  const letterD = placeAfter(
    body,
    layoutGlyph('d', 'upright', style),
    INTEGRAL.differentialGap * scale,
  );
  const variable = placeAfter(letterD, variableBox);
  return createStructureBox(
    [lower, upper, body, variable],
    [sign, letterD],
    INTEGRAL.spaceAfter * scale,
  );
}

/** Repeats the variable as "x =" before the point, once the variable's slot holds one symbol. */
function layoutPointLabel(variable: Row, style: MathStyle): Box {
  const [symbol] = variable;
  return concatenateBoxes(
    variable.length === 1 && symbol.type === 'symbol'
      ? [layoutToken(symbol, style), layoutGlyph('=', 'upright', style)]
      : [],
  );
}

/** Sets d/dx, the body in brackets, and an evaluation bar with the point at its foot. */
function layoutDerivative(
  [variableBox, bodyBox, pointBox]: readonly RowBox[],
  style: MathStyle,
  structure: Structure,
): NodeBox {
  const { scale } = style;
  const letterD = layoutGlyph('d', 'upright', variableBox.style);
  const { numerator, denominator, bar } = placeFractionParts(
    letterD,
    concatenateBoxes([letterD, variableBox]),
    style,
  );
  const lowerD = placeBox(letterD, denominator.x, denominator.y);
  const variable = placeAfter(lowerD, variableBox, 0, denominator.y);

  const brackets = layoutParentheses(bodyBox, style);
  const open = placeAfter(bar, brackets.open, DERIVATIVE.bodyGap * scale);
  const body = placeAfter(open, bodyBox);
  const close = placeAfter(body, brackets.close);

  const extent = groupBoxes([numerator, denominator, close]);
  const evaluationBar = placeAfter(close, layoutVerticalBar(extent, style));
  const pointY = extent.depth - DERIVATIVE.pointInset * scale + pointBox.height;
  const variableRow = getSlot(structure, 'variable');
  const label = placeAfter(evaluationBar, layoutPointLabel(variableRow, pointBox.style), 0, pointY);
  return createStructureBox(
    [variable, body, placeAfter(label, pointBox, 0, pointY)],
    [numerator, bar, lowerD, open, close, evaluationBar, label],
    DERIVATIVE.spaceAfter * scale,
  );
}

/** Sets Σ with "n =" and the lower limit under it, the upper limit over it, and the body in brackets. */
function layoutSum(
  [variableBox, lowerBox, upperBox, bodyBox]: readonly RowBox[],
  style: MathStyle,
): NodeBox {
  const signBox = layoutGlyph('∑', 'upright', style);
  const equalsBox = layoutGlyph('=', 'upright', lowerBox.style);
  const startBox = concatenateBoxes([variableBox, equalsBox, lowerBox]);
  const width =
    Math.max(signBox.width, startBox.width, upperBox.width) + 2 * SUM.sideMargin * style.scale;
  const gap = SUM.limitGap * style.scale;
  const lowerY = signBox.depth + gap + startBox.height;

  const sign = placeBox(signBox, (width - signBox.width) / 2);
  const variable = placeBox(variableBox, (width - startBox.width) / 2, lowerY);
  const equals = placeAfter(variable, equalsBox, 0, lowerY);
  const lower = placeAfter(equals, lowerBox, 0, lowerY);
  const upper = placeBox(
    upperBox,
    (width - upperBox.width) / 2,
    -signBox.height - gap - upperBox.depth,
  );

  const brackets = layoutParentheses(bodyBox, style);
  const open = placeBox(brackets.open, width);
  const body = placeAfter(open, bodyBox);
  return createStructureBox(
    [variable, lower, upper, body],
    [sign, equals, open, placeAfter(body, brackets.close)],
  );
}

export const TEMPLATE_LAYOUTS: Readonly<Record<TemplateName, TemplateLayout>> = {
  integral: { getVariableStyle: (style) => style, layoutSlots: layoutIntegral },
  derivative: { getVariableStyle: getFractionPartStyle, layoutSlots: layoutDerivative },
  sum: { getVariableStyle: getScriptStyle, layoutSlots: layoutSum },
};
