import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useActiveTrace } from '@/src/context/ActiveTraceContext';
import { useCrosshair } from '@/src/context/CrosshairContext';
import type { Rectangle, Size } from '@/src/services/drawing/shapes';
import { getInputAxis, type Crosshair } from '@/src/services/plot/crosshair/crosshair';
import { drawCrosshair } from '@/src/services/plot/crosshair/drawCrosshair';
import type { CrosshairHandle } from '@/src/services/plot/gestures/touchSession';
import type { Pane } from '@/src/services/plot/pane';
import type { PlotView, WorkspaceTrace } from '@/src/services/plot/plotView';
import type { Viewport } from '@/src/services/workspace/plotState';

import { CrosshairReadout } from './CrosshairReadout';
import { ShapeView } from './ShapeView';
import type { OpenDialog } from '../dialogs/PlotDialogs';

interface CrosshairLayerProps {
  readonly view: PlotView;
  readonly size: Size;
  readonly panes: readonly Pane[];
  readonly viewport: Viewport;
  readonly overlayTraces: readonly WorkspaceTrace[];
  readonly gestureViewport: SharedValue<Viewport | null>;
  readonly onOpenDialog: OpenDialog;
}

/** In points: the line with its dots. */
const COLUMN_WIDTH = 16;

/** Android repaints the whole layer on each frame, so a vertical line gets only its own column. */
function getLayerRegion({ x, y }: CrosshairHandle, size: Size): Rectangle {
  if (y !== null) return { x: 0, y: 0, ...size };
  return { x: Math.round(x - COLUMN_WIDTH / 2), y: 0, width: COLUMN_WIDTH, height: size.height };
}

function ShownCrosshair(props: CrosshairLayerProps & { readonly crosshair: Crosshair }): ReactNode {
  const { view, size, panes, viewport, overlayTraces, gestureViewport, crosshair } = props;
  const traces = [useActiveTrace(), ...overlayTraces];
  // The line would lag behind the curves between the redraws of a pan.
  const lineStyle = useAnimatedStyle(() => ({ opacity: gestureViewport.get() ? 0 : 1 }));
  const drawing = drawCrosshair(view, traces, panes, crosshair);
  if (!drawing) return null;
  const axis = getInputAxis(view);
  const { trace, handle } = drawing;
  const region = getLayerRegion(handle, size);
  return (
    <>
      <Animated.View style={[styles.line, { left: region.x }, lineStyle]}>
        <ShapeView shapes={drawing.shapes} region={region} />
      </Animated.View>
      <CrosshairReadout
        drawing={drawing}
        canvasHeight={size.height}
        onPress={
          axis &&
          (() => props.onOpenDialog({ kind: 'crosshair', axis, crosshair, trace, viewport }))
        }
      />
    </>
  );
}

export function CrosshairLayer(props: CrosshairLayerProps): ReactNode {
  const { crosshair } = useCrosshair();
  return crosshair && <ShownCrosshair {...props} crosshair={crosshair} />;
}

const styles = StyleSheet.create({ line: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
