import uniq from 'lodash/uniq';

import { listFreeSymbols } from './freeSymbols';
import type { Row } from '../editor/nodes';
import { isParameterSymbol, parseSymbolId } from '../editor/symbols';

/** Lists the ids of the free parameters by first appearance. `row` may be unfinished. */
export function listParameters(row: Row): string[] {
  const symbolIds = uniq(listFreeSymbols(row).map(({ symbolId }) => symbolId));
  return symbolIds.filter((symbolId) => isParameterSymbol(parseSymbolId(symbolId)));
}
