import type { MathStyle } from './mathStyle';

/** What an outline means, which selects its colour when it is drawn. */
export type PaintRole = 'chip' | 'faint' | 'normal' | 'accent';

/** Font units above and below the baseline. */
export interface VerticalExtent {
  readonly height: number;
  readonly depth: number;
}

/**
 * A box's origin is the left end of its baseline, and y points down. It contains all it draws.
 * Sizes and positions are whole font units, so that they go into path data as they are.
 */
export interface Box extends VerticalExtent {
  readonly width: number;
  readonly children: readonly PlacedBox[];
  /** Path data relative to the origin; see `createOutline`. */
  readonly outline?: string;
  /** Inherited from the parent when absent. */
  readonly paintRole?: PaintRole;
}

/** `x` and `y` locate the origin of `box` relative to the origin of its parent. */
export interface PlacedBox<Content extends Box = Box> {
  readonly box: Content;
  readonly x: number;
  readonly y: number;
}

export interface NodeBox extends Box {
  /** The children that are a structure's slots, in slot order. */
  readonly slots?: readonly PlacedBox<RowBox>[];
  /** True when every slot counts as spanning the box's full width for a tap. */
  readonly hasStackedSlots?: boolean;
  /** The child that is a token's subscript. An exponent stacks above it. */
  readonly subscript?: PlacedBox;
}

export interface RowBox extends Box {
  /** The children that are the row's nodes, in row order. */
  readonly nodes: readonly PlacedBox<NodeBox>[];
  /** The x of each cursor position, ascending. There is one more than there are nodes. */
  readonly cursorOffsets: readonly number[];
  readonly style: MathStyle;
}

export function placeBox<Content extends Box>(box: Content, x = 0, y = 0): PlacedBox<Content> {
  return { box, x: Math.round(x), y: Math.round(y) };
}

export function createOutlineBox(
  outline: string,
  width: number,
  height: number,
  depth: number,
): Box {
  return {
    width: Math.round(width),
    height: Math.round(height),
    depth: Math.round(depth),
    children: [],
    outline,
  };
}

export function getRightEdge({ box, x }: PlacedBox): number {
  return x + box.width;
}

export function placeAfter<Content extends Box>(
  previous: PlacedBox,
  box: Content,
  gap = 0,
  y = 0,
): PlacedBox<Content> {
  return placeBox(box, getRightEdge(previous) + gap, y);
}

/** Returns the smallest box that contains its origin and `children`, plus `rightPadding`. */
export function groupBoxes(children: readonly PlacedBox[], rightPadding = 0): Box {
  let width = 0;
  let height = 0;
  let depth = 0;
  for (let index = 0; index < children.length; index++) {
    const { box, x, y } = children[index];
    if (x + box.width > width) width = x + box.width;
    if (box.height - y > height) height = box.height - y;
    if (box.depth + y > depth) depth = box.depth + y;
  }
  return { width: width + Math.round(rightPadding), height, depth, children };
}

/** Returns the extent of `boxes` on one baseline. */
export function measureBoxes(boxes: readonly Box[]): VerticalExtent {
  let height = 0;
  let depth = 0;
  for (const box of boxes) {
    if (box.height > height) height = box.height;
    if (box.depth > depth) depth = box.depth;
  }
  return { height, depth };
}

/** Sets `boxes` side by side on one baseline. */
export function concatenateBoxes(boxes: readonly Box[]): Box {
  const children: PlacedBox[] = [];
  let x = 0;
  for (const box of boxes) {
    children.push(placeBox(box, x));
    x += box.width;
  }
  return groupBoxes(children);
}

export function createStructureBox(
  slots: readonly PlacedBox<RowBox>[],
  decorations: readonly PlacedBox[],
  rightPadding = 0,
): NodeBox {
  const { width, height, depth, children } = groupBoxes(decorations.concat(slots), rightPadding);
  return { width, height, depth, children, slots };
}

export function paintBox<Content extends Box>(box: Content, paintRole: PaintRole): Content {
  return { ...box, paintRole };
}
