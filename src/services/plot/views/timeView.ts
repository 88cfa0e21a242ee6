import { findTimeFitBounds } from './timeFit';
import { createTimeTrace } from './timeTrace';
import { sampleTimeFunction } from '../../analysis/timeSampling/sampleTimeFunction';
import { findTimeFeatures } from '../../analysis/timeSampling/timeFeatures';
import { compileExpression } from '../../expression/compileExpression';
import { widenInterval, type Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import type { Settings } from '../../settings/settings';
import { createTimeAxis, createValueAxis } from '../axes/axes';
import { drawZeroLine } from '../paneShapes';
import type { PlotAnalysis, PlotView, SampleRequest, Trace } from '../plotView';

const EMPTY_ANALYSIS: PlotAnalysis = {
  readouts: [],
  verdict: null,
  drawMarkers: () => [],
};

export function createTimeView(settings: Settings): PlotView {
  const defaultRange = widenInterval({ min: settings.tMin, max: settings.tMax });
  const getTimeRange = ({ viewport }: SampleRequest): Interval => viewport?.xRange ?? defaultRange;
  return {
    id: 'time',
    title: 'Time plot',
    xAxis: createTimeAxis(defaultRange),
    yAxes: [createValueAxis('y(t)')],
    isParametric: false,
    inputScale: 1,
    drawGuides: drawZeroLine,
    createModel: (tree, parameterValues) => {
      const evaluationOptions = { parameterValues, profile: 'plot' } as const;
      const { evaluate } = compileExpression(tree, evaluationOptions);
      const features = findTimeFeatures(tree, evaluationOptions);

      function* sampleRange(
        xRange: Interval,
        { sampleCount, columnCount }: SampleRequest,
      ): Task<Trace> {
        const { min: tMin, max: tMax } = xRange;
        const options = { ...features, tMin, tMax, sampleCount, columnCount };
        return createTimeTrace(yield* sampleTimeFunction(evaluate, options), xRange, evaluate);
      }

      return {
        sampleTrace: (request) => sampleRange(getTimeRange(request), request),
        findFitBounds: (request) =>
          findTimeFitBounds((xRange) => sampleRange(xRange, request), getTimeRange(request)),
        *computeAnalysis() {
          return EMPTY_ANALYSIS;
        },
      };
    },
  };
}
