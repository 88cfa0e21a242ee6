import minBy from 'lodash/minBy';
import range from 'lodash/range';

import type { NodeBox, PlacedBox } from './boxes';
import type { RowFrame } from './frame';
import { getCursorRectangle, getSlotFrame, getSpanRectangle } from './geometry';
import type { Point, Rectangle } from '../drawing/shapes';
import type { CursorPath } from '../editor/nodes';

interface SlotMatch {
  readonly slotIndex: number;
  readonly slotFrame: RowFrame;
  readonly distance: number;
}

function getDistance(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

function findNearestSlot(
  frame: RowFrame,
  node: PlacedBox<NodeBox>,
  point: Point,
): SlotMatch | undefined {
  const matches = node.box.slots?.map((slot, slotIndex) => {
    const slotFrame = getSlotFrame(frame, node, slot);
    const rectangle = getSpanRectangle(slotFrame, 0, slot.box);
    const x = node.box.hasStackedSlots ? rectangle.x : point.x;
    return { slotIndex, slotFrame, distance: getDistance({ x, y: point.y }, rectangle) };
  });
  return minBy(matches, 'distance');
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
  const nearest = nodeIndex >= 0 && findNearestSlot(frame, nodes[nodeIndex], point);
  return nearest && nearest.distance < getDistance(point, getCursorRectangle(frame, cursor))
    ? [nodeIndex, nearest.slotIndex, ...findNearestCursor(nearest.slotFrame, point)]
    : cursor;
}
