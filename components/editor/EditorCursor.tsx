import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/context/ThemeContext';
import type { Rectangle } from '@/src/services/drawing/shapes';

const CURSOR_WIDTH = 2;
const BLINK_INTERVAL_MS = 550;

/** An even count, after which the cursor stays solid, so that an idle app draws nothing. */
const MAX_TOGGLE_COUNT = 18;

/**
 * Each move restarts the blink, so the cursor is solid while typing. It uses a timer, because an
 * animation would commit on every frame.
 */
export function EditorCursor({ rectangle }: { readonly rectangle: Rectangle }): ReactNode {
  const { palette } = useTheme();
  const isFocused = useIsFocused();
  const [blink, setBlink] = useState({ rectangle, toggleCount: 0 });
  const toggleCount = blink.rectangle === rectangle ? blink.toggleCount : 0;

  useEffect(() => {
    if (!isFocused || toggleCount === MAX_TOGGLE_COUNT) return undefined;
    const timeoutId = setTimeout(
      () => setBlink({ rectangle, toggleCount: toggleCount + 1 }),
      BLINK_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isFocused, rectangle, toggleCount]);

  const { x, y, height } = rectangle;
  return (
    <View
      testID="editor-cursor"
      style={[
        styles.cursor,
        { left: x - CURSOR_WIDTH / 2, top: y, height, backgroundColor: palette.accent },
        toggleCount % 2 === 1 && styles.hidden,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', width: CURSOR_WIDTH, borderRadius: CURSOR_WIDTH / 2 },
  hidden: { opacity: 0 },
});
