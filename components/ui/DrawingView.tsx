import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Drawing } from '@/src/services/drawing/shapes';

import { ShapeLayer } from './ShapeLayer';

interface DrawingViewProps {
  readonly drawing: Drawing;
  readonly scale?: number;
}

/** Shows `drawing` at `scale` times its size. Touches pass through it to the parent. */
export const DrawingView = memo(function DrawingView({
  drawing: { width, height, shapes },
  scale = 1,
}: DrawingViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <ShapeLayer shapes={shapes} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
