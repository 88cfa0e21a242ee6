import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/src/services/theme/palettes';

import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  readonly icon: IconName;
  /** The accessibility label. */
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorRole;
  /** The state of a toggle, which has the accent colour while it is on. */
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  color,
  isSelected,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <TouchTarget
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={isSelected ? 'accent' : color} />
    </TouchTarget>
  );
});

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
