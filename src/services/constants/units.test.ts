import { listUnitTerms, normalizeUnit } from './units';

describe('normalizeUnit', () => {
  it.each(['m/s²', 'm/s^2', 'm/s2', 'M/S**2', 'm s^-2', 'm·s⁻²', 'ms^(-2)', 's^−2 * m'])(
    'reads %s as metres per second squared',
    (text) => {
      expect(normalizeUnit(text)).toBe('m^1 s^-2');
    },
  );

  it.each(['J/(mol·K)', 'J/mol/K', 'J/molK', 'J/K mol'])(
    'puts every factor after the slash of %s in the denominator',
    (text) => {
      expect(normalizeUnit(text)).toBe('j^1 k^-1 mol^-1');
    },
  );

  it('reads hertz as reciprocal seconds', () => {
    expect(normalizeUnit('J/Hz')).toBe('j^1 s^1');
  });
});

describe('listUnitTerms', () => {
  it('lists each symbol with its name', () => {
    expect(listUnitTerms('C/kg')).toEqual(['C', 'coulomb', 'kg', 'kilogram']);
  });

  it('returns no terms for a dimensionless unit', () => {
    expect(listUnitTerms('')).toEqual([]);
  });
});
