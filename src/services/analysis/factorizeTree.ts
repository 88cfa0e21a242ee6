import groupBy from 'lodash/groupBy';

import {
  createRationalFactorization,
  type Factorization,
  hasClosedForm,
  isRational,
  multiplyFactorizations,
  raiseFactorization,
} from './factorization';
import {
  createFactorizationContext,
  evaluateConstant,
  type FactorizationContext,
} from './factorizationContext';
import {
  createDelayFactor,
  createExponentialFactor,
  createModulusFactor,
  createUnwrappedFactor,
} from './irrationalFactors';
import { createMonomial, isZeroFunction, type RationalFunction } from './rationalFunction';
import { addRationals } from './rationalSum';
import {
  type BinaryNode,
  type CallNode,
  listExponentialTerms,
  listTerms,
  resolveDegrees,
  rewriteCall,
  rewriteParallel,
  rewritePhasor,
  rewritePower,
} from './treeRewriting';
import type { PlotVariable } from '../editor/symbols';
import type { EvaluationOptions } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';
import { type Complex, createComplex, isFiniteComplex, ONE, ZERO } from '../math/complex';

/** Each variable as a multiple of s = jω. */
const VARIABLE_COEFFICIENTS: Readonly<Record<PlotVariable, Complex>> = {
  s: { re: 1, im: 0 },
  ω: { re: 0, im: -1 },
  t: { re: 0, im: -1 },
  f: { re: 0, im: -1 / (2 * Math.PI) },
};

function factorizeMonomial(coefficient: Complex, power = 0): Factorization {
  return createRationalFactorization(createMonomial(coefficient, power));
}

/** Factorizes an operand of an irrational factor, and records its roots as features of H. */
function factorizeOperand(node: SyntaxNode, context: FactorizationContext): Factorization {
  const operand = factorizeNode(node, context);
  context.operands.add(operand.rational);
  return operand;
}

/** Adds up the closed-form terms that share a delay, and keeps every other term as it is. */
function combineTerms(terms: Factorization[], context: FactorizationContext): Factorization[] {
  const groups = Object.values(groupBy(terms.filter(hasClosedForm), 'delay'));
  const combinedTerms = groups.flatMap((group) => {
    const rationals = group.map(({ rational }) => rational);
    const sum = addRationals(rationals, context.rootBudget);
    return sum ? [createRationalFactorization(sum, group[0].delay)] : group;
  });
  return combinedTerms.concat(terms.filter((term) => !hasClosedForm(term)));
}

function isNonZero({ rational }: Factorization): boolean {
  return !isZeroFunction(rational);
}

function factorizeSum(node: BinaryNode, context: FactorizationContext): Factorization {
  const writtenTerms = listTerms(node).map((term) => factorizeNode(term, context));
  const terms = combineTerms(writtenTerms.filter(isNonZero), context).filter(isNonZero);
  if (terms.length <= 1) return terms[0] ?? factorizeMonomial(ZERO);
  for (const { rational } of terms) context.operands.add(rational);
  return createUnwrappedFactor(node, terms, context);
}

function factorizeQuotient(node: BinaryNode, context: FactorizationContext): Factorization {
  const divisor = factorizeNode(node.right, context);
  if (!isNonZero(divisor)) return createUnwrappedFactor(node, [], context);
  return multiplyFactorizations(factorizeNode(node.left, context), raiseFactorization(divisor, -1));
}

function factorizePower(node: BinaryNode, context: FactorizationContext): Factorization {
  const power = evaluateConstant(resolveDegrees(node.right, 'rad'), context);
  if (power?.re === 0 && power.im === 0) return factorizeMonomial(ONE);

  const base = factorizeNode(node.left, context);
  if (power?.im === 0 && Number.isSafeInteger(power.re) && (power.re > 0 || isNonZero(base))) {
    return raiseFactorization(base, power.re);
  }
  if (!isNonZero(base)) return createUnwrappedFactor(node, [], context);
  context.operands.add(base.rational);
  return factorizeNode(rewritePower(node.left, node.right), context);
}

function factorizeExponential(argument: SyntaxNode, context: FactorizationContext): Factorization {
  const exponentNode = resolveDegrees(argument, 'rad');
  const exponent = factorizeOperand(exponentNode, context);
  if (!isNonZero(exponent)) return factorizeMonomial(ONE);
  const delay = isRational(exponent) ? createDelayFactor(exponent.rational) : null;
  return delay ?? createExponentialFactor(exponentNode, context);
}

function factorizeCall(node: CallNode, context: FactorizationContext): Factorization {
  if (node.name === 'exp') return factorizeExponential(node.args[0], context);
  const rewrittenNode = rewriteCall(node);
  if (rewrittenNode) return factorizeNode(rewrittenNode, context);

  const operands = node.args.map((argument) => factorizeOperand(argument, context));
  if (node.name === 'abs') return createModulusFactor(operands[0]);
  const termNodes = listExponentialTerms(node, context.options.angleUnit);
  const terms = termNodes.map((term) => factorizeNode(term, context));
  return createUnwrappedFactor(node, terms, context);
}

function factorizeBinary(node: BinaryNode, context: FactorizationContext): Factorization {
  switch (node.operator) {
    case 'add':
    case 'subtract':
      return factorizeSum(node, context);
    case 'multiply':
      return multiplyFactorizations(
        factorizeNode(node.left, context),
        factorizeNode(node.right, context),
      );
    case 'divide':
      return factorizeQuotient(node, context);
    case 'power':
      return factorizePower(node, context);
    case 'phasor':
      return factorizeNode(rewritePhasor(node, context.options.angleUnit), context);
    case 'parallel':
      return [node.left, node.right].every((branch) => isNonZero(factorizeNode(branch, context)))
        ? factorizeNode(rewriteParallel(node), context)
        : factorizeMonomial(ZERO);
  }
}

function computeFactorization(node: SyntaxNode, context: FactorizationContext): Factorization {
  if (node.type === 'variable') return factorizeMonomial(VARIABLE_COEFFICIENTS[node.name], 1);
  const constant = evaluateConstant(node, context);
  if (constant) {
    return isFiniteComplex(constant)
      ? factorizeMonomial(constant)
      : createUnwrappedFactor(node, [], context);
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
export function factorizeTree(
  tree: SyntaxNode,
  options: EvaluationOptions,
): { factorization: Factorization; operands: RationalFunction[] } {
  const context = createFactorizationContext(options);
  const factorization = factorizeNode(tree, context);
  return { factorization, operands: [...context.operands] };
}
