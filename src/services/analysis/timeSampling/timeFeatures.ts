import { findBreakpoints, listLinearTerms } from '../../expression/breakpoints';
import { compileExpression } from '../../expression/compileExpression';
import type { EvaluationOptions } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import {
  containsTemplate,
  findFunction,
  listChildren,
  listNodes,
} from '../../expression/treeQueries';
import type { ComplexFunction } from '../../math/complex';

/** What the expression of a function of time reveals and its samples may not. */
export interface TimeFeatures {
  /** True if each sample evaluates an integral or a derivative. */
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
  const linearTerms = listLinearTerms(tree, ({ type }) => type === 'variable').map(
    ({ node }) => node,
  );
  const stepArguments = listNodes(tree)
    .filter((node) => findFunction(node)?.steps === 'single')
    .flatMap(listChildren)
    .filter((argument) => !linearTerms.includes(argument))
    .slice(0, MAX_STEP_ARGUMENT_COUNT);
  return {
    isCostly,
    breakpoints: findBreakpoints(linearTerms.map(compileTerm)),
    stepArguments: isCostly ? [] : stepArguments.map(compileTerm),
  };
}
