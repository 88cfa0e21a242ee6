import { insertAtCursor } from '@/src/services/editor/cursor';
import type { EditorNode, EditorState, Row } from '@/src/services/editor/nodes';
import { createSymbol } from '@/src/services/editor/tokens';

import { typeKeys } from './typeKeys';

function serializeNode(node: EditorNode): string {
  switch (node.type) {
    case 'digit':
    case 'operator':
    case 'postfix':
      return node.value;
    case 'prefix':
      return `{${node.value}}`;
    case 'symbol':
      return node.subscript === undefined
        ? node.name
        : `${node.name}_[${node.subscript}${node.isSubscriptOpen ? '…' : ''}]`;
    case 'exponentMarker':
      return 'E';
    case 'infinity':
      return '∞';
    case 'constant':
      return `{${node.id}}`;
    case 'recalled':
      return `{${node.label}=${node.value.re}}`;
    case 'function':
      return `${node.name}(`;
    case 'openBracket':
      return '(';
    case 'closeBracket':
      return ')';
    case 'fraction':
      return `[${node.slots.map(serializeRow).join('/')}]`;
    case 'power':
      return `^[${serializeRow(node.slots[0])}]`;
    default:
      return `${node.type}[${node.slots.map(serializeRow).join(',')}]`;
  }
}

function serializeRow(row: Row): string {
  return row.map(serializeNode).join('');
}

/** Writes slots in square brackets, named tokens in braces, and the cursor as "|". */
export function serializeEditorState(state: EditorState): string {
  return serializeRow(insertAtCursor(state, [createSymbol('|')]).row);
}

export function serializeTypedKeys(keys: string): string {
  return serializeEditorState(typeKeys(keys));
}
