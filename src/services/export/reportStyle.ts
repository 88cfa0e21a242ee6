import type { TextStyle } from './composeDrawings';
import type { Drawing, Size } from '../drawing/shapes';

/** Points. The size is fixed, so that an export looks the same from every device. */
export const REPORT_WIDTH = 540;
export const REPORT_PLOT_SIZE: Size = { width: REPORT_WIDTH, height: 430 };

export const HORIZONTAL_RULE: Drawing = {
  width: REPORT_WIDTH,
  height: 1,
  shapes: [{ kind: 'rectangle', x: 0, y: 0, width: REPORT_WIDTH, height: 1, fill: 'border' }],
};

export const TEXT_STYLES = {
  title: { fontSize: 18, fontWeight: 'semibold', fill: 'text' },
  value: { fontSize: 22, fontWeight: 'semibold', fill: 'text' },
  overlayValue: { fontSize: 16, fontWeight: 'semibold', fill: 'text' },
  label: { fontSize: 13, fontWeight: 'semibold', fill: 'text' },
  body: { fontSize: 13, fontWeight: 'regular', fill: 'text' },
  caption: { fontSize: 12, fontWeight: 'regular', fill: 'secondaryText' },
} as const satisfies Record<string, TextStyle>;
