import clamp from 'lodash/clamp';
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useIsSliderDragging } from '@/src/context/SliderDragContext';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';
import type { Slider } from '@/src/services/variables/sliders/slider';

import { EdgeFade, FADE_WIDTH } from './EdgeFade';
import { ParameterChip } from './ParameterChip';

interface ParameterChipsProps {
  readonly sliders: readonly Slider[];
  readonly selectedSymbolId: string;
  readonly onSelect: (symbolId: string) => void;
  /** Called by a tap on the selected chip. */
  readonly onEdit: (symbolId: string) => void;
}

const LEFT_PADDING = SPACING.lg;

/** A scrolling row that starts at the card's edge. It brings the selected chip into view when used. */
export function ParameterChips({
  sliders,
  selectedSymbolId,
  onSelect,
  onEdit,
}: ParameterChipsProps): ReactNode {
  const isDragging = useIsSliderDragging();
  const { size: viewportSize, onLayout } = useLayoutSize();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const selectedChipRef = useRef<ComponentRef<typeof View>>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    if (!viewportSize || !contentRef.current) return;
    selectedChipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      const minOffset = left + width + FADE_WIDTH - viewportSize.width;
      const offset = clamp(scrollOffsetRef.current, minOffset, left - LEFT_PADDING);
      scrollViewRef.current?.scrollTo({ x: offset });
    });
  }, [viewportSize, sliders, selectedSymbolId, isDragging]);

  return (
    <View onLayout={onLayout} style={styles.viewport}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.x;
        }}
      >
        <View ref={contentRef} style={styles.content}>
          {sliders.map((slider) => {
            const isSelected = slider.symbolId === selectedSymbolId;
            return (
              <View key={slider.symbolId} ref={isSelected ? selectedChipRef : undefined}>
                <ParameterChip
                  slider={slider}
                  isSelected={isSelected}
                  onPress={isSelected ? onEdit : onSelect}
                />
              </View>
            );
          })}
        </View>
      </ScrollView>
      <EdgeFade />
    </View>
  );
}

const styles = StyleSheet.create({
  // A track in the same row has a flex of 1.
  viewport: { flex: 1.5 },
  content: {
    flexDirection: 'row',
    gap: KEY_GAP,
    paddingLeft: LEFT_PADDING,
    paddingRight: FADE_WIDTH,
  },
});
