import BottomSheet from '@gorhom/bottom-sheet';
import type { ComponentPropsWithRef, ReactNode } from 'react';

import { RADII } from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';

export const SHEET_HANDLE_HEIGHT = 24;

/** A bottom sheet in the theme's colours. */
export function SheetSurface(props: ComponentPropsWithRef<typeof BottomSheet>): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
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
