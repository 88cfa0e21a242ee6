import { formatSecondLine } from './formatSecondLine';
import type { Row } from '../editor/nodes';
import {
  fitDigits,
  fitFontSize,
  fitResult,
  type FittedText,
  MIN_FITTED_DIGIT_COUNT,
  MIN_RESULT_FONT_SIZE,
} from '../formatting/fitText';
import { formatPolar, formatValue, hasPolarForm } from '../formatting/formatValue';
import type { NumberFormat } from '../formatting/numberFormat';
import type { DecimalValue } from '../math/decimal/decimalValue';
import { FONT_SIZES } from '../theme/tokens';

/** What taps and swipes on a result have selected. */
export interface ResultForm {
  readonly format: NumberFormat;
  /** Swaps the two forms of a complex result. */
  readonly isPolar: boolean;
}

interface ResultOptions extends ResultForm {
  readonly significantDigits: number;
  /** The available width in points. */
  readonly width: number;
  /** A compact result has a second line only if it is complex. */
  readonly isCompact: boolean;
}

interface ResultLine extends FittedText {
  /** The text with all its significant digits, of which `lines` may show fewer. */
  readonly text: string;
}

interface ResultLayout {
  readonly main: ResultLine;
  readonly second: ResultLine | null;
}

/** In points. */
const COMPACT_FONT_SIZE = 28;
const COMPACT_COMPLEX_FONT_SIZE = 22;
const SECOND_LINE_FONT_SIZE = 15;

function layoutMainLine(value: DecimalValue, options: ResultOptions): ResultLine {
  const { format, isPolar, significantDigits, width, isCompact } = options;
  const formatText = (digitCount: number): string =>
    (isPolar && formatPolar(value, digitCount, format)) || formatValue(value, digitCount, format);
  if (!isCompact || !hasPolarForm(value)) {
    const text = formatText(significantDigits);
    return { text, ...fitResult(text, width, isCompact ? COMPACT_FONT_SIZE : FONT_SIZES.display) };
  }
  // The initial form drops digits to leave room for the second line. A selected form keeps them all.
  const isInitialForm = format.notation === 'automatic' && !isPolar;
  const { text, shortText } = fitDigits(formatText, significantDigits, width, MIN_RESULT_FONT_SIZE);
  return { text, ...fitResult(isInitialForm ? shortText : text, width, COMPACT_COMPLEX_FONT_SIZE) };
}

function layoutSecondLine(
  row: Row,
  value: DecimalValue,
  options: ResultOptions,
): ResultLine | null {
  const { isPolar, significantDigits, width, isCompact } = options;
  const formatText = (digitCount: number): string =>
    isPolar ? formatValue(value, digitCount) : (formatSecondLine(row, value, digitCount) ?? '');
  const { text, shortText } = fitDigits(formatText, significantDigits, width, FONT_SIZES.caption);
  if (text === '') return null;
  // Two compact lines of similar length would read as one block of digits.
  const line = isCompact
    ? formatText(Math.min(significantDigits, MIN_FITTED_DIGIT_COUNT))
    : shortText;
  return {
    text,
    lines: [line],
    fontSize: fitFontSize(line, width, SECOND_LINE_FONT_SIZE),
  };
}

/** Returns the texts and font sizes that show `value`, the result of `row`. */
export function layoutResult(row: Row, value: DecimalValue, options: ResultOptions): ResultLayout {
  const main = layoutMainLine(value, options);
  const hasSecondLine = !options.isCompact || (main.lines.length === 1 && hasPolarForm(value));
  return { main, second: hasSecondLine ? layoutSecondLine(row, value, options) : null };
}
