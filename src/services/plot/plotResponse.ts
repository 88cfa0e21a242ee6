import type { PlotSource } from './plotSource';
import type { PlotModel, PlotView } from './plotView';
import { createDeferredModel } from './unavailableCauses';
import {
  computeFrequencyResponse,
  createFrequencyResponse,
  type FrequencyResponse,
} from '../analysis/frequencyResponse';
import type { ParameterValues } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';
import { listNodes } from '../expression/treeQueries';
import { memoizeTask, shareTask } from '../scheduling/shareTask';
import { runToCompletion, type Task } from '../scheduling/task';
import { getParameterValues } from '../variables/sliders/slider';

/** About ten resonances, whose sum is factorized within a frame. */
const MAX_IMMEDIATE_NODE_COUNT = 150;

export function createPlotResponse(
  tree: SyntaxNode,
  parameterValues: ParameterValues,
): FrequencyResponse {
  return createFrequencyResponse(tree, { parameterValues, profile: 'plot' });
}

/** Returns a function whose tasks all advance one factorization of `tree`. */
export function sharePlotResponse(
  tree: SyntaxNode,
  parameterValues: ParameterValues,
): () => Task<FrequencyResponse> {
  return shareTask(() => computeFrequencyResponse(tree, { parameterValues, profile: 'plot' }));
}

/** Factorizes `source` at its stored slider values, once for all views. */
export const computeStoredResponse = memoizeTask(({ tree, sliders }: PlotSource) =>
  sharePlotResponse(tree, getParameterValues(sliders))(),
);

/**
 * Returns the `createModel` of a view that has no model for some responses. A short expression gives
 * its reason at once, and a long one is factorized in slices.
 */
export function createModelFactory(
  createModel: (
    response: FrequencyResponse,
    tree: SyntaxNode,
    values: ParameterValues,
  ) => PlotModel,
): PlotView['createModel'] {
  return (tree, values) => {
    function* solveModel(): Task<PlotModel> {
      return createModel(yield* sharePlotResponse(tree, values)(), tree, values);
    }
    const isShort = listNodes(tree).length <= MAX_IMMEDIATE_NODE_COUNT;
    return isShort ? runToCompletion(solveModel()) : createDeferredModel(solveModel);
  };
}
