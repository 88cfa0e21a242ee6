import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlotThumbnail } from '@/components/plot/PlotThumbnail';
import { Button } from '@/components/ui/Button';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useCalculationActions } from '@/src/context/CalculationContext';
import type { PlotMode } from '@/src/services/expression/evaluation';
import { SPACING } from '@/src/services/theme/tokens';

interface PlotPreviewProps {
  readonly mode: PlotMode;
  /** Keeps the thumbnail within the height of the button beside it. */
  readonly isCompact?: boolean;
}

export const PlotPreview = memo(function PlotPreview({
  mode,
  isCompact,
}: PlotPreviewProps): ReactNode {
  const { isTablet } = useScreenLayout();
  const { submitExpression } = useCalculationActions();
  const regularStyle = isTablet ? styles.tabletThumbnail : styles.thumbnail;
  return (
    <View style={styles.preview}>
      <TouchTarget
        aria-label={`Preview of the ${mode} response`}
        accessibilityHint="Opens the plot"
        onPress={submitExpression}
        style={styles.target}
      >
        <View style={isCompact ? styles.compactThumbnail : regularStyle}>
          <PlotThumbnail />
        </View>
      </TouchTarget>
      <Button
        label="Plot"
        isCompact={isCompact}
        trailingIcon="chevron-right"
        onPress={submitExpression}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  target: { flex: 1 },
  compactThumbnail: { height: 36 },
  thumbnail: { height: 56, marginVertical: SPACING.sm },
  tabletThumbnail: { height: 180, marginVertical: SPACING.sm },
});
