import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useServices } from '@/src/context/ServicesContext';
import { useTheme } from '@/src/context/ThemeContext';
import { RADII } from '@/src/services/theme/tokens';

const VARIANTS = {
  digit: { fill: 'background', color: 'text', size: 'title' },
  function: { fill: 'background', color: 'text', size: 'body' },
  secondary: { fill: 'accentContainer', color: 'accent', size: 'body' },
  primary: { fill: 'accent', color: 'onAccent', size: 'body' },
} as const;

interface NumberPadKeyProps {
  readonly label: string;
  /** Drawn instead of the label. */
  readonly icon?: IconName;
  readonly variant: keyof typeof VARIANTS;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

export function NumberPadKey({
  label,
  icon,
  variant,
  isDisabled,
  onPress,
}: NumberPadKeyProps): ReactNode {
  const { palette } = useTheme();
  const { haptics } = useServices();
  const { fill, color, size } = VARIANTS[variant];
  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPressIn={haptics.playTick}
      onPress={onPress}
      style={[styles.key, { backgroundColor: palette[fill] }]}
    >
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <AppText size={size} weight="medium" color={color} isControlLabel>
          {label}
        </AppText>
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, minWidth: 0, alignItems: 'center', borderRadius: RADII.key },
});
