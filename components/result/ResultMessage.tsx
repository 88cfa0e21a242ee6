import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, MAX_CONTROL_FONT_SCALE } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTheme } from '@/src/context/ThemeContext';
import { SPACING } from '@/src/services/theme/tokens';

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
export function ResultHint({ isCalculating }: { readonly isCalculating: boolean }): ReactNode {
  const { palette } = useTheme();
  return (
    <View style={styles.row}>
      {isCalculating && <ActivityIndicator color={palette.accent} />}
      <AppText color="secondaryText" isControlLabel>
        {isCalculating ? 'Calculating…' : 'Press = to calculate'}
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
  message: { flexShrink: 1 },
});
