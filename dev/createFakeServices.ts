import appConfig from '@/app.json';
import type {
  Clipboard,
  Haptics,
  Services,
  SystemAppearance,
  SystemUi,
} from '@/src/services/services';

import { createFakeEntitlements, type FakeEntitlements } from './fakeEntitlements';
import { createFakeFileExporter, type FakeFileExporter } from './fakeFileExporter';
import { createMemoryStore, type MemoryStore } from './memoryStore';

/** Stand-ins whose extra fields let a test set and inspect their state. */
export interface FakeServices extends Services {
  readonly storage: MemoryStore;
  readonly haptics: Haptics & { tickCount: number };
  readonly clipboard: Clipboard & { text: string };
  readonly systemUi: SystemUi & { appearance: SystemAppearance | null };
  readonly fileExporter: FakeFileExporter;
  readonly entitlements: FakeEntitlements;
}

export function createFakeServices(storedItems?: Record<string, string>): FakeServices {
  const services: FakeServices = {
    storage: createMemoryStore(storedItems),
    haptics: {
      tickCount: 0,
      playTick() {
        services.haptics.tickCount += 1;
      },
    },
    clipboard: {
      text: '',
      async getText() {
        return services.clipboard.text;
      },
      async setText(text) {
        services.clipboard.text = text;
        return true;
      },
    },
    systemUi: {
      appearance: null,
      setAppearance(appearance) {
        services.systemUi.appearance = appearance;
      },
    },
    fileExporter: createFakeFileExporter(),
    entitlements: createFakeEntitlements(),
    appVersion: appConfig.expo.version,
  };
  return services;
}
