import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

it('reads the system clipboard', async () => {
  getStringAsync.mockResolvedValue('1/(s+1)');

  expect(await clipboard.getText()).toBe('1/(s+1)');
});

it('writes the system clipboard', async () => {
  await clipboard.setText('14');

  expect(setStringAsync).toHaveBeenCalledWith('14');
});
