import { isStructure, type NodePath, type Row, SLOT_NAMES, type Structure } from '../editor/nodes';
import { getSymbolId } from '../editor/symbols';

interface SymbolOccurrence {
  readonly symbolId: string;
  readonly path: NodePath;
}

/** Rows are immutable, and each edit asks twice: for the parameters and for the plot mode. */
let latest: { row: Row; occurrences: readonly SymbolOccurrence[] } = { row: [], occurrences: [] };

/** Returns the variable that `structure` binds in its body, if its variable slot holds one symbol. */
export function findBoundSymbolId(structure: Structure): string | null {
  if (structure.type !== 'integral' && structure.type !== 'derivative') return null;
  const slot = structure.slots[SLOT_NAMES[structure.type].indexOf('variable')];
  return slot.length === 1 && slot[0].type === 'symbol' ? getSymbolId(slot[0]) : null;
}

function collectFreeSymbols(row: Row): SymbolOccurrence[] {
  const occurrences: SymbolOccurrence[] = [];

  function visitStructure(structure: Structure, path: NodePath, boundIds: readonly string[]): void {
    const boundId = findBoundSymbolId(structure);
    for (let slotIndex = 0; slotIndex < structure.slots.length; slotIndex++) {
      const slotName = SLOT_NAMES[structure.type][slotIndex];
      if (slotName === 'variable') continue;
      const slotBoundIds = slotName === 'body' && boundId ? [...boundIds, boundId] : boundIds;
      visitRow(structure.slots[slotIndex], [...path, slotIndex], slotBoundIds);
    }
  }

  function visitRow(nodes: Row, rowPath: NodePath, boundIds: readonly string[]): void {
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      if (node.type === 'symbol') {
        const symbolId = getSymbolId(node);
        if (!boundIds.includes(symbolId)) occurrences.push({ symbolId, path: [...rowPath, index] });
      } else if (isStructure(node)) {
        visitStructure(node, [...rowPath, index], boundIds);
      }
    }
  }

  visitRow(row, [], []);
  return occurrences;
}

/** Lists, in cursor order, the symbols that no integral or derivative binds. `row` may be unfinished. */
export function listFreeSymbols(row: Row): readonly SymbolOccurrence[] {
  if (latest.row !== row) latest = { row, occurrences: collectFreeSymbols(row) };
  return latest.occurrences;
}
