import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import type { Row } from '@/src/services/editor/nodes';
import { describeRow } from '@/src/services/typesetting/describeRow';
import { fitFontSize } from '@/src/services/typesetting/frame';
import { layoutRow } from '@/src/services/typesetting/layoutRow';

/** In points. At the minimum, the digits of a nested fraction are still readable. */
const MIN_FONT_SIZE = 13;
const MAX_FONT_SIZE = 22;

/** In points. An expression shrinks to this height, as far as `MIN_FONT_SIZE` allows. */
const PREFERRED_HEIGHTS = { regular: 72, compact: 42, tablet: 96 };

/** A multiple of the preferred height that holds a fraction of fractions at `MIN_FONT_SIZE`. */
const MAX_HEIGHT_FACTOR = 1.6;

/** Shrinks `row` to a readable minimum, and then scrolls sideways. */
export function CaptionExpression({ row }: { readonly row: Row }): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const { isShort, isTablet } = useScreenLayout();
  const phoneSize = isShort ? 'compact' : 'regular';
  const height = PREFERRED_HEIGHTS[isTablet ? 'tablet' : phoneSize];
  const width = Math.floor(size?.width ?? Infinity);
  const box = useMemo(() => layoutRow(row), [row]);
  const fontSize = fitFontSize(box, { width, height }, MIN_FONT_SIZE, MAX_FONT_SIZE);
  return (
    <View
      accessible
      aria-label={`Plot of ${describeRow(row)}`}
      onLayout={onLayout}
      style={styles.viewport}
    >
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.content}
      >
        <MathView row={row} fontSize={fontSize} maxHeight={MAX_HEIGHT_FACTOR * height} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { minHeight: 32, alignItems: 'center' },
});
