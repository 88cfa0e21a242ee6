import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';

import { ShapeLayer } from '@/components/ui/ShapeLayer';
import type { Drawing, Point } from '@/src/services/drawing/shapes';

/**
 * Renders only when an edit changes its own part of the expression. It has no viewBox, which would
 * rescale it to its rounded pixel size and open a seam.
 */
export const ExpressionTile = memo(function ExpressionTile({
  x,
  y,
  width,
  height,
  shapes,
}: Drawing & Point): ReactNode {
  if (shapes.length === 0) return null;
  return (
    <Svg width={width} height={height} style={{ position: 'absolute', left: x, top: y }}>
      <ShapeLayer shapes={shapes} />
    </Svg>
  );
}, isEqual);
