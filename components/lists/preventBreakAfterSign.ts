const NO_BREAK_SPACE = '\u00a0';

/** Makes "a − bj" wrap before the sign, so that a second line does not read as a positive number. */
export function preventBreakAfterSign(valueText: string): string {
  return valueText.replace(/([+−]) /g, `$1${NO_BREAK_SPACE}`);
}
