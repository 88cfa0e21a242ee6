import fc from 'fast-check';

import { createResponse } from '@/tests/support/createResponse';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { sampleFrequencyResponse } from './sampleFrequencyResponse';
import { runToCompletion } from '../scheduling/task';

const GRID = { omegaMin: 0.01, omegaMax: 1e5, sampleCount: 1000 };

function sampleText(text, options = {}) {
  return runToCompletion(sampleFrequencyResponse(createResponse(text), { ...GRID, ...options }));
}

function getPeakDb({ magnitudesDb }) {
  return Math.max(...magnitudesDb.filter(Number.isFinite));
}

it('samples a smooth response on the base grid alone', () => {
  const { omegas } = sampleText('1/(s+1)');

  expect([omegas.length, omegas[0], omegas.at(-1)]).toEqual([1000, 0.01, 1e5]);
});

it('draws a resonance at its true height for any frequency, damping and sample count', () => {
  const omega = fc.integer({ min: 1, max: 50_000 });
  const dampingRatio = fc.integer({ min: 3, max: 80 }).map((step) => 10 ** (-step / 10));
  const count = fc.integer({ min: 50, max: 300 });

  fc.assert(
    fc.property(omega, dampingRatio, count, (naturalOmega, zeta, sampleCount) => {
      const text = `1/((s/${naturalOmega})^2+2*${zeta}*s/${naturalOmega}+1)`;
      const expectedDb = -20 * Math.log10(2 * zeta * Math.sqrt(1 - zeta ** 2));

      expect(getPeakDb(sampleText(text, { sampleCount }))).toBeCloseTo(expectedDb, 4);
    }),
    PROPERTY_OPTIONS,
  );
});

it('draws a notch at its true depth', () => {
  const { magnitudesDb } = sampleText('(s^2+3e-5*s+9)/(s^2+3*s+9)');

  expect(Math.min(...magnitudesDb)).toBeCloseTo(-100, 4);
});

it('keeps a peak that lies within 0.01% of an undamped zero', () => {
  // Near ω = 1, |H| peaks at √(1 + (2e-4/2e-6)²).
  expect(getPeakDb(sampleText('(s^2+1)/(s^2+2e-6*s+1.0002)'))).toBeCloseTo(40, 2);
});

it('finds the resonance of a delayed feedback loop', () => {
  expect(getPeakDb(sampleText('1/(1+0.999*exp(-s))', { omegaMax: 5 }))).toBeCloseTo(60, 3);
});

it.each([
  ['1/(s^2+2)', Math.SQRT2],
  ['s^2+2', Math.SQRT2],
  ['1/(1+exp(-s))', Math.PI],
])('breaks the traces of %s at its root on the axis', (text, expectedOmega) => {
  const { omegas, phasesDeg } = sampleText(text, { omegaMax: 5 });
  const breakOmegas = omegas.filter((_, index) => Number.isNaN(phasesDeg[index]));

  expect(breakOmegas).toEqual([expect.closeTo(expectedOmega, 6)]);
});

it('yields a rising progress at each sample of a response with a derivative', () => {
  const response = createResponse('derivative(1/(s+x),x,1)');
  const progress = [...sampleFrequencyResponse(response, { ...GRID, sampleCount: 100 })];

  expect(progress.length).toBeGreaterThan(100);
  expect(progress.every((value, index) => value > (progress[index - 1] ?? 0) && value < 1)).toBe(
    true,
  );
});

it('gives a zero on the axis a magnitude of -∞ and a pole one of +∞', () => {
  const { magnitudesDb } = sampleText('(1-exp(-s))/(s*(s^2+4))', { omegaMax: 15 });

  expect(magnitudesDb.filter((value) => !Number.isFinite(value))).toEqual([
    Infinity,
    -Infinity,
    -Infinity,
  ]);
});

it('yields after every hundred samples or fewer of 30 resonances', () => {
  const response = createResponse('sum(1/(s^2+0.02*n*s+n^2),n,1,30)');

  expect([...sampleFrequencyResponse(response, GRID)].length).toBeGreaterThan(
    GRID.sampleCount / 100,
  );
});
