import { useState, type ReactNode } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { PlotModelProvider } from '@/src/context/plotModel';
import type { Plot } from '@/src/services/plot/plot';

import { CrossoverSheet } from './CrossoverSheet';
import { PlotCaption } from './PlotCaption';
import { PlotCard } from './PlotCard';
import { PlotLayout } from './PlotLayout';
import { PlotReadouts } from './PlotReadouts';
import { PlotToolbar } from './PlotToolbar';

/** With this many rows in a phone's drawer, the readouts shrink to leave the plot its height. */
const MIN_COMPACT_SLIDER_COUNT = 3;

export function PlotContent({ plot }: { readonly plot: Plot }): ReactNode {
  const { isShort, isTablet } = useScreenLayout();
  const { mode, sliders } = plot.activeSource;
  const isCompact = isShort || (!isTablet && sliders.length >= MIN_COMPACT_SLIDER_COUNT);
  const [openSheet, setOpenSheet] = useState<'crossovers' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <PlotModelProvider plot={plot}>
      <PlotLayout
        renderToolbar={(content) => (
          <PlotToolbar plot={plot} onExport={() => setOpenSheet('export')}>
            {content}
          </PlotToolbar>
        )}
        caption={<PlotCaption plot={plot} />}
        card={<PlotCard plot={plot} />}
        readouts={
          mode === 'time' ? null : (
            <PlotReadouts isCompact={isCompact} onTilePress={() => setOpenSheet('crossovers')} />
          )
        }
      />
      <CrossoverSheet isOpen={openSheet === 'crossovers'} onClose={closeSheet} />
      <ExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
    </PlotModelProvider>
  );
}
