import clamp from 'lodash/clamp';

import {
  enterSlot,
  findEnclosingSlot,
  getCursorIndex,
  getNextNode,
  getPreviousNode,
  moveAfterStructure,
  moveBeforeStructure,
  offsetCursor,
} from './cursor';
import {
  type EditorNode,
  type EditorState,
  isStructure,
  SLOT_NAMES,
  type SlotName,
  type Structure,
} from './nodes';

type HorizontalDirection = 'left' | 'right';
type VerticalDirection = 'up' | 'down';

/** The slots that are drawn above and below the baseline of their structure. */
const STACKED_SLOTS: Record<VerticalDirection, readonly SlotName[]> = {
  up: ['numerator', 'exponent', 'degree', 'upper'],
  down: ['denominator', 'base', 'lower', 'point'],
};

function getAdjacentNode(state: EditorState, side: HorizontalDirection): EditorNode | undefined {
  return side === 'right' ? getNextNode(state) : getPreviousNode(state);
}

/** Enters a slot of the adjacent `structure` at the end nearest to the cursor. */
function enterAdjacentSlot(
  state: EditorState,
  side: HorizontalDirection,
  structure: Structure,
  slotIndex: number,
): EditorState {
  return side === 'right'
    ? enterSlot(state, slotIndex)
    : enterSlot(offsetCursor(state, -1), slotIndex, structure.slots[slotIndex].length);
}

/** Moves to the neighbouring slot, or out of the structure from its first or last slot. */
export function leaveSlot(state: EditorState, direction: HorizontalDirection): EditorState {
  const slot = findEnclosingSlot(state);
  if (!slot) {
    return state;
  }
  const isRight = direction === 'right';
  const targetIndex = slot.slotIndex + (isRight ? 1 : -1);
  const targetRow = slot.structure.slots[targetIndex];
  if (targetRow) {
    return enterSlot(moveBeforeStructure(state), targetIndex, isRight ? 0 : targetRow.length);
  }
  return isRight ? moveAfterStructure(state) : moveBeforeStructure(state);
}

export function moveHorizontally(state: EditorState, direction: HorizontalDirection): EditorState {
  const node = getAdjacentNode(state, direction);
  if (!node) {
    return leaveSlot(state, direction);
  }
  const isRight = direction === 'right';
  return isStructure(node)
    ? enterAdjacentSlot(state, direction, node, isRight ? 0 : node.slots.length - 1)
    : offsetCursor(state, isRight ? 1 : -1);
}

/** Returns -1 when `structure` has no slot in `direction`. */
function findStackedSlotIndex(structure: Structure, direction: VerticalDirection): number {
  return SLOT_NAMES[structure.type].findIndex((name) => STACKED_SLOTS[direction].includes(name));
}

function moveInEnclosingStructure(
  state: EditorState,
  direction: VerticalDirection,
): EditorState | null {
  const slot = findEnclosingSlot(state);
  if (!slot) {
    return null;
  }
  const { structure, slotIndex, slotName } = slot;
  const targetIndex = findStackedSlotIndex(structure, direction);
  if (targetIndex >= 0 && targetIndex !== slotIndex) {
    // Stacked rows are centred on each other, so the cursor keeps its distance from the centre.
    const targetLength = structure.slots[targetIndex].length;
    const centerOffset = getCursorIndex(state) - structure.slots[slotIndex].length / 2;
    const index = Math.round(clamp(targetLength / 2 + centerOffset, 0, targetLength));
    return enterSlot(moveBeforeStructure(state), targetIndex, index);
  }
  const isTowardBaseline = STACKED_SLOTS[direction === 'up' ? 'down' : 'up'].includes(slotName);
  return isTowardBaseline
    ? leaveSlot(state, 'right')
    : moveInEnclosingStructure(moveBeforeStructure(state), direction);
}

function moveIntoAdjacentStructure(
  state: EditorState,
  side: HorizontalDirection,
  direction: VerticalDirection,
): EditorState | null {
  const node = getAdjacentNode(state, side);
  if (!node || !isStructure(node)) {
    return null;
  }
  const slotIndex = findStackedSlotIndex(node, direction);
  return slotIndex >= 0 ? enterAdjacentSlot(state, side, node, slotIndex) : null;
}

export function moveVertically(state: EditorState, direction: VerticalDirection): EditorState {
  return (
    moveInEnclosingStructure(state, direction) ??
    moveIntoAdjacentStructure(state, 'right', direction) ??
    moveIntoAdjacentStructure(state, 'left', direction) ??
    state
  );
}
