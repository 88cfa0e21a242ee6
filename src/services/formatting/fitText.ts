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
const TWO_LINE_FONT_SIZE = 17;

interface FittedResult {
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

/** Fits the text from `formatComplex` in `width`, breaking a long one before its imaginary part. */
export function fitResult(text: string, width: number, maxFontSize: number): FittedResult {
  const fontSize = fitFontSize(text, width, maxFontSize);
  if (fontSize >= TWO_LINE_FONT_SIZE) {
    return { lines: [text], fontSize };
  }
  const lines = text.split(/ (?=[+−] )/);
  const fontSizes = lines.map((line) => fitFontSize(line, width, TWO_LINE_FONT_SIZE));
  return { lines, fontSize: Math.min(...fontSizes) };
}
