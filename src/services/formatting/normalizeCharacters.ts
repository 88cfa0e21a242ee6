/** Soft hyphens, zero-width spaces, direction marks, invisible operators and variation selectors. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0F/g;

/** Hyphens, dashes and minus signs. */
const MINUS_SIGNS = /[\u2010-\u2014\u02D7\u2212\u2796]/g;

/** The decimal keypad of an Arabic or Persian phone. Both ranges start at a multiple of 16. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066B/g;

/**
 * Replaces typographic variants with plain characters. NFKC covers mathematical italics, full-width
 * forms and fixed-width spaces, and turns the micro sign into Greek mu. It also flattens 2³ to 23,
 * so the caller must deal with superscripts, subscripts and vulgar fractions first.
 */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(MINUS_SIGNS, '-')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}
