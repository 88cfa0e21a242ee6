import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/src/services/drawing/shapes';
import type { NodePath } from '@/src/services/editor/nodes';

import { EditorContent } from './EditorContent';
import { ScrollIndicators } from './ScrollIndicators';
import { useEditorGesture } from './useEditorGesture';
import { useEditorScroll } from './useEditorScroll';

interface EditorViewportProps {
  readonly size: Size;
  readonly errorPath: NodePath | null;
  readonly onLongPress: () => void;
}

/** Scrolls the expression and handles touches on it. A key press renders only its content. */
export const EditorViewport = memo(function EditorViewport({
  size,
  errorPath,
  onLongPress,
}: EditorViewportProps): ReactNode {
  const scroll = useEditorScroll(size);
  const gesture = useEditorGesture(size, scroll, onLongPress);
  const { offsetX, offsetY } = scroll;
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: -offsetX.get() }, { translateY: -offsetY.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, translation]}>
          <EditorContent size={size} errorPath={errorPath} scroll={scroll} />
        </Animated.View>
        {scroll.isScrollable && <ScrollIndicators size={size} scroll={scroll} />}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', pointerEvents: 'none' },
});
