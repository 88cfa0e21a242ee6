import {
  type ComposedGesture,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useStores } from '@/src/context/StoresContext';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import type { Point, Size } from '@/src/services/drawing/shapes';
import { layoutEditor } from '@/src/services/typesetting/editorLayout';
import { findNearestCursor } from '@/src/services/typesetting/findNearestCursor';
import { getEditorState } from '@/src/services/workspace/workspace';

import type { EditorScroll } from './useEditorScroll';

/** A tap places the cursor. A drag scrolls, or moves the cursor when the expression fits. */
export function useEditorGesture(
  size: Size,
  { offsetX, offsetY, isScrollable, scrollGesture }: EditorScroll,
  onLongPress: () => void,
): ComposedGesture {
  const { setCursor } = useWorkspaceActions();
  const { workspaces, activeWorkspaceId } = useStores();

  function moveCursor({ x, y }: Point): void {
    const { row } = getEditorState(workspaces[activeWorkspaceId.getState()].getState());
    const { frame } = layoutEditor(row, size);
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
