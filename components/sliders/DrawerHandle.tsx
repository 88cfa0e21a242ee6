import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { SheetHandle } from '@/components/ui/SheetSurface';

/** The handle of a drawer with two snap points. A tap switches between them, as a drag does. */
export function DrawerHandle(): ReactNode {
  const { animatedIndex, collapse, expand } = useBottomSheet();

  function toggleDrawer(): void {
    const isCollapsed = Math.round(animatedIndex.get()) === 0;
    if (isCollapsed) expand();
    else collapse();
  }

  return (
    <Pressable role="button" aria-label="Show or hide the sliders" onPress={toggleDrawer}>
      <SheetHandle />
    </Pressable>
  );
}
