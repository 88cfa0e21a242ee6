import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { useActiveThemeId, useTheme } from '@/src/context/ThemeContext';
import { THEMES } from '@/src/services/theme/themes';

/** Applies the theme to what the system draws: its bars, the keyboard and the root view. */
export function SystemBars(): ReactNode {
  const { systemUi } = useServices();
  const { palette, isDark } = useTheme();
  const { colorScheme } = THEMES[useActiveThemeId()];

  useEffect(() => {
    systemUi.setAppearance({ colorScheme, backgroundColor: palette.background });
  }, [systemUi, colorScheme, palette.background]);

  // On both bars `style` is the colour of the icons, although NavigationBar's type says otherwise.
  const iconStyle = isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
