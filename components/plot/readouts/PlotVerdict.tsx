import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Verdict } from '@/src/services/plot/plotView';
import type { ColorRole } from '@/src/services/theme/palettes';
import { FONT_SIZES, SPACING } from '@/src/services/theme/tokens';

/** Lengths are in points. */
const SIZES = {
  small: { fontSize: 11, iconSize: 16, gap: SPACING.xs },
  medium: { fontSize: FONT_SIZES.caption, iconSize: 20, gap: SPACING.sm },
  large: { fontSize: FONT_SIZES.label, iconSize: 20, gap: SPACING.sm },
};

const ICONS: Record<Verdict['severity'], { name: IconName; color: ColorRole }> = {
  success: { name: 'check-circle-outline', color: 'success' },
  info: { name: 'information-outline', color: 'secondaryText' },
  warning: { name: 'alert-outline', color: 'text' },
  error: { name: 'close-circle-outline', color: 'error' },
};

interface PlotVerdictProps {
  readonly verdict: Verdict;
  readonly size: keyof typeof SIZES;
}

export function PlotVerdict({ verdict: { severity, text }, size }: PlotVerdictProps): ReactNode {
  const { fontSize, iconSize, gap } = SIZES[size];
  return (
    <View style={[styles.verdict, { gap }]}>
      <Icon {...ICONS[severity]} size={iconSize} />
      <AppText
        weight="medium"
        color={severity === 'error' ? 'error' : 'text'}
        isControlLabel
        adjustsFontSizeToFit
        numberOfLines={3}
        aria-live="polite"
        style={[styles.text, { fontSize }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
