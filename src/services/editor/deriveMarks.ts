import { deriveDegreeSigns } from './degreeSign';
import { deriveProductDots } from './formulaCalls';
import type { EditorState, Formulas } from './nodes';

/**
 * Updates the marks that follow from an expression and its formulas: the ° that ∠ supplies, and the
 * dot of C·(…). It runs after every edit, and returns `state` itself when they are up to date.
 */
export function deriveMarks(state: EditorState, formulas: Formulas): EditorState {
  const row = deriveProductDots(state.row, formulas);
  return deriveDegreeSigns(row === state.row ? state : { row, cursor: state.cursor }, formulas);
}
