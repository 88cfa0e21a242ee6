import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/src/services/theme/tokens';

export function SectionNote({ text }: { readonly text: string }): ReactNode {
  return (
    <AppText size="label" color="secondaryText" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
