import { measurePointers } from './viewportMotion';
import type { Point } from '../../drawing/shapes';
import type { Viewport } from '../../workspace/plotState';
import type { Pane } from '../pane';

/** The state of a gesture since its set of pointers last changed. */
export interface TouchSession {
  readonly startPointers: readonly Point[];
  readonly startViewport: Viewport;
  /** The pane whose y range the gesture moves. */
  readonly paneIndex: number;
  /** False while the gesture can still be a tap. */
  readonly hasMoved: boolean;
  readonly isOnCrosshair: boolean;
}

/** The hit area of the crosshair: a column when `y` is null, otherwise a point. */
export interface CrosshairHandle {
  readonly x: number;
  readonly y: number | null;
}

/** In points. A pointer that stays within this distance taps. */
export const TAP_SLOP = 6;

/** In points. Half of a touch target. */
const HANDLE_RADIUS = 22;

/** A touch between two panes belongs to the lower one, whose title is there. */
function findPaneIndex(panes: readonly Pane[], { y }: Point): number {
  'worklet';
  const index = panes.findIndex((pane) => y <= pane.y + pane.height);
  return index === -1 ? panes.length - 1 : index;
}

function isOnHandle({ x, y }: Point, handle: CrosshairHandle | null): boolean {
  'worklet';
  return handle !== null && Math.hypot(x - handle.x, y - (handle.y ?? y)) <= HANDLE_RADIUS;
}

export function startTouchSession(
  pointers: readonly Point[],
  viewport: Viewport,
  panes: readonly Pane[],
  handle: CrosshairHandle | null,
): TouchSession {
  'worklet';
  return {
    startPointers: pointers,
    startViewport: viewport,
    paneIndex: findPaneIndex(panes, measurePointers(pointers).focus),
    hasMoved: pointers.length > 1,
    isOnCrosshair: pointers.length === 1 && isOnHandle(pointers[0], handle),
  };
}

export function isWithinTapSlop(
  { hasMoved, startPointers }: TouchSession,
  pointer: Point,
): boolean {
  'worklet';
  return (
    !hasMoved &&
    Math.hypot(pointer.x - startPointers[0].x, pointer.y - startPointers[0].y) < TAP_SLOP
  );
}
