import { computeStepMetrics } from '@/src/services/analysis/step/stepMetrics';
import { solveStepResponse } from '@/src/services/analysis/step/stepResponse';
import { getTransferFunction, solveClosedLoop } from '@/src/services/analysis/transferFunction';
import { runToCompletion } from '@/src/services/scheduling/task';

import { createResponse } from './createResponse';

/** Returns an expression in the plain text syntax, or its closed loop, as a rational function. */
export function createTransferFunction(text: string, { isClosedLoop = false, ...options } = {}) {
  const openLoop = getTransferFunction(createResponse(text, options));
  const result = isClosedLoop ? runToCompletion(solveClosedLoop(openLoop)) : openLoop;
  if (result.status === 'unavailable') throw new Error(`${text} is not rational: ${result.reason}`);
  return result;
}

export function solveStep(text: string, { isClosedLoop = false, ...options } = {}) {
  return runToCompletion(solveStepResponse(createResponse(text, options), isClosedLoop));
}

export function createStep(text: string, options = {}) {
  const step = solveStep(text, options);
  if (step.status === 'unavailable') throw new Error(`${text} has no step: ${step.reason}`);
  return step;
}

export function computeMetrics(text: string, options = {}) {
  return runToCompletion(computeStepMetrics(createStep(text, options)));
}
