import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useCalculation } from '@/src/context/CalculationContext';
import type { Evaluation } from '@/src/services/expression/evaluation';

import { ExportOptions } from './ExportOptions';

interface ExportSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Returns null when `evaluation` can be exported. */
function findEmptyStateMessage(evaluation: Evaluation): string | null {
  switch (evaluation.status) {
    case 'empty':
      return 'Type an expression, then export its result or its plot.';
    case 'incomplete':
      return 'Finish the expression first.';
    case 'error':
      return evaluation.error.message;
    case 'overBudget':
      return 'Press = to calculate the result first.';
    case 'value':
    case 'plot':
      return null;
  }
}

/** Mounted only while the sheet is open, so that typing builds no export. */
function ExportContent({ onClose }: Pick<ExportSheetProps, 'onClose'>): ReactNode {
  const message = findEmptyStateMessage(useCalculation().evaluation);
  if (message === null) return <ExportOptions onCopy={onClose} />;
  return <EmptyState icon="export-variant" title="Nothing to export yet" message={message} />;
}

export function ExportSheet({ isOpen, onClose }: ExportSheetProps): ReactNode {
  return (
    <Sheet title="Export" isOpen={isOpen} onClose={onClose}>
      <ExportContent onClose={onClose} />
    </Sheet>
  );
}
