import { getGlyph } from './glyphs';
import { DISPLAY_STYLE, MATH_STYLES } from './mathStyle';
import { formatRecalledValue } from './recalledValue';
import { PHYSICAL_CONSTANTS } from '../constants/catalogue';
import { LETTERS } from '../editor/keys';
import { DIGITS, OPERATORS, POSTFIX_OPERATORS, SI_PREFIXES } from '../editor/nodes';
import { FUNCTION_TABLE } from '../expression/functionTable';
import { createExactValue } from '../math/decimal/decimalValue';

const GREEK_ALPHABET = 'αβγδεζηθικλμνξοπρστυφχψω';
const ALL_LETTERS = [...LETTERS, ...GREEK_ALPHABET, ...GREEK_ALPHABET.toUpperCase()];

describe.each(MATH_STYLES)('the glyphs of script level $level', (style) => {
  const fallbackGlyph = getGlyph('?', 'upright', style);

  it.each([
    ['digit, operator and prefix', [...DIGITS, ...OPERATORS, ...POSTFIX_OPERATORS, ...SI_PREFIXES]],
    ['letter', ALL_LETTERS],
    ['function label', Object.values(FUNCTION_TABLE).map(({ label }) => label.normalize('NFKC'))],
    ['constant', PHYSICAL_CONSTANTS.map(({ symbol, subscript = '' }) => symbol + subscript)],
    ['recalled value', [formatRecalledValue(createExactValue(-1.5e-30, 2e-30))]],
  ])('cover every %s', (_kind, texts) => {
    const missingCharacters = [...texts.join('')].filter(
      (character) => getGlyph(character, 'upright', style) === fallbackGlyph,
    );
    expect(missingCharacters).toEqual([]);
  });

  it('include an italic form of every letter', () => {
    const uprightOnlyLetters = ALL_LETTERS.filter(
      (letter) => getGlyph(letter, 'italic', style) === getGlyph(letter, 'upright', style),
    );
    expect(uprightOnlyLetters).toEqual([]);
  });
});

describe('getGlyph', () => {
  it('keeps a digit upright in italic text', () => {
    expect(getGlyph('1', 'italic', DISPLAY_STYLE)).toBe(getGlyph('1', 'upright', DISPLAY_STYLE));
  });

  it('returns a question mark for an unknown character', () => {
    expect(getGlyph('語', 'italic', DISPLAY_STYLE)).toBe(getGlyph('?', 'upright', DISPLAY_STYLE));
  });
});
