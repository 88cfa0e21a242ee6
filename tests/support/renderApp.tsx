import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { AppProviders } from '@/src/context/AppProviders';
import { MAX_WRITE_DELAY_MS } from '@/src/services/storage/writeQueue';

import { createStoredItems, type StoredState } from './createStoredItems';

/** The size that every measured view reports, since Jest has no layout engine. */
export const LAYOUT_SIZE = { width: 366, height: 440 };

interface RenderOptions extends StoredState {
  initialUrl?: string;
  /** Replaces the stand-ins, and with them the stored state. */
  services?: FakeServices;
  windowSize?: { width: number; height: number };
}

const measuredViews = new WeakSet<object>();

/** Sends a layout event to each view that waits for its first one. */
async function fireLayoutEvents() {
  const views = screen.container.queryAll(
    (view) => view.type === 'View' && view.props.onLayout && !measuredViews.has(view),
  );
  if (views.length === 0) return;
  await act(async () => {
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout({
        nativeEvent: { layout: { x: 0, y: 0, ...LAYOUT_SIZE } },
        persist() {},
      });
    }
  });
  await fireLayoutEvents();
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes with stand-in services, under fake timers. */
export async function renderApp({
  initialUrl = '/',
  windowSize = { width: 390, height: 844 },
  ...options
}: RenderOptions = {}) {
  const services = options.services ?? createFakeServices(createStoredItems(options));
  Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
  await renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  await fireLayoutEvents();
  return services;
}

export async function waitForWrites() {
  await advanceTime(MAX_WRITE_DELAY_MS);
}

/** Returns the data that the app has saved under `key`. */
export async function readStoredData(services: FakeServices, key: string) {
  await waitForWrites();
  return JSON.parse(services.storage.items[key]).data;
}

/** Starts a new app on what `services` has stored. */
export async function restartApp(services: FakeServices, initialUrl = '/') {
  await waitForWrites();
  await screen.unmount();
  return renderApp({ initialUrl, services: createFakeServices(services.storage.items) });
}

async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await fireLayoutEvents();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function pressTab(name: string | RegExp) {
  await pressControl('tab', name);
}
