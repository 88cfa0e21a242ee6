import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useTheme } from '@/src/context/ThemeContext';
import { THEMES, type ThemeId } from '@/src/services/theme/themes';
import { RADII, SPACING } from '@/src/services/theme/tokens';

import { ThemePreview } from './ThemePreview';

interface ThemeOptionProps {
  readonly themeId: ThemeId;
  readonly isSelected: boolean;
  readonly isLocked: boolean;
  /** Shows a spinner over the preview. */
  readonly isBusy: boolean;
  readonly onPress: () => void;
}

const RING_WIDTH = 2;

export function ThemeOption({
  themeId,
  isSelected,
  isLocked,
  isBusy,
  onPress,
}: ThemeOptionProps): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  const { name } = THEMES[themeId];
  return (
    <TouchTarget
      role="radio"
      aria-label={isLocked ? `${name}, locked` : name}
      aria-checked={isSelected}
      aria-busy={isBusy}
      accessibilityHint={isLocked ? 'Starts the purchase that unlocks all themes' : undefined}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.preview}>
          <ThemePreview themeId={themeId} />
          {isBusy && (
            <ActivityIndicator
              color={palette.accent}
              style={[StyleSheet.absoluteFill, styles.spinner]}
            />
          )}
        </View>
      </View>
      <View style={styles.caption}>
        {isLocked && <Icon name="lock" size={13} />}
        <AppText
          size="caption"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'accent' : 'text'}
          isControlLabel
          style={styles.name}
        >
          {name}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const useStyles = createUseStyles((palette) => ({
  option: { gap: SPACING.xs },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.key + 2 * RING_WIDTH,
    borderColor: palette.surface,
  },
  selectedRing: { borderColor: palette.accent },
  preview: {
    aspectRatio: 1,
    borderWidth: 1,
    borderRadius: RADII.key,
    borderColor: palette.border,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  spinner: { backgroundColor: palette.surface, opacity: 0.8 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
}));
