import fc from 'fast-check';
import range from 'lodash/range';

import { createResponse } from '@/tests/support/createResponse';
import { computeMetrics, createStep } from '@/tests/support/createStep';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { runToCompletion } from '../../../scheduling/task';
import { assessClosedLoop } from '../../stability';
import { findStepDuration } from '../stepDuration';
import { evaluateStep } from '../stepResponse';

const CLOSED_LOOP = { isClosedLoop: true };

// From mpmath: the series in e^(−kTs) inverted term by term or, for a short delay, the residues.
it.each([
  ['a stiff plant', '2*exp(-s)/((5*s+1)*(1e-7*s+1))', 3.5, 0.640430661808],
  [
    'a fast derivative filter',
    '(1.2+0.3/s+0.5*s/(1e-6*s+1))*2*exp(-s)/(5*s+1)',
    3.000002,
    0.815542012489,
  ],
  ['a delay of a million time constants', '0.5*exp(-1e6*s)/(s+1)', 3e6 + 2, 0.290415447977],
  ['a short pulse in a long delay', 's*exp(-1e6*s)/(s+1)^2', 3e6 + 2, 0.0360894088631],
  ['a repeated pole', '0.8*exp(-2*s)/(s+1)^6', 13, 0.644094746777],
  ['nearly repeated poles', 'exp(-s)/((s+1)*(s+1.000001)*(s+0.999999))', 6.5, 0.624415062184],
  ['a resonance', '0.1*exp(-4*s)/(s^2+0.02*s+1)', 19, 0.107393745774],
  ['complex zeros with feedthrough', '0.4*(s^2+s+4)*exp(-s)/((s+1)*(s+2))', 4.25, 0.482209277469],
  ['a double integrator', '(s+0.2)*exp(-0.5*s)/s^2', 3.25, 1.19620699014],
  ['a right-half-plane zero', '0.3*(1-s)*exp(-s)/(s*(s+1))', 5.5, 0.808673811232],
  ['a delay of 10 ms', '4*exp(-1e-2*s)/(s*(s+2))', 2, 1.16046830524],
  ['a delay of 1 ms', '4*exp(-1e-3*s)/(s*(s+2))', 2, 1.15384203543],
  ['a delay of 1 µs', '4*exp(-1e-6*s)/(s*(s+2))', 2, 1.15312348601],
  ['a delay of 1 ps', '4*exp(-1e-12*s)/(s*(s+2))', 2, 1.15312276841],
  ['feedthrough with a short delay', '(0.8*s+1)*exp(-1e-4*s)/s', 2, 0.817120149858],
  ['an unstable plant with a short delay', '2*exp(-1e-4*s)/(s-1)', 2, 1.72941064146],
])('is accurate for %s', (_title, text, time, expected) => {
  expectCloseTo(evaluateStep(createStep(text, CLOSED_LOOP), time), expected, { absolute: 2e-7 });
});

it.each(['exp(-s)/s', '0.9*exp(-s)', '2*exp(-0.125*s)/(s-1)', '0.5*exp(-1e6*s)/(s+1)'])(
  'still has the final value of %s after 10¹⁵ s',
  (text) => {
    const step = createStep(text, CLOSED_LOOP);

    expectCloseTo(evaluateStep(step, 1e15), step.finalValue, { relative: 1e-6 });
  },
);

it('gives a PI loop 18.5% overshoot and a settling time of 6.69 s', () => {
  expect(computeMetrics('1.5*(1+1/(4*s))*2*exp(-s)/(5*s+1)', CLOSED_LOOP)).toMatchObject({
    overshootPercent: expect.closeTo(18.488, 3),
    settlingTime: expect.closeTo(6.6944, 4),
  });
});

it.each([0.5, 0.95, 0.99, -0.97])(
  'is barely affected by a delay of 1 ns at a feedthrough of %d',
  (feedthrough) => {
    const { settlingTime } = computeMetrics(`(${feedthrough}*s+1)*exp(-1e-9*s)/s`, CLOSED_LOOP);

    const timeConstant = 1 + feedthrough;
    expectCloseTo(settlingTime, timeConstant * Math.log(50 / timeConstant), { relative: 1e-4 });
  },
);

it('waits for a slow mode that starts at 0', () => {
  const plant = '(s^2+1e-7*s+1e-14)/(s*(s^2+1e-7*s+1e-14)+1e-7*s)';
  const expected = computeMetrics(plant, CLOSED_LOOP).settlingTime;

  expectCloseTo(computeMetrics(`exp(-1e-3*s)*${plant}`, CLOSED_LOOP).settlingTime, expected, {
    relative: 1e-4,
  });
});

it.each([
  ['several cycles of a slowly growing loop', '1.6*exp(-s)/s', 20, 60],
  ['a few delays of a quickly growing loop', '9*exp(-s)/s', 3, 6],
])('shows %s', (_title, text, min, max) => {
  const duration = runToCompletion(findStepDuration(createStep(text, CLOSED_LOOP)));

  expect(duration).toBeGreaterThan(min);
  expect(duration).toBeLessThan(max);
});

it('decays exactly when the stability line says stable, with and without a delay', () => {
  const loopArbitrary = fc
    .tuple(
      fc.constantFrom(-0.6, 0.13, 0.47, 1.3, 3.1, 11),
      fc.constantFrom('1', '(1+0.4/s)', '(2*s+1)/(0.5*s+1)', '(1-s)/(s+2)'),
      fc.constantFrom('1', '1/s', '1/(s+1)', '1/(s-0.5)', '1/(s+1)^3', '1/(s^2+0.3*s+1)'),
      fc.constantFrom(0, 0, 0.05, 0.4, 2),
    )
    .map(([gain, controller, plant, delay]) => `(${gain})*${controller}*${plant}*exp(-${delay}*s)`);
  const getSpread = (step, startTime) => {
    const values = range(startTime, 2 * startTime, 0.77).map((time) => evaluateStep(step, time));
    return Math.max(...values) - Math.min(...values);
  };
  const isDecaying = (step) =>
    range(1, 200, 1.1).every((time) => Math.abs(evaluateStep(step, time)) < 1e3) &&
    getSpread(step, 100) < 0.999 * getSpread(step, 50) + 1e-6;

  fc.assert(
    fc.property(loopArbitrary, (text) => {
      const { stability } = runToCompletion(assessClosedLoop(createResponse(text)));

      expect(isDecaying(createStep(text, CLOSED_LOOP))).toBe(stability === 'stable');
    }),
    PROPERTY_OPTIONS,
  );
});
