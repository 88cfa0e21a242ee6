import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/src/services/theme/tokens';

interface ListLayout {
  /** The width of a card, in points. */
  readonly columnWidth: number;
  /** Centres a fixed view in the column of cards. */
  readonly columnStyle: ViewStyle;
  /** Centres scrolling content in the column, and ends it above the home bar. */
  readonly contentStyle: ViewStyle;
}

export function useListLayout(): ListLayout {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { bottomMargin } = useScreenLayout();
  const columnWidth = Math.min(width - left - right - 2 * SCREEN_MARGIN, MAX_CONTENT_WIDTH);
  const columnStyle: ViewStyle = { width: columnWidth, alignSelf: 'center' };
  return {
    columnWidth,
    columnStyle,
    contentStyle: { ...columnStyle, paddingBottom: bottomMargin },
  };
}
