import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';

import type { History } from './history';

/** Groups `history` by calendar day in the device's time zone, preserving its order. */
export function groupByDay(history: History): Record<string, History> {
  return groupBy(history, ({ createdAt }) => new Date(createdAt).toDateString());
}

/** Returns the heading of the local calendar day that contains `timestamp`. */
export function formatDay(timestamp: string, now: Date): string {
  const day = dayjs(timestamp);
  if (day.isSame(now, 'day')) return 'Today';
  if (day.add(1, 'day').isSame(now, 'day')) return 'Yesterday';
  return day.format(day.isSame(now, 'year') ? 'dddd, D MMMM' : 'D MMMM YYYY');
}
