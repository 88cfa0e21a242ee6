import groupBy from 'lodash/groupBy';
import zip from 'lodash/zip';

import { createStep } from '@/tests/support/createStep';
import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { sampleStepResponse } from './sampleStepResponse';
import { runToCompletion } from '../../scheduling/task';

const COLUMN_COUNT = 50;

function sampleText(text, min, max, options = {}) {
  return runToCompletion(sampleStepResponse(createStep(text, options), { min, max }, COLUMN_COUNT));
}

/** Returns the height of the drawn curve in each fifth of the range. */
function listHeights(text, tMax) {
  const { times, values } = sampleText(text, 0, tMax);
  const points = zip(times, values).filter(([time]) => time < tMax);
  const columns = groupBy(points, ([time]) => Math.floor((5 * time) / tMax));
  return Object.values(columns)
    .map((column) => column.map(([, value]) => value))
    .map((column) => Math.max(...column) - Math.min(...column));
}

it('draws feedthrough as a vertical edge at t = 0', () => {
  const { times, values } = sampleText('(3*s+1)/(s+1)', -1, 5);

  expect(zip(times, values).slice(0, 4)).toEqual([
    [-1, 0],
    [-6 / COLUMN_COUNT, 0],
    [0, 0],
    [0, expect.closeTo(3, 12)],
  ]);
});

it('draws each jump of a delayed loop with feedthrough as a vertical edge', () => {
  const { times, values } = sampleText('0.5*exp(-s)', 0, 7.3, { isClosedLoop: true });

  const edgeValues = values.filter((_, index) => Math.abs(times[index] - 3) < 1e-12);
  expect(edgeValues).toEqual([expect.closeTo(0.25, 9), expect.closeTo(0.375, 9)]);
});

it('draws 0 over a range before the step', () => {
  expect(sampleText('1/(s+1)', -2, -1)).toEqual({ times: [-2, -1], values: [0, 0] });
});

it('spans exactly the requested range', () => {
  const { times } = sampleText('1/(s+1)', 2, 3);

  expect([times[0], times.at(-1)]).toEqual([2, 3]);
});

it('shows the true peak of a transient a million times shorter than the range', () => {
  const { values } = sampleText('2/(s^2+2*s+2)', 0, 1e7);

  expectCloseTo(Math.max(...values), 1 + Math.exp(-Math.PI), { relative: 1e-3 });
});

it('fills the envelope of a mode whose period divides the step of the grid', () => {
  const heights = listHeights('1/(s^2+1)', 99_000 * 2 * Math.PI);

  expect(heights).toEqual(Array(5).fill(expect.closeTo(2, 1)));
});

it('fills the sum of the envelopes of two modes that are no harmonics', () => {
  const heights = listHeights('1/(s^2+1)+5/(s^2+5)', 1e6);

  expect(heights).toEqual(Array(5).fill(expect.closeTo(4, 9)));
});

it.each([
  ['1:2', '1/(s^2+1)+4/(s^2+4)', 3.125],
  ['2:3', '4/(s^2+4)+9/(s^2+9)', 3.634],
  ['1:2:3', '1/(s^2+1)+4/(s^2+4)+9/(s^2+9)', 4.316],
  ['1:2, beside an unrelated mode', '1/(s^2+1)+4/(s^2+4)+7/(s^2+7)', 5.125],
])(
  'fills only the height of the waveform of harmonics in the ratio %s',
  (_title, text, expected) => {
    expect(listHeights(text, 1e6)).toEqual(Array(5).fill(expect.closeTo(expected, 1)));
  },
);

it.each([
  ['a beat over many columns', '1/(s^2+1)+1/(s^2+1.00004)', 4],
  ['a beat over two columns', '1/(s^2+1)+1/(s^2+1.0004)', 4],
  ['three modes', '1/(s^2+1)+2/(s^2+2)+5/(s^2+5)', 6],
])('reaches the highest crest of %s', (_title, text, expected) => {
  const { values } = sampleText(text, 1e5, 1e6);

  expect(Math.max(...values)).toBeCloseTo(expected, 1);
});

it('does not break the line where the cycles are finer than the resolution of t', () => {
  const { values } = sampleText('1/((s^2+1)*(s^2+2)*(s^2+9))', 0, 1e18);

  expect(values.every(Number.isFinite)).toBe(true);
});

it('ends with values that are not finite once an unstable response overflows', () => {
  expect(Number.isFinite(sampleText('1/(s-1)', 0, 1e9).values.at(-1))).toBe(false);
});
