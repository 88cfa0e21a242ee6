import clamp from 'lodash/clamp';
import {
  type ComponentRef,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useIsSliderDragging } from '@/src/context/SliderDragContext';
import type { Interval } from '@/src/services/math/interval';
import { KEY_GAP, MIN_TOUCH_SIZE, SPACING } from '@/src/services/theme/tokens';

import { FADE_WIDTH } from './EdgeFade';

interface ChipScroll {
  readonly scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** The chips that are not wholly in view. */
  readonly hiddenCount: number;
  readonly onViewportLayout: (event: LayoutChangeEvent) => void;
  readonly onChipLayout: (symbolId: string, event: LayoutChangeEvent) => void;
  readonly onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Scrolls to the first chip that is hidden on the right, or back to the start. */
  readonly showNextChips: () => void;
}

export const LEFT_PADDING = SPACING.lg;

/** The points that the count of hidden chips and its fade cover. */
const OVERFLOW_WIDTH = MIN_TOUCH_SIZE + FADE_WIDTH;

function listChipExtents(widths: readonly number[]): Interval[] {
  let left = LEFT_PADDING;
  return widths.map((width) => {
    const extent = { min: left, max: left + width };
    left += width + KEY_GAP;
    return extent;
  });
}

/** Brings the selected chip into view when it changes and when its slider is used. */
export function useChipScroll(symbolIds: readonly string[], selectedSymbolId: string): ChipScroll {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { size, onLayout: onViewportLayout } = useLayoutSize();
  const [chipWidths, setChipWidths] = useState<Readonly<Record<string, number>>>({});
  const [scrollOffset, setScrollOffset] = useState(0);
  const isDragging = useIsSliderDragging();

  const viewportWidth = size?.width ?? Infinity;
  const extents = listChipExtents(symbolIds.map((symbolId) => chipWidths[symbolId] ?? 0));
  const isOverflowing = extents.some(({ max }) => max > viewportWidth);
  const visibleEnd = scrollOffset + viewportWidth - MIN_TOUCH_SIZE;
  const hiddenExtents = extents.filter(({ min, max }) => min < scrollOffset || max > visibleEnd);
  const selectedExtent = extents.find((_, index) => symbolIds[index] === selectedSymbolId);

  const revealSelectedChip = useEffectEvent(() => {
    if (!selectedExtent || !isOverflowing) return;
    const minOffset = selectedExtent.max + OVERFLOW_WIDTH - viewportWidth;
    const x = clamp(scrollOffset, minOffset, selectedExtent.min - LEFT_PADDING);
    scrollViewRef.current?.scrollTo({ x });
  });
  useEffect(() => revealSelectedChip(), [selectedExtent?.max, viewportWidth, isDragging]);

  return {
    scrollViewRef,
    hiddenCount: isOverflowing ? hiddenExtents.length : 0,
    onViewportLayout,
    onChipLayout: (symbolId, { nativeEvent: { layout } }) =>
      setChipWidths((widths) =>
        widths[symbolId] === layout.width ? widths : { ...widths, [symbolId]: layout.width },
      ),
    onScroll: ({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x),
    showNextChips: () => {
      const nextExtent = hiddenExtents.find(
        ({ min }) => min > scrollOffset + LEFT_PADDING + KEY_GAP,
      );
      scrollViewRef.current?.scrollTo({ x: nextExtent ? nextExtent.min - LEFT_PADDING : 0 });
    },
  };
}
