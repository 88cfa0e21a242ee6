import AsyncStorage from '@react-native-async-storage/async-storage';

import appConfig from '@/app.json';

import { clipboard } from './clipboard';
import { createEntitlements } from './entitlements';
import { fileExporter } from './fileExporter';
import { haptics } from './haptics';
import { systemUi } from './systemUi';
import type { Services } from '../services';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    haptics,
    clipboard,
    systemUi,
    fileExporter,
    entitlements: createEntitlements(AsyncStorage),
    appVersion: appConfig.expo.version,
  };
}
