import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/src/services/settings/settings';
import { updateSettings } from '@/src/services/stores/updateSettings';

import { useStores } from './StoresContext';

export function useSettings(): Settings {
  return useStore(useStores().settings);
}

/** Re-renders the caller only when the setting `name` changes. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (settings) => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const stores = useStores();
  return useCallback((changes) => updateSettings(stores, changes), [stores]);
}
