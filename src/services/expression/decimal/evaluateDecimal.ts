import { applyOperation, hasImaginaryPart } from './applyOperation';
import { getDecimalCost, LIVE_BUDGET_MS, TEMPLATE_COST_MS } from './decimalCosts';
import { estimateTemplate } from './estimateTemplate';
import { addResult, type CachedResult, findResult } from './resultCache';
import {
  type DecimalEstimate,
  hasSupportedDigit,
  isAccurateToRoundoff,
  parseEstimate,
  serializeEstimate,
} from '../../math/decimal/decimalEstimate';
import { createExactValue, type DecimalValue } from '../../math/decimal/decimalValue';
import { mapProgress } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import type { EvaluationFailure, EvaluationProfile } from '../evaluation';
import { createComplexArgumentFailure, RANGE_FAILURE } from '../failures';
import { FUNCTION_TABLE } from '../functionTable';
import {
  getOperationName,
  isOperationNode,
  type OperationNode,
  type SyntaxNode,
  type TemplateNode,
} from '../syntaxTree';
import { isTemplateNode, listChildren, listNodes } from '../treeQueries';

type DecimalOutcome =
  | { readonly status: 'value'; readonly value: DecimalValue }
  | { readonly status: 'failure'; readonly failure: EvaluationFailure };

interface DecimalState {
  readonly parameters: Readonly<Record<string, DecimalValue>>;
  readonly profile: EvaluationProfile;
  remainingBudgetMs: number;
}

const BUDGET_FAILURE: EvaluationFailure = {
  reason: 'overBudget',
  message: 'This expression takes too long to calculate',
  path: [],
};

const ACCURACY_FAILURE: EvaluationFailure = {
  reason: 'outOfRange',
  message: 'A value inside this expression is too inexact for a result',
  path: [],
};

/** Lists each node after its operands, without recursion. A template's body is left out. */
function listInPostorder(tree: SyntaxNode): SyntaxNode[] {
  const nodes: SyntaxNode[] = [];
  const stack = [tree];
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    if (node.type === 'binary') stack.push(node.left, node.right);
    else if (node.type === 'template') stack.push(...node.operands);
    else if (node.type !== 'number') stack.push(...listChildren(node));
  }
  return nodes.reverse();
}

function getLeafValue(node: SyntaxNode, { parameters }: DecimalState): DecimalValue | null {
  if (node.type === 'number') return node.decimal ?? createExactValue(node.value.re, node.value.im);
  return node.type === 'parameter' ? parameters[node.symbolId] : null;
}

function readValue(value: DecimalValue): CachedResult {
  const key = value.im === '0' && value.error === '0' ? value.re : JSON.stringify(value);
  return findResult(key) ?? addResult(key, parseEstimate(value));
}

function computeOperation(
  node: OperationNode,
  operands: readonly DecimalEstimate[],
): DecimalEstimate | EvaluationFailure {
  const isRealOnly = node.type === 'call' && FUNCTION_TABLE[node.name].isRealOnly;
  if (isRealOnly && operands.some(hasImaginaryPart)) return createComplexArgumentFailure(node);
  return applyOperation(node, operands) ?? RANGE_FAILURE;
}

/** Returns the nodes of `body` that read a bound variable, each after its children. */
function findVariableNodes(body: SyntaxNode): Set<SyntaxNode> {
  const nodes = new Set<SyntaxNode>();
  for (const node of listNodes(body).reverse()) {
    const hasVariableChild = listChildren(node).some((child) => nodes.has(child));
    if (node.type === 'boundVariable' || hasVariableChild) nodes.add(node);
  }
  return nodes;
}

function getNodeLabel(node: SyntaxNode): string {
  if (isOperationNode(node)) return getOperationName(node);
  const name = isTemplateNode(node) ? node.name : node.type;
  return 'symbolId' in node ? `${name}:${node.symbolId}` : name;
}

function* evaluateTemplateNode(
  node: TemplateNode,
  operands: readonly CachedResult[],
  state: DecimalState,
): Task<CachedResult | EvaluationFailure> {
  const variableNodes = findVariableNodes(node.body);
  const constants = new Map<SyntaxNode, CachedResult>();
  const keyParts = [state.profile, getNodeLabel(node), ...operands.map(({ id }) => id)];
  const queue = [node.body];
  for (const subtree of queue) {
    if (variableNodes.has(subtree)) {
      keyParts.push(getNodeLabel(subtree));
      queue.push(...listChildren(subtree));
      continue;
    }
    const constant = yield* mapProgress(evaluateTree(subtree, state), () => 0);
    if ('reason' in constant) return constant;
    constants.set(subtree, constant);
    keyParts.push(constant.id);
  }

  const key = keyParts.join(' ');
  const cachedResult = findResult(key);
  if (cachedResult) return cachedResult;
  state.remainingBudgetMs -= TEMPLATE_COST_MS;
  if (state.remainingBudgetMs < 0) return BUDGET_FAILURE;
  const input = { node, operands: operands.map(({ estimate }) => estimate), constants };
  const outcome = yield* estimateTemplate(input, state.profile);
  return 'reason' in outcome ? outcome : addResult(key, outcome);
}

/** A stack machine. It yields after each operation that is not in the cache. */
function* evaluateTree(
  tree: SyntaxNode,
  state: DecimalState,
): Task<CachedResult | EvaluationFailure> {
  const nodes = listInPostorder(tree);
  const templates = nodes.filter(isTemplateNode);
  const stack: CachedResult[] = [];
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    if (isOperationNode(node)) {
      const isUnary = node.type !== 'binary' && listChildren(node).length === 1;
      const operands = stack.splice(isUnary ? -1 : -2);
      const key = `${getOperationName(node)} ${operands[0].id} ${operands[1]?.id}`;
      let result = findResult(key);
      if (!result) {
        const estimates = operands.map(({ estimate }) => estimate);
        state.remainingBudgetMs -= getDecimalCost(node, estimates);
        if (state.remainingBudgetMs < 0) return BUDGET_FAILURE;
        const outcome = computeOperation(node, estimates);
        if ('reason' in outcome) return outcome;
        result = addResult(key, outcome);
        yield templates.length > 0 ? 0 : index / nodes.length;
      }
      stack.push(result);
    } else if (isTemplateNode(node)) {
      const outcome = yield* mapProgress(
        evaluateTemplateNode(node, stack.splice(-node.operands.length), state),
        (progress) => (templates.indexOf(node) + progress) / templates.length,
      );
      if ('reason' in outcome) return outcome;
      stack.push(outcome);
    } else {
      const value = getLeafValue(node, state);
      if (!value) throw new TypeError(`tree must have no free variable, got a ${node.type} node`);
      stack.push(readValue(value));
    }
  }
  return stack[0];
}

/** Names the likelier cause of a result without a digit: an estimate in `tree`, or an extreme value. */
function explainLostDigits(tree: SyntaxNode, state: DecimalState): EvaluationFailure {
  const hasEstimate = listNodes(tree).some((node) => {
    const value = getLeafValue(node, state);
    if (!value) return isTemplateNode(node);
    return value.error !== '0' && !isAccurateToRoundoff(readValue(value).estimate);
  });
  return hasEstimate ? ACCURACY_FAILURE : RANGE_FAILURE;
}

/** Evaluates a `tree` that has no plot variable, to 64 digits and with a bound on the error. */
export function* evaluateDecimal(
  tree: SyntaxNode,
  parameters: DecimalState['parameters'],
  profile: EvaluationProfile,
): Task<DecimalOutcome> {
  const remainingBudgetMs = profile === 'live' ? LIVE_BUDGET_MS : Infinity;
  const state = { parameters, profile, remainingBudgetMs };
  let maxProgress = 0;
  const outcome = yield* mapProgress(evaluateTree(tree, state), (progress) => {
    maxProgress = Math.max(maxProgress, progress);
    return maxProgress;
  });
  if ('estimate' in outcome && hasSupportedDigit(outcome.estimate)) {
    return { status: 'value', value: serializeEstimate(outcome.estimate) };
  }
  const hasLostDigits = 'estimate' in outcome || outcome === RANGE_FAILURE;
  return { status: 'failure', failure: hasLostDigits ? explainLostDigits(tree, state) : outcome };
}
