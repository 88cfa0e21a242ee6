import clamp from 'lodash/clamp';
import range from 'lodash/range';

import { TEMPLATE_COST_MS } from './decimalCosts';
import { estimateTemplate, type TemplateEstimate } from './estimateTemplate';
import { chargeCost, type DecimalState, evaluateTree, type NodeOutcome } from './evaluateTree';
import { addResult, type CachedResult, findResult } from './resultCache';
import { type DecimalEstimate, hasSupportedDigit } from '../../math/decimal/decimalEstimate';
import { mapProgress } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import type { EvaluationFailure } from '../evaluation';
import { BUDGET_FAILURE, RANGE_FAILURE } from '../failures';
import {
  createBinaryNode,
  createNumberNode,
  getOperationName,
  isOperationNode,
  type SyntaxNode,
  type TemplateNode,
} from '../syntaxTree';
import {
  containsTemplate,
  isTemplateNode,
  listChildren,
  listNodes,
  substituteVariable,
} from '../treeQueries';

interface TemplateParts {
  /** Equal for two templates that differ only in their operands and `constantSubtrees`. */
  readonly signature: string;
  /** The largest subtrees of the body that read no bound variable. */
  readonly constantSubtrees: readonly SyntaxNode[];
}

/** The nodes of a sum that is written out, which take a few seconds in decimals at most. */
const MAX_EXPANDED_NODE_COUNT = 10_000;

/** An irrational fraction of a range, which misses the zeros of an ordinary body. */
const SAMPLE_FRACTION = Math.SQRT1_2;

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

/** Separates the parts of the body that can be computed in decimals from those that are sampled. */
function splitTemplate(template: TemplateNode): TemplateParts {
  const variableNodes = findVariableNodes(template.body);
  const nodes = [template.body];
  for (let index = 0; index < nodes.length; index++) {
    if (variableNodes.has(nodes[index])) nodes.push(...listChildren(nodes[index]));
  }
  const labels = nodes.map((node) => (variableNodes.has(node) ? getNodeLabel(node) : 'constant'));
  return {
    signature: [getNodeLabel(template), ...labels].join(' '),
    constantSubtrees: nodes.filter((node) => !variableNodes.has(node)),
  };
}

/** Writes out a Σ whose terms cancel to an `estimate` without a digit. Returns null otherwise. */
function expandCancelledSum(
  { name, body, symbolId }: TemplateNode,
  limits: readonly number[],
  estimate: DecimalEstimate,
): SyntaxNode | null {
  const hasDigit = estimate.logError <= estimate.logMagnitude && hasSupportedDigit(estimate);
  if (name !== 'sum' || hasDigit || containsTemplate(body)) return null;
  const [first, last] = limits.map(Math.round);
  if ((last - first + 1) * listNodes(body).length > MAX_EXPANDED_NODE_COUNT) return null;
  return range(first, last + 1)
    .map((index) => substituteVariable(body, symbolId, createNumberNode(index)))
    .reduce((sum, term) => createBinaryNode('add', sum, term));
}

/** Returns the body of an integral or a sum at a point between its limits. */
function createBodySample(
  { name, body, symbolId }: TemplateNode,
  [lower, upper]: readonly number[],
): SyntaxNode {
  const x = Number.isFinite(upper - lower)
    ? lower + SAMPLE_FRACTION * (upper - lower)
    : clamp(SAMPLE_FRACTION, lower, upper);
  return substituteVariable(body, symbolId, createNumberNode(name === 'sum' ? Math.round(x) : x));
}

/**
 * Doubles cannot tell a true 0 from Σ (-30)ⁿ/n!, which is 10⁻²⁵ of its largest term, or from the
 * integral of 1 - cos(10⁻⁹x). Decimals give the value of the first, and a failure for the second.
 */
function* checkCancellation(
  node: TemplateNode,
  operands: readonly DecimalEstimate[],
  estimate: TemplateEstimate,
  state: DecimalState,
): Task<DecimalEstimate | EvaluationFailure> {
  const limits = operands.map(({ value }) => value.re.toNumber());
  const expansion = expandCancelledSum(node, limits, estimate);
  if (expansion) {
    const sum = yield* evaluateTree(expansion, state);
    if ('estimate' in sum) return sum.estimate;
    if (sum !== RANGE_FAILURE) return sum;
  }
  if (!estimate.isBodyCancelled) return estimate;
  const sample = yield* evaluateTree(createBodySample(node, limits), state);
  if ('reason' in sample) return sample;
  return Number.isFinite(sample.estimate.logMagnitude) ? RANGE_FAILURE : estimate;
}

/** Computes the constant parts of the body in decimals, and then samples the body in doubles. */
export function* evaluateTemplateNode(
  node: TemplateNode,
  operandResults: readonly CachedResult[],
  state: DecimalState,
): Task<NodeOutcome> {
  const { signature, constantSubtrees } = splitTemplate(node);
  const constants = new Map<SyntaxNode, CachedResult>();
  let key = [signature, ...operandResults.map(({ id }) => id)].join(' ');
  for (const subtree of constantSubtrees) {
    const constant = yield* mapProgress(evaluateTree(subtree, state), () => 0);
    if ('reason' in constant) return constant;
    constants.set(subtree, constant);
    key += ` ${constant.id}`;
  }
  const cachedResult = findResult(key);
  if (cachedResult) return cachedResult;

  if (!chargeCost(state, TEMPLATE_COST_MS)) return BUDGET_FAILURE;
  const operands = operandResults.map(({ estimate }) => estimate);
  const estimate = yield* estimateTemplate({ node, operands, constants }, state.profile);
  if ('reason' in estimate) return estimate;
  const outcome = yield* checkCancellation(node, operands, estimate, state);
  return 'reason' in outcome ? outcome : addResult(key, outcome);
}
