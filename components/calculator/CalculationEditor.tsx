import { memo, type ReactNode } from 'react';

import { ExpressionEditor } from '@/components/editor/ExpressionEditor';
import { useCalculationSelector } from '@/src/context/CalculationContext';
import { useFormulaError } from '@/src/context/useVariables';
import { useOpenFormulaId } from '@/src/context/useWorkspace';

/** The editor, with a highlight on the node that the error under it refers to. */
export const CalculationEditor = memo(function CalculationEditor({
  onLongPress,
}: {
  readonly onLongPress: () => void;
}): ReactNode {
  const expressionError = useCalculationSelector(({ evaluation, isSubmitted }) =>
    evaluation.status === 'error' || (evaluation.status === 'incomplete' && isSubmitted)
      ? evaluation.error
      : null,
  );
  const formulaError = useFormulaError();
  const error = useOpenFormulaId() === null ? expressionError : formulaError;
  return <ExpressionEditor errorPath={error?.path ?? null} onLongPress={onLongPress} />;
});
