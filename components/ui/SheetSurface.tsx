import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDoubleTapGuard } from '@/src/context/TouchLockContext';
import { RADII } from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';
import { SCROLL_DISTANCE } from './scrollableGesture';

export const SHEET_HANDLE_HEIGHT = 24;

/** By default the sheet's pan also competes with a slider for a horizontal drag. */
const ACTIVE_OFFSET_Y: [number, number] = [-SCROLL_DISTANCE, SCROLL_DISTANCE];

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/** A bottom sheet in the theme's colours. */
export function SheetSurface(props: BottomSheetProps): ReactNode {
  useDoubleTapGuard();
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      activeOffsetY={ACTIVE_OFFSET_Y}
      // The default background and handle are screen-reader stops that do nothing.
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...props}
    />
  );
}

const useStyles = createUseStyles((palette) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: palette.border,
  },
}));
