import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import {
  type History,
  type HistoryEntry,
  isNamedEntry,
  mergeHistory,
  nameHistoryEntry,
  removeHistoryEntry,
} from '@/src/services/history/history';
import { updateStore } from '@/src/services/storage/updateStore';
import { trackTunedPlots } from '@/src/services/stores/trackTunedPlots';

import { useStores } from './StoresContext';
import { useUndoableDeletion } from './useUndoableDeletion';

interface HistoryActions {
  /** A blank `name` unpins `entry`. Returns false if there is no room for another named entry. */
  readonly nameEntry: (entry: HistoryEntry, name: string) => boolean;
  /** Keeps the named entries. */
  readonly clearHistory: () => void;
}

export function useHistory(): History {
  return useStore(useStores().history);
}

export function useHistoryActions(): HistoryActions {
  const stores = useStores();

  return useMemo(() => {
    function nameEntry(entry: HistoryEntry, name: string): boolean {
      const nextHistory = nameHistoryEntry(stores.history.getState(), entry, name);
      if (nextHistory) updateStore(stores.history, () => nextHistory);
      return nextHistory !== null;
    }

    function clearHistory(): void {
      updateStore(stores.history, (history) => history.filter(isNamedEntry));
    }

    return { nameEntry, clearHistory };
  }, [stores]);
}

function describeDeletion({ length }: History): string {
  return length === 1 ? 'Calculation deleted' : `${length} calculations deleted`;
}

/** Returns a function that deletes an entry, and shows a toast that can restore it. */
export function useDeleteHistoryEntry(): (entry: HistoryEntry) => void {
  const store = useStores().history;
  const restoreEntries = useCallback(
    (entries: History) => updateStore(store, (history) => mergeHistory(entries, history)),
    [store],
  );
  const offerUndo = useUndoableDeletion(describeDeletion, restoreEntries);
  return useCallback(
    (entry) => {
      updateStore(store, (history) => removeHistoryEntry(history, entry.id));
      offerUndo(entry);
    },
    [store, offerUndo],
  );
}

/** For the plot screen: writes the tuned values to History when the user leaves it, or the app. */
export function useUpdateHistoryOnLeave(): void {
  const stores = useStores();
  useFocusEffect(
    useCallback(() => {
      const updateHistory = trackTunedPlots(stores);
      const subscription = AppState.addEventListener('change', updateHistory);
      return () => {
        subscription.remove();
        updateHistory();
      };
    }, [stores]),
  );
}
