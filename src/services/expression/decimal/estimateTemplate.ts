/** The boundary between decimals and the doubles in which a template's body is sampled. */
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { CachedResult } from './resultCache';
import { getDistance, isFiniteComplex, isInNormalRange } from '../../math/complex';
import { getLog10Magnitude, mapNonzeroParts, subtractComplex } from '../../math/decimal/complex';
import { createDecimal, getLog10 } from '../../math/decimal/decimal';
import {
  createDoubleEstimate,
  createEstimate,
  type DecimalEstimate,
  formatError,
  snapPartsToZero,
  snapToMultiple,
} from '../../math/decimal/decimalEstimate';
import { createExactValue, DOUBLE_ERROR_RATIO } from '../../math/decimal/decimalValue';
import { type Estimate, getRoundingError } from '../../math/estimate';
import type { Total } from '../../math/summation';
import { mapProgress } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import { evaluateTemplate } from '../calculus/evaluateTemplate';
import type { EvaluationFailure, EvaluationProfile } from '../evaluation';
import { RANGE_FAILURE } from '../failures';
import { createDecimalNode, type SyntaxNode, type TemplateNode } from '../syntaxTree';
import { replaceNodes } from '../treeQueries';

interface TemplateInput {
  readonly node: TemplateNode;
  /** The values of `node.operands`. */
  readonly operands: readonly DecimalEstimate[];
  /** The values of the largest subtrees of the body that read no bound variable. */
  readonly constants: ReadonlyMap<SyntaxNode, CachedResult>;
}

export interface TemplateEstimate extends DecimalEstimate {
  /** True if every sample of an integral or a sum has cancelled to 0. */
  readonly isBodyCancelled?: boolean;
}

/** A double keeps under 12 digits of a distance from an integer that is this small a fraction of it. */
const LOG_NEAR_INTEGER_RATIO = -4;

/** Limits that differ by a smaller fraction are within a few ulps, so no sample lies between them. */
const LOG_MIN_RANGE_RATIO = -14;

/** Returns null for a value beyond the range of doubles. */
function roundToDoubles(operand: DecimalEstimate): Estimate | null {
  const { value: decimal, logMagnitude, logError } = snapToMultiple(operand);
  const value = { re: decimal.re.toNumber(), im: decimal.im.toNumber() };
  if (!Number.isFinite(logMagnitude)) return { value, error: 10 ** logError };
  const isExact = decimal.re.isInteger() && Number.isSafeInteger(value.re);
  const error = 10 ** logError + (isExact ? 0 : getRoundingError(value));
  return isInNormalRange(value) ? { value, error } : null;
}

function isRangeLostInDoubles([lower, upper = lower]: readonly DecimalEstimate[]): boolean {
  const logWidth = getLog10Magnitude(subtractComplex(upper.value, lower.value));
  const areDistinct = logWidth > Math.max(lower.logError, upper.logError);
  return areDistinct && logWidth < lower.logMagnitude + LOG_MIN_RANGE_RATIO;
}

/**
 * Returns `constant` moved by its error in doubles, or null if the method's own estimate covers that.
 * It does not for an earlier template's result, or for a constant such as 1 + 10⁻⁹.
 */
function perturbConstant(constant: DecimalEstimate): DecimalEstimate | null {
  const { value, logMagnitude, logError } = constant;
  const logUlp = logMagnitude + Math.log10(Number.EPSILON);
  const isInexact = logError > logMagnitude + Math.log10(2 * DOUBLE_ERROR_RATIO);
  const logDistance = getLog10(value.re.minus(value.re.round()));
  const isNearInteger =
    logUlp < 0 &&
    logDistance > logError &&
    logDistance < getLog10(value.re) + LOG_NEAR_INTEGER_RATIO;
  if (!isInexact && !isNearInteger) return null;
  const offset = createDecimal(formatError(Math.max(logError, logUlp)));
  const { im } = mapNonzeroParts(value, (part) => part.plus(offset));
  return createEstimate({ re: value.re.plus(offset), im });
}

/** Returns `input.node` with a number in place of each constant subtree of its body. */
function foldConstants(
  { node, constants }: TemplateInput,
  getValue: (constant: CachedResult) => DecimalEstimate,
): TemplateNode {
  const body = replaceNodes(node.body, (subtree) => {
    const constant = constants.get(subtree);
    if (!constant) return null;
    const { re, im } = getValue(constant).value;
    return createDecimalNode(createExactValue(re.toString(), im.toString()));
  });
  return { ...node, body };
}

/** The error of the result includes its change when each inexact constant moves by its own error. */
export function* estimateTemplate(
  input: TemplateInput,
  profile: EvaluationProfile,
): Task<TemplateEstimate | EvaluationFailure> {
  const operands = input.operands.map(roundToDoubles).filter((operand) => operand !== null);
  if (operands.length < input.operands.length || isRangeLostInDoubles(input.operands)) {
    return { ...RANGE_FAILURE, path: input.node.path };
  }
  const perturbedNodes = uniq([...input.constants.values()]).flatMap((target) => {
    const perturbed = perturbConstant(target.estimate);
    if (!perturbed) return [];
    return foldConstants(input, (constant) =>
      constant === target ? perturbed : constant.estimate,
    );
  });
  const nodes = [foldConstants(input, ({ estimate }) => estimate), ...perturbedNodes];

  const outcomes: (Estimate | Total)[] = [];
  for (const node of nodes) {
    const outcome = yield* mapProgress(
      evaluateTemplate(node, operands, { parameterValues: {}, profile }),
      (progress) => (outcomes.length + progress) / nodes.length,
    );
    if ('reason' in outcome) return outcome;
    outcomes.push(outcome);
  }
  const [{ value, error }] = outcomes;
  if (!isFiniteComplex(value)) return createDoubleEstimate(value, 0);
  const totalError = error + sumBy(outcomes, (outcome) => getDistance(outcome.value, value));
  if (!Number.isFinite(totalError)) return { ...RANGE_FAILURE, path: input.node.path };
  const isBodyCancelled = 'magnitude' in outcomes[0] && outcomes[0].magnitude === 0 && error > 0;
  return { ...snapPartsToZero(createDoubleEstimate(value, totalError)), isBodyCancelled };
}
