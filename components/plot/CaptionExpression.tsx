import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { parseSymbolId } from '@/src/services/editor/symbols';
import type { FormulaDefinition } from '@/src/services/expression/resolve/definitions';
import {
  EQUALS_WIDTH,
  FORMULA_GAP,
  getComfortableWidth,
  layoutCaption,
  layoutFormulaCaption,
} from '@/src/services/plot/layoutCaption';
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

function describeFormula({ symbolId, row }: FormulaDefinition): string {
  return `where ${describeRow([parseSymbolId(symbolId)])} is ${describeRow(row)}`;
}

interface CaptionFormulaProps {
  readonly formula: FormulaDefinition;
  readonly fontSize: number;
  readonly maxHeight: number;
}

function CaptionFormula({ formula, fontSize, maxHeight }: CaptionFormulaProps): ReactNode {
  const mathProps = { fontSize, maxHeight, color: 'secondaryText' } as const;
  return (
    <View style={[styles.formula, { marginLeft: FORMULA_GAP * fontSize }]}>
      <MathView {...mathProps} row={[parseSymbolId(formula.symbolId)]} />
      <AppText
        color="secondaryText"
        allowFontScaling={false}
        style={[styles.equalsSign, { fontSize, width: EQUALS_WIDTH * fontSize }]}
      >
        =
      </AppText>
      <MathView {...mathProps} row={formula.row} />
    </View>
  );
}

/**
 * Shows the expression and the formulas that it uses, shrunk to a readable minimum. A longer one
 * takes a second line or scrolls.
 */
export function CaptionExpression({ source }: { readonly source: PlotSource }): ReactNode {
  const { row, sliders, variables } = source;
  const formulas = useMemo(
    () => variables.filter((variable) => variable.kind === 'formula'),
    [variables],
  );
  const { size, onLayout } = useLayoutSize();
  const { isLandscape, isShort, isTablet, safeHeight } = useScreenLayout();
  const [isAtEnd, setIsAtEnd] = useState(false);
  const phoneSize = isShort ? 'compact' : 'regular';
  const height = PREFERRED_HEIGHTS[isTablet ? 'tablet' : phoneSize];
  const width = Math.floor(size?.width ?? Infinity);
  const availableHeight = safeHeight - sliders.length * MIN_TOUCH_SIZE;
  const hasFreeSideColumn = isLandscape && source.mode === 'frequency' && sliders.length === 0;
  const maxLineCount = hasFreeSideColumn || availableHeight >= MIN_HEIGHT_FOR_TWO_LINES ? 2 : 1;
  const {
    lines,
    fontSize,
    formulaFontSize = fontSize,
    isOverflowing,
  } = useMemo(
    () =>
      formulas.length > 0
        ? layoutFormulaCaption(row, formulas, { width, height })
        : layoutCaption(row, { width, height }, maxLineCount),
    [row, formulas, width, height, maxLineCount],
  );
  const maxHeight = MAX_HEIGHT_FACTOR * height;
  return (
    <View
      accessible
      aria-label={[`Plot of ${describeRow(row)}`, ...formulas.map(describeFormula)].join(', ')}
      onLayout={onLayout}
      style={[styles.row, { flexBasis: getComfortableWidth(row, formulas) }]}
    >
      <ScrollView
        horizontal
        scrollEnabled={isOverflowing}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setIsAtEnd(isScrolledToEnd(nativeEvent))}
      >
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <MathView key={index} row={line} fontSize={fontSize} maxHeight={maxHeight} />
          ))}
        </View>
        {formulas.map((formula) => (
          <CaptionFormula
            key={formula.symbolId}
            formula={formula}
            fontSize={formulaFontSize}
            maxHeight={maxHeight}
          />
        ))}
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
  formula: { flexDirection: 'row', alignItems: 'center' },
  equalsSign: { textAlign: 'center' },
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  lines: { minHeight: 32, justifyContent: 'center', gap: SPACING.xs },
  hidden: { opacity: 0 },
});
