import { countNodes } from '@/tests/support/countNodes';
import { buildHistory, buildHistoryEntry } from '@/tests/support/historyFixtures';

import {
  addHistoryEntry,
  HISTORY_STORAGE,
  removeHistoryEntry,
  restoreHistoryEntry,
  type History,
} from './history';
import { listParameters } from '../expression/listParameters';

const SLIDER = { symbolId: 'a', value: 1, min: 0, max: 10 };

function listIds(history: History) {
  return history.map(({ id }) => id);
}

describe('addHistoryEntry', () => {
  const entry = buildHistoryEntry('sin(a*t)', { sliders: [SLIDER], angleUnit: 'rad' });

  it('puts the new entry first', () => {
    expect(listIds(addHistoryEntry(buildHistory(2), entry))).toEqual([entry.id, '0', '1']);
  });

  it('skips a repeat of the newest calculation', () => {
    const history = [entry];

    expect(addHistoryEntry(history, { ...entry, id: 'repeat' })).toBe(history);
  });

  it('keeps a repeat of an older calculation', () => {
    const history = [buildHistoryEntry('1'), entry];

    expect(addHistoryEntry(history, { ...entry, id: 'repeat' })).toHaveLength(3);
  });

  it.each([
    ['expression', { row: buildHistoryEntry('cos(a*t)').row }],
    ['parameter value', { sliders: [{ ...SLIDER, value: 2 }] }],
    ['angle unit', { angleUnit: 'deg' }],
    ['workspace', { workspaceId: 2 }],
    ['result', { resultText: '0.5' }],
  ])('keeps an entry that differs only in its %s', (_field, changes) => {
    expect(addHistoryEntry([entry], { ...entry, ...changes })).toHaveLength(2);
  });

  it('drops the oldest entry past 500', () => {
    const history = buildHistory(500);

    expect(addHistoryEntry(history, entry)).toEqual([entry, ...history.slice(0, 499)]);
  });
});

describe('restoreHistoryEntry', () => {
  it.each([0, 1, 2])('reverses the removal of the entry at index %i', (index) => {
    const history = buildHistory(3);
    const remainingEntries = removeHistoryEntry(history, history[index].id);

    expect(restoreHistoryEntry(remainingEntries, history[index])).toEqual(history);
  });

  it('keeps the cap of 500', () => {
    const [newestEntry, ...fullHistory] = buildHistory(501);

    expect(restoreHistoryEntry(fullHistory, newestEntry)).toHaveLength(500);
  });
});

describe('HISTORY_STORAGE', () => {
  it('fits 500 entries of 60 nodes and 7 sliders whole', () => {
    const { row } = buildHistoryEntry(
      'K*(1+s*R_2*C_2)/(s^2*R_1*R_2*C_1*C_2+s*(R_1*C_1+R_2*C_2+L/R_3)+1.0000125)*exp(-0.025*s)+sqrt(4.75)/(s+125)',
    );
    const entry = buildHistoryEntry('1', {
      id: '00000000-0000-4000-8000-000000000000',
      row,
      sliders: listParameters(row).map((symbolId) => ({
        symbolId,
        value: 4700,
        min: 0,
        max: 47000,
      })),
      resultText: 'Bode plot',
      plotMode: 'frequency',
    });

    expect(countNodes(row)).toBe(60);
    expect(HISTORY_STORAGE.limitSize(Array(500).fill(entry))).toHaveLength(500);
  });

  describe('with entries too large to fit', () => {
    const { row } = buildHistoryEntry(Array(200).fill('ω').join('×'));
    const history = buildHistory(500).map((entry) => ({ ...entry, row }));
    const storedEntries = HISTORY_STORAGE.limitSize(history);

    it('stores just under 1.5 MB', () => {
      const byteCount = Buffer.byteLength(JSON.stringify({ version: 1, data: storedEntries }));

      expect(byteCount).toBeGreaterThan(1_450_000);
      expect(byteCount).toBeLessThan(1_500_000);
    });

    it('leaves out the oldest entries', () => {
      expect(listIds(storedEntries)).toEqual(listIds(history).slice(0, storedEntries.length));
    });
  });
});
