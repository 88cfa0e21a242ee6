import { addFactorizations } from './addFactorizations';
import {
  createRationalFactorization,
  type Factorization,
  hasClosedForm,
  INFINITE_FACTORIZATION,
  isInfinite,
  isNonZero,
  isRational,
  multiplyFactorizations,
  raiseFactorization,
  UNIT_FACTORIZATION,
} from './factorization';
import {
  createFactorizationContext,
  dependsOnFrequency,
  evaluateConstant,
  type FactorizationContext,
} from './factorizationContext';
import { reuseFixedSum } from './fixedSums';
import {
  createDelayFactor,
  createExponentialFactor,
  createModulusFactor,
  createPowerFactor,
  createUnwrappedFactor,
  isWithinUnwrapLimit,
} from './irrationalFactors';
import {
  listAdditions,
  listAdmittances,
  listExponentialTerms,
  listFactors,
  listTerms,
  rewriteCall,
  rewritePower,
} from './treeRewriting';
import type { PlotVariable } from '../../editor/symbols';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { BinaryNode, CallNode, SyntaxNode } from '../../expression/syntaxTree';
import { RADIANS_PER_TURN } from '../../math/angles';
import { type Complex, createComplex, isFiniteComplex, isNanComplex } from '../../math/complex';
import { UNKNOWN_PROGRESS } from '../../scheduling/progress';
import { runToCompletion, type Task } from '../../scheduling/task';
import { isAnalyzedFrequency } from '../featureFrequencies';
import { createMonomial, type RationalFunction } from '../rational/rationalFunction';

export interface FactorizedTree {
  readonly factorization: Factorization;
  /** Rational functions inside the delay and the irrational factors; their roots shape H too. */
  readonly operands: readonly RationalFunction[];
  /** Seconds. The delay of each exponential as it is written. */
  readonly writtenDelays: readonly number[];
  /** Whether H is infinite or indeterminate at every frequency. */
  readonly isUndefined: boolean;
  /** Whether an irrational factor is a rational sum that was too large to solve. */
  readonly hasUnsolvedSum: boolean;
  /** Whether a delay has its corner outside the analyzed frequencies. H is then only evaluated. */
  readonly hasExtremeDelay: boolean;
}

/** Each variable as a multiple of s = jω. */
const VARIABLE_COEFFICIENTS: Readonly<Record<PlotVariable, Complex>> = {
  s: { re: 1, im: 0 },
  ω: { re: 0, im: -1 },
  t: { re: 0, im: -1 },
  f: { re: 0, im: -1 / RADIANS_PER_TURN },
};

function factorizeMonomial(coefficient: Complex, power = 0): Factorization {
  return createRationalFactorization(createMonomial(coefficient, power));
}

/** Recursion through `Array.map` would add a native frame per level, of which Hermes allows few. */
function factorizeNodes(
  nodes: readonly SyntaxNode[],
  context: FactorizationContext,
): Factorization[] {
  const factorizations: Factorization[] = [];
  for (const node of nodes) factorizations.push(factorizeNode(node, context));
  return factorizations;
}

/** Records the roots inside an irrational factor as features of H. */
function recordOperands(operands: readonly Factorization[], context: FactorizationContext): void {
  for (const { rational } of operands) context.operands.add(rational);
}

/** Takes a chain of + and −, or one of ∥. */
function* factorizeAddition(node: BinaryNode, context: FactorizationContext): Task<Factorization> {
  const isParallel = node.operator === 'parallel';
  const terms = factorizeNodes(isParallel ? listAdmittances(node) : listTerms(node), context);
  if (!isWithinUnwrapLimit(context) && !terms.every(hasClosedForm)) {
    return createUnwrappedFactor(node, [], context);
  }
  const sum = yield* addFactorizations(terms, context);
  return isParallel ? raiseFactorization(sum, -1) : sum;
}

/** Leaves `node` to its evaluator, which finds it undefined. */
function factorizeIndeterminateForm(
  node: SyntaxNode,
  context: FactorizationContext,
): Factorization {
  context.hasIndeterminateForm = true;
  return createUnwrappedFactor(node, [], context);
}

function multiplyFactors(
  node: BinaryNode,
  factors: readonly Factorization[],
  context: FactorizationContext,
): Factorization {
  const isIndeterminate = factors.some(isInfinite) && !factors.every(isNonZero);
  return isIndeterminate
    ? factorizeIndeterminateForm(node, context)
    : factors.reduce(multiplyFactorizations);
}

function factorizeQuotient(node: BinaryNode, context: FactorizationContext): Factorization {
  const [dividend, divisor] = factorizeNodes([node.left, node.right], context);
  return multiplyFactors(node, [dividend, raiseFactorization(divisor, -1)], context);
}

function factorizePower(node: BinaryNode, context: FactorizationContext): Factorization {
  const power = evaluateConstant(node.right, context);
  if (power?.re === 0 && power.im === 0) return UNIT_FACTORIZATION;

  const base = factorizeNode(node.left, context);
  if (power?.im === 0 && Number.isSafeInteger(power.re)) return raiseFactorization(base, power.re);
  if (!isNonZero(base)) return createUnwrappedFactor(node, [], context);
  recordOperands([base], context);
  const hasRealPower = power?.im === 0 && isRational(base);
  const powerFactor = hasRealPower ? createPowerFactor(base.rational, power.re) : null;
  return powerFactor ?? factorizeNode(rewritePower(node.left, node.right), context);
}

function isExtremeDelay(delay: number): boolean {
  return !isAnalyzedFrequency(1 / Math.abs(delay));
}

function factorizeExponential(
  exponentNode: SyntaxNode,
  context: FactorizationContext,
): Factorization {
  const exponent = factorizeNode(exponentNode, context);
  recordOperands([exponent], context);
  if (!isNonZero(exponent)) return UNIT_FACTORIZATION;
  const delayFactor = isRational(exponent) ? createDelayFactor(exponent.rational) : null;
  if (delayFactor) context.writtenDelays.push(delayFactor.delay);
  if (delayFactor && !isExtremeDelay(delayFactor.delay)) return delayFactor;
  return createExponentialFactor(exponentNode, context);
}

function factorizeCall(node: CallNode, context: FactorizationContext): Factorization {
  if (node.name === 'exp') return factorizeExponential(node.args[0], context);
  const rewrittenNode = rewriteCall(node);
  if (rewrittenNode) return factorizeNode(rewrittenNode, context);

  const operands = factorizeNodes(node.args, context);
  recordOperands(operands, context);
  if (node.name === 'abs') return createModulusFactor(operands[0]);
  const termNodes = listExponentialTerms(node);
  return createUnwrappedFactor(node, factorizeNodes(termNodes, context), context);
}

function factorizeBinary(node: BinaryNode, context: FactorizationContext): Factorization {
  switch (node.operator) {
    case 'add':
    case 'subtract':
    case 'parallel':
      return runToCompletion(factorizeAddition(node, context));
    case 'multiply':
      return multiplyFactors(node, factorizeNodes(listFactors(node), context), context);
    case 'divide':
      return factorizeQuotient(node, context);
    case 'power':
      return factorizePower(node, context);
  }
}

function computeFactorization(node: SyntaxNode, context: FactorizationContext): Factorization {
  if (node.type === 'variable') return factorizeMonomial(VARIABLE_COEFFICIENTS[node.name], 1);
  const constant = evaluateConstant(node, context);
  if (constant) {
    if (isNanComplex(constant)) return factorizeIndeterminateForm(node, context);
    return isFiniteComplex(constant) ? factorizeMonomial(constant) : INFINITE_FACTORIZATION;
  }
  switch (node.type) {
    case 'negate':
      return multiplyFactorizations(
        factorizeNode(node.operand, context),
        factorizeMonomial(createComplex(-1)),
      );
    case 'binary':
      return factorizeBinary(node, context);
    case 'call':
      return factorizeCall(node, context);
    default:
      return createUnwrappedFactor(node, [], context);
  }
}

function factorizeNode(node: SyntaxNode, context: FactorizationContext): Factorization {
  const factorization = context.factorizations.get(node) ?? computeFactorization(node, context);
  context.factorizations.set(node, factorization);
  return factorization;
}

/** Splits a function of s, ω or f into its rational part, its delay and its remaining factors. */
export function* factorizeTree(tree: SyntaxNode, options: EvaluationOptions): Task<FactorizedTree> {
  const context = createFactorizationContext(options);
  // Only sums take long. They are solved first, since a recursion of generators would nest natively.
  for (const node of listAdditions(tree)) {
    if (dependsOnFrequency(node, context) && !context.factorizations.has(node)) {
      const task = factorizeAddition(node, context);
      context.factorizations.set(node, yield* reuseFixedSum(node, context.sumContext, task));
      yield UNKNOWN_PROGRESS;
    }
  }
  const factorization = factorizeNode(tree, context);
  return {
    factorization,
    operands: [...context.operands],
    writtenDelays: context.writtenDelays,
    isUndefined: context.hasIndeterminateForm || isInfinite(factorization),
    hasUnsolvedSum: context.hasUnsolvedSum,
    hasExtremeDelay: context.writtenDelays.some(isExtremeDelay),
  };
}
