import type { MathStyle } from './mathStyle';
import { findConstant } from '../constants/catalogue';
import { type EditorNode, isStructure, type Operator, type Row } from '../editor/nodes';
import { isOperandEnd } from '../editor/operands';
import { isTemplateName } from '../editor/templates';

/** Font units on the main line: TeX's medium and thin spaces, and the space around ∠ and E. */
const OPERATOR_SPACE = 200;
const THIN_SPACE = 160;
const HAIR_SPACE = 40;

/** Scripts are set tight. TeX drops their spaces; a little is kept here for the cursor. */
const SCRIPT_SPACE_RATIO = 0.25;

/** Returns the space on both sides of `operator`. A sign with no left operand has none. */
function getOperatorSpace(operator: Operator, previous: EditorNode | undefined): number {
  switch (operator) {
    case '∠':
      return HAIR_SPACE;
    case '+':
    case '−':
      return isOperandEnd(previous) ? OPERATOR_SPACE : 0;
    default:
      return OPERATOR_SPACE;
  }
}

/** Tells whether `node` starts with a word or a large operator, which a factor must not touch. */
function startsWithName(node: EditorNode): boolean {
  switch (node.type) {
    case 'function':
    case 'atan2':
    case 'logBase':
      return true;
    case 'constant':
      return findConstant(node.id)?.symbol.length !== 1;
    default:
      return isTemplateName(node.type);
  }
}

/** Tells whether a digit straight after `node` would seem to continue it, as in 2²3. */
function needsSpaceBeforeDigit(node: EditorNode): boolean {
  return isStructure(node) || (node.type === 'symbol' && node.subscript !== undefined);
}

/** Returns the space between the nodes at `index - 1` and `index`, for `index` >= 1. */
export function getSpaceBefore(row: Row, index: number, style: MathStyle): number {
  const previous = row[index - 1];
  const node = row[index];
  if (node.type === 'digit' && previous.type === 'digit') return 0;
  const space = Math.max(
    previous.type === 'operator' ? getOperatorSpace(previous.value, row[index - 2]) : 0,
    node.type === 'operator' ? getOperatorSpace(node.value, previous) : 0,
    previous.type === 'exponentMarker' || node.type === 'exponentMarker' ? HAIR_SPACE : 0,
  );
  if (space > 0)
    return style.level === 0 ? space : Math.round(space * SCRIPT_SPACE_RATIO * style.scale);
  const needsThinSpace =
    node.type === 'digit'
      ? needsSpaceBeforeDigit(previous)
      : startsWithName(node) && isOperandEnd(previous);
  return needsThinSpace ? Math.round(THIN_SPACE * style.scale) : 0;
}
