import fc from 'fast-check';
import range from 'lodash/range';
import * as v from 'valibot';

import { evaluateDecimalValue, getResultText } from '@/tests/support/evaluateDecimalValue';
import { evaluateText } from '@/tests/support/evaluateText';
import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';
import { createInput } from '@/tests/support/resolveText';

import { clearResultCache } from './resultCache';
import { MAX_DEPTH } from '../../editor/limits';
import { formatAllDigits } from '../../formatting/formatValue';
import { decimalValueSchema } from '../../math/decimal/decimalValue';
import { createEvaluationTask } from '../evaluateRow';

const RANGE_MESSAGE = 'A value inside this expression is too large or too small';

// The expected values that are no closed form come from mpmath.
it.each([
  ['(1+0.05/31536000)^31536000', '1.051271096'],
  ['1-(1-1e-12)^1000', '9.999999995e−10'],
  ['1/sqrt(1-(30/const(c))^2)-1', '5.006925252e−15'],
  ['123456789^2-123456788*123456790', '1'],
])('shows %s as %s', (text, expected) => {
  expect(getResultText(text)).toBe(expected);
});

it('keeps 15 digits through the cancellation of 45', () => {
  expect(getResultText('10^44+1/3-10^44', { significantDigits: 15 })).toBe('0.333333333333333');
});

it('shows only the digits that a deeper cancellation leaves', () => {
  expect(getResultText('1e57+2/3-1e57')).toBe('0.66667');
});

describe('roundoff', () => {
  it.each([
    '0.1+0.2-0.3',
    'sqrt(2)^2-2',
    '1000+1/3-1000-1/3',
    '1e20+1/3-1e20-1/3',
    'sqrt(1e30+1)^2-1e30-1',
    '4*0.5!^2-pi',
    'e^(j*pi)+1',
    'sin(2*pi*1e6)',
    'sin(pi*1e40)',
    '10∠-25°+10∠-145°+10∠95°',
    '20*log(abs((1-3*j)/(1+3*j)))',
    'acos(1/3*3)',
    're(ln(1∠1.5718))',
  ])('leaves exactly 0 of %s', (text) => {
    expect(evaluateDecimalValue(text)).toMatchObject({ re: '0', im: '0' });
  });

  it.each(['rad', 'deg'])('leaves 0 of each balanced three-phase sum in %s mode', (angleUnit) => {
    const texts = range(-180, 180).map((angle) =>
      getResultText(`230∠${angle}°+230∠${angle - 120}°+230∠${angle + 120}°`, { angleUnit }),
    );

    expect(new Set(texts)).toEqual(new Set(['0']));
  });

  it('leaves 0 of any quotient that is added to a large number and subtracted again', () => {
    const integer = fc.integer({ min: 1, max: 1e6 });
    fc.assert(
      fc.property(integer, integer, fc.nat(40), (a, b, exponent) => {
        expect(getResultText(`1e${exponent}+${a}/${b}-1e${exponent}-${a}/${b}`)).toBe('0');
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['floor(1/3*3)', '1'],
    ['ceil(2/3*3)', '2'],
    ['round(1/3*1.5)', '1'],
    ['root(-8,1/3*9)', '−2'],
    ['(-1/3*3)!', '∞'],
    ['atanh(1/3*3)', '∞'],
    ['tan(3*pi/2)', '∞'],
    ['sqrt((1∠60°)^3)', 'j'],
  ])('does not move %s off its step, pole or branch cut', (text, expected) => {
    expect(getResultText(text)).toBe(expected);
  });

  it.each([
    ['sin(1e-100)', '1e−100'],
    ['sinh(1e-100)', '1e−100'],
    ['sin(pi)+const(h)^2', '4.390480563e−67'],
    ['im(1+1e-100j)', '1e−100'],
    ['cos(im(e^400))', '1'],
    ['sqrt(-1/9-1e-100j)', '−0.3333333333j'],
  ])('does not absorb the small true value in %s', (text, expected) => {
    expect(getResultText(text)).toBe(expected);
  });
});

describe('range', () => {
  it.each([
    ['171!', '1.24101807e309'],
    ['1/200!', '1.267976953e−375'],
    ['1e9!', '9.904626579e8565705522'],
    ['9^9^9', '4.281247732e369693099'],
    ['1e5000/1e4999', '10'],
    ['cosh(1e6)', '1.516607698e434294'],
    ['asinh(1e5000)', '11513.61861'],
    ['(1+j)^5000', '3.758280235e752'],
  ])('includes %s', (text, expected) => {
    expect(getResultText(text)).toBe(expected);
  });

  it.each([
    ['9^9^9^9', '∞'],
    ['1-9^9^9^9', '−∞'],
    ['1e99!', '∞'],
    ['e^(-1e20)', '0'],
    ['1/(1+e^(1e20))', '0'],
    ['1-e^(-1e20)', '1'],
    ['tanh(9^9^9^9)', '1'],
    ['atan(9^9^9^9)', '1.570796327'],
  ])('ends before %s, which takes its limit %s', (text, expected) => {
    expect(getResultText(text)).toBe(expected);
  });

  it.each([
    'sin(1.1e45)',
    'sin(1e300)',
    'sin(1e1000)',
    '(-1)^(171!)',
    'e^(1e15)/e^(1e15-1)',
    'e^(1e20)-e^(2e20)',
    'ln(ln(e^(e^800)))',
    '(1+1e-70)^1e70+1',
  ])('leaves %s no digit', (text) => {
    expect(getResultText(text)).toBe(RANGE_MESSAGE);
  });

  it.each([
    ['sin', '0.1688524887'],
    ['exp', '∞'],
    ['tanh', '0.1211824417'],
  ])('covers %s nested to the limit of the editor', (name, expected) => {
    const text = `${`${name}(`.repeat(MAX_DEPTH)}1${')'.repeat(MAX_DEPTH)}`;

    expect(getResultText(text)).toBe(expected);
  });
});

it.each([
  ['20*log(0)', '−∞'],
  ['-1/0', '−∞'],
  ['1/(-0)', '∞'],
  ['5-inf', '−∞'],
  ['(-inf)^3', '−∞'],
  ['(-1-j)/0', '∞'],
  ['e^(-inf)', '0'],
  ['2*atan(inf)-pi', '0'],
  ['inf-inf', 'undefined'],
])('shows the infinite value or limit %s as %s', (text, expected) => {
  expect(getResultText(text)).toBe(expected);
});

describe('a value', () => {
  it.each([
    ['2+3*4', '14'],
    ['-0*5', '0'],
    ['007.50', '7.5'],
    ['sin(pi/6)', '0.5'],
    ['log(1000)', '3'],
  ])('of %s is exactly %s', (text, re) => {
    expect(evaluateDecimalValue(text)).toEqual({ re, im: '0', error: '0' });
  });

  it.each(['.5', '171!', '-1/200!', 'j^0.3', 'conj(0)', 'integral(sin(x),x,0,2*pi)'])(
    'of %s can be stored',
    (text) => {
      expect(v.is(decimalValueSchema, evaluateDecimalValue(text))).toBe(true);
    },
  );

  it('keeps all its digits in a variable', () => {
    const values = { A: evaluateDecimalValue('sqrt(2)') };

    expect(getResultText('A^2-2', { values })).toBe('0');
  });

  it('keeps enough digits in its copied text to cancel exactly', () => {
    const texts = range(2, 100).map((n) =>
      getResultText(`${formatAllDigits(evaluateDecimalValue(`sqrt(${n})`))}^2-${n}`),
    );

    expect(new Set(texts)).toEqual(new Set(['0']));
  });
});

describe('the live budget', () => {
  const createSum = (termCount: number) =>
    range(1, termCount + 1)
      .map((n) => `sin(${n})`)
      .join('+');
  const listProgress = (text: string) => [
    ...createEvaluationTask(createInput(parseText(text)), 'final'),
  ];

  beforeEach(clearResultCache);

  it('runs out on many new function calls', () => {
    expect(evaluateText(createSum(60), { profile: 'live' }).status).toBe('overBudget');
  });

  it('does not count the calls that an earlier key press computed', () => {
    evaluateText(createSum(40), { profile: 'live' });

    expect(evaluateText(createSum(60), { profile: 'live' }).status).toBe('value');
  });

  it('does not limit "="', () => {
    expect(getResultText(createSum(60))).toBe('1.634528684');
  });

  it('is spent in steps with rising progress', () => {
    const progress = listProgress(createSum(5));

    expect(progress).toHaveLength(5);
    expect(progress).toEqual([...progress].sort());
  });

  it('takes one step after a key that changes one argument', () => {
    listProgress(`${createSum(5)}+cos(1)`);

    expect(listProgress(`${createSum(5)}+cos(12)`)).toHaveLength(1);
  });
});
