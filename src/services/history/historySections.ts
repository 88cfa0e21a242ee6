import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import { type History, type HistoryEntry, isNamedEntry } from './history';

/** Groups the named entries first, then the others by calendar day in the device's time zone. */
export function groupHistory(history: History): Record<string, History> {
  return groupBy(partition(history, isNamedEntry).flat(), (entry) =>
    isNamedEntry(entry) ? 'named' : new Date(entry.createdAt).toDateString(),
  );
}

/** Returns the heading of the section that holds `entry`. */
export function formatSectionTitle(entry: HistoryEntry, now: Date): string {
  if (isNamedEntry(entry)) return 'Pinned';
  const day = dayjs(entry.createdAt);
  if (day.isSame(now, 'day')) return 'Today';
  if (day.add(1, 'day').isSame(now, 'day')) return 'Yesterday';
  return day.format(day.isSame(now, 'year') ? 'dddd, D MMMM' : 'D MMMM YYYY');
}
