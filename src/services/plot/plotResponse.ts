import type { PlotSource } from './plotSource';
import type { PlotModel, PlotView } from './plotView';
import { isModelAvailable } from './unavailableCauses';
import {
  computeFrequencyResponse,
  createFrequencyResponse,
  type FrequencyResponse,
} from '../analysis/frequencyResponse';
import type { ParameterValues } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';
import { memoizeTask, shareTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';
import { getParameterValues } from '../variables/sliders/slider';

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

/** Returns a `createModel` whose tasks first wait for `solveModel`, which may find none to draw. */
export function createModelFactory(
  solveModel: (
    response: FrequencyResponse,
    tree: SyntaxNode,
    values: ParameterValues,
  ) => Task<PlotModel>,
): PlotView['createModel'] {
  return (tree, values) => {
    const getModel = shareTask(function* () {
      return yield* solveModel(yield* sharePlotResponse(tree, values)(), tree, values);
    });
    return {
      *isAvailable() {
        return yield* isModelAvailable(yield* getModel());
      },
      *sampleTrace(request) {
        return yield* (yield* getModel()).sampleTrace(request);
      },
      *findFitBounds(request) {
        return yield* (yield* getModel()).findFitBounds(request);
      },
      *computeAnalysis() {
        return yield* (yield* getModel()).computeAnalysis();
      },
    };
  };
}
