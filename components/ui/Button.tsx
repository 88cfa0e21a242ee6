import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/context/ThemeContext';
import type { ColorRole } from '@/src/services/theme/palettes';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly trailingIcon?: IconName;
  /** Draws a smaller pill within the same touch target. */
  readonly isCompact?: boolean;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
}

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorRole; fill?: ColorRole }> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'accent', fill: 'accentContainer' },
  plain: { content: 'accent' },
  destructive: { content: 'error' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  trailingIcon,
  isCompact,
  isDisabled,
  isBusy = false,
}: ButtonProps): ReactNode {
  const { palette } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
    >
      <View
        style={[
          styles.button,
          fill && [styles.filled, { backgroundColor: palette[fill] }],
          isCompact && styles.compact,
          trailingIcon && styles.withTrailingIcon,
        ]}
      >
        {isBusy && <ActivityIndicator color={palette[content]} style={styles.spinner} />}
        <AppText
          size={isCompact ? 'label' : 'body'}
          weight={fill ? 'semibold' : 'medium'}
          color={content}
          isControlLabel
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={22} color={content} />}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  filled: { paddingHorizontal: 20, borderRadius: RADII.pill },
  compact: { minHeight: 32, paddingHorizontal: SPACING.md },
  withTrailingIcon: { gap: 2, paddingRight: SPACING.md },
  spinner: { marginRight: SPACING.sm },
});
