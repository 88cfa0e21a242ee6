import { findTimeFitBounds } from './timeFit';
import { compileExpression } from '../../expression/compileExpression';
import { formatComplex } from '../../formatting/formatComplex';
import { formatNumber } from '../../formatting/formatNumber';
import type { Complex } from '../../math/complex';
import type { Task } from '../../scheduling/task';
import type { Settings } from '../../settings/settings';
import { createTimeAxis, createValueAxis } from '../axes';
import { describeValues } from '../describeValues';
import { findExtentWithoutPoles } from '../extent';
import {
  CROSSHAIR_DIGITS,
  formatExactQuantity,
  formatQuantity,
  READOUT_DIGITS,
} from '../formatQuantities';
import { uniteIntervals, widenInterval, type Interval } from '../interval';
import { drawHorizontalLine, REFERENCE_LINE } from '../paneShapes';
import type { Curve, PlotAnalysis, PlotView, SampleRequest, Trace } from '../plotView';
import { sampleTimeFunction, type TimeSamples } from '../timeSampling';
import { findTimeFeatures } from '../timeSamplingFeatures';

const EMPTY_ANALYSIS: PlotAnalysis = {
  readouts: [],
  verdict: null,
  drawMarkers: () => [],
  listSections: () => [],
};

function createCurves({ times, re, im, isComplex }: TimeSamples): Curve[] {
  const real = { name: 'real', paneIndex: 0, inputs: times, xs: times, ys: re };
  if (!isComplex) return [real];
  return [
    { ...real, legendLabel: 'Re' },
    { ...real, name: 'imaginary', ys: im, isDashed: true, legendLabel: 'Im' },
  ];
}

function createTimeTrace(
  samples: TimeSamples,
  xRange: Interval,
  evaluate: (t: number) => Complex,
): Trace {
  const curves = createCurves(samples);
  const describeCurve = ({ name, ys }: Curve): string =>
    describeValues(samples.isComplex ? `The ${name} part` : 'y', ys, (value) =>
      formatNumber(value, READOUT_DIGITS),
    );
  return {
    curves,
    findBounds: () => ({
      xExtent: xRange,
      yExtents: [uniteIntervals(curves.map((curve) => findExtentWithoutPoles(curve)))],
    }),
    evaluateAt: (t) => {
      const value = evaluate(t);
      const parts = samples.isComplex ? [value.re, value.im] : [value.re];
      return {
        points: parts.map((y) => ({ paneIndex: 0, x: t, y })),
        lines: [
          `t = ${formatExactQuantity(t, 's')}`,
          `y = ${formatComplex(value, CROSSHAIR_DIGITS)}`,
        ],
      };
    },
    getSummary: () =>
      [
        `From ${formatQuantity(xRange.min, 's')} to ${formatQuantity(xRange.max, 's')}.`,
        ...curves.map(describeCurve),
      ].join(' '),
  };
}

export function createTimeView(settings: Settings): PlotView {
  const { angleUnit } = settings;
  const defaultRange = widenInterval({ min: settings.tMin, max: settings.tMax });
  const getTimeRange = ({ viewport }: SampleRequest): Interval => viewport?.xRange ?? defaultRange;
  return {
    id: 'time',
    title: 'Time plot',
    xAxis: createTimeAxis(defaultRange),
    yAxes: [createValueAxis('y(t)')],
    isParametric: false,
    inputScale: 1,
    drawGuides: (pane) => drawHorizontalLine(pane, 0, REFERENCE_LINE),
    createModel: (tree, parameterValues) => {
      const evaluationOptions = { angleUnit, parameterValues, profile: 'plot' } as const;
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
