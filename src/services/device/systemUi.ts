import { setBackgroundColorAsync } from 'expo-system-ui';
import noop from 'lodash/noop';
import { Appearance } from 'react-native';

import type { SystemAppearance, SystemUi } from '../services';

async function applyAppearance({ colorScheme, backgroundColor }: SystemAppearance): Promise<void> {
  Appearance.setColorScheme(colorScheme);
  await setBackgroundColorAsync(backgroundColor);
}

export const systemUi: SystemUi = {
  setAppearance(appearance) {
    // Android rejects the request while the app has no activity, when there is nothing to colour.
    applyAppearance(appearance).catch(noop);
  },
};
