import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/src/context/ThemeContext';
import { MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

export const FADE_WIDTH = 12;

/** Fades the row of touch targets on the left of its parent into the card behind it. */
export function EdgeFade(): ReactNode {
  const { palette } = useTheme();
  return (
    <View style={styles.fade}>
      <Svg width={FADE_WIDTH} height={MIN_TOUCH_SIZE}>
        <Defs>
          <LinearGradient id="edge-fade">
            <Stop offset={0} stopColor={palette.surface} stopOpacity={0} />
            <Stop offset={1} stopColor={palette.surface} />
          </LinearGradient>
        </Defs>
        <Rect width={FADE_WIDTH} height={MIN_TOUCH_SIZE} fill="url(#edge-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: -FADE_WIDTH, pointerEvents: 'none' },
});
