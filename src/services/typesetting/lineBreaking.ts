import { layoutRow } from './layoutRow';
import { UNITS_PER_EM } from './mathStyle';
import { isOpeningBracket } from '../editor/brackets';
import type { EditorNode, Row } from '../editor/nodes';
import { isNumberPart, isOperandEnd, isSuffix } from '../editor/operands';

// Rows have balanced brackets, and widths are in ems.

/** The space after an operator, which a term measured alone lacks. */
const TERM_GAP = 0.22;

export function measureRow(row: Row): number {
  return layoutRow(row).width / UNITS_PER_EM;
}

/** Splits `row` before each index outside brackets for which `isStart` is true. */
export function splitRow(row: Row, isStart: (row: Row, index: number) => boolean): Row[] {
  const segments: EditorNode[][] = [];
  let bracketDepth = 0;
  row.forEach((node, index) => {
    if (index === 0 || (bracketDepth === 0 && isStart(row, index))) segments.push([]);
    segments[segments.length - 1].push(node);
    if (isOpeningBracket(node)) bracketDepth += 1;
    if (node.type === 'closeBracket') bracketDepth -= 1;
  });
  return segments;
}

/** A term starts after a binary operator. A phasor r∠θ is one term. */
function isTermStart(row: Row, index: number): boolean {
  const previous = row[index - 1];
  return previous.type === 'operator' && previous.value !== '∠' && isOperandEnd(row[index - 2]);
}

function isFactorStart(row: Row, index: number): boolean {
  const node = row[index];
  const isInsideNumber = isNumberPart(row, index - 1) && isNumberPart(row, index);
  return (
    isOperandEnd(row[index - 1]) && node.type !== 'operator' && !isSuffix(node) && !isInsideNumber
  );
}

/** Breaks between terms, and between the factors of a term wider than `maxWidth`. */
export function breakIntoLines(row: Row, maxWidth: number): Row[] {
  const segments = splitRow(row, isTermStart).flatMap((term) =>
    measureRow(term) <= maxWidth ? [term] : splitRow(term, isFactorStart),
  );
  const lines: EditorNode[][] = [];
  let remainingWidth = 0;
  for (const segment of segments) {
    const width = measureRow(segment);
    if (width > remainingWidth) {
      lines.push([]);
      remainingWidth = maxWidth;
    }
    lines[lines.length - 1].push(...segment);
    remainingWidth -= width + TERM_GAP;
  }
  return lines;
}
