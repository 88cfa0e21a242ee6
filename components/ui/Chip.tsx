import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { createUseStyles } from './createUseStyles';
import { TouchTarget } from './TouchTarget';

interface ChipProps {
  /** Absent for a chip that shows only `leading`. */
  readonly label?: string;
  readonly role?: 'button' | 'radio';
  readonly accessibilityLabel?: string;
  readonly accessibilityHint?: string;
  /** Drawn before the label. */
  readonly leading?: ReactNode;
  readonly isSelected?: boolean;
  /** Absent for a chip that only informs. */
  readonly onPress?: () => void;
}

export function Chip({
  label,
  role = 'button',
  accessibilityLabel = label,
  accessibilityHint,
  leading,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const content = (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {leading}
      {label !== undefined && (
        <AppText
          size="caption"
          weight="medium"
          color={isSelected ? 'accent' : 'secondaryText'}
          isTabular
          isControlLabel
        >
          {label}
        </AppText>
      )}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel}>
        {content}
      </View>
    );
  }
  return (
    <TouchTarget
      role={role}
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      {...(role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected })}
      onPress={onPress}
    >
      {content}
    </TouchTarget>
  );
}

const useStyles = createUseStyles((palette) => ({
  chip: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md - 1,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { backgroundColor: palette.accentContainer, borderColor: palette.accentContainer },
}));
