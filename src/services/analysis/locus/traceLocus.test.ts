import fc from 'fast-check';
import unzip from 'lodash/unzip';

import { createLoop } from '@/tests/support/createLoop';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { traceLocus } from './traceLocus';
import {
  addComplex,
  createComplex,
  getDistance,
  isFiniteComplex,
  scaleComplex,
} from '../../math/complex';
import { runToCompletion } from '../../scheduling/task';

const REGION = { center: createComplex(-2), radius: 9, resolution: 0.02 };

function traceBranches(text, region = REGION, signs = [1]) {
  const samples = runToCompletion(traceLocus(createLoop(text), region, signs));
  return unzip(samples.map(({ poles }) => poles));
}

function getMinDistance(points, target) {
  return Math.min(...points.map((point) => getDistance(point, target)));
}

function listMidpoints(branch) {
  return branch.slice(1).map((point, index) => scaleComplex(addComplex(point, branch[index]), 0.5));
}

it('runs from a pole to a zero', () => {
  const [branch] = traceBranches('a*(s+3)/(s+1)');

  expect([branch[0].re, branch.at(-1).re]).toEqual([expect.closeTo(-1, 1), expect.closeTo(-3, 1)]);
});

describe.each([
  ['a gain', 'a/(s*(s+1)*(s+4))', (Math.sqrt(13) - 5) / 3, 2],
  ['a nonlinear parameter', 'a^2/(s*(s+1)*(s+4))', (Math.sqrt(13) - 5) / 3, 2],
  ['a return to the real axis', 'a*(s+3)/(s*(s+1))', -3 - Math.sqrt(6), 2],
  ['three branches', 'a*(s+1)/(s^2*(s+9))', -3, 3],
])('the breakaway point of %s', (_title, text, breakaway, branchCount) => {
  it('lies on each branch that meets there', () => {
    const branches = traceBranches(text).filter(
      (branch) => getMinDistance(branch, createComplex(breakaway)) < 0.5,
    );

    expect(branches).toHaveLength(branchCount);
  });

  it('breaks no branch', () => {
    expect(traceBranches(text).flat().every(isFiniteComplex)).toBe(true);
  });
});

it.each([
  ['the whole locus', REGION],
  [
    'a view zoomed 1,000 times',
    { center: createComplex(-3, Math.sqrt(6)), radius: 9e-3, resolution: 2e-5 },
  ],
])('keeps its chords within a point of a circular locus in %s', (_title, region) => {
  const errors = traceBranches('a*(s+3)/(s*(s+1))', region)
    .flatMap(listMidpoints)
    .filter((point) => getDistance(point, region.center) < 2 * region.radius)
    .map(({ re, im }) => Math.min(Math.abs(im), Math.abs(Math.hypot(re + 3, im) - Math.sqrt(6))));

  expect(errors.length).toBeGreaterThan(0);
  expect(Math.max(...errors)).toBeLessThan(region.resolution);
});

it.each([0.02, 0.013, 0.007, 0.001])(
  'continues the right pole as the upper one at a resolution of %d',
  (resolution) => {
    const [branch] = traceBranches('a/(s*(s+1)*(s+4))', { ...REGION, resolution });

    expect(branch.at(-1).im).toBeGreaterThan(0);
  },
);

it('draws no line across the plane for a pole that passes through infinity', () => {
  const [branch] = traceBranches('a*(1-s)/(s+2)');

  const crossings = branch.slice(1).filter((point, index) => point.re * branch[index].re < 0);
  expect(crossings).toEqual([]);
});

it('includes negative values when asked', () => {
  const [branch] = traceBranches('a/(s+1)', REGION, [-1, 1]);

  expect(branch[0].re).toBeGreaterThan(REGION.radius);
});

it('has a sample beside every closed-loop pole in view, at each of its values', () => {
  fc.assert(
    fc.property(loopArbitrary, fc.nat(), (text, index) => {
      const loop = createLoop(`a*${text}`);
      const samples = runToCompletion(traceLocus(loop, REGION, [1]));
      const { value, poles } = samples[index % samples.length];

      const errors = runToCompletion(loop.solvePoles(value))
        .filter((pole) => getDistance(pole, REGION.center) < REGION.radius)
        .map((pole) => getMinDistance(poles, pole));
      expect(Math.max(0, ...errors)).toBeLessThan(REGION.resolution);
    }),
    PROPERTY_OPTIONS,
  );
});
