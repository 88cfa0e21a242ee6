import {
  type Box,
  createStructureBox,
  groupBoxes,
  type NodeBox,
  placeAfter,
  placeBox,
  type RowBox,
} from './boxes';
import { layoutParentheses } from './layoutBrackets';
import { layoutDerivative, layoutIntegral } from './layoutCalculus';
import { getFractionPartStyle, layoutFraction } from './layoutFraction';
import { layoutRadical } from './layoutRadical';
import {
  getSubscriptShift,
  getSuperscriptShift,
  layoutText,
  SPACE_AFTER_SCRIPT,
} from './layoutText';
import { getScriptStyle, type MathStyle } from './mathStyle';
import { layoutPlaceholder } from './rectangleBoxes';
import { SLOT_NAMES, type Structure } from '../editor/nodes';

/** Font units at scale 1. Separates an exponent, and its first cursor position, from the base. */
const SPACE_BEFORE_EXPONENT = 25;

export function getSlotStyle({ type }: Structure, slotIndex: number, style: MathStyle): MathStyle {
  switch (SLOT_NAMES[type][slotIndex]) {
    case 'numerator':
    case 'denominator':
      return getFractionPartStyle(style);
    case 'variable':
      return type === 'derivative' ? getFractionPartStyle(style) : style;
    case 'exponent':
    case 'base':
    case 'lower':
    case 'upper':
    case 'point':
      return getScriptStyle(style);
    case 'degree':
      return getScriptStyle(getScriptStyle(style));
    case 'radicand':
    case 'argument':
    case 'body':
    case 'x':
    case 'y':
      return style;
  }
}

/** A power without a base shows a placeholder where the base belongs. */
function layoutPower(base: Box | null, exponent: RowBox, style: MathStyle): NodeBox {
  const shownBase = base ?? layoutPlaceholder(style);
  const x = (base ? 0 : shownBase.width) + SPACE_BEFORE_EXPONENT * style.scale;
  return createStructureBox(
    [placeBox(exponent, x, -getSuperscriptShift(shownBase, exponent, style))],
    base ? [] : [placeBox(shownBase)],
    SPACE_AFTER_SCRIPT * style.scale,
  );
}

function layoutAtan2([yBox, xBox]: readonly RowBox[], style: MathStyle): NodeBox {
  const brackets = layoutParentheses(groupBoxes([placeBox(yBox), placeBox(xBox)]), style);
  const name = placeBox(layoutText('atan2', 'upright', style));
  const open = placeAfter(name, brackets.open);
  const y = placeAfter(open, yBox);
  const comma = placeAfter(y, layoutText(', ', 'upright', style));
  const x = placeAfter(comma, xBox);
  return createStructureBox([y, x], [name, open, comma, placeAfter(x, brackets.close)]);
}

function layoutLogBase([baseBox, argumentBox]: readonly RowBox[], style: MathStyle): NodeBox {
  const brackets = layoutParentheses(argumentBox, style);
  const name = placeBox(layoutText('log', 'upright', style));
  const base = placeAfter(name, baseBox, 0, getSubscriptShift(name.box, baseBox, style));
  const open = placeAfter(base, brackets.open, SPACE_AFTER_SCRIPT * style.scale);
  const argument = placeAfter(open, argumentBox);
  return createStructureBox([base, argument], [name, open, placeAfter(argument, brackets.close)]);
}

/** `base` is the box of the operand before `structure`, or null. Only a power depends on it. */
export function layoutStructure(
  structure: Structure,
  slots: readonly RowBox[],
  base: Box | null,
  style: MathStyle,
): NodeBox {
  switch (structure.type) {
    case 'fraction':
      return layoutFraction(slots[0], slots[1], style);
    case 'power':
      return layoutPower(base, slots[0], style);
    case 'sqrt':
      return layoutRadical(null, slots[0], style);
    case 'root':
      return layoutRadical(slots[0], slots[1], style);
    case 'atan2':
      return layoutAtan2(slots, style);
    case 'logBase':
      return layoutLogBase(slots, style);
    case 'integral':
      return layoutIntegral(slots, style);
    case 'derivative':
      return layoutDerivative(slots, structure.slots[0], style);
  }
}
