import sumBy from 'lodash/sumBy';

import {
  type BodyScope,
  createEstimateFunction,
  createTermFunction,
  isScopeVariable,
  type TemplateMethod,
} from './bodyScope';
import { type ComplexFunction, getMagnitude, hasImaginaryPart } from '../../math/complex';
import { type Estimate, type EstimateFunction, getRoundingError } from '../../math/estimate';
import { computeIntegral, type Integrand } from '../../math/integral/computeIntegral';
import { createRunningIntegral } from '../../math/integral/runningIntegral';
import type { Phase } from '../../math/integral/zeroSearch';
import { expandTemplates } from '../breakpoints/expandTemplates';
import { type CriticalTerms, findBreakpoints } from '../breakpoints/findBreakpoints';
import { listLinearTerms } from '../breakpoints/linearTerms';
import { listNonlinearTerms, listPhaseTerms } from '../breakpoints/nonlinearTerms';
import { COMPILATION_FACTOR, getTreeCost, SAMPLE_COSTS } from '../costs';
import { PROFILE_LIMITS } from '../profiles';
import type { SyntaxNode } from '../syntaxTree';

/** The breakpoints of a body move with the variables outside it, so each integration finds them. */
function compileIntegrand(body: SyntaxNode, scope: BodyScope, stepCount: number): Integrand {
  const isVariable = (node: SyntaxNode): boolean => isScopeVariable(node, scope);
  const compileTerm = (term: SyntaxNode): ComplexFunction =>
    createTermFunction(term, scope, SAMPLE_COSTS.zeroSearch);
  const compilePhases = (tree: SyntaxNode): Phase[] =>
    listPhaseTerms(tree, isVariable)
      .map(compileTerm)
      .map((evaluate) => (x) => evaluate(x).re);

  const { trees, isComplete } = expandTemplates(
    body,
    (node) => scope.compileTerm(node).constant?.re ?? null,
  );
  scope.context.state.remainingBudget -= COMPILATION_FACTOR * sumBy(trees, getTreeCost);
  const terms: CriticalTerms = {
    linearTerms: trees.flatMap((tree) => listLinearTerms(tree, isVariable)).map(compileTerm),
    nonlinearTerms: trees
      .flatMap((tree) => listNonlinearTerms(tree, isVariable))
      .map((term) => ({ evaluate: compileTerm(term), phases: compilePhases(term) })),
    isComplete,
  };
  return {
    f: createEstimateFunction(body, scope, SAMPLE_COSTS.integral),
    findBreakpoints: (lower, upper) => findBreakpoints(terms, lower, upper, stepCount),
    phases: trees.flatMap(compilePhases),
  };
}

/** Returns the error that `limit` causes beyond that of its rounding, which the integral counts. */
function getLimitError(f: EstimateFunction, { value, error }: Estimate): number {
  if (!(error > 2 * getRoundingError(value))) return 0;
  const height = getMagnitude(f(value.re).value);
  return Number.isFinite(height) ? height * error : 0;
}

export function compileIntegral(body: SyntaxNode, scope: BodyScope): TemplateMethod {
  const { profile } = scope.context.options;
  const options = PROFILE_LIMITS[profile];
  const integrand = compileIntegrand(body, scope, options.stepCount);
  const isBodyFixed = scope.compileTerm(body).variableDepth > scope.context.bindings.length;
  const integrate =
    profile === 'plot' && isBodyFixed
      ? createRunningIntegral(integrand, options)
      : (start: number, end: number) => computeIntegral(integrand, start, end, options);

  return function* (limits) {
    if (limits.some(({ value }) => hasImaginaryPart(value))) {
      return { reason: 'complexArgument', message: 'The limits of an integral must be real' };
    }
    const [start, end] = limits.map(({ value }) => value.re);
    const total = yield* integrate(start, end);
    if (!total) return { reason: 'noConvergence', message: 'Integral did not converge' };
    const limitError = sumBy(limits, (limit) => getLimitError(integrand.f, limit));
    return { ...total, error: total.error + limitError };
  };
}
