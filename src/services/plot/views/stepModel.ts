import round from 'lodash/round';

import { analyzeStep, createStepVerdict } from './stepReadouts';
import { createTimeTrace } from './timeTrace';
import { sampleStepResponse } from '../../analysis/step/sampleStepResponse';
import { findStepDuration } from '../../analysis/step/stepDuration';
import { evaluateStep, type StepResponse } from '../../analysis/step/stepResponse';
import { createComplex } from '../../math/complex';
import type { Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import { findExtent } from '../extent';
import type { PlotModel, SampleRequest, Trace } from '../plotView';

/** A fraction of the duration, shown before t = 0 so that a jump stands clear of the pane's edge. */
const LEAD_IN_FRACTION = 0.03;

export function createStepRange(duration: number): Interval {
  return { min: -LEAD_IN_FRACTION * duration, max: duration };
}

export function isStepDivergent({ behavior }: StepResponse): boolean {
  return behavior === 'unstable' || behavior === 'integrating';
}

/** Returns y(time), rounded to the digits that the error of the curve leaves. */
function readStep(step: StepResponse, time: number): number {
  const value = evaluateStep(step, time);
  const { maxError } = step.curve;
  return maxError > 0 ? round(value, -Math.round(Math.log10(maxError))) : value;
}

/** `findDefaultRange` gives the time range that overlaid responses share, or null without one. */
export function createStepModel(
  step: StepResponse,
  isClosedLoop: boolean,
  findDefaultRange: () => Task<Interval | null>,
): PlotModel {
  function* findOwnRange(): Task<Interval> {
    return createStepRange(yield* findStepDuration(step));
  }

  function* sampleRange(xRange: Interval, { columnCount }: SampleRequest): Task<Trace> {
    const { times, values } = yield* sampleStepResponse(step, xRange, columnCount);
    const samples = { times, re: values, im: [], isComplex: false };
    const spokenRange = { ...xRange, min: Math.max(xRange.min, 0) };
    const trace = createTimeTrace(samples, spokenRange, (time) =>
      createComplex(readStep(step, time)),
    );
    return {
      ...trace,
      findBounds: () => ({
        xExtent: xRange,
        yExtents: [findExtent(values.concat(step.finalValue ?? 0))],
        isDivergent: isStepDivergent(step),
      }),
      getSummary: () => `${trace.getSummary()} ${createStepVerdict(step, isClosedLoop).text}`,
    };
  }

  return {
    *sampleTrace(request) {
      const xRange =
        request.viewport?.xRange ?? (yield* findDefaultRange()) ?? (yield* findOwnRange());
      return yield* sampleRange(xRange, request);
    },
    *findFitBounds(request) {
      return (yield* sampleRange(yield* findOwnRange(), request)).findBounds();
    },
    computeAnalysis: () => analyzeStep(step, isClosedLoop),
  };
}
