import { parseText } from '@/tests/support/parseText';

import { createHistoryEntry } from './createHistoryEntry';
import type { Calculation } from './history';

function buildCalculation(text: string): Calculation {
  return { workspaceId: 1, row: parseText(text), sliders: [], resultText: '0.5', plotMode: null };
}

describe('createHistoryEntry', () => {
  it('records the angle unit of a result that depends on it', () => {
    expect(createHistoryEntry(buildCalculation('sin(30)'), 'deg').angleUnit).toBe('deg');
  });

  it('records no angle unit for a result that does not depend on it', () => {
    expect(createHistoryEntry(buildCalculation('1/2'), 'deg').angleUnit).toBeNull();
  });

  it('gives equal calculations distinct ids', () => {
    const calculation = buildCalculation('1/2');

    expect(createHistoryEntry(calculation, 'rad').id).not.toBe(
      createHistoryEntry(calculation, 'rad').id,
    );
  });
});
