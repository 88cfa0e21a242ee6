import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';

interface SegmentTrackProps extends PropsWithChildren {
  /** The accessibility label of the group. */
  readonly label: string;
  readonly isDense?: boolean;
}

/** The gap in points between the touch target and the track, and between the track and a segment. */
export const SEGMENT_INSET = 3;

/** Draws the track behind a row of tabs. */
export function SegmentTrack({ label, isDense, children }: SegmentTrackProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.row, isDense && styles.dense]}>
      <View style={styles.track} />
      {children}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  row: { flexDirection: 'row', paddingHorizontal: SEGMENT_INSET },
  dense: { paddingHorizontal: 0 },
  track: {
    position: 'absolute',
    top: SEGMENT_INSET,
    bottom: SEGMENT_INSET,
    left: 0,
    right: 0,
    borderRadius: RADII.key,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.functionKey,
  },
}));
