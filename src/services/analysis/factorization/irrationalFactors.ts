import flow from 'lodash/flow';
import once from 'lodash/once';
import sumBy from 'lodash/sumBy';

import {
  createIrrationalFactorization,
  createRationalFactorization,
  type Factorization,
} from './factorization';
import type { FactorizationContext } from './factorizationContext';
import { createUnwrappedLogarithm } from './phaseUnwrapping';
import { createProductLogarithm } from './productLogarithm';
import { createRationalLogarithm } from './rationalLogarithm';
import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import { containsTemplate } from '../../expression/treeQueries';
import {
  type ComplexFunction,
  createComplex,
  isZeroComplex,
  multiplyComplex,
  scaleComplex,
} from '../../math/complex';
import { computeLn } from '../../math/exponentials';
import { convertFromScaled, createScaled } from '../../math/scaledComplex';
import { computeScaledExp } from '../../math/scaledFunctions';
import {
  createFromZeros,
  hasRealCoefficients,
  hasRealGain,
  listPoles,
  listZeros,
  type RationalFunction,
} from '../rational/rationalFunction';

/** Factors that are unwrapped by their terms. Nested ones cost a time cubic in the depth. */
const MAX_UNWRAPPED_FACTOR_COUNT = 16;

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

/** Each root in the left half-plane adds less than 90°, so two of a kind stay short of the cut. */
function avoidsBranchCut(base: RationalFunction): boolean {
  return (
    hasRealCoefficients(base) &&
    base.gain.mantissa.re > 0 &&
    base.factors.every(
      ({ root, order }) => root.re < 0 || (isZeroComplex(root) && order ** 2 === 1),
    ) &&
    [listZeros(base), listPoles(base)].every((roots) => sumBy(roots, 'multiplicity') <= 2)
  );
}

/** Returns base^power if it is analytic in the right half-plane, as s^1.5 is, and otherwise null. */
export function createPowerFactor(base: RationalFunction, power: number): Factorization | null {
  if (!avoidsBranchCut(base)) return null;
  const { evaluate } = createRationalLogarithm(base, 0);
  return createIrrationalFactorization({
    logarithm: { evaluate: (omega) => scaleComplex(evaluate(omega), power) },
    isAnalytic: true,
    isPower: true,
  });
}

/** Returns exp(exponent), whose continuous logarithm is the exponent itself. */
export function createExponentialFactor(
  exponent: SyntaxNode,
  { options }: FactorizationContext,
): Factorization {
  return createIrrationalFactorization({
    logarithm: { evaluate: compileLazily(exponent, options) },
  });
}

/** Returns |operand|. */
export function createModulusFactor(operand: Factorization): Factorization {
  const { evaluate, unwrapPhase } = createProductLogarithm(operand);
  return createIrrationalFactorization({
    logarithm: { evaluate: (omega) => createComplex(evaluate(omega).re), unwrapPhase },
  });
}

export function isWithinUnwrapLimit({ unwrappedFactorCount }: FactorizationContext): boolean {
  return unwrappedFactorCount < MAX_UNWRAPPED_FACTOR_COUNT;
}

/** Returns `node` as one factor with a numerically unwrapped phase. `terms`, if any, add up to it. */
export function createUnwrappedFactor(
  node: SyntaxNode,
  terms: readonly Factorization[],
  context: FactorizationContext,
): Factorization {
  context.hasTemplate ||= containsTemplate(node);
  const logarithm = createUnwrappedLogarithm(
    flow(compileLazily(node, context.options), computeLn),
    { terms: isWithinUnwrapLimit(context) ? terms : [] },
    context,
  );
  return createIrrationalFactorization({ logarithm });
}
