import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { Icon } from '@/components/ui/Icon';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { layoutCaption } from '@/src/services/plot/layoutCaption';
import type { PlotSource } from '@/src/services/plot/plotSource';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/services/theme/tokens';
import { describeRow } from '@/src/services/typesetting/describeRow';

/** In points. A line shrinks to this height, as long as it stays readable. */
const PREFERRED_HEIGHTS = { regular: 72, compact: 42, tablet: 96 };

/** A multiple of the preferred height that holds a readable fraction of fractions. */
const MAX_HEIGHT_FACTOR = 1.6;

/** In points of screen height above the sliders. With less, a second line would squeeze the plot. */
const MIN_HEIGHT_FOR_TWO_LINES = 600;

function isScrolledToEnd({
  contentOffset,
  layoutMeasurement,
  contentSize,
}: NativeScrollEvent): boolean {
  return contentOffset.x + layoutMeasurement.width >= contentSize.width - 1;
}

/** Shrinks the expression to a readable minimum. A longer one takes a second line or scrolls. */
export function CaptionExpression({ source }: { readonly source: PlotSource }): ReactNode {
  const { row, sliders } = source;
  const { size, onLayout } = useLayoutSize();
  const { isLandscape, isShort, isTablet, safeHeight } = useScreenLayout();
  const [isAtEnd, setIsAtEnd] = useState(false);
  const phoneSize = isShort ? 'compact' : 'regular';
  const height = PREFERRED_HEIGHTS[isTablet ? 'tablet' : phoneSize];
  const width = Math.floor(size?.width ?? Infinity);
  const availableHeight = safeHeight - sliders.length * MIN_TOUCH_SIZE;
  const hasFreeSideColumn = isLandscape && source.mode === 'frequency' && sliders.length === 0;
  const maxLineCount = hasFreeSideColumn || availableHeight >= MIN_HEIGHT_FOR_TWO_LINES ? 2 : 1;
  const { lines, fontSize, isOverflowing } = useMemo(
    () => layoutCaption(row, { width, height }, maxLineCount),
    [row, width, height, maxLineCount],
  );
  return (
    <View
      accessible
      aria-label={`Plot of ${describeRow(row)}`}
      onLayout={onLayout}
      style={styles.row}
    >
      <ScrollView
        horizontal
        scrollEnabled={isOverflowing}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setIsAtEnd(isScrolledToEnd(nativeEvent))}
      >
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <MathView
              key={index}
              row={line}
              fontSize={fontSize}
              maxHeight={MAX_HEIGHT_FACTOR * height}
            />
          ))}
        </View>
      </ScrollView>
      {isOverflowing && (
        <View style={isAtEnd && styles.hidden}>
          <Icon name="dots-horizontal" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  lines: { minHeight: 32, justifyContent: 'center', gap: SPACING.xs },
  hidden: { opacity: 0 },
});
