/** The names of the unit symbols that occur in the catalogue. */
const UNIT_NAMES: Readonly<Record<string, readonly string[]>> = {
  A: ['ampere'],
  C: ['coulomb'],
  F: ['farad'],
  H: ['henry'],
  Hz: ['hertz'],
  J: ['joule'],
  K: ['kelvin'],
  kg: ['kilogram'],
  m: ['metre', 'meter'],
  mol: ['mole'],
  N: ['newton'],
  Pa: ['pascal'],
  s: ['second'],
  S: ['siemens'],
  T: ['tesla'],
  V: ['volt'],
  W: ['watt'],
  Wb: ['weber'],
  Ω: ['ohm'],
};

/** A lower-case unit symbol and its optional exponent. Longer symbols take precedence. */
const FACTOR_PATTERN = /(mol|ohm|hz|kg|pa|wb|[a-z])(-?\d+)?/g;

/** Returns the symbols in a catalogue `unit` with their names: "J/K" gives J, joule, K, kelvin. */
export function listUnitTerms(unit: string): string[] {
  const symbols = unit.match(/[A-Za-zΩ]+/g) ?? [];
  return symbols.flatMap((symbol) => [symbol, ...UNIT_NAMES[symbol]]);
}

function listFactors(product: string, sign: 1 | -1): string[] {
  return [...product.matchAll(FACTOR_PATTERN)].map(([, symbol, exponentText = '1']) => {
    const exponent = sign * Number(exponentText);
    return symbol === 'hz' ? `s^${-exponent}` : `${symbol}^${exponent}`;
  });
}

/**
 * Returns one canonical, case-insensitive form for the spellings of a unit: "m/s²", "m/s^2" and
 * "m s-2" all give "m^1 s^-2". Every factor after the first slash is in the denominator.
 */
export function normalizeUnit(text: string): string {
  const [numerator, ...denominators] = text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ω', 'ohm')
    .replaceAll('−', '-')
    .replace(/\^|\*\*|[()]/g, '')
    .split('/');
  const factors = [...listFactors(numerator, 1), ...listFactors(denominators.join(' '), -1)];
  return factors.sort().join(' ');
}
