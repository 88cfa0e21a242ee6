import maxBy from 'lodash/maxBy';

import { createRootScale } from './rootScale';
import type { PolesAndZeros } from '../../analysis/polesAndZeros';
import type { Drawing, Point, Shape, Size } from '../../drawing/shapes';
import { padInterval, widenInterval, type Interval } from '../../math/interval';
import type { Root } from '../../math/polynomial/polynomial';
import type { ColorRole } from '../../theme/palettes';
import { drawAxes, PANE_TITLE_OFFSET } from '../axes/drawAxes';
import { createPanes, layoutPanes, projectPoint, projectX, type Pane } from '../pane';
import { drawComplexAxes, drawLabel, LABEL_BASELINE_OFFSET } from '../paneShapes';
import { formatPath, getDistance } from '../paths/polylines';

type RootKind = 'pole' | 'zero';

/** Roots that share one symbol, in canvas coordinates. */
interface RootCluster extends Point {
  readonly kind: RootKind;
  count: number;
}

/** A count has the colour of its symbol, which tells whose it is beside a root of the other kind. */
const COLORS: Record<RootKind, ColorRole> = { pole: 'accent', zero: 'text' };

/** In points. */
const SYMBOL_RADIUS = 4.5;
const COUNT_OFFSET = 10;
const LEGEND_ENTRY_WIDTH = 48;

/** In points. Symbols closer than this would look like one, so they are drawn as one with a count. */
const MIN_SYMBOL_DISTANCE = 4;

/** Fractions of the span, which leave room for a symbol and its count at each edge. */
const X_PADDING = 0.08;
const Y_PADDING = 0.14;

/** Returns a range that holds `positions` and 0. */
function frameWithOrigin(positions: readonly number[], padding: number): Interval {
  const [min, max] = [Math.min(0, ...positions), Math.max(0, ...positions)];
  return padInterval(min < max ? widenInterval({ min, max }) : { min: -1, max: 1 }, padding);
}

function drawSymbol(kind: RootKind, { x, y }: Point): Shape {
  const paint = { stroke: COLORS[kind], strokeWidth: 2 };
  if (kind === 'zero') return { kind: 'circle', x, y, radius: SYMBOL_RADIUS + 0.5, ...paint };
  const diagonals = [SYMBOL_RADIUS, -SYMBOL_RADIUS].map((rise) => [
    { x: x - SYMBOL_RADIUS, y: y - rise },
    { x: x + SYMBOL_RADIUS, y: y + rise },
  ]);
  return { kind: 'path', d: formatPath(diagonals), ...paint };
}

function clusterRoots(
  kind: RootKind,
  roots: readonly Root[],
  projectRoot: (root: Root) => Point,
): RootCluster[] {
  const clusters: RootCluster[] = [];
  for (const root of roots) {
    const point = projectRoot(root);
    const cluster = clusters.find((other) => getDistance(other, point) < MIN_SYMBOL_DISTANCE);
    if (cluster) cluster.count += root.multiplicity;
    else clusters.push({ ...point, kind, count: root.multiplicity });
  }
  return clusters;
}

/** Returns the corner of the symbol of `cluster` that is furthest from the other `clusters`. */
function findCountPosition(cluster: RootCluster, clusters: readonly RootCluster[]): Point {
  const corners = [-COUNT_OFFSET, COUNT_OFFSET].flatMap((yOffset) => [
    { x: cluster.x + COUNT_OFFSET, y: cluster.y + yOffset },
    { x: cluster.x - COUNT_OFFSET, y: cluster.y + yOffset },
  ]);
  const otherClusters = clusters.filter((other) => other !== cluster);
  const getClearance = (corner: Point): number =>
    Math.min(2 * COUNT_OFFSET, ...otherClusters.map((other) => getDistance(other, corner)));
  return maxBy(corners, getClearance) ?? corners[0];
}

function drawClusters(clusters: readonly RootCluster[]): Shape[] {
  return clusters.flatMap((cluster) => {
    const { kind, count } = cluster;
    const symbol = { ...drawSymbol(kind, cluster), id: kind };
    if (count === 1) return [symbol];
    const { x, y } = findCountPosition(cluster, clusters);
    const style = { id: `${kind}-count`, fill: COLORS[kind], fontWeight: 'semibold' } as const;
    return [symbol, drawLabel(String(count), { x, y: y + LABEL_BASELINE_OFFSET }, style)];
  });
}

function drawLegend(pane: Pane): Shape[] {
  const baseline = pane.y - PANE_TITLE_OFFSET;
  const drawEntry = (kind: RootKind, label: string, x: number): Shape[] => [
    drawSymbol(kind, { x: x + 12, y: baseline - LABEL_BASELINE_OFFSET }),
    drawLabel(label, { x: x + LEGEND_ENTRY_WIDTH, y: baseline }, { textAnchor: 'end' }),
  ];
  const right = pane.x + pane.width;
  return [
    ...drawEntry('pole', 'Pole', right - 2 * LEGEND_ENTRY_WIDTH - 4),
    ...drawEntry('zero', 'Zero', right - LEGEND_ENTRY_WIDTH),
  ];
}

function drawRightHalfPlane(pane: Pane): Shape {
  const x = projectX(pane, 0);
  const rectangle = { x, y: pane.y, width: pane.x + pane.width - x, height: pane.height };
  return { kind: 'rectangle', ...rectangle, fill: 'error', opacity: 0.07 };
}

export function drawPoleZeroMap({ poles, zeros }: PolesAndZeros, size: Size): Drawing {
  const realParts = [...poles, ...zeros].map(({ value }) => value.re);
  const imaginaryParts = [...poles, ...zeros].map(({ value }) => value.im);
  const xScale = createRootScale('Re', realParts);
  const yScale = createRootScale('Im', imaginaryParts);
  const [pane] = createPanes(layoutPanes(size, 1), {
    xRange: frameWithOrigin(realParts.map(xScale.getPosition), X_PADDING),
    yRanges: [frameWithOrigin(imaginaryParts.map(yScale.getPosition), Y_PADDING)],
  });
  const projectRoot = ({ value }: Root): Point =>
    projectPoint(pane, { x: xScale.getPosition(value.re), y: yScale.getPosition(value.im) });
  const clusters = [
    ...clusterRoots('zero', zeros, projectRoot),
    ...clusterRoots('pole', poles, projectRoot),
  ];
  const { grids, labels } = drawAxes({ xAxis: xScale.axis, yAxes: [yScale.axis] }, [pane]);
  return {
    ...size,
    shapes: [
      drawRightHalfPlane(pane),
      ...labels,
      ...grids[0],
      ...drawComplexAxes(pane),
      ...drawLegend(pane),
      ...drawClusters(clusters),
    ],
  };
}
