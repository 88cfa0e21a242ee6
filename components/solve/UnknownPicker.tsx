import { type ComponentRef, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { Chip } from '@/components/ui/Chip';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { parseSymbolId } from '@/src/services/editor/symbols';
import { KEY_GAP, MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

interface UnknownPickerProps {
  readonly symbolIds: readonly string[];
  readonly selectedId: string;
  readonly onSelect: (symbolId: string) => void;
}

export function UnknownPicker({ symbolIds, selectedId, onSelect }: UnknownPickerProps): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  function scrollIntoView({ nativeEvent }: LayoutChangeEvent): void {
    // Half of an earlier letter stays visible, which shows that the row scrolls.
    const x = Math.max(nativeEvent.layout.x - 1.5 * MIN_TOUCH_SIZE, 0);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {symbolIds.map((symbolId) => {
        const isSelected = symbolId === selectedId;
        return (
          <View key={symbolId} onLayout={isSelected ? scrollIntoView : undefined}>
            <Chip
              role="radio"
              accessibilityLabel={`Solve for ${formatSymbolId(symbolId)}`}
              leading={
                <MathView
                  row={[parseSymbolId(symbolId)]}
                  fontSize={17}
                  color={isSelected ? 'accent' : 'text'}
                />
              }
              isSelected={isSelected}
              onPress={() => onSelect(symbolId)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: KEY_GAP } });
