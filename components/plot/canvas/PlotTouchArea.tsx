import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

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

const CROSSHAIR_COMMANDS = [
  { name: 'nextPoint', label: 'Read next point', direction: 1 },
  { name: 'previousPoint', label: 'Read previous point', direction: -1 },
] as const;

const ACCESSIBILITY_ACTIONS = [...CROSSHAIR_COMMANDS, ...VIEWPORT_COMMANDS].map(
  ({ name, label }) => ({ name, label }),
);

/** Covers the canvas and takes its input: touches, and a screen reader's equivalent actions. */
export const PlotTouchArea = memo(function PlotTouchArea({
  view,
  traces,
  analysis,
  onOpenDialog,
  ...gestureOptions
}: PlotTouchAreaProps): ReactNode {
  const { geometry, onViewportCommit } = gestureOptions;
  const { panes, viewport } = geometry;
  const { crosshair, setCrosshair } = useCrosshair();
  const { lockTouches } = useTouchLock();
  const summary = useMemo(() => describePlot(view, traces[0], analysis), [view, traces, analysis]);
  const crosshairHandle =
    (crosshair && locateCrosshair(view, traces, panes[0], crosshair)?.handle) ?? null;
  const axisRegions = layoutAxisRegions(panes);

  const gesture = usePlotGesture({
    ...gestureOptions,
    crosshairHandle,
    onTap: (paneIndex, touch) => {
      const pane = panes[paneIndex];
      const isOnAxis = axisRegions.some(({ region }) => containsPoint(region, touch));
      if (isOnAxis && !containsPoint(pane, touch)) return;
      // The readout's buttons can appear under the finger.
      lockTouches();
      setCrosshair(toggleCrosshair({ view, traces, pane }, touch, crosshairHandle !== null));
    },
    onCrosshairDrag: (paneIndex, touch) => {
      if (!crosshair) return;
      setCrosshair(dragCrosshair({ view, traces, pane: panes[paneIndex] }, touch, crosshair));
    },
  });

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const viewportCommand = VIEWPORT_COMMANDS.find(({ name }) => name === actionName);
    if (viewportCommand) onViewportCommit(applyViewportCommand(viewportCommand, geometry));
    const direction = CROSSHAIR_COMMANDS.find(({ name }) => name === actionName)?.direction;
    if (direction) {
      setCrosshair(stepCrosshair({ view, traces, pane: panes[0] }, crosshair, direction));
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
