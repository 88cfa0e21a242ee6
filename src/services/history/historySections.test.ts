import { buildHistoryEntry } from '@/tests/support/historyFixtures';

import { formatSectionTitle, groupHistory } from './historySections';

const NOW = new Date('2027-03-10T09:00');

describe('groupHistory', () => {
  it('splits the entries at local midnight and keeps them newest first', () => {
    const history = ['2027-03-10T08:00', '2027-03-10T00:00', '2027-03-09T23:59'].map((localTime) =>
      buildHistoryEntry('1', { createdAt: new Date(localTime).toISOString() }),
    );

    expect(Object.values(groupHistory(history))).toEqual([[history[0], history[1]], [history[2]]]);
  });

  it('puts the named entries first, whatever their days', () => {
    const namedEntry = buildHistoryEntry('2', { name: 'Filter', createdAt: NOW.toISOString() });
    const history = [buildHistoryEntry('1'), namedEntry];

    expect(Object.values(groupHistory(history))).toEqual([[namedEntry], [history[0]]]);
  });
});

describe('formatSectionTitle', () => {
  it.each([
    ['2027-03-10T00:00', 'Today'],
    ['2027-03-09T23:59', 'Yesterday'],
    ['2027-03-09T00:00', 'Yesterday'],
    ['2027-03-08T23:59', 'Monday, 8 March'],
    ['2026-12-31T12:00', '31 December 2026'],
  ])('titles the local time %s "%s"', (localTime, expectedTitle) => {
    const entry = buildHistoryEntry('1', { createdAt: new Date(localTime).toISOString() });

    expect(formatSectionTitle(entry, NOW)).toBe(expectedTitle);
  });
});
