import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeLayer } from '@/components/ui/ShapeLayer';
import type { Rectangle } from '@/src/services/drawing/shapes';
import { drawRegion } from '@/src/services/typesetting/drawRegion';
import type { RowFrame } from '@/src/services/typesetting/frame';

interface ExpressionTileProps extends Rectangle {
  readonly frame: RowFrame;
}

/** It has no viewBox, which would rescale it to its rounded pixel size and open a seam. */
export const ExpressionTile = memo(function ExpressionTile({
  frame,
  ...tile
}: ExpressionTileProps): ReactNode {
  const { shapes } = drawRegion(frame, tile);
  if (shapes.length === 0) return null;
  return (
    <View style={{ position: 'absolute', left: tile.x, top: tile.y }}>
      <Svg width={tile.width} height={tile.height}>
        <ShapeLayer shapes={shapes} />
      </Svg>
    </View>
  );
});
