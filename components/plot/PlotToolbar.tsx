import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useShowToast } from '@/src/context/ToastContext';
import { useUpdatePlotState } from '@/src/context/usePlot';
import type { Plot } from '@/src/services/plot/plot';
import {
  FREQUENCY_VIEW_IDS,
  toggleOverlay,
  type FrequencyViewId,
} from '@/src/services/workspace/plotState';

interface PlotToolbarProps {
  readonly plot: Plot;
  readonly onExport: () => void;
  /** Shown between the title and the buttons. */
  readonly children?: ReactNode;
}

const VIEW_LABELS: Record<FrequencyViewId, string> = {
  bode: 'Bode',
  nyquist: 'Nyquist',
  step: 'Step',
  roots: 'Roots',
};
const VIEW_OPTIONS = FREQUENCY_VIEW_IDS.map((value) => ({ value, label: VIEW_LABELS[value] }));

export function PlotToolbar({ plot, onExport, children }: PlotToolbarProps): ReactNode {
  const { activeSource, isOverlayEnabled, hasOverlayCandidates } = plot;
  const updatePlotState = useUpdatePlotState();
  const showToast = useShowToast();

  function selectView(frequencyViewId: FrequencyViewId): void {
    updatePlotState((plotState) => ({ ...plotState, frequencyViewId }));
  }

  function pressOverlay(): void {
    if (!isOverlayEnabled && !hasOverlayCandidates) {
      showToast(`No other workspace has a ${activeSource.mode} plot to overlay`);
      return;
    }
    updatePlotState(toggleOverlay);
  }

  const title =
    plot.frequencyViewId === null ? (
      'Time'
    ) : (
      <View style={styles.viewSwitch}>
        <SegmentedControl
          isDense
          label="View"
          options={VIEW_OPTIONS}
          value={plot.frequencyViewId}
          onChange={selectView}
        />
      </View>
    );
  return (
    <ScreenHeader title={title}>
      {children}
      <IconButton
        icon="layers-outline"
        label="Overlay"
        isSelected={isOverlayEnabled}
        onPress={pressOverlay}
      />
      <IconButton icon="export-variant" label="Export" onPress={onExport} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ viewSwitch: { flexGrow: 1, maxWidth: 264 } });
