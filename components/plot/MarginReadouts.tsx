import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlotModel } from '@/src/context/PlotModelContext';
import { SPACING } from '@/src/services/theme/tokens';

import { PlotVerdict } from './PlotVerdict';
import { CompactPolesAndZerosLink, PolesAndZerosLink } from './PolesAndZerosLink';
import { ReadoutTiles } from './ReadoutTiles';

interface MarginReadoutsProps {
  readonly isCompact: boolean;
  readonly onShowCrossovers: () => void;
  readonly onShowPolesAndZeros: () => void;
}

/** What the Bode and Nyquist views show beside the plot. */
export function MarginReadouts({
  isCompact,
  onShowCrossovers,
  onShowPolesAndZeros,
}: MarginReadoutsProps): ReactNode {
  const verdict = usePlotModel().analysis?.verdict ?? null;
  const tiles = <ReadoutTiles isCompact={isCompact} onPress={onShowCrossovers} />;
  if (isCompact) {
    return (
      <View style={styles.row}>
        <View style={styles.tiles}>{tiles}</View>
        <CompactPolesAndZerosLink verdict={verdict} onPress={onShowPolesAndZeros} />
      </View>
    );
  }
  return (
    <View>
      {tiles}
      <View style={[styles.row, styles.footer]}>
        <View style={styles.verdict}>
          {verdict && <PlotVerdict verdict={verdict} size="large" />}
        </View>
        <PolesAndZerosLink onPress={onShowPolesAndZeros} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm - 2 },
  tiles: { flex: 1 },
  // The link's touch target already leaves space under its label.
  footer: { marginBottom: -SPACING.sm },
  verdict: { flex: 1, paddingLeft: SPACING.sm },
});
