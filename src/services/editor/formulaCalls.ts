import { listFormulaSymbols } from './freeSymbols';
import { type EditorNode, type Formulas, isStructure, type Row } from './nodes';
import { getSymbolId, isPlotVariable } from './symbols';
import { OPEN_BRACKET } from './tokens';

/** The nodes of "(s)". */
export const FORMULA_ARGUMENT_LENGTH = 3;

const DOTTED_BRACKET: EditorNode = { type: 'openBracket', hasProductDot: true };

function isFormulaLetter(node: EditorNode | undefined, formulas: Formulas): boolean {
  return node?.type === 'symbol' && formulas.has(getSymbolId(node));
}

/** Tells whether C(s) starts at `index`, for a formula C in the plot variable s. It reads as C. */
export function isFormulaCall(row: Row, index: number, formulas: Formulas): boolean {
  const letter = row[index];
  if (letter.type !== 'symbol' || row[index + 1]?.type !== 'openBracket') return false;
  const [argument, next] = row.slice(index + 2, index + 4);
  if (argument?.type !== 'symbol' || (next && next.type !== 'closeBracket')) return false;
  const argumentId = getSymbolId(argument);
  return (
    isPlotVariable(argumentId) &&
    listFormulaSymbols(getSymbolId(letter), formulas).includes(argumentId)
  );
}

function deriveProductDot(row: Row, index: number, formulas: Formulas): EditorNode {
  const node = row[index];
  if (isStructure(node)) {
    const slots = node.slots.map((slot) => deriveProductDots(slot, formulas));
    const isUnchanged = slots.every((slot, slotIndex) => slot === node.slots[slotIndex]);
    return isUnchanged ? node : { type: node.type, slots };
  }
  if (node.type !== 'openBracket') return node;
  const isProduct =
    isFormulaLetter(row[index - 1], formulas) && !isFormulaCall(row, index - 1, formulas);
  if (isProduct === (node.hasProductDot ?? false)) return node;
  return isProduct ? DOTTED_BRACKET : OPEN_BRACKET;
}

/** Marks each bracket that multiplies a formula, as in C·(s + 1). Unchanged rows keep their identity. */
export function deriveProductDots(row: Row, formulas: Formulas): Row {
  let nodes: EditorNode[] | undefined;
  for (let index = 0; index < row.length; index++) {
    const node = deriveProductDot(row, index, formulas);
    if (node !== row[index]) (nodes ??= row.slice())[index] = node;
  }
  return nodes ?? row;
}
