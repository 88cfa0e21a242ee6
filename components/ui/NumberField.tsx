import type { ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/src/context/ThemeContext';
import {
  FONT_FAMILIES,
  FONT_SIZES,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '@/src/services/theme/tokens';

import { MAX_CONTROL_FONT_SCALE } from './AppText';
import { createUseStyles } from './createUseStyles';

interface NumberFieldProps extends TextInputProps {
  /** The accessibility label. */
  readonly label: string;
  readonly isInvalid?: boolean;
}

/** The numeric keyboards lack the letters of 4.7k and 1e-7, and on iOS the minus sign too. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

/** A text input for the notation that `parseNumberInput` reads. */
export function NumberField({
  label,
  isInvalid = false,
  style,
  ...inputProps
}: NumberFieldProps): ReactNode {
  const { palette, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      cursorColor={palette.accent}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      keyboardType={KEYBOARD_TYPE}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      placeholderTextColor={palette.secondaryText}
      returnKeyType="done"
      selectTextOnFocus
      {...inputProps}
      style={[styles.field, isInvalid && styles.invalid, style]}
    />
  );
}

const useStyles = createUseStyles((palette) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: palette.background,
    backgroundColor: palette.background,
    color: palette.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: FONT_SIZES.body,
  },
  invalid: { borderColor: palette.error },
}));
