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

export function PlotContent({ plot }: { readonly plot: Plot }): ReactNode {
  const { isShort } = useScreenLayout();
  const [openSheet, setOpenSheet] = useState<'crossovers' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <PlotModelProvider plot={plot}>
      <PlotLayout
        toolbar={<PlotToolbar plot={plot} onExport={() => setOpenSheet('export')} />}
        caption={<PlotCaption plot={plot} />}
        card={<PlotCard plot={plot} />}
        readouts={
          plot.activeSource.mode === 'time' ? null : (
            <PlotReadouts isCompact={isShort} onTilePress={() => setOpenSheet('crossovers')} />
          )
        }
      />
      <CrossoverSheet isOpen={openSheet === 'crossovers'} onClose={closeSheet} />
      <ExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
    </PlotModelProvider>
  );
}
