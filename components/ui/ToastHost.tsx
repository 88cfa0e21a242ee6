import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '@/src/context/ToastContext';
import { SPACING } from '@/src/services/theme/tokens';

import { Toast } from './Toast';
import { useScreenLayout } from './useScreenLayout';

/** Keeps the toast above a screen's bottom bar, in points. */
const BOTTOM_OFFSET = 88;

/** Shows the current toast above every screen: at the bottom, or at the top to clear the keypad. */
export function ToastHost(): ReactNode {
  const toast = useToast();
  const { bottomMargin } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const hasKeypad = usePathname() === '/';
  if (!toast) return null;
  const position = hasKeypad ? { top: insets.top } : { bottom: bottomMargin + BOTTOM_OFFSET };
  return (
    <View style={[styles.host, position]}>
      <Toast {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
