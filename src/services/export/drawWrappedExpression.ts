import { stackDrawings } from './composeDrawings';
import type { Drawing } from '../drawing/shapes';
import { matchBrackets } from '../editor/brackets';
import type { EditorNode, Row } from '../editor/nodes';
import { isOperandEnd } from '../editor/operands';
import { drawExpression } from '../typesetting/drawExpression';

/** Points. An expression shrinks to this size before it is broken into lines. */
const WRAPPED_FONT_SIZE = 14;
const LINE_GAP = 10;
/** Points. The space after an operator, which a term measured alone lacks. */
const TERM_GAP = 3;

/** Splits `row` after each binary operator outside brackets. A phasor r∠θ stays whole. */
function splitAfterOperators(row: Row): Row[] {
  const bracketPairs = matchBrackets(row);
  const isInBrackets = (index: number): boolean =>
    bracketPairs.some(
      ({ openIndex, closeIndex }) => index > (openIndex ?? -1) && index < (closeIndex ?? Infinity),
    );

  const terms: EditorNode[][] = [[]];
  row.forEach((node, index) => {
    terms[terms.length - 1].push(node);
    const isBinary = node.type === 'operator' && node.value !== '∠' && isOperandEnd(row[index - 1]);
    if (isBinary && !isInBrackets(index)) terms.push([]);
  });
  return terms;
}

/** Returns lines of at most `maxWidth`. A term that is wider gets a line of its own. */
export function breakIntoLines(row: Row, maxWidth: number): Row[] {
  const lines: EditorNode[][] = [];
  let remainingWidth = 0;
  for (const term of splitAfterOperators(row)) {
    const { width } = drawExpression(term, { fontSize: WRAPPED_FONT_SIZE });
    if (width > remainingWidth) {
      lines.push([]);
      remainingWidth = maxWidth;
    }
    lines[lines.length - 1].push(...term);
    remainingWidth -= width + TERM_GAP;
  }
  return lines;
}

function fitFontSize(row: Row, maxFontSize: number, maxWidth: number): number {
  const { width } = drawExpression(row, { fontSize: maxFontSize });
  return maxFontSize * Math.min(1, maxWidth / width);
}

/** Draws all of `row` within `maxWidth`. Unlike a list on screen, an export never crops it. */
export function drawWrappedExpression(row: Row, maxFontSize: number, maxWidth: number): Drawing {
  const fontSize = fitFontSize(row, maxFontSize, maxWidth);
  if (fontSize >= WRAPPED_FONT_SIZE) return drawExpression(row, { fontSize });

  const lineDrawings = breakIntoLines(row, maxWidth).map((line) =>
    drawExpression(line, { fontSize: fitFontSize(line, WRAPPED_FONT_SIZE, maxWidth) }),
  );
  return stackDrawings(lineDrawings, LINE_GAP);
}
