import { formatValue } from '@/src/services/formatting/formatValue';
import { convertToDoubles } from '@/src/services/math/decimal/decimalValue';

import reference from './cases/estimates.json';
import { evaluateDecimalValue } from '../support/evaluateDecimalValue';
import { expectCloseTo } from '../support/expectCloseTo';
import { expectCorrectDigits } from '../support/expectCorrectDigits';

it.each(reference.cases.map((referenceCase) => [referenceCase.id, referenceCase]))(
  '%s',
  (_id, { expression, angleUnit, expected, tolerance }) => {
    const value = evaluateDecimalValue(expression, { angleUnit });

    expectCloseTo(convertToDoubles(value), expected, tolerance);
    expectCorrectDigits(formatValue(value, 15), expected);
  },
);
