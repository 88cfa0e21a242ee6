import fc from 'fast-check';

import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { resolveRow } from '@/tests/support/resolveText';

import { formatSolution } from './formatSolution';
import { solveResult } from './solveResult';
import { runToCompletion } from '../../scheduling/task';

const UNKNOWN = { symbolId: 'x', start: 1, min: 0, max: 10, isInteger: false };

function createTask(text, target, { part = 'value', ...unknown } = {}) {
  return solveResult(resolveRow(parseText(text)), { ...UNKNOWN, ...unknown }, part, target);
}

function solveText(text, target, options?) {
  return runToCompletion(createTask(text, target, options));
}

function listSolutionTexts(text, target, options?) {
  return solveText(text, target, options).solutions.map(({ value }) => formatSolution(value, 5));
}

describe('the search', () => {
  it.each([
    ['decades below the slider', '1/(2*pi*10k*x)', 1000, ['15.915n']],
    ['hundreds of decades above it', 'ln(x)', 600, ['3.773e260']],
    ['on a steep exponential', '1e-14*(exp(x/0.02585)-1)-(5-x)/1k', 0, ['0.69249']],
    ['of either sign, nearest first', '1/x^2', 0.25, ['2', '−2']],
    ['at 0', 'exp(x)', 1, ['0']],
    ['beside a pole', '1/(x-2.345)', 1e4, ['2.3451']],
    ['beside the edge of the domain', 'sqrt(x-2)', 0.01, ['2.0001']],
    ['on the edge of the domain', 'sqrt(x^3-2)', 0, ['1.2599']],
    ['on both flanks of a narrow peak', 'exp(-(x-500)^2)', 0.5, ['499.17', '500.83']],
    ['where the result only touches the target', 'x*exp(-x/pi)/pi*e', 1, ['3.1416']],
    ['on a plateau', 'floor(x)', 3, ['3']],
    ['that cancellation hides from doubles', 'sqrt(1+x^3)-1', 4e-30, ['200p']],
    ['that doubles move, beside one that they find', '1-(1-x)^1000', 1e-15, ['2', '1e−18']],
    ['as the limit of an integral', 'integral(exp(-y^2),y,0,x)', 0.5, ['0.55104']],
    ['inside an integral', 'integral(exp(-x*y)*cos(y),y,0,inf)', 0.3, ['0.33333', '3']],
    ['as the point of a derivative', 'derivative(y*exp(-y/3),y,x)', 0, ['3']],
  ])('finds a solution %s', (_title, text, target, expected) => {
    expect(listSolutionTexts(text, target)).toEqual(expected);
  });

  it.each([
    ['a pole', '1/x', 0],
    ['a pole between grid points', '1/(x^2-2)', 0],
    ['a jump', 'floor(x)', 1000000.5],
    ['a faint jump', 'x+1e-6*u(x-3)', 3.0000005],
    ['a hole', 'sin(x)/x', 1],
    ['an asymptote that underflows', 'exp(-x)', 0],
    ['an asymptote that rounds', 'tanh(x)', 1],
    ['a near miss', 'sin(x)', 1.0000001],
    ['a complex value', 'sqrt(x)', -1],
    ['a sign change within one ulp of a huge angle', '1/sin(x)', 0.5],
  ])('does not take %s for a solution', (_title, text, target) => {
    expect(listSolutionTexts(text, target)).toEqual([]);
  });

  it('lists the six nearest solutions of a periodic function', () => {
    expect(listSolutionTexts('tan(x*pi/180)', 1)).toEqual([
      '45',
      '−135',
      '225',
      '−315',
      '405',
      '−495',
    ]);
  });

  it('finds the solution at which it starts', () => {
    expect(listSolutionTexts('exp(x)', 2, { start: Math.LN2 })).toEqual(['0.69315']);
  });

  it('tries only integers for the limit of a sum', () => {
    expect(listSolutionTexts('sum(n,n,1,x)', 7626, { isInteger: true })).toEqual(['123']);
  });

  it('keeps every digit despite cancellation', () => {
    const [{ value }] = solveText('1/sqrt(1-(x/299792458)^2)-1', 5e-15).solutions;
    expect(formatSolution(value, 15)).toBe('29.9792457999999');
  });

  it('gives each solution an error that contains the true value and leaves 14 digits', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999 }), fc.integer({ min: -20, max: 20 }), (a, n) => {
        const [{ value }] = solveText(`exp(-x/${a}e${n})`, 0.5).solutions;
        const expected = Number(`${a}e${n}`) * Math.LN2;
        expectCloseTo(Number(value.re), expected, {
          absolute: Number(value.error),
          relative: 3e-16,
        });
        expect(Number(value.error)).toBeLessThan(5e-15 * expected);
      }),
      { ...PROPERTY_OPTIONS, numRuns: Math.ceil(PROPERTY_OPTIONS.numRuns / 50) },
    );
  });

  it('reports progress that never decreases or exceeds 1', () => {
    const progressValues = [...createTask('atan(x)', 2), 1];
    expect(progressValues.filter((value, index) => value < progressValues[index - 1])).toEqual([]);
  });
});

describe('a complex result', () => {
  const SERIES_CIRCUIT = '10+j*x*1m+1/(j*x*300n)';

  it.each([
    ['magnitude', '1/(1+j*x/1k)', 0.5, '1.7321k'],
    ['magnitude', SERIES_CIRCUIT, 10, '57.735k'],
    ['angle', '1/(1+j*x/1k)', -45, '1k'],
    ['angle', '1/(1+j*x)^3', 180, '1.7321'],
    ['re', '1/(1+j*x)', 0.1, '3'],
    ['im', SERIES_CIRCUIT, 0, '57.735k'],
    ['value', SERIES_CIRCUIT, 10, '57.735k'],
  ])('has the %s of %s equal to %p', (part, text, target, expected) => {
    expect(listSolutionTexts(text, target, { part })[0]).toBe(expected);
  });

  it('has no angle where it is 0', () => {
    expect(listSolutionTexts('j*x/(1+j*x)', 0, { part: 'angle' })).toEqual([]);
  });
});

describe('a polynomial', () => {
  it.each([
    ['x^3+6*x^2+11*x+20', ['−0.72585 + 1.9673j', '−0.72585 − 1.9673j', '−4.5483']],
    ['x^2+j*x+1', ['0.61803j', '−1.618j']],
    ['x^3-x', ['1', '0', '−1']],
    ['1e-24*x^2+x/1G+1', ['−1G', '−1e15']],
  ])('%s has every root listed', (text, expected) => {
    expect(listSolutionTexts(text, 0)).toEqual(expected);
  });

  it('has a repeated root listed once, with its multiplicity', () => {
    const { solutions } = solveText('(x-0.1)^5*(x^2+2)^2', 0);
    expect(
      solutions.map(({ value, multiplicity }) => [formatSolution(value, 10), multiplicity]),
    ).toEqual([
      ['0.1', 5],
      ['1.414213562j', 2],
      ['−1.414213562j', 2],
    ]);
  });

  it("keeps every digit of the roots of Wilkinson's polynomial", () => {
    const roots = Array.from({ length: 20 }, (_, index) => String(index + 1));
    const { solutions } = solveText(roots.map((root) => `(x-${root})`).join('*'), 0);
    expect(solutions.map(({ value }) => formatSolution(value, 15))).toEqual(roots);
  });

  it('has all 60 roots of a compound interest formula', () => {
    expect(listSolutionTexts('(1+x)^60', 2)).toHaveLength(60);
  });

  it('has only its real roots listed above degree 100', () => {
    expect(listSolutionTexts('(1+x)^360', 2)).toEqual(['1.9273m', '−2.0019']);
  });

  it('passes the error of a coefficient on to its roots', () => {
    const [{ value }] = solveText('x^2-sum((-10)^n/factorial(n),n,0,100)', 0).solutions;
    expect(formatSolution(value, 15)).toBe('6.73795m');
  });

  it.each([
    [0, 'identity'],
    [1, 'all'],
  ])('x − x = %p lists nothing, with the coverage %p', (target, coverage) => {
    expect(solveText('x-x', target)).toEqual({ solutions: [], coverage });
  });
});
