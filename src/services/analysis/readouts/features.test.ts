import { createResponse } from '@/tests/support/createResponse';

import { findFeatures } from './features';
import { runToCompletion } from '../../scheduling/task';

it.each([
  ['corners', 'are the natural frequencies', '(s+2)/(s*(s^2+6*s+25))', [2, 5]],
  ['corners', 'include 1/T, and a first-order cutoff once', 'exp(-s/8)/(s+1)', [1, 8]],
  ['corners', 'include the edges of a band', 's/(s^2+3*s+4)', [1, 2, 4]],
  ['corners', 'include that of a pole in z', '1/((exp(s)-1)*(exp(s)-0.5))', [Math.LN2]],
  ['corners', 'end at π/T', '1/((exp(s)-1)*(exp(s)-0.001))', []],
  ['corners', 'are absent for an integrator', '10/s', []],
  ['crossovers', 'are those of gain and phase', 'exp(-s)/s', [1, Math.PI / 2]],
  ['peaks', 'include an undamped pole', '1/(s^2+4)', [2]],
  ['peaks', 'exclude the rounding of a flat filter', '1/(s^2+1.414*s+1)', []],
  ['peaks', 'exclude the roundoff of a sum that cancels at DC', '(s-1+exp(-s))/s^2', []],
  ['notches', 'are the first three of a hold', '(1-exp(-2*pi*s))/s', [1, 2, 3]],
])('%s %s', (kind, _title, text, expected) => {
  const features = runToCompletion(findFeatures(createResponse(text)));

  expect(features[kind]).toEqual(expected.map((omega) => expect.closeTo(omega, 9)));
});
