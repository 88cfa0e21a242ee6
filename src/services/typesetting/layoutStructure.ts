import {
  createStructureBox,
  getRightEdge,
  measureBoxes,
  type NodeBox,
  placeAfter,
  placeBox,
  type RowBox,
} from './boxes';
import { layoutParentheses } from './layoutBrackets';
import { getFractionPartStyle, layoutFraction } from './layoutFraction';
import { layoutRadical } from './layoutRadical';
import { TEMPLATE_LAYOUTS } from './layoutTemplates';
import {
  getSubscriptOverlap,
  getSubscriptShift,
  getSuperscriptShift,
  layoutText,
  SPACE_AFTER_SCRIPT,
} from './layoutText';
import { getScriptStyle, type MathStyle } from './mathStyle';
import { layoutPlaceholder } from './rectangleBoxes';
import { SLOT_NAMES, type Structure } from '../editor/nodes';
import { isTemplateName } from '../editor/templates';

/** Font units at scale 1. Separates an exponent, and its first cursor position, from the base. */
const SPACE_BEFORE_EXPONENT = 25;

export function getSlotStyle({ type }: Structure, slotIndex: number, style: MathStyle): MathStyle {
  switch (SLOT_NAMES[type][slotIndex]) {
    case 'numerator':
    case 'denominator':
      return getFractionPartStyle(style);
    case 'variable':
      return isTemplateName(type) ? TEMPLATE_LAYOUTS[type].getVariableStyle(style) : style;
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

function layoutPower(base: NodeBox, exponentBox: RowBox, style: MathStyle): NodeBox {
  const shift = getSuperscriptShift(base, exponentBox, style);
  const exponent = placeBox(exponentBox, SPACE_BEFORE_EXPONENT * style.scale, -shift);
  const subscriptExcess = getSubscriptOverlap(base) - getRightEdge(exponent);
  return createStructureBox(
    [exponent],
    [],
    Math.max(SPACE_AFTER_SCRIPT * style.scale, subscriptExcess),
  );
}

function layoutPowerWithoutBase(exponentBox: RowBox, style: MathStyle): NodeBox {
  const base = placeBox(layoutPlaceholder(style));
  const exponent = placeAfter(
    base,
    exponentBox,
    0,
    -getSuperscriptShift(base.box, exponentBox, style),
  );
  return createStructureBox([exponent], [base], SPACE_AFTER_SCRIPT * style.scale);
}

function layoutAtan2([yBox, xBox]: readonly RowBox[], style: MathStyle): NodeBox {
  const brackets = layoutParentheses(measureBoxes([yBox, xBox]), style);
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
  base: NodeBox | null,
  style: MathStyle,
): NodeBox {
  switch (structure.type) {
    case 'fraction':
      return layoutFraction(slots[0], slots[1], style);
    case 'power':
      return base ? layoutPower(base, slots[0], style) : layoutPowerWithoutBase(slots[0], style);
    case 'sqrt':
      return layoutRadical(null, slots[0], style);
    case 'root':
      return layoutRadical(slots[0], slots[1], style);
    case 'atan2':
      return layoutAtan2(slots, style);
    case 'logBase':
      return layoutLogBase(slots, style);
    default:
      return TEMPLATE_LAYOUTS[structure.type].layoutSlots(slots, style, structure);
  }
}
