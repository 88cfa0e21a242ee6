import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExportSheet } from '@/components/export/ExportSheet';
import { UnderlyingContent } from '@/components/ui/UnderlyingContent';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { PlotModelProvider } from '@/src/context/PlotModelContext';
import type { Plot } from '@/src/services/plot/plot';

import { AnalysisSheet, type AnalysisSection } from './analysisSheet/AnalysisSheet';
import { MarginReadouts } from './MarginReadouts';
import { PlotCaption } from './PlotCaption';
import { PlotCard } from './PlotCard';
import { PlotLayout } from './PlotLayout';
import { PlotToolbar } from './PlotToolbar';
import { StepReadouts } from './StepReadouts';

/** With this many rows in a phone's drawer, the readouts shrink to leave the plot its height. */
const MIN_COMPACT_SLIDER_COUNT = 3;

function useHasCompactReadouts(sliderCount: number): boolean {
  const { isLandscape, isShort, isTablet } = useScreenLayout();
  if (isLandscape && sliderCount === 0) return false;
  return isShort || (!isTablet && sliderCount >= MIN_COMPACT_SLIDER_COUNT);
}

export function PlotContent({ plot }: { readonly plot: Plot }): ReactNode {
  const isCompact = useHasCompactReadouts(plot.activeSource.sliders.length);
  const [openSheet, setOpenSheet] = useState<AnalysisSection | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const readoutProps = { isCompact, onShowPolesAndZeros: () => setOpenSheet('polesAndZeros') };
  const readouts =
    plot.frequencyViewId === 'step' ? (
      <StepReadouts {...readoutProps} />
    ) : (
      <MarginReadouts {...readoutProps} onShowCrossovers={() => setOpenSheet('crossovers')} />
    );
  return (
    <PlotModelProvider plot={plot}>
      <UnderlyingContent isCovered={openSheet !== null} style={styles.content}>
        <PlotLayout
          renderToolbar={(content) => (
            <PlotToolbar plot={plot} onExport={() => setOpenSheet('export')}>
              {content}
            </PlotToolbar>
          )}
          caption={<PlotCaption plot={plot} />}
          card={<PlotCard plot={plot} />}
          readouts={plot.frequencyViewId && readouts}
        />
      </UnderlyingContent>
      <AnalysisSheet
        plot={plot}
        firstSection={openSheet === 'export' ? null : openSheet}
        onClose={closeSheet}
      />
      <ExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
    </PlotModelProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
