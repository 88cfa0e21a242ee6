import { useCallback, useState } from 'react';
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

import type { Point, Rectangle } from '@/src/services/drawing/shapes';
import {
  type EditorLayout,
  getOffsetToReveal,
  OVERSCAN,
} from '@/src/services/typesetting/editorLayout';

/** Points of scrolling between renders. Most of the overscan remains to cover a render's delay. */
const TILE_OFFSET_STEP = OVERSCAN / 2;

export interface EditorScroll {
  readonly offsetX: SharedValue<number>;
  readonly offsetY: SharedValue<number>;
  /** The offset that selects the tiles, rounded to `TILE_OFFSET_STEP`. */
  readonly tileOffset: Point;
  readonly isScrollable: boolean;
  readonly scrollGesture: PanGesture;
  readonly scrollIntoView: (target: Rectangle) => void;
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
export function useEditorScroll(layout: EditorLayout): EditorScroll {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const tileOffset = { x: useTileOffset(offsetX), y: useTileOffset(offsetY) };
  // A worklet copies what it captures, so it captures two numbers and not the layout.
  const { x: maxX, y: maxY } = layout.maxScrollOffset;
  const isScrollable = maxX > 0 || maxY > 0;

  const scrollGesture = usePanGesture({
    enabled: isScrollable,
    onBegin: () => {
      'worklet';
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clamp(offsetX.get() - changeX, 0, maxX));
      offsetY.set(clamp(offsetY.get() - changeY, 0, maxY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      offsetX.set(withDecay({ velocity: -velocityX, clamp: [0, maxX] }));
      offsetY.set(withDecay({ velocity: -velocityY, clamp: [0, maxY] }));
    },
  });

  const scrollIntoView = useCallback(
    (target: Rectangle) => {
      const { x, y } = getOffsetToReveal(layout, { x: offsetX.get(), y: offsetY.get() }, target);
      offsetX.set(x);
      offsetY.set(y);
    },
    [layout, offsetX, offsetY],
  );

  return { offsetX, offsetY, tileOffset, isScrollable, scrollGesture, scrollIntoView };
}
