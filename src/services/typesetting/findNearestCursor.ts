import minBy from 'lodash/minBy';
import range from 'lodash/range';

import type { RowFrame } from './frame';
import { getCursorRectangle, getSlotFrame, getSpanRectangle } from './geometry';
import type { Point, Rectangle } from '../drawing/shapes';
import type { CursorPath } from '../editor/nodes';

function getDistance(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/**
 * Returns the nearest position in the innermost row under `point`. Above, below or between the
 * slots of a structure, the nearest slot counts as that row unless a position outside is nearer.
 */
export function findNearestCursor(frame: RowFrame, point: Point): CursorPath {
  const { nodes, cursorOffsets } = frame.box;
  const offset = (point.x - frame.x) / frame.pointsPerUnit;
  const cursor = [
    minBy(range(cursorOffsets.length), (index) => Math.abs(cursorOffsets[index] - offset)) ?? 0,
  ];

  const nodeIndex = nodes.findIndex(
    ({ box, x }) => box.slots && x < offset && offset < x + box.width,
  );
  const slots = (nodes[nodeIndex]?.box.slots ?? []).map((slot, slotIndex) => {
    const slotFrame = getSlotFrame(frame, nodes[nodeIndex], slot);
    const distance = getDistance(point, getSpanRectangle(slotFrame, 0, slot.box));
    return { slotIndex, slotFrame, distance };
  });
  const nearest = minBy(slots, 'distance');
  return nearest && nearest.distance < getDistance(point, getCursorRectangle(frame, cursor))
    ? [nodeIndex, nearest.slotIndex, ...findNearestCursor(nearest.slotFrame, point)]
    : cursor;
}
