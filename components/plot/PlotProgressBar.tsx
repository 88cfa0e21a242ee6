import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { RADII } from '@/src/services/theme/tokens';

/** Lies along the top edge of the plot's card. `progress` runs from 0 to 1. */
export function PlotProgressBar({ progress }: { readonly progress: number }): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(100 * progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Plotting"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  track: {
    position: 'absolute',
    top: 0,
    left: RADII.card,
    right: RADII.card,
    borderRadius: RADII.pill,
    backgroundColor: palette.accentContainer,
  },
  fill: { height: 4, borderRadius: RADII.pill, backgroundColor: palette.accent },
}));
