import { formatComplex } from './formatComplex';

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
  [NaN, -Infinity, '∞'],
  [NaN, 0, 'undefined'],
  [1, NaN, 'undefined'],
])('writes (%p, %p) as %s', (re, im, expected) => {
  expect(formatComplex({ re, im }, 10)).toBe(expected);
});

it('moves the decimal point of both parts', () => {
  const format = { notation: 'scientific', pointShift: 1 } as const;
  expect(formatComplex({ re: 1250, im: -0.5 }, 10, format)).toBe('12.5e2 − 50e−2j');
});
