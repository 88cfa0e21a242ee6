import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/**
 * Fills the screen down to the system keyboard. Neither iOS nor edge-to-edge Android resizes the
 * window, so both need the padding. Its parent must be `Screen`, because `KeyboardAvoidingView`
 * compares its offset in the parent with the keyboard's offset in the window.
 */
export function KeyboardAvoidingArea({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.area} testID="keyboard-avoiding-area">
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
