import { useCallback, useLayoutEffect, useState } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useEditorState } from '@/src/context/useWorkspace';
import type { Rectangle, Size } from '@/src/services/drawing/shapes';
import {
  type EditorLayout,
  getOffsetToReveal,
  layoutEditor,
  OVERSCAN,
} from '@/src/services/typesetting/editorLayout';

/** Points of scrolling between renders. Most of the overscan remains to cover a render's delay. */
const TILE_OFFSET_STEP = OVERSCAN / 2;

export interface EditorScroll {
  readonly offsetX: SharedValue<number>;
  readonly offsetY: SharedValue<number>;
  /** The offsets that select the tiles, rounded to `TILE_OFFSET_STEP`. */
  readonly tileOffsetX: number;
  readonly tileOffsetY: number;
  readonly isScrollable: boolean;
  readonly scrollGesture: PanGesture;
  readonly scrollIntoView: (layout: EditorLayout, target: Rectangle) => void;
}

function useTileOffset(offset: SharedValue<number>): number {
  const [tileOffset, setTileOffset] = useState(0);
  useAnimatedReaction(
    () => Math.round(offset.get() / TILE_OFFSET_STEP) * TILE_OFFSET_STEP,
    (current, previous) => {
      if (current !== (previous ?? 0)) scheduleOnRN(setTileOffset, current);
    },
  );
  return tileOffset;
}

/** Scrolls along both axes at once on the UI thread, which a ScrollView cannot do on Android. */
export function useEditorScroll(size: Size): EditorScroll {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const tileOffsetX = useTileOffset(offsetX);
  const tileOffsetY = useTileOffset(offsetY);
  const maxX = useSharedValue(0);
  const maxY = useSharedValue(0);
  const isScrollable = useEditorState(({ row }) => {
    const { x, y } = layoutEditor(row, size).maxScrollOffset;
    return x > 0 || y > 0;
  });

  const scrollGesture = usePanGesture({
    enabled: isScrollable,
    onBegin: () => {
      'worklet';
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clamp(offsetX.get() - changeX, 0, maxX.get()));
      offsetY.set(clamp(offsetY.get() - changeY, 0, maxY.get()));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      offsetX.set(withDecay({ velocity: -velocityX, clamp: [0, maxX.get()] }));
      offsetY.set(withDecay({ velocity: -velocityY, clamp: [0, maxY.get()] }));
    },
  });

  useLayoutEffect(() => {
    if (isScrollable) return;
    offsetX.set(0);
    offsetY.set(0);
  }, [isScrollable, offsetX, offsetY]);

  const scrollIntoView = useCallback(
    (layout: EditorLayout, target: Rectangle) => {
      // Each write schedules work on the UI thread, and a read can wait for that thread.
      if (!isScrollable) return;
      const { x, y } = getOffsetToReveal(layout, { x: offsetX.get(), y: offsetY.get() }, target);
      offsetX.set(x);
      offsetY.set(y);
      maxX.set(layout.maxScrollOffset.x);
      maxY.set(layout.maxScrollOffset.y);
    },
    [isScrollable, offsetX, offsetY, maxX, maxY],
  );

  return {
    offsetX,
    offsetY,
    tileOffsetX,
    tileOffsetY,
    isScrollable,
    scrollGesture,
    scrollIntoView,
  };
}
