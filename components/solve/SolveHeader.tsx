import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';

interface SolveHeaderProps {
  readonly title: string;
  /** Controls between the title and the Close button. */
  readonly children?: ReactNode;
  readonly onBack?: () => void;
  readonly onClose: () => void;
}

export function SolveHeader({ title, children, onBack, onClose }: SolveHeaderProps): ReactNode {
  return (
    <View style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && <IconButton icon="chevron-left" label="Back to the target" onPress={onBack} />}
      <AppText role="heading" weight="semibold" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.controls}>{children}</View>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: SPACING.xs,
    marginRight: -KEY_GAP,
  },
  withBackButton: { marginLeft: -SPACING.md },
  title: { flexShrink: 1, marginRight: SPACING.sm },
  controls: { flex: 1 },
});
