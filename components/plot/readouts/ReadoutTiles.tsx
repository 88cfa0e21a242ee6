import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, MAX_CONTROL_FONT_SCALE } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { describeReadout } from '@/src/services/plot/describeValues';
import type { PlotAnalysis, Readout } from '@/src/services/plot/plotView';
import { DISABLED_OPACITY, FONT_SIZES, RADII, SPACING } from '@/src/services/theme/tokens';

import { PlotVerdict } from './PlotVerdict';

interface TileProps extends Pick<Readout, 'label' | 'value' | 'detail'> {
  readonly isCompact: boolean;
  readonly onPress: () => void;
}

interface ReadoutTilesProps extends Pick<TileProps, 'isCompact' | 'onPress'> {
  readonly analysis: PlotAnalysis;
  readonly isStale: boolean;
}

interface TileLineProps {
  readonly text?: string;
  readonly fontSize: number;
  readonly isValue?: boolean;
}

/** In points, at the default text size. */
const SIZES = {
  regular: { height: 74, caption: FONT_SIZES.caption, value: FONT_SIZES.title },
  compact: { height: 54, caption: 11, value: FONT_SIZES.body },
};

const TileLine = memo(function TileLine({ text, fontSize, isValue }: TileLineProps): ReactNode {
  return (
    <AppText
      isTabular
      isControlLabel
      adjustsFontSizeToFit
      weight={isValue ? 'semibold' : 'regular'}
      color={isValue ? 'text' : 'secondaryText'}
      style={{ fontSize }}
    >
      {text}
    </AppText>
  );
});

const Tile = memo(function Tile({
  label,
  value,
  detail,
  isCompact,
  onPress,
}: TileProps): ReactNode {
  const styles = useStyles();
  const sizes = SIZES[isCompact ? 'compact' : 'regular'];
  return (
    <TouchTarget
      aria-label={describeReadout({ label, value, detail })}
      accessibilityHint="Shows the details"
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <TileLine text={label} fontSize={sizes.caption} />
      <TileLine text={value} fontSize={sizes.value} isValue />
      <TileLine text={detail} fontSize={sizes.caption} />
    </TouchTarget>
  );
});

/** Without readouts the verdict fills the row, which keeps its height so that the plot does too. */
export function ReadoutTiles({
  analysis: { readouts, verdict },
  isStale,
  ...tileProps
}: ReadoutTilesProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = tileProps;
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const height = Math.max(textScale, 1) * SIZES[isCompact ? 'compact' : 'regular'].height;
  return (
    <View aria-busy={isStale} style={[styles.row, { height }, isStale && styles.stale]}>
      {readouts.map(({ label, value, detail }) => (
        <Tile key={label} label={label} value={value} detail={detail} {...tileProps} />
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
  row: { flexDirection: 'row', gap: SPACING.sm - 2 },
  stale: { opacity: DISABLED_OPACITY },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: SPACING.md + 2,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  compactTile: { gap: 0, paddingLeft: SPACING.sm + 2, borderRadius: RADII.key + 2 },
}));
