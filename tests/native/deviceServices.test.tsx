/** The release adapters, driven from the screens, over mocks that enforce their libraries' rules. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceServices } from '@/src/services/device/createDeviceServices';
import { fireGesture, pressButton } from '@/tests/support/screen/controls';
import { expectAlert, expectResult } from '@/tests/support/screen/expectDisplay';
import { pressKeys } from '@/tests/support/screen/pressKeys';
import { renderApp } from '@/tests/support/screen/renderApp';
import { waitForWrites } from '@/tests/support/screen/timers';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

let sharedFiles;

/** The returned file is absent from the mock file system, as Expo Go gives the app no access to it. */
async function printFile({ html, base64 }) {
  if (/(src|href)="file:|url\(file:/.test(html)) throw new Error('iOS loads no local file');
  return { uri: 'file:///print/1.pdf', ...(base64 && { base64: btoa('%PDF') }) };
}

async function captureView({ current: { props } }, { result }) {
  if (props.collapsable !== false) throw new Error('Android has no view to capture');
  if (!StyleSheet.flatten(props.style).backgroundColor) throw new Error('The view must be opaque');
  return result === 'base64' ? btoa('PNG') : '/private/tmp/1.png';
}

/** Stays pending, as it does while the share sheet is open. */
async function shareFile(uri, { mimeType }) {
  if (!uri.startsWith('file://')) throw new Error('Android needs a file URL');
  if (sharedFiles.length > 0) throw new Error('Another share request is pending');
  sharedFiles.push({ content: await new File(uri).text(), mimeType });
  await new Promise(() => {});
}

async function startApp(keys = '') {
  await renderApp({ services: createDeviceServices() });
  await pressKeys(keys);
}

beforeEach(async () => {
  sharedFiles = [];
  await AsyncStorage.clear();
  printToFileAsync.mockImplementation(printFile);
  captureRef.mockImplementation(captureView);
  shareAsync.mockImplementation(shareFile);
  setStringAsync.mockImplementation(async (text) => {
    getStringAsync.mockResolvedValue(text);
    return true;
  });
});

describe('storage', () => {
  it('restores the expression after a restart', async () => {
    await startApp('6 × 7');
    await waitForWrites();
    await screen.unmount();

    await startApp();

    expectResult('42');
  });

  it('reports a full disk', async () => {
    await startApp();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await pressKeys('1');
    await waitForWrites();

    expectAlert(/save/);
  });
});

describe('export', () => {
  it.each([
    [/^PDF/, { content: '%PDF', mimeType: 'application/pdf' }],
    [/PNG/, { content: 'PNG', mimeType: 'image/png' }],
  ])('hands %s to the share sheet', async (buttonName, expected) => {
    await startApp('6 × 7');
    await pressButton('Export');

    await pressButton(buttonName);

    expect(sharedFiles).toEqual([expected]);
  });

  it('starts no second share while the share sheet is open', async () => {
    await startApp('6 × 7');
    await pressButton('Export');
    await pressButton(/^PDF/);
    shareAsync.mockClear();

    await pressButton(/PNG/);

    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('the clipboard', () => {
  async function pressClipboardButton(name) {
    await fireGesture('editor-long-press');
    await pressButton(name);
  }

  it('pastes what was copied', async () => {
    await startApp('6 × 7');
    await pressClipboardButton('Copy');
    await pressKeys('AC');

    await pressClipboardButton('Paste');

    expectResult('42');
  });

  it('reports a copy that the system declines', async () => {
    await startApp('6 × 7');
    setStringAsync.mockResolvedValue(false);

    await pressClipboardButton('Copy');

    expectAlert(/Couldn’t copy/);
  });
});

describe('the purchase', () => {
  it('fails with a message while no store is connected', async () => {
    await startApp();
    await pressButton('Settings');

    await pressButton('Unlock all themes');

    expectAlert(/didn’t go through/);
  });

  it('keeps the themes of a stored purchase unlocked', async () => {
    await AsyncStorage.setItem('unlocked', JSON.stringify({ version: 1, data: true }));
    await startApp();

    await pressButton('Settings');

    expect(screen.queryAllByRole('radio', { name: /, locked$/ })).toEqual([]);
  });
});
