import sortedUniq from 'lodash/sortedUniq';
import uniq from 'lodash/uniq';

import { findConstant, formatConstantSymbol, PHYSICAL_CONSTANTS } from './catalogue';

describe('PHYSICAL_CONSTANTS', () => {
  it('has 40 distinct ids', () => {
    expect(uniq(PHYSICAL_CONSTANTS.map(({ id }) => id))).toHaveLength(40);
  });

  it('has 40 distinct symbols', () => {
    expect(uniq(PHYSICAL_CONSTANTS.map(formatConstantSymbol))).toHaveLength(40);
  });

  it('keeps the constants of each category adjacent', () => {
    const categories = PHYSICAL_CONSTANTS.map(({ category }) => category);

    expect(sortedUniq(categories)).toEqual(uniq(categories));
  });
});

describe('findConstant', () => {
  it('returns the constant with the given id', () => {
    expect(findConstant('k_B')).toMatchObject({ name: 'Boltzmann constant', unit: 'J/K' });
  });

  it.each(['kb', '', 'constructor'])('returns undefined for the unknown id "%s"', (id) => {
    expect(findConstant(id)).toBeUndefined();
  });
});
