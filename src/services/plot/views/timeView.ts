import { createTimeTrace } from './timeTrace';
import { sampleTimeFunction } from '../../analysis/timeSampling/sampleTimeFunction';
import { findTimeFeatures } from '../../analysis/timeSampling/timeFeatures';
import { compileExpression } from '../../expression/compileExpression';
import { getSpan, widenInterval } from '../../math/interval';
import { shareTask } from '../../scheduling/shareTask';
import { DEFAULT_SETTINGS, type Settings } from '../../settings/settings';
import { hasSameTimeRange } from '../../workspace/plotState';
import { createTimeAxis, createValueAxis } from '../axes/axes';
import { getTimeFitRange, isHiddenInDuration, measureTimeScales } from '../framing/timeFraming';
import { drawZeroLine } from '../paneShapes';
import type { PlotAnalysis, PlotView } from '../plotView';

const EMPTY_ANALYSIS: PlotAnalysis = {
  readouts: [],
  verdict: null,
  drawMarkers: () => [],
};

export function createTimeView(settings: Settings): PlotView {
  const defaultRange = widenInterval({ min: settings.tMin, max: settings.tMax });
  const canOpenFitted = hasSameTimeRange(settings, DEFAULT_SETTINGS);
  return {
    id: 'time',
    title: 'Time plot',
    xAxis: createTimeAxis(defaultRange),
    yAxes: [createValueAxis('y(t)')],
    isParametric: false,
    inputScale: 1,
    drawGuides: drawZeroLine,
    createModel: (tree, parameterValues) => {
      const options = { parameterValues, profile: 'plot' } as const;
      const getScales = shareTask(() => measureTimeScales(tree, options, defaultRange.min));
      return {
        *sampleTrace({ viewport, sampleCount, columnCount }) {
          const { evaluate } = compileExpression(tree, options);
          const xRange = viewport?.xRange ?? defaultRange;
          const samples = yield* sampleTimeFunction(evaluate, {
            ...findTimeFeatures(tree, options),
            tMin: xRange.min,
            tMax: xRange.max,
            sampleCount,
            columnCount,
          });
          return createTimeTrace(samples, xRange, evaluate);
        },
        *isHiddenByDefault() {
          return canOpenFitted && isHiddenInDuration(yield* getScales(), getSpan(defaultRange));
        },
        *findFitBounds() {
          return { xExtent: getTimeFitRange(yield* getScales(), defaultRange.min), yExtents: [] };
        },
        *computeAnalysis() {
          return EMPTY_ANALYSIS;
        },
      };
    },
  };
}
