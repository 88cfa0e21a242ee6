import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import type { Rectangle } from '@/src/services/drawing/shapes';
import type { Axis } from '@/src/services/plot/axes/axes';
import { RADII } from '@/src/services/theme/tokens';

interface AxisButtonProps {
  readonly axis: Axis;
  /** The part of the canvas that holds the labels of `axis`. */
  readonly region: Rectangle;
  readonly onPress: () => void;
}

/** Lies over the drawn labels of an axis, and tints them while it is pressed. */
export function AxisButton({ axis, region, onPress }: AxisButtonProps): ReactNode {
  const styles = useStyles();
  const { x: left, y: top, width, height } = region;
  return (
    <Pressable
      role="button"
      aria-label={`${axis.name} range`}
      accessibilityHint="Types the ends of this axis"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { left, top, width, height },
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = createUseStyles((palette) => ({
  button: { position: 'absolute', borderRadius: RADII.field },
  pressed: { backgroundColor: palette.accent, opacity: 0.12 },
}));
