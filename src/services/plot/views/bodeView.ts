import {
  drawBodeMarkers,
  listMarginFrequencies,
  MAGNITUDE_PANE_INDEX,
  PHASE_PANE_INDEX,
} from './bodeMarkers';
import { analyzeLoop, formatResponseLines, MARGIN_NOTE } from './frequencyReadouts';
import {
  evaluateResponse,
  listCornerFrequencies,
  type FrequencyResponse,
} from '../../analysis/frequencyResponse';
import { computeMargins } from '../../analysis/margins';
import {
  sampleFrequencyResponse,
  type FrequencySamples,
} from '../../analysis/sampleFrequencyResponse';
import { widenInterval, type Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import type { Settings } from '../../settings/settings';
import type { PlotState } from '../../workspace/plotState';
import { createFrequencyAxis, FREQUENCY_LIMITS, MAGNITUDE_AXIS, PHASE_AXIS } from '../axes/axes';
import { describeValues } from '../describeValues';
import { findExtent, findExtentWithoutPoles } from '../extent';
import { formatDecibels, formatDegrees, formatFrequency } from '../formatQuantities';
import { selectFrequencyUnit, type FrequencyUnit } from '../frequencyUnit';
import { drawZeroLine } from '../paneShapes';
import { createPlotResponse } from '../plotResponse';
import type { PlotSource } from '../plotSource';
import type { PlotView, Trace, TraceValue } from '../plotView';

/** In dB. The least height or depth shown of a pole or zero on the imaginary axis. */
const MIN_POLE_HEADROOM = 40;

/** In degrees. How far the endless phase of a delay is followed from its value at the left edge. */
const MAX_DELAY_PHASE_CHANGE = 540;

/** In decades, on each side of the outermost corner or crossover. */
const FIT_MARGIN = 1;

function findPhaseExtent(phasesDeg: readonly number[], hasDelay: boolean): Interval | null {
  const startPhase = phasesDeg.find(Number.isFinite) ?? 0;
  const maxChange = hasDelay ? MAX_DELAY_PHASE_CHANGE : Infinity;
  return findExtent(phasesDeg.filter((phase) => Math.abs(phase - startPhase) <= maxChange));
}

function evaluateBode(response: FrequencyResponse, unit: FrequencyUnit, omega: number): TraceValue {
  const sample = evaluateResponse(response, omega);
  const x = Math.log10(omega);
  return {
    points: [
      { paneIndex: MAGNITUDE_PANE_INDEX, x, y: sample.magnitudeDb },
      { paneIndex: PHASE_PANE_INDEX, x, y: sample.phaseDeg },
    ],
    lines: formatResponseLines(omega, sample, unit),
  };
}

/** Puts ±∞ at each pole or zero on the axis, so that neither is drawn as a finite peak or notch. */
function restoreInfinities(
  response: FrequencyResponse,
  { omegas, magnitudesDb }: FrequencySamples,
): number[] {
  // Only a closed form has its breaks exactly on the roots.
  if (response.kind !== 'closedForm') return magnitudesDb;
  return magnitudesDb.map((magnitudeDb, index) => {
    if (!Number.isNaN(magnitudeDb)) return magnitudeDb;
    const limitDb = evaluateResponse(response, omegas[index]).magnitudeDb;
    return Number.isFinite(limitDb) ? NaN : limitDb;
  });
}

function* sampleBode(
  response: FrequencyResponse,
  unit: FrequencyUnit,
  xRange: Interval,
  sampleCount: number,
): Task<Trace> {
  const omegaMin = 10 ** xRange.min;
  const omegaMax = 10 ** xRange.max;
  const samples = yield* sampleFrequencyResponse(response, { omegaMin, omegaMax, sampleCount });
  const { omegas, magnitudesDb, phasesDeg } = samples;
  const xs = omegas.map(Math.log10);
  const magnitude = {
    name: 'magnitude',
    paneIndex: MAGNITUDE_PANE_INDEX,
    inputs: omegas,
    xs,
    ys: restoreInfinities(response, samples),
  };
  const phase = { name: 'phase', paneIndex: PHASE_PANE_INDEX, inputs: omegas, xs, ys: phasesDeg };
  return {
    curves: [magnitude, phase],
    findBounds: () => ({
      xExtent: xRange,
      yExtents: [
        findExtentWithoutPoles(magnitude, MIN_POLE_HEADROOM),
        findPhaseExtent(phasesDeg, response.hasDelay),
      ],
    }),
    evaluateAt: (omega) => evaluateBode(response, unit, omega),
    getSummary: () =>
      [
        `From ${formatFrequency(omegaMin, unit)} to ${formatFrequency(omegaMax, unit)}.`,
        describeValues('Magnitude', magnitudesDb, formatDecibels),
        describeValues('Phase', phasesDeg, formatDegrees),
      ].join(' '),
  };
}

/** Returns the x range around the corners and crossovers, or null when there are none. */
function* findFitRange(response: FrequencyResponse): Task<Interval | null> {
  const margins = yield* computeMargins(response);
  const omegas = [
    ...listCornerFrequencies(response),
    ...margins.gainCrossovers.map(({ omega }) => omega),
    ...listMarginFrequencies(margins),
  ];
  const extent = findExtent(omegas.map(Math.log10));
  return extent && { min: extent.min - FIT_MARGIN, max: extent.max + FIT_MARGIN };
}

/** `activeTree` selects the frequency unit, which overlaid expressions share. */
export function createBodeView(
  { tree: activeTree }: PlotSource,
  _plotState: PlotState,
  settings: Settings,
): PlotView {
  const { sDefinition, freqMin, freqMax } = settings;
  const unit = selectFrequencyUnit(activeTree, sDefinition);
  const defaultRange = widenInterval(
    {
      min: Math.log10(freqMin * unit.radiansPerSecond),
      max: Math.log10(freqMax * unit.radiansPerSecond),
    },
    FREQUENCY_LIMITS.span.min,
  );
  return {
    id: 'bode',
    title: 'Bode plot',
    note: MARGIN_NOTE,
    xAxis: createFrequencyAxis(unit),
    yAxes: [MAGNITUDE_AXIS, PHASE_AXIS],
    isParametric: false,
    inputScale: unit.radiansPerSecond,
    drawGuides: (pane) => (pane.index === MAGNITUDE_PANE_INDEX ? drawZeroLine(pane) : []),
    createModel: (tree, parameterValues) => {
      const response = createPlotResponse(tree, parameterValues);
      return {
        sampleTrace: ({ viewport, sampleCount }) =>
          sampleBode(response, unit, viewport?.xRange ?? defaultRange, sampleCount),
        *findFitBounds({ sampleCount }) {
          const xRange = (yield* findFitRange(response)) ?? defaultRange;
          return (yield* sampleBode(response, unit, xRange, sampleCount)).findBounds();
        },
        *computeAnalysis() {
          return { ...(yield* analyzeLoop(response, unit, drawBodeMarkers)), bodeMode: 'loop' };
        },
      };
    },
  };
}
