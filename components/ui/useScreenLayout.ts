import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KEY_GAP, SCREEN_MARGIN } from '@/src/services/theme/tokens';

/** Below this safe height in points, full-size keys would leave the editor too little room. */
const SHORT_SCREEN_HEIGHT = 740;

/** The shorter side of a tablet, in points. */
const TABLET_SIZE = 600;

export interface ScreenLayout {
  readonly isLandscape: boolean;
  readonly isShort: boolean;
  readonly isTablet: boolean;
  /** The height between the safe area's insets. */
  readonly safeHeight: number;
  /** The space that keeps fixed content clear of the home bar and the screen's edge. */
  readonly bottomMargin: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const isShort = safeHeight < SHORT_SCREEN_HEIGHT;
  return {
    isLandscape: width > height,
    isShort,
    isTablet: Math.min(width, height) >= TABLET_SIZE,
    safeHeight,
    bottomMargin: Math.max(insets.bottom, isShort ? KEY_GAP : SCREEN_MARGIN),
  };
}
