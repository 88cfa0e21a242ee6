import range from 'lodash/range';

import { createResponse } from '@/tests/support/createResponse';

import { evaluateGridSparsely } from './gridEvaluation';
import { runToCompletion } from '../scheduling/task';

const OMEGAS = range(1000).map((index) => 10 ** (-3 + index / 200));

function listEvaluatedOmegas(text) {
  const points = runToCompletion(evaluateGridSparsely(createResponse(text), OMEGAS, 4));
  return points.map(({ omega }) => omega);
}

it('evaluates about one frequency in four of a straight line', () => {
  expect(listEvaluatedOmegas('1/s^1.5').length).toBeLessThan(260);
});

it('evaluates every frequency of a ripple, however small it is', () => {
  const isInRipple = (omega) => omega > 20;

  const omegas = listEvaluatedOmegas('1+1e-4*exp(-s)');

  expect(omegas.filter(isInRipple)).toEqual(OMEGAS.filter(isInRipple));
});
