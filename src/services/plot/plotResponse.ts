import { createFrequencyResponse, type FrequencyResponse } from '../analysis/frequencyResponse';
import {
  closeLoop,
  getTransferFunction,
  type TransferFunction,
} from '../analysis/transferFunction';
import type { ParameterValues } from '../expression/evaluation';
import type { SyntaxNode } from '../expression/syntaxTree';

export function createPlotResponse(
  tree: SyntaxNode,
  parameterValues: ParameterValues,
): FrequencyResponse {
  return createFrequencyResponse(tree, { parameterValues, profile: 'plot' });
}

/** Returns H or, with `isClosedLoop`, H/(1 + H). */
export function selectTransferFunction(
  response: FrequencyResponse,
  isClosedLoop: boolean,
): TransferFunction {
  const transferFunction = getTransferFunction(response);
  return isClosedLoop ? closeLoop(transferFunction) : transferFunction;
}
