import { buildHistory, buildHistoryEntry } from '@/tests/support/historyFixtures';

import {
  addHistoryEntry,
  mergeHistory,
  nameHistoryEntry,
  removeHistoryEntry,
  updateHistoryEntry,
  type History,
} from './history';
import { createSlider, type Slider } from '../variables/sliders/slider';
import { createSliderVariable } from '../variables/variable';

const LONG_ROW = buildHistoryEntry(Array(200).fill('ω').join('×')).row;

function buildVariables(overrides: Partial<Slider> = {}) {
  return [createSliderVariable({ ...createSlider('a'), ...overrides })];
}

function listIds(history: History) {
  return history.map(({ id }) => id);
}

describe('addHistoryEntry', () => {
  const entry = buildHistoryEntry('sin(a*t)', { variables: buildVariables(), angleUnit: 'rad' });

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
    ['parameter value', { variables: buildVariables({ value: 2 }) }],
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

  it('keeps a named entry that is older than 500 others', () => {
    const namedEntry = buildHistoryEntry('a', { name: 'Filter' });

    expect(addHistoryEntry([...buildHistory(500), namedEntry], entry)).toContain(namedEntry);
  });

  it('takes the new range of a repeat', () => {
    const variables = buildVariables({ max: 50 });

    expect(addHistoryEntry([entry], { ...entry, id: 'repeat', variables })).toEqual([
      { ...entry, variables },
    ]);
  });

  it('leaves a named entry as it is for a repeat', () => {
    const history = [{ ...entry, name: 'Filter' }];

    expect(addHistoryEntry(history, { ...entry, variables: buildVariables({ max: 50 }) })).toBe(
      history,
    );
  });
});

describe('updateHistoryEntry', () => {
  const entry = buildHistoryEntry('a/s', { variables: buildVariables() });
  const openedEntry = { ...entry, id: 'opened' };
  const tunedEntry = { ...entry, id: 'tuned', variables: buildVariables({ value: 7 }) };

  it('updates only the newest entry for the opened calculation', () => {
    const olderEntry = { ...entry, id: 'older' };

    expect(updateHistoryEntry([entry, olderEntry], openedEntry, tunedEntry)).toEqual([
      { ...entry, variables: tunedEntry.variables },
      olderEntry,
    ]);
  });

  it('adds an entry beside a named one', () => {
    const namedEntry = { ...entry, name: 'Plant' };

    expect(updateHistoryEntry([namedEntry], openedEntry, tunedEntry)).toEqual([
      tunedEntry,
      namedEntry,
    ]);
  });

  it('adds an entry beside one with other values', () => {
    const otherEntry = { ...entry, variables: buildVariables({ value: 3 }) };

    expect(updateHistoryEntry([otherEntry], openedEntry, tunedEntry)).toEqual([
      tunedEntry,
      otherEntry,
    ]);
  });
});

describe('nameHistoryEntry', () => {
  const entry = buildHistoryEntry('a');
  const namedEntries = buildHistory(70).map((item) => ({ ...item, row: LONG_ROW, name: 'Long' }));

  it('trims the name', () => {
    expect(nameHistoryEntry([entry], entry, ' Filter ')).toEqual([{ ...entry, name: 'Filter' }]);
  });

  it('removes the name for a blank one', () => {
    const namedEntry = { ...entry, name: 'Filter' };

    expect(nameHistoryEntry([namedEntry], namedEntry, ' ')).toEqual([entry]);
  });

  it('returns null when the named entries take half of the space', () => {
    expect(nameHistoryEntry([entry, ...namedEntries], entry, 'Filter')).toBeNull();
  });

  it('renames an entry although there is no room for another', () => {
    expect(nameHistoryEntry(namedEntries, namedEntries[0], 'Filter')[0].name).toBe('Filter');
  });
});

describe('mergeHistory', () => {
  it.each([0, 1, 2])('reverses the removal of the entry at index %i', (index) => {
    const history = buildHistory(3);
    const remainingEntries = removeHistoryEntry(history, history[index].id);

    expect(mergeHistory([history[index]], remainingEntries)).toEqual(history);
  });

  it('keeps the cap of 500', () => {
    const [newestEntry, ...fullHistory] = buildHistory(501);

    expect(mergeHistory([newestEntry], fullHistory)).toHaveLength(500);
  });
});
