import { memo, type ReactNode } from 'react';

import { ResultView } from '@/components/result/ResultView';
import { useCalculationSelector } from '@/src/context/CalculationContext';
import { useOpenFormulaId } from '@/src/context/useWorkspace';

import { Examples } from './Examples';
import { FormulaStatus } from './FormulaStatus';
import { PlotPreview } from './PlotPreview';

/** The content under the editor: examples, a plot's preview, a result or an open formula's use. */
export const CalculationOutput = memo(function CalculationOutput({
  isCompact,
}: {
  readonly isCompact: boolean;
}): ReactNode {
  const openFormulaId = useOpenFormulaId();
  const isEmpty = useCalculationSelector(({ evaluation }) => evaluation.status === 'empty');
  const plotMode = useCalculationSelector(({ evaluation }) =>
    evaluation.status === 'plot' ? evaluation.mode : null,
  );
  if (openFormulaId !== null) return <FormulaStatus symbolId={openFormulaId} />;
  if (isEmpty) return <Examples isCompact={isCompact} />;
  if (plotMode) return <PlotPreview mode={plotMode} isCompact={isCompact} />;
  return <ResultView isCompact={isCompact} />;
});
