import { createResponse } from '@/tests/support/createResponse';

import { sampleNyquistCurve } from './sampleNyquistCurve';
import { runToCompletion } from '../scheduling/task';

function sampleText(text, region) {
  return runToCompletion(sampleNyquistCurve(createResponse(text), { sampleCount: 1000, region }));
}

function getLongestChord({ re, im }) {
  return Math.max(
    ...re.slice(1).map((x, index) => Math.hypot(x - re[index], im[index + 1] - im[index])),
  );
}

it.each(['1/(1e9*s+1)', '1/(1e-9*s+1)'])('traces %s from 1 to the origin', (text) => {
  const { re } = sampleText(text);

  expect([re[0], re.at(-1)]).toEqual([expect.closeTo(1, 4), expect.closeTo(0, 4)]);
});

it('traces the circle of a sharp resonance in short chords', () => {
  expect(getLongestChord(sampleText('2e-6*s/(s^2+2e-6*s+1)'))).toBeLessThan(0.06);
});

it('traces the spiral of a delay in short chords', () => {
  expect(getLongestChord(sampleText('exp(-s)/(s+1)'))).toBeLessThan(0.06);
});

it('stops an endless circle before its chords grow', () => {
  expect(getLongestChord(sampleText('exp(-s)'))).toBeLessThan(0.1);
});

it('breaks the curve at an undamped pole', () => {
  expect(sampleText('1/((s+1)*(s^2+4))').re.filter(Number.isNaN)).toHaveLength(1);
});

it('passes through the origin at an undamped zero', () => {
  const { omegas, re, im } = sampleText('(s^2+4)/(s+1)^3');
  const index = omegas.indexOf(2);

  expect([re[index], im[index]]).toEqual([0, 0]);
});

it('adds points inside a region that is zoomed in on', () => {
  const region = { reMin: 0.4999, reMax: 0.5001, imMin: -0.5001, imMax: -0.4999 };
  const { re } = sampleText('1/(s+1)', region);

  expect(re.filter((x) => x > region.reMin && x < region.reMax).length).toBeGreaterThan(20);
});
