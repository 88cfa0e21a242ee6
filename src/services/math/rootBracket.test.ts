import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { createBracket, findSignChange } from './rootBracket';
import { runToCompletion } from '../scheduling/task';

function createSearch(getError, start, end) {
  return findSignChange(getError, createBracket(start, getError(start), end, getError(end)));
}

it.each([
  ['a simple root', (x) => x * x - 2],
  ['a ninefold root', (x) => (x * x - 2) ** 9],
  ['a jump', (x) => (x * x < 2 ? -1e-9 : 1)],
  ['a root beside an overflow', (x) => Math.expm1(1000 * (x * x - 2))],
])('locates %s to an ulp', (_title, getError) => {
  const { latest } = runToCompletion(createSearch(getError, 1, 2));
  expectCloseTo(latest, Math.SQRT2, { relative: 2 * Number.EPSILON });
});

it('needs few evaluations for a simple root', () => {
  expect([...createSearch(Math.cos, 1, 2)].length).toBeLessThanOrEqual(12);
});

it('stops where the function is undefined', () => {
  const getError = (x) => (Math.abs(x) < 0.5 ? NaN : x);
  expect(runToCompletion(createSearch(getError, -1, 2)).latestError).toBeNaN();
});
