import { compileTemplate } from './calculus/compileTemplate';
import { compileCoefficientOperator } from './compileCoefficient';
import type {
  Binding,
  CompileContext,
  CompiledNode,
  EvaluationState,
  Evaluator,
  Operation,
} from './compileContext';
import type { EvaluationFailure, EvaluationOptions } from './evaluation';
import { extendRange } from './extendedRange';
import { foldConstant, getExtendedValue } from './foldConstant';
import { createOperation } from './operations';
import { PROFILE_LIMITS } from './profiles';
import type { OperationNode, SyntaxNode } from './syntaxTree';
import { isStepFunction, listChildren } from './treeQueries';
import type { PlotVariable } from '../editor/symbols';
import { RADIANS_PER_TURN } from '../math/angles';
import { type Complex, createComplex, UNDEFINED, ZERO } from '../math/complex';
import type { ExtendedComplex } from '../math/scaledComplex';

interface CompiledExpression {
  /** `x` is t, or ω in rad/s with s = jω and f = ω/2π. A failure gives NaN parts. */
  readonly evaluate: (x: number) => Complex;
  /** Returns the reason why the latest call to `evaluate` failed, if it did. */
  readonly getFailure: () => EvaluationFailure | null;
}

function compileConstant(value: ExtendedComplex, hasSteps = false): CompiledNode {
  const evaluate = (): Complex => value;
  return { evaluate, operation: null, constant: value, variableDepth: Infinity, hasSteps };
}

function createVariableNode(evaluate: Evaluator, variableDepth: number): CompiledNode {
  return { evaluate, operation: null, constant: null, variableDepth, hasSteps: false };
}

function compilePlotVariable(name: PlotVariable, state: EvaluationState): Evaluator {
  if (name === 's') return () => state.s;
  if (name === 'f') return () => ({ re: state.x / RADIANS_PER_TURN, im: 0 });
  return () => ({ re: state.x, im: 0 });
}

function compileBoundVariable(symbolId: string, bindings: readonly Binding[]): CompiledNode {
  const index = bindings.map((binding) => binding.symbolId).lastIndexOf(symbolId);
  const binding = bindings[index];
  return createVariableNode(() => binding.value, index + 1);
}

function bindOperands(operation: Operation, children: readonly CompiledNode[]): Evaluator {
  const evaluateFirst = children[0].evaluate;
  if (children.length === 2) {
    const evaluateSecond = children[1].evaluate;
    return () => operation(evaluateFirst(), evaluateSecond());
  }
  return () => {
    const operand = evaluateFirst();
    return operation(operand, operand);
  };
}

function compileOperationNode(
  node: OperationNode,
  children: readonly CompiledNode[],
  context: CompileContext,
): CompiledNode {
  const first = children[0];
  const last = children[children.length - 1];
  const variableDepth = Math.min(first.variableDepth, last.variableDepth);
  const hasSteps = first.hasSteps || last.hasSteps || isStepFunction(node);
  const staysInDoubles = variableDepth === 0 && !context.hasExtendedRange;
  const plainOperation = createOperation(node, children, context);
  const operation = staysInDoubles ? plainOperation : extendRange(node, plainOperation, context);
  if (first.constant && last.constant) {
    const value = operation(first.constant, last.constant);
    const { parameterValues } = context.options;
    return compileConstant(foldConstant(node, value, first.constant, parameterValues), hasSteps);
  }
  const fastEvaluator =
    staysInDoubles && node.type === 'binary'
      ? compileCoefficientOperator(node.operator, first, last)
      : null;
  const evaluate = fastEvaluator ?? bindOperands(operation, children);
  return { evaluate, operation, constant: null, variableDepth, hasSteps };
}

export function compileNode(node: SyntaxNode, context: CompileContext): CompiledNode {
  let compiled = context.compiledNodes?.get(node);
  if (compiled) return compiled;
  switch (node.type) {
    case 'number':
      return compileConstant(getExtendedValue(node));
    case 'parameter':
      return compileConstant(createComplex(context.options.parameterValues[node.symbolId]));
    case 'variable':
      return createVariableNode(compilePlotVariable(node.name, context.state), 0);
    case 'boundVariable':
      return compileBoundVariable(node.symbolId, context.bindings);
    case 'template':
      compiled = compileTemplate(node, context, compileNode);
      break;
    default: {
      // A loop costs one stack frame per level. Recursing through Array.map would add a native
      // frame, and Hermes allows far fewer of those than a tree can have levels.
      const childNodes = listChildren(node);
      const children: CompiledNode[] = [];
      for (let index = 0; index < childNodes.length; index++) {
        children.push(compileNode(childNodes[index], context));
      }
      compiled = compileOperationNode(node, children, context);
    }
  }
  context.compiledNodes?.set(node, compiled);
  return compiled;
}

/**
 * Turns `tree` into closures, with parameters bound and constant subtrees folded. `tree` may be
 * any subtree that is not inside the body of a template.
 */
export function compileExpression(
  tree: SyntaxNode,
  options: EvaluationOptions,
): CompiledExpression {
  const { budget } = PROFILE_LIMITS[options.profile];
  const state: EvaluationState = { x: 0, s: ZERO, remainingBudget: budget, failure: null };
  const compileTree = (hasExtendedRange: boolean): CompiledNode => {
    const context = { options, state, bindings: [], compiledNodes: null, hasExtendedRange };
    return compileNode(tree, context);
  };
  const { evaluate: evaluateInDoubles, constant } = compileTree(false);
  let evaluateInExtendedRange: Evaluator | null = null;
  const getFailure = (): EvaluationFailure | null => state.failure;

  // A constant subtree that failed makes every point fail.
  if (state.failure) return { evaluate: () => UNDEFINED, getFailure };

  function evaluateExpression(x: number): Complex {
    state.x = x;
    state.s = { re: 0, im: x };
    state.remainingBudget = budget;
    state.failure = null;
    let value = evaluateInDoubles();
    const sum = value.re + value.im;
    const isFinite = sum > -Infinity && sum < Infinity;
    // The extended range is slower, so re-evaluate in it only if `value` is not finite.
    if (!isFinite && !constant && state.failure === null) {
      evaluateInExtendedRange ??= compileTree(true).evaluate;
      const { re, im } = evaluateInExtendedRange();
      value = { re, im };
    }
    return state.failure === null ? value : UNDEFINED;
  }
  return { evaluate: evaluateExpression, getFailure };
}
