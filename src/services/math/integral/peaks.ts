import sortBy from 'lodash/sortBy';

import { type ComplexFunction, getMagnitude } from '../complex';
import { findMaximum } from './intervalSearch';
import type { Panel } from './simpsonPanels';
import type { Substitution } from './tanhSinh';

/** A peak is singular if |f| exceeds its value one panel away by this factor, as ln|x| does. */
const SINGULAR_PEAK_RATIO = 1.5;

/** A peak that the samples missed exceeds them by at least this factor; a ripple does not. */
const MISSED_PEAK_RATIO = 1e4;

/** One sample dominates a panel whose error is this fraction of its value or more. */
const SPIKE_ERROR_RATIO = 0.3;

/** Bounds the work on an integrand whose negligible region is all noise. */
const MAX_SPIKE_COUNT = 4;

/** Returns the maximum of |f| around `panel`, if it is `minRatio` times |f| one panel away. */
function findPeak(
  f: ComplexFunction,
  { getPoint, uMin, uMax }: Substitution,
  panel: Panel,
  minRatio: number,
): number | null {
  const start = getPoint(Math.max(panel.start - panel.width, uMin));
  const end = getPoint(Math.min(panel.start + 2 * panel.width, uMax));
  const heights = panel.samples.map(getMagnitude);
  const highestOffset = (panel.width * heights.indexOf(Math.max(...heights))) / 4;
  const getHeight = (x: number): number => getMagnitude(f(x));
  const point = findMaximum(getHeight, getPoint(panel.start + highestOffset), start, end);
  return getHeight(point) > minRatio * Math.max(getHeight(start), getHeight(end)) ? point : null;
}

/** Returns the x of the singularity, if there is one, that keeps `panel` from converging. */
export function findSingularity(
  f: ComplexFunction,
  substitution: Substitution,
  panel: Panel,
): number | null {
  return findPeak(f, substitution, panel, SINGULAR_PEAK_RATIO);
}

/** Returns the x of a narrow peak of which the samples caught only a flank below `maxPanelError`. */
export function findMissedPeak(
  f: ComplexFunction,
  substitution: Substitution,
  panels: readonly Panel[],
  maxPanelError: number,
): number | null {
  const spikes = panels.filter(
    ({ error, magnitude }, index) =>
      error > SPIKE_ERROR_RATIO * magnitude &&
      error <= maxPanelError &&
      magnitude > panels[index - 1]?.magnitude &&
      magnitude >= panels[index + 1]?.magnitude,
  );
  for (const spike of sortBy(spikes, ({ magnitude }) => -magnitude).slice(0, MAX_SPIKE_COUNT)) {
    const point = findPeak(f, substitution, spike, MISSED_PEAK_RATIO);
    if (point !== null) return point;
  }
  return null;
}
