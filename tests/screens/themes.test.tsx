import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { GRAPHITE_LIGHT, PAPER, PHOSPHOR } from '@/src/services/theme/palettes';
import { createStoredItems } from '@/tests/support/createStoredItems';
import { pressButton, pressControl } from '@/tests/support/screen/controls';
import { expectAlert } from '@/tests/support/screen/expectDisplay';
import { renderApp, restartApp } from '@/tests/support/screen/renderApp';
import { advanceTime } from '@/tests/support/screen/timers';

const STORE_LATENCY_MS = 5000;

async function openThemePicker(storeState = {}) {
  const services = await renderApp({ initialUrl: '/settings' });
  Object.assign(services.entitlements, storeState);
  return services;
}

async function pressTheme(name: string) {
  await pressControl('radio', new RegExp(`^${name}`));
}

function expectActiveTheme(name: string) {
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(name);
}

function countLockedThemes() {
  return screen.queryAllByRole('radio', { name: /, locked$/ }).length;
}

describe('before the purchase', () => {
  it('offers Graphite and five locked themes', async () => {
    await openThemePicker();

    expectActiveTheme('Graphite');
    expect(countLockedThemes()).toBe(5);
  });

  it('ignores a paid theme in the stored settings', async () => {
    await renderApp({ initialUrl: '/settings', settings: { theme: 'amber' } });

    expectActiveTheme('Graphite');
  });

  it('picks up a purchase that completed outside the app', async () => {
    const services = createFakeServices();
    await services.entitlements.purchase();

    await renderApp({ initialUrl: '/settings', services });

    expect(countLockedThemes()).toBe(0);
  });
});

describe('a purchase', () => {
  it('is not started twice by reopening Settings', async () => {
    const { entitlements } = await openThemePicker({ latencyMs: STORE_LATENCY_MS });
    const purchase = jest.spyOn(entitlements, 'purchase');
    await pressTheme('Amber');
    await pressButton('Back');
    await pressButton('Settings');

    await pressTheme('Paper');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('unlocks every theme', async () => {
    await openThemePicker();

    await pressButton('Unlock all themes');

    expect(countLockedThemes()).toBe(0);
    expectAlert('All themes are unlocked');
  });

  it('removes the offer', async () => {
    await openThemePicker();

    await pressButton('Unlock all themes');

    expect(screen.queryByRole('button', { name: 'Unlock all themes' })).toBeNull();
  });

  it('selects the locked theme that started it', async () => {
    await openThemePicker();

    await pressTheme('Amber');

    expectActiveTheme('Amber');
  });

  it('survives a restart', async () => {
    const services = await openThemePicker();
    await pressTheme('Amber');

    await restartApp(services, '/settings');

    expectActiveTheme('Amber');
  });

  it('stays valid while the store is unreachable', async () => {
    const services = createFakeServices(createStoredItems({ data: { unlocked: true } }));
    services.entitlements.result = 'unreachable';

    await renderApp({ initialUrl: '/settings', services });

    expect(countLockedThemes()).toBe(0);
  });

  it.each(['failed', 'unreachable'])('shows a toast on "%s"', async (result) => {
    await openThemePicker({ result });

    await pressTheme('Amber');

    expectAlert(/^The purchase didn’t go through/);
  });

  it.each(['failed', 'unreachable', 'cancelled'])('unlocks nothing on "%s"', async (result) => {
    await openThemePicker({ result });

    await pressTheme('Amber');

    expectActiveTheme('Graphite');
    expect(countLockedThemes()).toBe(5);
  });
});

describe('Restore', () => {
  it('unlocks the themes of a past purchase', async () => {
    await openThemePicker({ hasPastPurchase: true });

    await pressButton('Restore purchase');

    expect(countLockedThemes()).toBe(0);
  });

  it.each([
    ['ok', 'No earlier purchase was found for this account'],
    ['failed', 'Couldn’t reach the store. Try again later.'],
    ['unreachable', 'Couldn’t reach the store. Try again later.'],
  ])('explains why "%s" without a purchase unlocks nothing', async (result, expected) => {
    await openThemePicker({ result });

    await pressButton('Restore purchase');

    expectAlert(expected);
    expect(countLockedThemes()).toBe(5);
  });
});

describe.each(['Unlock all themes', 'Restore purchase'])('%s', (buttonName) => {
  const slowStore = { latencyMs: STORE_LATENCY_MS, hasPastPurchase: true };

  it('shows no toast when it is cancelled', async () => {
    await openThemePicker({ result: 'cancelled' });

    await pressButton(buttonName);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a spinner and keeps the themes locked while the store is slow', async () => {
    await openThemePicker(slowStore);

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: buttonName })).toBeBusy();
    expect(countLockedThemes()).toBe(5);
  });

  it('unlocks the themes when a slow store answers', async () => {
    await openThemePicker(slowStore);
    await pressButton(buttonName);

    // A restore makes two requests.
    await advanceTime(2 * STORE_LATENCY_MS);

    expect(countLockedThemes()).toBe(0);
  });
});

describe('a slow purchase', () => {
  it('shows a spinner on the tapped theme', async () => {
    await openThemePicker({ latencyMs: STORE_LATENCY_MS });

    await pressTheme('Amber');

    expect(screen.getByRole('radio', { busy: true })).toHaveAccessibleName('Amber, locked');
  });

  it('is requested once after a double tap', async () => {
    const { entitlements } = await openThemePicker({ latencyMs: STORE_LATENCY_MS });
    jest.spyOn(entitlements, 'purchase');

    await pressTheme('Amber');
    await pressTheme('Amber');

    expect(entitlements.purchase).toHaveBeenCalledTimes(1);
  });

  it('completes after the user has left Settings', async () => {
    const { systemUi } = await openThemePicker({ latencyMs: STORE_LATENCY_MS });
    await pressTheme('Paper');
    await pressButton('Back');

    await advanceTime(STORE_LATENCY_MS);

    expect(systemUi.appearance.backgroundColor).toBe(PAPER.background);
  });
});

describe.each([
  { name: 'Graphite', palette: GRAPHITE_LIGHT, colorScheme: 'auto', barStyle: 'dark-content' },
  { name: 'Phosphor', palette: PHOSPHOR, colorScheme: 'dark', barStyle: 'light-content' },
  { name: 'Paper', palette: PAPER, colorScheme: 'light', barStyle: 'dark-content' },
])('selecting $name', ({ name, palette, colorScheme, barStyle }) => {
  const options = {
    initialUrl: '/settings',
    settings: { theme: 'amber' },
    data: { unlocked: true },
  };

  it('recolours the screen', async () => {
    await renderApp(options);

    await pressTheme(name);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: palette.text });
  });

  it('sets the appearance of the keyboard and the root view', async () => {
    const { systemUi } = await renderApp(options);

    await pressTheme(name);

    expect(systemUi.appearance).toEqual({ colorScheme, backgroundColor: palette.background });
  });

  it("sets the status bar's style", async () => {
    await renderApp(options);
    const replaceStackEntry = jest.spyOn(StatusBar, 'replaceStackEntry');

    await pressTheme(name);

    expect(replaceStackEntry.mock.lastCall[1]).toMatchObject({ barStyle });
  });
});
