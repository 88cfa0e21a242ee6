import range from 'lodash/range';

import { evaluateText } from '@/tests/support/evaluateText';
import { evaluateValue } from '@/tests/support/evaluateValue';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { parseText } from '@/tests/support/parseText';
import { createInput, resolveText } from '@/tests/support/resolveText';

import { compileExpression } from '../compileExpression';
import { clearResultCache } from '../decimal/resultCache';
import { createEvaluationTask } from '../evaluateRow';

const LIVE = { profile: 'live' };

beforeEach(clearResultCache);

describe('nesting', () => {
  it.each([
    ['integral(integral(1,y,0,sqrt(1-x^2)),x,0,1)', Math.PI / 4],
    ['integral(integral(abs(x-y),y,0,1),x,0,1)', 1 / 3],
    ['integral(integral(exp(-x^2-y^2),y,-7,7),x,-7,7)', Math.PI],
    ['integral(integral(u(1-x^2-y^2),y,0,1),x,0,1)', Math.PI / 4],
    ['integral(derivative(exp(y),y,x),x,0,1)', Math.E - 1],
    ['derivative(integral(exp(-y^2),y,0,x),x,1)', 1 / Math.E],
    ['derivative(derivative(ln(y),y,x),x,1e-3)', -1e6],
  ])('evaluates %s', (text, expected) => {
    expectCloseTo(evaluateValue(text), expected, { relative: 1e-9 });
  });

  it('lets an inner variable shadow an outer one of the same name', () => {
    expectCloseTo(evaluateValue('integral(derivative(x^2,x,x)*x,x,0,3)'), 18, { relative: 1e-13 });
  });
});

describe('the live budget', () => {
  it.each([
    ['an endless refinement', 'integral(sin(x^2),x,0,1000)'],
    ['a triple integral', 'integral(integral(integral(z,z,0,y),y,0,x),x,0,2)'],
    ['a costly body', `integral(${Array(30).fill('factorial(x)').join('+')},x,0,1)`],
    ['a long sum', 'sum(1/n,n,1,100000)'],
    ['deeply nested derivatives', `${'derivative(x*'.repeat(20)}x${',x,x)'.repeat(20)}`],
  ])('runs out on %s', (_title, text) => {
    expect(evaluateText(text, LIVE)).toEqual({ status: 'overBudget' });
  });

  it.each([
    'integral(x^3/(exp(x)-1),x,0,1/0)',
    'integral(exp(-x^2),x,-1/0,1/0)',
    'integral((325*sin(2*pi*50*x))^2,x,0,1)',
    'integral(1/sqrt(1-x^2),x,-1,1)',
    'integral(sin(x)/x,x,0,inf)',
    'sum(1/n^2,n,1,10000)',
    'derivative(20*log10(abs(10/((1+j*x)*(1+j*x/10)^2))),x,3)',
  ])('covers %s', (text) => {
    expect(evaluateText(text, LIVE).status).toBe('value');
  });

  it('gives the same digits as the final budget', () => {
    const text = 'integral(exp(-x)*sin(3*x),x,0,5)';
    const expected = evaluateValue(text);
    clearResultCache();
    expect(evaluateValue(text, LIVE)).toEqual(expected);
  });

  it('suffices to detect a pole', () => {
    expect(evaluateText('1+integral(tan(x),x,0,2)', LIVE).error).toEqual({
      message: 'Integral did not converge',
      path: [2],
    });
  });
});

describe('"="', () => {
  function listProgress(text) {
    return [...createEvaluationTask(createInput(parseText(text)), 'final')];
  }

  it('yields between the samples of the outermost template', () => {
    expect(listProgress('integral(integral(x+y,y,0,x),x,0,5)').length).toBeGreaterThan(64);
  });

  it('reports progress that never decreases or exceeds 1', () => {
    const progressValues = [...listProgress('integral(cos(x)/(1+x^2),x,0,inf)'), 1];
    expect(progressValues.filter((value, index) => value < progressValues[index - 1])).toEqual([]);
  });

  it('gives up when one sample of the outermost template would block', () => {
    expect(evaluateText('integral(integral(sin(x*y^2),y,0,1000),x,1,1000)').error.message).toBe(
      'This integral takes too long to calculate',
    );
  });
});

describe('the plot budget', () => {
  function compilePlot(text) {
    const options = { parameterValues: {}, profile: 'plot' };
    return compileExpression(resolveText(text), options);
  }

  it('covers a double integral at each point', () => {
    const { evaluate } = compilePlot('integral(integral(sin(y),y,0,x),x,0,t)');
    expectCloseTo(evaluate(10), 10 - Math.sin(10), { relative: 1e-5 });
  });

  it.each([0.01, 1, 1e3, 1e6])('covers a Laplace transform at %p rad/s', (omega) => {
    const { evaluate } = compilePlot('integral(exp(-x)*exp(-s*x),x,0,inf)');
    const expected = { re: 1 / (1 + omega ** 2), im: -omega / (1 + omega ** 2) };
    expectCloseTo(evaluate(omega), expected, { relative: 1e-4 });
  });

  it.each([
    ['sin(2*pi*1000*x)^2', 5],
    ['abs(sin(2*pi*50*x))', 20 / Math.PI],
    ['1-tanh(3*x)', Math.LN2 / 3],
  ])('covers the running integral of %s, point by point', (body, expected) => {
    const { evaluate } = compilePlot(`integral(${body},x,0,t)`);
    const values = range(1, 41).map((index) => evaluate(index / 4).re);
    expect(values.filter(Number.isNaN)).toEqual([]);
    expectCloseTo(values.at(-1), expected, { relative: 1e-5 });
  });

  it('covers a view far from the lower limit after its first points', () => {
    const { evaluate } = compilePlot('integral(sin(2*pi*60*x)^2,x,0,t)');
    const values = range(20, 25).map(evaluate);
    expectCloseTo(values.at(-1), 12, { relative: 1e-5 });
  });

  it.each([
    ['integral(x,x,0,t)', [4.5, 0.5, 2, 0.5]],
    ['integral(x,x,t-1,t)', [2.5, 0.5, 1.5, -1.5]],
    ['integral(t,x,0,t)', [9, 1, 4, 1]],
    ['integral(1/(x-2.5)^2,x,0.5,t)', [NaN, 1 / 6, 1.5, -3 / 14]],
  ])('evaluates %s at times in any order', (text, expected) => {
    const { evaluate } = compilePlot(text);
    const actual = [3, 1, 2, -1].map((time) => evaluate(time).re);
    expect(actual.map((x) => x.toFixed(5))).toEqual(expected.map((x) => x.toFixed(5)));
  });

  it('runs out on a triple integral', () => {
    const { evaluate, getFailure } = compilePlot(
      'integral(integral(integral(z,z,0,y),y,0,x),x,0,t)',
    );
    evaluate(1);
    expect(getFailure().message).toBe('This integral takes too long to calculate');
  });
});

it.each([
  ['integral(x,x,0,j)', 'The limits of an integral must be real'],
  ['derivative(x,x,j)', 'The point of a derivative must be real'],
  ['integral(floor(j*x),x,0,1)', 'floor is not defined for complex numbers'],
  ['integral(exp(-x^2),x,40,inf)', 'A value inside this expression is too large or too small'],
  ['derivative(exp(x),x,800)', 'A value inside this expression is too large or too small'],
])('names the cause when %s fails', (text, message) => {
  expect(evaluateText(text).error.message).toBe(message);
});

it('ignores a failure at a trial step of a derivative', () => {
  expect(evaluateValue('derivative(x*u(sqrt(x)),x,0.01)').re).toBe(1);
});

it('applies the angle unit to the body', () => {
  const actual = evaluateValue('integral(sin(x),x,0,180)', { angleUnit: 'deg' });
  expectCloseTo(actual, 360 / Math.PI, { relative: 1e-10 });
});
