import { formatParameter, formatSymbolId } from './formatSymbol';

it.each([
  ['R', 'R'],
  ['R_12', 'R₁₂'],
  ['K_p', 'Kp'],
])('writes the symbol id %s as %s', (symbolId, expected) => {
  expect(formatSymbolId(symbolId)).toBe(expected);
});

it('writes a parameter with its prefixed value', () => {
  expect(formatParameter('R_1', 4700)).toBe('R₁ = 4.7k');
});
