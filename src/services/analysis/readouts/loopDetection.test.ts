import { createResponse } from '@/tests/support/createResponse';

import { isLoopGain } from './loopDetection';
import { runToCompletion } from '../../scheduling/task';

it.each([
  [true, 'with a phase margin', '10/(s+1)'],
  [true, 'with only a gain margin', '0.5/(s+1)^3'],
  [true, 'with no margin and an unstable closed loop', '0.5/(1-s)'],
  [true, 'for a sampled loop', '0.5/(exp(s)-1)'],
  [false, 'for a low-pass filter', '1/(s+1)'],
  [false, 'for a band-pass filter with unity gain', '0.2*s/(s^2+0.2*s+4)'],
  [false, 'for a narrow one', '1/(1+5000*(s/6.28e8+6.28e8/s))'],
  [false, 'for a wide one', '70*s/(s^2+70*s+3)'],
  [false, 'for a first difference', '0.5*(1-exp(-s))'],
  [false, 'for a moving average', 'sum(exp(-n*s),n,0,7)/8'],
  [false, 'for an impedance with more zeros than poles', '0.02+s+1/s'],
  [false, 'for a sampled system that is not causal', 'exp(2*s)/(exp(s)-0.5)'],
  [false, 'for a real formula in ω', '10/(1+ω^2)'],
])('is %s %s', (expected, _condition, text) => {
  expect(runToCompletion(isLoopGain(createResponse(text)))).toBe(expected);
});
