import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useActiveWorkspace, useEditorState } from '@/src/context/useWorkspace';
import type { NodePath } from '@/src/services/editor/nodes';
import { type EditorLayout, listVisibleTiles } from '@/src/services/typesetting/editorLayout';
import { getCursorRectangle, getNodeRectangle } from '@/src/services/typesetting/geometry';

import { EditorCursor } from './EditorCursor';
import { ErrorHighlight } from './ErrorHighlight';
import { ExpressionTile } from './ExpressionTile';
import { ScrollIndicator } from './ScrollIndicator';
import { useEditorGesture } from './useEditorGesture';
import { useEditorScroll } from './useEditorScroll';

interface EditorViewportProps {
  readonly layout: EditorLayout;
  readonly errorPath: NodePath | null;
  readonly onLongPress: () => void;
}

/** Draws the visible part of `layout` with the cursor, and handles touches on it. */
export function EditorViewport({ layout, errorPath, onLongPress }: EditorViewportProps): ReactNode {
  const { frame, viewportSize, maxScrollOffset } = layout;
  const cursor = useEditorState((state) => state.cursor);
  const isFinal = useActiveWorkspace((workspace) => workspace.isFinal);
  const scroll = useEditorScroll(layout);
  const gesture = useEditorGesture(frame, scroll, onLongPress);
  const { offsetX, offsetY, tileOffset, scrollIntoView } = scroll;

  const cursorRectangle = useMemo(() => getCursorRectangle(frame, cursor), [frame, cursor]);
  const errorRectangle = useMemo(
    () => errorPath && getNodeRectangle(frame, errorPath),
    [frame, errorPath],
  );

  // An edit runs both effects and the cursor's comes last. An error from "=" runs only the first.
  useLayoutEffect(() => {
    if (errorRectangle) scrollIntoView(errorRectangle);
  }, [scrollIntoView, errorRectangle]);
  useLayoutEffect(() => scrollIntoView(cursorRectangle), [scrollIntoView, cursorRectangle]);

  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: -offsetX.get() }, { translateY: -offsetY.get() }],
  }));
  const contentSize = {
    width: viewportSize.width + maxScrollOffset.x,
    height: viewportSize.height + maxScrollOffset.y,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, contentSize, translation]}>
          {errorRectangle && <ErrorHighlight rectangle={errorRectangle} />}
          {listVisibleTiles(layout, tileOffset).map((tile) => (
            <ExpressionTile key={`${tile.x},${tile.y - layout.bounds.y}`} frame={frame} {...tile} />
          ))}
          {!isFinal && <EditorCursor rectangle={cursorRectangle} />}
        </Animated.View>
        {maxScrollOffset.x > 0 && (
          <ScrollIndicator
            axis="x"
            offset={offsetX}
            maxOffset={maxScrollOffset.x}
            viewportLength={viewportSize.width}
          />
        )}
        {maxScrollOffset.y > 0 && (
          <ScrollIndicator
            axis="y"
            offset={offsetY}
            maxOffset={maxScrollOffset.y}
            viewportLength={viewportSize.height}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', pointerEvents: 'none' },
});
