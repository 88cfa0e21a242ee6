import { useMemo, type ReactNode } from 'react';

import { findFailureMessage, NOTHING_TO_PLOT_TEXT } from '@/src/services/plot/emptyPlot';
import type { PlotSource } from '@/src/services/plot/plotSource';
import type { Trace } from '@/src/services/plot/plotView';

import { PlotNotice } from './PlotNotice';

interface EmptyPlotNoticeProps {
  readonly source: PlotSource;
  readonly trace: Trace;
}

export function EmptyPlotNotice({ source, trace }: EmptyPlotNoticeProps): ReactNode {
  const detail = useMemo(() => findFailureMessage(source, trace), [source, trace]);
  return <PlotNotice text={NOTHING_TO_PLOT_TEXT} detail={detail} />;
}
