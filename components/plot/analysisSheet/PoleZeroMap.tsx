import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/ui/DrawingView';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useActiveWorkspaceId } from '@/src/context/workspaces';
import type { PolesAndZeros } from '@/src/services/analysis/polesAndZeros';
import { drawPoleZeroMap } from '@/src/services/plot/analysisSheet/drawPoleZeroMap';
import { getWorkspaceColorRole } from '@/src/services/workspace/workspaceId';

export function PoleZeroMap({ roots }: { readonly roots: PolesAndZeros }): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const color = getWorkspaceColorRole(useActiveWorkspaceId());
  return (
    <View accessible role="img" aria-label="Pole-zero map" onLayout={onLayout} style={styles.map}>
      {size && <DrawingView drawing={drawPoleZeroMap(roots, size, color)} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
