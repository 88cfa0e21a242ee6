import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AngleUnitChip } from '@/components/calculator/SettingChips';
import { MathView } from '@/components/editor/MathView';
import { Chip } from '@/components/ui/Chip';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { WorkspaceDot } from '@/components/ui/WorkspaceDot';
import { dependsOnAngleUnit } from '@/src/services/expression/treeQueries';
import type { Plot } from '@/src/services/plot/plot';
import { SPACING } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';

interface PlotCaptionProps {
  readonly plot: Plot;
  readonly isCompact: boolean;
}

/** In points. The height has room for a fraction with exponents at the font size. */
const EXPRESSION_SIZES = {
  regular: { fontSize: 19, maxHeight: 64 },
  compact: { fontSize: 16, maxHeight: 44 },
};

function Legend({ plot: { activeSource, overlaySources } }: { readonly plot: Plot }): ReactNode {
  if (overlaySources.length === 0) return <Chip label="Nothing to overlay" />;
  return [activeSource, ...overlaySources].map(({ workspaceId, row }) => (
    <Chip
      key={workspaceId}
      label={String(workspaceId)}
      accessibilityLabel={`Trace ${workspaceId}: ${describeRow(row)}`}
      leading={<WorkspaceDot workspaceId={workspaceId} />}
    />
  ));
}

/** The plotted expression, with the angle unit and the overlay's legend where they apply. */
export function PlotCaption({ plot, isCompact }: PlotCaptionProps): ReactNode {
  const { activeSource, overlaySources, isOverlayEnabled } = plot;
  const { size, onLayout } = useLayoutSize();
  const hasAngleUnit = [activeSource, ...overlaySources].some(({ tree }) =>
    dependsOnAngleUnit(tree),
  );
  return (
    <View style={[styles.caption, !isCompact && styles.spaciousCaption]}>
      <View
        accessible
        aria-label={`Plot of ${describeRow(activeSource.row)}`}
        onLayout={onLayout}
        style={styles.expression}
      >
        <MathView
          row={activeSource.row}
          maxWidth={size?.width}
          {...EXPRESSION_SIZES[isCompact ? 'compact' : 'regular']}
        />
      </View>
      {hasAngleUnit && <AngleUnitChip />}
      {isOverlayEnabled && (
        <View style={[styles.legend, overlaySources.length > 1 && styles.wrappedLegend]}>
          <Legend plot={plot} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.sm },
  spaciousCaption: { paddingVertical: SPACING.xs },
  expression: { flex: 1, minHeight: 32, justifyContent: 'center', overflow: 'hidden' },
  legend: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xs },
  /** Two chips a row, which leaves the expression its width. */
  wrappedLegend: { maxWidth: 104, flexWrap: 'wrap' },
});
