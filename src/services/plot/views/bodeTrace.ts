import { drawAsymptotes, MAGNITUDE_PANE_INDEX, PHASE_PANE_INDEX } from './bodeMarkers';
import { formatResponseLines } from './frequencyReadouts';
import { formatMagnitude } from './frequencyReadouts/magnitudeTiles';
import { evaluateResponse, type FrequencyResponse } from '../../analysis/frequencyResponse';
import type { BodeSamples } from '../../analysis/sampleFrequencyResponse';
import { uniteIntervals, type Interval } from '../../math/interval';
import { describeValues } from '../describeValues';
import { findExtent, findExtentWithoutPoles } from '../extent';
import { formatDegrees, formatFrequency } from '../formatQuantities';
import { listFeatureFrequencies } from '../framing/frequencyFraming';
import type { FrequencyUnit } from '../frequencyUnit';
import type { Curve, Trace, TraceValue } from '../plotView';

export interface BodeOptions {
  readonly unit: FrequencyUnit;
  /** Whether magnitudes read as absolute values instead of in dB. */
  readonly isAbsolute: boolean;
  readonly hasAsymptotes: boolean;
}

/** One transfer function of a Bode plot, which has a curve in each pane. */
interface SampledResponse {
  readonly response: FrequencyResponse;
  readonly samples: BodeSamples;
  /** Names it in the legend, under the crosshair and in speech. Absent for H itself. */
  readonly label?: string;
  readonly isSensitivity?: boolean;
}

const PANE_COUNT = 2;

/** In dB. The least height or depth shown of a pole or zero on the imaginary axis. */
const MIN_POLE_HEADROOM = 40;

/** In degrees. How far the endless phase of a delay is followed from its value at the left edge. */
const MAX_DELAY_PHASE_CHANGE = 540;

function findPhaseExtent({ response, samples: { phasesDeg } }: SampledResponse): Interval | null {
  const startPhase = phasesDeg.find(Number.isFinite) ?? 0;
  const maxChange = response.hasDelay ? MAX_DELAY_PHASE_CHANGE : Infinity;
  return findExtent(phasesDeg.filter((phase) => Math.abs(phase - startPhase) <= maxChange));
}

function createCurves({ samples, label, isSensitivity }: SampledResponse): Curve[] {
  const prefix = isSensitivity ? 'sensitivity-' : '';
  const { omegas } = samples;
  const curve = { inputs: omegas, xs: omegas.map(Math.log10), isDashed: isSensitivity };
  return [
    {
      ...curve,
      name: `${prefix}magnitude`,
      paneIndex: MAGNITUDE_PANE_INDEX,
      ys: samples.magnitudesDb,
      legendLabel: label,
    },
    { ...curve, name: `${prefix}phase`, paneIndex: PHASE_PANE_INDEX, ys: samples.phasesDeg },
  ];
}

function evaluateBode(
  { response, label }: SampledResponse,
  { unit, isAbsolute }: BodeOptions,
  omega: number,
): TraceValue {
  const sample = evaluateResponse(response, omega);
  const x = Math.log10(omega);
  return {
    points: [
      { paneIndex: MAGNITUDE_PANE_INDEX, x, y: sample.magnitudeDb },
      { paneIndex: PHASE_PANE_INDEX, x, y: sample.phaseDeg },
    ],
    lines: formatResponseLines(omega, sample, unit, isAbsolute).concat(label ?? []),
  };
}

function describeCurves({ samples, label }: SampledResponse, isAbsolute: boolean): string[] {
  const suffix = label ? ` of ${label}` : '';
  const formatLevel = (magnitudeDb: number): string => formatMagnitude(magnitudeDb, isAbsolute);
  return [
    describeValues(`Magnitude${suffix}`, samples.magnitudesDb, formatLevel),
    describeValues(`Phase${suffix}`, samples.phasesDeg, formatDegrees),
  ];
}

/** `xRange` holds log10(ω). The asymptotes are those of the first of `sampledResponses`. */
export function createBodeTrace(
  sampledResponses: readonly SampledResponse[],
  xRange: Interval,
  options: BodeOptions,
): Trace {
  const { unit, isAbsolute, hasAsymptotes } = options;
  const curves = sampledResponses.flatMap(createCurves);
  const getSource = (curveIndex: number): SampledResponse =>
    sampledResponses[Math.floor(curveIndex / PANE_COUNT)];
  const findMagnitudeExtent = (curve: Curve): Interval | null =>
    curve.paneIndex === MAGNITUDE_PANE_INDEX
      ? findExtentWithoutPoles(curve, MIN_POLE_HEADROOM)
      : null;
  return {
    curves,
    findBounds: () => ({
      xExtent: xRange,
      yExtents: [
        uniteIntervals(curves.map(findMagnitudeExtent)),
        uniteIntervals(sampledResponses.map(findPhaseExtent)),
      ],
    }),
    evaluateAt: (omega, curveIndex) => evaluateBode(getSource(curveIndex), options, omega),
    listSnapInputs: (_, curveIndex) => listFeatureFrequencies(getSource(curveIndex).response),
    drawUnderlay: (pane) => (hasAsymptotes ? drawAsymptotes(pane, getSource(0).response) : []),
    getSummary: () => {
      const [start, end] = [xRange.min, xRange.max].map((x) => formatFrequency(10 ** x, unit));
      const sentences = sampledResponses.flatMap((sampled) => describeCurves(sampled, isAbsolute));
      return [`From ${start} to ${end}.`, ...sentences].join(' ');
    },
  };
}
