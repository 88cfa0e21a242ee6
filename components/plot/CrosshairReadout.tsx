import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Size } from '@/src/services/drawing/shapes';
import type { ReadoutAnchor } from '@/src/services/plot/crosshair/readoutAnchor';
import { RADII, SPACING } from '@/src/services/theme/tokens';

interface CrosshairReadoutProps {
  readonly lines: readonly string[];
  readonly anchor: ReadoutAnchor;
  readonly canvasSize: Size;
}

/** In points. Two rows of text, which just exceed the gap between two panes. */
const GAP_READOUT_HEIGHT = 34;

function getPosition(anchor: ReadoutAnchor, canvasSize: Size): ViewStyle {
  if (anchor.kind === 'gap') return { top: anchor.y - GAP_READOUT_HEIGHT / 2, right: SPACING.xs };
  const { x, y, extendsLeft, extendsUp } = anchor;
  return {
    ...(extendsLeft ? { right: canvasSize.width - x + SPACING.sm } : { left: x + SPACING.sm }),
    ...(extendsUp ? { bottom: canvasSize.height - y + SPACING.xs } : { top: y + SPACING.xs }),
  };
}

export function CrosshairReadout({ lines, anchor, canvasSize }: CrosshairReadoutProps): ReactNode {
  const styles = useStyles();
  const spokenText = lines.join(', ');
  useAnnouncement(spokenText);
  const isInGap = anchor.kind === 'gap';
  return (
    <View
      accessible
      aria-label={`Crosshair: ${spokenText}`}
      style={[styles.readout, isInGap && styles.gapReadout, getPosition(anchor, canvasSize)]}
    >
      {chunk(lines, isInGap ? 2 : 1).map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((text, columnIndex) => (
            <AppText
              key={columnIndex}
              weight={rowIndex === 0 && columnIndex === 0 ? 'semibold' : 'regular'}
              color="surface"
              isTabular
              isControlLabel
              style={styles.text}
            >
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  readout: {
    position: 'absolute',
    gap: 2,
    paddingHorizontal: RADII.field,
    paddingVertical: SPACING.sm - 1,
    borderRadius: RADII.field,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  gapReadout: { gap: 0, paddingVertical: 2 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  text: { fontSize: 12, lineHeight: 15 },
}));
