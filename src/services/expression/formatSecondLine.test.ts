import fc from 'fast-check';

import { evaluateText } from '@/tests/support/evaluateText';
import { parseText } from '@/tests/support/parseText';
import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { formatSecondLine } from './formatSecondLine';
import { findSimpleFraction } from '../formatting/simpleFraction';
import { createExactValue } from '../math/decimal/decimalValue';

function getSecondLine(text: string) {
  return formatSecondLine(parseText(text), evaluateText(text).value, 10);
}

it.each([
  ['10∠30°/(3+4j)', '2 ∠ −23.13010235°'],
  ['sqrt(-9)', '3 ∠ 90°'],
  ['1/3+1/4', '7/12'],
  ['-0.1-0.2', '−3/10'],
  ['0.35', '7/20'],
  ['355/113', '355/113'],
  ['integral(x^2,x,0,1)', '1/3'],
  ['1e30+1/3-1e30', '1/3'],
  ['pi', 'π'],
  ['100*pi', '100π'],
  ['asin(0.5)', 'π/6'],
  ['atan2(-1,-1)', '−3π/4'],
  ['sqrt(4*const(k_B)*300*4.7k)', '8.824318875 n'],
  ['-4700', '−4.7 k'],
  ['0.001', '1 m'],
  ['const(c)', 'm/s'],
  ['2*const(c)', '599.584916 M'],
])('gives %s the second line %s', (text, expected) => {
  expect(getSecondLine(text)).toBe(expected);
});

it.each([
  '0',
  '14',
  'sqrt(2)',
  '0.3333333333',
  '3.141592654',
  '1e-30',
  '1+1e-13j',
  '1/0',
  '0/0',
  '171!',
  '1/200!',
])('gives %s no second line', (text) => {
  expect(getSecondLine(text)).toBeNull();
});

it.each(['0.333333333333333', '-0.666666666666667', '3.14159265358979', '1/3+1e-40', 'pi+1e-40'])(
  'claims no exact form for the approximation %s',
  (text) => {
    expect(getSecondLine(text)).toBeNull();
  },
);

it('finds every fraction within the limits', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      fc.integer({ min: 1, max: 999 }),
      (numerator, denominator) => {
        const fraction = findSimpleFraction(numerator / denominator, Number.EPSILON);
        return fraction.numerator * denominator === numerator * fraction.denominator;
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('gives a dimensionless constant no prefix that would read as its unit', () => {
  expect(
    formatSecondLine([{ type: 'constant', id: 'alpha' }], createExactValue(0.0072973525643), 10),
  ).toBeNull();
});

it('gives a prefixed form only the digits that its error supports', () => {
  expect(formatSecondLine([], { re: '4712.3456', im: '0', error: '0.3' }, 10)).toBe('4.712 k');
});
