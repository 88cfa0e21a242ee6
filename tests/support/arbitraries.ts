import fc from 'fast-check';

import { ARROW_KEYS, KEY_IDS, type KeyId } from '@/src/services/editor/keys';
import { DIGITS, EMPTY_EDITOR_STATE, OPERATORS } from '@/src/services/editor/nodes';

import { typeKey } from './typeKeys';

/** Equally likely groups. A uniform choice from `KEY_IDS` would be mostly letters and functions. */
const KEY_GROUPS: readonly (readonly KeyId[])[] = [
  KEY_IDS,
  DIGITS,
  OPERATORS,
  [...ARROW_KEYS, '←', '→', '⌫', '⌫'],
  ['1', '2', 's', 't', 'j', 'π', 'x', 'R', 'xₙ', 'EXP'],
  ['a/b', 'xʸ', 'x²', '√', 'ⁿ√', '∫', 'd/dx', 'sin', '(', ')'],
];

export const keyArbitrary = fc.oneof(...KEY_GROUPS.map((keyIds) => fc.constantFrom(...keyIds)));

/** Short enough that no sequence reaches the size limits or the undo depth. */
export const keySequenceArbitrary = fc.array(keyArbitrary, { maxLength: 48, size: 'max' });

export const editorStateArbitrary = keySequenceArbitrary.map((keyIds) =>
  keyIds.reduce(typeKey, EMPTY_EDITOR_STATE),
);
