import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics');

beforeEach(() => {
  selectionAsync.mockReset().mockResolvedValue();
  performAndroidHapticsAsync.mockReset().mockResolvedValue();
});

it('plays the selection tick on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  haptics.playTick();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('plays the keyboard tap on Android, and avoids the vibrator', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  haptics.playTick();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith(AndroidHaptics.Keyboard_Tap);
  expect(selectionAsync).not.toHaveBeenCalled();
});
