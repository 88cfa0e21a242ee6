import { isStructure, type Row } from './nodes';

/** Nodes per expression, counting each subscript character. Bounds the cost of a key press. */
export const MAX_NODE_COUNT = 1000;

/** Levels of structures and brackets. Hermes' JSON.stringify throws past about 127 structures. */
export const MAX_DEPTH = 100;

interface RowSize {
  readonly nodeCount: number;
  readonly depth: number;
}

/** Stops descending past `MAX_DEPTH` structures, so that no input overflows the stack. */
function measureRow(row: Row, structureDepth: number): RowSize {
  let nodeCount = row.length;
  let level = 0;
  let minLevel = 0;
  let maxLevel = 0;
  for (let index = 0; index < row.length; index++) {
    const node = row[index];
    switch (node.type) {
      case 'digit':
      case 'operator':
        break;
      case 'symbol':
        nodeCount += node.subscript?.length ?? 0;
        break;
      case 'closeBracket':
        level -= 1;
        minLevel = Math.min(minLevel, level);
        break;
      case 'openBracket':
      case 'function':
        level += 1;
        maxLevel = Math.max(maxLevel, level);
        break;
      default:
        if (!isStructure(node) || structureDepth > MAX_DEPTH) break;
        for (const slot of node.slots) {
          const slotSize = measureRow(slot, structureDepth + 1);
          nodeCount += slotSize.nodeCount;
          maxLevel = Math.max(maxLevel, level + 1 + slotSize.depth);
        }
    }
  }
  // A negative `minLevel` counts the opening brackets that are implied at the row's start.
  return { nodeCount, depth: maxLevel - minLevel };
}

/** Returns the message for a row that exceeds a size limit, or null. */
export function findLimitError(row: Row): string | null {
  const { nodeCount, depth } = measureRow(row, 0);
  if (depth > MAX_DEPTH) {
    return `Expression is nested too deeply: the limit is ${MAX_DEPTH} levels`;
  }
  if (nodeCount > MAX_NODE_COUNT) {
    return `Expression is too long: the limit is ${MAX_NODE_COUNT} symbols`;
  }
  return null;
}
