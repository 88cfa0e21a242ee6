import { buildHistoryEntry } from '@/tests/support/historyFixtures';

import { formatDay, groupByDay } from './groupByDay';

const NOW = new Date('2027-03-10T09:00');

describe('groupByDay', () => {
  it('splits the entries at local midnight and keeps them newest first', () => {
    const history = ['2027-03-10T08:00', '2027-03-10T00:00', '2027-03-09T23:59'].map((localTime) =>
      buildHistoryEntry('1', { createdAt: new Date(localTime).toISOString() }),
    );

    expect(Object.values(groupByDay(history))).toEqual([[history[0], history[1]], [history[2]]]);
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-03-10T00:00', 'Today'],
    ['2027-03-09T23:59', 'Yesterday'],
    ['2027-03-09T00:00', 'Yesterday'],
    ['2027-03-08T23:59', 'Monday, 8 March'],
    ['2026-12-31T12:00', '31 December 2026'],
  ])('titles the local time %s "%s"', (localTime, expectedTitle) => {
    expect(formatDay(new Date(localTime).toISOString(), NOW)).toBe(expectedTitle);
  });
});
