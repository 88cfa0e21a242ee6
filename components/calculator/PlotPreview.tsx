import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlotThumbnail } from '@/components/plot/PlotThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useCalculationActions } from '@/src/context/CalculationContext';
import type { PlotMode } from '@/src/services/expression/evaluation';
import { SPACING } from '@/src/services/theme/tokens';
import { PLOT_TITLES } from '@/src/services/workspace/calculationInput';

export const PlotPreview = memo(function PlotPreview({
  mode,
}: {
  readonly mode: PlotMode;
}): ReactNode {
  const { isShort, isTablet } = useScreenLayout();
  const { submitExpression } = useCalculationActions();
  return (
    <View style={styles.preview}>
      {isShort ? (
        <AppText color="secondaryText" isControlLabel>
          {PLOT_TITLES[mode]}
        </AppText>
      ) : (
        <View style={[styles.thumbnail, isTablet && styles.tabletThumbnail]}>
          <PlotThumbnail />
        </View>
      )}
      <Button label="Plot" trailingIcon="chevron-right" onPress={submitExpression} />
    </View>
  );
});

const styles = StyleSheet.create({
  preview: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xl,
  },
  thumbnail: { flex: 1, height: 56, marginVertical: SPACING.sm },
  tabletThumbnail: { height: 180 },
});
