import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface ListRowProps extends AccessibilityProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** Absent for a row whose control is `trailing`. */
  readonly onPress?: () => void;
  readonly isDisabled?: boolean;
}

/** In points at the default text size. Narrower text would break words, so the row wraps instead. */
const MIN_TEXT_WIDTH = 120;

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText size="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <TouchTarget {...accessibilityProps} disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
