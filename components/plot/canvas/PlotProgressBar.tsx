import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { CANVAS_OVERHANG } from '@/src/services/plot/pane';
import { RADII } from '@/src/services/theme/tokens';

import { PlotNotice } from './PlotNotice';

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

/** Fills the card until there is a first curve to draw. */
export function PendingPlot({ progress }: { readonly progress: number | null }): ReactNode {
  return (
    <>
      <PlotNotice text="Plotting…" />
      <PlotProgressBar progress={progress ?? 0} />
    </>
  );
}

const useStyles = createUseStyles((palette) => ({
  track: {
    position: 'absolute',
    top: CANVAS_OVERHANG,
    left: RADII.card,
    right: RADII.card,
    borderRadius: RADII.pill,
    backgroundColor: palette.accentContainer,
  },
  fill: { height: 4, borderRadius: RADII.pill, backgroundColor: palette.accent },
}));
