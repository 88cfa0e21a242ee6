import clamp from 'lodash/clamp';

export type NumberFormat =
  | { readonly notation: 'automatic' | 'engineering' }
  /** `pointShift` is the number of digits by which the decimal point has moved to the right. */
  | { readonly notation: 'scientific'; readonly pointShift: number };

export const AUTOMATIC_FORMAT: NumberFormat = { notation: 'automatic' };
export const SCIENTIFIC_FORMAT: NumberFormat = { notation: 'scientific', pointShift: 0 };

/** In digits. Enough to write pico or tera in full, while the padding zeros still fit on a line. */
export const MAX_POINT_SHIFT = 12;

/** Cycles through automatic, scientific and engineering notation. */
export function getNextFormat({ notation }: NumberFormat): NumberFormat {
  switch (notation) {
    case 'automatic':
      return SCIENTIFIC_FORMAT;
    case 'scientific':
      return { notation: 'engineering' };
    case 'engineering':
      return AUTOMATIC_FORMAT;
  }
}

export function getPointShift(format: NumberFormat): number {
  return format.notation === 'scientific' ? format.pointShift : 0;
}

/** Moves the decimal point `digitCount` digits to the right, starting from the scientific form. */
export function shiftDecimalPoint(format: NumberFormat, digitCount: number): NumberFormat {
  const pointShift = clamp(getPointShift(format) + digitCount, -MAX_POINT_SHIFT, MAX_POINT_SHIFT);
  return { notation: 'scientific', pointShift };
}
