import { analyzeLoop, formatResponseLines, MARGIN_NOTE } from './frequencyReadouts';
import { drawNyquistGuides, drawNyquistMarkers, listMarginPoints } from './nyquistShapes';
import { evaluateResponse, type FrequencyResponse } from '../../analysis/frequencyResponse';
import { computeMargins } from '../../analysis/margins';
import type { FrequencySamples } from '../../analysis/sampleFrequencyResponse';
import { sampleNyquistCurve } from '../../analysis/sampleNyquistCurve';
import type { SyntaxNode } from '../../expression/syntaxTree';
import { getSpan, padInterval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import type { Settings } from '../../settings/settings';
import { createValueAxis } from '../axes/axes';
import { describeValues } from '../describeValues';
import { findExtent } from '../extent';
import { formatReadoutValue } from '../formatQuantities';
import { selectFrequencyUnit, type FrequencyUnit } from '../frequencyUnit';
import { createPlotResponse } from '../plotResponse';
import type { Bounds, PlotView, SampleRequest, Trace, TraceValue } from '../plotView';

/** The region around −1 and the origin that is shown of a curve that runs off to infinity. */
const CRITICAL_REGION: Bounds = {
  xExtent: { min: -2, max: 1 },
  yExtents: [{ min: -1.5, max: 1.5 }],
};

/** In dB per decade. A curve whose magnitude still grows this fast at an end is unbounded. */
const MIN_DIVERGENT_SLOPE = 1;

/** A fraction of the span, left around the crossovers by Fit. */
const FIT_PADDING = 0.15;

/** Tests whether the largest magnitude lies beside a break, or at an end towards which it rises. */
function isUnbounded({ omegas, magnitudesDb }: FrequencySamples): boolean {
  const peakIndex = magnitudesDb.indexOf(findExtent(magnitudesDb)?.max ?? NaN);
  const finiteNeighbors = [peakIndex - 1, peakIndex + 1].filter((index) =>
    Number.isFinite(magnitudesDb[index]),
  );
  if (finiteNeighbors.length !== 1) return false;
  const [neighborIndex] = finiteNeighbors;
  const decadeCount = Math.abs(Math.log10(omegas[peakIndex] / omegas[neighborIndex]));
  return magnitudesDb[peakIndex] - magnitudesDb[neighborIndex] > MIN_DIVERGENT_SLOPE * decadeCount;
}

/** Returns bounds, symmetric about the real axis, around the origin and the given coordinates. */
function encloseCoordinates(xs: readonly number[], ys: readonly number[], padding = 0): Bounds {
  const xExtent = findExtent([0].concat(xs));
  const yExtent = findExtent(ys.map(Math.abs));
  if (!xExtent || !yExtent) return CRITICAL_REGION;
  // Points on the real axis alone would leave the scale to the y axis's rule for a flat trace.
  const yMax = Math.max(yExtent.max, getSpan(xExtent) / 4);
  return {
    xExtent: padInterval(xExtent, padding),
    yExtents: [padInterval({ min: -yMax, max: yMax }, padding)],
  };
}

/** Frames a bounded curve together with the unit circle. */
function findDefaultBounds(samples: FrequencySamples): Bounds {
  return isUnbounded(samples)
    ? CRITICAL_REGION
    : encloseCoordinates([-1, 1].concat(samples.re), [1].concat(samples.im));
}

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
): Task<FrequencySamples> {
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
    findBounds: () => findDefaultBounds(samples),
    evaluateAt: (omega) => evaluateNyquist(response, unit, omega),
    getSummary: () =>
      isUnbounded(samples)
        ? 'The curve runs off to infinity.'
        : [
            describeValues('The real part', re, formatReadoutValue),
            describeValues('The imaginary part', im, formatReadoutValue),
          ].join(' '),
  };
}

/** Frames the crossovers with −1 or, without any, the curve alone. */
function* findFitBounds(response: FrequencyResponse, request: SampleRequest): Task<Bounds> {
  const points = listMarginPoints(yield* computeMargins(response));
  if (points.length > 0) {
    return encloseCoordinates(
      [-1, ...points.map(({ x }) => x)],
      points.map(({ y }) => y),
      FIT_PADDING,
    );
  }
  const samples = yield* sampleCurve(response, { ...request, viewport: null });
  return isUnbounded(samples) ? CRITICAL_REGION : encloseCoordinates(samples.re, samples.im);
}

/** `activeTree` selects the frequency unit of the readouts. */
export function createNyquistView(activeTree: SyntaxNode, { sDefinition }: Settings): PlotView {
  const unit = selectFrequencyUnit(activeTree, sDefinition);
  return {
    id: 'nyquist',
    title: 'Nyquist plot',
    note: MARGIN_NOTE,
    xAxis: createValueAxis('Re'),
    yAxes: [createValueAxis('Im')],
    isParametric: true,
    inputScale: unit.radiansPerSecond,
    drawGuides: drawNyquistGuides,
    createModel: (tree, parameterValues) => {
      const response = createPlotResponse(tree, parameterValues);
      return {
        sampleTrace: (request) => sampleNyquist(response, unit, request),
        findFitBounds: (request) => findFitBounds(response, request),
        computeAnalysis: () => analyzeLoop(response, unit, drawNyquistMarkers),
      };
    },
  };
}
