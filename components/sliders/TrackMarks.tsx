import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { StableIntervalsContext } from '@/src/context/StableIntervalsContext';
import { MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';
import {
  getTrackFraction,
  listDecades,
  type Slider,
} from '@/src/services/variables/sliders/slider';

import { THUMB_SIZE } from './useSliderGesture';

/** In points. A band is a little thicker than the rail that it covers. */
const BAND_HEIGHT = 8;

/** Draws a tick for each decade of a logarithmic slider, and a band for each stable interval. */
export function TrackMarks({ slider }: { readonly slider: Slider }): ReactNode {
  const styles = useStyles();
  const stability = useContext(StableIntervalsContext);
  const getPercent = (value: number): number => 100 * getTrackFraction(slider, value);
  const intervals = stability?.symbolId === slider.symbolId ? stability.intervals : [];
  return (
    <View style={styles.marks}>
      {listDecades(slider).map((value) => (
        <View key={value} style={[styles.tick, { left: `${getPercent(value)}%` }]} />
      ))}
      {intervals
        .filter(({ min, max }) => max > slider.min && min < slider.max)
        .map(({ min, max }, index) => (
          <View
            key={index}
            testID="track-highlight"
            style={[
              styles.band,
              { left: `${getPercent(min)}%`, width: `${getPercent(max) - getPercent(min)}%` },
            ]}
          />
        ))}
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  marks: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - BAND_HEIGHT) / 2,
    bottom: 0,
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    pointerEvents: 'none',
  },
  tick: {
    position: 'absolute',
    top: BAND_HEIGHT + 2,
    width: 1,
    height: 4,
    marginLeft: -0.5,
    backgroundColor: palette.secondaryText,
  },
  band: {
    position: 'absolute',
    minWidth: 2,
    height: BAND_HEIGHT,
    borderRadius: 2,
    backgroundColor: palette.success,
  },
}));
