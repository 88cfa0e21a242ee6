import type { ReactNode } from 'react';

import { GroupedList } from '@/components/lists/GroupedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMemory } from '@/src/context/useMemory';

import { StoredValueRow } from './StoredValueRow';

export function StoredValueList(): ReactNode {
  const memory = useMemory();

  if (memory.length === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title="No stored values"
        message="Store a result under a letter to use it in any workspace."
      />
    );
  }
  return (
    <GroupedList
      sections={{ 'Stored values': memory }}
      getKey={(storedValue) => storedValue.name}
      renderRow={(storedValue) => <StoredValueRow storedValue={storedValue} />}
      footnote="Tap a value to insert it. Swipe left to delete it."
    />
  );
}
