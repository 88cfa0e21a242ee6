import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, MAX_CONTROL_FONT_SCALE } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTheme } from '@/src/context/ThemeContext';
import { SPACING } from '@/src/services/theme/tokens';

/** A live result usually arrives within a few frames, for which a progress line would only flicker. */
const LIVE_PROGRESS_DELAY_MS = 150;

export function ResultError({ message }: { readonly message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={20} color="error" />
      <AppText
        size="label"
        weight="medium"
        color="error"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

/** Stands in for a result that is too costly to evaluate while typing. */
export function ResultHint(): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="secondaryText" isControlLabel>
        Press = to calculate
      </AppText>
    </View>
  );
}

interface ResultProgressProps {
  /** From 0 to 1. */
  readonly progress: number;
  readonly isSubmitted: boolean;
}

/** Shows at once after "=", and while typing only if the result takes long. */
export function ResultProgress({ progress, isSubmitted }: ResultProgressProps): ReactNode {
  const { palette } = useTheme();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOverdue(true), LIVE_PROGRESS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  if (!isSubmitted && !isOverdue) return null;

  const percentage = Math.floor(100 * progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Calculating"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.row}
    >
      <ActivityIndicator aria-hidden color={palette.accent} />
      <AppText color="secondaryText" isControlLabel>
        Calculating…
      </AppText>
      <AppText color="secondaryText" isControlLabel isTabular style={styles.percentage}>
        {percentage}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  // Wide enough for two digits, so that the label does not move.
  percentage: { minWidth: 38, textAlign: 'right' },
  message: { flexShrink: 1 },
});
