import range from 'lodash/range';

import { createResponse } from '@/tests/support/createResponse';

import { computeClosedLoopMetrics } from './readouts/closedLoopMetrics';
import { findFeatures } from './readouts/features';
import { sampleFrequencyResponse } from './sampleFrequencyResponse';
import { sampleNyquistCurve } from './sampleNyquistCurve';
import { runToCompletion } from '../scheduling/task';

const GRID = { omegaMin: 0.01, omegaMax: 1e5, sampleCount: 100 };
const MAX_POINT_COUNT = 10_000;

function joinOperands(count, operator, createOperand) {
  return range(1, count + 1)
    .map(createOperand)
    .join(operator);
}

it.each([
  ['a huge integer power', '(s+1)^1e15'],
  ['a power beyond the safe integers', 's^1e300'],
  ['a sum of degree 200', '1/(s^200+s+1)'],
  ['an overflowing gain', '1e300*1e300/(s+1)'],
  ['a subnormal root on the axis', '1/(ω-1e-320)'],
  ['a subnormal damping', '1/(s^2+1e-323*s+1)'],
  [
    'coefficients that overflow in deflation',
    '(1e15+1/s-1e300/3*(1e-6+s))||(((s^2+0.2*s+9)/(s+1)+1/(s^2+0.2*s+9))^3)',
  ],
  ['a huge delay', 'exp(-1e300*s)/s'],
  ['a division by zero', 's/0'],
  ['an indeterminate form', '0/(s-s)'],
  ['endless poles on the axis', 'tanh(s)'],
  ['a staircase', 'floor(ω)'],
  ['490 factors', joinOperands(490, '*', () => 's')],
  ['490 parallel branches', joinOperands(490, '||', () => 's')],
  ['80 partial fractions', joinOperands(80, '+', (index) => `1/(s+${index})`)],
  ['90 nested tangents', `${'tan('.repeat(90)}s${')'.repeat(90)}`],
])('analyzes %s with a bounded number of points', (_title, text) => {
  const response = createResponse(text);

  expect(() => runToCompletion(findFeatures(response))).not.toThrow();
  expect(() => runToCompletion(computeClosedLoopMetrics(response))).not.toThrow();
  for (const sampleResponse of [sampleFrequencyResponse, sampleNyquistCurve]) {
    expect(runToCompletion(sampleResponse(response, GRID)).omegas.length).toBeLessThan(
      MAX_POINT_COUNT,
    );
  }
});
