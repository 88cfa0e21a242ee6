import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import {
  getActiveThemeId,
  resolveTheme,
  type Theme,
  type ThemeId,
} from '@/src/services/theme/themes';

import { createRequiredContext } from './createRequiredContext';
import { useStores } from './StoresContext';
import { useSetting } from './useSettings';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

export function useActiveThemeId(): ThemeId {
  const selectedThemeId = useSetting('theme');
  const isUnlocked = useStore(useStores().isUnlocked);
  return getActiveThemeId(selectedThemeId, isUnlocked);
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeId = useActiveThemeId();
  const systemScheme = useColorScheme() ?? 'light';
  const theme = useMemo(() => resolveTheme(themeId, systemScheme), [themeId, systemScheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
