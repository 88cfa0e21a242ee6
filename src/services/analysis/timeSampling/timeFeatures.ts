import { expandTemplates } from '../../expression/breakpoints/expandTemplates';
import { findLinearZero, listLinearTerms } from '../../expression/breakpoints/linearTerms';
import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import {
  containsTemplate,
  findFunction,
  listChildren,
  listNodes,
  listVariables,
} from '../../expression/treeQueries';
import type { ComplexFunction } from '../../math/complex';
import { sortDistinct } from '../../math/sortDistinct';

/** What the expression of a function of time reveals and its samples may not. */
export interface TimeFeatures {
  /** True if each sample evaluates an integral, a derivative or a sum. */
  readonly isCostly: boolean;
  /** Ascending times at which the function may have a step, a pole or a pulse. */
  readonly breakpoints: readonly number[];
  /** Each nonlinear g of a u(g(t)). The pulses of a pulse train lie at the extremes of g. */
  readonly stepArguments: readonly ComplexFunction[];
}

/** Each step argument costs as much as a plot of its own. */
const MAX_STEP_ARGUMENT_COUNT = 4;

export function findTimeFeatures(tree: SyntaxNode, options: EvaluationOptions): TimeFeatures {
  const compileTerm = (term: SyntaxNode): ComplexFunction =>
    compileExpression(term, options).evaluate;
  const isCostly = containsTemplate(tree);
  const { trees } = expandTemplates(tree, (node) =>
    listVariables(node).size === 0 ? compileTerm(node)(0).re : null,
  );
  const linearTerms = trees.flatMap((node) =>
    listLinearTerms(node, ({ type }) => type === 'variable'),
  );
  const stepArguments = listNodes(tree)
    .filter((node) => findFunction(node)?.steps === 'single')
    .flatMap(listChildren)
    .filter((argument) => !linearTerms.includes(argument))
    .slice(0, MAX_STEP_ARGUMENT_COUNT);
  return {
    isCostly,
    breakpoints: sortDistinct(linearTerms.map(compileTerm).map(findLinearZero)),
    stepArguments: isCostly ? [] : stepArguments.map(compileTerm),
  };
}
