import type { ColorRole } from '../theme/palettes';
import type { FontWeight } from '../theme/tokens';

/** Colours are roles, so that the screen and the PDF draw the same shapes in their own palettes. */
interface Paint {
  /** Absent for no fill. */
  readonly fill?: ColorRole;
  readonly stroke?: ColorRole;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
  readonly opacity?: number;
  /** Identifies a shape whose meaning is fixed, such as "magnitude-trace-1". */
  readonly id?: string;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rectangle extends Point, Size {}

export interface PathShape extends Paint {
  readonly kind: 'path';
  readonly d: string;
  /** The SVG matrix (a, b, c, d, e, f). */
  readonly transform?: [number, number, number, number, number, number];
}

interface RectangleShape extends Paint, Rectangle {
  readonly kind: 'rectangle';
  readonly cornerRadius?: number;
}

export interface CircleShape extends Paint, Point {
  readonly kind: 'circle';
  readonly radius: number;
}

/** One line in the interface font; `y` is its baseline. */
export interface TextShape extends Paint, Point {
  readonly kind: 'text';
  readonly text: string;
  readonly fontSize: number;
  readonly fontWeight: FontWeight;
  readonly textAnchor: 'start' | 'middle' | 'end';
}

/** Coordinates are in points, with the origin at the top left. */
export type Shape = PathShape | RectangleShape | CircleShape | TextShape;

export interface Drawing extends Size {
  readonly shapes: readonly Shape[];
}
