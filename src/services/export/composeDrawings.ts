import type { Drawing, Point, Shape, TextShape } from '../drawing/shapes';

interface PositionedDrawing extends Point {
  readonly drawing: Drawing;
}

export interface LineDrawing extends Drawing {
  /** The y of the first line's baseline. */
  readonly baseline: number;
}

export type TextStyle = Pick<TextShape, 'fontSize' | 'fontWeight' | 'fill'>;

/** Ems. The width of a semibold digit, since text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 0.64;
/** Ems. The height of a line, and the distance from its top to the baseline. */
const LINE_HEIGHT = 1.3;
const LINE_ASCENT = 1;

function translateShape(shape: Shape, offset: Point): Shape {
  if (shape.kind !== 'path') return { ...shape, x: shape.x + offset.x, y: shape.y + offset.y };
  const [a, b, c, d, e, f] = shape.transform ?? [1, 0, 0, 1, 0, 0];
  return { ...shape, transform: [a, b, c, d, e + offset.x, f + offset.y] };
}

/** Returns one drawing that reaches from the origin to the far corner of every part. */
function combineDrawings(parts: readonly PositionedDrawing[]): Drawing {
  return {
    width: Math.max(0, ...parts.map(({ x, drawing }) => x + drawing.width)),
    height: Math.max(0, ...parts.map(({ y, drawing }) => y + drawing.height)),
    shapes: parts.flatMap((part) =>
      part.drawing.shapes.map((shape) => translateShape(shape, part)),
    ),
  };
}

/** Stacks `drawings` downwards, aligned left. An empty drawing takes no `gap`. */
export function stackDrawings(drawings: readonly Drawing[], gap: number): Drawing {
  const parts: PositionedDrawing[] = [];
  let y = 0;
  for (const drawing of drawings) {
    if (drawing.height === 0) continue;
    parts.push({ drawing, x: 0, y });
    y += drawing.height + gap;
  }
  return combineDrawings(parts);
}

export function stackLines(lines: readonly LineDrawing[], gap: number): LineDrawing {
  return { ...stackDrawings(lines, gap), baseline: lines[0].baseline };
}

/** Places `drawings` side by side, each at the start of a column of `columnWidth`. */
export function arrangeInColumns(
  drawings: readonly LineDrawing[],
  columnWidth: number,
): LineDrawing {
  const parts = drawings.map((drawing, index) => ({ drawing, x: index * columnWidth, y: 0 }));
  return { ...combineDrawings(parts), baseline: drawings[0].baseline };
}

/** Puts `right` beside `left`, on the same baseline. */
export function alignBaselines(left: LineDrawing, right: LineDrawing, gap: number): LineDrawing {
  const baseline = Math.max(left.baseline, right.baseline);
  const drawing = combineDrawings([
    { drawing: left, x: 0, y: baseline - left.baseline },
    { drawing: right, x: left.width + gap, y: baseline - right.baseline },
  ]);
  return { ...drawing, baseline };
}

/** Sets `drawings` as words are set: `gap` apart, in lines of at most `maxWidth`. */
export function wrapDrawings(
  drawings: readonly LineDrawing[],
  gap: number,
  maxWidth: number,
): LineDrawing[] {
  const lines: LineDrawing[] = [];
  for (const drawing of drawings) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.width + gap + drawing.width <= maxWidth) {
      lines[lines.length - 1] = alignBaselines(lastLine, drawing, gap);
    } else {
      lines.push(drawing);
    }
  }
  return lines;
}

export function padDrawing(drawing: Drawing, padding: number): Drawing {
  const { width, height, shapes } = combineDrawings([{ drawing, x: padding, y: padding }]);
  return { width: width + padding, height: height + padding, shapes };
}

/** Draws one line of text, in a smaller font if its estimated width exceeds `maxWidth`. */
export function drawText(text: string, style: TextStyle, maxWidth = Infinity): LineDrawing {
  const widthInEms = text.length * CHARACTER_WIDTH;
  const fontSize = Math.min(style.fontSize, maxWidth / widthInEms);
  const baseline = LINE_ASCENT * fontSize;
  return {
    width: widthInEms * fontSize,
    height: LINE_HEIGHT * fontSize,
    baseline,
    shapes: [{ ...style, kind: 'text', text, fontSize, textAnchor: 'start', x: 0, y: baseline }],
  };
}

/** Draws `text` in lines of at most `maxWidth`, broken between words. */
export function drawParagraph(text: string, style: TextStyle, maxWidth: number): LineDrawing {
  const lineLength = Math.floor(maxWidth / (style.fontSize * CHARACTER_WIDTH));
  const lines = text.match(new RegExp(`\\S.{0,${lineLength - 1}}(?= |$)|\\S+`, 'g')) ?? [text];
  return stackLines(
    lines.map((line) => drawText(line, style, maxWidth)),
    0,
  );
}
