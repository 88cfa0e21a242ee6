import { type Box, createOutlineBox, groupBoxes, paintBox, placeBox } from './boxes';
import { CAP_HEIGHT, type MathStyle } from './mathStyle';
import { createOutline, type PathSegment } from './outline';

/** Font units at scale 1. A placeholder is about as large as the digit that will replace it. */
const PLACEHOLDER = { width: 540, margin: 90, depth: 20, cornerRadius: 110 };

/** Font units at scale 1. The chip is centred on its digits and fits inside plain brackets. */
const CHIP = { padding: 170, margin: 60, height: 880, depth: 250, cornerRadius: 280 };

/** Exchanging `top` and `bottom` reverses the contour, which cuts a hole in an enclosing one. */
function createRoundedContour(
  left: number,
  top: number,
  right: number,
  bottom: number,
  radius: number,
): PathSegment[] {
  const radiusY = radius * Math.sign(bottom - top);
  return [
    ['m', left, top + radiusY],
    ['q', left, top, left + radius, top],
    ['l', right - radius, top],
    ['q', right, top, right, top + radiusY],
    ['l', right, bottom - radiusY],
    ['q', right, bottom, right - radius, bottom],
    ['l', left + radius, bottom],
    ['q', left, bottom, left, bottom - radiusY],
  ];
}

export function layoutRule(width: number, height: number, depth: number): Box {
  const length = Math.round(width);
  const outline = `m0 ${-Math.round(height)}l${length} 0l0 ${Math.round(height + depth)}l${-length} 0`;
  return createOutlineBox(outline, width, height, depth);
}

export function layoutPlaceholder({ scale, ruleThickness: inset }: MathStyle): Box {
  const left = PLACEHOLDER.margin * scale;
  const right = left + PLACEHOLDER.width * scale;
  const height = CAP_HEIGHT * scale;
  const depth = PLACEHOLDER.depth * scale;
  const radius = PLACEHOLDER.cornerRadius * scale;
  const contour = createRoundedContour(left, -height, right, depth, radius);
  const borderOutline = createOutline([
    ...contour,
    ...createRoundedContour(
      left + inset,
      depth - inset,
      right - inset,
      inset - height,
      radius - inset,
    ),
  ]);
  const background = createOutlineBox(createOutline(contour), right + left, height, depth);
  const border = createOutlineBox(borderOutline, right + left, height, depth);
  return groupBoxes([placeBox(paintBox(background, 'chip')), placeBox(paintBox(border, 'faint'))]);
}

export function layoutChip(content: Box, { scale }: MathStyle): Box {
  const margin = CHIP.margin * scale;
  const padding = CHIP.padding * scale;
  const width = content.width + 2 * padding;
  const height = CHIP.height * scale;
  const depth = CHIP.depth * scale;
  const contour = createRoundedContour(0, -height, width, depth, CHIP.cornerRadius * scale);
  const background = createOutlineBox(createOutline(contour), width, height, depth);
  return groupBoxes(
    [
      placeBox(paintBox(background, 'chip'), margin),
      placeBox(paintBox(content, 'accent'), margin + padding),
    ],
    margin,
  );
}
