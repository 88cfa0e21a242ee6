import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IsInViewContext } from '@/src/context/SliderDragContext';
import { KEY_GAP } from '@/src/services/theme/tokens';

import { EdgeFade, FADE_WIDTH } from './EdgeFade';
import { LEFT_PADDING, useChipScroll } from './useChipScroll';

const SCROLL_EVENT_INTERVAL_MS = 50;

interface ChipRowProps {
  readonly symbolIds: readonly string[];
  readonly selectedSymbolId: string;
  readonly renderChip: (index: number) => ReactElement;
}

/** A scrolling row that starts at the card's edge. A last chip counts those that are out of view. */
export function ChipRow({ symbolIds, selectedSymbolId, renderChip }: ChipRowProps): ReactNode {
  const {
    scrollViewRef,
    hiddenCount,
    outOfViewIds,
    onViewportLayout,
    onChipLayout,
    onScroll,
    followLayout,
    showNextChips,
  } = useChipScroll(symbolIds, selectedSymbolId);
  return (
    <View onLayout={onViewportLayout} style={styles.viewport}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={onScroll}
        onContentSizeChange={followLayout}
        contentContainerStyle={[styles.content, hiddenCount > 0 && styles.overflowingContent]}
      >
        {symbolIds.map((symbolId, index) => (
          <View key={symbolId} onLayout={(event) => onChipLayout(symbolId, event)}>
            <IsInViewContext value={!outOfViewIds.includes(symbolId)}>
              {renderChip(index)}
            </IsInViewContext>
          </View>
        ))}
      </ScrollView>
      {hiddenCount > 0 && (
        <View>
          <EdgeFade />
          <Chip
            label={`+${hiddenCount}`}
            accessibilityLabel={`${hiddenCount} more ${hiddenCount === 1 ? 'variable' : 'variables'}`}
            onPress={showNextChips}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A track in the same row has a flex of 1.
  viewport: { flex: 2, flexDirection: 'row' },
  content: { gap: KEY_GAP, paddingLeft: LEFT_PADDING },
  overflowingContent: { paddingRight: FADE_WIDTH },
});
