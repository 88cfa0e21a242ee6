import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { KEY_GAP, MIN_TOUCH_SIZE } from '@/src/services/theme/tokens';

/** TalkBack needs this action. VoiceOver calls `onAccessibilityTap`, and would read it aloud. */
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

interface KeyButtonProps extends PropsWithChildren {
  readonly role: 'button' | 'tab';
  readonly label: string;
  readonly isSelected: boolean;
  /** Called when assistive technology activates the key. Absent for a disabled key. */
  readonly onPress?: () => void;
}

/** The target of a key or a page tab, for its gesture and for assistive technology. */
export function KeyButton({
  role,
  label,
  isSelected,
  onPress,
  children,
}: KeyButtonProps): ReactNode {
  return (
    <View
      accessible
      role={role}
      aria-label={label}
      aria-disabled={!onPress}
      aria-selected={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onPress}
      onAccessibilityTap={onPress}
      style={styles[role]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Includes half of the gap on each side, so that no tap falls between keys.
  button: { flex: 1, padding: KEY_GAP / 2 },
  tab: { flex: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
