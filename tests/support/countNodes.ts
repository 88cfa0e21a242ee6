import sumBy from 'lodash/sumBy';

import { isStructure, type Row } from '@/src/services/editor/nodes';

export function countNodes(row: Row): number {
  return sumBy(row, (node) => 1 + (isStructure(node) ? sumBy(node.slots, countNodes) : 0));
}
