import type { Variable } from './variable';
import type { SymbolToken } from '../editor/nodes';
import { getSymbolId, parseSymbolId } from '../editor/symbols';
import { createSymbol } from '../editor/tokens';

const CAPITALS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Up to six digits, so that adding 1 is exact. */
const SERIES_SUBSCRIPT = /^\d{1,6}$/;

function findNextInSeries({ name, subscript }: SymbolToken, takenIds: readonly string[]): string {
  const next = createSymbol(name, String(Number(subscript ?? 0) + 1));
  return takenIds.includes(getSymbolId(next))
    ? findNextInSeries(next, takenIds)
    : getSymbolId(next);
}

/**
 * Returns a symbol id that neither `variables` nor `reservedIds` has: the next in the most recent
 * series (Z₂ after Z₁), or else the first free capital.
 */
export function findFreeName(
  variables: readonly Variable[],
  reservedIds: readonly string[],
): string {
  const symbolIds = variables.map(({ symbolId }) => symbolId);
  const takenIds = [...symbolIds, ...reservedIds];
  const series = symbolIds
    .map(parseSymbolId)
    .find(({ subscript = '' }) => SERIES_SUBSCRIPT.test(subscript));
  const capital = CAPITALS.find((letter) => !takenIds.includes(letter));
  return capital && !series ? capital : findNextInSeries(series ?? createSymbol('A'), takenIds);
}
