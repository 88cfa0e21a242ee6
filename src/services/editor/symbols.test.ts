import { getSymbolId, isParameterSymbol, parseSymbolId } from './symbols';

it.each(['R', 'R_1', 'ω_n'])('round-trips the symbol id %s', (symbolId) => {
  expect(getSymbolId(parseSymbolId(symbolId))).toBe(symbolId);
});

it.each(['R', 'c', 'k', 'ω_n', 's_1'])('treats %s as a parameter', (symbolId) => {
  expect(isParameterSymbol(parseSymbolId(symbolId))).toBe(true);
});

it.each(['j', 'e', 'π', 's', 't', 'f', 'ω'])('reserves %s', (symbolId) => {
  expect(isParameterSymbol(parseSymbolId(symbolId))).toBe(false);
});
