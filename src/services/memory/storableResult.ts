import type { Evaluation } from '../expression/evaluation';
import { type DecimalValue, isFiniteValue } from '../math/decimal/decimalValue';

type StorableResult =
  | { readonly status: 'available'; readonly value: DecimalValue }
  /** `reason` is shown to the user. */
  | { readonly status: 'unavailable'; readonly reason: string };

function createUnavailableResult(reason: string): StorableResult {
  return { status: 'unavailable', reason };
}

/** Returns the finite value of `evaluation`, or the reason why it has none to store. */
export function getStorableResult(evaluation: Evaluation): StorableResult {
  switch (evaluation.status) {
    case 'value':
      return isFiniteValue(evaluation.value)
        ? { status: 'available', value: evaluation.value }
        : createUnavailableResult('An infinite or undefined result can’t be stored.');
    case 'empty':
      return createUnavailableResult('Calculate a result first, then store it.');
    case 'incomplete':
      return createUnavailableResult('Finish the expression to store its result.');
    case 'error':
      return createUnavailableResult(`No result to store. ${evaluation.error.message}`);
    case 'overBudget':
      return createUnavailableResult('Press = to calculate the result first.');
    case 'plot':
      return createUnavailableResult('A plot has no single value to store.');
  }
}
