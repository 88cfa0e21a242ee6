import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import {
  getActiveThemeId,
  resolveTheme,
  type Theme,
  type ThemeId,
} from '@/src/services/theme/themes';

import { useSetting } from './settings';
import { useStores } from './StoresContext';

const ThemeContext = createContext<Theme>(resolveTheme('graphite', 'light'));

export function useActiveThemeId(): ThemeId {
  const selectedThemeId = useSetting('theme');
  const isUnlocked = useStore(useStores().isUnlocked);
  return getActiveThemeId(selectedThemeId, isUnlocked);
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const themeId = useActiveThemeId();
  const systemScheme = useColorScheme() ?? 'light';
  const theme = useMemo(() => resolveTheme(themeId, systemScheme), [themeId, systemScheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
