import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { usePlotModel } from '@/src/context/plotModel';
import type { Readout } from '@/src/services/plot/plotView';
import { DISABLED_OPACITY, RADII, SPACING } from '@/src/services/theme/tokens';

import { PlotVerdict } from './PlotVerdict';

interface PlotReadoutsProps {
  readonly isCompact: boolean;
  readonly onTilePress: () => void;
}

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

export function PlotReadouts(props: PlotReadoutsProps): ReactNode {
  const styles = useStyles();
  const { analysis, analysisProgress } = usePlotModel();
  if (!analysis || analysis.readouts.length === 0) return null;
  const isStale = analysisProgress !== null;
  return (
    <View
      aria-busy={isStale}
      style={[styles.readouts, props.isCompact && styles.compactReadouts, isStale && styles.stale]}
    >
      <View style={[styles.tiles, props.isCompact && styles.compactTiles]}>
        {analysis.readouts.map((readout) => (
          <Tile key={readout.label} readout={readout} {...props} />
        ))}
      </View>
      <PlotVerdict verdict={analysis.verdict} isCompact={props.isCompact} />
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  readouts: { gap: SPACING.sm - 2 },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  compactReadouts: { flexDirection: 'row', alignItems: 'center' },
  compactTiles: { flex: 1, gap: SPACING.sm - 2 },
  stale: { opacity: DISABLED_OPACITY },
  tile: {
    flex: 1,
    gap: 2,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm + 1,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  compactTile: {
    gap: 0,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.key + 2,
  },
  compactCaption: { fontSize: 11 },
}));
