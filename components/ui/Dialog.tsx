import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ModalCard } from './ModalCard';

interface DialogProps {
  readonly title: string;
  readonly message: string;
  /** The buttons after Cancel. */
  readonly actions: readonly ButtonProps[];
  readonly onDismiss: () => void;
  /** Shown between the message and the buttons. */
  readonly children?: ReactNode;
}

/** A dialog without its card, for a modal that is already open: iOS presents one at a time. */
export function DialogContent({
  title,
  message,
  actions,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  return (
    <>
      <View style={styles.body}>
        <AppText role="heading" size="title" weight="semibold">
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
      <View style={styles.actions}>
        <Button label="Cancel" variant="plain" onPress={onDismiss} />
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </>
  );
}

/** A themed dialog, shown while it is mounted. */
export function Dialog(props: DialogProps): ReactNode {
  return (
    <ModalCard onDismiss={props.onDismiss}>
      <DialogContent {...props} />
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.sm },
  message: { lineHeight: 22 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
