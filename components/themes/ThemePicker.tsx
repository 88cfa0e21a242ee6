import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { usePurchase } from '@/src/context/purchase';
import { useUpdateSettings } from '@/src/context/settings';
import { useActiveThemeId } from '@/src/context/ThemeContext';
import { isThemeLocked, THEME_IDS, type ThemeId } from '@/src/services/theme/themes';
import { SPACING } from '@/src/services/theme/tokens';

import { ThemeOption } from './ThemeOption';

export function ThemePicker(): ReactNode {
  const activeThemeId = useActiveThemeId();
  const updateSettings = useUpdateSettings();
  const { isUnlocked, pendingRequest, purchaseThemes, restorePurchase } = usePurchase();
  const { isLandscape, isTablet } = useScreenLayout();
  const columnCount = isLandscape || isTablet ? 6 : 3;

  function selectTheme(themeId: ThemeId): void {
    if (isThemeLocked(themeId, isUnlocked)) purchaseThemes(themeId);
    else updateSettings({ theme: themeId });
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Theme" style={styles.grid}>
        {chunk(THEME_IDS, columnCount).map((themeIds) => (
          <View key={themeIds[0]} style={styles.gridRow}>
            {themeIds.map((themeId) => (
              <ThemeOption
                key={themeId}
                themeId={themeId}
                isSelected={themeId === activeThemeId}
                isLocked={isThemeLocked(themeId, isUnlocked)}
                onPress={() => selectTheme(themeId)}
              />
            ))}
          </View>
        ))}
      </View>
      {!isUnlocked && (
        <View style={styles.offer}>
          <AppText size="caption" color="secondaryText" style={styles.offerText}>
            One purchase unlocks all five extra themes. Every calculation is free.
          </AppText>
          <Button
            label="Unlock all themes"
            isBusy={pendingRequest === 'purchase'}
            isDisabled={pendingRequest === 'restore'}
            onPress={() => purchaseThemes()}
          />
          <Button
            label="Restore purchase"
            variant="plain"
            isBusy={pendingRequest === 'restore'}
            isDisabled={pendingRequest === 'purchase'}
            onPress={restorePurchase}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.lg, padding: SPACING.md },
  grid: { gap: SPACING.md },
  gridRow: { flexDirection: 'row', gap: SPACING.xs },
  offer: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  offerText: { marginBottom: SPACING.sm, textAlign: 'center' },
});
