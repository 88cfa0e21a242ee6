import { addFactorizations } from './factorization/addFactorizations';
import {
  createRationalFactorization,
  divideFactorizations,
  type Factorization,
  isRational,
  UNIT_FACTORIZATION,
} from './factorization/factorization';
import { createAdditionContext } from './factorization/factorizationContext';
import { assembleResponse, type FrequencyResponse } from './frequencyResponse';
import { factorCharacteristicPolynomial } from './rational/characteristicPolynomial';
import {
  createFromZeros,
  isZeroFunction,
  multiplyRationals,
  type RationalFunction,
} from './rational/rationalFunction';
import { memoizeTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

interface ClosedLoop {
  /** H/(1 + H). */
  readonly complementary: FrequencyResponse;
  /** 1/(1 + H). */
  readonly sensitivity: FrequencyResponse;
}

interface ReturnDifference {
  readonly factorization: Factorization;
  /** Those of H, and those that the sum adds. */
  readonly operands: readonly RationalFunction[];
}

/** Factors the numerator plus the denominator of the rational part of H. */
export const solveClosedLoopPoles = memoizeTask(({ factorization }: FrequencyResponse) =>
  factorCharacteristicPolynomial(factorization.rational),
);

/** Returns 1 + H from the roots that also decide the stability, or null if they are not accurate. */
function* factorRationalReturnDifference(response: FrequencyResponse): Task<Factorization | null> {
  const characteristic = yield* solveClosedLoopPoles(response);
  if (characteristic.status !== 'solved' || !characteristic.checkAccuracy()) return null;
  const factors = response.factorization.rational.factors.filter(({ order }) => order < 0);
  const numerator = createFromZeros(characteristic.gain, characteristic.roots);
  return createRationalFactorization(
    multiplyRationals({ ...UNIT_FACTORIZATION.rational, factors }, numerator),
  );
}

/** Factors 1 + H, whose zeros are the poles of the closed loop. */
export const computeReturnDifference = memoizeTask(function* (
  response: FrequencyResponse,
): Task<ReturnDifference> {
  const context = createAdditionContext(response.operands, response.notation.hasTemplate);
  const factorization =
    (isRational(response.factorization) ? yield* factorRationalReturnDifference(response) : null) ??
    (yield* addFactorizations([UNIT_FACTORIZATION, response.factorization], context));
  return { factorization, operands: [...context.operands] };
});

/** Closes the loop around H with unity negative feedback. */
export const computeClosedLoop = memoizeTask(function* (
  openLoop: FrequencyResponse,
): Task<ClosedLoop> {
  const { factorization: divisor, operands } = yield* computeReturnDifference(openLoop);
  const isUndefined = openLoop.isUndefined || isZeroFunction(divisor.rational);
  const createQuotient = (dividend: Factorization): FrequencyResponse => {
    const factorization = divideFactorizations(dividend, divisor);
    return assembleResponse(
      { ...openLoop, factorization, operands, isUndefined },
      openLoop.notation,
    );
  };
  return {
    complementary: createQuotient(openLoop.factorization),
    sensitivity: createQuotient(UNIT_FACTORIZATION),
  };
});
