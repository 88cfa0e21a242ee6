import { createWorkspace } from '@/tests/support/createWorkspace';
import { parseText } from '@/tests/support/parseText';

import { createHistoryEntry, createPlotEntry } from './createHistoryEntry';
import type { Calculation } from './history';
import { createExactValue } from '../math/decimal/decimalValue';
import { createFormula } from '../variables/variable';

const SETTINGS = { angleUnit: 'deg', sigDigits: 4 } as const;

function createEntry(text: string, overrides: Partial<Calculation> = {}) {
  const row = parseText(text);
  return createHistoryEntry(
    { workspaceId: 1, row, variables: [], resultText: '0.5', plotMode: null, ...overrides },
    SETTINGS,
  );
}

describe('createHistoryEntry', () => {
  it('records the angle unit of a result that depends on it', () => {
    expect(createEntry('sin(30)').angleUnit).toBe('deg');
  });

  it('records the angle unit on which a formula depends', () => {
    const variables = [createFormula('A', parseText('sin(30)'))];
    expect(createEntry('A', { variables }).angleUnit).toBe('deg');
  });

  it('records no angle unit for a result that does not depend on it', () => {
    expect(createEntry('1/2').angleUnit).toBeNull();
  });

  it('records the polar form of a complex result', () => {
    expect(createEntry('3+4j', { value: createExactValue(3, 4) }).polarText).toBe('5 ∠ 53.13°');
  });

  it('records no polar form for a real result', () => {
    expect(createEntry('3', { value: createExactValue(3) })).not.toHaveProperty('polarText');
  });

  it('gives equal calculations distinct ids', () => {
    expect(createEntry('1/2').id).not.toBe(createEntry('1/2').id);
  });
});

describe('createPlotEntry', () => {
  it('holds the formulas and numbers that the plot uses', () => {
    const entry = createPlotEntry(2, createWorkspace('K*G', {}, { G: '1/(s+a)' }), SETTINGS);
    expect(entry).toMatchObject({
      workspaceId: 2,
      resultText: 'Bode plot',
      variables: [{ symbolId: 'K' }, { symbolId: 'G' }, { symbolId: 'a' }],
    });
  });

  it('returns null for a workspace without a plot', () => {
    expect(createPlotEntry(1, createWorkspace('2*K'), SETTINGS)).toBeNull();
  });
});
