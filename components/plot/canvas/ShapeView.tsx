import isEqual from 'lodash/isEqual';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeLayer } from '@/components/ui/ShapeLayer';
import type { Point, Shape, Size } from '@/src/services/drawing/shapes';

interface RegionProps {
  /** The part of the canvas that the parent covers. */
  readonly region: Size & Partial<Point>;
}

/** One layer of a plot. A native SVG view repaints as a whole, so each layer has its own. */
export function SvgRegion({ region, children }: PropsWithChildren<RegionProps>): ReactNode {
  const { x = 0, y = 0, width, height } = region;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={styles.layer}
    >
      {children}
    </Svg>
  );
}

/** A layer that repaints only when `shapes` differ in value. */
export const ShapeView = memo(function ShapeView({
  shapes,
  region,
}: RegionProps & { readonly shapes: readonly Shape[] }): ReactNode {
  return (
    <SvgRegion region={region}>
      <ShapeLayer shapes={shapes} />
    </SvgRegion>
  );
}, isEqual);

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
