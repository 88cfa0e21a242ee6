import { screen } from '@testing-library/react-native';

import { getKeyControl, listKeysToShowKey, parseKeypadKeys } from '../keypadControls';
import { pressControl } from './controls';

/** Presses space-separated keys, such as '2 + 3 × 4 =', switching pages as a user would. */
export async function pressKeys(keys: string) {
  for (const keyId of parseKeypadKeys(keys)) {
    const isShown = screen.queryByRole('button', { name: getKeyControl(keyId).name }) !== null;
    for (const id of isShown ? [keyId] : [...listKeysToShowKey(keyId), keyId]) {
      const { role, name } = getKeyControl(id);
      await pressControl(role, name);
    }
  }
}
