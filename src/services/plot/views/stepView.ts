import {
  createStepModel,
  createStepRange,
  createUnavailableModel,
  isStepDivergent,
} from './stepModel';
import { findStepDuration } from '../../analysis/step/stepDuration';
import { createStepResponse } from '../../analysis/step/stepResponse';
import type { ParameterValues } from '../../expression/evaluation';
import type { SyntaxNode } from '../../expression/syntaxTree';
import type { Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import { getParameterValues } from '../../variables/sliders/slider';
import { createValueAxis, STEP_TIME_AXIS } from '../axes/axes';
import { drawZeroLine } from '../paneShapes';
import { createPlotResponse, selectTransferFunction } from '../plotResponse';
import type { PlotSource } from '../plotSource';
import type { PlotView } from '../plotView';
import { describeCause } from '../unavailableCauses';

/** An overlay stretches the time range to at most this multiple of the active response's own. */
const MAX_OVERLAY_DURATION_FACTOR = 5;

/** `sources` are the plotted workspaces, the active one first. They set the default time range. */
export function createStepView(sources: readonly PlotSource[], isClosedLoop: boolean): PlotView {
  function solveStep(
    tree: SyntaxNode,
    parameterValues: ParameterValues,
  ): ReturnType<typeof createStepResponse> {
    const response = createPlotResponse(tree, parameterValues);
    return createStepResponse(selectTransferFunction(response, isClosedLoop));
  }

  function* findSharedRange(): Task<Interval | null> {
    const [activeStep, ...overlaySteps] = sources.map(({ tree, sliders }) =>
      solveStep(tree, getParameterValues(sliders)),
    );
    if (activeStep.status !== 'solved') return null;
    const activeDuration = yield* findStepDuration(activeStep);
    if (isStepDivergent(activeStep)) return createStepRange(activeDuration);
    let duration = activeDuration;
    for (const step of overlaySteps) {
      if (step.status !== 'solved' || isStepDivergent(step)) continue;
      duration = Math.max(duration, yield* findStepDuration(step));
    }
    return createStepRange(Math.min(duration, MAX_OVERLAY_DURATION_FACTOR * activeDuration));
  }

  // The range uses the committed slider values, so each frame of a drag samples the same times.
  let defaultRange: Interval | null = null;
  function* findDefaultRange(): Task<Interval | null> {
    defaultRange ??= yield* findSharedRange();
    return defaultRange;
  }

  return {
    id: isClosedLoop ? 'closedLoopStep' : 'step',
    title: isClosedLoop ? 'Closed-loop step response' : 'Step response',
    note: isClosedLoop
      ? 'The response of H/(1 + H) to a unit step, where H is the expression above.'
      : 'The response to a unit step.',
    xAxis: STEP_TIME_AXIS,
    yAxes: [createValueAxis('y(t)')],
    isParametric: false,
    inputScale: 1,
    drawGuides: drawZeroLine,
    createModel: (tree, parameterValues) => {
      const step = solveStep(tree, parameterValues);
      if (step.status === 'solved') return createStepModel(step, isClosedLoop, findDefaultRange);
      const cause = describeCause(step.reason, isClosedLoop);
      return createUnavailableModel(`${cause}, so its step response can’t be drawn.`);
    },
  };
}
