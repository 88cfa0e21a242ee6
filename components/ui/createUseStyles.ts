import memoize from 'lodash/memoize';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { useTheme } from '@/src/context/ThemeContext';
import type { Palette } from '@/src/services/theme/palettes';

/** Returns a hook for styles that depend on the theme. They are created once for each palette. */
export function createUseStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (palette: Palette) => Styles): () => Styles {
  const getStyles = memoize((palette: Palette) => StyleSheet.create(createStyles(palette)));
  return function useStyles() {
    return getStyles(useTheme().palette);
  };
}
