import { useCallback, useEffect, useRef } from 'react';

import { useShowToast, useToast } from './ToastContext';

const UNDO_LABEL = 'Undo';

/**
 * Returns a function that shows an Undo toast for a deleted item. Items deleted while that toast is
 * up join it, so that one Undo restores them all.
 */
export function useUndoableDeletion<Item>(
  describeItems: (items: readonly Item[]) => string,
  restoreItems: (items: readonly Item[]) => void,
): (item: Item) => void {
  const showToast = useShowToast();
  const isUndoShown = useToast()?.action?.label === UNDO_LABEL;
  const itemsRef = useRef<readonly Item[]>([]);

  useEffect(() => {
    if (!isUndoShown) itemsRef.current = [];
  }, [isUndoShown]);

  return useCallback(
    (item) => {
      const items = [...itemsRef.current, item];
      itemsRef.current = items;
      showToast(describeItems(items), { label: UNDO_LABEL, onPress: () => restoreItems(items) });
    },
    [showToast, describeItems, restoreItems],
  );
}
