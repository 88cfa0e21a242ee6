import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Point } from '@/src/services/drawing/shapes';
import {
  isWithinTapSlop,
  startTouchSession,
  TAP_SLOP,
  type CrosshairHandle,
  type TouchSession,
} from '@/src/services/plot/gestures/touchSession';
import { getPointerMotion, moveViewport } from '@/src/services/plot/gestures/viewportMotion';
import type { PlotGeometry } from '@/src/services/plot/viewport';
import type { Viewport } from '@/src/services/workspace/plotState';

export interface PlotGestureOptions {
  readonly geometry: PlotGeometry;
  readonly crosshairHandle: SharedValue<CrosshairHandle | null>;
  /** The viewport under the pointers; null between gestures. */
  readonly gestureViewport: SharedValue<Viewport | null>;
  readonly onViewportChange: (viewport: Viewport) => void;
  readonly onViewportCommit: (viewport: Viewport) => void;
  readonly onTap: (paneIndex: number, touch: Point) => void;
  readonly onCrosshairDrag: (paneIndex: number, touch: Point) => void;
}

/**
 * Recognizes a tap, a crosshair drag, a pan and a pinch on the UI thread. It reads the pointers
 * themselves, because a pinch gesture reports one scale and the axes need one each.
 */
export function usePlotGesture(options: PlotGestureOptions): PanGesture {
  const { geometry, crosshairHandle, gestureViewport } = options;
  const { onViewportChange, onViewportCommit, onTap, onCrosshairDrag } = options;
  const touchSession = useSharedValue<TouchSession | null>(null);

  // A new geometry draws the committed viewport, unless the next gesture has already begun.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!touchSession.get()?.hasMoved) gestureViewport.set(null);
    });
  }, [geometry, touchSession, gestureViewport]);

  return usePanGesture({
    testID: 'plot',
    minDistance: TAP_SLOP,
    onTouchesDown: ({ allTouches }) => {
      'worklet';
      const viewport = gestureViewport.get() ?? geometry.viewport;
      touchSession.set(
        startTouchSession(allTouches, viewport, geometry.panes, crosshairHandle.get()),
      );
    },
    onTouchesMove: ({ allTouches }) => {
      'worklet';
      const session = touchSession.get();
      if (!session || isWithinTapSlop(session, allTouches[0])) return;
      touchSession.set({ ...session, hasMoved: true });
      if (session.isOnCrosshair) {
        scheduleOnRN(onCrosshairDrag, session.paneIndex, allTouches[0]);
        return;
      }
      const motion = getPointerMotion(session.startPointers, allTouches, geometry.hasEqualScales);
      const viewport = moveViewport(session.startViewport, motion, session.paneIndex, geometry);
      gestureViewport.set(viewport);
      scheduleOnRN(onViewportChange, viewport);
    },
    onTouchesUp: ({ allTouches, changedTouches }) => {
      'worklet';
      const session = touchSession.get();
      if (!session) return;
      if (!session.hasMoved) scheduleOnRN(onTap, session.paneIndex, session.startPointers[0]);
      // `allTouches` still lists the lifted pointers.
      const startPointers = allTouches.filter(({ id }) =>
        changedTouches.every((touch) => touch.id !== id),
      );
      touchSession.set({
        ...session,
        startPointers,
        startViewport: gestureViewport.get() ?? geometry.viewport,
      });
    },
    onFinalize: () => {
      'worklet';
      const viewport = gestureViewport.get();
      if (viewport) scheduleOnRN(onViewportCommit, viewport);
      touchSession.set(null);
    },
  });
}
