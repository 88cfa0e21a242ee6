import { buildHistoryEntry } from '@/tests/support/historyFixtures';

import { groupByDay } from './groupByDay';

const NOW = new Date('2027-03-10T09:00');

function buildEntryAt(localTime: string) {
  return buildHistoryEntry('1', { id: localTime, createdAt: new Date(localTime).toISOString() });
}

describe('groupByDay', () => {
  it.each([
    ['2027-03-10T00:00', 'Today'],
    ['2027-03-09T23:59', 'Yesterday'],
    ['2027-03-09T00:00', 'Yesterday'],
    ['2027-03-08T23:59', 'Monday, 8 March'],
    ['2026-12-31T12:00', '31 December 2026'],
  ])('titles the local time %s "%s"', (localTime, expectedTitle) => {
    expect(groupByDay([buildEntryAt(localTime)], NOW)[0].title).toBe(expectedTitle);
  });

  it('keeps the days and their entries newest first', () => {
    const history = ['2027-03-10T08:00', '2027-03-10T07:00', '2027-03-09T22:00'].map(buildEntryAt);

    expect(groupByDay(history, NOW)).toEqual([
      { title: 'Today', entries: [history[0], history[1]] },
      { title: 'Yesterday', entries: [history[2]] },
    ]);
  });
});
