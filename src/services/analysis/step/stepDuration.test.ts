import { computeMetrics, createStep } from '@/tests/support/createStep';
import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { findStepDuration } from './stepDuration';
import { evaluateStep } from './stepResponse';
import { runToCompletion } from '../../scheduling/task';

function findDuration(text) {
  return runToCompletion(findStepDuration(createStep(text)));
}

it.each([
  ['half as long again as a lag takes to settle', '1/(1e-9*s+1)', 1.5e-9 * Math.log(50)],
  ['the decay to a final value of 0', 's/(s+1)', 1.5 * Math.log(50)],
  ['a transient that stays inside the settling band', '(s+1.01)/(s+1)', 1.5 * Math.log(50)],
  ['five cycles of an undamped response', '1/(s^2+1)', 10 * Math.PI],
  ['four time constants of an unstable response', '1/(s-2)', 2],
  ['the delay and the lag after it', 'exp(-2*s)/(s+1)', 1.5 * (2 + Math.log(50))],
  ['three more delays after a pure delay', 'exp(-1e-6*s)', 4e-6],
  ['10 s of a response without a time scale', '1/s', 10],
])('shows %s', (_title, text, expected) => {
  expectCloseTo(findDuration(text), expected, { relative: 1e-6 });
});

it('includes a visible peak that comes after the settling time', () => {
  const text = '(1.01*s+0.01)/((s+1)*(s+0.01))';

  expect(findDuration(text)).toBeGreaterThan(computeMetrics(text).peak.time);
});

it('lasts until a nearly cancelled unstable pole shows', () => {
  const text = '(s-1.000001)/((s-1)*(s+2))';

  expect(evaluateStep(createStep(text), findDuration(text))).toBeLessThan(0);
});
