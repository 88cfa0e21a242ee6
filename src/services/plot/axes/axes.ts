import {
  createCenteredInterval,
  getCenter,
  getSpan,
  padInterval,
  widenInterval,
  type Interval,
} from '../../math/interval';
import type { FrequencyUnit } from '../frequencyUnit';
import {
  createLinearTicks,
  createLogTicks,
  createSteppedTicks,
  type TickRequest,
  type Ticks,
} from './ticks';

/** The values that the centre and the span of an axis's range may take in a gesture. */
export interface AxisLimits {
  readonly center: Interval;
  readonly span: Interval;
}

export interface Axis {
  readonly title: string;
  /** The quantity in words, for the number pad and screen readers: "Frequency". */
  readonly name: string;
  readonly unitSymbol?: string;
  /** Present where a label's value v lies at the plot coordinate `offset + perDecade·log10(v)`. */
  readonly logScale?: { readonly offset: number; readonly perDecade: number };
  /** The preferred distance between labelled ticks, in points. */
  readonly tickSpacing: number;
  readonly createTicks: (range: Interval, request: TickRequest) => Ticks;
  /** Returns the range that shows data within `extent`, whose span may be 0. */
  readonly frameExtent: (extent: Interval) => Interval;
  /** Absent where the limits follow the data. */
  readonly limits?: AxisLimits;
}

/** A fraction of the span, left free beyond the data so that a trace clears the pane's edge. */
const EXTENT_PADDING = 0.06;

/** Variation below this fraction of a value is rounding error, which must not fill a pane. */
const FLAT_TOLERANCE = 1e-9;

const DECIBELS_PER_DECADE = 20;

/** In dB. Multiples of 20 make slopes in dB per decade easy to read. */
const MAGNITUDE_STEPS = [10, 20, 40, 60, 100];
/** In dB. A magnitude that varies by less is drawn as flat, on `FLAT_MAGNITUDE_SPAN`. */
const MIN_MAGNITUDE_SPAN = 0.001;
const FLAT_MAGNITUDE_SPAN = 40;

/** In degrees. */
const PHASE_STEPS = [15, 45, 90, 180, 360];

/**
 * In dB and degrees. Autoscaled ranges end on multiples of these, so that a small change to a slider
 * leaves the axes where they were.
 */
const MAGNITUDE_RANGE_STEP = 20;
const PHASE_RANGE_STEP = 45;
/** In dB or degrees. A value this little past a multiple does not extend the range to the next. */
const RANGE_STEP_TOLERANCE = 1;

/** In decades of rad/s. Covers every default range that the settings accept. */
export const FREQUENCY_LIMITS: AxisLimits = {
  center: { min: -12, max: 16 },
  span: { min: 1e-6, max: 30 },
};

/** How far a time axis zooms from its default span: from seconds to picoseconds, or to weeks. */
const MAX_TIME_ZOOM_IN = 1e12;
const MAX_TIME_ZOOM_OUT = 1e6;

function frameValueExtent(extent: Interval): Interval {
  const center = getCenter(extent);
  const isFlat = getSpan(extent) <= FLAT_TOLERANCE * Math.abs(center);
  const flatRange = createCenteredInterval(center, 2 * (Math.abs(center) || 1));
  return widenInterval(padInterval(isFlat ? flatRange : extent, EXTENT_PADDING));
}

function roundOutwards({ min, max }: Interval, step: number): Interval {
  return {
    min: Math.floor((min + RANGE_STEP_TOLERANCE) / step) * step,
    max: Math.ceil((max - RANGE_STEP_TOLERANCE) / step) * step,
  };
}

function frameMagnitudeExtent(extent: Interval): Interval {
  const span = getSpan(extent);
  const flatRange = createCenteredInterval(getCenter(extent), FLAT_MAGNITUDE_SPAN);
  const range = span > FLAT_MAGNITUDE_SPAN ? roundOutwards(extent, MAGNITUDE_RANGE_STEP) : extent;
  return padInterval(span < MIN_MAGNITUDE_SPAN ? flatRange : range, EXTENT_PADDING);
}

function framePhaseExtent(extent: Interval): Interval {
  const range = roundOutwards(extent, PHASE_RANGE_STEP);
  const flatRange = createCenteredInterval(range.min, 4 * PHASE_RANGE_STEP);
  return padInterval(getSpan(range) === 0 ? flatRange : range, EXTENT_PADDING);
}

/** Converts a value in the unit of the labels of `axis` to a plot coordinate. */
export function getAxisPosition({ logScale }: Axis, value: number): number {
  return logScale ? logScale.offset + logScale.perDecade * Math.log10(value) : value;
}

export function getAxisValue({ logScale }: Axis, position: number): number {
  return logScale ? 10 ** ((position - logScale.offset) / logScale.perDecade) : position;
}

function createLogScale(offset: number, perDecade: number): Pick<Axis, 'logScale' | 'createTicks'> {
  const getExponent = (position: number): number => (position - offset) / perDecade;
  const getPosition = (exponent: number): number => offset + perDecade * exponent;
  return {
    logScale: { offset, perDecade },
    createTicks: ({ min, max }, request) => {
      const ticks = createLogTicks({ min: getExponent(min), max: getExponent(max) }, request);
      return {
        ...ticks,
        major: ticks.major.map((tick) => ({ ...tick, position: getPosition(tick.position) })),
        minorPositions: ticks.minorPositions.map(getPosition),
      };
    },
  };
}

export const MAGNITUDE_AXIS: Axis = {
  title: 'Magnitude (dB)',
  name: 'Magnitude',
  unitSymbol: 'dB',
  tickSpacing: 26,
  createTicks: (range, request) => createSteppedTicks(range, request, MAGNITUDE_STEPS),
  frameExtent: frameMagnitudeExtent,
};

/** Its coordinates stay in dB, so a change of scale keeps the curves and the viewport. */
export const ABSOLUTE_MAGNITUDE_AXIS: Axis = {
  ...MAGNITUDE_AXIS,
  ...createLogScale(0, DECIBELS_PER_DECADE),
  title: 'Magnitude',
  unitSymbol: undefined,
};

export const PHASE_AXIS: Axis = {
  title: 'Phase (°)',
  name: 'Phase',
  unitSymbol: '°',
  tickSpacing: 26,
  createTicks: (range, request) => createSteppedTicks(range, request, PHASE_STEPS),
  frameExtent: framePhaseExtent,
};

export function createValueAxis(title: string, name = title): Axis {
  return {
    title,
    name,
    tickSpacing: 52,
    createTicks: createLinearTicks,
    frameExtent: frameValueExtent,
  };
}

const TIME_AXIS: Axis = {
  ...createValueAxis('t (s)', 'Time'),
  unitSymbol: 's',
  frameExtent: (extent) => extent,
};

/** The limits are in seconds, and wide enough for any physical system. */
export const STEP_TIME_AXIS: Axis = {
  ...TIME_AXIS,
  limits: { center: { min: 0, max: 1e15 }, span: { min: 1e-18, max: 1e15 } },
};

export function createTimeAxis(defaultRange: Interval): Axis {
  const span = getSpan(defaultRange);
  return {
    ...TIME_AXIS,
    limits: {
      center: padInterval(defaultRange, MAX_TIME_ZOOM_OUT),
      span: { min: span / MAX_TIME_ZOOM_IN, max: span * MAX_TIME_ZOOM_OUT },
    },
  };
}

/** Returns an axis over log10(ω / (rad/s)) that is labelled in `unit`. */
export function createFrequencyAxis(unit: FrequencyUnit): Axis {
  return {
    ...createLogScale(Math.log10(unit.radiansPerSecond), 1),
    title: `${unit.variable} (${unit.symbol})`,
    name: 'Frequency',
    unitSymbol: unit.symbol,
    tickSpacing: 44,
    frameExtent: (extent) => extent,
    limits: FREQUENCY_LIMITS,
  };
}
