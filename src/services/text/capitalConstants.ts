import { LETTER_RANGES, WORD_END } from './lexeme';

/** Mathematica's E^(-2 t) and E^(I Pi). In E^2, E^(1/2) and E^n the letter is a parameter. */
export const CAPITAL_EULER_NUMBER = new RegExp(
  `\\bE(?=\\^(?:-?|\\([^)]{0,40})(?<![${LETTER_RANGES}_])[Ijstx]${WORD_END})`,
  'g',
);

/** An exponent in which I multiplies π. Elsewhere the letter is a current. */
const CAPITAL_IMAGINARY_UNIT = /(\b(?:[Ee]xp|E\^)[([]-?[\d* ]*)(?:I([* ][Pp]i)|([Pp]i[* ])I)\b/g;

/** Replaces each E and I that can only be a constant of SymPy or Mathematica. */
export function rewriteCapitalConstants(text: string): string {
  return text.replace(CAPITAL_IMAGINARY_UNIT, '$1$3j$2').replace(CAPITAL_EULER_NUMBER, 'e');
}
