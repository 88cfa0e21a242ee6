import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import type { Haptics } from '../services';

/** On Android `selectionAsync` runs the vibrator, which needs a permission; a keyboard tap does not. */
function requestTick(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
    : selectionAsync();
}

export const haptics: Haptics = {
  playTick() {
    // A missed tick must not interrupt typing.
    requestTick().catch(noop);
  },
};
