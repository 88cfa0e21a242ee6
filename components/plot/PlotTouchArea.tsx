import { memo, useMemo, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  dragCrosshair,
  stepCrosshair,
  toggleCrosshair,
  type Crosshair,
} from '@/src/services/plot/crosshair/crosshair';
import {
  applyViewportCommand,
  VIEWPORT_COMMANDS,
} from '@/src/services/plot/gestures/viewportCommands';
import type { PlotView, WorkspaceTrace } from '@/src/services/plot/plotView';

import { type PlotGestureOptions, usePlotGesture } from './usePlotGesture';

interface PlotTouchAreaProps extends Omit<PlotGestureOptions, 'onTap' | 'onCrosshairDrag'> {
  readonly view: PlotView;
  /** The active trace first. */
  readonly traces: readonly WorkspaceTrace[];
  readonly onCrosshairChange: Dispatch<SetStateAction<Crosshair | null>>;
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
  onCrosshairChange,
  ...gestureOptions
}: PlotTouchAreaProps): ReactNode {
  const { geometry, crosshairHandle, onViewportCommit } = gestureOptions;
  const { panes } = geometry;
  const summary = useMemo(() => traces[0].getSummary(), [traces]);
  const gesture = usePlotGesture({
    ...gestureOptions,
    onTap: (paneIndex, touch) =>
      onCrosshairChange(
        toggleCrosshair({ view, traces, pane: panes[paneIndex] }, touch, crosshairHandle !== null),
      ),
    onCrosshairDrag: (paneIndex, touch) =>
      onCrosshairChange(
        (crosshair) =>
          crosshair && dragCrosshair({ view, traces, pane: panes[paneIndex] }, touch, crosshair),
      ),
  });

  function runAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const viewportCommand = VIEWPORT_COMMANDS.find(({ name }) => name === actionName);
    if (viewportCommand) onViewportCommit(applyViewportCommand(viewportCommand, geometry));
    const direction = CROSSHAIR_COMMANDS.find(({ name }) => name === actionName)?.direction;
    if (direction)
      onCrosshairChange((crosshair) => stepCrosshair(view, traces[0], crosshair, direction));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`${view.title}. ${summary}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAction}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
});
