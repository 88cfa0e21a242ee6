import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/src/services/theme/tokens';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface ListRowProps extends AccessibilityProps, Pick<ViewProps, 'onAccessibilityAction'> {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** Absent for a row whose control is `trailing`. */
  readonly onPress?: () => void;
  readonly isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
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
  if (!onPress)
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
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
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
