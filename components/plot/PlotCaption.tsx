import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AngleUnitChip } from '@/components/settings/SettingChips';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import type { Plot } from '@/src/services/plot/plot';
import { SPACING } from '@/src/services/theme/tokens';

import { CaptionExpression } from './CaptionExpression';
import { PlotLegend } from './PlotLegend';

/** The plotted expression, with the angle unit and the overlay's legend where they apply. */
export function PlotCaption({ plot }: { readonly plot: Plot }): ReactNode {
  const { sources, activeSource, isOverlayEnabled } = plot;
  const { isShort } = useScreenLayout();
  const hasAngleUnit = sources.some((source) => source.dependsOnAngleUnit);
  return (
    <View
      style={[
        styles.caption,
        !isShort && styles.spaciousCaption,
        isOverlayEnabled && styles.captionWithLegend,
      ]}
    >
      <CaptionExpression key={activeSource.workspaceId} source={activeSource} />
      {hasAngleUnit && <AngleUnitChip />}
      {isOverlayEnabled && <PlotLegend plot={plot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  spaciousCaption: { paddingVertical: SPACING.xs },
  // The legend takes a line of its own where it would squeeze the expression.
  captionWithLegend: { flexWrap: 'wrap' },
});
