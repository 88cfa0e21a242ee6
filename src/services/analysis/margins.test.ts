import fc from 'fast-check';

import { createResponse } from '@/tests/support/createResponse';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { computeMargins } from './margins';
import { sampleFrequencyResponse } from './sampleFrequencyResponse';
import { DEGREES_PER_RADIAN } from '../math/angles';
import { runToCompletion } from '../scheduling/task';

function getMargins(text) {
  return runToCompletion(computeMargins(createResponse(text)));
}

function expectFrequencies(crossovers, expectedOmegas) {
  expect(crossovers).toHaveLength(expectedOmegas.length);
  crossovers.forEach(({ omega }, index) =>
    expectCloseTo(omega, expectedOmegas[index], { relative: 1e-6 }),
  );
}

describe('gain crossovers', () => {
  it.each([
    ['include one far below any plotted range', '1e-30/s', [1e-30]],
    ['include one far above every corner', '1e24/(s+1)^2', [1e12]],
    ['include one where the DC gain barely exceeds 1', 'sqrt(1+1e-8)/(s+1)', [1e-4]],
    ['include both sides of a narrow peak', '5e-5*s/(s^2+3e-5*s+1)', [1 - 2e-5, 1 + 2e-5]],
    ['include a peak that touches 0 dB once', '2*s/(s+1)^2', [1]],
    ['include both sides of an undamped pole', '3/(s^2+4)', [1, Math.sqrt(7)]],
    ['include one far above an inner loop', '1e9/(s+1+1e-9*exp(-s))', [1e9]],
    ['include that of a fractional power', '8/s^1.5', [4]],
    ['are in rad/s for an expression in f', '50/(j*f)', [100 * Math.PI]],
    ['exclude an asymptote at 0 dB', 's/(s+1)', []],
    ['are absent for a zero gain', '0/s', []],
  ])('%s', (_title, text, expected) =>
    expectFrequencies(getMargins(text).gainCrossovers, expected),
  );

  it('include a sharp pole of L in a delayed L/(1 + L)', () => {
    const loop = '(exp(-s)/(s^2+1e-7*s+4))';

    expect(getMargins(`${loop}/(1+${loop})`).gainCrossovers).toContainEqual(
      expect.objectContaining({ omega: expect.closeTo(2, 5) }),
    );
  });

  it('include every change of sign in the drawn magnitude of a random loop', () => {
    const grid = { omegaMin: 1e-3, omegaMax: 1e3, sampleCount: 300 };

    fc.assert(
      fc.property(loopArbitrary, (text) => {
        const { omegas, magnitudesDb } = runToCompletion(
          sampleFrequencyResponse(createResponse(text), grid),
        );
        const { gainCrossovers } = getMargins(text);
        const missedOmegas = omegas.filter(
          (leftOmega, index) =>
            magnitudesDb[index] * magnitudesDb[index + 1] < 0 &&
            !gainCrossovers.some(({ omega }) => omega >= leftOmega && omega <= omegas[index + 1]),
        );

        expect(missedOmegas).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('phase crossovers', () => {
  it.each([
    ['include a negative DC gain', '3/(s-1)', [0]],
    ['include -540°', '1/(s+1)^8', [Math.SQRT2 - 1, Math.SQRT2 + 1]],
    ['include a phase that touches -180° once', '(s+3+sqrt(8))^2/(s*(s+1)^2)', [1 + Math.SQRT2]],
    ['include a sharp resonance beside a fractional power', '1/(sqrt(s)*(s^2+1e-7*s+4))', [2]],
    ['exclude an asymptote at -180°', '1/(s*(s+1))', []],
    ['exclude the jump at an undamped pole', '1/(s*(s^2+1))', []],
    ['do not count a jump among the three', '(1-exp(-pi*s))/s^2', [1, 3, 5]],
    ['stop after three with a delay', '0.5*exp(-pi*s)', [1, 3, 5]],
  ])('%s', (_title, text, expected) =>
    expectFrequencies(getMargins(text).phaseCrossovers, expected),
  );
});

describe('without a delay', () => {
  it('selects the gain margin closest to 0 dB', () => {
    expect(getMargins('1000/(s+1)^8').gainMargin.omega).toBeCloseTo(Math.SQRT2 + 1, 9);
  });

  it('selects the phase margin closest to 0°', () => {
    expect(getMargins('3/(s^2+4)').phaseMargin.omega).toBeCloseTo(Math.sqrt(7), 9);
  });

  it('gives margins of exactly 0 at the stability limit', () => {
    expect(getMargins('8/(s+1)^3')).toMatchObject({
      phaseMargin: { phaseMarginDeg: 0 },
      gainMargin: { gainMarginDb: 0 },
    });
  });
});

describe('with dead time', () => {
  it('counts whole turns in the phase margin of an unstable loop', () => {
    expect(getMargins('7*exp(-s)/s').phaseMargin.phaseMarginDeg).toBeCloseTo(
      90 - 7 * DEGREES_PER_RADIAN,
      6,
    );
  });

  it.each([0.001, 0.05, 0.1])(
    'subtracts the lag of %s s from the margin of a plant with two unstable poles',
    (delay) => {
      const loop = '50*(s+1)/((s-1)*(s-2))';
      const { omega, phaseMarginDeg } = getMargins(loop).phaseMargin;
      const actual = getMargins(`exp(-${delay}*s)*${loop}`).phaseMargin;

      expect(actual.phaseMarginDeg).toBeCloseTo(
        phaseMarginDeg - delay * omega * DEGREES_PER_RADIAN,
        6,
      );
    },
  );

  it('selects the lowest gain margin of an unstable loop', () => {
    expect(getMargins('7*exp(-s)/s').gainMargin.gainMarginDb).toBeCloseTo(
      20 * Math.log10(Math.PI / 14),
      6,
    );
  });

  it('finds the lowest gain margin at a resonance 50 turns later', () => {
    const { gainMargin } = getMargins('exp(-pi*s)*10*s/(s^2+s+101^2)');

    expect(gainMargin).toEqual({
      omega: expect.closeTo(101, 6),
      gainMarginDb: expect.closeTo(-20, 6),
    });
  });
});

describe('a stable loop with a delay', () => {
  it('selects the phase margin closest to 0°, and marks a negative one as lead', () => {
    expect(getMargins('0.1*exp(-4*s)/(s^2+0.02*s+1)').phaseMargin).toMatchObject({
      phaseMarginDeg: expect.closeTo(-48.6, 1),
      isLead: true,
    });
  });

  it('selects the gain margin closest to 0 dB', () => {
    expect(getMargins('5*exp(-0.2*s)/(s-1)').gainMargin.omega).toBeCloseTo(7.160161181, 6);
  });
});

describe('a function of z', () => {
  it('has every phase crossover up to π/T if it has a pole', () => {
    const expected = [1, 5, 9].map((multiple) => (multiple * Math.PI) / 9);

    expectFrequencies(getMargins('0.1*exp(-4*s)/(exp(s)-1)').phaseCrossovers, expected);
  });

  it('keeps the phase margin of an unstable loop within ±180°', () => {
    expect(getMargins('exp(-8*s)/(exp(s)-1)').phaseMargin.phaseMarginDeg).toBeCloseTo(-60, 6);
  });

  it('has no phase crossover at a zero at z = -1', () => {
    expect(getMargins('0.1*(exp(s)+1)/(exp(s)-1)').phaseCrossovers).toEqual([]);
  });

  it('has no aliases among its gain crossovers without a pole', () => {
    expectFrequencies(getMargins('1-exp(-s)').gainCrossovers, [Math.PI / 3]);
  });
});
