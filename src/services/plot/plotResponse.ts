import {
  computeFrequencyResponse,
  createFrequencyResponse,
  type FrequencyResponse,
} from '../analysis/frequencyResponse';
import type { ParameterValues } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';
import { shareTask } from '../scheduling/shareTask';
import type { Task } from '../scheduling/task';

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
