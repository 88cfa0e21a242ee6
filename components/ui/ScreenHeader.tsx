import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  /** A heading, or a control in its position. */
  readonly title: ReactNode;
  /** The actions on the right. */
  readonly children?: ReactNode;
}

export function returnToCalculator(): void {
  router.dismissTo('/');
}

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={returnToCalculator} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" size="title" weight="semibold" isControlLabel>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1, flexDirection: 'row' },
});
