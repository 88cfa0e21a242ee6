import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useShowToast } from '@/src/context/ToastContext';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import type { Plot } from '@/src/services/plot/plot';
import { FREQUENCY_VIEW_IDS, type FrequencyViewId } from '@/src/services/workspace/plotState';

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
  const { updatePlotState } = useWorkspaceActions();
  const showToast = useShowToast();

  function selectView(frequencyViewId: FrequencyViewId): void {
    updatePlotState((plotState) => ({ ...plotState, frequencyViewId }));
  }

  function toggleOverlay(): void {
    if (!isOverlayEnabled && !hasOverlayCandidates) {
      showToast(`No other workspace has a ${activeSource.mode} plot to overlay`);
      return;
    }
    updatePlotState((plotState) => ({ ...plotState, isOverlayEnabled: !isOverlayEnabled }));
  }

  const title =
    plot.frequencyViewId === null ? (
      'Time'
    ) : (
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={plot.frequencyViewId}
        onChange={selectView}
      />
    );
  return (
    <ScreenHeader title={title}>
      {children}
      <IconButton
        icon="layers-outline"
        label="Overlay"
        isSelected={isOverlayEnabled}
        onPress={toggleOverlay}
      />
      <IconButton icon="export-variant" label="Export" onPress={onExport} />
    </ScreenHeader>
  );
}
