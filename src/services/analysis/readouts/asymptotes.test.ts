import fc from 'fast-check';

import { createResponse } from '@/tests/support/createResponse';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { computeAsymptotes } from './asymptotes';

const RANGE = { omegaMin: 0.01, omegaMax: 1000 };

function listVertices(text, quantity) {
  const { omegas, values } = computeAsymptotes(createResponse(text), RANGE)[quantity];
  return omegas
    .map((omega, index) => `${+omega.toPrecision(4)}: ${+values[index].toFixed(6)}`)
    .join(', ');
}

it.each([
  ['breaks at a real pole', '10/(s+1)', '0.01: 20, 1: 20, 1000: -40'],
  ['breaks once at a resonance', '100/(s^2+s+100)', '0.01: 0, 10: 0, 1000: -80'],
  ['includes a corner below the range', '1/(1000*s+1)', '0.01: -20, 1000: -120'],
])('the magnitude %s', (_title, text, expected) => {
  expect(listVertices(text, 'magnitude')).toBe(expected);
});

it.each([
  ['falls over two decades at a real pole', '1/(s+1)', '0.01: 0, 0.1: 0, 10: -90, 1000: -90'],
  ['falls at a right-half-plane zero', '(1-s)/s', '0.01: -90, 0.1: -90, 10: -180, 1000: -180'],
  [
    'falls over 2ζ decades at a resonance',
    '1/(s^2+s+1)',
    '0.01: 0, 0.3162: 0, 3.162: -180, 1000: -180',
  ],
  ['steps at an undamped pole', '1/(s^2+4)', '0.01: 0, 2: 0, 2: -180, 1000: -180'],
])('the phase %s', (_title, text, expected) => {
  expect(listVertices(text, 'phase')).toBe(expected);
});

it.each(['exp(-s)/s', 's^1.5', '1/(s+j)', '0/s'])('%s has none', (text) => {
  expect(computeAsymptotes(createResponse(text), RANGE)).toBeNull();
});

it('meets the curve far from every corner', () => {
  // The corners of a random loop lie between 0.01 and 100, and one more is added at 1e10.
  fc.assert(
    fc.property(loopArbitrary, fc.constantFrom(1e-6, 1e6, 1e14), (loop, omega) => {
      const response = createResponse(`${loop}/(1+s/1e10)`);
      const { magnitude, phase } = computeAsymptotes(response, { omegaMin: 1e-9, omegaMax: omega });
      const expected = response.evaluatePoint(omega);

      expect(magnitude.values.at(-1)).toBeCloseTo(expected.magnitudeDb, 4);
      expect(phase.values.at(-1)).toBeCloseTo(expected.phaseDeg, 1);
    }),
    PROPERTY_OPTIONS,
  );
});
