import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getLayerTransform } from '@/src/services/plot/gestures/viewportMotion';
import type { Pane, PaneLayer } from '@/src/services/plot/pane';
import type { PlotGeometry } from '@/src/services/plot/viewport';
import type { Viewport } from '@/src/services/workspace/plotState';

interface MovingLayerProps {
  readonly layer: PaneLayer;
  /** The pane as `children` draw it. During a gesture it lags behind the fingers. */
  readonly drawnPane: Pane;
  readonly committedGeometry: PlotGeometry;
  readonly gestureViewport: SharedValue<Viewport | null>;
}

/**
 * Keeps the latest drawing of a layer under the fingers. The inner transform maps the drawing back to
 * the committed viewport, and changes in the same commit as the drawing. The outer one maps the
 * committed viewport to the gesture's, on the UI thread. Neither waits for the other.
 *
 * Key it by the committed viewport: only a remount resets both transforms in one commit.
 */
export function MovingLayer({
  layer,
  drawnPane,
  committedGeometry,
  gestureViewport,
  children,
}: PropsWithChildren<MovingLayerProps>): ReactNode {
  const committedPane = committedGeometry.panes[drawnPane.index];
  const gestureStyle = useAnimatedStyle(() => ({
    transform: getLayerTransform(layer, committedPane, gestureViewport.get()),
  }));
  const transform = getLayerTransform(layer, drawnPane, committedGeometry.viewport);
  const { x: left, y: top, width, height } = layer.region;
  return (
    <View style={[styles.clip, { left, top, width, height }]}>
      <Animated.View style={[StyleSheet.absoluteFill, gestureStyle]}>
        <View collapsable={false} style={[StyleSheet.absoluteFill, { transform }]}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
