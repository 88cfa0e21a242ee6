import type { Point, Shape } from '../../../drawing/shapes';
import { clampToInterval } from '../../../math/interval';
import type { ColorRole } from '../../../theme/palettes';
import { containsPoint, projectPoint, projectX, type Pane } from '../../pane';
import { drawComplexAxes, drawLabel, LABEL_BASELINE_OFFSET } from '../../paneShapes';
import { formatPath, getDistance } from '../../paths/polylines';

export type RootKind = 'pole' | 'zero' | 'closed-loop-pole';

/** Roots that share one symbol. */
interface RootCluster extends Point {
  count: number;
}

/** In points. */
const SYMBOL_RADIUS = 5;

/** In points. Symbols closer than this would look like one, so they are drawn as one with a count. */
const MIN_SYMBOL_DISTANCE = 4;

/** In points, from a symbol. Each kind has a corner of its own, so that counts do not overlap. */
const COUNT_OFFSETS: Record<RootKind, Point> = {
  pole: { x: 11, y: -11 },
  zero: { x: -11, y: -11 },
  'closed-loop-pole': { x: 11, y: 11 },
};

function drawSymbol(kind: RootKind, { x, y }: Point, color: ColorRole): Shape {
  const outline = { stroke: color, strokeWidth: 2 };
  switch (kind) {
    case 'zero':
      return { kind: 'circle', x, y, radius: SYMBOL_RADIUS, fill: 'surface', ...outline };
    case 'pole': {
      const diagonals = [SYMBOL_RADIUS, -SYMBOL_RADIUS].map((rise) => [
        { x: x - SYMBOL_RADIUS, y: y - rise },
        { x: x + SYMBOL_RADIUS, y: y + rise },
      ]);
      return { kind: 'path', d: formatPath(diagonals), ...outline };
    }
    case 'closed-loop-pole': {
      const side = 2 * SYMBOL_RADIUS + 1;
      const square = { x: x - side / 2, y: y - side / 2, width: side, height: side };
      return {
        kind: 'rectangle',
        ...square,
        cornerRadius: 2,
        fill: color,
        stroke: 'surface',
        strokeWidth: 1.5,
      };
    }
  }
}

/** Draws the visible ones of `roots`, which are in plot coordinates. */
export function drawRoots(
  kind: RootKind,
  roots: readonly RootCluster[],
  pane: Pane,
  color: ColorRole,
): Shape[] {
  const clusters: RootCluster[] = [];
  for (const root of roots) {
    const point = projectPoint(pane, root);
    if (!containsPoint(pane, point)) continue;
    const cluster = clusters.find((other) => getDistance(other, point) < MIN_SYMBOL_DISTANCE);
    if (cluster) cluster.count += root.count;
    else clusters.push({ ...point, count: root.count });
  }
  const offset = COUNT_OFFSETS[kind];
  return clusters.flatMap(({ x, y, count }) => {
    const symbol = { ...drawSymbol(kind, { x, y }, color), id: kind };
    if (count === 1) return [symbol];
    const position = { x: x + offset.x, y: y + offset.y + LABEL_BASELINE_OFFSET };
    const style = { id: `${kind}-count`, fill: color, fontWeight: 'semibold' } as const;
    return [symbol, drawLabel(String(count), position, style)];
  });
}

/** Draws the axes, and shades the right half-plane. */
export function drawPlaneGuides(pane: Pane): Shape[] {
  const x = projectX(pane, clampToInterval(0, pane.xRange));
  const halfPlane = {
    x,
    y: pane.y,
    width: Math.max(pane.x + pane.width - x, 0),
    height: pane.height,
  };
  return [
    { kind: 'rectangle', ...halfPlane, fill: 'error', opacity: 0.07 },
    ...drawComplexAxes(pane),
  ];
}
