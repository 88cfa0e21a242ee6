import { useCallback, useRef } from 'react';

import { returnToCalculator } from '@/components/ui/ScreenHeader';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import type { Row } from '@/src/services/editor/nodes';

/** Returns a function that inserts `row` and closes the screen. It inserts at most once. */
export function useInsertAndReturn(): (row: Row) => void {
  const { insertNodes } = useWorkspaceActions();
  // The second tap of a double tap can arrive before the screen has started to close.
  const hasInsertedRef = useRef(false);
  return useCallback(
    (row) => {
      hasInsertedRef.current ||= insertNodes(row);
      if (hasInsertedRef.current) returnToCalculator();
    },
    [insertNodes],
  );
}
