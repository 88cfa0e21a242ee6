import { createWorkspace } from '@/tests/support/createWorkspace';

import { createHistoryEntry } from './createHistoryEntry';
import { evaluateRow } from '../expression/evaluateRow';
import { createInput } from '../workspace/calculationInput';

function createEntry(text: string, formulas = {}) {
  const input = createInput(2, createWorkspace(text, {}, formulas), 'deg');
  return createHistoryEntry(input, evaluateRow(input, 'final'), 4);
}

it('records the angle unit of a result that depends on it', () => {
  expect(createEntry('sin(30)').angleUnit).toBe('deg');
});

it('records the angle unit on which a formula depends', () => {
  expect(createEntry('A', { A: 'sin(30)' }).angleUnit).toBe('deg');
});

it('records no angle unit for a result that does not depend on it', () => {
  expect(createEntry('1/2').angleUnit).toBeNull();
});

it('records both forms of a complex result', () => {
  expect(createEntry('3+4j')).toMatchObject({ resultText: '3 + 4j', polarText: '5 ∠ 53.13°' });
});

it('records no polar form for a real result', () => {
  expect(createEntry('3').polarText).toBeUndefined();
});

it('gives equal calculations distinct ids', () => {
  expect(createEntry('1/2').id).not.toBe(createEntry('1/2').id);
});

it('holds the formulas and numbers that a plot uses', () => {
  expect(createEntry('K*G', { G: '1/(s+a)' })).toMatchObject({
    workspaceId: 2,
    resultText: 'Bode plot',
    variables: [{ symbolId: 'K' }, { symbolId: 'G' }, { symbolId: 'a' }],
  });
});

it('returns null for an error', () => {
  expect(createEntry('s+t')).toBeNull();
});
