import {
  type Box,
  concatenateBoxes,
  groupBoxes,
  measureBoxes,
  type NodeBox,
  paintBox,
  placeBox,
  type PlacedBox,
  type RowBox,
} from './boxes';
import { layoutAbsoluteValueBars, layoutParentheses } from './layoutBrackets';
import { getSlotStyle, layoutStructure } from './layoutStructure';
import { getSubscriptOverlap, layoutGlyph } from './layoutText';
import { layoutToken } from './layoutToken';
import { CAP_HEIGHT, DISPLAY_STYLE, MATH_STYLES, type MathStyle } from './mathStyle';
import { layoutPlaceholder } from './rectangleBoxes';
import { getSpaceBefore } from './spacing';
import { matchBrackets } from '../editor/brackets';
import { type EditorNode, isStructure, type Row } from '../editor/nodes';
import { isOperandEnd } from '../editor/operands';

interface RowContent {
  /** The implied partners of unmatched closing brackets. */
  readonly leading: Box[];
  readonly nodes: NodeBox[];
  /** The implied partners of unmatched opening brackets, or the placeholder of an empty slot. */
  readonly trailing: Box[];
}

interface CachedNode {
  readonly box: NodeBox;
  /** A power's box is valid only after this base. */
  readonly base: NodeBox | null;
}

// One cache for each script level. An edit keeps the identity of everything off the cursor's path.
const nodeCaches = MATH_STYLES.map(() => new WeakMap<EditorNode, CachedNode>());
const slotCaches = MATH_STYLES.map(() => new WeakMap<Row, RowBox>());

function layoutSlot(row: Row, style: MathStyle): RowBox {
  let box = slotCaches[style.level].get(row);
  if (!box) {
    const content =
      row.length > 0
        ? layoutContent(row, style)
        : { leading: [], nodes: [], trailing: [layoutPlaceholder(style)] };
    box = arrangeRow(row, content, style);
    slotCaches[style.level].set(row, box);
  }
  return box;
}

function layoutNode(node: EditorNode, base: NodeBox | null, style: MathStyle): NodeBox {
  return isStructure(node)
    ? layoutStructure(
        node,
        node.slots.map((slot, index) => layoutSlot(slot, getSlotStyle(node, index, style))),
        base,
        style,
      )
    : layoutToken(node, style);
}

/** A power straight after another gets a placeholder base, so that 2² and ³ do not read as 2²³. */
function isPowerBase(node: EditorNode | undefined): boolean {
  return isOperandEnd(node) && node?.type !== 'power';
}

function isDigit(node: EditorNode): boolean {
  return node.type === 'digit';
}

/** Tells whether a digit at `index` precedes a fraction of numbers: 2½ would not read as 2 × ½. */
function resemblesMixedNumber(row: Row, index: number): boolean {
  const next = row[index + 1];
  return next?.type === 'fraction' && isDigit(row[index]) && next.slots.flat().every(isDigit);
}

function appendTimesSign(box: NodeBox, style: MathStyle): NodeBox {
  return concatenateBoxes([box, layoutGlyph('×', 'upright', style)]);
}

/** Extends `boxes`, which holds the first nodes of `row`, up to `endIndex`. */
function appendNodeBoxes(boxes: NodeBox[], row: Row, endIndex: number, style: MathStyle): void {
  const cache = nodeCaches[style.level];
  for (let index = boxes.length; index < endIndex; index++) {
    const node = row[index];
    const base = node.type === 'power' && isPowerBase(row[index - 1]) ? boxes[index - 1] : null;
    let cached = cache.get(node);
    if (!cached || cached.base !== base) {
      cached = { box: layoutNode(node, base, style), base };
      cache.set(node, cached);
    }
    boxes.push(resemblesMixedNumber(row, index) ? appendTimesSign(cached.box, style) : cached.box);
  }
}

/** Sizes each pair of brackets as it closes, because a power after it rises with its height. */
function layoutContent(row: Row, style: MathStyle): RowContent {
  const content: RowContent = { leading: [], nodes: [], trailing: [] };
  const { leading, nodes, trailing } = content;
  for (const { openIndex, closeIndex } of matchBrackets(row)) {
    appendNodeBoxes(nodes, row, closeIndex ?? row.length, style);
    const opener = openIndex === null ? null : row[openIndex];
    const isAbsoluteValue = opener?.type === 'function' && opener.name === 'abs';
    const layoutPair = isAbsoluteValue ? layoutAbsoluteValueBars : layoutParentheses;
    const { open, close } = layoutPair(measureBoxes(nodes.slice((openIndex ?? -1) + 1)), style);

    if (openIndex === null) leading.unshift(paintBox(open, 'faint'));
    else nodes[openIndex] = isAbsoluteValue ? open : concatenateBoxes([nodes[openIndex], open]);

    if (closeIndex === null) trailing.push(paintBox(close, 'faint'));
    else nodes.push(close);
  }
  appendNodeBoxes(nodes, row, row.length, style);
  return content;
}

function arrangeRow(row: Row, content: RowContent, style: MathStyle): RowBox {
  const { leading, trailing, nodes: boxes } = content;
  const edges = leading.length > 0 ? [placeBox(concatenateBoxes(leading))] : [];
  const nodes: PlacedBox<NodeBox>[] = [];
  const cursorOffsets: number[] = [];
  let x = leading.length > 0 ? edges[0].box.width : 0;
  // The minimum height gives √x and √2 the same bar, and keeps the cursor inside its row.
  let height = Math.round(CAP_HEIGHT * style.scale);
  let depth = 0;
  for (let index = 0; index < boxes.length; index++) {
    const box = boxes[index];
    const space = index > 0 ? getSpaceBefore(row, index, style) : 0;
    if (index > 0 && row[index].type === 'power') x -= getSubscriptOverlap(boxes[index - 1]);
    cursorOffsets[index] = x + space / 2;
    nodes[index] = { box, x: x + space, y: 0 };
    x += space + box.width;
    if (box.height > height) height = box.height;
    if (box.depth > depth) depth = box.depth;
  }
  cursorOffsets[row.length] = x;
  if (trailing.length > 0) edges.push(placeBox(concatenateBoxes(trailing), x));

  const rowBox = { width: x, height, depth, children: nodes, nodes, cursorOffsets, style };
  return edges.length > 0 ? { ...rowBox, ...groupBoxes([placeBox(rowBox), ...edges]) } : rowBox;
}

/** Unlike an empty slot, an empty expression has no placeholder. */
const EMPTY_ROW_BOX = arrangeRow([], { leading: [], nodes: [], trailing: [] }, DISPLAY_STYLE);

/** Typesets an expression. Drawing, the cursor and hit testing all read the returned boxes. */
export function layoutRow(row: Row): RowBox {
  return row.length > 0 ? layoutSlot(row, DISPLAY_STYLE) : EMPTY_ROW_BOX;
}
