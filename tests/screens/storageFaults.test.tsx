import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices } from '@/dev/createFakeServices';

import { pressKeys } from '../support/pressKeys';
import { renderApp, waitForWrites } from '../support/renderApp';

it('opens and calculates when every read fails', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await renderApp({ services });
  await pressKeys('6 × 7');
  expect(screen.getByLabelText('Result')).toHaveAccessibilityValue({ text: '42' });
});

describe('a failed write', () => {
  beforeEach(async () => {
    const { storage } = await renderApp();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await pressKeys('6 × 7');
    await waitForWrites();
  });

  it('shows a toast', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  });

  it('keeps the state in memory', () => {
    expect(screen.getByLabelText('Result')).toHaveAccessibilityValue({ text: '42' });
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
