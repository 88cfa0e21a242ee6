import { isOpeningBracket } from '../editor/brackets';
import { listFreeSymbols } from '../editor/freeSymbols';
import { isStructure, NO_FORMULAS, type Row, type SymbolToken } from '../editor/nodes';
import { getSymbolId } from '../editor/symbols';
import { CLOSE_BRACKET, createSymbol } from '../editor/tokens';
import { measureRow, splitRow } from '../typesetting/lineBreaking';

export interface Abbreviation {
  readonly symbol: SymbolToken;
  readonly definition: Row;
}

interface AbbreviatedRow {
  readonly mainRow: Row;
  /** A definition may use the symbols of later abbreviations. */
  readonly abbreviations: readonly Abbreviation[];
}

/** Yields A₁, A₂, … without the symbols of `rows`. */
export function* generateUnusedSymbols(rows: readonly Row[]): Generator<SymbolToken, never> {
  const usedIds = listFreeSymbols(rows.flat(), NO_FORMULAS);
  for (let index = 1; ; index += 1) {
    const symbol = createSymbol('A', String(index));
    if (!usedIds.includes(getSymbolId(symbol))) yield symbol;
  }
}

/**
 * A structure or a bracket group cannot span lines. Where one is wider than `maxWidth` ems, its
 * wide parts are replaced with symbols, as in "A₁/A₂, A₁ = …". `row` has balanced brackets.
 */
export function abbreviateRow(
  row: Row,
  maxWidth: number,
  unusedSymbols: Iterator<SymbolToken, never>,
): AbbreviatedRow {
  const queue: Abbreviation[] = [];

  function replaceWidePart(part: Row): Row {
    // Two parts can sit side by side, as in atan2(y, x).
    if (measureRow(part) <= maxWidth / 2) return part;
    const symbol = unusedSymbols.next().value;
    queue.push({ symbol, definition: part });
    return [symbol];
  }

  function shortenGroup(group: Row): Row {
    const [node] = group;
    if (measureRow(group) <= maxWidth) return group;
    if (isStructure(node)) return [{ ...node, slots: node.slots.map(replaceWidePart) }];
    if (isOpeningBracket(node))
      return [node, ...replaceWidePart(group.slice(1, -1)), CLOSE_BRACKET];
    return group;
  }

  function shortenRow(longRow: Row): Row {
    return splitRow(longRow, () => true).flatMap(shortenGroup);
  }

  const mainRow = shortenRow(row);
  const abbreviations: Abbreviation[] = [];
  // Shortening a definition can append to `queue`.
  for (const { symbol, definition } of queue) {
    abbreviations.push({ symbol, definition: shortenRow(definition) });
  }
  return { mainRow, abbreviations };
}
