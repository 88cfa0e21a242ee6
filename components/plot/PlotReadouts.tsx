import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { usePlotModel } from '@/src/context/plotModel';
import { useIsSliderDragging } from '@/src/context/SliderDragContext';
import type { Readout, StabilityVerdict } from '@/src/services/plot/plotView';
import type { ColorRole } from '@/src/services/theme/palettes';
import { RADII, SPACING } from '@/src/services/theme/tokens';

import { useHeldValue } from './useHeldValue';

interface PlotReadoutsProps {
  readonly isCompact: boolean;
  readonly onTilePress: () => void;
}

const VERDICT_ICONS: Record<StabilityVerdict['stability'], { name: IconName; color: ColorRole }> = {
  stable: { name: 'check-circle-outline', color: 'success' },
  marginal: { name: 'alert-outline', color: 'text' },
  unstable: { name: 'close-circle-outline', color: 'error' },
};

function Tile({
  readout: { label, value, detail },
  isCompact,
  onTilePress,
}: PlotReadoutsProps & { readonly readout: Readout }): ReactNode {
  const styles = useStyles();
  const captionStyle = isCompact && styles.compactCaption;
  return (
    <TouchTarget
      aria-label={[label, value, detail].join(' ')}
      accessibilityHint="Shows the details"
      onPress={onTilePress}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <AppText size="caption" color="secondaryText" isControlLabel style={captionStyle}>
        {label}
      </AppText>
      <AppText size={isCompact ? 'body' : 'title'} weight="semibold" isTabular isControlLabel>
        {value}
      </AppText>
      <AppText size="caption" color="secondaryText" isTabular isControlLabel style={captionStyle}>
        {detail}
      </AppText>
    </TouchTarget>
  );
}

function VerdictLine({ verdict }: { readonly verdict: StabilityVerdict | null }): ReactNode {
  const styles = useStyles();
  // A line that came or went during a drag would resize the plot.
  const hasLine = useHeldValue(verdict !== null, useIsSliderDragging());
  if (!hasLine) return null;
  return (
    <View style={styles.verdict}>
      {verdict && <Icon {...VERDICT_ICONS[verdict.stability]} size={20} />}
      <AppText
        size="label"
        weight="medium"
        color={verdict?.stability === 'unstable' ? 'error' : 'text'}
        isControlLabel
        aria-live="polite"
      >
        {verdict?.text}
      </AppText>
    </View>
  );
}

export function PlotReadouts(props: PlotReadoutsProps): ReactNode {
  const styles = useStyles();
  const { analysis } = usePlotModel();
  if (!analysis || analysis.readouts.length === 0) return null;
  return (
    <View style={styles.readouts}>
      <View style={styles.tiles}>
        {analysis.readouts.map((readout) => (
          <Tile key={readout.label} readout={readout} {...props} />
        ))}
      </View>
      <VerdictLine verdict={analysis.verdict} />
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  readouts: { gap: SPACING.sm - 2 },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    gap: 2,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm + 1,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  compactTile: { gap: 0, paddingVertical: SPACING.xs, borderRadius: RADII.key + 2 },
  compactCaption: { fontSize: 11 },
  verdict: {
    height: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
}));
