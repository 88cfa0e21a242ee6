import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { systemUi } from './systemUi';

jest.mock('expo-system-ui');

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

it('colours the root view', () => {
  systemUi.setAppearance({ colorScheme: 'light', backgroundColor: '#EFE7D0' });

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#EFE7D0');
});

it('sets the colour scheme even when the root view cannot be coloured', () => {
  setBackgroundColorAsync.mockRejectedValueOnce(new Error('no activity'));

  systemUi.setAppearance({ colorScheme: 'dark', backgroundColor: '#000000' });

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
