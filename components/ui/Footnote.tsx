import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';

/** A caption under the rows of a list, or in their position when there are none. */
export function Footnote({ text }: { readonly text: string }): ReactNode {
  return (
    <AppText size="caption" color="secondaryText" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
