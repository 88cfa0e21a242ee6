import { applyOperation, hasImaginaryPart } from './applyOperation';
import { getDecimalCost, LIVE_BUDGET_MS } from './decimalCosts';
import { addResult, type CachedResult, findResult } from './resultCache';
import { parseEstimate } from '../../math/decimal/decimalEstimate';
import { createExactValue, type DecimalValue } from '../../math/decimal/decimalValue';
import { mapProgress } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import type { EvaluationFailure, EvaluationProfile } from '../evaluation';
import { BUDGET_FAILURE, createComplexArgumentFailure, RANGE_FAILURE } from '../failures';
import { FUNCTION_TABLE } from '../functionTable';
import {
  getOperationName,
  isOperationNode,
  type OperationNode,
  type SyntaxNode,
  type TemplateNode,
} from '../syntaxTree';
import { isTemplateNode, listChildren } from '../treeQueries';

export type NodeOutcome = CachedResult | EvaluationFailure;

export interface DecimalState {
  readonly parameters: Readonly<Record<string, DecimalValue>>;
  readonly profile: EvaluationProfile;
  /** The cost of all operations so far that were not in the cache. */
  costMs: number;
  readonly evaluateTemplate: (
    node: TemplateNode,
    operands: readonly CachedResult[],
    state: DecimalState,
  ) => Task<NodeOutcome>;
}

/** The cost after which a task yields, so that arithmetic alone finishes in one step. */
const YIELD_INTERVAL_MS = 1;

/** Adds `costMs` to the cost so far. Returns false once that exceeds the budget of a live result. */
export function chargeCost(state: DecimalState, costMs: number): boolean {
  state.costMs += costMs;
  return state.profile !== 'live' || state.costMs <= LIVE_BUDGET_MS;
}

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

export function getLeafValue(node: SyntaxNode, { parameters }: DecimalState): DecimalValue | null {
  if (node.type === 'number') return node.decimal ?? createExactValue(node.value.re, node.value.im);
  return node.type === 'parameter' ? parameters[node.symbolId] : null;
}

function evaluateLeaf(value: DecimalValue): CachedResult {
  const { re, im, error } = value;
  const key = im === '0' && error === '0' ? re : `${re},${im},${error}`;
  return findResult(key) ?? addResult(key, parseEstimate(value));
}

function evaluateOperation(
  node: OperationNode,
  operands: readonly CachedResult[],
  state: DecimalState,
): NodeOutcome {
  const key = operands[0].id + getOperationName(node) + operands[operands.length - 1].id;
  const cachedResult = findResult(key);
  if (cachedResult) return cachedResult;

  const estimates = operands.map(({ estimate }) => estimate);
  const isRealOnly = node.type === 'call' && FUNCTION_TABLE[node.name].isRealOnly;
  if (isRealOnly && estimates.some(hasImaginaryPart)) return createComplexArgumentFailure(node);
  if (!chargeCost(state, getDecimalCost(node, estimates))) return BUDGET_FAILURE;
  const estimate = applyOperation(node, estimates);
  return estimate ? addResult(key, estimate) : RANGE_FAILURE;
}

/** A stack machine. Its progress counts the templates if there are any, and otherwise the nodes. */
export function* evaluateTree(tree: SyntaxNode, state: DecimalState): Task<NodeOutcome> {
  const nodes = listInPostorder(tree);
  const stack: CachedResult[] = [];
  let yieldedCostMs = state.costMs;
  let templateCount: number | undefined;
  let templateIndex = 0;
  let index = 0;
  function getProgress(templateProgress: number): number {
    templateCount ??= nodes.filter(isTemplateNode).length;
    return templateCount > 0
      ? (templateIndex + templateProgress) / templateCount
      : index / nodes.length;
  }

  for (; index < nodes.length; index++) {
    const node = nodes[index];
    const leafValue = getLeafValue(node, state);
    let outcome: NodeOutcome;
    if (leafValue) {
      outcome = evaluateLeaf(leafValue);
    } else if (isOperationNode(node)) {
      const operandCount = node.type === 'binary' ? 2 : listChildren(node).length;
      outcome = evaluateOperation(node, stack.splice(-operandCount), state);
    } else if (isTemplateNode(node)) {
      const operands = stack.splice(-node.operands.length);
      outcome = yield* mapProgress(state.evaluateTemplate(node, operands, state), getProgress);
      templateIndex += 1;
    } else {
      throw new TypeError(`tree must have no free variable, got a ${node.type} node`);
    }
    if ('reason' in outcome) return outcome;
    stack.push(outcome);
    if (state.costMs >= yieldedCostMs + YIELD_INTERVAL_MS) {
      yieldedCostMs = state.costMs;
      yield getProgress(0);
    }
  }
  return stack[0];
}
