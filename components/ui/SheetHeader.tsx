import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastSlot } from './ToastSlot';
import { useBackButton } from './useBackButton';

interface SheetHeaderProps {
  readonly title: string;
  /** Called by the Close button and by Android's back button. */
  readonly onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactNode {
  useBackButton(onClose);
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <ToastSlot>
          <AppText role="heading" size="title" weight="semibold" isControlLabel>
            {title}
          </AppText>
        </ToastSlot>
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
