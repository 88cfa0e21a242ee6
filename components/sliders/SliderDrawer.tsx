import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, type ReactNode, useLayoutEffect, useMemo, useState } from 'react';

import { SheetHeader } from '@/components/ui/SheetHeader';
import { SHEET_HANDLE_HEIGHT, SheetSurface } from '@/components/ui/SheetSurface';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useActiveWorkspace } from '@/src/context/workspaces';
import { MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

import { SliderList } from './SliderList';

const OPEN_INDEX = 1;
const FULL_HEIGHT = ['100%'];

/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 4.5;
const SHORT_SCREEN_VISIBLE_ROW_COUNT = 3.5;

function ScrollingSliderList(): ReactNode {
  const { bottomMargin } = useScreenLayout();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={{ paddingBottom: bottomMargin }}
    >
      <SliderList />
    </BottomSheetScrollView>
  );
}

/** The calculator's drawer. It covers its parent, the keypad, and leaves the result in view. */
export function KeypadSliderDrawer({ onClose }: { readonly onClose: () => void }): ReactNode {
  return (
    <SheetSurface
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={FULL_HEIGHT}
      onClose={onClose}
    >
      <SheetHeader title="Sliders" onClose={onClose} />
      <ScrollingSliderList />
    </SheetSurface>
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
  const sliderCount = useActiveWorkspace((workspace) => workspace.sliders.length);
  const [snapIndex, setSnapIndex] = useState(OPEN_INDEX);

  const snapPoints = useMemo(() => {
    const maxRowCount = isShort ? SHORT_SCREEN_VISIBLE_ROW_COUNT : VISIBLE_ROW_COUNT;
    const listHeight = Math.min(
      sliderCount * MIN_TOUCH_SIZE + bottomMargin,
      maxRowCount * MIN_TOUCH_SIZE,
    );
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
      index={OPEN_INDEX}
      snapPoints={snapPoints}
      onChange={setSnapIndex}
    >
      <ScrollingSliderList />
    </SheetSurface>
  );
});
