import { describeLoop, formatResponseLines, MARGIN_NOTE } from './frequencyReadouts';
import { drawNyquistGuides, drawNyquistMarkers, listMarginPoints } from './nyquistShapes';
import { evaluateResponse, type FrequencyResponse } from '../../analysis/frequencyResponse';
import { computeMargins } from '../../analysis/margins';
import { sampleNyquistCurve, type NyquistSamples } from '../../analysis/sampleNyquistCurve';
import type { SyntaxNode } from '../../expression/syntaxTree';
import type { Task } from '../../scheduling/task';
import type { Settings } from '../../settings/settings';
import { createFrequencyAxis, createValueAxis } from '../axes/axes';
import { describeValues } from '../describeValues';
import { formatReadoutValue } from '../formatQuantities';
import { listFeatureFrequencies } from '../framing/frequencyFraming';
import { findNyquistBounds, findNyquistFitBounds, isUnbounded } from '../framing/nyquistFraming';
import { selectFrequencyUnit, type FrequencyUnit } from '../frequencyUnit';
import { sharePlotResponse } from '../plotResponse';
import type { PlotView, SampleRequest, Trace, TraceValue } from '../plotView';

const CONJUGATE_CURVE_INDEX = 1;

/** A negative `omega` selects the conjugate curve. */
function evaluateNyquist(
  response: FrequencyResponse,
  unit: FrequencyUnit,
  omega: number,
): TraceValue {
  const { value, magnitudeDb, phaseDeg } = evaluateResponse(response, Math.abs(omega));
  const sign = omega < 0 ? -1 : 1;
  const sample = {
    value: { re: value.re, im: sign * value.im },
    magnitudeDb,
    phaseDeg: sign * phaseDeg,
  };
  return {
    points: [{ paneIndex: 0, x: sample.value.re, y: sample.value.im }],
    lines: formatResponseLines(omega, sample, unit),
  };
}

function sampleCurve(
  response: FrequencyResponse,
  { viewport, sampleCount }: SampleRequest,
): Task<NyquistSamples> {
  if (!viewport) return sampleNyquistCurve(response, { sampleCount });
  const {
    xRange,
    yRanges: [yRange],
  } = viewport;
  const region = { reMin: xRange.min, reMax: xRange.max, imMin: yRange.min, imMax: yRange.max };
  return sampleNyquistCurve(response, { sampleCount, region });
}

function* sampleNyquist(
  response: FrequencyResponse,
  unit: FrequencyUnit,
  request: SampleRequest,
): Task<Trace> {
  const samples = yield* sampleCurve(response, request);
  const { omegas, re, im } = samples;
  const mirrorValues = (values: readonly number[]): number[] =>
    values.map((value) => -value).reverse();
  return {
    curves: [
      { name: 'nyquist', paneIndex: 0, inputs: omegas, xs: re, ys: im },
      {
        name: 'conjugate',
        paneIndex: 0,
        inputs: mirrorValues(omegas),
        xs: [...re].reverse(),
        ys: mirrorValues(im),
        isDashed: true,
        legendLabel: `${unit.variable} < 0`,
      },
    ],
    findBounds: () => findNyquistBounds(samples),
    evaluateAt: (omega) => evaluateNyquist(response, unit, omega),
    *listSnapInputs(_, curveIndex) {
      const features = yield* listFeatureFrequencies(response);
      return curveIndex === CONJUGATE_CURVE_INDEX ? features.map((omega) => -omega) : features;
    },
    getSummary: () =>
      isUnbounded(samples)
        ? 'The curve runs off to infinity.'
        : [
            describeValues('The real part', re, formatReadoutValue),
            describeValues('The imaginary part', im, formatReadoutValue),
          ].join(' '),
  };
}

/** `activeTree` selects the frequency unit of the readouts. */
export function createNyquistView(activeTree: SyntaxNode, { sDefinition }: Settings): PlotView {
  const unit = selectFrequencyUnit(activeTree, sDefinition);
  return {
    id: 'nyquist',
    title: 'Nyquist plot',
    note: MARGIN_NOTE,
    xAxis: createValueAxis('Re', 'Real part'),
    yAxes: [createValueAxis('Im', 'Imaginary part')],
    isParametric: true,
    inputAxis: createFrequencyAxis(unit),
    inputScale: unit.radiansPerSecond,
    drawGuides: drawNyquistGuides,
    createModel: (tree, parameterValues) => {
      const getResponse = sharePlotResponse(tree, parameterValues);
      return {
        *sampleTrace(request) {
          return yield* sampleNyquist(yield* getResponse(), unit, request);
        },
        *findFitBounds(request) {
          const response = yield* getResponse();
          const crossovers = listMarginPoints(yield* computeMargins(response));
          return findNyquistFitBounds(yield* sampleCurve(response, request), crossovers);
        },
        *computeAnalysis() {
          const response = yield* getResponse();
          const margins = yield* computeMargins(response);
          return {
            ...(yield* describeLoop(response, unit)),
            drawMarkers: (pane) => drawNyquistMarkers(pane, margins),
          };
        },
      };
    },
  };
}
