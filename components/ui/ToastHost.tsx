import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToast } from '@/src/context/ToastContext';
import { SPACING } from '@/src/services/theme/tokens';

import { Toast } from './Toast';
import { useScreenLayout } from './useScreenLayout';

/** Keeps the toast above a screen's bottom bar, in points. */
const BOTTOM_OFFSET = 88;

/** Shows the current toast above every screen. */
export function ToastHost(): ReactNode {
  const toast = useToast();
  const { bottomMargin } = useScreenLayout();
  if (!toast) return null;
  return (
    <View style={[styles.host, { bottom: bottomMargin + BOTTOM_OFFSET }]}>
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
