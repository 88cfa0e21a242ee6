import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { usePurchase } from '@/src/context/PurchaseContext';
import { useActiveThemeId } from '@/src/context/ThemeContext';
import { useUpdateSettings } from '@/src/context/useSettings';
import { isThemeLocked, THEME_IDS, type ThemeId } from '@/src/services/theme/themes';
import { SPACING } from '@/src/services/theme/tokens';

import { ThemeOption } from './ThemeOption';

export function ThemePicker(): ReactNode {
  const activeThemeId = useActiveThemeId();
  const updateSettings = useUpdateSettings();
  const { isUnlocked, pendingRequest, purchaseThemes, restorePurchase } = usePurchase();
  const { isLandscape, isTablet } = useScreenLayout();
  // Six or three columns, rounded down so that rounding error cannot wrap the last one.
  const cellWidth = isLandscape || isTablet ? '16.6%' : '33.3%';

  function selectTheme(themeId: ThemeId): void {
    if (isThemeLocked(themeId, isUnlocked)) purchaseThemes(themeId);
    else updateSettings({ theme: themeId });
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Theme" style={styles.grid}>
        {THEME_IDS.map((themeId) => (
          <View key={themeId} style={[styles.cell, { width: cellWidth }]}>
            <ThemeOption
              themeId={themeId}
              isSelected={themeId === activeThemeId}
              isLocked={isThemeLocked(themeId, isUnlocked)}
              isBusy={themeId === pendingRequest?.themeId}
              onPress={() => selectTheme(themeId)}
            />
          </View>
        ))}
      </View>
      {!isUnlocked && (
        <View style={styles.offer}>
          <AppText size="caption" color="secondaryText" style={styles.offerText}>
            {'One purchase unlocks every theme.\nCalculations and plots are always free.'}
          </AppText>
          <Button
            label="Unlock all themes"
            isBusy={pendingRequest?.type === 'purchase'}
            isDisabled={pendingRequest?.type === 'restore'}
            onPress={() => purchaseThemes()}
          />
          <Button
            label="Restore purchase"
            variant="plain"
            isBusy={pendingRequest?.type === 'restore'}
            isDisabled={pendingRequest?.type === 'purchase'}
            onPress={restorePurchase}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.lg, padding: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingHorizontal: SPACING.xs / 2 },
  offer: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  offerText: { marginBottom: SPACING.sm, textAlign: 'center' },
});
