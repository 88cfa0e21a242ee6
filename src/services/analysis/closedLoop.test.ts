import fc from 'fast-check';

import { createResponse } from '@/tests/support/createResponse';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { computeClosedLoop } from './closedLoop';
import { evaluateResponse } from './frequencyResponse';
import { addComplex, divideComplex, ONE } from '../math/complex';
import { runToCompletion } from '../scheduling/task';

function closeText(text) {
  return runToCompletion(computeClosedLoop(createResponse(text)));
}

it('gives H/(1 + H) and 1/(1 + H) for a random loop with any kind of factor', () => {
  const factor = fc.constantFrom('1', 'exp(-0.3*s)', '(1-exp(-s))/s', 's^0.5', 'exp(-sqrt(s))');

  fc.assert(
    fc.property(loopArbitrary, factor, (loop, factorText) => {
      const response = createResponse(`${loop}*${factorText}`);
      const { complementary, sensitivity } = runToCompletion(computeClosedLoop(response));
      const getValue = (source) => evaluateResponse(source, 0.73).value;
      const divisor = addComplex(ONE, getValue(response));

      expectCloseTo(getValue(complementary), divideComplex(getValue(response), divisor), {
        relative: 1e-7,
      });
      expectCloseTo(getValue(sensitivity), divideComplex(ONE, divisor), { relative: 1e-7 });
    }),
    PROPERTY_OPTIONS,
  );
});

it('counts every turn of the delay in the phase of H/(1 + H)', () => {
  const { complementary } = closeText('exp(-s)/s');

  expect(evaluateResponse(complementary, 2000 * Math.PI).phaseDeg).toBeCloseTo(-360_090, 1);
});

it('reduces a matched Smith predictor to a rational function times its delay', () => {
  const { complementary } = closeText('4*exp(-s)/(s+4*(1-exp(-s)))');

  expect(complementary).toMatchObject({ kind: 'closedForm', factorization: { delay: 1 } });
});

it('is undefined for H = -1', () => {
  expect(closeText('-s/s').complementary.isUndefined).toBe(true);
});
