import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';

import { useActiveWorkspace, useEditorState } from '@/src/context/useWorkspace';
import type { Size } from '@/src/services/drawing/shapes';
import type { NodePath } from '@/src/services/editor/nodes';
import { drawRegion } from '@/src/services/typesetting/drawRegion';
import { layoutEditor, listVisibleTiles } from '@/src/services/typesetting/editorLayout';
import { getCursorRectangle, getNodeRectangle } from '@/src/services/typesetting/geometry';

import { EditorCursor } from './EditorCursor';
import { ErrorHighlight } from './ErrorHighlight';
import { ExpressionTile } from './ExpressionTile';
import type { EditorScroll } from './useEditorScroll';

interface EditorContentProps {
  /** Of the viewport. */
  readonly size: Size;
  readonly errorPath: NodePath | null;
  readonly scroll: EditorScroll;
}

/** Draws the visible part of the expression with the cursor, and keeps the cursor in view. */
export function EditorContent({ size, errorPath, scroll }: EditorContentProps): ReactNode {
  const row = useEditorState((state) => state.row);
  const cursor = useEditorState((state) => state.cursor);
  const isFinal = useActiveWorkspace((workspace) => workspace.isFinal);
  const layout = useMemo(() => layoutEditor(row, size), [row, size]);
  const { frame, maxScrollOffset } = layout;
  const { tileOffsetX, tileOffsetY, scrollIntoView } = scroll;

  const tiles = useMemo(
    () =>
      listVisibleTiles(layout, { x: tileOffsetX, y: tileOffsetY }).map((tile) => ({
        ...tile,
        ...drawRegion(layout.frame, tile),
      })),
    [layout, tileOffsetX, tileOffsetY],
  );
  const cursorRectangle = useMemo(() => getCursorRectangle(frame, cursor), [frame, cursor]);
  const errorRectangle = useMemo(
    () => errorPath && getNodeRectangle(frame, errorPath),
    [frame, errorPath],
  );

  // An edit runs both effects and the cursor's comes last. An error from "=" runs only the first.
  useLayoutEffect(() => {
    if (errorRectangle) scrollIntoView(layout, errorRectangle);
  }, [scrollIntoView, layout, errorRectangle]);
  useLayoutEffect(
    () => scrollIntoView(layout, cursorRectangle),
    [scrollIntoView, layout, cursorRectangle],
  );

  return (
    <View
      style={{ width: size.width + maxScrollOffset.x, height: size.height + maxScrollOffset.y }}
    >
      {errorRectangle && <ErrorHighlight rectangle={errorRectangle} />}
      {tiles.map((tile) => (
        <ExpressionTile key={`${tile.x},${tile.y - layout.bounds.y}`} {...tile} />
      ))}
      {!isFinal && <EditorCursor rectangle={cursorRectangle} />}
    </View>
  );
}
