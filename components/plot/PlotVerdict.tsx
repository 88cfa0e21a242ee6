import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useIsSliderDragging } from '@/src/context/SliderDragContext';
import type { StabilityVerdict } from '@/src/services/plot/plotView';
import type { ColorRole } from '@/src/services/theme/palettes';
import { SPACING } from '@/src/services/theme/tokens';

import { useHeldValue } from './useHeldValue';

interface PlotVerdictProps {
  readonly verdict: StabilityVerdict | null;
  /** Wraps the text into a narrow block that shares the row of the tiles. */
  readonly isCompact: boolean;
}

const ICONS: Record<StabilityVerdict['stability'], { name: IconName; color: ColorRole }> = {
  stable: { name: 'check-circle-outline', color: 'success' },
  marginal: { name: 'alert-outline', color: 'text' },
  unstable: { name: 'close-circle-outline', color: 'error' },
};

/** Says whether the closed loop is stable. Its size is fixed during a drag, so the plot's is too. */
export function PlotVerdict({ verdict, isCompact }: PlotVerdictProps): ReactNode {
  const isShown = useHeldValue(verdict !== null, useIsSliderDragging());
  if (!isShown) return null;
  return (
    <View style={[styles.verdict, isCompact ? styles.block : styles.line]}>
      {verdict && <Icon {...ICONS[verdict.stability]} size={isCompact ? 18 : 20} />}
      <AppText
        size="label"
        weight="medium"
        color={verdict?.stability === 'unstable' ? 'error' : 'text'}
        isControlLabel
        adjustsFontSizeToFit
        numberOfLines={isCompact ? 3 : 1}
        aria-live="polite"
        style={[styles.text, isCompact && styles.compactText]}
      >
        {verdict?.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center' },
  line: { height: 22, gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  block: { width: 100, height: 52, gap: SPACING.xs },
  text: { flex: 1 },
  compactText: { fontSize: 12 },
});
