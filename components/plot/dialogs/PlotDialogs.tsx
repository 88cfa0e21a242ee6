import type { ReactNode } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import type { Plot } from '@/src/services/plot/plot';

import { AxisRangePad, type AxisRangeTarget } from './AxisRangePad';
import { CrosshairPad, type CrosshairTarget } from './CrosshairPad';
import { TitleMenu } from './TitleMenu';
import { AnalysisSheet, type AnalysisSection } from '../analysisSheet/AnalysisSheet';

export type PlotDialog =
  | { readonly kind: 'export' }
  | { readonly kind: 'menu' }
  | { readonly kind: 'details'; readonly firstSection: AnalysisSection }
  | ({ readonly kind: 'range' } & AxisRangeTarget)
  | ({ readonly kind: 'crosshair' } & CrosshairTarget);

export type OpenDialog = (dialog: PlotDialog) => void;

interface PlotDialogsProps {
  readonly plot: Plot;
  readonly dialog: PlotDialog | null;
  readonly onClose: () => void;
}

/** The sheets and pads of the plot screen. They lie outside its layout, which a rotation replaces. */
export function PlotDialogs({ plot, dialog, onClose }: PlotDialogsProps): ReactNode {
  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'export':
      return <ExportSheet isOpen onClose={onClose} />;
    case 'menu':
      return <TitleMenu view={plot.view} onClose={onClose} />;
    case 'details':
      return <AnalysisSheet plot={plot} firstSection={dialog.firstSection} onClose={onClose} />;
    case 'range':
      return <AxisRangePad plot={plot} target={dialog} onClose={onClose} />;
    case 'crosshair':
      return <CrosshairPad plot={plot} target={dialog} onClose={onClose} />;
  }
}
