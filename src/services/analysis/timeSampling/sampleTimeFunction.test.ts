import fc from 'fast-check';
import sortedIndex from 'lodash/sortedIndex';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { resolveText } from '@/tests/support/resolveText';

import { sampleTimeFunction } from './sampleTimeFunction';
import { findTimeFeatures } from './timeFeatures';
import { compileExpression } from '../../expression/compileExpression';
import { runToCompletion } from '../../scheduling/task';

const GRID = { tMin: 0, tMax: 10, sampleCount: 1000, columnCount: 340 };
const COLUMN_WIDTH = GRID.tMax / GRID.columnCount;

function createTask(text, onEvaluate = () => {}) {
  const tree = resolveText(text);
  const options = { parameterValues: {}, profile: 'plot' };
  const { evaluate } = compileExpression(tree, options);
  function evaluateAndNotify(t) {
    onEvaluate();
    return evaluate(t);
  }
  return sampleTimeFunction(evaluateAndNotify, { ...GRID, ...findTimeFeatures(tree, options) });
}

function sampleText(text) {
  return runToCompletion(createTask(text));
}

/** Returns the time at which each run of NaN samples starts. */
function listBreakTimes({ times, re }) {
  return times.filter((_, index) => Number.isNaN(re[index]) && !Number.isNaN(re[index - 1]));
}

/** A sample on the boundary of two columns belongs to both. */
function listColumnRanges({ times, re }) {
  return Array.from({ length: GRID.columnCount }, (_, columnIndex) => {
    const t = (columnIndex + 0.5) * COLUMN_WIDTH;
    const values = re.slice(
      sortedIndex(times, t - 0.501 * COLUMN_WIDTH),
      sortedIndex(times, t + 0.501 * COLUMN_WIDTH),
    );
    return { t, min: Math.min(...values), max: Math.max(...values) };
  });
}

it('returns strictly ascending times from tMin to tMax', () => {
  const { times } = sampleText('tan(t)+u(t-3)');
  expect([times[0], times.at(-1)]).toEqual([0, 10]);
  expect(times.filter((t, index) => t <= times[index - 1])).toEqual([]);
});

it('returns the same samples every time', () => {
  expect(sampleText('sin(100*t)')).toEqual(sampleText('sin(100*t)'));
});

it('adds few samples to a smooth curve', () => {
  expect(sampleText('sin(2*pi*t)').times.length).toBeLessThan(1.25 * GRID.sampleCount);
});

it.each(['u(t-pi)', 'u(t^2-2)'])('confines the step of %s to a fifth of a column', (text) => {
  const { times, re } = sampleText(text);
  const index = re.indexOf(1);
  expect(times[index] - times[index - 1]).toBeLessThanOrEqual(COLUMN_WIDTH / 5);
});

describe('breaks', () => {
  it.each([
    ['tan(t)', [0.5 * Math.PI, 1.5 * Math.PI, 2.5 * Math.PI]],
    ['1/(t-5)', [5]],
    ['1/(t^2-2)^2', [Math.SQRT2]],
    ['t+0.001/(t-pi)', [Math.PI]],
  ])('breaks %s at each pole', (text, poleTimes) => {
    expect(listBreakTimes(sampleText(text))).toEqual(poleTimes.map((t) => expect.closeTo(t, 9)));
  });

  it('breaks at every pole of a tangent of any frequency', () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 1000 }), (hundredths) => {
        const omega = hundredths / 100;
        const poleCount = Math.round((omega * GRID.tMax) / Math.PI);
        expect(listBreakTimes(sampleText(`tan(${omega}*t)`))).toHaveLength(poleCount);
      }),
      { ...PROPERTY_OPTIONS, numRuns: Math.ceil(PROPERTY_OPTIONS.numRuns / 10) },
    );
  });

  it.each(['floor(t)', 'sin(t)/t', '(t^2-25)/(t-5)', 'atan(1/(t-pi))', '1/((t-5)^2+1e-8)'])(
    'does not break %s',
    (text) => {
      expect(listBreakTimes(sampleText(text))).toEqual([]);
    },
  );

  it.each(['t/0', '0/(0*t)'])('has no finite sample for %s', (text) => {
    expect(sampleText(text).re.filter(Number.isFinite)).toEqual([]);
  });
});

describe('a fast waveform', () => {
  it.each([
    ['sin(2*pi*1000*t)', -1, 1],
    ['sin(2*pi*1e9*t)', -1, 1],
    ['sin(2*pi*99.9*t)', -1, 1],
    ['sin(2*pi*(50*t+100*t^2))', -1, 1],
    ['sin(2*pi*697*t)+sin(2*pi*1209*t)', -2, 2],
    ['u(sin(2*pi*1000*t))', 0, 1],
    ['u(0.01-50*t+floor(50*t))', 0, 1],
  ])('%s fills every column from %p to %p', (text, expectedMin, expectedMax) => {
    const tolerance = { absolute: 0.02 * (expectedMax - expectedMin) };
    for (const { min, max } of listColumnRanges(sampleText(text))) {
      expectCloseTo(min, expectedMin, tolerance);
      expectCloseTo(max, expectedMax, tolerance);
    }
  });

  it('follows an amplitude modulation', () => {
    for (const { t, max } of listColumnRanges(sampleText('(2+sin(t))*sin(2*pi*1000*t)'))) {
      expectCloseTo(max, 2 + Math.sin(t), { absolute: 0.05 });
    }
  });
});

it.each([
  ['u(t-2)-u(t-2.000001)', 1],
  ['u(1e-6-abs(t-pi))', 1],
  ['exp(-(t-pi)^2/1e-12)', 1],
  ['1e6*t*exp(-1e6*t)', 1 / Math.E],
])('reaches the top of the narrow pulse %s', (text, expected) => {
  expectCloseTo(Math.max(...sampleText(text).re), expected, { relative: 0.005 });
});

it('draws every pulse of a slow train of narrow pulses', () => {
  const { re } = sampleText('u(sin(2*pi*t)-0.999999)');
  expect(re.filter((value, index) => value > re[index - 1])).toHaveLength(10);
});

it.each([
  [5, 1.1823],
  [50, 1.179],
  [200, 1.179],
])('reaches the overshoot of a Fourier series of %i terms', (termCount, expected) => {
  const { re } = sampleText(`4/pi*sum(sin((2*n-1)*t)/(2*n-1),n,1,${termCount})`);
  expectCloseTo(Math.max(...re), expected, { absolute: 5e-4 });
});

describe('a complex function', () => {
  it.each([
    ['exp(j*t)', true],
    ['sqrt(t-0.1)', true],
    ['exp(j*t)^2*exp(-2*j*t)', false],
  ])('%s has isComplex %p', (text, expected) => {
    expect(sampleText(text).isComplex).toBe(expected);
  });

  it('has the envelope of its imaginary part filled too', () => {
    const { times, im } = sampleText('t+j*sin(2*pi*1000*t)');
    const maxima = listColumnRanges({ times, re: im }).map(({ max }) => max);
    expect(Math.min(...maxima)).toBeGreaterThan(0.98);
  });
});

describe('an integral at every sample', () => {
  const TEXT = 'integral(sin(x),x,0,t)';

  it('yields after each evaluation', () => {
    const onEvaluate = jest.fn();
    const progressValues = [...createTask(TEXT, onEvaluate)];
    expect(progressValues.length).toBeGreaterThanOrEqual(onEvaluate.mock.calls.length);
  });

  it('reports progress that never decreases or exceeds 1', () => {
    const progressValues = [...createTask(TEXT), 1];
    expect(progressValues.filter((value, index) => value < progressValues[index - 1])).toEqual([]);
  });
});
