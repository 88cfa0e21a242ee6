import fc from 'fast-check';

import { PHYSICAL_CONSTANTS } from '@/src/services/constants/catalogue';
import { FUNCTION_KEYS, LETTERS } from '@/src/services/editor/keys';
import { OPERATORS, type Row, SI_PREFIXES } from '@/src/services/editor/nodes';
import { PLOT_VARIABLES } from '@/src/services/editor/symbols';
import {
  CLOSE_BRACKET,
  createOperator,
  createSymbol,
  DEGREE_SIGN,
  FACTORIAL_SIGN,
  OPEN_BRACKET,
} from '@/src/services/editor/tokens';
import { createExactValue } from '@/src/services/math/decimal/decimalValue';

import { resolveRow } from './resolveText';
import { typeKeys } from './typeKeys';

const NUMBER_KEYS = ['1', '2', '3', '0', '4 5', '0 . 5', '. 2 5', '7 .', '3 EXP − 2', '1 EXP 2'];

function concatenateRows(...arbitraries: fc.Arbitrary<Row>[]) {
  return fc.tuple(...arbitraries).map((rows) => rows.flat());
}

function repeatRow(arbitrary: fc.Arbitrary<Row>, maxLength: number) {
  return fc.array(arbitrary, { maxLength }).map((rows) => rows.flat());
}

/** Gives an empty row three times out of four. */
function makeOccasional(arbitrary: fc.Arbitrary<Row>) {
  return fc.oneof({ arbitrary: fc.constant([]), weight: 3 }, arbitrary);
}

function chooseNode(nodes: Row) {
  return fc.constantFrom(...nodes.map((node) => [node]));
}

function createStructureArbitrary(type: string, ...slotArbitraries: fc.Arbitrary<Row>[]) {
  return fc.tuple(...slotArbitraries).map((slots) => [{ type, slots }]);
}

const numberArbitrary = concatenateRows(
  fc.constantFrom(...NUMBER_KEYS.map((keys) => typeKeys(keys).row)),
  makeOccasional(chooseNode(SI_PREFIXES.map((value) => ({ type: 'prefix', value })))),
);

const subscriptArbitrary = fc.string({
  unit: fc.constantFrom(...'012nsmixFIω'),
  minLength: 1,
  maxLength: 3,
});

/** A subnormal number is more precise as pasted text than as a double, so the two values differ. */
const MIN_NORMAL_MAGNITUDE = 2 ** -1022;

const partArbitrary = fc.oneof(
  fc.constant(0),
  fc
    .double({ noNaN: true, noDefaultInfinity: true })
    .filter((part) => Math.abs(part) >= MIN_NORMAL_MAGNITUDE),
);

const leafArbitrary = fc.oneof(
  { arbitrary: numberArbitrary, weight: 5 },
  // The letters that text gives a second meaning.
  {
    arbitrary: chooseNode([...'jeπiwkmnuμDEHIJKRSx'].map((name) => createSymbol(name))),
    weight: 3,
  },
  chooseNode(
    LETTERS.filter((name) => !PLOT_VARIABLES.includes(name)).map((name) => createSymbol(name)),
  ),
  fc.tuple(fc.constantFrom(...LETTERS), subscriptArbitrary).map((args) => [createSymbol(...args)]),
  chooseNode([
    { type: 'infinity' },
    ...PHYSICAL_CONSTANTS.map(({ id }) => ({ type: 'constant', id })),
  ]),
  fc
    .tuple(partArbitrary, partArbitrary)
    .map(([re, im]) => [{ type: 'recalled', label: 'Ans', value: createExactValue(re, im) }]),
);

const createRowArbitrary: fc.Memo<Row> = fc.memo((depth) => {
  const row = depth > 1 ? createRowArbitrary() : leafArbitrary;
  const variable = chooseNode([...'xiknwjeπ'].map((name) => createSymbol(name)));
  const functionToken = chooseNode(
    Object.values(FUNCTION_KEYS).map((name) => ({ type: 'function', name })),
  );
  const template = fc.oneof(
    createStructureArbitrary('sqrt', row),
    createStructureArbitrary('root', leafArbitrary, row),
    createStructureArbitrary('logBase', leafArbitrary, row),
    createStructureArbitrary('atan2', numberArbitrary, numberArbitrary),
    createStructureArbitrary('integral', numberArbitrary, numberArbitrary, variable, variable),
    createStructureArbitrary(
      'sum',
      variable,
      chooseNode(typeKeys('1').row),
      chooseNode(typeKeys('3').row),
      row,
    ),
    createStructureArbitrary('derivative', variable, row, numberArbitrary),
  );
  const primary = fc.oneof(
    { arbitrary: leafArbitrary, weight: 8 },
    concatenateRows(chooseNode([OPEN_BRACKET]), row, chooseNode([CLOSE_BRACKET])),
    concatenateRows(functionToken, row, chooseNode([CLOSE_BRACKET])),
    createStructureArbitrary('fraction', row, row),
    template,
  );
  const suffix = fc.oneof(
    createStructureArbitrary('power', fc.oneof(numberArbitrary, row)),
    chooseNode([DEGREE_SIGN, FACTORIAL_SIGN]),
  );
  const factor = concatenateRows(primary, makeOccasional(repeatRow(suffix, 2)));
  const sign = chooseNode([createOperator('−'), createOperator('+')]);
  const operand = concatenateRows(
    makeOccasional(sign),
    factor,
    makeOccasional(repeatRow(factor, 2)),
  );
  const operator = chooseNode(OPERATORS.map(createOperator));
  return concatenateRows(operand, repeatRow(concatenateRows(operator, operand), depth + 1));
});

/** Rows that parse, over every kind of node, and without a plot variable. */
export const completeRowArbitrary = createRowArbitrary(2).filter(
  (row) => resolveRow(row).status === 'resolved',
);
