import {
  type ComposedGesture,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useWorkspaceActions } from '@/src/context/useWorkspace';
import type { Point } from '@/src/services/drawing/shapes';
import { findNearestCursor } from '@/src/services/typesetting/findNearestCursor';
import type { RowFrame } from '@/src/services/typesetting/frame';

import type { EditorScroll } from './useEditorScroll';

/** A tap places the cursor. A drag scrolls, or moves the cursor when the expression fits. */
export function useEditorGesture(
  frame: RowFrame,
  { offsetX, offsetY, isScrollable, scrollGesture }: EditorScroll,
  onLongPress: () => void,
): ComposedGesture {
  const { setCursor } = useWorkspaceActions();

  function moveCursor({ x, y }: Point): void {
    setCursor(findNearestCursor(frame, { x: x + offsetX.get(), y: y + offsetY.get() }));
  }

  const tapGesture = useTapGesture({
    testID: 'editor-tap',
    runOnJS: true,
    onActivate: (event) => moveCursor(event),
  });
  const dragGesture = usePanGesture({
    runOnJS: true,
    enabled: !isScrollable,
    onUpdate: (event) => moveCursor(event),
  });
  const longPressGesture = useLongPressGesture({
    testID: 'editor-long-press',
    runOnJS: true,
    onActivate: () => onLongPress(),
  });
  return useCompetingGestures(scrollGesture, dragGesture, longPressGesture, tapGesture);
}
