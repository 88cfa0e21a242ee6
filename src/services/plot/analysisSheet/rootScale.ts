import range from 'lodash/range';

import { formatWithPrefix } from '../../formatting/siPrefix';
import { getSpan } from '../../math/interval';
import { createValueAxis, type Axis } from '../axes/axes';
import { findExtent } from '../extent';
import { READOUT_DIGITS } from '../formatQuantities';

/** One axis of the pole-zero map. */
interface RootScale {
  readonly axis: Axis;
  /** Converts a real or imaginary part to a plot coordinate. */
  readonly getPosition: (value: number) => number;
}

/** Beyond this ratio of largest to smallest, a linear axis piles the small roots on to 0. */
const MAX_LINEAR_RATIO = 40;

/** The distance from 0 to the smallest root's decade, as a fraction of the decades shown. */
const ORIGIN_GAP_FRACTION = 0.15;

/** In points. The map is small, so its ticks are closer than those of a plot. */
const TICK_SPACING = 40;

/** Returns a linear scale or, for `values` decades apart, one that is logarithmic each way from 0. */
export function createRootScale(name: string, values: readonly number[]): RootScale {
  const linearAxis = { ...createValueAxis(`${name} (rad/s)`), tickSpacing: TICK_SPACING };
  const exponents = findExtent(values.map((value) => Math.log10(Math.abs(value))));
  if (!exponents || getSpan(exponents) <= Math.log10(MAX_LINEAR_RATIO)) {
    return { axis: linearAxis, getPosition: (value) => value };
  }

  const originExponent =
    Math.floor(exponents.min) - Math.ceil(ORIGIN_GAP_FRACTION * getSpan(exponents));
  const getPosition = (value: number): number =>
    value === 0 ? 0 : Math.sign(value) * (Math.log10(Math.abs(value)) - originExponent);

  const createTicks: Axis['createTicks'] = ({ min, max }, tickCount) => {
    const step = Math.ceil((max - min) / tickCount);
    // The first tick is a full step from 0, so that their labels stay apart.
    const distances = range(step, Math.max(-min, max), step);
    const values = distances.map((distance) => 10 ** (originExponent + distance));
    const major = [...values.map((value) => -value).reverse(), 0, ...values]
      .map((value) => ({
        position: getPosition(value),
        label: formatWithPrefix(value, READOUT_DIGITS),
      }))
      .filter(({ position }) => position >= min && position <= max);
    return { major, minorPositions: [], offsetLabel: null };
  };
  return { axis: { ...linearAxis, title: `${name} (rad/s, log scale)`, createTicks }, getPosition };
}
