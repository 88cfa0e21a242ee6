import { type ReactNode, useEffect } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createUseStyles } from '@/components/ui/createUseStyles';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useSliderDrag } from '@/src/context/SliderDragContext';
import { useWorkspaceActions } from '@/src/context/workspaces';
import { formatSymbolId } from '@/src/services/formatting/formatSymbol';
import {
  formatSliderNumber,
  getThumbFraction,
  getValueAtFraction,
  type Slider,
} from '@/src/services/sliders/slider';
import { MIN_TOUCH_SIZE, RADII } from '@/src/services/theme/tokens';

export const THUMB_SIZE = 20;
const RAIL_HEIGHT = 4;

/** In points. A vertical drag is left to the drawer and its list. */
const ACTIVATION_DISTANCE = 3;
const VERTICAL_FAILURE_DISTANCE = 12;

/** The fraction of the range that one screen reader adjustment moves. */
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `offset` is the finger's distance in points from the thumb's left edge. */
function isOnThumb(offset: number): boolean {
  'worklet';
  return Math.abs(offset - THUMB_SIZE / 2) <= MIN_TOUCH_SIZE / 2;
}

export function SliderTrack({ slider }: { readonly slider: Slider }): ReactNode {
  const styles = useStyles();
  const { setSlider } = useWorkspaceActions();
  const { updateDrag, endDrag } = useSliderDrag();
  const { size, onLayout } = useLayoutSize();
  const travel = Math.max((size?.width ?? 0) - THUMB_SIZE, 1);
  const thumbFraction = useSharedValue(getThumbFraction(slider));
  /** The finger's distance from the thumb's left edge. */
  const grabOffset = useSharedValue(0);

  useEffect(() => {
    thumbFraction.set(getThumbFraction(slider));
  }, [slider, thumbFraction]);

  const previewFraction = (fraction: number): void => {
    updateDrag({ ...slider, value: getValueAtFraction(slider, fraction) });
  };

  const commitFraction = (fraction: number): void => {
    setSlider({ ...slider, value: getValueAtFraction(slider, fraction) });
    endDrag();
  };

  const panGesture = usePanGesture({
    testID: `slider-${slider.symbolId}`,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE],
    onBegin: ({ x }) => {
      'worklet';
      const offset = x - thumbFraction.get() * travel;
      grabOffset.set(isOnThumb(offset) ? offset : THUMB_SIZE / 2);
    },
    onUpdate: ({ x }) => {
      'worklet';
      thumbFraction.set(clamp((x - grabOffset.get()) / travel, 0, 1));
      scheduleOnRN(previewFraction, thumbFraction.get());
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(commitFraction, thumbFraction.get());
    },
  });

  const tapGesture = useTapGesture({
    onActivate: ({ x }) => {
      'worklet';
      if (isOnThumb(x - thumbFraction.get() * travel)) return;
      scheduleOnRN(commitFraction, (x - THUMB_SIZE / 2) / travel);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbFraction.get() * travel }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (thumbFraction.get() - 1) * travel }],
  }));

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitFraction(getThumbFraction(slider) + direction * ACCESSIBILITY_STEP);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatSymbolId(slider.symbolId)}
        aria-valuetext={formatSliderNumber(slider.value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
        onLayout={onLayout}
        style={styles.track}
      >
        <View style={styles.rail}>
          {size && <Animated.View style={[styles.fill, fillStyle]} />}
        </View>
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
