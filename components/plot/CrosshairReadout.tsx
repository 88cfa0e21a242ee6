import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/components/result/useAnnouncement';
import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import type { Size } from '@/src/services/drawing/shapes';
import type { ReadoutAnchor } from '@/src/services/plot/readoutAnchor';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface CrosshairReadoutProps {
  readonly lines: readonly string[];
  readonly anchor: ReadoutAnchor;
  readonly canvasSize: Size;
}

function getPosition({ x, y, extendsLeft, extendsUp }: ReadoutAnchor, canvasSize: Size): ViewStyle {
  return {
    ...(extendsLeft ? { right: canvasSize.width - x + SPACING.sm } : { left: x + SPACING.sm }),
    ...(extendsUp ? { bottom: canvasSize.height - y + SPACING.xs } : { top: y + SPACING.xs }),
  };
}

export function CrosshairReadout({ lines, anchor, canvasSize }: CrosshairReadoutProps): ReactNode {
  const styles = useStyles();
  const spokenText = lines.join(', ');
  useAnnouncement(spokenText);
  return (
    <View
      accessible
      aria-label={`Crosshair: ${spokenText}`}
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
