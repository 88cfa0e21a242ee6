import type { Point } from '../../drawing/shapes';

/** Connected points in canvas coordinates. */
export type Polyline = readonly Point[];

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getPolylineLength(polyline: Polyline): number {
  let length = 0;
  for (let index = 1; index < polyline.length; index++) {
    length += getDistance(polyline[index - 1], polyline[index]);
  }
  return length;
}

/** Returns SVG path data with coordinates rounded to 0.1 pt. A NaN would crash Android's parser. */
export function formatPath(polylines: readonly Polyline[]): string {
  let path = '';
  for (const polyline of polylines) {
    let command = 'M';
    for (const { x, y } of polyline) {
      if (!Number.isFinite(10 * x + 10 * y)) {
        command = 'M';
        continue;
      }
      path += `${command}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      command = 'L';
    }
  }
  return path;
}
