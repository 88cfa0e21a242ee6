import type { NoStepReason } from '../analysis/step/stepResponse';

export function getSystemName(isClosedLoop: boolean): string {
  return isClosedLoop ? 'The closed loop' : 'H';
}

const PREDICATES: Record<NoStepReason, string> = {
  deadTime: 'has dead time',
  irrational: 'is not a ratio of polynomials in s',
  complexCoefficients: 'has complex coefficients',
  improper: 'has more zeros than poles',
  orderTooHigh: 'has too high an order or too extreme values',
  undefined: 'is undefined',
};

/** Returns the clause that starts a sentence on why a result is missing: "H has dead time". */
export function describeCause(reason: NoStepReason, isClosedLoop: boolean): string {
  return `${getSystemName(isClosedLoop)} ${PREDICATES[reason]}`;
}
