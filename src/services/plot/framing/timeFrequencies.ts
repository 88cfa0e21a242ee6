import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import {
  createBinaryNode,
  createNumberNode,
  type SyntaxNode,
  type TemplateNode,
} from '../../expression/syntaxTree';
import {
  containsTemplate,
  findFunction,
  isCircularFunction,
  isTemplateNode,
  listChildren,
  listVariables,
} from '../../expression/treeQueries';
import { RADIANS_PER_TURN } from '../../math/angles';

/** The argument of a periodic function, whose `part` advances by `period` in each cycle. */
interface Phase {
  readonly argument: SyntaxNode;
  readonly part: 're' | 'im';
  readonly period: number;
}

/** Bounds the nodes visited, which each nested template multiplies. */
const MAX_NODE_COUNT = 2000;
const MAX_PHASE_COUNT = 16;

/** The frequency of a chirp is its mean over about this many cycles. */
const MEASURED_CYCLE_COUNT = 5;

/** In seconds. The durations over which a phase is measured. */
const MIN_DURATION = 1e-16;
const MAX_DURATION = 1e12;

/** Relative to the higher frequency. A slower beat is roundoff. */
const MIN_RELATIVE_BEAT = 1e-6;

function substituteVariable(node: SyntaxNode, symbolId: string, value: SyntaxNode): SyntaxNode {
  const substituteIn = (child: SyntaxNode): SyntaxNode =>
    substituteVariable(child, symbolId, value);
  switch (node.type) {
    case 'number':
    case 'variable':
    case 'parameter':
      return node;
    case 'boundVariable':
      return node.symbolId === symbolId ? value : node;
    case 'negate':
      return { ...node, operand: substituteIn(node.operand) };
    case 'binary':
      return { ...node, left: substituteIn(node.left), right: substituteIn(node.right) };
    case 'call':
      return { ...node, args: node.args.map(substituteIn) };
    case 'template': {
      const body = node.symbolId === symbolId ? node.body : substituteIn(node.body);
      return { ...node, body, operands: node.operands.map(substituteIn) };
    }
  }
}

/** Returns the body at the first two values of its variable, and at each operand that holds t. */
function listBodyInstances({ body, symbolId, operands }: TemplateNode): SyntaxNode[] {
  const [start, ...otherOperands] = operands;
  const values = [
    start,
    createBinaryNode('add', start, createNumberNode(1)),
    ...otherOperands.filter((operand) => listVariables(operand).size > 0),
  ];
  return values.map((value) => substituteVariable(body, symbolId, value));
}

function findPhase(node: SyntaxNode): Phase | null {
  if (node.type !== 'call') return null;
  const [argument] = node.args;
  if (isCircularFunction(node)) return { argument, part: 're', period: RADIANS_PER_TURN };
  if (node.name === 'exp') return { argument, part: 'im', period: RADIANS_PER_TURN };
  return findFunction(node)?.steps === 'periodic' ? { argument, part: 're', period: 1 } : null;
}

function listPhases(tree: SyntaxNode): Phase[] {
  const nodes = [tree];
  for (let index = 0; index < Math.min(nodes.length, MAX_NODE_COUNT); index++) {
    const node = nodes[index];
    nodes.push(...(isTemplateNode(node) ? listBodyInstances(node) : listChildren(node)));
  }
  return nodes
    .flatMap((node) => findPhase(node) ?? [])
    .slice(0, MAX_PHASE_COUNT)
    .filter(({ argument }) => !containsTemplate(argument));
}

/** Returns the frequency in Hz after `startTime`, or null if the phase is bounded or not finite. */
function measureFrequency(
  { argument, part, period }: Phase,
  options: EvaluationOptions,
  startTime: number,
): number | null {
  const { evaluate } = compileExpression(argument, options);
  const startPhase = evaluate(startTime)[part];
  for (let duration = MIN_DURATION; duration < MAX_DURATION; duration *= 2) {
    const endTime = startTime + duration;
    const cycleCount = Math.abs(evaluate(endTime)[part] - startPhase) / period;
    if (!Number.isFinite(cycleCount)) return null;
    if (cycleCount >= MEASURED_CYCLE_COUNT) return cycleCount / (endTime - startTime);
  }
  return null;
}

/**
 * Returns the frequencies in Hz of the periodic functions in `tree`, and the beats between them.
 * They come from the functions' arguments, because samples of the curve itself would alias.
 */
export function listTimeFrequencies(
  tree: SyntaxNode,
  options: EvaluationOptions,
  startTime: number,
): number[] {
  const frequencies = listPhases(tree)
    .flatMap((phase) => measureFrequency(phase, options, startTime) ?? [])
    .sort((left, right) => left - right);
  const beats = frequencies
    .map((frequency, index) => frequency - frequencies[index - 1])
    .filter((beat, index) => beat > MIN_RELATIVE_BEAT * frequencies[index]);
  return [...frequencies, ...beats];
}
