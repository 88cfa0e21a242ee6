import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useToast, useToastSlots } from '@/src/context/ToastContext';
import { SPACING } from '@/src/services/theme/tokens';

import { createUseStyles } from './createUseStyles';
import { Toast } from './Toast';
import { useAnnouncement } from './useAnnouncement';
import { useScreenLayout } from './useScreenLayout';

/** Announces each toast, and shows it below a screen that has no `ToastSlot`. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  const hasSlot = useStore(useToastSlots(), (slotIds) => slotIds.length > 0);
  const { bottomMargin } = useScreenLayout();
  useAnnouncement(toast?.message ?? null);
  if (!toast || hasSlot) return null;
  return (
    <View style={[styles.host, { paddingBottom: bottomMargin }]}>
      <Toast {...toast} />
    </View>
  );
}

const useStyles = createUseStyles((palette) => ({
  host: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    backgroundColor: palette.background,
  },
}));
