import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import { expandPolynomial } from './expandPolynomial';
import { findAllRoots } from './polynomialRoots';
import { type Measurement, type SearchProblem, searchSolutions } from './searchSolutions';
import type { Solution, SolveOutcome, Unknown } from './solution';
import { compileExpression } from '../../expression/compileExpression';
import { estimateTree } from '../../expression/decimal/evaluateDecimal';
import type { ParameterValues } from '../../expression/evaluation';
import type { ResolvedExpression } from '../../expression/resolve/resolveExpression';
import {
  createBinaryNode,
  createCallNode,
  createDecimalNode,
  createNumberNode,
  type SyntaxNode,
} from '../../expression/syntaxTree';
import { listNodes, replaceNodes } from '../../expression/treeQueries';
import { createComplex, getDistance, hasImaginaryPart } from '../../math/complex';
import { PI } from '../../math/decimal/decimal';
import { convertToDoubles, createExactValue } from '../../math/decimal/decimalValue';
import { mapProgress, UNKNOWN_PROGRESS } from '../../scheduling/progress';
import type { Task } from '../../scheduling/task';
import { findTimeFeatures } from '../timeSampling/timeFeatures';

/** 'value' is the result itself, and 'angle' is in degrees. */
export type ResultPart = 'value' | 'magnitude' | 'angle' | 're' | 'im';

type Expression = Pick<ResolvedExpression, 'tree' | 'parameters'>;

/** The equation `tree` = `constant`. */
interface Equation extends Expression {
  readonly constant: number;
}

/** The relative roundoff that is assumed of an expression in doubles. */
const DOUBLE_ROUNDOFF_RATIO = 1e-13;

function createEquation(
  { tree, parameters }: Expression,
  part: ResultPart,
  target: number,
): Equation {
  if (part === 'value') return { tree, parameters, constant: target };
  if (part !== 'angle') {
    // z + 0·z is undefined where z is infinite, and so has no real or imaginary part.
    const zero = createBinaryNode('multiply', createNumberNode(0), tree);
    const side = createCallNode(
      part === 'magnitude' ? 'abs' : part,
      createBinaryNode('add', tree, zero),
    );
    return { tree: side, parameters, constant: target };
  }
  // Rotating the target onto 0° moves the jump of arg away from it. z/|z| leaves 0 without an angle.
  const angle = createDecimalNode(createExactValue(0, PI.times(-target).div(180).toString()));
  const direction = createBinaryNode('divide', tree, createCallNode('abs', tree));
  const rotated = createBinaryNode('multiply', direction, createCallNode('exp', angle));
  return { tree: createCallNode('arg', rotated), parameters, constant: 0 };
}

export function roundParameters({ parameters }: Expression): ParameterValues {
  return mapValues(parameters, ({ re }) => Number(re));
}

function createResidualTree({ tree, constant }: Equation): SyntaxNode {
  return createBinaryNode('subtract', tree, createNumberNode(constant));
}

function createDecimalMeasurement(equation: Equation, symbolId: string): Measurement {
  const tree = createResidualTree(equation);
  return function* (x) {
    const parameters = { ...equation.parameters, [symbolId]: createExactValue(x) };
    const residual = yield* estimateTree(tree, parameters);
    if (!residual?.value.im.isZero()) return { value: NaN, error: 0 };
    const { re } = residual.value;
    // A residual that underflows doubles is not 0.
    const value = re.isZero() ? 0 : re.toNumber() || re.s * Number.MIN_VALUE;
    return { value, error: 10 ** residual.logError };
  };
}

/** The unknown is compiled as the plot variable t, so that one compilation serves every sample. */
function createSearchProblem(equation: Equation, symbolId: string): SearchProblem {
  const tree = replaceNodes(equation.tree, (node) =>
    node.type === 'parameter' && node.symbolId === symbolId
      ? { type: 'variable', name: 't' }
      : null,
  );
  const options = { parameterValues: roundParameters(equation), profile: 'plot' } as const;
  const { evaluate } = compileExpression(tree, options);
  const error = DOUBLE_ROUNDOFF_RATIO * Math.abs(equation.constant);
  const measureRoughly: Measurement = function* (x) {
    const side = evaluate(x);
    return { value: hasImaginaryPart(side) ? NaN : side.re - equation.constant, error };
  };
  const { isCostly, breakpoints } = findTimeFeatures(tree, options);
  const measure = createDecimalMeasurement(equation, symbolId);
  return { measure, measureRoughly, isCostly, breakpoints };
}

export function containsImaginaryNumber(tree: SyntaxNode): boolean {
  return listNodes(tree).some((node) => node.type === 'number' && node.value.im !== 0);
}

/** Lists the searches to try in turn, until one finds a solution. */
function listSearchProblems(
  equation: Equation,
  part: ResultPart,
  symbolId: string,
): SearchProblem[] {
  const problem = createSearchProblem(equation, symbolId);
  const problems = [problem];
  // Cancellation can hide a solution from doubles, as it does for 1 - cos x = 10⁻²⁰.
  if (!problem.isCostly) problems.push({ measure: problem.measure, isCostly: true });
  if (part === 'value' && containsImaginaryNumber(equation.tree)) {
    // A complex result is real only at isolated points, where its distance from the target is least.
    const tree = createCallNode('abs', createResidualTree(equation));
    problems.push(createSearchProblem({ ...equation, tree, constant: 0 }, symbolId));
  }
  return problems;
}

function* solvePolynomialEquation(equation: Equation, unknown: Unknown): Task<SolveOutcome | null> {
  const polynomial = yield* mapProgress(
    expandPolynomial(createResidualTree(equation), unknown.symbolId, equation.parameters),
    () => UNKNOWN_PROGRESS,
  );
  if (!polynomial) return null;
  if (polynomial.length === 0) return { solutions: [], coverage: 'identity' };
  const roots = polynomial.length === 1 ? [] : yield* findAllRoots(polynomial);
  if (!roots) return null;
  const solutions = sortBy(roots, [
    ({ value }) => getDistance(convertToDoubles(value), createComplex(unknown.start)),
    ({ value }) => -Number(value.im),
  ]);
  return { solutions, coverage: 'all' };
}

/** Drops each solution whose own error leaves `tree` no digit, as 10²⁰ does for sin x. */
function* keepResolvedSolutions(
  solutions: readonly Solution[],
  { tree, parameters }: Equation,
  symbolId: string,
): Task<Solution[]> {
  const resolvedSolutions: Solution[] = [];
  for (const solution of solutions) {
    const task = estimateTree(tree, { ...parameters, [symbolId]: solution.value });
    if (yield* mapProgress(task, () => 1)) resolvedSolutions.push(solution);
  }
  return resolvedSolutions;
}

/** Finds the values of `unknown` for which `part` of an expression without a plot variable is `target`. */
export function* solveResult(
  expression: Expression,
  unknown: Unknown,
  part: ResultPart,
  target: number,
): Task<SolveOutcome> {
  const equation = createEquation(expression, part, target);
  const polynomialOutcome = yield* solvePolynomialEquation(equation, unknown);
  if (polynomialOutcome) return polynomialOutcome;
  const problems = listSearchProblems(equation, part, unknown.symbolId);
  for (const [index, problem] of problems.entries()) {
    const getProgress = (progress: number): number => (index + progress) / problems.length;
    const outcome = yield* mapProgress(searchSolutions(problem, unknown), getProgress);
    const solutions = yield* keepResolvedSolutions(outcome.solutions, equation, unknown.symbolId);
    if (solutions.length > 0) return { ...outcome, solutions };
  }
  return { solutions: [], coverage: 'found' };
}
