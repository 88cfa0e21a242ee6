import type { ReactNode } from 'react';

import { GroupedList } from '@/components/lists/GroupedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHistory, useHistoryActions } from '@/src/context/useHistory';
import { formatDay, groupByDay } from '@/src/services/history/groupByDay';

import { HistoryRow } from './HistoryRow';
import { useLoadEntry } from './useLoadEntry';

export function HistoryList(): ReactNode {
  const history = useHistory();
  const { deleteEntry } = useHistoryActions();
  const loadEntry = useLoadEntry();

  if (history.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No calculations yet"
        message="Press = or open a plot, and the calculation is kept here."
      />
    );
  }
  return (
    <GroupedList
      sections={groupByDay(history)}
      formatTitle={({ createdAt }) => formatDay(createdAt, new Date())}
      getKey={(entry) => entry.id}
      renderRow={(entry) => <HistoryRow entry={entry} onLoad={loadEntry} onDelete={deleteEntry} />}
      footnote="Tap a calculation to load it. Swipe left to delete it."
    />
  );
}
