import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/src/context/ThemeContext';
import type { KeypadKeyId } from '@/src/services/keypad/keypadLayout';
import type { TouchTracker } from '@/src/services/keypad/touchTracker';
import { DISABLED_OPACITY, PRESSED_OPACITY, RADII } from '@/src/services/theme/tokens';

import { KeyButton } from '../KeyButton';
import { useKeypadGesture } from '../useKeypadGesture';

const VARIANTS = {
  digit: { fill: 'background', color: 'text', size: 'title' },
  function: { fill: 'background', color: 'text', size: 'label' },
  secondary: { fill: 'accentContainer', color: 'accent', size: 'body' },
  primary: { fill: 'accent', color: 'onAccent', size: 'body' },
} as const;

export type NumberPadKeyVariant = keyof typeof VARIANTS;

export interface NumberPadController {
  readonly touchTracker: TouchTracker;
  readonly pressKey: (keyId: KeypadKeyId) => void;
  readonly setKeyHandler: (handler: ((keyId: KeypadKeyId) => void) | null) => void;
}

interface NumberPadKeyProps {
  readonly keyId: KeypadKeyId;
  readonly label: string;
  readonly variant: NumberPadKeyVariant;
  readonly isDisabled: boolean;
  readonly controller: NumberPadController;
}

export const NumberPadKey = memo(function NumberPadKey({
  keyId,
  label,
  variant,
  isDisabled,
  controller,
}: NumberPadKeyProps): ReactNode {
  const { palette } = useTheme();
  const { gesture, isPressed } = useKeypadGesture(
    controller.touchTracker,
    isDisabled ? null : keyId,
  );
  const opacityStyle = useAnimatedStyle(() => {
    if (isDisabled) return { opacity: DISABLED_OPACITY };
    return { opacity: isPressed.get() ? PRESSED_OPACITY : 1 };
  });
  const { fill, color, size } = VARIANTS[variant];
  return (
    <GestureDetector gesture={gesture}>
      <KeyButton
        role="button"
        label={label}
        isSelected={false}
        onPress={isDisabled ? undefined : () => controller.pressKey(keyId)}
      >
        <Animated.View style={[styles.face, { backgroundColor: palette[fill] }, opacityStyle]}>
          {keyId === '⌫' ? (
            <Icon name="backspace-outline" color={color} />
          ) : (
            <AppText size={size} weight="medium" color={color} isControlLabel>
              {label}
            </AppText>
          )}
        </Animated.View>
      </KeyButton>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.key },
});
