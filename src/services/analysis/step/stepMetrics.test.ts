import fc from 'fast-check';

import { computeMetrics, createStep } from '@/tests/support/createStep';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { stableSystemArbitrary } from '@/tests/support/stableSystemArbitrary';

import { evaluateStep } from './stepResponse';

/** Returns a second-order system whose extrema are at t = kπ, the third with the given height. */
function createSecondOrder(thirdExcursion) {
  const decayRate = -Math.log(thirdExcursion) / (3 * Math.PI);
  return `1/((s+${decayRate})^2+1)`;
}

it('gives a lead-compensated closed loop 21.7% overshoot and a settling time of 0.619 s', () => {
  const metrics = computeMetrics('166.8(s+4.41)/(s(s+2)(s+18.4))', { isClosedLoop: true });

  expect(metrics.overshootPercent).toBeCloseTo(21.7, 1);
  expect(metrics.settlingTime).toBeCloseTo(0.619, 3);
});

it('adds the delay of H to the settling time', () => {
  expectCloseTo(computeMetrics('exp(-2*s)/(s+1)').settlingTime, 2 + Math.log(50), {
    relative: 1e-8,
  });
});

it('keeps the digits of a rise time far shorter than the delay', () => {
  expectCloseTo(computeMetrics('exp(-1e15*s)/(s+1)').riseTime, Math.log(9), { relative: 1e-8 });
});

it.each([1e-6, 0.3, 0.97])('matches the second-order peak at a damping ratio of %d', (zeta) => {
  const { peak, overshootPercent } = computeMetrics(`1/(s^2+${2 * zeta}*s+1)`);
  const peakTime = Math.PI / Math.sqrt(1 - zeta ** 2);

  expectCloseTo(peak.time, peakTime, { relative: 1e-6 });
  expectCloseTo(overshootPercent, 100 * Math.exp(-zeta * peakTime), { relative: 1e-8 });
});

it('puts the peak below the final value for a negative gain', () => {
  expectCloseTo(computeMetrics('-2/(s^2+2*s+2)').peak.value, -1 - Math.exp(-Math.PI), {
    relative: 1e-12,
  });
});

it.each(['1/(s+1)^2', '1/(s+1)^100', '1/((s+1)^10*(s+1.01)^9)'])(
  'finds no overshoot in %s',
  (text) => {
    expect(computeMetrics(text)).toMatchObject({ overshootPercent: 0, peak: null });
  },
);

it('counts a last excursion that barely leaves the band', () => {
  expect(computeMetrics(createSecondOrder(0.020000001)).settlingTime).toBeCloseTo(3 * Math.PI, 2);
});

it('ignores a last excursion that barely stays in the band', () => {
  expect(computeMetrics(createSecondOrder(0.019999999)).settlingTime).toBeLessThan(2.75 * Math.PI);
});

it('settles after a million half cycles', () => {
  expectCloseTo(computeMetrics('1/(s^2+2e-6*s+1)').settlingTime, 1e6 * Math.log(50), {
    absolute: Math.PI,
  });
});

it('solves harmonics that never reach the sum of their envelopes', () => {
  const { settlingTime } = computeMetrics('1/((s^2+2e-4*s+1)*(s^2+2e-4*s+9))');

  expectCloseTo(settlingTime, 1e4 * Math.log(50), { absolute: Math.PI });
});

it('solves ringing at two frequencies beside a much faster pole', () => {
  const ringing = '1/((s^2+0.04*s+1)*(1e6*s^2+40*s+1))';
  const expected = computeMetrics(`${ringing}+1`).settlingTime;

  expectCloseTo(computeMetrics(`${ringing}+1/(s/1e4+1)`).settlingTime, expected, {
    relative: 1e-9,
  });
});

it('finds a peak that a slow beat builds up over many cycles', () => {
  const { peak } = computeMetrics('1/((s^2+2e-6*s+1)*(s^2+2e-6*s+1.00001^2))');

  // The envelope is proportional to e^(−t/10⁶)·sin(5t/10⁶).
  expectCloseTo(peak.time, Math.atan(5) / 5e-6, { absolute: 2 * Math.PI });
});

it.each([
  ['a constant', '3*s/s'],
  ['a feedthrough inside the band', '(s+1.01)/(s+1)'],
  ['a feedthrough on the edge of the band', '(0.98*s+1)/(s+1)'],
])('gives %s no rise time and no settling time', (_title, text) => {
  expect(computeMetrics(text)).toMatchObject({ riseTime: 0, settlingTime: 0 });
});

it('has no metrics for a closed loop with a hidden unstable pole', () => {
  expect(computeMetrics('(s-1)/((s-1)*(s+2))', { isClosedLoop: true })).toBeNull();
});

it('is never contradicted by a value of the response', () => {
  fc.assert(
    fc.property(stableSystemArbitrary, fc.integer({ min: 1, max: 300 }), (text, percent) => {
      const step = createStep(text);
      const { overshootPercent, settlingTime } = computeMetrics(text);
      const time = (settlingTime * percent) / 100;
      const ratio = evaluateStep(step, time) / step.finalValue;

      expect(ratio / (1 + overshootPercent / 100)).toBeLessThan(1.000001);
      expect(time > settlingTime ? Math.abs(ratio - 1) : 0).toBeLessThan(0.020001);
    }),
    PROPERTY_OPTIONS,
  );
});
