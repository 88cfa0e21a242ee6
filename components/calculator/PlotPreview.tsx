import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlotThumbnail } from '@/components/plot/PlotThumbnail';
import { Button } from '@/components/ui/Button';
import { useCalculationActions } from '@/src/context/CalculationContext';
import { SPACING } from '@/src/services/theme/tokens';

export const PlotPreview = memo(function PlotPreview({
  isCompact,
}: {
  readonly isCompact: boolean;
}): ReactNode {
  const { submitExpression } = useCalculationActions();
  return (
    <View style={[styles.preview, { height: isCompact ? 48 : 80 }]}>
      <View style={styles.thumbnail}>{!isCompact && <PlotThumbnail />}</View>
      <Button label="Plot" trailingIcon="chevron-right" onPress={submitExpression} />
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  thumbnail: { flex: 1, alignSelf: 'stretch', marginVertical: SPACING.sm },
});
