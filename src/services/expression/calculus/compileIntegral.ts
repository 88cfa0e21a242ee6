import { type BodyScope, createTermFunction, isScopeVariable } from './bodyScope';
import { findBreakpoints, listLinearTerms } from '../breakpoints';
import { type CompiledNode, type Evaluator, recordFailure } from '../compileContext';
import { SAMPLE_COSTS } from '../costs';
import { listNonlinearTerms } from './nonlinearTerms';
import { findProbeGrid, listProbePoints } from './probePoints';
import {
  type ComplexFunction,
  hasImaginaryPart,
  isNanComplex,
  UNDEFINED,
} from '../../math/complex';
import { computeIntegral, type IntegrandFeatures } from '../../math/integral/computeIntegral';
import { createSearchGrid, findZeros } from '../../math/integral/zeroSearch';
import { PROFILE_LIMITS } from '../profiles';
import type { TemplateNode, SyntaxNode } from '../syntaxTree';
import { isTemplateNode, listNodes } from '../treeQueries';

/** Each split costs about 1,000 evaluations, so more zeros than this become probes. */
const MAX_ZERO_SPLIT_COUNT = 16;

/** The features of a body move with the variables of outer integrals, so each call locates them. */
function compileFeatureSearch(
  body: SyntaxNode,
  scope: BodyScope,
  gridSize: number,
): (lower: number, upper: number) => IntegrandFeatures {
  const isVariable = (node: SyntaxNode): boolean => isScopeVariable(node, scope);
  const createFunction = (term: SyntaxNode): ComplexFunction =>
    createTermFunction(term, scope, SAMPLE_COSTS.zeroSearch);
  const linearTerms = listLinearTerms(body, isVariable);
  const linearFunctions = linearTerms.map(({ node }) => createFunction(node));
  const nonlinearFunctions = listNonlinearTerms(body, isVariable).map(createFunction);
  const periodicTerms = linearTerms.flatMap(({ parent }, index) => {
    const probeGrid = findProbeGrid(parent);
    return probeGrid ? [{ evaluate: linearFunctions[index], probeGrid }] : [];
  });

  return (lower, upper) => {
    const breakpoints = findBreakpoints(linearFunctions);
    const probePoints = listProbePoints(periodicTerms, [lower, upper]);
    if (nonlinearFunctions.length === 0) return { breakpoints, probePoints };
    const grid = createSearchGrid(lower, upper, gridSize, breakpoints);
    const zeros = nonlinearFunctions.flatMap((term) => findZeros(term, grid));
    return zeros.length <= MAX_ZERO_SPLIT_COUNT
      ? { breakpoints: [...breakpoints, ...zeros], probePoints }
      : { breakpoints, probePoints: [...probePoints, ...zeros] };
  };
}

export function compileIntegral(
  { body, path }: TemplateNode,
  [lowerLimit, upperLimit]: readonly CompiledNode[],
  scope: BodyScope,
): Evaluator {
  const { options, state, bindings } = scope.context;
  const { tolerance, panelCounts } = PROFILE_LIMITS[options.profile];
  const nestingLevel = bindings.length + listNodes(body).filter(isTemplateNode).length;
  const panelCount = panelCounts[Math.min(nestingLevel, panelCounts.length - 1)];
  const integrand = createTermFunction(body, scope, SAMPLE_COSTS.integral);
  const findFeatures = compileFeatureSearch(body, scope, panelCount);

  return () => {
    const limits = [lowerLimit.evaluate(), upperLimit.evaluate()];
    if (limits.some(isNanComplex)) return UNDEFINED;
    if (limits.some(hasImaginaryPart)) {
      const message = 'The limits of an integral must be real';
      return recordFailure(state, { reason: 'complexArgument', message, path });
    }
    const [lower, upper] = limits.map(({ re }) => re);
    const features = findFeatures(lower, upper);
    state.remainingBudget -= SAMPLE_COSTS.probe * features.probePoints.length;
    return (
      computeIntegral(integrand, lower, upper, { tolerance, panelCount, ...features }) ??
      recordFailure(state, { reason: 'noConvergence', message: 'Integral did not converge', path })
    );
  };
}
