import { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { memo, type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { SHEET_HANDLE_HEIGHT, SheetSurface } from '@/components/ui/SheetSurface';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useActiveSliders } from '@/src/context/useWorkspace';
import { MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

import { DrawerHandle } from './DrawerHandle';
import { SliderList } from './SliderList';

const COLLAPSED_INDEX = 0;
const OPEN_INDEX = 1;

/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 4.5;
const SHORT_SCREEN_VISIBLE_ROW_COUNT = 2.5;

/** Slides off the screen as the drawer collapses, so that no row stays under the system's bar. */
function DrawerContent({ isCollapsed }: { readonly isCollapsed: boolean }): ReactNode {
  const { bottomMargin } = useScreenLayout();
  const { animatedIndex } = useBottomSheet();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(OPEN_INDEX - animatedIndex.get(), 0, 1) * bottomMargin }],
  }));
  return (
    <Animated.View aria-hidden={isCollapsed} style={[styles.content, offsetStyle]}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{ paddingBottom: bottomMargin }}
      >
        <SliderList />
      </BottomSheetScrollView>
    </Animated.View>
  );
}

interface SliderDrawerProps {
  /** Receives the height that the drawer covers, which is 0 without sliders. */
  readonly onHeightChange: (height: number) => void;
}

/** The plot's drawer. It starts open at the bottom of its parent and collapses to its handle. */
export const SliderDrawer = memo(function SliderDrawer({
  onHeightChange,
}: SliderDrawerProps): ReactNode {
  const { isShort, bottomMargin } = useScreenLayout();
  const sliderCount = useActiveSliders().length;
  const [snapIndex, setSnapIndex] = useState(OPEN_INDEX);
  // Without sliders the sheet unmounts, and the next one starts open.
  if (sliderCount === 0 && snapIndex !== OPEN_INDEX) setSnapIndex(OPEN_INDEX);

  const snapPoints = useMemo(() => {
    const maxRowCount = isShort ? SHORT_SCREEN_VISIBLE_ROW_COUNT : VISIBLE_ROW_COUNT;
    const listHeight =
      sliderCount > maxRowCount
        ? maxRowCount * MIN_TOUCH_SIZE
        : sliderCount * MIN_TOUCH_SIZE + bottomMargin;
    return [SHEET_HANDLE_HEIGHT + bottomMargin, SHEET_HANDLE_HEIGHT + listHeight];
  }, [sliderCount, isShort, bottomMargin]);

  const height = sliderCount === 0 ? 0 : snapPoints[snapIndex];
  useLayoutEffect(() => {
    onHeightChange(height);
  }, [height, onHeightChange]);

  if (sliderCount === 0) return null;
  return (
    <SheetSurface
      animateOnMount={false}
      enableDynamicSizing={false}
      handleComponent={DrawerHandle}
      index={OPEN_INDEX}
      snapPoints={snapPoints}
      onChange={setSnapIndex}
    >
      <DrawerContent isCollapsed={snapIndex === COLLAPSED_INDEX} />
    </SheetSurface>
  );
});

const styles = StyleSheet.create({ content: { flex: 1 } });
