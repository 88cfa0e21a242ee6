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

/** A themed dialog, shown while it is mounted. iOS presents only one at a time. */
export function Dialog({ title, message, actions, onDismiss, children }: DialogProps): ReactNode {
  return (
    <ModalCard onDismiss={onDismiss}>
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
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.sm },
  message: { lineHeight: 22 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
