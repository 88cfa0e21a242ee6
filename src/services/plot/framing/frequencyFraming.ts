import { computeClosedLoop } from '../../analysis/closedLoop';
import type { FrequencyResponse } from '../../analysis/frequencyResponse';
import { findFeatures } from '../../analysis/readouts/features';
import { getSpan, padInterval, widenInterval, type Interval } from '../../math/interval';
import type { Task } from '../../scheduling/task';
import type { BodeMode } from '../../workspace/plotState';
import { findExtent } from '../extent';
import type { FrequencyUnit } from '../frequencyUnit';

/** What a Bode plot must show. */
interface FrequencyScales {
  /** The interval of log10(ω) that holds every feature, or null without any. */
  readonly extent: Interval | null;
  readonly hasPeakAndNotch: boolean;
  /** π/T for a sampled system, beyond which the response repeats. Otherwise Infinity. */
  readonly nyquistFrequency: number;
}

/** In decades. A range hides a feature that is closer than this to its edge. */
const MIN_EDGE_DISTANCE = 0.5;

/** In decades. Fit ends on the first whole decade that is this far from every feature. */
const MIN_FIT_MARGIN = 0.9;

/** In decades. A peak and a notch this close, as a crystal has, merge on a whole decade. */
const MAX_NARROW_BAND_SPAN = 0.02;

/** A multiple of a narrow band's span, shown on each side of it. */
const NARROW_BAND_PADDING = 1.5;

/** Lists the frequencies in rad/s to which the crosshair snaps, the most telling first. */
export function* listFeatureFrequencies(response: FrequencyResponse): Task<number[]> {
  const { peaks, notches, crossovers, corners } = yield* findFeatures(response);
  return [...peaks, ...notches, ...crossovers, ...corners];
}

/** `bodeMode` is the user's own choice. A chosen Response needs no crossover: 1 Ω is no feature. */
export function* findFrequencyScales(
  response: FrequencyResponse,
  bodeMode: BodeMode | null,
): Task<FrequencyScales> {
  const { nyquistFrequency } = response;
  const drawnResponse =
    bodeMode === 'closedLoop' ? (yield* computeClosedLoop(response)).complementary : response;
  const { corners, peaks, notches } = yield* findFeatures(drawnResponse);
  const needsCrossovers = bodeMode !== 'response' || corners.length === 0;
  const crossovers = needsCrossovers ? (yield* findFeatures(response)).crossovers : [];
  // Any further peak or notch lies at a corner, or is part of an endless ripple.
  const extrema = [...peaks.slice(0, 1), ...notches.slice(0, 1)];
  const omegas = [...corners, ...extrema, ...crossovers, nyquistFrequency];
  return {
    extent: findExtent(omegas.map(Math.log10)),
    hasPeakAndNotch: peaks.length > 0 && notches.length > 0,
    nyquistFrequency,
  };
}

/** `xRange` holds log10(ω). A sampled system is only readable up to π/T. */
export function isHiddenInRange(
  { extent, nyquistFrequency }: FrequencyScales,
  xRange: Interval,
): boolean {
  if (!extent) return false;
  const edgeDistance = Math.min(extent.min - xRange.min, xRange.max - extent.max);
  return edgeDistance < MIN_EDGE_DISTANCE || nyquistFrequency < Infinity;
}

/**
 * Returns the range of log10(ω) that Fit shows, or null without a feature. It ends on decades of
 * `unit`, so that a small change to a slider moves the curve and not the axis.
 */
export function getFrequencyFitRange(
  { extent, hasPeakAndNotch, nyquistFrequency }: FrequencyScales,
  unit: FrequencyUnit,
): Interval | null {
  if (!extent) return null;
  if (hasPeakAndNotch && getSpan(extent) < MAX_NARROW_BAND_SPAN) {
    return widenInterval(padInterval(extent, NARROW_BAND_PADDING));
  }
  const shift = Math.log10(unit.radiansPerSecond);
  const max = Math.ceil(extent.max + MIN_FIT_MARGIN - shift) + shift;
  return {
    min: Math.floor(extent.min - MIN_FIT_MARGIN - shift) + shift,
    max: Math.min(max, Math.log10(nyquistFrequency)),
  };
}
