import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { DecimalValue } from '@/src/services/math/decimal/decimalValue';
import {
  type Memory,
  mergeMemory,
  removeStoredValue,
  setStoredValue,
  type StoredValue,
} from '@/src/services/memory/memory';
import { updateStore } from '@/src/services/storage/updateStore';

import { useStores } from './StoresContext';
import { useShowToast } from './ToastContext';
import { useUndoableDeletion } from './useUndoableDeletion';
import { useWorkspaceActions } from './useWorkspace';

export function useMemory(): Memory {
  return useStore(useStores().memory);
}

/** Returns a function that replaces the value under `name`, and confirms it once it is saved. */
export function useStoreValue(): (name: string, value: DecimalValue) => Promise<void> {
  const store = useStores().memory;
  const { supersedeNumbers } = useWorkspaceActions();
  const showToast = useShowToast();

  return async (name, value) => {
    const storedValue = { name, value, createdAt: new Date().toISOString() };
    updateStore(store, (memory) => setStoredValue(memory, storedValue));
    supersedeNumbers(name);
    const isSaved = await store.saveValue();
    showToast(
      isSaved
        ? `Stored as ${name}`
        : `Could not save ${name}. Check the free space on this device.`,
    );
  };
}

function describeDeletion(storedValues: Memory): string {
  return `Deleted ${storedValues.map(({ name }) => name).join(', ')}`;
}

/** Returns a function that deletes a stored value, and shows a toast that can restore it. */
export function useDeleteStoredValue(): (storedValue: StoredValue) => void {
  const store = useStores().memory;
  const restoreValues = useCallback(
    (storedValues: Memory) => updateStore(store, (memory) => mergeMemory(storedValues, memory)),
    [store],
  );
  const offerUndo = useUndoableDeletion(describeDeletion, restoreValues);
  return (storedValue) => {
    updateStore(store, (memory) => removeStoredValue(memory, storedValue.name));
    offerUndo(storedValue);
  };
}
