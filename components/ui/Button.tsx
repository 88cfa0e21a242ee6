import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/src/context/ThemeContext';
import type { ColorRole } from '@/src/services/theme/palettes';
import { RADII, SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly trailingIcon?: IconName;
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
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: palette[fill] }],
        trailingIcon && styles.withTrailingIcon,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[content]} style={styles.spinner} />}
      <AppText weight={fill ? 'semibold' : 'medium'} color={content} isControlLabel>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={22} color={content} />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  filled: { paddingHorizontal: 20, borderRadius: RADII.pill },
  withTrailingIcon: { gap: 2, paddingRight: SPACING.md },
  spinner: { marginRight: SPACING.sm },
});
