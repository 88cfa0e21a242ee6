import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import type { PolesAndZeros } from '@/src/services/analysis/polesAndZeros';
import { drawPoleZeroMap } from '@/src/services/plot/analysisSheet/drawPoleZeroMap';

/** In points. The short map leaves the first poles in view on a phone in landscape. */
const MAP_HEIGHTS = { regular: 220, short: 156 };

export function PoleZeroMap({ roots }: { readonly roots: PolesAndZeros }): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const { isLandscape, isShort } = useScreenLayout();
  const height = MAP_HEIGHTS[isLandscape && isShort ? 'short' : 'regular'];
  return (
    <View accessible role="img" aria-label="Pole-zero map" onLayout={onLayout} style={{ height }}>
      {size && <DrawingView drawing={drawPoleZeroMap(roots, size)} />}
    </View>
  );
}
