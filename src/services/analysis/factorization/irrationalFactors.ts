import flow from 'lodash/flow';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import {
  createIrrationalFactorization,
  createProductLogarithm,
  createRationalFactorization,
  type Factorization,
  multiplyFactorizations,
  raiseFactorization,
} from './factorization';
import type { FactorizationContext } from './factorizationContext';
import { createUnwrappedLogarithm } from './phaseUnwrapping';
import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import { containsTemplate } from '../../expression/treeQueries';
import {
  addComplex,
  type Complex,
  type ComplexFunction,
  createComplex,
  multiplyComplex,
  ONE,
} from '../../math/complex';
import { computeExp, computeLn } from '../../math/exponentials';
import { convertFromScaled, createScaled } from '../../math/scaledComplex';
import { computeScaledExp } from '../../math/scaledFunctions';
import { listResonances, listScaleFrequencies } from '../featureFrequencies';
import {
  createFromZeros,
  createMonomial,
  hasRealGain,
  type RationalFunction,
} from '../rational/rationalFunction';
import { collectTerms } from '../rational/rationalSum';

/** Ratio of the first frequency of the unwrapping to the lowest known corner. */
const START_FREQUENCY_RATIO = 1e-6;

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
  const delay = -convertFromScaled(gain).re;
  const constantTerm = multiplyComplex(createComplex(delay), factors[0].root);
  const rational = createFromZeros(computeScaledExp(createScaled(constantTerm)), []);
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

function canFollowTerms({ unwrappedFactorCount }: FactorizationContext): boolean {
  return unwrappedFactorCount < MAX_FOLLOWING_FACTOR_COUNT;
}

/** Returns `node` as one factor with a numerically unwrapped phase. `terms`, if any, add up to it. */
export function createUnwrappedFactor(
  node: SyntaxNode,
  terms: readonly Factorization[],
  context: FactorizationContext,
  evaluateLogarithm: ComplexFunction = flow(compileLazily(node, context.options), computeLn),
): Factorization {
  const operands = [...context.operands];
  const followedTerms = canFollowTerms(context) ? terms : [];
  context.unwrappedFactorCount++;
  return createIrrationalFactorization(
    createUnwrappedLogarithm({
      evaluateLogarithm,
      terms: sortBy(followedTerms, 'delay').map(createProductLogarithm),
      omegaMin: START_FREQUENCY_RATIO * (listScaleFrequencies(operands)[0] ?? 1),
      resonances: listResonances(operands),
      maxStepCount: containsTemplate(node) ? MAX_CALCULUS_STEP_COUNT : MAX_STEP_COUNT,
    }),
  );
}

/** Returns ln Σ e^logarithm, scaled so that no term overflows. */
function computeLogSumExp(logarithms: readonly Complex[]): Complex {
  const logScale = Math.max(...logarithms.map(({ re }) => re));
  const terms = logarithms.map(({ re, im }) => computeExp(createComplex(re - logScale, im)));
  return addComplex(computeLn(terms.reduce(addComplex)), createComplex(logScale));
}

/**
 * Returns `node`, the sum of `terms`. Undamped poles of the terms go to the rational part, where they
 * cancel exactly in L/(1 + L) and cannot hide a nearby zero from the unwrapping.
 */
export function createSumFactor(
  node: SyntaxNode,
  terms: readonly Factorization[],
  context: FactorizationContext,
): Factorization {
  const undampedPoles = collectTerms(terms.map(({ rational }) => rational)).commonFactors.filter(
    ({ root, order }) => order < 0 && root.re === 0 && root.im !== 0,
  );
  if (undampedPoles.length === 0 || !canFollowTerms(context)) {
    return createUnwrappedFactor(node, terms, context);
  }
  const poleFactor = createRationalFactorization({
    ...createMonomial(ONE, 0),
    factors: undampedPoles,
  });
  const denominator = raiseFactorization(poleFactor, -1);
  const numerators = terms.map((term) => multiplyFactorizations(term, denominator));
  const logarithms = numerators.map(createProductLogarithm);
  const numerator = createUnwrappedFactor(node, numerators, context, (omega) =>
    computeLogSumExp(logarithms.map(({ evaluate }) => evaluate(omega))),
  );
  return multiplyFactorizations(poleFactor, numerator);
}
