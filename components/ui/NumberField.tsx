import { useState, type ComponentProps, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { FONT_FAMILIES, RADII, SPACING } from '@/src/services/theme/tokens';

import { MAX_CONTROL_FONT_SCALE } from './AppText';
import { AppTextInput } from './AppTextInput';
import { createUseStyles } from './createUseStyles';

interface NumberFieldProps extends ComponentProps<typeof AppTextInput> {
  /** The accessibility label. */
  readonly label: string;
  readonly isInvalid: boolean;
}

/** The numeric keyboards lack the letters of 4.7k and 1e-7, and on iOS the minus sign too. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

/** A text input for the notation that `parseNumberInput` reads. */
export function NumberField({
  label,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: NumberFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <AppTextInput
      aria-label={label}
      keyboardType={KEYBOARD_TYPE}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      returnKeyType="done"
      selectTextOnFocus
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid, style]}
    />
  );
}

const useStyles = createUseStyles((palette) => ({
  field: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: palette.background,
    backgroundColor: palette.background,
    fontFamily: FONT_FAMILIES.medium,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.error },
}));
