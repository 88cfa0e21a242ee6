import type { Point } from '@/src/services/drawing/shapes';
import { parseNumberInput } from '@/src/services/formatting/parseNumberInput';

export interface DrawnTick {
  label: string;
  /** In canvas coordinates. */
  position: number;
}

/** Returns the subpaths of SVG path data that has only M and L commands. */
export function parsePath(pathData: string): Point[][] {
  const parsePoint = (text: string) => {
    const [x, y] = text.split(' ').map(Number);
    return { x, y };
  };
  return pathData
    .split('M')
    .slice(1)
    .map((subpath) => subpath.split('L').map(parsePoint));
}

function parseLabel(label: string): number {
  const result = parseNumberInput(label);
  if (result.status === 'error') throw new Error(`tick label "${label}": ${result.message}`);
  return result.value;
}

/** Returns a function that reads a value off an axis by its labelled ticks, as a user does. */
export function createAxisReader(ticks: DrawnTick[], scale: 'linear' | 'log') {
  const [first, last] = [ticks[0], ticks[ticks.length - 1]];
  const [firstValue, lastValue] = [parseLabel(first.label), parseLabel(last.label)];
  return (position: number): number => {
    const fraction = (position - first.position) / (last.position - first.position);
    return scale === 'log'
      ? firstValue * (lastValue / firstValue) ** fraction
      : firstValue + (lastValue - firstValue) * fraction;
  };
}

/** Returns the first point of the line through `points` whose `coordinate` equals `value`. */
export function findCrossing(points: Point[], coordinate: keyof Point, value: number): Point {
  const index = points.findIndex(
    (point, pointIndex) =>
      pointIndex > 0 && point[coordinate] > value !== points[pointIndex - 1][coordinate] > value,
  );
  if (index === -1) throw new Error(`the line never crosses ${coordinate} = ${value}`);
  const [start, end] = [points[index - 1], points[index]];
  const fraction = (value - start[coordinate]) / (end[coordinate] - start[coordinate]);
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}
