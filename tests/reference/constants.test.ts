import { PHYSICAL_CONSTANTS } from '@/src/services/constants/catalogue';
import { searchConstants } from '@/src/services/constants/searchConstants';
import { normalizeUnit } from '@/src/services/constants/units';

import reference from './cases/constants.json';
import { evaluateValue } from '../support/evaluateValue';

it('has one catalogue entry per reference constant', () => {
  expect(PHYSICAL_CONSTANTS).toHaveLength(reference.constants.length);
});

it.each(reference.constants.map((constant) => [constant.name, constant]))(
  '%s',
  (name, { value, unit }) => {
    const [constant] = searchConstants(name);

    expect(evaluateValue(`const(${constant.id})`)).toEqual({ re: value, im: 0 });
    expect(normalizeUnit(constant.unit)).toBe(normalizeUnit(unit));
  },
);
