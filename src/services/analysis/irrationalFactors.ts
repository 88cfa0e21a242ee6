import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import {
  createIrrationalFactorization,
  createProductLogarithm,
  createRationalFactorization,
  type Factorization,
} from './factorization';
import type { FactorizationContext } from './factorizationContext';
import { listResonances, listScaleFrequencies } from './featureFrequencies';
import { createUnwrappedLogarithm } from './phaseUnwrapping';
import { hasRealGain, type RationalFunction } from './rationalFunction';
import { createScaledExponential, shiftComplex } from './scaledComplex';
import { compileExpression } from '../expression/compileExpression';
import type { EvaluationOptions } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';
import { containsCalculus } from '../expression/treeQueries';
import { type ComplexFunction, createComplex, multiplyComplex } from '../math/complex';

/** Ratio of the first frequency of the unwrapping to the lowest known corner. */
const ASYMPTOTE_RATIO = 1e-6;

/** Steps of the unwrapping. A smooth phase takes 9 a decade, and a root on the axis about 70. */
const MAX_STEP_COUNT = 3000;
const MAX_CALCULUS_STEP_COUNT = 600;

/** Factors that follow their terms. Nested ones unwrap each level, at a cost cubic in the depth. */
const MAX_FOLLOWING_FACTOR_COUNT = 16;

/** Compiles on first use, since most factors of a nested expression are never evaluated. */
function compileLazily(node: SyntaxNode, options: EvaluationOptions): ComplexFunction {
  const getCompiled = once(() => compileExpression(node, options));
  return (omega) => getCompiled().evaluate(omega);
}

/** Returns exp(slope·(s − root)) as a gain and an exact delay, or null for any other exponent. */
export function createDelayFactor(exponent: RationalFunction): Factorization | null {
  const { gain, factors } = exponent;
  if (factors.length !== 1 || factors[0].order !== 1 || !hasRealGain(exponent)) return null;
  const delay = -shiftComplex(gain.mantissa, gain.exponent).re;
  const constantTerm = multiplyComplex(createComplex(delay), factors[0].root);
  const rational = { gain: createScaledExponential(constantTerm), factors: [], cancelledPoles: [] };
  return createRationalFactorization(rational, delay);
}

/** Returns exp(exponent), whose continuous logarithm is the exponent itself. */
export function createExponentialFactor(
  exponent: SyntaxNode,
  { options }: FactorizationContext,
): Factorization {
  return createIrrationalFactorization({ evaluate: compileLazily(exponent, options) });
}

/** Returns |operand|. */
export function createModulusFactor(operand: Factorization): Factorization {
  const { evaluate, prepare } = createProductLogarithm(operand);
  return createIrrationalFactorization({
    evaluate: (omega) => createComplex(evaluate(omega).re),
    prepare,
  });
}

/** Returns `node` as one factor with a numerically unwrapped phase. `terms`, if any, add up to it. */
export function createUnwrappedFactor(
  node: SyntaxNode,
  terms: readonly Factorization[],
  context: FactorizationContext,
): Factorization {
  const operands = [...context.operands];
  context.unwrappedFactorCount++;
  const followedTerms = context.unwrappedFactorCount > MAX_FOLLOWING_FACTOR_COUNT ? [] : terms;
  return createIrrationalFactorization(
    createUnwrappedLogarithm({
      evaluateValue: compileLazily(node, context.options),
      terms: sortBy(followedTerms, 'delay').map(createProductLogarithm),
      omegaMin: ASYMPTOTE_RATIO * (listScaleFrequencies(operands)[0] ?? 1),
      resonances: listResonances(operands),
      maxStepCount: containsCalculus(node) ? MAX_CALCULUS_STEP_COUNT : MAX_STEP_COUNT,
    }),
  );
}
