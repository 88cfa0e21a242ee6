import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';

export function SectionHeader({ title }: { readonly title: string }): ReactNode {
  return (
    <AppText
      role="heading"
      size="caption"
      weight="semibold"
      color="secondaryText"
      style={styles.header}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
