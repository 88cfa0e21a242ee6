import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import type { Point, Size } from '@/src/services/drawing/shapes';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface CrosshairReadoutProps {
  readonly lines: readonly string[];
  readonly anchor: Point;
  readonly canvasSize: Size;
}

/** In points. The room that the readout needs above its anchor, where no finger covers it. */
const MIN_ROOM_ABOVE = 110;

/** Puts the readout diagonally beside `anchor`, on the side with more room. */
function getPosition({ x, y }: Point, { width, height }: Size): ViewStyle {
  return {
    ...(x > width / 2 ? { right: width - x + SPACING.sm } : { left: x + SPACING.sm }),
    ...(y > MIN_ROOM_ABOVE ? { bottom: height - y + SPACING.md } : { top: y + SPACING.md }),
  };
}

export function CrosshairReadout({ lines, anchor, canvasSize }: CrosshairReadoutProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`Crosshair: ${lines.join(', ')}`}
      aria-live="polite"
      style={[styles.readout, getPosition(anchor, canvasSize)]}
    >
      {lines.map((line, index) => (
        <AppText
          key={index}
          weight={index === 0 ? 'semibold' : 'regular'}
          color="surface"
          isTabular
          isControlLabel
          style={styles.line}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  readout: {
    position: 'absolute',
    paddingHorizontal: RADII.field,
    paddingVertical: SPACING.sm - 2,
    borderRadius: RADII.field,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  line: { fontSize: 12, lineHeight: 17 },
}));
