import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { CANVAS_OVERHANG } from '@/src/services/plot/pane';
import { RADII } from '@/src/services/theme/tokens';

import { PlotNotice } from './PlotNotice';

/** Lies along the top edge of the plot's card. `progress` runs from 0 to 1. */
export function PlotProgressBar({ progress }: { readonly progress: number }): ReactNode {
  return <ProgressBar label="Plotting" progress={progress} style={styles.bar} />;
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

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: CANVAS_OVERHANG, left: RADII.card, right: RADII.card },
});
