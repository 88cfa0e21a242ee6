import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import groupBy from 'lodash/groupBy';

import type { History } from './history';

/** Groups `history` by calendar day in the device's time zone, preserving its order. */
export function groupByDay(history: History): Record<string, History> {
  return groupBy(history, ({ createdAt }) => new Date(createdAt).toDateString());
}

/** Returns the heading of the local calendar day that contains `timestamp`. */
export function formatDay(timestamp: string, now: Date): string {
  switch (differenceInCalendarDays(now, timestamp)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(timestamp, isSameYear(timestamp, now) ? 'EEEE, d MMMM' : 'd MMMM yyyy');
  }
}
