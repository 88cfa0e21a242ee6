import type { PlacedBox, RowBox } from './boxes';
import { getLineExtent, type RowFrame } from './frame';
import { LINE_DEPTH, LINE_HEIGHT } from './mathStyle';
import type { Rectangle } from '../drawing/shapes';
import type { CursorPath, NodePath } from '../editor/nodes';

export function getSlotFrame(frame: RowFrame, node: PlacedBox, slot: PlacedBox<RowBox>): RowFrame {
  const { pointsPerUnit } = frame;
  return {
    box: slot.box,
    pointsPerUnit,
    x: frame.x + (node.x + slot.x) * pointsPerUnit,
    y: frame.y + (node.y + slot.y) * pointsPerUnit,
  };
}

/** Returns the frame of the row that holds `path`, or of the deepest row on it that exists. */
function getFrameAtPath(rootFrame: RowFrame, path: readonly number[]): RowFrame {
  let frame = rootFrame;
  for (let offset = 0; offset + 1 < path.length; offset += 2) {
    const node = frame.box.nodes[path[offset]];
    const slot = node?.box.slots?.[path[offset + 1]];
    if (!slot) break;
    frame = getSlotFrame(frame, node, slot);
  }
  return frame;
}

/** Converts a span on the baseline of `frame` from font units to points. */
export function getSpanRectangle(
  frame: RowFrame,
  x: number,
  { width, height, depth }: Pick<RowBox, 'width' | 'height' | 'depth'>,
): Rectangle {
  const { pointsPerUnit } = frame;
  return {
    x: frame.x + x * pointsPerUnit,
    y: frame.y - height * pointsPerUnit,
    width: width * pointsPerUnit,
    height: (height + depth) * pointsPerUnit,
  };
}

/** Returns a rectangle of zero width that is one line of the cursor's row tall. */
export function getCursorRectangle(rootFrame: RowFrame, cursor: CursorPath): Rectangle {
  const frame = getFrameAtPath(rootFrame, cursor);
  const { cursorOffsets, style } = frame.box;
  return getSpanRectangle(frame, cursorOffsets[cursor[cursor.length - 1]], {
    width: 0,
    height: LINE_HEIGHT * style.scale,
    depth: LINE_DEPTH * style.scale,
  });
}

/** A path without a node, such as the path into an empty slot, gives the rectangle of its row. */
export function getNodeRectangle(rootFrame: RowFrame, path: NodePath): Rectangle {
  const frame = getFrameAtPath(rootFrame, path);
  const { box, x } = frame.box.nodes[path[path.length - 1]] ?? { box: frame.box, x: 0 };
  return getSpanRectangle(frame, x, { width: box.width, ...getLineExtent(box, frame.box.style) });
}
