import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/src/context/ThemeContext';
import { describeKey } from '@/src/services/keypad/describeKey';
import type { KeyController } from '@/src/services/keypad/keypadController';
import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';
import { applyShift, type ShiftMode } from '@/src/services/keypad/keypadState';
import { DISABLED_OPACITY, RADII } from '@/src/services/theme/tokens';

import { KeyButton } from './KeyButton';
import { getKeyColors } from './keyColors';
import { KeyLabel } from './KeyLabel';
import { useKeypadGesture } from './useKeypadGesture';

/** In hexadecimal: a pressed key is tinted with 16% of the text colour. */
const HIGHLIGHT_ALPHA = '29';

interface KeyProps {
  readonly keyId: KeypadKeyId;
  readonly height: number;
  readonly controller: KeyController;
  readonly shiftMode?: ShiftMode;
  readonly isDisabled?: boolean;
  /** With `children`, replaces the label of a key whose id does not determine it. */
  readonly spokenLabel?: string;
  readonly children?: ReactNode;
}

export const Key = memo(function Key({
  keyId,
  height,
  controller,
  shiftMode = 'off',
  isDisabled = false,
  spokenLabel,
  children,
}: KeyProps): ReactNode {
  const { palette } = useTheme();
  const { gesture, isPressed } = useKeypadGesture(
    controller.touchTracker,
    isDisabled ? null : keyId,
  );
  const highlightColor = `${palette.text}${HIGHLIGHT_ALPHA}`;
  const highlightStyle = useAnimatedStyle(() => ({
    backgroundColor: isPressed.get() && !isDisabled ? highlightColor : 'transparent',
  }));

  const shownKeyId = applyShift(keyId, shiftMode);
  const isSelected = keyId === 'shift' && shiftMode !== 'off';
  const colors = getKeyColors(shownKeyId, isSelected);

  return (
    <GestureDetector gesture={gesture}>
      <KeyButton
        role="button"
        label={spokenLabel ?? describeKey(shownKeyId)}
        isSelected={isSelected}
        onPress={isDisabled ? undefined : () => controller.pressKey(keyId)}
      >
        <View style={[styles.face, { backgroundColor: palette[colors.fill] }]}>
          <Animated.View style={[styles.content, isDisabled && styles.disabled, highlightStyle]}>
            {children ?? <KeyLabel keyId={shownKeyId} keyHeight={height} color={colors.label} />}
          </Animated.View>
        </View>
      </KeyButton>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  face: { flex: 1, borderRadius: RADII.key },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.key },
  disabled: { opacity: DISABLED_OPACITY },
});
