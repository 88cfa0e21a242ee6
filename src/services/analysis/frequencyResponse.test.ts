import fc from 'fast-check';

import { createResponse } from '@/tests/support/createResponse';
import { expectCloseTo } from '@/tests/support/expectCloseTo';
import { loopArbitrary } from '@/tests/support/loopArbitrary';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { resolveText } from '@/tests/support/resolveText';

import {
  computeFrequencyResponse,
  createFrequencyResponse,
  evaluateResponse,
} from './frequencyResponse';
import { compileExpression } from '../expression/compileExpression';
import { DEGREES_PER_RADIAN } from '../math/angles';

function expectEvaluatorValue(text, omega, angleUnit = 'rad') {
  const options = { angleUnit, parameterValues: {}, profile: 'plot' };
  const expected = compileExpression(resolveText(text, options), options).evaluate(omega);
  const { value } = evaluateResponse(createResponse(text, options), omega);

  expectCloseTo(value, expected, { relative: 1e-7 });
}

describe('value', () => {
  it.each([
    '1000||(1/(1e-6*s))||(0.1*s)',
    '1/(1+j*f/50)',
    '1/(s+1-5*j)',
    '2^(-s)*exp(3-s)',
    'tanh(sqrt(s))/s^1.5',
    'abs(1/(s+1))',
    '(exp(2*s)-3*exp(s)+5)/(exp(s)+0.5*j)',
    '(1+1/s)/(1+(1+1/s)*(1-exp(-s))/(s+2))',
    '((s+1)/(s^2+s+4))^0.7+1/sqrt(s)',
    'integral(exp(-s*x),x,0,1)',
  ])('equals that of the evaluator for %s', (text) => expectEvaluatorValue(text, 3.7));

  it.each(['cos(ω)/s', '2∠(10*ω)', 'e^(j*30°)/s'])('follows degree mode in %s', (text) =>
    expectEvaluatorValue(text, 3.7, 'deg'),
  );

  it('equals that of the evaluator for sums and feedback connections of random loops', () => {
    fc.assert(
      fc.property(loopArbitrary, loopArbitrary, (forward, feedback) =>
        expectEvaluatorValue(`${forward}/(1+${forward}*${feedback})+${feedback}`, 0.73),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('has a finite magnitude in dB where |H| underflows', () => {
    const { magnitudeDb } = evaluateResponse(createResponse('1/(1e4*s+1)^100'), 1e4);

    expect(magnitudeDb).toBeCloseTo(-16000, 6);
  });

  it('is 1 where the open loop of a delayed L/(1 + L) has an undamped pole', () => {
    const response = createResponse('(exp(-s)/(s^2+9))/(1+exp(-s)/(s^2+9))');

    expectCloseTo(evaluateResponse(response, 3).value, 1, { relative: 1e-12 });
  });

  it('is infinite and has no phase at a pole on the axis', () => {
    expect(evaluateResponse(createResponse('1/(s^2+4)'), 2)).toMatchObject({
      magnitudeDb: Infinity,
      phaseDeg: NaN,
    });
  });
});

describe('phase', () => {
  it.each([
    ['starts at 90° for each power of s', '1/s^5', 1, -450],
    ['lags by 180° for a negative gain', '-1/s', 1, -270],
    ['lags through a right-half-plane zero', '1-s', 1, -45],
    ['lags by 180° past each undamped pole pair', '1/(s^4+2*s^2+1)', 2, -360],
    ['leads by 180° past an undamped zero pair', 's^2+1', 2, 180],
    ['counts every turn of a delay', 'exp(-2*s)', 1e5, -2e5 * DEGREES_PER_RADIAN],
    ['counts the turns of a delay inside a loop', 'exp(-s)/(2+exp(-s))', 1000 * Math.PI, -180000],
    ['follows the larger of two delayed terms', '1+2*exp(-s)', 20 * Math.PI, -3600],
    [
      'lags through an unstable zero beside an undamped pole',
      '1+0.01*exp(-s)/(s^2+2)',
      Math.PI,
      -360,
    ],
    ['restarts at each zero of a hold', '(1-exp(-s))/s', 7, (Math.PI - 3.5) * DEGREES_PER_RADIAN],
    ['starts at 0° for a sum with a small power', '1+s^0.2', 1, 9],
    ['passes -180° for a fractional power', '1/s^2.5', 1, -225],
    ['is 0° for a positive formula without s or j', '1/ω^2', 1, 0],
    ['is -180° for a negative formula without s or j', '-ω', 1, -180],
  ])('%s', (_title, text, omega, expectedDeg) => {
    expect(evaluateResponse(createResponse(text), omega).phaseDeg).toBeCloseTo(expectedDeg, 5);
  });

  it('does not depend on the frequencies evaluated before', () => {
    const text = '5*exp(-s)/(s+5*exp(-s))';
    const response = createResponse(text);
    evaluateResponse(response, 1e4);

    expect(evaluateResponse(response, 6)).toEqual(evaluateResponse(createResponse(text), 6));
  });
});

describe('with the sliders C and L at 0', () => {
  const options = { parameterValues: { C: 0, L: 0 } };

  it.each([
    ['drops a delay', '5*exp(-C*s)'],
    ['drops a leading coefficient', '5/(C*s+1)'],
    ['drops an open-circuit branch', '5||(10+1/(C*s))'],
    ['shorts a parallel connection', '5+(C*s)||(1/s)'],
    ['drops a term with an infinite divisor', '5+1/(1+s/C)'],
    ['takes the limit of a divider', '5*(1/(s*C))/(10+s*L+1/(s*C))'],
    ['takes the limit of 0/0', '(5*C*s-C^2)/(C*s)'],
    ['takes the limit of parallel open circuits', '10*s*C*((1/(s*C))||(1/(s*C)))'],
    ['takes the limit inside a constant', 's*(5*C/C)/s'],
  ])('%s and keeps the closed form', (_title, text) => {
    const response = createResponse(text, options);

    expect(response).toMatchObject({ kind: 'closedForm', hasDelay: false });
    expectCloseTo(evaluateResponse(response, 3).value, 5, { relative: 1e-12 });
  });

  it.each(['(C*s)/(L*s)', '(s/C)/(s/L+s/C)', 's*sin(C)/C'])('leaves %s undefined', (text) => {
    expect(evaluateResponse(createResponse(text, options), 3).magnitudeDb).toBeNaN();
  });
});

describe('Σ', () => {
  it.each([
    ['sum(1/(s+n),n,1,3)', '1/(s+1)+1/(s+2)+1/(s+3)'],
    ['sum(exp(-n*s),n,0,2)', '1+exp(-s)+exp(-2*s)'],
    ['1/sum(0.5^n*exp(-n*s),n,0,2)', '1/(1+0.5*exp(-s)+0.25*exp(-2*s))'],
    ['sum(exp(-n*s)/(s+n),n,1,2)', 'exp(-s)/(s+1)+exp(-2*s)/(s+2)'],
    ['sum(sum(1/(s+n),n,1,n),n,1,2)', '2/(s+1)+1/(s+2)'],
    ['sum(1/(s+n),n,1,N)', '1/(s+1)+1/(s+2)'],
    ['1/s+sum(1/(s+n),n,2,1)', '1/s'],
  ])('analyzes %s as %s', (text, expandedText) => {
    const actual = createResponse(text, { parameterValues: { N: 2 } });
    const { kind, nyquistFrequency, evaluatePoint } = createResponse(expandedText);
    const { magnitudeDb, phaseDeg } = evaluatePoint(7);

    expect(actual).toMatchObject({ kind, nyquistFrequency });
    expect(actual.evaluatePoint(7)).toMatchObject({
      magnitudeDb: expect.closeTo(magnitudeDb, 9),
      phaseDeg: expect.closeTo(phaseDeg, 9),
    });
  });

  it.each(['sum(1/(s+n),n,1,1000)', 'sum(1/(s+n),n,1,floor(ω))'])(
    'leaves %s to the evaluator',
    (text) => expectEvaluatorValue(text, 3.7),
  );
});

describe('nyquistFrequency', () => {
  it.each([
    ['1/(exp(0.1*s)-0.5)', 10 * Math.PI],
    ['exp(-0.3*s)/(1-exp(-0.2*s))', 10 * Math.PI],
    ['1/(exp(0.1*s)^2+0.81)', 10 * Math.PI],
    ['1/(exp(j*2*pi*f/48000)-1)', 48000 * Math.PI],
  ])('is π/T for %s', (text, expected) => {
    expectCloseTo(createResponse(text).nyquistFrequency, expected, { relative: 1e-12 });
  });

  it.each(['exp(-s)', '1+exp(-s)', '1/(s*(exp(s)-0.5))', 'exp(-pi*s)/(exp(s)-0.5)'])(
    'is infinite for %s',
    (text) => expect(createResponse(text).nyquistFrequency).toBe(Infinity),
  );
});

describe('for several values of a slider', () => {
  it('solves a sum that holds the slider again', () => {
    const tree = resolveText('1/((s+K)*(s^2+s+1))');
    const getDcGain = (K) => {
      const response = createFrequencyResponse(tree, { parameterValues: { K }, profile: 'plot' });
      return evaluateResponse(response, 0).value.re;
    };

    expect([2, 4].map(getDcGain)).toEqual([expect.closeTo(0.5, 12), expect.closeTo(0.25, 12)]);
  });
});

it('yields many times while it solves for the zeros of 30 resonances', () => {
  const tree = resolveText('sum(1/(s^2+0.02*n*s+n^2),n,1,30)');
  const steps = [...computeFrequencyResponse(tree, { parameterValues: {}, profile: 'plot' })];

  expect(steps.length).toBeGreaterThan(60);
});
