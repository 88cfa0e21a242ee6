import { evaluateTemplateNode } from './evaluateTemplateNode';
import { type DecimalState, evaluateTree, getLeafValue } from './evaluateTree';
import {
  type DecimalEstimate,
  hasSupportedDigit,
  isAccurateToRoundoff,
  parseEstimate,
  serializeEstimate,
} from '../../math/decimal/decimalEstimate';
import type { DecimalValue } from '../../math/decimal/decimalValue';
import type { Task } from '../../scheduling/task';
import type { EvaluationFailure, EvaluationProfile } from '../evaluation';
import { RANGE_FAILURE } from '../failures';
import type { SyntaxNode } from '../syntaxTree';
import { isTemplateNode, listNodes } from '../treeQueries';

type DecimalOutcome =
  | { readonly status: 'value'; readonly value: DecimalValue }
  | { readonly status: 'failure'; readonly failure: EvaluationFailure };

const ACCURACY_FAILURE: EvaluationFailure = {
  reason: 'outOfRange',
  message: 'A value inside this expression is too inexact for a result',
  path: [],
};

function createState(
  parameters: DecimalState['parameters'],
  profile: EvaluationProfile,
): DecimalState {
  return { parameters, profile, costMs: 0, evaluateTemplate: evaluateTemplateNode };
}

/** Names the likelier cause of a result without a digit: an estimate in `tree`, or an extreme value. */
function explainLostDigits(tree: SyntaxNode, state: DecimalState): EvaluationFailure {
  const hasEstimate = listNodes(tree).some((node) => {
    const value = getLeafValue(node, state);
    if (!value) return isTemplateNode(node);
    return value.error !== '0' && !isAccurateToRoundoff(parseEstimate(value));
  });
  return hasEstimate ? ACCURACY_FAILURE : RANGE_FAILURE;
}

/** Evaluates a `tree` that has no plot variable, to 64 digits and with a bound on the error. */
export function* evaluateDecimal(
  tree: SyntaxNode,
  parameters: DecimalState['parameters'],
  profile: EvaluationProfile,
): Task<DecimalOutcome> {
  const state = createState(parameters, profile);
  const outcome = yield* evaluateTree(tree, state);
  if ('estimate' in outcome && hasSupportedDigit(outcome.estimate)) {
    return { status: 'value', value: serializeEstimate(outcome.estimate) };
  }
  const hasLostDigits = 'estimate' in outcome || outcome === RANGE_FAILURE;
  return { status: 'failure', failure: hasLostDigits ? explainLostDigits(tree, state) : outcome };
}

/** Like `evaluateDecimal`, but also returns a value that has no digit to show. A failure gives null. */
export function* estimateTree(
  tree: SyntaxNode,
  parameters: DecimalState['parameters'],
): Task<DecimalEstimate | null> {
  const outcome = yield* evaluateTree(tree, createState(parameters, 'final'));
  return 'estimate' in outcome ? outcome.estimate : null;
}
