import { createStepModel, createStepRange, isStepDivergent } from './stepModel';
import type { FrequencyResponse } from '../../analysis/frequencyResponse';
import { findStepDuration } from '../../analysis/step/stepDuration';
import { lacksFinalValue, solveStepResponse } from '../../analysis/step/stepResponse';
import type { Interval } from '../../math/interval';
import { shareTask } from '../../scheduling/shareTask';
import type { Task } from '../../scheduling/task';
import { createValueAxis, STEP_TIME_AXIS } from '../axes/axes';
import { drawZeroLine } from '../paneShapes';
import { computeStoredResponse, createModelFactory } from '../plotResponse';
import type { PlotSource } from '../plotSource';
import type { PlotModel, PlotView } from '../plotView';
import { createUnavailableModel, describeCause } from '../unavailableCauses';

/** An overlay stretches the time range to at most this multiple of the active response's own. */
const MAX_OVERLAY_DURATION_FACTOR = 5;

/** Returns `choice` or, until the user has made one, whether H alone has no final value. */
export function* resolveClosedLoop(source: PlotSource, choice: boolean | null): Task<boolean> {
  return choice ?? lacksFinalValue(yield* computeStoredResponse(source));
}

/** Returns the time range that overlaid responses share, or null if the active one has none. */
function* findSharedRange(
  [activeSource, ...overlaySources]: readonly PlotSource[],
  isClosedLoop: boolean,
): Task<Interval | null> {
  const activeStep = yield* solveStepResponse(
    yield* computeStoredResponse(activeSource),
    isClosedLoop,
  );
  if (activeStep.status !== 'solved') return null;
  const activeDuration = yield* findStepDuration(activeStep);
  if (isStepDivergent(activeStep)) return createStepRange(activeDuration);
  let duration = activeDuration;
  for (const source of overlaySources) {
    const step = yield* solveStepResponse(yield* computeStoredResponse(source), isClosedLoop);
    if (step.status !== 'solved' || isStepDivergent(step)) continue;
    duration = Math.max(duration, yield* findStepDuration(step));
  }
  return createStepRange(Math.min(duration, MAX_OVERLAY_DURATION_FACTOR * activeDuration));
}

/** `sources` are the plotted workspaces, the active one first. They set the default time range. */
export function* createStepView(
  sources: readonly PlotSource[],
  closedLoopChoice: boolean | null,
): Task<PlotView> {
  const isClosedLoop = yield* resolveClosedLoop(sources[0], closedLoopChoice);
  // The range uses the stored slider values, so each frame of a drag samples the same times.
  const findDefaultRange = shareTask(() => findSharedRange(sources, isClosedLoop));

  function* solveModel(response: FrequencyResponse): Task<PlotModel> {
    const step = yield* solveStepResponse(response, isClosedLoop);
    if (step.status === 'solved') return createStepModel(step, isClosedLoop, findDefaultRange);
    // A continuous loop with dead time is simulated from H, so the cause lies in H.
    const isSimulated = response.hasDelay && response.samplePeriod === null;
    const cause = describeCause(step.reason, isClosedLoop && !isSimulated);
    return createUnavailableModel(`${cause}, so its step response can’t be drawn.`);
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
    createModel: createModelFactory(solveModel),
  };
}
