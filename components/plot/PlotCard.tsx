import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ToastSlot } from '@/components/ui/ToastSlot';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { usePlotModel } from '@/src/context/PlotModelContext';
import { usePlotViewport } from '@/src/context/usePlot';
import { useTask } from '@/src/context/useTask';
import type { Size } from '@/src/services/drawing/shapes';
import { describeMissingOverlays } from '@/src/services/plot/describeMissingOverlays';
import { CANVAS_OVERHANG, PANE_INSETS } from '@/src/services/plot/pane';
import type { Plot } from '@/src/services/plot/plot';
import { SPACING } from '@/src/services/theme/tokens';

import { PendingPlot } from './canvas/PlotProgressBar';
import { SampledPlot } from './canvas/SampledPlot';
import type { OpenDialog } from './dialogs/PlotDialogs';
import { PlotCardHeader } from './PlotCardHeader';

interface PlotCardProps {
  readonly plot: Plot;
  readonly onOpenDialog: OpenDialog;
}

type CardContentProps = PlotCardProps & { readonly size: Size };

const FramedPlot = memo(function FramedPlot(props: CardContentProps): ReactNode {
  const { plot, onOpenDialog } = props;
  const { result: viewport, progress } = usePlotViewport(plot);
  return (
    <>
      {viewport === undefined ? (
        <PendingPlot progress={progress} />
      ) : (
        <SampledPlot {...props} viewport={viewport} framingProgress={progress} />
      )}
      <PlotCardHeader
        view={plot.view}
        isOnDefaultRange={viewport === null}
        onOpenMenu={() => onOpenDialog({ kind: 'menu' })}
      />
    </>
  );
});

function CardContent(props: CardContentProps): ReactNode {
  const unavailableText = usePlotModel().analysis?.unavailableText;
  // The key discards the viewport and the samples of the previous view.
  if (!unavailableText) return <FramedPlot key={props.plot.view.id} {...props} />;
  return (
    <View style={styles.notice}>
      <Icon name="information-outline" size={32} />
      <AppText color="secondaryText" aria-live="polite" style={styles.noticeText}>
        {unavailableText}
      </AppText>
    </View>
  );
}

export function PlotCard(props: PlotCardProps): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const { result: overlayNote } = useTask(
    useCallback(() => describeMissingOverlays(props.plot), [props.plot]),
  );
  return (
    <View style={styles.container}>
      <Card style={styles.card} />
      <View onLayout={onLayout} style={styles.canvas}>
        {size && <CardContent {...props} size={size} />}
      </View>
      {overlayNote && (
        <AppText size="caption" color="secondaryText" isControlLabel style={styles.overlayNote}>
          {overlayNote}
        </AppText>
      )}
      <View style={styles.toastArea}>
        <ToastSlot isFloating />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginVertical: -CANVAS_OVERHANG },
  card: { ...StyleSheet.absoluteFill, top: CANVAS_OVERHANG, bottom: CANVAS_OVERHANG },
  canvas: { flex: 1 },
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  noticeText: { maxWidth: 320, textAlign: 'center' },
  overlayNote: {
    marginTop: -CANVAS_OVERHANG,
    marginBottom: CANVAS_OVERHANG + SPACING.sm,
    textAlign: 'center',
  },
  toastArea: {
    ...StyleSheet.absoluteFill,
    top: PANE_INSETS.top,
    left: PANE_INSETS.left,
    pointerEvents: 'box-none',
  },
});
