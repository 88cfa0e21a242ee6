import { formatAllDigits, formatPolar, formatValue } from './formatValue';
import { createExactValue } from '../math/decimal/decimalValue';

it.each([
  [0, 0, '0'],
  [14, 0, '14'],
  [0, 3, '3j'],
  [0, 1, 'j'],
  [0, -1, '−j'],
  [3, 4, '3 + 4j'],
  [-1, -1, '−1 − j'],
  [2, 0.99999999999, '2 + j'],
  [1, 0.9e-12, '1'],
  [1, 1.1e-12, '1 + 1.1e−12j'],
  [0.9e-12, 1, 'j'],
  [1e-20, 1e-20, '1e−20 + 1e−20j'],
  [Infinity, 0, '∞'],
  [-Infinity, 0, '−∞'],
  [-Infinity, Infinity, '∞'],
  ['-2.5e400', '1e400', '−2.5e400 + 1e400j'],
  ['1.0000000005', 0, '1.000000001'],
  [NaN, -Infinity, '∞'],
  [NaN, 0, 'undefined'],
  [1, NaN, 'undefined'],
])('writes (%p, %p) as %s', (re, im, expected) => {
  expect(formatValue(createExactValue(re, im), 10)).toBe(expected);
});

it('moves the decimal point of both parts', () => {
  const format = { notation: 'scientific', pointShift: 1 } as const;
  expect(formatValue(createExactValue(1250, -0.5), 10, format)).toBe('12.5e2 − 50e−2j');
});

it.each([
  ['3.14159265', '0', '4e-4', '3.142'],
  ['3.14159265', '0', '6e-4', '3.14'],
  ['123456789', '0', '400', '1.23457e8'],
  ['0.99999', '0', '0.01', '1'],
  ['12.3456', '0.0789', '0.004', '12.35 + 0.08j'],
  ['12.3456', '0.003', '0.004', '12.35'],
  ['1e-17', '0', '1e-15', '0'],
])('writes (%s, %s) with the error %s as %s', (re, im, error, expected) => {
  expect(formatValue({ re, im, error }, 10)).toBe(expected);
});

describe('formatPolar', () => {
  it.each([
    ['3', '4', 15, '5 ∠ 53.130102354156°'],
    ['-3e400', '-4e400', 4, '5e400 ∠ −126.9°'],
    ['3e-400', '4e-400', 4, '5e−400 ∠ 53.13°'],
    ['0', '1.0005', 4, '1.001 ∠ 90°'],
  ])('writes (%s, %s) to %i digits as %s', (re, im, digitCount, expected) => {
    expect(formatPolar(createExactValue(re, im), digitCount)).toBe(expected);
  });

  it('limits the magnitude and the angle to their supported digits', () => {
    expect(formatPolar({ re: '1', im: '2', error: '1e-4' }, 10)).toBe('2.236 ∠ 63.43°');
  });

  it.each([
    [-2, 0],
    [1, 1e-13],
    [1, Infinity],
    [NaN, NaN],
  ])('returns null for (%p, %p)', (re, im) => {
    expect(formatPolar(createExactValue(re, im), 10)).toBeNull();
  });
});

describe('formatAllDigits', () => {
  it('keeps a part that the result line omits, with ASCII signs', () => {
    const value = createExactValue('-1.2345678901234567890123', '-1e-20');

    expect(formatAllDigits(value)).toBe('-1.2345678901234567890123 - 1e-20j');
  });

  it('stops at the last supported digit', () => {
    expect(formatAllDigits({ re: '0.33333333333391', im: '0', error: '2e-12' })).toBe(
      '0.33333333333',
    );
  });
});
