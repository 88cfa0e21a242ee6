import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { RADII } from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';
import { SCROLL_DISTANCE } from './scrollableGesture';

/** In points: the height of the library's handle. */
export const SHEET_HANDLE_HEIGHT = 24;

/** By default the sheet's pan also competes with a slider for a horizontal drag. */
const ACTIVE_OFFSET_Y: [number, number] = [-SCROLL_DISTANCE, SCROLL_DISTANCE];

/** A bottom sheet in the theme's colours. */
export function SheetSurface(props: BottomSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      activeOffsetY={ACTIVE_OFFSET_Y}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
      {...props}
    />
  );
}

const useStyles = createUseStyles((palette) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  handleIndicator: { width: 36, backgroundColor: palette.border },
}));
