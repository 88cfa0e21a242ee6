import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { usePlotModel } from '@/src/context/PlotModelContext';
import type { Readout } from '@/src/services/plot/plotView';
import { DISABLED_OPACITY, RADII, SPACING } from '@/src/services/theme/tokens';

import { PlotVerdict } from './PlotVerdict';

interface ReadoutTilesProps {
  readonly isCompact: boolean;
  readonly onPress: () => void;
}

function Tile({
  readout: { label, value, detail },
  isCompact,
  onPress,
}: ReadoutTilesProps & { readonly readout: Readout }): ReactNode {
  const styles = useStyles();
  const lineProps = { isTabular: true, isControlLabel: true, adjustsFontSizeToFit: true };
  const captionStyle = isCompact && styles.compactCaption;
  return (
    <TouchTarget
      aria-label={[label, value, detail].join(' ')}
      accessibilityHint="Shows the details"
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <AppText {...lineProps} size="caption" color="secondaryText" style={captionStyle}>
        {label}
      </AppText>
      <AppText {...lineProps} size={isCompact ? 'body' : 'title'} weight="semibold">
        {value}
      </AppText>
      <AppText {...lineProps} size="caption" color="secondaryText" style={captionStyle}>
        {detail}
      </AppText>
    </TouchTarget>
  );
}

/** Without readouts the verdict fills the row, which keeps its height so that the plot does too. */
export function ReadoutTiles({ isCompact, onPress }: ReadoutTilesProps): ReactNode {
  const styles = useStyles();
  const { model, analysis, analysisProgress } = usePlotModel();
  if (!analysis || model.unavailableText) return null;
  const { readouts, verdict } = analysis;
  const isStale = analysisProgress !== null;
  return (
    <View
      aria-busy={isStale}
      style={[styles.row, isCompact && styles.compactRow, isStale && styles.stale]}
    >
      {readouts.map((readout) => (
        <Tile key={readout.label} readout={readout} isCompact={isCompact} onPress={onPress} />
      ))}
      {readouts.length === 0 && verdict && (
        <View style={[styles.tile, isCompact && styles.compactTile]}>
          <PlotVerdict verdict={verdict} size={isCompact ? 'medium' : 'large'} />
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  row: { height: 78, flexDirection: 'row', gap: SPACING.sm },
  compactRow: { height: 56, gap: SPACING.sm - 2 },
  stale: { opacity: DISABLED_OPACITY },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  compactTile: { gap: 0, paddingHorizontal: SPACING.sm + 2, borderRadius: RADII.key + 2 },
  compactCaption: { fontSize: 11 },
}));
