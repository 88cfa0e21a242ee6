import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter } from 'react-native';

import { DEFAULT_SETTINGS } from '@/src/services/settings/settings';
import { pressButton, pressControl, pressTab } from '@/tests/support/screen/controls';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { LAYOUT_SIZE } from '@/tests/support/screen/layoutEvents';
import { readStoredData, renderApp, restartApp } from '@/tests/support/screen/renderApp';

function renderSettingsScreen(options = {}) {
  return renderApp({ initialUrl: '/settings', settings: DEFAULT_SETTINGS, ...options });
}

async function enterField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await fireEvent(screen.getByLabelText(label), 'blur');
}

describe('calculation settings', () => {
  it('applies the angle unit to the result', async () => {
    await renderSettingsScreen({ expressions: ['sin(30)'] });

    await pressTab('Degrees');
    await pressButton('Back');

    expectResult('0.5');
  });

  it('applies the significant digits to the result', async () => {
    await renderSettingsScreen({ expressions: ['2/3'], settings: { sigDigits: 5 } });

    await pressButton('Fewer significant digits');
    await pressButton('Back');

    expectResult('0.6667');
  });

  it.each([
    ['Fewer significant digits', 4],
    ['More significant digits', 15],
  ])('disables "%s" at %i', async (name, sigDigits) => {
    await renderSettingsScreen({ settings: { sigDigits } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('announces the new number of significant digits to a screen reader', async () => {
    await renderSettingsScreen();

    await pressButton('More significant digits');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '11 significant digits',
    );
  });

  it('gives the frequency range in Hz when s is j2πf', async () => {
    await renderSettingsScreen();

    await pressTab('j2πf');

    expect(screen.getByText(/^In Hz/)).toBeOnTheScreen();
  });
});

describe('plot defaults', () => {
  it.each([
    ['Minimum frequency', '0,5', { freqMin: 0.5 }],
    ['Maximum frequency', ' 4.7M ', { freqMax: 4.7e6 }],
    ['Minimum time', '−2', { tMin: -2 }],
    ['Maximum time', '20 ms', { tMax: 0.02 }],
    ['Samples', '2k', { samples: 2000 }],
  ])('saves %s entered as "%s"', async (label, text, expectedChanges) => {
    const services = await renderSettingsScreen();

    await enterField(label, text);

    expect(await readStoredData(services, 'settings')).toEqual({
      ...DEFAULT_SETTINGS,
      ...expectedChanges,
    });
  });

  it.each([
    ['Minimum frequency', '0', /greater than 0/],
    ['Minimum frequency', '100k', /Min must be less than max/],
    ['Maximum time', '-1', /Min must be less than max/],
    ['Maximum time', 'ten', /not a number/],
    ['Minimum time', '', /Enter a number/],
    ['Samples', '99', /from 100 to 10000/],
    ['Samples', '10001', /from 100 to 10000/],
  ])('rejects %s entered as "%s" with its reason', async (label, text, expectedReason) => {
    const services = await renderSettingsScreen();

    await enterField(label, text);

    expectAlert(expectedReason);
    expect(await readStoredData(services, 'settings')).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps rejected text in its field', async () => {
    await renderSettingsScreen();

    await enterField('Samples', '99');

    expect(screen.getByLabelText('Samples')).toHaveDisplayValue('99');
  });

  it('saves a min above the old max once the max is raised', async () => {
    const services = await renderSettingsScreen();

    await enterField('Minimum frequency', '1M');
    await enterField('Maximum frequency', '1G');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await readStoredData(services, 'settings')).toMatchObject({
      freqMin: 1e6,
      freqMax: 1e9,
    });
  });

  it('does not judge a min while the max is being entered', async () => {
    await renderSettingsScreen();
    await enterField('Minimum frequency', '1M');

    await fireEvent(screen.getByLabelText('Maximum frequency'), 'focus');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves a range in Hz once the definition of s is changed as advised', async () => {
    const services = await renderSettingsScreen();
    await enterField('Maximum frequency', '20 kHz');

    await pressTab('j2πf');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await readStoredData(services, 'settings')).toMatchObject({ freqMax: 20e3 });
  });

  it('saves a field that is still focused when the app closes', async () => {
    AppState.addEventListener.mockClear();
    const { storage } = await renderSettingsScreen();
    await fireEvent.changeText(screen.getByLabelText('Maximum time'), '25');

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    expect(JSON.parse(storage.items.settings).data).toMatchObject({ tMax: 25 });
  });

  it('saves a field that is still focused when the screen closes', async () => {
    const services = await renderSettingsScreen();
    await fireEvent.changeText(screen.getByLabelText('Maximum time'), '25');

    await pressButton('Back');

    expect(await readStoredData(services, 'settings')).toMatchObject({ tMax: 25 });
  });

  it('reports an invalid field in a toast when the screen closes', async () => {
    await renderSettingsScreen();
    await fireEvent.changeText(screen.getByLabelText('Maximum time'), '0');

    await pressButton('Back');

    expectAlert('Time range not changed. Min must be less than max.');
  });
});

it('gives the version and says that the app collects no data', async () => {
  const services = await renderSettingsScreen();

  expect(screen.getByText(services.appVersion)).toBeOnTheScreen();
  expect(screen.getByText('Rolloff collects no data')).toBeOnTheScreen();
});

it('keeps the settings after a restart', async () => {
  const services = await renderSettingsScreen();
  await pressTab('j2πf');
  await pressTab('Degrees');
  await pressButton('More significant digits');
  await pressControl('switch', 'Joystick mode (beta)');
  await enterField('Maximum frequency', '2e6');

  await restartApp(services, '/settings');

  expect(screen.getByRole('tab', { name: 'j2πf' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Degrees' })).toBeSelected();
  expect(screen.getByLabelText('11 significant digits')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Joystick mode (beta)' })).toBeChecked();
  expect(screen.getByLabelText('Maximum frequency')).toHaveDisplayValue('2M');
});

// Scrolling the focused field into the reduced viewport needs a layout engine: see tests/e2e.
it('ends the settings form at the top of the system keyboard', async () => {
  await renderSettingsScreen();

  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: LAYOUT_SIZE.height - 300, height: 300 },
    });
  });

  expect(screen.getByTestId('keyboard-avoiding-area')).toHaveStyle({ paddingBottom: 300 });
});
