import { Decimal } from 'decimal.js';

import { normalizeCharacters } from './normalizeCharacters';
import { quoteText } from './quoteText';
import { resolveSeparators } from './resolveSeparators';
import { PREFIX_EXPONENTS } from './siPrefix';

/** How a number was written: 4700, 4.7e3 or 4.7k. */
export type InputNotation = 'plain' | 'exponent' | 'prefix';

interface NumberInput {
  readonly status: 'parsed';
  readonly value: number;
  /** The number with every typed digit, of which `value` is the nearest double. */
  readonly decimalText: string;
  readonly notation: InputNotation;
}

export type NumberInputResult =
  NumberInput | { readonly status: 'error'; readonly message: string };

/** In characters; several times the longest form of a double. */
const MAX_INPUT_LENGTH = 100;

/** Adds Greek mu and the spellings of schematics and SPICE. */
const SUFFIX_EXPONENTS: Readonly<Record<string, number>> = {
  ...PREFIX_EXPONENTS,
  μ: -6,
  u: -6,
  K: 3,
  meg: 6,
  Meg: 6,
  MEG: 6,
};

const SUFFIX = Object.keys(SUFFIX_EXPONENTS).join('|');
/** Hz is absent, because a field in rad/s would take it for a different frequency. */
const UNIT = '[ΩFHVAWs]|[Oo]hms?';
const EXPONENT_MARKER = ' ?(?:[eE]|[×·⋅*x] ?10\\^)';
const NUMBER_INPUT = new RegExp(
  `^([+-]?) ?([\\d.,][\\d.,' _]*?)(?:${EXPONENT_MARKER}([+-]?\\d+))? ?(${SUFFIX})? ?(?:${UNIT})?$`,
);
/** The resistor code, in which the prefix stands for the decimal point: 4k7. */
const INFIX_PREFIX = new RegExp(`^([+-]?\\d+)(${SUFFIX})(\\d+)`);
const SUPERSCRIPT_RUN = /[¹²³⁰-⁻]+/g;
const SUBSCRIPT_DIGIT = /[₀-₉]/;

function createError(message: string): NumberInputResult {
  return { status: 'error', message };
}

/** Reads a number field: 4.7k, 1e-7, 0,5, −3, 10u, 4k7, 2×10³ or 100 nF. */
export function parseNumberInput(text: string): NumberInputResult {
  if (text.length > MAX_INPUT_LENGTH) {
    return createError('That number is too long.');
  }
  const plainText = normalizeCharacters(text.replace(SUPERSCRIPT_RUN, '^$&'))
    .replace(/ +/g, ' ')
    .trim();
  if (plainText === '') {
    return createError('Enter a number.');
  }
  const quotedText = quoteText(text.trim());
  if (/\d.*(?:Hz|rad\/s)$/.test(plainText)) {
    return createError(`Enter ${quotedText} without its unit.`);
  }
  const match = NUMBER_INPUT.exec(plainText.replace(INFIX_PREFIX, '$1.$3$2'));
  if (!match || SUBSCRIPT_DIGIT.test(text)) {
    return createError(`${quotedText} is not a number. Try 0.5, 4.7k or 1e-7.`);
  }
  const [, sign, mantissaText, exponentText, suffix] = match;
  const mantissa = resolveSeparators(mantissaText);
  if (mantissa.status === 'error') {
    return mantissa;
  }
  if (Number(mantissa.literal) === 0) {
    return { status: 'parsed', value: 0, decimalText: '0', notation: 'plain' };
  }
  // A single decimal conversion makes 100n equal 1e-7, which 100 * 1e-9 does not.
  const exponent = Number(exponentText ?? 0) + (suffix ? SUFFIX_EXPONENTS[suffix] : 0);
  const literal = `${sign}${mantissa.literal}e${exponent}`;
  const value = Number(literal);
  if (!Number.isFinite(value) || value === 0) {
    return createError(`${quotedText} is too ${exponent > 0 ? 'large' : 'small'}.`);
  }
  const unprefixedNotation = exponentText ? 'exponent' : 'plain';
  return {
    status: 'parsed',
    value,
    decimalText: new Decimal(literal).toString(),
    notation: suffix ? 'prefix' : unprefixedNotation,
  };
}
