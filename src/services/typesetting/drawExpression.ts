import type { RowBox } from './boxes';
import { drawRegion } from './drawRegion';
import { fitFontSize, getLineExtent } from './frame';
import { layoutRow } from './layoutRow';
import { AXIS_HEIGHT, UNITS_PER_EM } from './mathStyle';
import type { Drawing, Size } from '../drawing/shapes';
import type { Row } from '../editor/nodes';
import type { ColorRole } from '../theme/palettes';

/** Points. Below this size an expression is unreadable, so it is cropped instead of shrunk. */
const MIN_FONT_SIZE = 9;

/** Points. An expression that is cropped at any size gains nothing from being smaller than this. */
const CROPPED_FONT_SIZE = 14;

/** Points. An overflow this small is rounding error from fitting the font size. */
const OVERFLOW_TOLERANCE = 0.01;

export interface ExpressionOptions {
  readonly fontSize: number;
  readonly color?: ColorRole;
  readonly maxWidth?: number;
  readonly maxHeight?: number;
}

interface ExpressionDrawing extends Drawing {
  /** The y of the main line's baseline. */
  readonly baseline: number;
  readonly isCropped: boolean;
}

function selectFontSize(box: RowBox, maxSize: Size, maxFontSize: number): number {
  const fittedFontSize = fitFontSize(box, maxSize, 0, maxFontSize);
  if (fittedFontSize >= MIN_FONT_SIZE) return fittedFontSize;
  const heightLimit = { width: Infinity, height: maxSize.height };
  return Math.min(maxFontSize, fitFontSize(box, heightLimit, MIN_FONT_SIZE, CROPPED_FONT_SIZE));
}

/** Draws `row` at its own size. Cropping keeps the start of the main line. */
export function drawExpression(
  row: Row,
  { fontSize, color, maxWidth = Infinity, maxHeight = Infinity }: ExpressionOptions,
): ExpressionDrawing {
  const box = layoutRow(row);
  const maxSize = {
    width: Math.max(Math.floor(maxWidth), 0),
    height: Math.max(Math.floor(maxHeight), 0),
  };
  const pointsPerUnit = selectFontSize(box, maxSize, fontSize) / UNITS_PER_EM;

  const extent = getLineExtent(box);
  const fullWidth = box.width * pointsPerUnit;
  const fullHeight = (extent.height + extent.depth) * pointsPerUnit;
  // react-native-svg truncates a fractional size.
  const width = Math.min(Math.ceil(fullWidth), maxSize.width);
  const height = Math.min(Math.ceil(fullHeight), maxSize.height);
  const axisY = (extent.height - AXIS_HEIGHT) * pointsPerUnit;
  const croppedTop = Math.max(0, Math.min(axisY - height / 2, fullHeight - height));
  const baseline = extent.height * pointsPerUnit - croppedTop;

  return {
    ...drawRegion({ box, pointsPerUnit, x: 0, y: baseline }, { x: 0, y: 0, width, height }, color),
    baseline,
    isCropped: Math.max(fullWidth - width, fullHeight - height) > OVERFLOW_TOLERANCE,
  };
}
