/** In em, rounded up. Inter's tabular digits, + and − have this advance in every weight. */
const DIGIT_WIDTH = 0.65;

/** In em, rounded up: the characters of a result that are much narrower or wider than a digit. */
const CHARACTER_WIDTHS: ReadonlyMap<string, number> = new Map([
  [' ', 0.27],
  ['.', 0.27],
  ['j', 0.27],
  ['∞', 0.97],
  ['∠', 0.86],
]);

/** Leaves room for a platform that rounds each advance up to a whole pixel. */
const USABLE_WIDTH_RATIO = 0.97;

/** In points. A complex result that would be smaller than this takes two lines of this size. */
export const MIN_RESULT_FONT_SIZE = 17;

/** A text drops digits down to this count before its font becomes too small to read. */
export const MIN_FITTED_DIGIT_COUNT = 6;

export interface FittedText {
  readonly lines: readonly string[];
  readonly fontSize: number;
}

/** Returns the largest whole font size, up to `maxFontSize`, at which `text` fits in `width`. */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    widthEm += CHARACTER_WIDTHS.get(text[index]) ?? DIGIT_WIDTH;
  }
  return Math.min(maxFontSize, Math.floor((width * USABLE_WIDTH_RATIO) / widthEm));
}

/** Returns the full text, and the one with the most digits that fits `width` at `minFontSize`. */
export function fitDigits(
  formatText: (digitCount: number) => string,
  maxDigitCount: number,
  width: number,
  minFontSize: number,
): { text: string; shortText: string } {
  const text = formatText(maxDigitCount);
  let shortText = text;
  for (let count = maxDigitCount - 1; count >= MIN_FITTED_DIGIT_COUNT; count--) {
    if (fitFontSize(shortText, width, minFontSize) === minFontSize) break;
    shortText = formatText(count);
  }
  return { text, shortText };
}

/** Fits a result in `width`, breaking a long one before its imaginary part or its angle. */
export function fitResult(text: string, width: number, maxFontSize: number): FittedText {
  const fontSize = fitFontSize(text, width, maxFontSize);
  if (fontSize >= MIN_RESULT_FONT_SIZE) {
    return { lines: [text], fontSize };
  }
  const lines = text.split(/ (?=[+−∠] )/);
  const fontSizes = lines.map((line) => fitFontSize(line, width, MIN_RESULT_FONT_SIZE));
  return { lines, fontSize: Math.min(...fontSizes) };
}
