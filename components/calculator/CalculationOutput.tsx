import type { ReactNode } from 'react';

import { ResultView } from '@/components/result/ResultView';
import { useCalculation } from '@/src/context/CalculationContext';

import { Examples } from './Examples';
import { PlotPreview } from './PlotPreview';

/** The content under the editor: examples, a plot's preview or a result. */
export function CalculationOutput({ isCompact }: { readonly isCompact: boolean }): ReactNode {
  const { evaluation } = useCalculation();
  if (evaluation.status === 'empty') return <Examples isCompact={isCompact} />;
  if (evaluation.status === 'plot') return <PlotPreview mode={evaluation.mode} />;
  return <ResultView isCompact={isCompact} />;
}
