import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/src/services/theme/tokens';

import { SCRIM_OPACITY } from './ModalCard';
import { SheetHeader } from './SheetHeader';
import { SheetSurface } from './SheetSurface';

interface SheetProps {
  readonly title: string;
  readonly isOpen: boolean;
  readonly onClose: () => void;
  /** The content has no side padding, and scrolls when it is taller than the screen. */
  readonly children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      // Its tap is a gesture, which a screen reader cannot perform. Close does the same.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={SCRIM_OPACITY}
    />
  );
}

/** Returns a sheet's width in points, and the style that ends its content above the home bar. */
export function useSheetLayout(): { width: number; contentStyle: ViewStyle } {
  const { left, right, bottom } = useSafeAreaInsets();
  return {
    width: Math.min(useWindowDimensions().width - 2 * Math.max(left, right), MAX_CONTENT_WIDTH),
    contentStyle: { paddingBottom: bottom + SPACING.md },
  };
}

/**
 * A modal bottom sheet around one of the library's scrollables. It covers its parent, so render it as
 * a last child of `Screen`. Only iOS hides its siblings from a screen reader; for Android, give them
 * `aria-hidden` while it is open.
 */
export function SheetFrame({
  onClose,
  children,
}: Pick<SheetProps, 'onClose' | 'children'>): ReactNode {
  const insets = useSafeAreaInsets();
  const sideMargin = (useWindowDimensions().width - useSheetLayout().width) / 2;
  return (
    // A native `View` ignores `aria-modal`.
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <SheetSurface
        enablePanDownToClose
        backdropComponent={Backdrop}
        topInset={insets.top + SPACING.sm}
        style={{ marginHorizontal: sideMargin }}
        onClose={onClose}
      >
        {children}
      </SheetSurface>
    </View>
  );
}

/** A `SheetFrame` with a header and a scroll view. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactNode {
  const { contentStyle } = useSheetLayout();
  if (!isOpen) return null;
  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={contentStyle}>
        <SheetHeader title={title} onClose={onClose} />
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
