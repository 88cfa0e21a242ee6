import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '@/src/App';
import { createDeviceServices } from '@/src/services/device/createDeviceServices';

import { createFakeEntitlements } from './fakeEntitlements';

/** Long enough to see the theme picker's spinner. */
const STORE_LATENCY_MS = 800;

const services = {
  ...createDeviceServices(),
  entitlements: createFakeEntitlements({ latencyMs: STORE_LATENCY_MS }),
};

registerRootComponent(() => <App services={services} />);
