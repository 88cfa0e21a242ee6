import type { ReactNode } from 'react';

import { ExpressionEditor } from '@/components/editor/ExpressionEditor';
import { useCalculation } from '@/src/context/CalculationContext';

/** The editor, with a highlight on the node that the result line's error refers to. */
export function CalculationEditor({
  onLongPress,
}: {
  readonly onLongPress: () => void;
}): ReactNode {
  const { evaluation, isSubmitted } = useCalculation();
  const isErrorShown =
    evaluation.status === 'error' || (evaluation.status === 'incomplete' && isSubmitted);
  return (
    <ExpressionEditor
      errorPath={isErrorShown ? evaluation.error.path : null}
      onLongPress={onLongPress}
    />
  );
}
