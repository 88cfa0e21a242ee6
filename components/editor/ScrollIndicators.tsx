import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { useEditorState } from '@/src/context/useWorkspace';
import type { Size } from '@/src/services/drawing/shapes';
import { RADII, SPACING } from '@/src/services/theme/tokens';
import { layoutEditor } from '@/src/services/typesetting/editorLayout';

import type { EditorScroll } from './useEditorScroll';

const THICKNESS = 3;
const MIN_THUMB_LENGTH = 20;
const TRACK_INSET = SPACING.lg;

interface ScrollIndicatorProps {
  readonly axis: 'x' | 'y';
  readonly offset: SharedValue<number>;
  /** Greater than 0. */
  readonly maxOffset: number;
  readonly viewportLength: number;
}

/** Stays visible, because an expression cut between two glyphs would otherwise look complete. */
function ScrollIndicator({
  axis,
  offset,
  maxOffset,
  viewportLength,
}: ScrollIndicatorProps): ReactNode {
  const styles = useStyles();
  const trackLength = viewportLength - 2 * TRACK_INSET;
  const visibleFraction = viewportLength / (viewportLength + maxOffset);
  const thumbLength = Math.max(MIN_THUMB_LENGTH, trackLength * visibleFraction);
  const translation = useAnimatedStyle(() => {
    const distance = Math.min(offset.get() / maxOffset, 1) * (trackLength - thumbLength);
    return { transform: [axis === 'x' ? { translateX: distance } : { translateY: distance }] };
  });
  const size = axis === 'x' ? { width: thumbLength } : { height: thumbLength };
  return <Animated.View style={[styles.thumb, styles[axis], size, translation]} />;
}

export function ScrollIndicators({
  size,
  scroll,
}: {
  readonly size: Size;
  readonly scroll: EditorScroll;
}): ReactNode {
  const row = useEditorState((state) => state.row);
  const { x, y } = layoutEditor(row, size).maxScrollOffset;
  return (
    <>
      {x > 0 && (
        <ScrollIndicator
          axis="x"
          offset={scroll.offsetX}
          maxOffset={x}
          viewportLength={size.width}
        />
      )}
      {y > 0 && (
        <ScrollIndicator
          axis="y"
          offset={scroll.offsetY}
          maxOffset={y}
          viewportLength={size.height}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles((palette) => ({
  thumb: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: palette.secondaryText,
    opacity: 0.4,
  },
  x: { left: TRACK_INSET, bottom: SPACING.xs, height: THICKNESS },
  y: { top: TRACK_INSET, right: SPACING.xs, width: THICKNESS },
}));
