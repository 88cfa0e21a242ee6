import type { Axis } from './axes';
import type { Shape } from '../../drawing/shapes';
import { projectX, projectY, type Pane } from '../pane';
import {
  drawLabel,
  estimateLabelWidth,
  LABEL_BASELINE_OFFSET,
  LABEL_FONT_SIZE,
} from '../paneShapes';
import { formatPath, type Polyline } from '../paths/polylines';
import type { PlotView } from '../plotView';
import type { Ticks } from './ticks';

export interface AxesShapes {
  /** The grid of each pane. */
  readonly grids: readonly (readonly Shape[])[];
  /** The outlines and titles of the panes. */
  readonly frames: readonly Shape[];
  readonly xLabels: readonly Shape[];
  /** The tick labels of each pane. */
  readonly yLabels: readonly (readonly Shape[])[];
}

/** The smallest requested tick count that gives two ticks in any range, from which a scale can be read. */
const MIN_TICK_COUNT = 3.2;

/** Multiples of an axis's tick spacing, tried in turn until the x labels do not touch. */
const SPACING_FACTORS = [1, 1.5, 2, 3];

/** In points: between labels, and from a pane's edge to the baseline or end of a label. */
const LABEL_GAP = 6;
const X_LABEL_OFFSET = 15;
const X_TITLE_OFFSET = 29;
export const PANE_TITLE_OFFSET = 9;

/** In points. On a wider pane the ticks spread out, so that a tablet is not covered in labels. */
const MAX_UNSCALED_PANE_WIDTH = 460;

/** In characters. The inset of the y labels is fixed, so that a zoom never moves the pane. */
const MAX_LABEL_LENGTHS = { x: 8, y: 6 };

/** Returns how many ticks to request for the `length` of one side of `pane`. */
function getTickCount(axis: Axis, pane: Pane, length: number): number {
  const spacing = axis.tickSpacing * Math.max(pane.width / MAX_UNSCALED_PANE_WIDTH, 1);
  return Math.max(length / spacing, MIN_TICK_COUNT);
}

function createXTicks(axis: Axis, pane: Pane): Ticks {
  const createTicks = (spacingFactor: number): Ticks =>
    axis.createTicks(pane.xRange, {
      tickCount: getTickCount(axis, pane, pane.width / spacingFactor),
      maxLabelLength: MAX_LABEL_LENGTHS.x,
    });
  for (const spacingFactor of SPACING_FACTORS) {
    const ticks = createTicks(spacingFactor);
    if (!hasOverlappingLabels(ticks, pane)) return ticks;
  }
  const sparsestTicks = createTicks(Infinity);
  return { ...sparsestTicks, major: sparsestTicks.major.filter((_, index) => index % 2 === 0) };
}

function hasOverlappingLabels({ major }: Ticks, pane: Pane): boolean {
  return major.slice(1).some((tick, index) => {
    const previous = major[index];
    const distance = projectX(pane, tick.position) - projectX(pane, previous.position);
    return distance < estimateLabelWidth(tick.label + previous.label) / 2 + LABEL_GAP;
  });
}

function createYTicks(axis: Axis, pane: Pane): Ticks {
  return axis.createTicks(pane.yRange, {
    tickCount: getTickCount(axis, pane, pane.height),
    maxLabelLength: MAX_LABEL_LENGTHS.y,
  });
}

function drawGrid(pane: Pane, xTicks: Ticks, yTicks: Ticks): Shape[] {
  const createColumn = (position: number): Polyline => {
    const x = projectX(pane, position);
    return [
      { x, y: pane.y },
      { x, y: pane.y + pane.height },
    ];
  };
  const createRow = (position: number): Polyline => {
    const y = projectY(pane, position);
    return [
      { x: pane.x, y },
      { x: pane.x + pane.width, y },
    ];
  };
  const majorLines = [
    ...xTicks.major.map(({ position }) => createColumn(position)),
    ...yTicks.major.map(({ position }) => createRow(position)),
  ];
  const minorLines = [
    ...xTicks.minorPositions.map(createColumn),
    ...yTicks.minorPositions.map(createRow),
  ];
  return [
    { kind: 'path', d: formatPath(minorLines), stroke: 'minorGrid', strokeWidth: 1 },
    { kind: 'path', d: formatPath(majorLines), stroke: 'border', strokeWidth: 1 },
  ];
}

function formatXTitle({ title }: Axis, { note }: Ticks): string {
  return note === null ? title : `${title}, ${note}`;
}

/** Draws inside the pane, because the legend and the card's buttons share the line of the title. */
function drawYNote(pane: Pane, { note }: Ticks): Shape[] {
  if (note === null) return [];
  const position = { x: pane.x + LABEL_GAP, y: pane.y + LABEL_GAP + LABEL_FONT_SIZE };
  return [drawLabel(note, position, { textAnchor: 'start' })];
}

function drawXLabels(pane: Pane, ticks: Ticks): Shape[] {
  const y = pane.y + pane.height + X_LABEL_OFFSET;
  return ticks.major.map(({ position, label }) =>
    drawLabel(label, { x: projectX(pane, position), y }, { id: `x-tick-${label}` }),
  );
}

function drawYLabels(pane: Pane, ticks: Ticks): Shape[] {
  return ticks.major.map(({ position, label }) =>
    drawLabel(
      label,
      { x: pane.x - LABEL_GAP, y: projectY(pane, position) + LABEL_BASELINE_OFFSET },
      { id: `y${pane.index}-tick-${label}`, textAnchor: 'end' },
    ),
  );
}

function drawXTitle(axis: Axis, { x, y, width, height }: Pane, ticks: Ticks): Shape {
  return drawLabel(formatXTitle(axis, ticks), { x: x + width / 2, y: y + height + X_TITLE_OFFSET });
}

export function getTitleId(paneIndex: number): string {
  return `y${paneIndex}-title`;
}

function drawFrame(axis: Axis, pane: Pane, ticks: Ticks): Shape[] {
  const { x, y, width, height, index } = pane;
  const outline = { id: `pane-${index}`, x, y, width, height };
  return [
    { kind: 'rectangle', ...outline, stroke: 'border', strokeWidth: 1 },
    drawLabel(
      axis.title,
      { x, y: y - PANE_TITLE_OFFSET },
      { id: getTitleId(index), textAnchor: 'start', fontWeight: 'semibold' },
    ),
    ...drawYNote(pane, ticks),
  ];
}

export function drawAxes(
  view: Pick<PlotView, 'xAxis' | 'yAxes'>,
  panes: readonly Pane[],
): AxesShapes {
  const bottomPane = panes[panes.length - 1];
  const xTicks = createXTicks(view.xAxis, bottomPane);
  const yTicks = panes.map((pane) => createYTicks(view.yAxes[pane.index], pane));
  return {
    grids: panes.map((pane) => drawGrid(pane, xTicks, yTicks[pane.index])),
    frames: [
      ...panes.flatMap((pane) => drawFrame(view.yAxes[pane.index], pane, yTicks[pane.index])),
      drawXTitle(view.xAxis, bottomPane, xTicks),
    ],
    xLabels: drawXLabels(bottomPane, xTicks),
    yLabels: panes.map((pane) => drawYLabels(pane, yTicks[pane.index])),
  };
}
