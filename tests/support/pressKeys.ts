import { screen } from '@testing-library/react-native';

import { getKeyControl, listControlsToShowKey, parseKeypadKeys } from './keypadControls';
import { pressButton, pressTab } from './renderApp';

/** Presses space-separated keys, such as '2 + 3 × 4 =', switching pages as a user would. */
export async function pressKeys(keys: string) {
  for (const keyId of parseKeypadKeys(keys)) {
    const { name: keyName } = getKeyControl(keyId);
    if (!screen.queryByRole('button', { name: keyName })) {
      for (const { role, name } of listControlsToShowKey(keyId)) {
        await (role === 'tab' ? pressTab(name) : pressButton(name));
      }
    }
    await pressButton(keyName);
  }
}
