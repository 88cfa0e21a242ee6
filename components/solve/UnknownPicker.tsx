import { type ComponentRef, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { MathView } from '@/components/editor/MathView';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { parseSymbolId } from '@/src/services/editor/symbols';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/src/services/theme/tokens';

interface UnknownPickerProps {
  readonly symbolIds: readonly string[];
  readonly selectedId: string;
  readonly onSelect: (symbolId: string) => void;
}

export function UnknownPicker({ symbolIds, selectedId, onSelect }: UnknownPickerProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  function scrollIntoView({ nativeEvent }: LayoutChangeEvent): void {
    // Half of an earlier letter stays visible, which shows that the row scrolls.
    const x = Math.max(nativeEvent.layout.x - 1.5 * MIN_TOUCH_SIZE, 0);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView ref={scrollRef} horizontal role="radiogroup" showsHorizontalScrollIndicator={false}>
      {symbolIds.map((symbolId) => {
        const isSelected = symbolId === selectedId;
        return (
          <TouchTarget
            key={symbolId}
            role="radio"
            aria-label={`Solve for ${formatSymbolId(symbolId)}`}
            aria-checked={isSelected}
            onLayout={isSelected ? scrollIntoView : undefined}
            onPress={() => onSelect(symbolId)}
          >
            <View style={[styles.letter, isSelected && styles.selected]}>
              <MathView
                row={[parseSymbolId(symbolId)]}
                fontSize={20}
                color={isSelected ? 'accent' : 'text'}
              />
            </View>
          </TouchTarget>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createUseStyles((palette) => ({
  letter: {
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 3,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { backgroundColor: palette.accentContainer, borderColor: palette.accentContainer },
}));
