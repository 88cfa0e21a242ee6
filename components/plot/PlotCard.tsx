import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useSetViewport } from '@/src/context/plot';
import { usePlotModel, usePlotTraces } from '@/src/context/plotModel';
import type { Size } from '@/src/services/drawing/shapes';
import { hasFiniteSample } from '@/src/services/plot/emptyPlot';
import { layoutPanes } from '@/src/services/plot/pane';
import type { Plot } from '@/src/services/plot/plot';
import type { Viewport } from '@/src/services/plot/plotState';
import { SPACING } from '@/src/services/theme/tokens';

import { PlotCanvas } from './PlotCanvas';
import { EmptyPlotNotice, PlotNotice } from './PlotNotice';
import { PlotProgressBar } from './PlotProgressBar';

interface PlotCardProps {
  readonly plot: Plot;
  readonly fitProgress: number | null;
}

function ResetButton({ plot }: { readonly plot: Plot }): ReactNode {
  const storeViewport = useSetViewport(plot.view.id);
  const color = plot.viewport ? 'accent' : 'secondaryText';
  return (
    <TouchTarget
      aria-label="Reset view"
      disabled={!plot.viewport}
      onPress={() => storeViewport(null)}
      style={styles.reset}
    >
      <View style={styles.resetContent}>
        <Icon name="restore" size={16} color={color} />
        <AppText size="caption" weight="medium" color={color} isControlLabel>
          Reset
        </AppText>
      </View>
    </TouchTarget>
  );
}

function SampledPlot({
  plot,
  fitProgress,
  size,
}: PlotCardProps & { readonly size: Size }): ReactNode {
  const [draftViewport, setDraftViewport] = useState<Viewport | null>(null);
  const storeViewport = useSetViewport(plot.view.id);
  const commitViewport = useCallback(
    (viewport: Viewport) => {
      storeViewport(viewport);
      setDraftViewport(null);
    },
    [storeViewport],
  );

  const columnCount = layoutPanes(size, plot.view.yAxes.length)[0].width;
  const { analysis, analysisProgress } = usePlotModel();
  const { activeTrace, overlayTraces, samplingProgress } = usePlotTraces(
    plot,
    draftViewport ?? plot.viewport,
    columnCount,
  );
  const progress = samplingProgress ?? fitProgress ?? analysisProgress;
  const isEmpty =
    activeTrace && samplingProgress === null && !hasFiniteSample([activeTrace, ...overlayTraces]);

  return (
    <>
      {activeTrace ? (
        <PlotCanvas
          plot={plot}
          size={size}
          activeTrace={activeTrace}
          overlayTraces={overlayTraces}
          analysis={analysis}
          draftViewport={draftViewport}
          onViewportChange={setDraftViewport}
          onViewportCommit={commitViewport}
        />
      ) : (
        <PlotNotice text="Plotting…" />
      )}
      {isEmpty && <EmptyPlotNotice source={plot.activeSource} trace={activeTrace} />}
      {progress !== null && <PlotProgressBar progress={progress} />}
    </>
  );
}

export function PlotCard({ plot, fitProgress }: PlotCardProps): ReactNode {
  const { size, onLayout } = useLayoutSize();
  return (
    <Card onLayout={onLayout} style={styles.card}>
      {/* The key discards the samples and the crosshair of the previous view. */}
      {size && <SampledPlot key={plot.view.id} plot={plot} fitProgress={fitProgress} size={size} />}
      <ResetButton plot={plot} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  reset: { position: 'absolute', top: 0, right: 0, justifyContent: 'flex-start' },
  resetContent: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.lg + 2,
  },
});
