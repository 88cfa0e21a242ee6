import { applyNameKey, createNameEntry } from './nameEntry';
import { getSymbolId } from '../editor/symbols';

it.each([
  ['z', 'Z'],
  ['r 1 0', 'R_10'],
  ['7', 'Z_7'],
  ['⌫', 'Z'],
  ['r c', 'C'],
  ['shift a', 'a'],
  ['v xₙ i n', 'V_in'],
  ['r xₙ shift l', 'R_L'],
  ['k xₙ ⌫ shift p', 'P'],
  ['greek ω latin xₙ n', 'ω_n'],
  ['1 2 3 4 5 6 7 8 9', 'Z_12345678'],
])('"%s" turns the suggestion Z_2 into %s', (keys, expected) => {
  const entry = keys.split(' ').reduce(applyNameKey, createNameEntry('Z_2'));
  expect(getSymbolId(entry.symbol)).toBe(expected);
});
