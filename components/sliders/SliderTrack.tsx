import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';
import { MIN_TOUCH_SIZE, RADII } from '@/src/services/theme/tokens';
import { formatSliderField, type Slider } from '@/src/services/variables/sliders/slider';

import { TrackMarks } from './TrackMarks';
import { useSliderActions } from './useSliderActions';
import { THUMB_SIZE, useSliderGesture } from './useSliderGesture';

const RAIL_HEIGHT = 4;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderTrack({ slider }: { readonly slider: Slider }): ReactNode {
  const styles = useStyles();
  const actions = useSliderActions(slider);
  const { size, onLayout } = useLayoutSize();
  const travelDistance = Math.max((size?.width ?? 0) - THUMB_SIZE, 1);
  const { gesture, thumbFraction } = useSliderGesture(slider, travelDistance, actions);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbFraction.get() * travelDistance }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (thumbFraction.get() - 1) * travelDistance }],
  }));

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    actions.adjustValue(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatSymbolId(slider.symbolId)}
        aria-valuetext={formatSliderField(slider, 'value')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
        onLayout={onLayout}
        style={styles.track}
      >
        <View style={styles.rail}>
          {size && <Animated.View style={[styles.fill, fillStyle]} />}
        </View>
        <TrackMarks slider={slider} />
        {size && <Animated.View style={[styles.thumb, thumbStyle]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createUseStyles((palette) => ({
  track: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  rail: {
    height: RAIL_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  fill: { height: RAIL_HEIGHT, backgroundColor: palette.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: palette.accent,
  },
}));
