import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AngleUnitChip } from '@/components/calculator/SettingChips';
import { MathView } from '@/components/editor/MathView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { dependsOnAngleUnit } from '@/src/services/expression/treeQueries';
import type { Plot } from '@/src/services/plot/plot';
import { SPACING } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';

import { PlotLegend } from './PlotLegend';

/** In points. A fraction shrinks to the height, and a single line keeps the font size. */
const FONT_SIZE = 22;
const MAX_HEIGHTS = { regular: 72, compact: 42, tablet: 96 };

/** The plotted expression, with the angle unit and the overlay's legend where they apply. */
export function PlotCaption({ plot }: { readonly plot: Plot }): ReactNode {
  const { activeSource, overlaySources, isOverlayEnabled } = plot;
  const { size, onLayout } = useLayoutSize();
  const { isShort, isTablet } = useScreenLayout();
  const phoneSize = isShort ? 'compact' : 'regular';
  const hasAngleUnit = [activeSource, ...overlaySources].some(({ tree }) =>
    dependsOnAngleUnit(tree),
  );
  return (
    <View style={[styles.caption, !isShort && styles.spaciousCaption]}>
      <View
        accessible
        aria-label={`Plot of ${describeRow(activeSource.row)}`}
        onLayout={onLayout}
        style={styles.expression}
      >
        <MathView
          row={activeSource.row}
          maxWidth={size?.width}
          fontSize={FONT_SIZE}
          maxHeight={MAX_HEIGHTS[isTablet ? 'tablet' : phoneSize]}
        />
      </View>
      {hasAngleUnit && <AngleUnitChip />}
      {isOverlayEnabled && <PlotLegend plot={plot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.sm },
  spaciousCaption: { paddingVertical: SPACING.xs },
  expression: { flex: 1, minHeight: 32, justifyContent: 'center', overflow: 'hidden' },
});
