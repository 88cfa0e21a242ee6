import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Footnote } from '@/components/ui/Footnote';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { SheetSurface } from '@/components/ui/SheetSurface';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { SCREEN_MARGIN } from '@/src/services/theme/tokens';

import { SliderList } from './SliderList';

const FULL_HEIGHT = ['100%'];

/** The calculator's drawer. It covers its parent, the keypad, and leaves the result in view. */
export function KeypadSliderDrawer({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { isLandscape, bottomMargin } = useScreenLayout();
  return (
    <SheetSurface
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={FULL_HEIGHT}
      style={isLandscape && styles.landscapeSheet}
      onClose={onClose}
    >
      <SheetHeader title="Sliders" onClose={onClose} />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{ paddingBottom: bottomMargin }}
      >
        <SliderList />
        <Footnote text="Tap a number to type it. For finer steps, move your finger up or down as you drag." />
      </BottomSheetScrollView>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  // Separates the sheet from the card beside it.
  landscapeSheet: { marginLeft: SCREEN_MARGIN / 2 },
});
