import type { Box, PaintRole } from './boxes';
import type { RowFrame } from './frame';
import type { Drawing, PathShape, Rectangle } from '../drawing/shapes';
import type { ColorRole } from '../theme/palettes';

/** Marks placeholders and implied brackets as not typed yet, while they stay visible. */
const FAINT_OPACITY = 0.45;

/** Returns path data in font units, relative to the top left corner of `region`. */
function collectPathData(frame: RowFrame, region: Rectangle): Record<PaintRole, string> {
  const pathData = { chip: '', faint: '', normal: '', accent: '' };
  const { pointsPerUnit } = frame;
  const right = Math.ceil(region.width / pointsPerUnit);
  const bottom = Math.ceil(region.height / pointsPerUnit);

  function visitChildren(
    { children }: Box,
    parentX: number,
    parentY: number,
    parentRole: PaintRole,
  ): void {
    for (let index = 0; index < children.length; index++) {
      const child = children[index];
      const { box } = child;
      const x = parentX + child.x;
      const y = parentY + child.y;
      if (x + box.width < 0 || x > right || y + box.depth < 0 || y - box.height > bottom) continue;
      const role = box.paintRole ?? parentRole;
      if (box.outline) pathData[role] += `M${x} ${y}${box.outline}`;
      else visitChildren(box, x, y, role);
    }
  }

  visitChildren(
    frame.box,
    Math.round((frame.x - region.x) / pointsPerUnit),
    Math.round((frame.y - region.y) / pointsPerUnit),
    'normal',
  );
  return pathData;
}

function createPath({ pointsPerUnit }: RowFrame, d: string, fill: ColorRole): PathShape {
  return { kind: 'path', d, transform: [pointsPerUnit, 0, 0, pointsPerUnit, 0, 0], fill };
}

/**
 * Draws the part of a row that lies in `region`. Each SVG element is a native view, so all
 * outlines of one colour are merged into one path.
 */
export function drawRegion(frame: RowFrame, region: Rectangle, color: ColorRole = 'text'): Drawing {
  const { chip, faint, normal, accent } = collectPathData(frame, region);
  const shapes: PathShape[] = [];
  if (chip) shapes.push(createPath(frame, chip, 'accentContainer'));
  if (faint) shapes.push({ ...createPath(frame, faint, color), opacity: FAINT_OPACITY });
  if (normal) shapes.push(createPath(frame, normal, color));
  if (accent) shapes.push(createPath(frame, accent, 'accent'));
  return { width: region.width, height: region.height, shapes };
}
