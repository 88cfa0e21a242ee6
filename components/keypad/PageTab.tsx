import { memo, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Segment } from '@/components/ui/Segment';
import type { KeyController } from '@/src/services/keypad/keypadController';
import type { KeypadTab } from '@/src/services/keypad/keypadLayout';
import { PRESSED_OPACITY } from '@/src/services/theme/tokens';

import { KeyButton } from './KeyButton';
import { useKeypadGesture } from './useKeypadGesture';

interface PageTabProps {
  readonly tab: KeypadTab;
  readonly isSelected: boolean;
  readonly controller: KeyController;
}

/** Handles touches as a key does, so that a tap that overlaps another is neither lost nor reordered. */
export const PageTab = memo(function PageTab({
  tab,
  isSelected,
  controller,
}: PageTabProps): ReactNode {
  const { gesture, isPressed } = useKeypadGesture(controller.touchTracker, tab);
  const pressedStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? PRESSED_OPACITY : 1 }));
  return (
    <GestureDetector gesture={gesture}>
      <KeyButton
        role="tab"
        label={tab}
        isSelected={isSelected}
        onPress={() => controller.pressKey(tab)}
      >
        <Animated.View style={pressedStyle}>
          <Segment isDense label={tab} isSelected={isSelected} />
        </Animated.View>
      </KeyButton>
    </GestureDetector>
  );
});
