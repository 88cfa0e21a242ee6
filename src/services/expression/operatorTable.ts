import { defineOperation, type OperationDefinition } from './functionDefinition';
import { FUNCTION_TABLE } from './functionTable';
import type { BinaryOperator, OperationNode } from './syntaxTree';
import { combineInParallel } from '../math/circuitOperators';
import { divideComplex, multiplyComplex, negateComplex } from '../math/complex';
import * as decimal from '../math/decimal/complex';
import * as errors from '../math/decimal/errorBounds';
import { computePower as computeDecimalPower } from '../math/decimal/exponentials';
import { computePower } from '../math/powers';
import { addWithoutRoundoff, subtractWithoutRoundoff } from '../math/roundoff';
import {
  addScaled,
  divideScaled,
  invertScaled,
  multiplyScaled,
  subtractScaled,
} from '../math/scaledComplex';
import { computeScaledPower, requirePrecision } from '../math/scaledFunctions';

const NEGATION = defineOperation(negateComplex, decimal.negateComplex, errors.boundSignChange);

const OPERATOR_TABLE: Readonly<Record<BinaryOperator, OperationDefinition>> = {
  add: {
    ...defineOperation(addWithoutRoundoff, decimal.addComplex, errors.boundSum),
    computeScaled: addScaled,
  },
  subtract: {
    ...defineOperation(subtractWithoutRoundoff, decimal.subtractComplex, errors.boundSum),
    computeScaled: subtractScaled,
  },
  multiply: {
    ...defineOperation(multiplyComplex, decimal.multiplyComplex, errors.boundProduct),
    computeScaled: requirePrecision(multiplyScaled),
  },
  divide: {
    ...defineOperation(divideComplex, decimal.divideComplex, errors.boundQuotient),
    computeScaled: requirePrecision(divideScaled),
  },
  power: {
    ...defineOperation(computePower, computeDecimalPower, errors.boundPower),
    computeScaled: computeScaledPower,
  },
  parallel: {
    ...defineOperation(combineInParallel, decimal.combineInParallel, errors.boundParallel),
    computeScaled: (a, b) => invertScaled(addScaled(invertScaled(a), invertScaled(b))),
  },
};

export function getOperation(node: OperationNode): OperationDefinition {
  switch (node.type) {
    case 'binary':
      return OPERATOR_TABLE[node.operator];
    case 'call':
      return FUNCTION_TABLE[node.name];
    case 'negate':
      return NEGATION;
  }
}
