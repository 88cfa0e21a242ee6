import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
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

import { useIsSliderDragging } from '@/src/context/SliderDragContext';
import type { Interval } from '@/src/services/math/interval';
import { KEY_GAP, MIN_TOUCH_SIZE, SPACING } from '@/src/services/theme/tokens';

import { FADE_WIDTH } from './EdgeFade';

interface ChipScroll {
  readonly scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** The chips that are not wholly in view. */
  readonly hiddenCount: number;
  /** The chips of which no part is in view. */
  readonly outOfViewIds: readonly string[];
  readonly onViewportLayout: (event: LayoutChangeEvent) => void;
  readonly onChipLayout: (symbolId: string, event: LayoutChangeEvent) => void;
  readonly onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Updates `hiddenCount` and scrolls to the selected chip. */
  readonly followLayout: () => void;
  /** Scrolls to the first chip that is hidden on the right, or back to the start. */
  readonly showNextChips: () => void;
}

export const LEFT_PADDING = SPACING.lg;

/** The points that the count of hidden chips and its fade cover. */
const OVERFLOW_WIDTH = MIN_TOUCH_SIZE + FADE_WIDTH;

/** In points. A drag changes a chip's width on most frames, so this is not React state. */
interface RowMetrics {
  viewportWidth: number;
  scrollOffset: number;
  readonly chipWidths: Map<string, number>;
}

function listChipExtents(symbolIds: readonly string[], { chipWidths }: RowMetrics): Interval[] {
  let left = LEFT_PADDING;
  return symbolIds.map((symbolId) => {
    const extent = { min: left, max: left + (chipWidths.get(symbolId) ?? 0) };
    left = extent.max + KEY_GAP;
    return extent;
  });
}

function listHiddenExtents(symbolIds: readonly string[], metrics: RowMetrics): Interval[] {
  const { viewportWidth, scrollOffset } = metrics;
  const extents = listChipExtents(symbolIds, metrics);
  if (extents.every(({ max }) => max <= viewportWidth)) return [];
  const visibleEnd = scrollOffset + viewportWidth - MIN_TOUCH_SIZE;
  return extents.filter(({ min, max }) => min < scrollOffset || max > visibleEnd);
}

function listOutOfViewIds(symbolIds: readonly string[], metrics: RowMetrics): string[] {
  const { viewportWidth, scrollOffset } = metrics;
  const extents = listChipExtents(symbolIds, metrics);
  return symbolIds.filter(
    (_, index) =>
      extents[index].max < scrollOffset || extents[index].min > scrollOffset + viewportWidth,
  );
}

/** Brings the selected chip into view when the layout changes and when its slider is used. */
export function useChipScroll(symbolIds: readonly string[], selectedSymbolId: string): ChipScroll {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const metricsRef = useRef<RowMetrics>({
    viewportWidth: Infinity,
    scrollOffset: 0,
    chipWidths: new Map(),
  });
  const [hiddenCount, setHiddenCount] = useState(0);
  const [outOfViewIds, setOutOfViewIds] = useState<readonly string[]>([]);
  const isDragging = useIsSliderDragging();

  function updateHiddenChips(): void {
    setHiddenCount(listHiddenExtents(symbolIds, metricsRef.current).length);
    const nextIds = listOutOfViewIds(symbolIds, metricsRef.current);
    setOutOfViewIds((previousIds) => (isEqual(nextIds, previousIds) ? previousIds : nextIds));
  }

  function followLayout(): void {
    // The chips' widths vary during a drag, and the count would flicker.
    if (!isDragging) updateHiddenChips();
    const { viewportWidth, scrollOffset } = metricsRef.current;
    const extents = listChipExtents(symbolIds, metricsRef.current);
    const { min, max } = extents[symbolIds.indexOf(selectedSymbolId)];
    const x = clamp(scrollOffset, max + OVERFLOW_WIDTH - viewportWidth, min - LEFT_PADDING);
    if (x !== scrollOffset) scrollViewRef.current?.scrollTo({ x });
  }

  const onChipsChange = useEffectEvent(followLayout);
  useEffect(() => onChipsChange(), [symbolIds.length, selectedSymbolId, isDragging]);

  return {
    scrollViewRef,
    hiddenCount,
    outOfViewIds,
    onViewportLayout: ({ nativeEvent }) => {
      metricsRef.current.viewportWidth = nativeEvent.layout.width;
      followLayout();
    },
    onChipLayout: (symbolId, { nativeEvent }) => {
      metricsRef.current.chipWidths.set(symbolId, nativeEvent.layout.width);
      followLayout();
    },
    onScroll: ({ nativeEvent }) => {
      metricsRef.current.scrollOffset = nativeEvent.contentOffset.x;
      updateHiddenChips();
    },
    followLayout,
    showNextChips: () => {
      const metrics = metricsRef.current;
      const nextExtent = listHiddenExtents(symbolIds, metrics).find(
        ({ min }) => min > metrics.scrollOffset + LEFT_PADDING + KEY_GAP,
      );
      scrollViewRef.current?.scrollTo({ x: nextExtent ? nextExtent.min - LEFT_PADDING : 0 });
    },
  };
}
