import isEqual from 'lodash/isEqual';

import { multiplyRows } from './buildProduct';
import { buildPolynomial, buildRootFactors, createList, LAPLACE_VARIABLE } from './lists';
import {
  addRows,
  bracketSum,
  checkRowLimits,
  createStructure,
  isZero,
  MINUS_ONE,
  ONE,
} from './rowBuilders';
import { wrapInBrackets } from '../../editor/brackets';
import type { Row } from '../../editor/nodes';
import { createOperator, createPower, createSymbol, isOperator, isSign } from '../../editor/tokens';
import { TextError } from '../textError';

function buildModel(numerator: Row, denominator: Row, [sampleTime, delay]: readonly Row[]): Row {
  if (sampleTime && !isZero(sampleTime)) {
    throw new TextError('Can’t read a discrete-time model. Write it in s, with e^(s*T) for z.');
  }
  if (numerator.length === 0) throw new TextError('The transfer function has no numerator.');
  const isPolynomial = isEqual(denominator, ONE);
  const quotient = isPolynomial ? numerator : [createStructure('fraction', numerator, denominator)];
  if (!delay) return bracketSum(quotient);
  const exponent = [createOperator('−'), ...multiplyRows([delay, LAPLACE_VARIABLE])];
  return bracketSum(multiplyRows([quotient, [createSymbol('e'), createPower(exponent)]]));
}

/** tf(numerator, denominator, sampleTime, delay). */
export function buildTf([numerator, denominator = ONE, ...times]: readonly Row[]): Row {
  return buildModel(buildPolynomial(numerator), buildPolynomial(denominator), times);
}

/** zpk(zeros, poles, gain, sampleTime, delay). */
export function buildZpk([zeros, poles, gain, ...times]: readonly Row[]): Row {
  const numerator = multiplyRows([gain, ...buildRootFactors(zeros)]);
  return buildModel(numerator, multiplyRows(buildRootFactors(poles)), times);
}

/** Returns the product of `polynomials` as the only coefficient of a list, so it stays factored. */
export function buildProductList(polynomials: readonly Row[]): Row {
  return createList([checkRowLimits(multiplyRows(polynomials))]);
}

/** feedback(G, H, sign) = G/(1 − sign·G·H), where H is 1 and the sign is −1 unless they are given. */
export function buildFeedback([forward, backward = ONE, sign = MINUS_ONE]: readonly Row[]): Row {
  if (!isEqual(sign.slice(isSign(sign[0]) ? 1 : 0), ONE)) {
    throw new TextError('The third argument of “feedback” must be 1 or -1.');
  }
  const operator = createOperator(isOperator(sign[0], '−') ? '+' : '−');
  const loopGain = multiplyRows([forward, backward].map(bracketSum));
  const denominator = [...ONE, operator, ...loopGain];
  // Each nested call doubles the row.
  return checkRowLimits(wrapInBrackets([createStructure('fraction', forward, denominator)]));
}

/** pid(Kp, Ki, Kd, Tf) = Kp + Ki/s + Kd·s/(Tf·s + 1). */
export function buildPid([kp, ki, kd, filterTime]: readonly Row[]): Row {
  const terms = isZero(kp) ? [] : [kp];
  if (ki && !isZero(ki)) terms.push([createStructure('fraction', ki, LAPLACE_VARIABLE)]);
  if (kd && !isZero(kd)) {
    const derivative = multiplyRows([kd, LAPLACE_VARIABLE]);
    const filter = filterTime && addRows([multiplyRows([filterTime, LAPLACE_VARIABLE]), ONE]);
    terms.push(filter ? [createStructure('fraction', derivative, filter)] : derivative);
  }
  return wrapInBrackets(addRows(terms));
}
