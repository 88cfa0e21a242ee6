import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { createUseStyles } from './createUseStyles';
import { SEGMENT_INSET } from './SegmentTrack';

interface SegmentProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly isDense?: boolean;
  /** Drawn after the label. */
  readonly trailing?: ReactNode;
}

/** Draws one option of a `SegmentTrack`. Its parent handles the touch. */
export function Segment({ label, isSelected, isDense, trailing }: SegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isDense && styles.dense, isSelected && styles.selected]}>
      <AppText
        size="label"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'text' : 'secondaryText'}
        isControlLabel
      >
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  segment: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.key - SEGMENT_INSET,
  },
  dense: { marginHorizontal: SEGMENT_INSET, paddingHorizontal: 0 },
  selected: { backgroundColor: palette.digitKey },
}));
