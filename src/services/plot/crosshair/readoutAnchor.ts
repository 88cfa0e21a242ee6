import minBy from 'lodash/minBy';

import type { Point, Size } from '../../drawing/shapes';
import { containsPoint, type Pane } from '../pane';

/** The canvas point from which the crosshair's readout extends, and its direction from there. */
interface CornerAnchor extends Point {
  readonly kind: 'corner';
  readonly extendsLeft: boolean;
  readonly extendsUp: boolean;
}

/** The middle of the gap between two panes, where the readout covers no curve. */
interface GapAnchor extends Point {
  readonly kind: 'gap';
}

export type ReadoutAnchor = CornerAnchor | GapAnchor;

/** In points, with the distance from the anchor. */
const TYPICAL_READOUT_SIZE: Size = { width: 140, height: 72 };

/** In points. The width of the lower pane's title, which shares the gap. */
const TITLE_WIDTH = 52;

export function getGapAnchor(upperPane: Pane, lowerPane: Pane, x: number): GapAnchor {
  return {
    kind: 'gap',
    x: Math.max(x, lowerPane.x + TITLE_WIDTH),
    y: (upperPane.y + upperPane.height + lowerPane.y) / 2,
  };
}

function countCoveredPoints(points: readonly Point[], anchor: CornerAnchor): number {
  const { width, height } = TYPICAL_READOUT_SIZE;
  const x = anchor.extendsLeft ? anchor.x - width : anchor.x;
  const y = anchor.extendsUp ? anchor.y - height : anchor.y;
  const area = { x, y, width, height };
  return points.filter((point) => containsPoint(area, point)).length;
}

/** Puts the readout beside the column `x`, at the edge of `pane` where it hides the fewest `points`. */
export function findCornerAnchor(points: readonly Point[], pane: Pane, x: number): CornerAnchor {
  const { width } = TYPICAL_READOUT_SIZE;
  const extendsLeft = x > pane.x + pane.width / 2;
  const preferred = { kind: 'corner', x, y: pane.y, extendsLeft, extendsUp: false } as const;
  const fitsBothSides = x >= width && x + width <= pane.x + pane.width;
  const topAnchors = fitsBothSides
    ? [preferred, { ...preferred, extendsLeft: !extendsLeft }]
    : [preferred];
  const bottomAnchors = topAnchors.map((anchor) => ({
    ...anchor,
    y: pane.y + pane.height,
    extendsUp: true,
  }));
  const anchors = [...topAnchors, ...bottomAnchors];
  return minBy(anchors, (anchor) => countCoveredPoints(points, anchor)) ?? preferred;
}
