import { useCallback, type ReactNode } from 'react';

import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { usePlotModel } from '@/src/context/PlotModelContext';
import type { Plot } from '@/src/services/plot/plot';

import { ReadoutFooter } from './ReadoutFooter';
import { ReadoutTiles } from './ReadoutTiles';
import type { OpenDialog } from '../dialogs/PlotDialogs';

interface PlotReadoutsProps {
  readonly plot: Plot;
  readonly onOpenDialog: OpenDialog;
}

/** With this many rows in a phone's drawer, the readouts shrink to leave the plot its height. */
const MIN_COMPACT_SLIDER_COUNT = 3;

function useHasCompactReadouts(sliderCount: number): boolean {
  const { isLandscape, isShort, isTablet } = useScreenLayout();
  if (isLandscape && sliderCount === 0) return false;
  return isShort || (!isTablet && sliderCount >= MIN_COMPACT_SLIDER_COUNT);
}

/** The tiles, verdict and switch of a frequency view. Their height holds still during a drag. */
export function PlotReadouts({ plot, onOpenDialog }: PlotReadoutsProps): ReactNode {
  const { view, frequencyViewId, activeSource } = plot;
  const isCompact = useHasCompactReadouts(activeSource.sliders.length);
  const { analysis: modelAnalysis, analysisProgress } = usePlotModel();
  // The card already says why the view is unavailable.
  const analysis = modelAnalysis?.unavailableText ? null : modelAnalysis;

  const bodeMode = view.bodeMode ?? analysis?.bodeMode ?? 'response';
  const isLoop = frequencyViewId === 'nyquist' || bodeMode !== 'response';
  const firstSection = isLoop ? 'crossovers' : 'polesAndZeros';
  const showDetails = useCallback(
    () => onOpenDialog({ kind: 'details', firstSection }),
    [onOpenDialog, firstSection],
  );

  const hasTiles = frequencyViewId !== 'roots';
  const isVerdictInTiles = hasTiles && analysis?.readouts.length === 0;
  const hasVerdictLine = isLoop || !hasTiles;
  const verdictPosition = isCompact && frequencyViewId === 'bode' ? 'link' : 'line';
  return (
    <>
      {hasTiles && analysis && (
        <ReadoutTiles
          analysis={analysis}
          isStale={analysisProgress !== null}
          isCompact={isCompact}
          onPress={showDetails}
        />
      )}
      <ReadoutFooter
        viewId={view.id}
        bodeMode={bodeMode}
        verdict={hasVerdictLine && !isVerdictInTiles ? (analysis?.verdict ?? null) : null}
        verdictPosition={hasVerdictLine ? verdictPosition : 'none'}
        onShowDetails={showDetails}
      />
    </>
  );
}
