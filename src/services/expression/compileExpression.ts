import { listLinearTerms } from './breakpoints';
import { compileCalculus } from './compileCalculus';
import { compileCall } from './compileCall';
import type {
  Binding,
  CompileContext,
  CompiledNode,
  EvaluationState,
  Evaluator,
} from './compileContext';
import { compileOperator } from './compileOperator';
import type { EvaluationFailure, EvaluationOptions } from './evaluation';
import { FUNCTION_TABLE } from './functionTable';
import { findProbeGrid } from './probePoints';
import { PROFILE_LIMITS } from './profiles';
import type { CalculusNode, SyntaxNode } from './syntaxTree';
import { isChildInExponent, listChildren } from './treeQueries';
import type { PlotVariable } from '../editor/symbols';
import { RADIANS_PER_DEGREE } from '../math/angles';
import {
  type Complex,
  createComplex,
  negateComplex,
  scaleComplex,
  UNDEFINED,
  ZERO,
} from '../math/complex';
import { snapToInteger } from '../math/residue';

interface CompiledExpression {
  /** `x` is t, or ω in rad/s with s = jω and f = ω/2π. A failure gives NaN parts. */
  readonly evaluate: (x: number) => Complex;
  /** Returns the reason why the latest call to `evaluate` failed, if it did. */
  readonly getFailure: () => EvaluationFailure | null;
}

type OperationNode = Extract<SyntaxNode, { type: 'negate' | 'degrees' | 'binary' | 'call' }>;

const RADIANS_PER_CYCLE = 2 * Math.PI;

function compileConstant(value: Complex, hasSteps = false): CompiledNode {
  return { evaluate: () => value, constant: value, variableDepth: Infinity, hasSteps };
}

/**
 * Folds the node into a constant if it reads no variable. Residue beside an integer is removed,
 * because it would move the argument of ln or acos off the zero or branch point at 1.
 */
function createCompiledNode(
  evaluate: Evaluator,
  variableDepth: number,
  hasSteps = false,
): CompiledNode {
  if (variableDepth < Infinity) return { evaluate, constant: null, variableDepth, hasSteps };
  const { re, im } = evaluate();
  return compileConstant({ re: snapToInteger(re), im: snapToInteger(im) }, hasSteps);
}

function compileVariable(name: PlotVariable, state: EvaluationState): Evaluator {
  if (name === 's') return () => state.s;
  if (name === 'f') return () => ({ re: state.x / RADIANS_PER_CYCLE, im: 0 });
  return () => ({ re: state.x, im: 0 });
}

function compileBoundVariable(symbolId: string, bindings: readonly Binding[]): CompiledNode {
  const index = bindings.map((binding) => binding.symbolId).lastIndexOf(symbolId);
  const binding = bindings[index];
  return createCompiledNode(() => binding.value, index + 1);
}

function compileOperation(
  node: OperationNode,
  children: readonly CompiledNode[],
  context: CompileContext,
  isInExponent: boolean,
): Evaluator {
  const { angleUnit } = context.options;
  const evaluateOperand = children[0].evaluate;
  switch (node.type) {
    case 'binary':
      return compileOperator(node.operator, children[0], children[1], angleUnit);
    case 'call':
      return compileCall(node, children, context);
    case 'negate':
      return () => negateComplex(evaluateOperand());
    case 'degrees':
      if (angleUnit === 'deg' && !isInExponent) return evaluateOperand;
      return () => scaleComplex(evaluateOperand(), RADIANS_PER_DEGREE);
  }
}

function isStepFunction(node: SyntaxNode): boolean {
  return node.type === 'call' && FUNCTION_TABLE[node.name].isPiecewiseConstant === true;
}

function compileBindingNode(
  node: CalculusNode,
  context: CompileContext,
  isInExponent: boolean,
): CompiledNode {
  const binding = { symbolId: node.symbolId, value: ZERO };
  const bodyContext = { ...context, bindings: [...context.bindings, binding] };
  const body = compileNode(node.body, bodyContext, isInExponent);
  const operands =
    node.type === 'integral'
      ? [
          compileNode(node.lower, context, isInExponent),
          compileNode(node.upper, context, isInExponent),
        ]
      : [compileNode(node.point, context, isInExponent)];
  const linearTerms = listLinearTerms(
    node.body,
    (leaf) => leaf.type === 'boundVariable' && leaf.symbolId === node.symbolId,
  ).map((term) => ({
    evaluate: compileNode(term.node, bodyContext, isInExponent).evaluate,
    probeGrid: findProbeGrid(term.parent, context.options.angleUnit),
  }));

  const evaluate = compileCalculus(node, { binding, body, operands, linearTerms }, context);
  const variableDepth = Math.min(...[body, ...operands].map((slot) => slot.variableDepth));
  const readsOuterVariable = variableDepth <= context.bindings.length;
  return createCompiledNode(evaluate, readsOuterVariable ? variableDepth : Infinity);
}

function compileNode(
  node: SyntaxNode,
  context: CompileContext,
  isInExponent: boolean,
): CompiledNode {
  switch (node.type) {
    case 'number':
      return compileConstant(node.value);
    case 'parameter':
      return compileConstant(createComplex(context.options.parameterValues[node.symbolId] ?? 1));
    case 'variable':
      return createCompiledNode(compileVariable(node.name, context.state), 0);
    case 'boundVariable':
      return compileBoundVariable(node.symbolId, context.bindings);
    case 'integral':
    case 'derivative':
      return compileBindingNode(node, context, isInExponent);
    default: {
      // A loop costs one stack frame per level. Recursing through Array.map would add a native
      // frame, and Hermes allows far fewer of those than a tree can have levels.
      const childNodes = listChildren(node);
      const children: CompiledNode[] = [];
      let variableDepth = Infinity;
      let hasSteps = isStepFunction(node);
      for (let index = 0; index < childNodes.length; index++) {
        const childNode = childNodes[index];
        const child = compileNode(
          childNode,
          context,
          isChildInExponent(node, childNode, isInExponent),
        );
        children.push(child);
        variableDepth = Math.min(variableDepth, child.variableDepth);
        hasSteps ||= child.hasSteps;
      }
      const evaluate = compileOperation(node, children, context, isInExponent);
      return createCompiledNode(evaluate, variableDepth, hasSteps);
    }
  }
}

/**
 * Turns `tree` into closures, with parameters bound and constant subtrees folded. `tree` may be
 * any subtree that is not inside the body of an integral or derivative.
 */
export function compileExpression(
  tree: SyntaxNode,
  options: EvaluationOptions,
): CompiledExpression {
  const { budget } = PROFILE_LIMITS[options.profile];
  const state: EvaluationState = { x: 0, s: ZERO, remainingBudget: budget, failure: null };
  const evaluateTree = compileNode(tree, { options, state, bindings: [] }, false).evaluate;
  const getFailure = (): EvaluationFailure | null => state.failure;

  // A constant subtree that failed makes every point fail.
  if (state.failure) return { evaluate: () => UNDEFINED, getFailure };

  function evaluate(x: number): Complex {
    state.x = x;
    state.s = { re: 0, im: x };
    state.remainingBudget = budget;
    state.failure = null;
    const value = evaluateTree();
    return state.failure === null ? value : UNDEFINED;
  }
  return { evaluate, getFailure };
}
