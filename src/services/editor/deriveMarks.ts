import { deriveDegreeSigns } from './degreeSign';
import { deriveProductDots } from './formulaCalls';
import { type EditorState, type Formulas, isStructure, type Row } from './nodes';

/** Tells whether `row` holds a derived mark, or an ∠ that supplies one. */
function hasMarks(row: Row): boolean {
  for (let index = 0; index < row.length; index++) {
    const node = row[index];
    switch (node.type) {
      case 'digit':
        break;
      case 'operator':
        if (node.suppliesDegreeSign) return true;
        break;
      case 'openBracket':
        if (node.hasProductDot) return true;
        break;
      case 'closeBracket':
      case 'postfix':
        if (node.isSupplied) return true;
        break;
      default:
        if (isStructure(node) && node.slots.some(hasMarks)) return true;
    }
  }
  return false;
}

/**
 * Updates the marks that follow from an expression and its formulas: the ° that ∠ supplies, and the
 * dot of C·(…). It runs after every edit, and returns `state` itself when they are up to date.
 */
export function deriveMarks(state: EditorState, formulas: Formulas): EditorState {
  if (formulas.size === 0 && !hasMarks(state.row)) return state;
  const row = deriveProductDots(state.row, formulas);
  return deriveDegreeSigns(row === state.row ? state : { row, cursor: state.cursor }, formulas);
}
