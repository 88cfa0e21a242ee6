import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import type { Verdict } from '@/src/services/plot/plotView';
import { FONT_SIZES } from '@/src/services/theme/tokens';

import { PlotVerdict } from './PlotVerdict';

interface LinkProps {
  readonly onPress: () => void;
}

const LABEL = 'Poles and zeros';

function LinkLabel({ fontSize }: { readonly fontSize: number }): ReactNode {
  return (
    <View style={styles.label}>
      <AppText
        weight="medium"
        color="accent"
        isControlLabel
        adjustsFontSizeToFit
        style={[styles.text, { fontSize }]}
      >
        {LABEL}
      </AppText>
      <Icon name="chevron-right" size={fontSize + 4} color="accent" />
    </View>
  );
}

export const PolesAndZerosLink = memo(function PolesAndZerosLink({
  onPress,
}: LinkProps): ReactNode {
  return (
    <TouchTarget aria-label={LABEL} onPress={onPress}>
      <LinkLabel fontSize={FONT_SIZES.label} />
    </TouchTarget>
  );
});

/** Shares one touch target with `verdict`, in a block that fits beside the tiles. */
export const CompactPolesAndZerosLink = memo(function CompactPolesAndZerosLink({
  verdict,
  onPress,
}: LinkProps & { readonly verdict: Verdict | null }): ReactNode {
  return (
    <TouchTarget
      aria-label={verdict ? `${verdict.text}. ${LABEL}` : LABEL}
      onPress={onPress}
      style={styles.block}
    >
      {verdict && <PlotVerdict verdict={verdict} size="small" />}
      <LinkLabel fontSize={12} />
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  block: { width: 112, gap: 4, paddingLeft: 2 },
});
