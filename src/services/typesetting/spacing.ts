import type { MathStyle } from './mathStyle';
import { findConstant } from '../constants/catalogue';
import { type EditorNode, isStructure, type Row } from '../editor/nodes';
import { isOperandEnd } from '../editor/operands';
import { isSign } from '../editor/tokens';

/** Font units on the main line: TeX's medium and thin spaces, and the space around ∠ and E. */
const OPERATOR_SPACE = 200;
const THIN_SPACE = 160;
const HAIR_SPACE = 40;

/** Scripts are set tight. TeX drops their spaces; a little is kept here for the cursor. */
const SCRIPT_SPACE_RATIO = 0.25;

/** Returns the space that the node at `index` needs on both of its sides. */
function getSurroundingSpace(row: Row, index: number): number {
  const node = row[index];
  switch (node.type) {
    case 'operator':
      if (node.value === '∠') return HAIR_SPACE;
      return isSign(node) && !isOperandEnd(row[index - 1]) ? 0 : OPERATOR_SPACE;
    case 'exponentMarker':
      return HAIR_SPACE;
    default:
      return 0;
  }
}

/** Tells whether `node` starts with a word or a large operator, which a factor must not touch. */
function startsWithName(node: EditorNode): boolean {
  switch (node.type) {
    case 'function':
    case 'atan2':
    case 'logBase':
    case 'integral':
      return true;
    case 'constant':
      return findConstant(node.id)?.symbol.length !== 1;
    default:
      return false;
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
  const space = Math.max(getSurroundingSpace(row, index - 1), getSurroundingSpace(row, index));
  if (space > 0)
    return style.level === 0 ? space : Math.round(space * SCRIPT_SPACE_RATIO * style.scale);
  const needsThinSpace =
    node.type === 'digit'
      ? needsSpaceBeforeDigit(previous)
      : startsWithName(node) && isOperandEnd(previous);
  return needsThinSpace ? Math.round(THIN_SPACE * style.scale) : 0;
}
