import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp } from '@/tests/support/screen/renderApp';
import { waitForWrites } from '@/tests/support/screen/timers';

it('opens and calculates when every read fails', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await renderApp({ services });
  await pressKeys('6 × 7');
  expectResult('42');
});

describe('a failed write', () => {
  beforeEach(async () => {
    const { storage } = await renderApp();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await pressKeys('6 × 7');
    await waitForWrites();
  });

  it('shows a toast', () => {
    expectAlert(/Could not save/);
  });

  it('keeps the state in memory', () => {
    expectResult('42');
  });
});

it('saves an edit made just before the app goes to the background', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { storage } = await renderApp();
  await pressKeys('7');
  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(JSON.parse(storage.items['workspace:1']).data.row).toEqual([
    { type: 'digit', value: '7' },
  ]);
});
