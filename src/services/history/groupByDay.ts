import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import groupBy from 'lodash/groupBy';

import type { History, HistoryEntry } from './history';

interface HistoryDay {
  readonly title: string;
  readonly entries: readonly HistoryEntry[];
}

function formatDay(timestamp: string, now: Date): string {
  switch (differenceInCalendarDays(now, timestamp)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(timestamp, isSameYear(timestamp, now) ? 'EEEE, d MMMM' : 'd MMMM yyyy');
  }
}

/** Groups `history` by calendar day in the device's time zone, preserving its order. */
export function groupByDay(history: History, now: Date): HistoryDay[] {
  const entriesByDay = groupBy(history, ({ createdAt }) => new Date(createdAt).toDateString());
  return Object.values(entriesByDay).map((entries) => ({
    title: formatDay(entries[0].createdAt, now),
    entries,
  }));
}
