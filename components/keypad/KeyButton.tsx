import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { KEY_GAP } from '@/src/services/theme/tokens';

/** TalkBack needs this action. VoiceOver calls `onAccessibilityTap`, and would read it aloud. */
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

interface KeyButtonProps extends PropsWithChildren {
  readonly label: string;
  readonly isSelected: boolean;
  /** Called when assistive technology activates the key. Absent for a disabled key. */
  readonly onPress?: () => void;
}

/** A key's target. It includes half of the gap on each side, so that no tap falls between keys. */
export function KeyButton({ label, isSelected, onPress, children }: KeyButtonProps): ReactNode {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-disabled={!onPress}
      aria-selected={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onPress}
      onAccessibilityTap={onPress}
      style={styles.target}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ target: { flex: 1, padding: KEY_GAP / 2 } });
