import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { createUseStyles } from './createUseStyles';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** Buttons under the message. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <AppText role="heading" size="title" weight="semibold" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const useStyles = createUseStyles((palette) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.accentContainer,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  message: { lineHeight: 22, marginBottom: SPACING.sm },
}));
