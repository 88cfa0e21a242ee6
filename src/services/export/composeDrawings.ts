import type { Drawing, Point, Shape, TextShape } from '../drawing/shapes';

export interface PlacedDrawing extends Point {
  readonly drawing: Drawing;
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
export function combineDrawings(parts: readonly PlacedDrawing[]): Drawing {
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
  const parts: PlacedDrawing[] = [];
  let y = 0;
  for (const drawing of drawings) {
    if (drawing.height === 0) continue;
    parts.push({ drawing, x: 0, y });
    y += drawing.height + gap;
  }
  return combineDrawings(parts);
}

/** Places `drawings` side by side, each at the start of a column of `columnWidth`. */
export function arrangeInColumns(drawings: readonly Drawing[], columnWidth: number): Drawing {
  return combineDrawings(
    drawings.map((drawing, index) => ({ drawing, x: index * columnWidth, y: 0 })),
  );
}

export function padDrawing(drawing: Drawing, padding: number): Drawing {
  const { width, height, shapes } = combineDrawings([{ drawing, x: padding, y: padding }]);
  return { width: width + padding, height: height + padding, shapes };
}

/** Draws one line of text, in a smaller font if its estimated width exceeds `maxWidth`. */
export function drawText(
  text: string,
  style: TextStyle,
  maxWidth = Infinity,
): Drawing & { readonly baseline: number } {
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
