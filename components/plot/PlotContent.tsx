import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UnderlyingContent } from '@/components/ui/UnderlyingContent';
import { CrosshairProvider } from '@/src/context/CrosshairContext';
import { PlotModelProvider } from '@/src/context/PlotModelContext';
import type { Plot } from '@/src/services/plot/plot';

import { PlotDialogs, type PlotDialog } from './dialogs/PlotDialogs';
import { PlotCaption } from './PlotCaption';
import { PlotCard } from './PlotCard';
import { PlotLayout } from './PlotLayout';
import { PlotToolbar } from './PlotToolbar';
import { PlotReadouts } from './readouts/PlotReadouts';

export function PlotContent({ plot }: { readonly plot: Plot }): ReactNode {
  const [dialog, setDialog] = useState<PlotDialog | null>(null);
  return (
    <PlotModelProvider plot={plot}>
      <CrosshairProvider viewId={plot.view.id}>
        <UnderlyingContent isCovered={dialog !== null} style={styles.content}>
          <PlotLayout
            renderToolbar={(content) => (
              <PlotToolbar plot={plot} onExport={() => setDialog({ kind: 'export' })}>
                {content}
              </PlotToolbar>
            )}
            caption={<PlotCaption plot={plot} />}
            card={<PlotCard plot={plot} onOpenDialog={setDialog} />}
            readouts={plot.frequencyViewId && <PlotReadouts plot={plot} onOpenDialog={setDialog} />}
          />
        </UnderlyingContent>
        <PlotDialogs plot={plot} dialog={dialog} onClose={() => setDialog(null)} />
      </CrosshairProvider>
    </PlotModelProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
