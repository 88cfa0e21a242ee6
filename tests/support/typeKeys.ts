import { applyKey } from '@/src/services/editor/applyKey';
import { deriveMarks } from '@/src/services/editor/deriveMarks';
import { KEY_IDS, type KeyId } from '@/src/services/editor/keys';
import { type EditorState, EMPTY_EDITOR_STATE, NO_FORMULAS } from '@/src/services/editor/nodes';

/** Splits space-separated key ids, and throws on one that is not in `validKeyIds`. */
export function parseKeys<Id extends string>(keys: string, validKeyIds: readonly Id[]): Id[] {
  return (keys.match(/\S+/g) ?? []).map((text) => {
    const keyId = validKeyIds.find((validKeyId) => validKeyId === text);
    if (keyId === undefined) {
      throw new RangeError(`keys contains the unknown key id "${text}": "${keys}"`);
    }
    return keyId;
  });
}

export function typeKey(state: EditorState, keyId: KeyId): EditorState {
  return deriveMarks(applyKey(state, keyId), NO_FORMULAS);
}

/** Applies space-separated key ids, such as '1 a/b s + 1', to an editor state. */
export function typeKeys(keys: string, state: EditorState = EMPTY_EDITOR_STATE): EditorState {
  return parseKeys(keys, KEY_IDS).reduce(typeKey, state);
}
