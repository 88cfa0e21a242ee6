import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useCalculation } from '@/src/context/CalculationContext';
import { PRESSED_OPACITY } from '@/src/services/theme/tokens';

import { ResultError, ResultHint, ResultProgress } from './ResultMessage';
import { ResultValue, type ResultValueProps } from './ResultValue';
import { type ResultCommands, useResultGesture } from './useResultGesture';

/** In points: the room on a 360 pt screen, which is assumed until the first layout. */
const DEFAULT_WIDTH = 304;

interface ResultViewProps {
  /** Omits the second line of a real result. */
  readonly isCompact: boolean;
}

function ResultContent(props: Omit<ResultValueProps, 'value' | 'isFinal'>): ReactNode {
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

/**
 * The result of the active expression. Its height is fixed, so that typing moves nothing. A key
 * press renders only the content, so that the gestures are not configured again.
 */
export const ResultView = memo(function ResultView({ isCompact }: ResultViewProps): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const commandsRef = useRef<ResultCommands>(null);
  const { gesture, isPressed } = useResultGesture(commandsRef);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={onLayout}
        style={[
          styles.area,
          isCompact ? styles.compact : styles.regular,
          isPressed && styles.pressed,
        ]}
      >
        <ResultContent
          ref={commandsRef}
          isCompact={isCompact}
          width={size?.width ?? DEFAULT_WIDTH}
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  // Numbers run left to right in every locale.
  area: { direction: 'ltr' },
  pressed: { opacity: PRESSED_OPACITY },
  regular: { height: 80 },
  compact: { height: 48 },
});
