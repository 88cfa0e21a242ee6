import { useFocusEffect } from 'expo-router';
import without from 'lodash/without';
import { memo, type ReactNode, useCallback, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useToast, useToastSlots } from '@/src/context/ToastContext';
import { updateStore } from '@/src/services/storage/updateStore';
import { SPACING } from '@/src/services/theme/tokens';

import { Toast } from './Toast';

interface ToastSlotProps {
  /** Lays the toast over the top of the parent. Otherwise it takes up room. */
  readonly isFloating?: boolean;
  /** Shown while the slot holds no toast. */
  readonly children?: ReactNode;
}

/** A position where a toast covers no control. The newest slot of the focused screen is used. */
export const ToastSlot = memo(function ToastSlot({
  isFloating,
  children,
}: ToastSlotProps): ReactNode {
  const toast = useToast();
  const slots = useToastSlots();
  const slotId = useId();
  const isCurrent = useStore(slots, (slotIds) => slotIds.at(-1) === slotId);
  useFocusEffect(
    useCallback(() => {
      updateStore(slots, (slotIds) => [...slotIds, slotId]);
      return () => updateStore(slots, (slotIds) => without(slotIds, slotId));
    }, [slots, slotId]),
  );
  if (!toast || !isCurrent) return children;
  return (
    <View style={[styles.slot, isFloating && styles.floating]}>
      <Toast {...toast} />
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  floating: { position: 'absolute', top: 0, left: SPACING.sm, right: SPACING.sm, zIndex: 1 },
});
