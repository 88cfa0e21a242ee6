import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';

import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { AppProviders } from '@/src/context/AppProviders';

import { createStoredItems, type StoredState } from '../createStoredItems';
import { fireLayoutEvents } from './layoutEvents';
import { advanceTime, waitForWrites } from './timers';

interface RenderOptions extends StoredState {
  initialUrl?: string;
  /** Replaces the stand-ins, and with them the stored state. */
  services?: FakeServices;
  windowSize?: { width: number; height: number };
}

let commitCount = 0;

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
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={() => (commitCount += 1)}>
        <AppProviders services={services}>{children}</AppProviders>
      </Profiler>
    ),
  });
  await advanceTime(0);
  await fireLayoutEvents();
  return services;
}

/** Returns how many times React commits during `action`. */
export async function countCommits(action: () => Promise<void>) {
  commitCount = 0;
  await action();
  return commitCount;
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

/** Opens the plot screen on the first of `expressions`. */
export function renderPlot(expressions: string[], options: RenderOptions = {}) {
  return renderApp({ initialUrl: '/plot', expressions, ...options });
}
