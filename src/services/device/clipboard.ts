import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services';

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),
  setText: (text) => setStringAsync(text),
};
