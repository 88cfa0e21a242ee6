import { expectCloseTo } from '@/tests/support/expectCloseTo';

import { integrateAdaptively } from './adaptiveSimpson';
import { computeIntegral } from './computeIntegral';
import { extrapolateSeries } from './epsilonAlgorithm';
import { substituteTanhSinh } from './tanhSinh';
import { createSearchGrid, findZeros, resolvePhase } from './zeroSearch';
import { runToCompletion } from '../../scheduling/task';
import { createComplex } from '../complex';
import { createRoundedEstimate } from '../estimate';

const OPTIONS = { tolerance: 1e-11, stepCount: 64 };

function wrapReal(f) {
  return (x) => createRoundedEstimate(createComplex(f(x)));
}

describe('adaptive Simpson', () => {
  function integrateUnitRange(f) {
    const segment = substituteTanhSinh({ f: wrapReal(f), lower: 0, upper: 1 });
    return runToCompletion(integrateAdaptively([segment], OPTIONS));
  }

  it.each([
    ['a smooth function', Math.exp, Math.E - 1],
    ['an unlisted corner', (x) => Math.abs(x - 0.3), 0.29],
    ['an unlisted jump', (x) => (x < 0.3 ? 1 : 0), 0.3],
    ['1,000 periods', (x) => Math.sin(1000 * Math.PI * x) ** 2, 0.5],
  ])('integrates %s within its error', (_title, f, expected) => {
    const { value, error } = integrateUnitRange(f);
    expectCloseTo(value, expected, { absolute: Math.min(error, 2e-10) });
  });

  it('refines only around a jump', () => {
    const f = jest.fn((x) => (x < 0.3 ? 1 : 0));
    integrateUnitRange(f);
    expect(f.mock.calls.length).toBeLessThan(3000);
  });
});

describe('the epsilon algorithm', () => {
  function sumSeries(getTerm) {
    function* computeTerm(index) {
      return { ...wrapReal(getTerm)(index), magnitude: Math.abs(getTerm(index)) };
    }
    const options = { tolerance: 1e-10, maxTermCount: 40, maxTermRatio: 1 };
    return runToCompletion(extrapolateSeries(computeTerm, options));
  }

  it.each([
    ['the alternating harmonic series', (n) => (-1) ** n / (n + 1), Math.LN2],
    ['a slow geometric series', (n) => 0.99 ** n, 100],
  ])('sums %s', (_title, getTerm, expected) => {
    expectCloseTo(sumSeries(getTerm).value, expected, { relative: 1e-10 });
  });

  it.each([
    ['a growing geometric series', (n) => 2 ** n],
    ['the harmonic series', (n) => 1 / (n + 1)],
    ['a series that it cannot accelerate', (n) => 1 / (n + 1) ** 2],
  ])('finds no limit for %s', (_title, getTerm) => {
    expect(sumSeries(getTerm)).toBeNull();
  });
});

describe('the zero search', () => {
  const grid = createSearchGrid(0, 10, 16, []);

  it.each([
    ['a sign change', (x) => x * x - 2, [Math.SQRT2]],
    ['two zeros within one step', (x) => (x - 3) ** 2 - 1e-8, [2.9999, 3.0001]],
    ['a narrow minimum', (x) => (x - 3) ** 2 + 1e-16, [3]],
    ['nothing at a broad minimum', (x) => (x - 3) ** 2 + 100, []],
  ])('finds %s', (_title, g, expected) => {
    const zeros = runToCompletion(findZeros((x) => createComplex(g(x)), grid));
    expect(zeros).toEqual(expected.map((x) => expect.closeTo(x, 8)));
  });

  it('gives up on a phase with too many periods', () => {
    expect(runToCompletion(resolvePhase(grid, (x) => 1e6 * x))).toBeNull();
  });
});

describe('computeIntegral', () => {
  function integrateFunction(f, upper, isComplete = true) {
    function* findBreakpoints() {
      return { points: [], isComplete };
    }
    const integrand = { f: wrapReal(f), findBreakpoints, phases: [] };
    return runToCompletion(computeIntegral(integrand, 0, upper, OPTIONS));
  }

  it('fails when the breakpoints are incomplete', () => {
    expect(integrateFunction(Math.exp, 1, false)).toBeNull();
  });

  it('fails after 100,000 evaluations', () => {
    const f = jest.fn((x) => Math.sin(x * x));
    expect(integrateFunction(f, 1e4)).toBeNull();
    expect(f).toHaveBeenCalledTimes(1e5);
  });
});
