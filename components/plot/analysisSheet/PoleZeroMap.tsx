import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import type { PolesAndZeros } from '@/src/services/analysis/polesAndZeros';
import { drawPoleZeroMap } from '@/src/services/plot/analysisSheet/drawPoleZeroMap';

export function PoleZeroMap({ roots }: { readonly roots: PolesAndZeros }): ReactNode {
  const { size, onLayout } = useLayoutSize();
  return (
    <View accessible role="img" aria-label="Pole-zero map" onLayout={onLayout} style={styles.map}>
      {size && <DrawingView drawing={drawPoleZeroMap(roots, size)} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
