import range from 'lodash/range';

import { formatWithPrefix } from '../../../formatting/siPrefix';
import { type Complex, getMagnitude } from '../../../math/complex';
import { getSpan, type Interval } from '../../../math/interval';
import { createValueAxis, type Axis } from '../../axes/axes';
import { createLinearTicks } from '../../axes/ticks';
import { findExtent } from '../../extent';
import { READOUT_DIGITS } from '../../formatQuantities';

/** Maps both parts of s, in rad/s, to plot coordinates. */
export interface RootScale {
  readonly createAxis: (name: 'Re' | 'Im') => Axis;
  readonly getPosition: (value: number) => number;
}

/** Decades between the smallest and the largest root, beyond which a linear scale merges the small ones. */
const MAX_LINEAR_DECADE_COUNT = 1.7;

/** Decades. Smaller roots than this, beside the largest, are drawn at the origin. */
const MAX_DECADE_COUNT = 30;

/** Decades. A narrower range of the logarithmic scale has too few powers of ten for its ticks. */
const MIN_DECADE_TICK_SPAN = 2;

/** A fraction of the span. With the padding of the axes it leaves room for a symbol and its count. */
const FRAME_PADDING = 0.08;

export const LINEAR_SCALE: RootScale = {
  createAxis: (name) => createValueAxis(`${name} (rad/s)`),
  getPosition: (value) => value,
};

/** The symmetric logarithmic scale: linear below 10^`linearExponent` and logarithmic above. */
function createLogarithmicScale(linearExponent: number): RootScale {
  const threshold = 10 ** linearExponent;
  const getPosition = (value: number): number =>
    Math.sign(value) * Math.log10(1 + Math.abs(value) / threshold);
  const getValue = (position: number): number =>
    Math.sign(position) * threshold * (10 ** Math.abs(position) - 1);

  const createTicks: Axis['createTicks'] = ({ min, max }, request) => {
    const { tickCount } = request;
    if (max - min < MIN_DECADE_TICK_SPAN) {
      const ticks = createLinearTicks(
        { min: getValue(min), max: getValue(max) },
        { ...request, tickCount: tickCount / 2 },
      );
      const major = ticks.major.map((tick) => ({ ...tick, position: getPosition(tick.position) }));
      return { ...ticks, major, minorPositions: [] };
    }
    const step = Math.ceil((max - min) / tickCount);
    const magnitudes = range(step, Math.max(-min, max), step).map(
      (count) => threshold * 10 ** count,
    );
    const major = [...magnitudes.map((value) => -value).reverse(), 0, ...magnitudes]
      .map((value) => ({
        position: getPosition(value),
        label: formatWithPrefix(value, READOUT_DIGITS),
      }))
      .filter(({ position }) => position >= min && position <= max);
    return { major, minorPositions: [], note: null };
  };
  return {
    createAxis: (name) => ({ ...createValueAxis(`${name} (rad/s, log scale)`), createTicks }),
    getPosition,
  };
}

/** Returns a linear scale or, for `roots` decades apart, one that is logarithmic each way from 0. */
export function selectRootScale(roots: readonly Complex[]): RootScale {
  const exponents = findExtent(roots.map((root) => Math.log10(getMagnitude(root))));
  if (!exponents || getSpan(exponents) <= MAX_LINEAR_DECADE_COUNT) return LINEAR_SCALE;
  return createLogarithmicScale(
    Math.floor(Math.max(exponents.min, exponents.max - MAX_DECADE_COUNT)) - 1,
  );
}

/** Returns the extents, symmetric about the real axis, of `positions` and the origin. */
export function frameRoots(positions: readonly Complex[]): {
  xExtent: Interval;
  yExtents: Interval[];
} {
  const xExtent = findExtent([0, ...positions.map(({ re }) => re)]) ?? { min: 0, max: 0 };
  const height = findExtent([0, ...positions.map(({ im }) => Math.abs(im))])?.max ?? 0;
  const padding = FRAME_PADDING * Math.max(getSpan(xExtent), 2 * height) || 1;
  return {
    xExtent: { min: xExtent.min - padding, max: xExtent.max + padding },
    yExtents: [{ min: -height - padding, max: height + padding }],
  };
}
