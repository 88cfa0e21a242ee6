import union from 'lodash/union';

import { type Formulas, getSlot, isStructure, type Row, SLOT_NAMES, type Structure } from './nodes';
import { getSymbolId } from './symbols';
import { isTemplateName } from './templates';

/** Each formula is scanned once, however many others use it. */
const formulaSymbolCaches = new WeakMap<Formulas, Map<string, readonly string[]>>();

/** Returns the variable that `structure` binds in its body, if its variable slot holds one symbol. */
export function findBoundSymbolId(structure: Structure): string | null {
  if (!isTemplateName(structure.type)) return null;
  const slot = getSlot(structure, 'variable');
  return slot.length === 1 && slot[0].type === 'symbol' ? getSymbolId(slot[0]) : null;
}

/** Lists the free symbols of the formula of `symbolId`, or none if that letter has no formula. */
export function listFormulaSymbols(symbolId: string, formulas: Formulas): readonly string[] {
  const row = formulas.get(symbolId);
  if (!row) return [];
  const cache = formulaSymbolCaches.get(formulas) ?? new Map<string, readonly string[]>();
  formulaSymbolCaches.set(formulas, cache);
  let symbolIds = cache.get(symbolId);
  if (!symbolIds) {
    // The empty entry ends the recursion of a cycle.
    cache.set(symbolId, []);
    symbolIds = listFreeSymbols(row, formulas);
    cache.set(symbolId, symbolIds);
    // The other formulas of a cycle were scanned while this entry was empty.
    for (const [otherId, otherIds] of cache) {
      if (otherIds.includes(symbolId)) cache.set(otherId, union(otherIds, symbolIds));
    }
  }
  return symbolIds;
}

/**
 * Lists, by first appearance, the ids of the symbols that no template binds, in `row` and in the
 * formulas that it uses. Any of the rows may be unfinished.
 */
export function listFreeSymbols(row: Row, formulas: Formulas): string[] {
  const symbolIds = new Set<string>();

  function visitSymbol(symbolId: string, boundIds: readonly string[]): void {
    if (boundIds.includes(symbolId)) return;
    symbolIds.add(symbolId);
    for (const innerId of listFormulaSymbols(symbolId, formulas)) {
      if (!boundIds.includes(innerId)) symbolIds.add(innerId);
    }
  }

  function visitStructure(structure: Structure, boundIds: readonly string[]): void {
    const boundId = findBoundSymbolId(structure);
    for (let slotIndex = 0; slotIndex < structure.slots.length; slotIndex++) {
      const slotName = SLOT_NAMES[structure.type][slotIndex];
      if (slotName === 'variable') continue;
      const slotBoundIds = slotName === 'body' && boundId ? [...boundIds, boundId] : boundIds;
      visitRow(structure.slots[slotIndex], slotBoundIds);
    }
  }

  function visitRow(nodes: Row, boundIds: readonly string[]): void {
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      if (node.type === 'symbol') visitSymbol(getSymbolId(node), boundIds);
      else if (isStructure(node)) visitStructure(node, boundIds);
    }
  }

  visitRow(row, []);
  return [...symbolIds];
}
