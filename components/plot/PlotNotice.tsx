import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createUseStyles } from '@/components/ui/createUseStyles';
import { useSetting } from '@/src/context/settings';
import { findFailureMessage, NOTHING_TO_PLOT_TEXT } from '@/src/services/plot/emptyPlot';
import type { PlotSource } from '@/src/services/plot/plotSource';
import type { Trace } from '@/src/services/plot/plotView';
import { RADII, SPACING } from '@/src/services/theme/tokens';

/** A message in the middle of the plot's card. Touches pass through it. */
export function PlotNotice({
  text,
  detail,
}: {
  readonly text: string;
  readonly detail?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.notice}>
        <AppText size="label" weight="medium" style={styles.text}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText size="caption" color="secondaryText" style={styles.text}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function EmptyPlotNotice({
  source,
  trace,
}: {
  readonly source: PlotSource;
  readonly trace: Trace;
}): ReactNode {
  const angleUnit = useSetting('angleUnit');
  const detail = useMemo(
    () => findFailureMessage(source, trace, angleUnit),
    [source, trace, angleUnit],
  );
  return <PlotNotice text={NOTHING_TO_PLOT_TEXT} detail={detail} />;
}

const useStyles = createUseStyles((palette) => ({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'none',
  },
  notice: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.key,
    backgroundColor: palette.background,
  },
  text: { textAlign: 'center' },
}));
