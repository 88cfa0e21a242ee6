import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { KEY_GAP, SPACING } from '@/src/services/theme/tokens';

interface PadHeaderProps {
  /** Text, or a node such as a typeset letter. */
  readonly title: ReactNode;
  /** The controls between the title and the closing button. */
  readonly children?: ReactNode;
  /** The accessibility label of the closing button. */
  readonly closeLabel?: 'Cancel' | 'Close';
  readonly onBack?: () => void;
  readonly onClose: () => void;
}

export function PadHeader({
  title,
  children,
  closeLabel = 'Cancel',
  onBack,
  onClose,
}: PadHeaderProps): ReactNode {
  return (
    <View style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && <IconButton icon="chevron-left" label="Previous page" onPress={onBack} />}
      {typeof title === 'string' ? (
        <AppText
          role="heading"
          weight="semibold"
          isControlLabel
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : (
        title
      )}
      <View style={styles.controls}>{children}</View>
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -KEY_GAP },
  withBackButton: { marginLeft: -10 },
  title: { flexShrink: 1 },
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: KEY_GAP,
    marginLeft: SPACING.sm,
  },
});
