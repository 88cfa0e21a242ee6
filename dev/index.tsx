import '@expo/metro-runtime';
import { App } from '@/src/App';
import { createDeviceServices } from '@/src/services/device/createDeviceServices';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { createFakeEntitlements } from './fakeEntitlements';

/** Long enough to see the theme picker's spinner. */
const STORE_LATENCY_MS = 800;

// The bottom sheet passes dependency lists to Reanimated, which warns once for each.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const services = {
  ...createDeviceServices(),
  entitlements: createFakeEntitlements({ latencyMs: STORE_LATENCY_MS }),
};

registerRootComponent(() => <App services={services} />);
