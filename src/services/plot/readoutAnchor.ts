import sumBy from 'lodash/sumBy';

import { containsPoint, projectPoint, type Pane } from './pane';
import type { Curve } from './plotView';
import type { Point, Rectangle, Size } from '../drawing/shapes';

/** The canvas point from which the crosshair's readout extends, and its direction from there. */
export interface ReadoutAnchor extends Point {
  readonly extendsLeft: boolean;
  readonly extendsUp: boolean;
}

/** In points. */
const TYPICAL_READOUT_SIZE: Size = { width: 140, height: 68 };

/** The top is used until it hides this many times more samples, so that a drag rarely moves it. */
const TOP_PREFERENCE = 1.5;

function countCoveredSamples(curves: readonly Curve[], pane: Pane, area: Rectangle): number {
  return sumBy(
    curves.filter(({ paneIndex }) => paneIndex === pane.index),
    ({ xs, ys }) =>
      xs.filter((x, index) => containsPoint(area, projectPoint(pane, { x, y: ys[index] }))).length,
  );
}

/** Puts the readout beside the column `x`, at the edge of `pane` where it hides less of `curves`. */
export function findReadoutAnchor(curves: readonly Curve[], pane: Pane, x: number): ReadoutAnchor {
  const { width, height } = TYPICAL_READOUT_SIZE;
  const extendsLeft = x + width > pane.x + pane.width;
  const bottom = pane.y + pane.height;
  const [topCount, bottomCount] = [pane.y, bottom - height].map((y) =>
    countCoveredSamples(curves, pane, { x: extendsLeft ? x - width : x, y, width, height }),
  );
  const extendsUp = topCount > TOP_PREFERENCE * bottomCount;
  return { x, y: extendsUp ? bottom : pane.y, extendsLeft, extendsUp };
}
