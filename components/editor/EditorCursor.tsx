import type { ReactNode } from 'react';
import Animated, { css } from 'react-native-reanimated';

import { useTheme } from '@/src/context/ThemeContext';
import type { Rectangle } from '@/src/services/drawing/shapes';

const CURSOR_WIDTH = 2;
const BLINK_PERIOD_MS = 1100;

/** Blinks on the UI thread. Each move restarts the blink, so the cursor is solid while typing. */
export function EditorCursor({
  rectangle: { x, y, height },
}: {
  readonly rectangle: Rectangle;
}): ReactNode {
  const { palette } = useTheme();
  return (
    <Animated.View
      key={`${x},${y}`}
      testID="editor-cursor"
      style={[
        styles.cursor,
        { left: x - CURSOR_WIDTH / 2, top: y, height, backgroundColor: palette.accent },
      ]}
    />
  );
}

const styles = css.create({
  cursor: {
    position: 'absolute',
    width: CURSOR_WIDTH,
    borderRadius: CURSOR_WIDTH / 2,
    animationName: css.keyframes({
      '0%': { opacity: 1 },
      '50%': { opacity: 1 },
      '62%': { opacity: 0 },
      '88%': { opacity: 0 },
      '100%': { opacity: 1 },
    }),
    animationDuration: BLINK_PERIOD_MS,
    animationIterationCount: 'infinite',
  },
});
