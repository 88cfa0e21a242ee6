import isEqual from 'lodash/isEqual';

import { multiplyRows } from './buildProduct';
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
import { createOperator, createSymbol, isOperator, isSign } from '../../editor/tokens';
import { TextError } from '../textError';

export const LAPLACE_VARIABLE: Row = [createSymbol('s')];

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
