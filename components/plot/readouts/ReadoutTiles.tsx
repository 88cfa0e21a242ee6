import clamp from 'lodash/clamp';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, MAX_CONTROL_FONT_SCALE } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { describeReadout } from '@/src/services/plot/describeValues';
import type { PlotAnalysis, Readout } from '@/src/services/plot/plotView';
import { DISABLED_OPACITY, FONT_SIZES, RADII, SPACING } from '@/src/services/theme/tokens';

import { PlotVerdict } from './PlotVerdict';

interface TileProps extends Pick<Readout, 'label' | 'value' | 'detail'> {
  readonly width: number;
  readonly isCompact: boolean;
  readonly onPress: () => void;
}

interface ReadoutTilesProps extends Pick<TileProps, 'isCompact' | 'onPress'> {
  readonly analysis: PlotAnalysis;
  readonly isStale: boolean;
}

interface TileLineProps {
  readonly text?: string;
  readonly maxFontSize: number;
  readonly width: number;
  readonly isValue?: boolean;
}

/** In points, at the default text size. */
const SIZES = {
  regular: { height: 74, indent: 14, caption: FONT_SIZES.caption, value: FONT_SIZES.title },
  compact: { height: 54, indent: 10, caption: 11, value: FONT_SIZES.body },
};
const TILE_GAP = 6;
const MIN_FONT_SIZE = 11;

/** In em. The mean width of a character in a value with its unit, and in a caption. */
const CHARACTER_WIDTHS = { value: 0.54, caption: 0.5 };

const TileLine = memo(function TileLine({
  text = '',
  maxFontSize,
  width,
  isValue,
}: TileLineProps): ReactNode {
  const widthInEm = text.length * CHARACTER_WIDTHS[isValue ? 'value' : 'caption'];
  const fontSize = clamp(Math.floor(width / widthInEm), MIN_FONT_SIZE, maxFontSize);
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
  width,
  isCompact,
  onPress,
}: TileProps): ReactNode {
  const styles = useStyles();
  const sizes = SIZES[isCompact ? 'compact' : 'regular'];
  const textWidth = width - sizes.indent - SPACING.xs;
  return (
    <TouchTarget
      aria-label={describeReadout({ label, value, detail })}
      accessibilityHint="Shows the details"
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <TileLine text={label} width={textWidth} maxFontSize={sizes.caption} />
      <TileLine text={value} width={textWidth} maxFontSize={sizes.value} isValue />
      <TileLine text={detail} width={textWidth} maxFontSize={sizes.caption} />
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
  const { size, onLayout } = useLayoutSize();
  const width = ((size?.width ?? Infinity) + TILE_GAP) / readouts.length - TILE_GAP;
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const height = Math.max(textScale, 1) * SIZES[isCompact ? 'compact' : 'regular'].height;
  return (
    <View
      aria-busy={isStale}
      onLayout={onLayout}
      style={[styles.row, { height }, isStale && styles.stale]}
    >
      {readouts.map(({ label, value, detail }) => (
        <Tile
          key={label}
          label={label}
          value={value}
          detail={detail}
          width={width}
          {...tileProps}
        />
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
  row: { flexDirection: 'row', gap: TILE_GAP },
  stale: { opacity: DISABLED_OPACITY },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: SIZES.regular.indent,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  compactTile: { gap: 0, paddingLeft: SIZES.compact.indent, borderRadius: RADII.key + 2 },
}));
