import fc from 'fast-check';

import { listFreeSymbols } from '@/src/services/editor/freeSymbols';
import { NO_FORMULAS } from '@/src/services/editor/nodes';
import { resolveExpression } from '@/src/services/expression/resolve/resolveExpression';
import { createExactValue } from '@/src/services/math/decimal/decimalValue';
import { DEFAULT_SLIDER_RANGE } from '@/src/services/variables/sliders/sliderRange';
import { listUsedVariables } from '@/src/services/variables/usedVariables';
import { findVariable, type Variable } from '@/src/services/variables/variable';

import { completeRowArbitrary } from './completeRowArbitrary';
import { typeKeys } from './typeKeys';

const doubleArbitrary = fc.oneof(
  fc.integer({ min: -20, max: 20 }),
  fc.double({ min: 1e-3, max: 1e6, noNaN: true }),
  fc
    .tuple(fc.integer({ min: 1, max: 999 }), fc.integer({ min: -20, max: 20 }))
    .map(([mantissa, exponent]) => Number(`${mantissa}e${exponent}`)),
);

const sliderArbitrary = fc
  .tuple(fc.uniqueArray(doubleArbitrary, { minLength: 3, maxLength: 3 }), fc.boolean())
  .map(([numbers, isLogarithmic]) => {
    const [min, value, max] = [...numbers].sort((first, second) => first - second);
    const scale = isLogarithmic && min > 0 ? 'logarithmic' : 'linear';
    return { kind: 'number', value: createExactValue(value), min, max, scale, isRangeTyped: true };
  });

/** A 64-digit result, an estimate, a complex value, and one beyond the range of doubles. */
const computedNumberArbitrary = fc
  .constantFrom(
    createExactValue(`1.${'428571'.repeat(10)}429`),
    { re: '0.54030230586814', im: '0', error: '2.5e-13' },
    createExactValue(3, -4),
    createExactValue('1.5e+400'),
  )
  .map((value) => ({ ...DEFAULT_SLIDER_RANGE, kind: 'number', value }));

/** Each adds two letters, most of which have a second meaning in text. */
const TERM_KEYS = ['+ R 1 ÷ S', '+ G ÷ s + k', '+ m + i', '+ j w L', '+ C ( s ) E', '+ H ( t ) I'];

const rowArbitrary = fc
  .tuple(completeRowArbitrary, fc.constantFrom(...TERM_KEYS))
  .map(([row, keys]) => [...row, ...typeKeys(keys).row]);

const definitionArbitrary = fc.oneof(
  { arbitrary: sliderArbitrary, weight: 4 },
  { arbitrary: rowArbitrary.map((row) => ({ kind: 'formula', row })), weight: 3 },
  computedNumberArbitrary,
);

/** An expression that resolves, and the variables that it uses. */
export const workspaceArbitrary = fc
  .tuple(rowArbitrary, fc.array(definitionArbitrary, { minLength: 3, maxLength: 6 }))
  .map(([row, definitions]) => {
    let variables: Variable[] = [];
    for (const definition of definitions) {
      const ownIds = listFreeSymbols(definition.row ?? [], NO_FORMULAS);
      const unassigned = listUsedVariables(row, variables).find(
        ({ symbolId }) => !findVariable(variables, symbolId) && !ownIds.includes(symbolId),
      );
      if (unassigned) variables = [...variables, { ...definition, symbolId: unassigned.symbolId }];
    }
    return { row, variables: listUsedVariables(row, variables) };
  })
  .filter(({ row, variables }) => resolveExpression(row, variables, 'rad').status === 'resolved');
