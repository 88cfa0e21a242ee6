import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useCalculation } from '@/src/context/CalculationContext';

import { ResultError, ResultHint, ResultProgress } from './ResultMessage';
import { ResultValue } from './ResultValue';

/** In points: the room on a 360 pt screen, which is assumed until the first layout. */
const DEFAULT_WIDTH = 304;

interface ResultViewProps {
  /** Omits the second line of a real result. */
  readonly isCompact: boolean;
}

function ResultContent(props: ResultViewProps & { readonly width: number }): ReactNode {
  const { evaluation, isSubmitted, progress } = useCalculation();
  switch (evaluation.status) {
    case 'value':
      return <ResultValue {...props} value={evaluation.value} isFinal={isSubmitted} />;
    case 'error':
      return <ResultError message={evaluation.error.message} />;
    case 'incomplete':
      return isSubmitted && <ResultError message={evaluation.error.message} />;
    case 'overBudget':
      return progress === null ? (
        <ResultHint />
      ) : (
        <ResultProgress progress={progress} isSubmitted={isSubmitted} />
      );
    case 'empty':
    case 'plot':
      return null;
  }
}

/** The result of the active expression. Its height is fixed, so that typing moves nothing. */
export function ResultView({ isCompact }: ResultViewProps): ReactNode {
  const { size, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={isCompact ? styles.compact : styles.regular}>
      <ResultContent isCompact={isCompact} width={size?.width ?? DEFAULT_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { height: 80 },
  compact: { height: 48 },
});
