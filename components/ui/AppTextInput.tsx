import type { ComponentPropsWithRef, ReactNode } from 'react';
import { Platform, TextInput } from 'react-native';

import { useTheme } from '@/src/context/ThemeContext';
import { FONT_FAMILIES, FONT_SIZES, MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';

/** A themed input for symbols and numbers, which the system must not correct or capitalize. */
export function AppTextInput({
  style,
  ...inputProps
}: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  const { palette, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      cursorColor={palette.accent}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={palette.secondaryText}
      // iOS uses this colour for the cursor and a translucent highlight. Android's is opaque.
      selectionColor={Platform.OS === 'ios' ? palette.accent : palette.accentContainer}
      selectionHandleColor={palette.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createUseStyles((palette) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palette.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: FONT_SIZES.body,
  },
}));
