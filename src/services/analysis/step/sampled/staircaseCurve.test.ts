import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { computeMetrics, createStep } from '@/tests/support/createStep';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { runToCompletion } from '../../../scheduling/task';
import { sampleStepResponse } from '../sampleStepResponse';
import { evaluateStep } from '../stepResponse';

const CLOSED_LOOP = { isClosedLoop: true };

/** Its closed loop is y[k] = y[k − 1] − 0.632·y[k − 2] + 0.368·u[k − 1] + 0.264·u[k − 2]. */
const SERVO = '(0.368*exp(s)+0.264)/(exp(2*s)-1.368*exp(s)+0.368)';

it.each([
  [0.5, 0],
  [1, 0.368],
  [1.99, 0.368],
  [2, 1],
  [3.5, 1.399424],
])('holds the value of a sampled servo at %d s', (time, expected) => {
  expectCloseTo(evaluateStep(createStep(SERVO, CLOSED_LOOP), time), expected, { relative: 1e-12 });
});

it('reads 0.3 s as the third period of 0.1 s', () => {
  const step = createStep('0.5/(exp(0.1*s)-1)', CLOSED_LOOP);

  expectCloseTo(evaluateStep(step, 0.3), 0.875, { relative: 1e-12 });
});

it.each([
  ['a sampled servo', SERVO, CLOSED_LOOP, 39.9424, 1, 16],
  ['a first value of exactly 10%', '0.1/(exp(0.1*s)-1)', CLOSED_LOOP, 0, 2.1, 3.8],
  ['a deadbeat loop', '1/(exp(0.1*s)-1)', CLOSED_LOOP, 0, 0, 0.1],
  ['a recursive moving average', '(1-exp(-8*s))/(8*(1-exp(-s)))', {}, 0, 7, 7],
  ['one jump past 10% and 90%', '0.05+0.95*exp(-0.1*s)', {}, 0, 0, 0.1],
])('gives the metrics of %s', (_title, text, options, overshootPercent, riseTime, settlingTime) => {
  const metrics = computeMetrics(text, options);

  expectCloseTo(metrics.overshootPercent, overshootPercent, { relative: 1e-8 });
  expectCloseTo(metrics.riseTime, riseTime, { relative: 1e-8 });
  expectCloseTo(metrics.settlingTime, settlingTime, { relative: 1e-8 });
});

it('draws 100,000 alternating values with a few samples a column', () => {
  const step = createStep('1/(exp(s)+0.9999)');

  const { times } = runToCompletion(sampleStepResponse(step, { min: 0, max: 1e5 }, 300));

  expect(times.length).toBeLessThan(600);
});

it('equals the difference equation of any closed loop', () => {
  const coefficient = fc.integer({ min: -30, max: 30 }).map((count) => count / 100 || 0.07);
  const coefficients = fc.array(coefficient, { minLength: 1, maxLength: 6 });
  const formatSum = (terms) =>
    terms.map((term, index) => `(${term})*exp(-${index + 1}*s)`).join('+');

  fc.assert(
    fc.property(coefficients, coefficients, (numerator, denominator) => {
      const step = createStep(
        `(${formatSum(numerator)})/(1+${formatSum(denominator)})`,
        CLOSED_LOOP,
      );

      // The newest comes first.
      const outputs = [];
      for (const time of range(20)) {
        const expected = sumBy(
          range(time),
          (lag) =>
            (numerator[lag] ?? 0) * (1 - outputs[lag]) - (denominator[lag] ?? 0) * outputs[lag],
        );
        outputs.unshift(expected);
        expectCloseTo(evaluateStep(step, time + 0.5), expected, { relative: 1e-9, absolute: 1e-9 });
      }
    }),
    PROPERTY_OPTIONS,
  );
});
