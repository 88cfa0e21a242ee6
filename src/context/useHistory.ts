import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createHistoryEntry } from '@/src/services/history/createHistoryEntry';
import {
  addHistoryEntry,
  removeHistoryEntry,
  restoreHistoryEntry,
  type Calculation,
  type History,
  type HistoryEntry,
} from '@/src/services/history/history';
import { updateStore } from '@/src/services/storage/updateStore';

import { useStores } from './StoresContext';
import { useShowToast } from './ToastContext';

interface HistoryActions {
  readonly addEntry: (calculation: Calculation) => void;
  /** Also shows a toast whose action restores `entry`. */
  readonly deleteEntry: (entry: HistoryEntry) => void;
  readonly clearHistory: () => void;
}

export function useHistory(): History {
  return useStore(useStores().history);
}

export function useHistoryActions(): HistoryActions {
  const stores = useStores();
  const showToast = useShowToast();

  return useMemo(() => {
    function addEntry(calculation: Calculation): void {
      const entry = createHistoryEntry(calculation, stores.settings.getState().angleUnit);
      updateStore(stores.history, (history) => addHistoryEntry(history, entry));
    }

    function restoreEntry(entry: HistoryEntry): void {
      updateStore(stores.history, (history) => restoreHistoryEntry(history, entry));
    }

    function deleteEntry(entry: HistoryEntry): void {
      updateStore(stores.history, (history) => removeHistoryEntry(history, entry.id));
      showToast('Calculation deleted', { label: 'Undo', onPress: () => restoreEntry(entry) });
    }

    function clearHistory(): void {
      updateStore(stores.history, () => []);
    }

    return { addEntry, deleteEntry, clearHistory };
  }, [stores, showToast]);
}
