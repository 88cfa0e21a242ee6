import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useCrosshair } from '@/src/context/CrosshairContext';
import { useTouchLock } from '@/src/context/TouchLockContext';
import {
  dragCrosshair,
  stepCrosshair,
  toggleCrosshair,
} from '@/src/services/plot/crosshair/crosshair';
import { locateCrosshair } from '@/src/services/plot/crosshair/drawCrosshair';
import { describePlot } from '@/src/services/plot/describeValues';
import { getAxis } from '@/src/services/plot/framing/typedValues';
import type { CrosshairHandle } from '@/src/services/plot/gestures/touchSession';
import {
  applyViewportCommand,
  VIEWPORT_COMMANDS,
} from '@/src/services/plot/gestures/viewportCommands';
import { containsPoint, layoutAxisRegions } from '@/src/services/plot/pane';
import type { PlotAnalysis, PlotView, WorkspaceTrace } from '@/src/services/plot/plotView';

import { AxisButton } from './AxisButton';
import { type PlotGestureOptions, usePlotGesture } from './usePlotGesture';
import type { OpenDialog } from '../dialogs/PlotDialogs';

interface PlotTouchAreaProps extends Omit<
  PlotGestureOptions,
  'crosshairHandle' | 'onTap' | 'onCrosshairDrag'
> {
  readonly view: PlotView;
  /** The active trace first. */
  readonly traces: readonly WorkspaceTrace[];
  readonly analysis: PlotAnalysis | null;
  readonly onOpenDialog: OpenDialog;
}

type TouchSurfaceProps = PlotTouchAreaProps &
  Pick<PlotGestureOptions, 'crosshairHandle'> &
  Pick<ReturnType<typeof useCrosshair>, 'setCrosshair'>;

const CROSSHAIR_COMMANDS = [
  { name: 'nextPoint', label: 'Read next point', direction: 1 },
  { name: 'previousPoint', label: 'Read previous point', direction: -1 },
] as const;

const ACCESSIBILITY_ACTIONS = [...CROSSHAIR_COMMANDS, ...VIEWPORT_COMMANDS].map(
  ({ name, label }) => ({ name, label }),
);

const TouchSurface = memo(function TouchSurface({
  view,
  traces,
  analysis,
  setCrosshair,
  onOpenDialog,
  ...gestureOptions
}: TouchSurfaceProps): ReactNode {
  const { geometry, crosshairHandle, onViewportCommit } = gestureOptions;
  const { panes, viewport } = geometry;
  const { lockTouches } = useTouchLock();
  const summary = useMemo(() => describePlot(view, traces[0], analysis), [view, traces, analysis]);
  const axisRegions = layoutAxisRegions(panes);

  const gesture = usePlotGesture({
    ...gestureOptions,
    onTap: (paneIndex, touch) => {
      const pane = panes[paneIndex];
      const isOnAxis = axisRegions.some(({ region }) => containsPoint(region, touch));
      if (isOnAxis && !containsPoint(pane, touch)) return;
      // The readout's buttons can appear under the finger.
      lockTouches();
      setCrosshair(toggleCrosshair({ view, traces, pane }, touch, crosshairHandle.get() !== null));
    },
    onCrosshairDrag: (paneIndex, touch) => {
      const pane = panes[paneIndex];
      setCrosshair(
        (crosshair) => crosshair && dragCrosshair({ view, traces, pane }, touch, crosshair),
      );
    },
  });

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const viewportCommand = VIEWPORT_COMMANDS.find(({ name }) => name === actionName);
    if (viewportCommand) onViewportCommit(applyViewportCommand(viewportCommand, geometry));
    const direction = CROSSHAIR_COMMANDS.find(({ name }) => name === actionName)?.direction;
    if (direction) {
      setCrosshair((crosshair) =>
        stepCrosshair({ view, traces, pane: panes[0] }, crosshair, direction),
      );
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View
          accessible
          focusable
          role="img"
          aria-label={summary}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAction}
          style={StyleSheet.absoluteFill}
        />
        {axisRegions.map(({ axisId, region }) => (
          <AxisButton
            key={axisId}
            axis={getAxis(view, axisId)}
            region={region}
            onPress={() => onOpenDialog({ kind: 'range', axisId, viewport })}
          />
        ))}
      </View>
    </GestureDetector>
  );
});

/**
 * Covers the canvas and takes its input: touches, and a screen reader's equivalent actions. The
 * crosshair reaches the gesture as a shared value, so that a drag does not reconfigure it each frame.
 */
export function PlotTouchArea(props: PlotTouchAreaProps): ReactNode {
  const { view, traces, geometry } = props;
  const { crosshair, setCrosshair } = useCrosshair();
  const crosshairHandle = useSharedValue<CrosshairHandle | null>(null);
  useEffect(() => {
    const location = crosshair && locateCrosshair(view, traces, geometry.panes[0], crosshair);
    crosshairHandle.set(location?.handle ?? null);
  }, [view, traces, geometry, crosshair, crosshairHandle]);
  return <TouchSurface {...props} crosshairHandle={crosshairHandle} setCrosshair={setCrosshair} />;
}
