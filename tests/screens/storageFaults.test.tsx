import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { createExactValue } from '@/src/services/math/decimal/decimalValue';
import { createStoredItems } from '@/tests/support/createStoredItems';
import { buildHistory } from '@/tests/support/historyFixtures';
import { pressButton } from '@/tests/support/screen/controls';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { advanceTime, waitForWrites } from '@/tests/support/screen/timers';
import { failReads, failWrites } from '@/tests/support/storageFaults';

const STORED_ITEMS = createStoredItems({
  expressions: ['14'],
  data: {
    memory: [{ name: 'A', value: createExactValue(5), createdAt: '2027-03-10T09:00:00.000Z' }],
    history: buildHistory(2),
  },
});

async function renderWithUnreadableKey(key: string, initialUrl = '/') {
  const services = createFakeServices(STORED_ITEMS);
  const restoreReads = failReads(services.storage, key);
  await renderApp({ services, initialUrl });
  return { services, restoreReads };
}

async function storeResult(letter: string) {
  await pressButton('Store');
  await pressButton(letter);
}

async function changeAppState(appState: string) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

function listStoredValues() {
  return screen.queryAllByHintText('Inserts the value').map((row) => row.props.accessibilityLabel);
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

it('opens and calculates when every read fails', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await renderApp({ services });
  await pressKeys('6 × 7');
  expectResult('42');
});

describe('unreadable stored values', () => {
  it('are reported at launch', async () => {
    await renderWithUnreadableKey('memory');
    expectAlert(/^Could not load your stored values/);
  });

  it('are not shown as "No stored values"', async () => {
    await renderWithUnreadableKey('memory', '/memory');
    expect(screen.queryByText('No stored values')).toBeNull();
  });

  it('are read again when Memory opens', async () => {
    const { restoreReads } = await renderWithUnreadableKey('memory');
    restoreReads();
    await pressButton('Memory');
    expect(listStoredValues()).toEqual(['A = 5']);
  });

  it('join a newly stored value on Retry', async () => {
    const { restoreReads } = await renderWithUnreadableKey('memory', '/memory');
    await storeResult('D');
    restoreReads();
    await pressButton('Retry');
    expect(listStoredValues()).toEqual(['A = 5', 'D = 14']);
  });

  it('survive a Store under the same letter', async () => {
    const { services } = await renderWithUnreadableKey('memory', '/memory');
    await storeResult('A');
    await restartApp(services, '/memory');
    expect(listStoredValues()).toEqual(['A = 14', 'B = 5, Recovered from A']);
  });
});

it('merges an unreadable history with the new entries at the next write', async () => {
  const { services, restoreReads } = await renderWithUnreadableKey('history');
  await pressKeys('=');
  restoreReads();
  await restartApp(services, '/history');
  expect(screen.getAllByHintText('Loads the calculation')).toHaveLength(3);
});

it('recovers an unreadable workspace on returning to the foreground', async () => {
  const { restoreReads } = await renderWithUnreadableKey('workspace:1');
  restoreReads();
  await changeAppState('active');
  expectResult('14');
});

describe('a damaged history', () => {
  const items = { history: STORED_ITEMS.history.slice(0, -2) };

  it('is reported at launch', async () => {
    await renderApp({ services: createFakeServices(items) });
    expectAlert(/your history.* damaged/);
  });

  it('is still reported in History after the toast has gone', async () => {
    await renderApp({ services: createFakeServices(items) });
    await advanceTime(10_000);
    await pressButton('History');
    expect(screen.getByText(/your history.* damaged/)).toBeOnTheScreen();
  });

  it('is not reported again at the next launch', async () => {
    await restartApp(await renderApp({ services: createFakeServices(items) }));
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a Store while writes fail', () => {
  async function storeUnsaved() {
    const services = await renderApp({ initialUrl: '/memory', expressions: ['14'] });
    const restoreWrites = failWrites(services.storage);
    await storeResult('C');
    await storeResult('D');
    return { services, restoreWrites };
  }

  it('says so instead of "Stored"', async () => {
    await storeUnsaved();
    expectAlert(/^Could not save D/);
  });

  it('is saved by Retry once they succeed', async () => {
    const { services, restoreWrites } = await storeUnsaved();
    await waitForWrites();
    restoreWrites();
    await pressButton('Retry');
    await restartApp(services, '/memory');
    expect(listStoredValues()).toEqual(['C = 14', 'D = 14']);
  });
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
  const { storage } = await renderApp();
  await pressKeys('7');
  await changeAppState('background');
  expect(JSON.parse(storage.items['workspace:1']).data.row).toEqual([
    { type: 'digit', value: '7' },
  ]);
});
