import type { ReactNode } from 'react';

import { GroupedList } from '@/components/lists/GroupedList';
import { StoredList } from '@/components/lists/StoredList';
import { useInsertAndReturn } from '@/components/lists/useInsertAndReturn';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/src/context/StoresContext';
import { useDeleteStoredValue, useMemory } from '@/src/context/useMemory';

import { StoredValueRow } from './StoredValueRow';

export function StoredValueList(): ReactNode {
  const store = useStores().memory;
  const memory = useMemory();
  const insertAndReturn = useInsertAndReturn();
  const deleteValue = useDeleteStoredValue();

  return (
    <StoredList
      store={store}
      name="your stored values"
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title="No stored values"
          message="Store a result under a letter to use it in any workspace."
        />
      }
    >
      <GroupedList
        sections={{ Values: memory }}
        getKey={(storedValue) => storedValue.name}
        renderRow={(storedValue) => (
          <StoredValueRow
            storedValue={storedValue}
            onInsert={insertAndReturn}
            onDelete={deleteValue}
          />
        )}
        footnote="Tap a value to insert it, or type its letter. Swipe left to delete it."
      />
    </StoredList>
  );
}
