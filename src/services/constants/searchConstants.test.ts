import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/propertyOptions';

import { formatConstantSymbol, PHYSICAL_CONSTANTS } from './catalogue';
import { searchConstants } from './searchConstants';

function searchIds(query: string) {
  return searchConstants(query).map(({ id }) => id);
}

describe('searchConstants', () => {
  it.each([
    ['speed of light', 'c'],
    ['  LIGHT ', 'c'],
    ['light speed', 'c'],
    ['acceleration due to gravity', 'g_n'],
    ['electron rest mass', 'm_e'],
    ['rest mass of a proton', 'm_p'],
    ['intrinsic impedance', 'Z_0'],
    ['boltz', 'k_B'],
    ["Planck's constant", 'h'],
    ['Avogadro’s number', 'N_A'],
    ['stefan-boltzmann', 'sigma'],
    ['fine structure', 'alpha'],
    ['electron mass', 'm_e'],
    ['mass of the electron', 'm_e'],
    ['electron charge', 'q_e'],
    ['permittivity of free space', 'epsilon_0'],
    ['gas constant', 'R'],
  ])('ranks the name "%s" as %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each([
    ['kB', 'k_B'],
    ['KB', 'k_B'],
    ['k_B', 'k_B'],
    ['k_{B}', 'k_B'],
    ['hbar', 'hbar'],
    ['h-bar', 'hbar'],
    ['\\hbar', 'hbar'],
    ['ℏ', 'hbar'],
    ['mu0', 'mu_0'],
    ['\u00b50', 'mu_0'],
    ['epsilon', 'epsilon_0'],
    ['eps0', 'epsilon_0'],
    ['ε₀', 'epsilon_0'],
    ['phi', 'Phi_0'],
    ['e', 'q_e'],
    ['Na', 'N_A'],
    ['g', 'g_n'],
    ['k', 'k_B'],
  ])('ranks the symbol "%s" as %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each([
    ['m/s^2', ['g_n']],
    ['m/s²', ['g_n']],
    ['j/k', ['k_B']],
    ['J*s', ['h', 'hbar']],
    ['1/mol', ['N_A']],
    ['J/mo', ['R']],
    ['N m^2/kg^2', ['G']],
    ['H/m', ['mu_0']],
    ['henry', ['mu_0']],
    ['ohm', ['Z_0', 'R_K']],
    ['Ohms', ['Z_0', 'R_K']],
    ['\u2126', ['Z_0', 'R_K']],
    ['tesla', ['mu_B', 'mu_N', 'gamma_p']],
  ])('finds the unit "%s" in %j', (query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  it('finds the constants of a category', () => {
    expect(searchIds('Thermal')).toEqual(expect.arrayContaining(['k_B', 'R', 'sigma']));
  });

  it('finds every symbol that starts with a spelled-out Greek letter', () => {
    expect(searchIds('mu')).toEqual(expect.arrayContaining(['mu_0', 'mu_B', 'mu_N', 'mu_pe']));
  });

  it.each(PHYSICAL_CONSTANTS)('ranks $id first for its own symbol', (constant) => {
    expect(searchIds(formatConstantSymbol(constant))[0]).toBe(constant.id);
  });

  it.each(PHYSICAL_CONSTANTS)('keeps $id listed while its name is typed', ({ id, name }) => {
    for (let length = 1; length <= name.length; length++) {
      expect(searchIds(name.slice(0, length))).toContain(id);
    }
  });

  it.each(['hubble', '???', '.*', '42'])('finds nothing for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('finds the same constants in upper and lower case', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z0-9/^ ]{1,4}$/), (query) => {
        expect(searchIds(query.toUpperCase()).sort()).toEqual(searchIds(query).sort());
      }),
      PROPERTY_OPTIONS,
    );
  });
});
