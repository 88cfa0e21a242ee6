import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { usePlotModel } from '@/src/context/PlotModelContext';
import { describeMissingOverlays } from '@/src/services/plot/describeMissingOverlays';
import type { Plot } from '@/src/services/plot/plot';
import { SPACING } from '@/src/services/theme/tokens';

import { SampledPlot } from './SampledPlot';

function UnavailableNotice({ text }: { readonly text: string }): ReactNode {
  return (
    <View style={styles.notice}>
      <Icon name="information-outline" size={32} />
      <AppText color="secondaryText" aria-live="polite" style={styles.noticeText}>
        {text}
      </AppText>
    </View>
  );
}

export function PlotCard({ plot }: { readonly plot: Plot }): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const { unavailableText } = usePlotModel().model;
  const overlayNote = useMemo(() => describeMissingOverlays(plot), [plot]);
  return (
    <Card style={styles.fill}>
      <View onLayout={onLayout} style={styles.fill}>
        {unavailableText ? (
          <UnavailableNotice text={unavailableText} />
        ) : (
          // The key discards the samples and the crosshair of the previous view.
          size && <SampledPlot key={plot.view.id} plot={plot} size={size} />
        )}
      </View>
      {overlayNote !== null && !unavailableText && (
        <AppText size="caption" color="secondaryText" isControlLabel style={styles.overlayNote}>
          {overlayNote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  noticeText: { maxWidth: 320, textAlign: 'center' },
  overlayNote: { paddingBottom: SPACING.sm, textAlign: 'center' },
});
