import { analyzeStep, createStepVerdict } from './stepReadouts';
import { createTimeTrace } from './timeTrace';
import { sampleStepResponse } from '../../analysis/step/sampleStepResponse';
import { findStepDuration } from '../../analysis/step/stepDuration';
import type { StepResponse } from '../../analysis/step/stepResponse';
import { createComplex } from '../../math/complex';
import type { Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import { findExtent } from '../extent';
import type { Bounds, PlotModel, SampleRequest, Trace } from '../plotView';

const EMPTY_BOUNDS: Bounds = { xExtent: null, yExtents: [null] };

/** A fraction of the duration, shown before t = 0 so that a jump stands clear of the pane's edge. */
const LEAD_IN_FRACTION = 0.03;

export function createStepRange(duration: number): Interval {
  return { min: -LEAD_IN_FRACTION * duration, max: duration };
}

export function isStepDivergent({ behavior }: StepResponse): boolean {
  return behavior === 'unstable' || behavior === 'integrating';
}

/** Returns a model that draws nothing and gives `unavailableText` as the reason. */
export function createUnavailableModel(unavailableText: string): PlotModel {
  return {
    unavailableText,
    *sampleTrace() {
      return {
        curves: [],
        findBounds: () => EMPTY_BOUNDS,
        evaluateAt: () => ({ points: [], lines: [] }),
        getSummary: () => unavailableText,
      };
    },
    *findFitBounds() {
      return EMPTY_BOUNDS;
    },
    *computeAnalysis() {
      const verdict = { severity: 'info', text: unavailableText } as const;
      return { readouts: [], verdict, drawMarkers: () => [] };
    },
  };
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

  function* sampleRange(
    xRange: Interval,
    { sampleCount, columnCount }: SampleRequest,
  ): Task<Trace> {
    const options = { tMin: xRange.min, tMax: xRange.max, sampleCount, columnCount };
    const { times, values } = yield* sampleStepResponse(step, options);
    const samples = { times, re: values, im: [], isComplex: false };
    const spokenRange = { ...xRange, min: Math.max(xRange.min, 0) };
    const trace = createTimeTrace(samples, spokenRange, (time) =>
      createComplex(step.evaluate(time)),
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
