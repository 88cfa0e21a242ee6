/** Every length in a box is in font units, so a layout is valid at any font size. */
export const UNITS_PER_EM = 1000;

/** Font units above the baseline at which STIX Two centres its operators and brackets. */
export const AXIS_HEIGHT = 258;

/** Font units: the height of a digit or a capital letter. */
export const CAP_HEIGHT = 657;

/** Font units above and below the baseline that contain every letter and plain bracket. */
export const LINE_HEIGHT = 760;
export const LINE_DEPTH = 240;

export interface MathStyle {
  /** 0 on the main line, 1 in a script and 2 in a script of a script. */
  readonly level: number;
  readonly scale: number;
  /** Font units. Bars thin more slowly than `scale`, as the strokes of script glyphs do. */
  readonly ruleThickness: number;
}

export const MATH_STYLES: readonly MathStyle[] = [
  { level: 0, scale: 1, ruleThickness: 54 },
  { level: 1, scale: 0.7, ruleThickness: 44 },
  { level: 2, scale: 0.5, ruleThickness: 36 },
];

export const DISPLAY_STYLE = MATH_STYLES[0];

export function getScriptStyle(style: MathStyle): MathStyle {
  return MATH_STYLES[style.level + 1] ?? style;
}
