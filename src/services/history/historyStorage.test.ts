import { countNodes } from '@/tests/support/countNodes';
import { createWorkspace } from '@/tests/support/createWorkspace';
import { buildHistory, buildHistoryEntry } from '@/tests/support/historyFixtures';

import type { History } from './history';
import { HISTORY_STORAGE } from './historyStorage';
import { createExactValue } from '../math/decimal/decimalValue';
import { decodeValue, encodeValue, takeWithinBytes } from '../storage/storageDefinition';
import { listUsedVariables } from '../variables/usedVariables';
import { assignNumber } from '../variables/variable';

const LONG_ROW = buildHistoryEntry(Array(200).fill('ω').join('×')).row;

function listIds(history: History) {
  return history.map(({ id }) => id);
}

it('reads back each kind of variable', () => {
  const sliders = {
    a: { value: 2 },
    b: { min: 0.1, scale: 'logarithmic', isRangeTyped: true },
  } as const;
  const { variables } = createWorkspace('a*b*G', sliders, { G: '1/s' });
  const estimate = { ...variables[0], symbolId: 'Z', value: { re: '3', im: '4', error: '1e-9' } };
  const history = [buildHistoryEntry('a*b*G*Z', { variables: [...variables, estimate] })];

  expect(decodeValue(HISTORY_STORAGE, encodeValue(HISTORY_STORAGE, history))).toEqual({
    status: 'loaded',
    value: history,
  });
});

it.each([
  ['8.660254038 + 5j', '10 ∠ 30°'],
  ['41.573 − 21.493j', '46.8 ∠ −27.34°'],
  ['−3 + 4j', '5 ∠ 126.9°'],
  ['1.5e−7 + j', '1 ∠ 90°'],
  ['−2.5e12j', '2.5e12 ∠ −90°'],
  ['−j', '1 ∠ −90°'],
  ['14', undefined],
  ['Bode plot', undefined],
])('gives the version 1 result %s the polar form %s', (resultText, expected) => {
  const data = [{ ...buildHistoryEntry('1', { resultText }), sliders: [] }];
  const [entry] = decodeValue(HISTORY_STORAGE, JSON.stringify({ version: 1, data })).value;
  expect(entry.polarText).toBe(expected);
});

it('fits a version 1 history of 1.5 MB whole', () => {
  const symbolIds = [...'ABCDFGHKLMNPQRTUVWXYZabcdghkmnpq'];
  const sliders = symbolIds.map((symbolId) => ({ symbolId, value: 1, min: 0, max: 10 }));
  const entry = { ...buildHistoryEntry(symbolIds.join('+')), variables: undefined, sliders };
  const data = takeWithinBytes(Array(500).fill(entry), 1_499_000);
  const history = decodeValue(HISTORY_STORAGE, JSON.stringify({ version: 1, data })).value;

  expect(data.length).toBeLessThan(500);
  expect(HISTORY_STORAGE.encodeData(history)).toHaveLength(data.length);
});

it('fits 500 entries of 60 nodes and 7 sliders whole', () => {
  const { row } = buildHistoryEntry(
    'K*(1+s*R_2*C_2)/(s^2*R_1*R_2*C_1*C_2+s*(R_1*C_1+R_2*C_2+L/R_3)+1.0000125)*exp(-0.025*s)+sqrt(4.75)/(s+125)',
  );
  const entry = buildHistoryEntry('1', {
    id: '00000000-0000-4000-8000-000000000000',
    row,
    variables: listUsedVariables(row, []).map((variable) =>
      assignNumber(variable, createExactValue(4700)),
    ),
    resultText: 'Bode plot',
    plotMode: 'frequency',
  });

  expect(countNodes(row)).toBe(60);
  expect(HISTORY_STORAGE.encodeData(Array(500).fill(entry))).toHaveLength(500);
});

describe('with entries too large to fit', () => {
  const history = buildHistory(500).map((entry) => ({ ...entry, row: LONG_ROW }));
  const storedEntries = HISTORY_STORAGE.encodeData(history);

  it('stores just under 1.9 MB', () => {
    const byteCount = Buffer.byteLength(JSON.stringify({ version: 2, data: storedEntries }));

    expect(byteCount).toBeGreaterThan(1_850_000);
    expect(byteCount).toBeLessThan(1_900_000);
  });

  it('leaves out the oldest entries', () => {
    expect(listIds(storedEntries)).toEqual(listIds(history).slice(0, storedEntries.length));
  });

  it('keeps the oldest entry if it is named', () => {
    const namedEntry = { ...history[499], name: 'Filter' };

    expect(HISTORY_STORAGE.encodeData(history.with(499, namedEntry))).toContainEqual(namedEntry);
  });
});
