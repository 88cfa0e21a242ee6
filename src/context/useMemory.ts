import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { DecimalValue } from '@/src/services/math/decimal/decimalValue';
import {
  removeStoredValue,
  setStoredValue,
  type Memory,
  type StoredValue,
} from '@/src/services/memory/memory';
import { updateStore } from '@/src/services/storage/updateStore';

import { useStores } from './StoresContext';
import { useShowToast } from './ToastContext';

interface MemoryActions {
  /** Replaces any value stored under `name`. */
  readonly storeValue: (name: string, value: DecimalValue) => void;
  /** Also shows a toast whose action restores `storedValue`. */
  readonly deleteValue: (storedValue: StoredValue) => void;
}

export function useMemory(): Memory {
  return useStore(useStores().memory);
}

export function useMemoryActions(): MemoryActions {
  const store = useStores().memory;
  const showToast = useShowToast();

  return useMemo(() => {
    function setValue(storedValue: StoredValue): void {
      updateStore(store, (memory) => setStoredValue(memory, storedValue));
    }

    function storeValue(name: string, value: DecimalValue): void {
      setValue({ name, value, createdAt: new Date().toISOString() });
      showToast(`Stored as ${name}`);
    }

    function deleteValue(storedValue: StoredValue): void {
      updateStore(store, (memory) => removeStoredValue(memory, storedValue.name));
      showToast(`Deleted ${storedValue.name}`, {
        label: 'Undo',
        onPress: () => setValue(storedValue),
      });
    }

    return { storeValue, deleteValue };
  }, [store, showToast]);
}
