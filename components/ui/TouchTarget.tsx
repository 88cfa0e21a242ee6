import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@/src/services/theme/tokens';

type TouchTargetProps = Omit<PressableProps, 'style'> & { readonly style?: StyleProp<ViewStyle> };

/** The base of every button: a target of the minimum size, with pressed and disabled states. */
export function TouchTarget({ style, ...pressableProps }: TouchTargetProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
